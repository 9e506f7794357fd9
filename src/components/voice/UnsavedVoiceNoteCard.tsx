import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVoiceRecorderStore } from '../../hooks/storeHooks';
import { space } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatting';
import { AppText } from '../AppText';
import { TextButton } from '../buttons/TextButton';
import { Card } from '../layout/Card';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import type { UnsavedVoiceNote } from '../../stores/voice/VoiceRecorderStore';

export function UnsavedVoiceNoteCard({
  note,
}: {
  note: UnsavedVoiceNote;
}): JSX.Element {
  const { discard, retrySave } = useVoiceRecorderStore();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card style={styles.card}>
      <AppText variant="label" tone="danger">
        Voice note not saved yet · {formatMinutesAndSeconds(note.durationMs)}
      </AppText>
      <AppText variant="caption" tone="textMuted">
        Free some storage, then save it again.
      </AppText>
      <View style={styles.buttons}>
        <TextButton
          label="Discard"
          tone="textMuted"
          onPress={() => setIsConfirming(true)}
        />
        <TextButton label="Save again" onPress={() => retrySave(note)} />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Discard this voice note?"
          message="It was never saved, so it can’t be restored."
          confirmLabel="Discard voice note"
          isDanger
          onConfirm={() => discard(note)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingBottom: 0 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
});
