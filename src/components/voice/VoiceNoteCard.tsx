import { observer } from 'mobx-react-lite';
import { useEffect, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useDateFormatter,
  useMicrophoneStore,
  useVoicePlayerStore,
} from '../../hooks/storeHooks';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatting';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { Card } from '../layout/Card';
import { RoundButton } from './RoundButton';
import { VoiceNoteMenu } from './VoiceNoteMenu';
import { VoiceNoteScrubber } from './VoiceNoteScrubber';
import type { VoiceNoteListStore } from '../../stores/voice/VoiceNoteListStore';
import type { VoiceNote } from '../../types/records';

interface VoiceNoteCardProps {
  note: VoiceNote;
  title: string;
  store: VoiceNoteListStore;
}

export const VoiceNoteCard = observer(function VoiceNoteCard({
  note,
  title,
  store,
}: VoiceNoteCardProps): JSX.Element {
  const player = useVoicePlayerStore();
  const isMicrophoneBusy = useMicrophoneStore().status !== 'idle';
  const recordedAt = useDateFormatter().formatDateTime(note.createdAt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDownloading = note.filePath === null;
  const isPlaying = player.isNotePlaying(note);
  const playIcon = isPlaying ? 'pause' : 'play';
  const elapsedText = player.isCurrent(note.id)
    ? `${formatMinutesAndSeconds(player.getPositionMs(note))} / `
    : '';

  // A note that is deleted, here or by sync, must not keep playing.
  useEffect(
    () => () => {
      if (player.isCurrent(note.id)) {
        void player.stop();
      }
    },
    [player, note.id],
  );

  return (
    <Card style={styles.card}>
      <RoundButton
        label={`${isPlaying ? 'Pause' : 'Play'} ${title.toLowerCase()}`}
        icon={isDownloading ? 'cloud-download-outline' : playIcon}
        isDisabled={isDownloading || isMicrophoneBusy}
        onPress={() => (isPlaying ? player.pause() : player.play(note))}
      />
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="label" maxFontSizeMultiplier={1.6}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            tone="textMuted"
            isTabular
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {elapsedText}
            {formatMinutesAndSeconds(note.durationMs)}
          </AppText>
        </View>
        {isDownloading ? (
          <AppText variant="caption" tone="textMuted">
            Downloading from your other device
          </AppText>
        ) : (
          <VoiceNoteScrubber note={note} isDisabled={isMicrophoneBusy} />
        )}
      </View>
      <IconButton
        label={`Options for ${title.toLowerCase()}`}
        icon="dots-vertical"
        isDisabled={isMicrophoneBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <VoiceNoteMenu
          title={`${title} · ${recordedAt}`}
          note={note}
          store={store}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingRight: 0,
  },
  body: { flex: 1, marginLeft: space.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
