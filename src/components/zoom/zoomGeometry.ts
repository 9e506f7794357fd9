import type { Point, Size } from '../../types/geometry';

export const MAX_ZOOM_SCALE = 8;

/** `x` and `y` are the content's offset, as fractions of the container. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the largest size of `aspectRatio` that fits into `container`. */
export function fitAspectRatio(aspectRatio: number, container: Size): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function clampOffset(offset: number, scaledFraction: number): number {
  'worklet';
  const limit = Math.max(0, (scaledFraction - 1) / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** `coverage` is the content's size at 1×, as fractions of the container. */
export function panZoom(zoom: Zoom, change: Point, coverage: Size): Zoom {
  'worklet';
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + change.x, coverage.width * zoom.scale),
    y: clampOffset(zoom.y + change.y, coverage.height * zoom.scale),
  };
}

/** Keeps the content under `focus`, an offset from the center, in place. */
export function scaleZoom(
  zoom: Zoom,
  requestedScale: number,
  focus: Point,
  coverage: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, requestedScale));
  const growth = scale / zoom.scale - 1;
  return panZoom(
    { scale, x: zoom.x, y: zoom.y },
    { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth },
    coverage,
  );
}
