import { clamp } from '../../utils/clamp';
import type { Point, Rectangle, Size } from '../../types/geometry';

const MAX_ZOOM_SCALE = 8;

export interface Zoom {
  /** From 1 to `MAX_ZOOM_SCALE`. */
  scale: number;
  /** Offset of the content's center, as a fraction of its container. */
  panX: number;
  panY: number;
}

export const NO_ZOOM: Zoom = { scale: 1, panX: 0, panY: 0 };

/** The coverage of content that fills its container at 1×. */
export const FULL_COVERAGE: Size = { width: 1, height: 1 };

/** Returns the content's size at 1×, as fractions of `container`. */
export function getCoverage(content: Size, container: Size): Size {
  return {
    width: content.width / Math.max(1, container.width),
    height: content.height / Math.max(1, container.height),
  };
}

function clampPan(pan: number, scaledCoverage: number): number {
  'worklet';
  const maxPan = Math.max(0, (scaledCoverage - 1) / 2);
  return clamp(pan, -maxPan, maxPan);
}

/** Limits the pan to the content's edges, and centers content that fits. */
export function clampZoom({ scale, panX, panY }: Zoom, coverage: Size): Zoom {
  'worklet';
  return {
    scale,
    panX: clampPan(panX, coverage.width * scale),
    panY: clampPan(panY, coverage.height * scale),
  };
}

/** `offset` is in the units of `panX`. */
export function panZoom(zoom: Zoom, offset: Point, coverage: Size): Zoom {
  'worklet';
  const { scale, panX, panY } = zoom;
  return clampZoom(
    { scale, panX: panX + offset.x, panY: panY + offset.y },
    coverage,
  );
}

/** Multiplies the scale while `focalPan`, in the units of `panX`, stays fixed. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPan: Point,
  coverage: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.panX - focalPan.x) * growth,
    y: (zoom.panY - focalPan.y) * growth,
  };
  return panZoom({ ...zoom, scale }, offset, coverage);
}

/** Converts `point` to the units of `panX`, from the center of `container`. */
export function convertToPan(point: Point, container: Rectangle): Point {
  'worklet';
  return {
    x: (point.x - container.x) / container.width - 0.5,
    y: (point.y - container.y) / container.height - 0.5,
  };
}
