import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import {
  convertToPan,
  NO_ZOOM,
  panZoom,
  scaleZoom,
  type Zoom,
} from '../../media/transform/zoom';
import { useIsZoomed } from './useZoom';
import type { Size } from '../../types/geometry';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 20;

interface ZoomGestureOptions {
  zoom: SharedValue<Zoom>;
  containerSize: Size;
  coverage: Size;
  drawingGesture?: PanGesture;
}

export function useZoomGesture({
  zoom,
  containerSize: { width, height },
  coverage,
  drawingGesture,
}: ZoomGestureOptions): ComposedGesture {
  const isZoomed = useIsZoomed(zoom);

  const container = { x: 0, y: 0, width, height };

  const pinchGesture = usePinchGesture({
    simultaneousWith: drawingGesture,
    onUpdate: (event) => {
      'worklet';
      const focalPoint = { x: event.focalX, y: event.focalY };
      const focalPan = convertToPan(focalPoint, container);
      zoom.set(scaleZoom(zoom.get(), event.scaleChange, focalPan, coverage));
    },
  });
  // At 1× a drag belongs to the enclosing pager or scroll view.
  const panGesture = usePanGesture({
    enabled: isZoomed,
    minPointers: drawingGesture ? 2 : 1,
    averageTouches: true,
    simultaneousWith: drawingGesture,
    onUpdate: (event) => {
      'worklet';
      const change = { x: event.changeX / width, y: event.changeY / height };
      zoom.set(panZoom(zoom.get(), change, coverage));
    },
  });
  const doubleTapGesture = useTapGesture({
    enabled: !drawingGesture,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => {
      'worklet';
      const focalPan = convertToPan(event, container);
      const target =
        zoom.get().scale > 1
          ? NO_ZOOM
          : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, focalPan, coverage);
      zoom.set(withTiming({ ...target }, { duration: 200 }));
    },
  });
  return useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
}
