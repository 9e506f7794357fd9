import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { VideoSlider } from '../../../components/video/VideoSlider';
import { radius, space } from '../../../theme/metrics';
import { overlayColors } from '../../../theme/palettes';
import type { ComparePaneStore } from '../../../stores/compare/ComparePaneStore';
import type { JSX } from 'react';

/** Rotation and playback, over the bottom edge of a pane's picture. */
export const PaneControls = observer(function PaneControls({
  pane,
  subject,
}: {
  pane: ComparePaneStore;
  /** Completes the controls' labels, such as "earlier photo". */
  subject: string;
}): JSX.Element {
  const { playback } = pane;
  return (
    <View style={styles.controls}>
      <IconButton
        label={`Rotate ${subject}`}
        icon="rotate-right"
        isOverPicture
        onPress={pane.rotate}
      />
      {playback && (
        <View style={styles.playback}>
          <IconButton
            label={`${playback.isPlaying ? 'Pause' : 'Play'} ${subject}`}
            icon={playback.isPlaying ? 'pause' : 'play'}
            onPress={playback.isPlaying ? playback.pause : playback.play}
          />
          <VideoSlider playback={playback} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 6,
    alignItems: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  playback: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderRadius: radius.full,
    backgroundColor: overlayColors.control,
  },
});
