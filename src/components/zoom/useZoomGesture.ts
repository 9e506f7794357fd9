import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { useIsZoomed } from './useZoom';
import { NO_ZOOM, panZoom, scaleZoom, type Zoom } from './zoomGeometry';
import type { Point, Size } from '../../types/geometry';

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

  function getFocus(x: number, y: number): Point {
    'worklet';
    return { x: x / width - 0.5, y: y / height - 0.5 };
  }

  const pinchGesture = usePinchGesture({
    simultaneousWith: drawingGesture,
    onUpdate: (event) => {
      'worklet';
      const focus = getFocus(event.focalX, event.focalY);
      const scale = zoom.get().scale * event.scaleChange;
      zoom.set(scaleZoom(zoom.get(), scale, focus, coverage));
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
      const focus = getFocus(event.x, event.y);
      const target =
        zoom.get().scale > 1
          ? NO_ZOOM
          : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, focus, coverage);
      zoom.set(withTiming({ ...target }, { duration: 200 }));
    },
  });
  return useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
}
