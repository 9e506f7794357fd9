import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { MAX_CONTROL_FONT_SCALE, radius, space } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatting';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconButton } from '../buttons/IconButton';
import { PressTarget } from '../buttons/PressTarget';
import { VideoSlider } from './VideoSlider';
import type { PlaybackStore } from '../../stores/records/PlaybackStore';
import type { JSX } from 'react';

function TimeLabel({ timeMs }: { timeMs: number }): JSX.Element {
  return (
    <AppText
      variant="caption"
      tone="textMuted"
      isTabular
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    >
      {formatMinutesAndSeconds(timeMs)}
    </AppText>
  );
}

/** Scrubbing, play and pause, and frame stepping for a `VideoPicture`. */
export const VideoControls = observer(function VideoControls({
  playback,
}: {
  playback: PlaybackStore;
}): JSX.Element {
  const palette = usePalette();
  const { isPlaying, positionMs, durationMs } = playback;
  return (
    <View>
      <View style={styles.timeline}>
        <TimeLabel timeMs={positionMs} />
        <VideoSlider playback={playback} />
        <TimeLabel timeMs={durationMs} />
      </View>
      <View style={styles.buttons}>
        <IconButton
          label="Previous frame"
          icon="step-backward"
          onPress={() => playback.stepFrames(-1)}
        />
        <PressTarget
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={isPlaying ? playback.pause : playback.play}
          style={[styles.playButton, { backgroundColor: palette.controlFill }]}
        >
          <AppIcon name={isPlaying ? 'pause' : 'play'} size={30} />
        </PressTarget>
        <IconButton
          label="Next frame"
          icon="step-forward"
          onPress={() => playback.stepFrames(1)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
  },
  playButton: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
