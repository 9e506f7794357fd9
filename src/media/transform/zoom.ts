import type { Point, Rectangle } from '../../types/geometry';

export const MAX_ZOOM_SCALE = 8;

export interface Zoom {
  /** From 1 to `MAX_ZOOM_SCALE`. */
  scale: number;
  /** Offset of the picture's center, as a fraction of its size at 1×. */
  panX: number;
  panY: number;
}

export const NO_ZOOM: Zoom = { scale: 1, panX: 0, panY: 0 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Pans by fractions of the 1× size. The picture keeps covering its 1× area. */
export function panBy(zoom: Zoom, offset: Point): Zoom {
  'worklet';
  const maxPan = (zoom.scale - 1) / 2;
  return {
    scale: zoom.scale,
    panX: clamp(zoom.panX + offset.x, -maxPan, maxPan),
    panY: clamp(zoom.panY + offset.y, -maxPan, maxPan),
  };
}

/** Multiplies the scale while `focalPan`, in the units of `panX`, stays fixed. */
export function scaleBy(zoom: Zoom, factor: number, focalPan: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  return panBy(
    { ...zoom, scale },
    {
      x: (zoom.panX - focalPan.x) * growth,
      y: (zoom.panY - focalPan.y) * growth,
    },
  );
}

/** Converts a viewport point to the units of `panX`. `fitted` is the 1× area. */
export function convertToPan(point: Point, fitted: Rectangle): Point {
  'worklet';
  return {
    x: (point.x - fitted.x) / fitted.width - 0.5,
    y: (point.y - fitted.y) / fitted.height - 0.5,
  };
}
