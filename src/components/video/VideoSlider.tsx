import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { PositionSlider } from '../inputs/PositionSlider';
import type { PlaybackStore } from '../../stores/records/PlaybackStore';
import type { JSX } from 'react';

/** Scrubs a video, and fills the remaining width of its row. */
export const VideoSlider = observer(function VideoSlider({
  playback,
}: {
  playback: PlaybackStore;
}): JSX.Element {
  const palette = usePalette();
  return (
    <PositionSlider
      label="Video position"
      positionMs={playback.positionMs}
      durationMs={playback.durationMs}
      onSlidingStart={playback.pause}
      onValueChange={(value) => !playback.isPlaying && playback.seek(value)}
      onSlidingComplete={playback.scrub}
      thumbTintColor={palette.text}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
