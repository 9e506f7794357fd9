import { clampZoom, getCoverage, type Zoom } from '../../media/transform/zoom';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { scaleToFit } from '../../utils/scaleToFit';
import type { Touch } from '../../stores/annotations/annotationDrag';
import type { Point, Size } from '../../types/geometry';

/** Inverts the fit and zoom with which a `ZoomContainer` shows `canvas`. */
export function convertToTouch(
  position: Point,
  container: Size,
  zoom: Zoom,
  canvas: Size,
): Touch {
  const content = scaleToFit(canvas, container);
  const coverage = getCoverage(content, container);
  const { scale, panX, panY } = clampZoom(zoom, coverage);
  const unitsPerPoint = canvas.width / (content.width * scale);
  const offsetX = position.x - container.width * (0.5 + panX);
  const offsetY = position.y - container.height * (0.5 + panY);
  return {
    point: {
      x: canvas.width / 2 + offsetX * unitsPerPoint,
      y: canvas.height / 2 + offsetY * unitsPerPoint,
    },
    tolerance: (MIN_TOUCH_SIZE / 2) * unitsPerPoint,
  };
}
