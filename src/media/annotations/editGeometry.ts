import { clamp } from '../../utils/clamp';
import { getEndpoints, type AnnotationShape } from './annotationGeometry';
import type { Point, Rectangle, Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';

/** A draggable point of a shape, and the indexes in `points` that it sets. */
export interface Handle extends Point {
  xIndex: 0 | 2;
  yIndex: 1 | 3;
}

export function getCenter({ x, y, width, height }: Rectangle): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Converts a canvas point to `[x, y]`, limited to the photo. */
export function normalizePoint({ x, y }: Point, canvas: Size): number[] {
  return [clamp(x / canvas.width, 0, 1), clamp(y / canvas.height, 0, 1)];
}

/** Returns an arrow's ends or a shape's corners. Labels and pins have none. */
export function listHandles(
  { kind, points }: AnnotationDraft,
  canvas: Size,
): Handle[] {
  if (points.length < 4) {
    return [];
  }
  const [start, end] = getEndpoints(points, canvas);
  const ends: Handle[] = [
    { ...start, xIndex: 0, yIndex: 1 },
    { ...end, xIndex: 2, yIndex: 3 },
  ];
  const otherCorners: Handle[] = [
    { x: end.x, y: start.y, xIndex: 2, yIndex: 1 },
    { x: start.x, y: end.y, xIndex: 0, yIndex: 3 },
  ];
  return kind === 'arrow' ? ends : [...ends, ...otherCorners];
}

/** Moves by a canvas `offset`, and stops whole at the photo's edges. */
export function translatePoints(
  points: number[],
  offset: Point,
  canvas: Size,
): number[] {
  const shifts = [offset.x / canvas.width, offset.y / canvas.height].map(
    (shift, axis) => {
      const values = points.filter((_, index) => index % 2 === axis);
      return clamp(shift, -Math.min(...values), 1 - Math.max(...values));
    },
  );
  return points.map((value, index) => clamp(value + shifts[index % 2], 0, 1));
}

export function moveHandle(
  points: number[],
  handle: Handle,
  offset: Point,
  canvas: Size,
): number[] {
  const position = { x: handle.x + offset.x, y: handle.y + offset.y };
  const moved = [...points];
  [moved[handle.xIndex], moved[handle.yIndex]] = normalizePoint(
    position,
    canvas,
  );
  return moved;
}

/** Scales around the center, limited to the photo. */
export function scalePoints(points: number[], factor: number): number[] {
  return points.map((value, index) => {
    const center = (value + points[(index + 2) % points.length]) / 2;
    return clamp(center + (value - center) * factor, 0, 1);
  });
}

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const vector = { x: end.x - start.x, y: end.y - start.y };
  const projection =
    ((point.x - start.x) * vector.x + (point.y - start.y) * vector.y) /
    (vector.x ** 2 + vector.y ** 2 || 1);
  const fraction = clamp(projection, 0, 1);
  return getDistance(point, {
    x: start.x + vector.x * fraction,
    y: start.y + vector.y * fraction,
  });
}

/** Negative inside of `bounds`. */
function getRectangleDistance(point: Point, bounds: Rectangle): number {
  const center = getCenter(bounds);
  return Math.max(
    Math.abs(point.x - center.x) - bounds.width / 2,
    Math.abs(point.y - center.y) - bounds.height / 2,
  );
}

/** Measured along the ray from the center. Negative inside of the ellipse. */
function getEllipseDistance(point: Point, bounds: Rectangle): number {
  const center = getCenter(bounds);
  const angle = Math.atan2(point.y - center.y, point.x - center.x);
  const radius =
    0.5 /
    Math.hypot(
      Math.cos(angle) / Math.max(1, bounds.width),
      Math.sin(angle) / Math.max(1, bounds.height),
    );
  return getDistance(point, center) - radius;
}

/** The distance to what is drawn. An outline's interior is `tolerance` away. */
function getHitDistance(
  { annotation, bounds }: AnnotationShape,
  { point, tolerance, canvas }: HitTest,
): number {
  const getOutlineDistance = (distance: number): number =>
    distance < 0 ? Math.min(-distance, tolerance) : distance;
  switch (annotation.kind) {
    case 'arrow':
      return getSegmentDistance(
        point,
        ...getEndpoints(annotation.points, canvas),
      );
    case 'ellipse':
      return getOutlineDistance(getEllipseDistance(point, bounds));
    case 'rect':
      return getOutlineDistance(getRectangleDistance(point, bounds));
    default:
      return Math.max(0, getRectangleDistance(point, bounds));
  }
}

export interface HitTest {
  point: Point;
  /** The radius of a touch, in canvas units. */
  tolerance: number;
  canvas: Size;
}

/** Returns the nearest item within `tolerance`, or the last of equals. */
function findNearest<Item>(
  items: Item[],
  tolerance: number,
  measureDistance: (item: Item) => number,
): Item | undefined {
  const distances = items.map(measureDistance);
  return items[distances.lastIndexOf(Math.min(tolerance, ...distances))];
}

export function findShape(
  shapes: AnnotationShape[],
  hitTest: HitTest,
): AnnotationShape | undefined {
  return findNearest(shapes, hitTest.tolerance, (shape) =>
    getHitDistance(shape, hitTest),
  );
}

export function findHandle(
  annotation: AnnotationDraft,
  { point, tolerance, canvas }: HitTest,
): Handle | undefined {
  return findNearest(listHandles(annotation, canvas), tolerance, (handle) =>
    getDistance(handle, point),
  );
}
