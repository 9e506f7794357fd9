import { observer } from 'mobx-react-lite';
import { useRef, type JSX } from 'react';
import { StyleSheet } from 'react-native';
import { useVoicePlayerStore } from '../../hooks/storeHooks';
import { usePalette } from '../../hooks/usePalette';
import { MIN_TOUCH_SIZE, space } from '../../theme/metrics';
import { PositionSlider } from '../inputs/PositionSlider';
import type { VoiceNote } from '../../types/records';

/** Pauses a playing note during a drag, and resumes it afterwards. */
export const VoiceNoteScrubber = observer(function VoiceNoteScrubber({
  note,
  isDisabled,
}: {
  note: VoiceNote;
  isDisabled: boolean;
}): JSX.Element {
  const palette = usePalette();
  const player = useVoicePlayerStore();
  const wasPlaying = useRef(false);

  function startScrubbing(): void {
    wasPlaying.current = player.isNotePlaying(note);
    void player.pause();
  }

  function scrubTo(valueMs: number): void {
    if (!player.isNotePlaying(note) && valueMs !== player.getPositionMs(note)) {
      void player.seek(note, valueMs);
    }
  }

  function finishScrubbing(valueMs: number): void {
    void player.seek(note, valueMs);
    if (wasPlaying.current) {
      wasPlaying.current = false;
      void player.play(note);
    }
  }

  return (
    <PositionSlider
      label="Voice note position"
      positionMs={player.getPositionMs(note)}
      durationMs={note.durationMs}
      disabled={isDisabled}
      onSlidingStart={startScrubbing}
      onValueChange={scrubTo}
      onSlidingComplete={finishScrubbing}
      thumbTintColor={palette.accent}
      thumbSize={14}
      style={styles.slider}
    />
  );
});

const styles = StyleSheet.create({
  // The touch area extends over the title and the card's padding.
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -space.sm - 2 },
});
