import { clamp } from '../../utils/clamp';
import { scaleToFit } from '../../utils/scaleToFit';
import {
  getOrientedSize,
  type Orientation,
  type ViewTransform,
} from './viewTransform';
import type { Zoom } from './zoom';
import type { Rectangle, Size } from '../../types/geometry';

export interface Viewport extends Size {
  /** The preferred vertical center of the picture at 1×. */
  centerY: number;
}

export interface PictureLayout {
  transform: ViewTransform;
  /** The area of the viewport that the picture covers. */
  visible: Rectangle;
  /** The area that it covers at 1×. */
  fitted: Rectangle;
}

const ROUNDING_TOLERANCE = 1e-6;

/** Returns the largest rectangle with the shape of `size` inside `viewport`. */
export function fitRectangle(size: Size, viewport: Viewport): Rectangle {
  'worklet';
  const { width, height } = scaleToFit(size, viewport);
  return {
    x: (viewport.width - width) / 2,
    y: clamp(viewport.centerY - height / 2, 0, viewport.height - height),
    width,
    height,
  };
}

/** Returns the part of a span inside 0 to `limit`, as fractions of `length`. */
function getVisibleSpan(
  start: number,
  length: number,
  limit: number,
): { start: number; length: number } {
  'worklet';
  const visibleLength = Math.min(start + length, limit) - Math.max(start, 0);
  return length - visibleLength < ROUNDING_TOLERANCE
    ? { start: 0, length: 1 }
    : { start: Math.max(-start, 0) / length, length: visibleLength / length };
}

export function getPictureLayout(
  orientation: Orientation,
  zoom: Zoom,
  frameSize: Size,
  viewport: Viewport,
): PictureLayout {
  'worklet';
  const fitted = fitRectangle(
    getOrientedSize(orientation, frameSize),
    viewport,
  );
  const width = fitted.width * zoom.scale;
  const height = fitted.height * zoom.scale;
  const x = fitted.x + (0.5 + zoom.panX) * fitted.width - width / 2;
  const y = fitted.y + (0.5 + zoom.panY) * fitted.height - height / 2;
  const columns = getVisibleSpan(x, width, viewport.width);
  const rows = getVisibleSpan(y, height, viewport.height);
  return {
    transform: {
      ...orientation,
      crop: {
        x: columns.start,
        y: rows.start,
        width: columns.length,
        height: rows.length,
      },
    },
    visible: {
      x: Math.max(x, 0),
      y: Math.max(y, 0),
      width: columns.length * width,
      height: rows.length * height,
    },
    fitted,
  };
}
