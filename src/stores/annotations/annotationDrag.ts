import {
  getEndpoints,
  type AnnotationShape,
} from '../../media/annotations/annotationGeometry';
import {
  getCenter,
  getDistance,
  listHandles,
  moveHandle,
  normalizePoint,
  translatePoints,
  type Handle,
} from '../../media/annotations/editGeometry';
import type { Point, Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';

/** A finger's position and radius, in canvas units. */
export interface Touch {
  point: Point;
  tolerance: number;
}

export interface Drag {
  start: Touch;
  original: AnnotationDraft;
  current: AnnotationDraft;
  /** Without it the whole annotation moves. */
  handle?: Handle;
}

/** `draft` has no extent yet, and its end follows the finger. */
export function createDrawingDrag(
  start: Touch,
  draft: AnnotationDraft,
  canvas: Size,
): Drag {
  const handle = { ...listHandles(draft, canvas)[1], ...start.point };
  return { start, original: draft, current: draft, handle };
}

/** Near an edge, a label or pin is drawn away from its stored point. */
export function createMoveDrag(
  start: Touch,
  { annotation, bounds, text }: AnnotationShape,
  canvas: Size,
): Drag {
  const drawnPoints = normalizePoint(getCenter(bounds), canvas);
  const original = text ? { ...annotation, points: drawnPoints } : annotation;
  return { start, original, current: annotation };
}

/** Returns `drag` with the finger at `point`. */
export function advanceDrag(drag: Drag, point: Point, canvas: Size): Drag {
  const { start, original, handle } = drag;
  const offset = { x: point.x - start.point.x, y: point.y - start.point.y };
  const points = handle
    ? moveHandle(original.points, handle, offset, canvas)
    : translatePoints(original.points, offset, canvas);
  return { ...drag, current: { ...original, points } };
}

/** False when a handle has made the shape too small to see. */
export function hasVisibleResult(
  { start, current, handle }: Drag,
  canvas: Size,
): boolean {
  const extent = getDistance(...getEndpoints(current.points, canvas));
  return !handle || extent >= start.tolerance / 2;
}
