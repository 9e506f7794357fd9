import Slider, { type SliderProps } from '@react-native-community/slider';
import { usePalette } from '../../hooks/usePalette';
import { formatMinutesAndSeconds } from '../../utils/formatting';
import type { JSX } from 'react';

interface PositionSliderProps extends Omit<SliderProps, 'ref'> {
  label: string;
  positionMs: number;
  durationMs: number;
}

/** Shows and changes a playback position. Its callbacks get milliseconds. */
export function PositionSlider({
  label,
  positionMs,
  durationMs,
  ...sliderProps
}: PositionSliderProps): JSX.Element {
  const palette = usePalette();
  return (
    <Slider
      // On phones the slider ignores `aria-label`.
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={durationMs}
      aria-valuenow={Math.round(positionMs)}
      aria-valuetext={formatMinutesAndSeconds(positionMs)}
      value={positionMs}
      maximumValue={durationMs}
      tapToSeek
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.border}
      {...sliderProps}
    />
  );
}
