import { useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { NO_ZOOM, type Zoom } from '../../media/transform/zoom';

/** Containers that receive the same value zoom and pan together. */
export function useZoom(): SharedValue<Zoom> {
  return useSharedValue(NO_ZOOM);
}

/** Renders again only when `zoom` enters or leaves 1×. */
export function useIsZoomed(zoom: SharedValue<Zoom>): boolean {
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => zoom.get().scale > 1,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );
  return isZoomed;
}
