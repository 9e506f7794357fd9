import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import {
  convertToPan,
  panBy,
  scaleBy,
  type Zoom,
} from '../../media/transform/zoom';
import type { PictureValues } from './usePictureValues';
import type { LiveViewStore } from '../../stores/liveView/LiveViewStore';

const MAX_TAP_DISTANCE = 16;

/** Pinch and pan on the UI thread, tap for the controls, double tap for 1×. */
export function usePictureGesture(
  { view, toggleControls }: LiveViewStore,
  { zoom, layout }: PictureValues,
): ReturnType<typeof useCompetingGestures> {
  const { followGesture, resetZoom, isZoomed } = view;
  const reportZoom = (nextZoom: Zoom): void => followGesture(nextZoom);
  const applyZoom = (nextZoom: Zoom): void => {
    'worklet';
    zoom.set(nextZoom);
    scheduleOnRN(reportZoom, nextZoom);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPan = convertToPan(
        { x: focalX, y: focalY },
        layout.get().fitted,
      );
      applyZoom(scaleBy(zoom.get(), scaleChange, focalPan));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { width, height } = layout.get().fitted;
      applyZoom(panBy(zoom.get(), { x: changeX / width, y: changeY / height }));
    },
  });
  // At 1× a single tap does not have to wait for a possible second one.
  const doubleTap = useTapGesture({
    enabled: isZoomed,
    numberOfTaps: 2,
    maxDelay: 250,
    runOnJS: true,
    onActivate: () => resetZoom(),
  });
  const singleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => toggleControls(),
  });

  return useCompetingGestures(
    useSimultaneousGestures(pinch, pan),
    useExclusiveGestures(doubleTap, singleTap),
  );
}
