import Slider from '@react-native-community/slider';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { formatDuration } from '../../utils/formatting';
import type { PlaybackStore } from '../../stores/records/PlaybackStore';
import type { JSX } from 'react';

/** Scrubs a video, and fills the remaining width of its row. */
export const VideoSlider = observer(function VideoSlider({
  playback,
}: {
  playback: PlaybackStore;
}): JSX.Element {
  const palette = usePalette();
  const { positionMs, durationMs } = playback;
  return (
    <Slider
      // On phones the slider ignores `aria-label`.
      accessibilityLabel="Video position"
      aria-valuemin={0}
      aria-valuemax={durationMs}
      aria-valuenow={Math.round(positionMs)}
      aria-valuetext={formatDuration(positionMs)}
      value={positionMs}
      maximumValue={durationMs}
      tapToSeek
      onSlidingStart={playback.pause}
      onValueChange={(value) => !playback.isPlaying && playback.seek(value)}
      onSlidingComplete={playback.scrub}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.border}
      thumbTintColor={palette.text}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
