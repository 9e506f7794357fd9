import {
  fitAspectRatio,
  panZoom,
  type Zoom,
} from '../../components/zoom/zoomGeometry';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { Touch } from '../../stores/annotations/AnnotationEditor';
import type { Point, Size } from '../../types/geometry';

/** Inverts the fit and zoom with which a `ZoomContainer` shows `canvas`. */
export function convertToTouch(
  position: Point,
  container: Size,
  zoom: Zoom,
  canvas: Size,
): Touch {
  const content = fitAspectRatio(canvas.width / canvas.height, container);
  const coverage = {
    width: content.width / container.width,
    height: content.height / container.height,
  };
  const { scale, x, y } = panZoom(zoom, { x: 0, y: 0 }, coverage);
  const unitsPerPoint = canvas.width / (content.width * scale);
  const offsetX = position.x - container.width * (0.5 + x);
  const offsetY = position.y - container.height * (0.5 + y);
  return {
    point: {
      x: canvas.width / 2 + offsetX * unitsPerPoint,
      y: canvas.height / 2 + offsetY * unitsPerPoint,
    },
    tolerance: (MIN_TOUCH_SIZE / 2) * unitsPerPoint,
  };
}
