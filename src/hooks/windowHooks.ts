import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;
const COMPACT_WINDOW_HEIGHT = 700;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** True for a small phone too, where decoration shrinks in favor of text. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}

/** True for a phone in landscape, where controls go beside a picture. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
