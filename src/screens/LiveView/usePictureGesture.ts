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
  FULL_COVERAGE,
  panZoom,
  scaleZoom,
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
  const { setGestureZoom, resetZoom, isZoomed } = view;
  const reportZoom = (nextZoom: Zoom): void => setGestureZoom(nextZoom);
  const applyZoom = (nextZoom: Zoom): void => {
    'worklet';
    zoom.set(nextZoom);
    scheduleOnRN(reportZoom, nextZoom);
  };

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const focalPan = convertToPan(
        { x: focalX, y: focalY },
        layout.get().fitted,
      );
      applyZoom(scaleZoom(zoom.get(), scaleChange, focalPan, FULL_COVERAGE));
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { width, height } = layout.get().fitted;
      const offset = { x: changeX / width, y: changeY / height };
      applyZoom(panZoom(zoom.get(), offset, FULL_COVERAGE));
    },
  });
  // At 1× a single tap does not have to wait for a possible second one.
  const doubleTapGesture = useTapGesture({
    enabled: isZoomed,
    numberOfTaps: 2,
    maxDelay: 250,
    runOnJS: true,
    onActivate: () => resetZoom(),
  });
  const singleTapGesture = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: () => toggleControls(),
  });

  return useCompetingGestures(
    useSimultaneousGestures(pinchGesture, panGesture),
    useExclusiveGestures(doubleTapGesture, singleTapGesture),
  );
}
