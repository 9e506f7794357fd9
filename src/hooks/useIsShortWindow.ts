import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 500;

/** True for a phone in landscape, where controls go beside a picture. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
