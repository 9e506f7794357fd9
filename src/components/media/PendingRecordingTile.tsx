import { observer } from 'mobx-react-lite';
import { useState, type JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  useRecordingQueueStore,
  useSnackbarStore,
} from '../../hooks/storeHooks';
import { getPosterPath } from '../../media/recording/RecordingFiles';
import { MAX_CONTROL_FONT_SCALE, space } from '../../theme/metrics';
import { overlayColors } from '../../theme/palettes';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { PressTarget } from '../buttons/PressTarget';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { ProgressBar } from '../status/ProgressBar';
import { Thumbnail } from './Thumbnail';
import type { PendingRecording } from '../../types/records';

interface PendingRecordingTileProps {
  recording: PendingRecording;
  style?: StyleProp<ViewStyle>;
}

function TileCaption({ text }: { text: string }): JSX.Element {
  return (
    <AppText
      variant="captionStrong"
      color={overlayColors.foreground}
      isCentered
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

/** A video that is not encoded yet: its progress, or Retry after a failure. */
export const PendingRecordingTile = observer(function PendingRecordingTile({
  recording: { mediaId },
  style,
}: PendingRecordingTileProps): JSX.Element {
  const recordingQueueStore = useRecordingQueueStore();
  const snackbarStore = useSnackbarStore();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const state = recordingQueueStore.getState(mediaId);

  function deleteRecording(): void {
    setIsConfirmingDelete(false);
    void snackbarStore.runOrReport('Couldn’t delete the recording.', () =>
      recordingQueueStore.discard(mediaId),
    );
  }

  return (
    <View style={style}>
      <Thumbnail thumbPath={getPosterPath(mediaId)}>
        {state.status === 'failed' ? (
          <>
            <PressTarget
              label="Video not saved yet. Retry"
              onPress={() => recordingQueueStore.encode(mediaId)}
              style={[StyleSheet.absoluteFill, styles.scrim]}
            >
              <AppIcon name="refresh" color={overlayColors.foreground} />
              <TileCaption text="Retry saving" />
            </PressTarget>
            <View style={styles.delete}>
              <IconButton
                label="Delete recording"
                icon="trash-can-outline"
                color={overlayColors.foreground}
                onPress={() => setIsConfirmingDelete(true)}
              />
            </View>
          </>
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.scrim]}>
            <TileCaption text="Saving video…" />
            <ProgressBar
              label="Saving video"
              fraction={state.status === 'encoding' ? state.fraction : 0}
            />
          </View>
        )}
      </Thumbnail>
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this recording?"
          message="It hasn’t been saved as a video, so it can’t be restored."
          confirmLabel="Delete"
          isDanger
          onConfirm={deleteRecording}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: overlayColors.scrim,
  },
  delete: { position: 'absolute', top: 0, right: 0 },
});
