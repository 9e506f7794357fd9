import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import {
  useMicrophoneStore,
  useVoiceRecorderStore,
} from '../../hooks/storeHooks';
import { usePlusFeature } from '../../hooks/usePlusFeature';
import { space } from '../../theme/metrics';
import { ActionButton } from '../buttons/ActionButton';
import { Card } from '../layout/Card';
import { MicrophoneNotice } from './MicrophoneNotice';
import { RecordingMeter } from './RecordingMeter';
import { RoundButton } from './RoundButton';
import type { VoiceNoteOwner } from '../../database/repositories/VoiceNoteRepository';
import type { JSX } from 'react';

/** The record button, which becomes a meter with Stop while recording. */
export const VoiceRecordControl = observer(function VoiceRecordControl({
  owner,
}: {
  owner: VoiceNoteOwner;
}): JSX.Element {
  const { status, isRefused, stop } = useMicrophoneStore();
  const { record } = useVoiceRecorderStore();
  const plusProps = usePlusFeature('voiceNote', () => record(owner), {
    resumesAfterUpgrade: false,
  });

  if (status === 'recording' || status === 'stopping') {
    return (
      <Card style={styles.card}>
        <RoundButton
          label="Stop and save"
          icon="stop"
          isBusy={status === 'stopping'}
          onPress={stop}
        />
        <RecordingMeter />
      </Card>
    );
  }
  return (
    <View style={styles.control}>
      <ActionButton
        label="Record a voice note"
        variant="secondary"
        icon={isRefused ? 'microphone-off' : 'microphone-outline'}
        isBusy={status === 'starting'}
        isDisabled={isRefused && !plusProps.isLocked}
        {...plusProps}
      />
      {!plusProps.isLocked && <MicrophoneNotice />}
    </View>
  );
});

const styles = StyleSheet.create({
  control: { gap: space.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
});
