import { clamp } from '../../utils/clamp';
import { buildLegend } from './legend';
import {
  buildArrowPath,
  buildEllipsePath,
  buildRectanglePath,
} from './svgPaths';
import type { Point, Rectangle, Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';

// Lengths are in canvas units. See `getCanvasSize`.
const SQUARE_CANVAS_EDGE = 390;
const STROKE_WIDTH = 4;
const OUTLINE_WIDTH = 6.5;
export const PIN_SIZE = { width: 30, height: 30 };
const LABEL_PADDING = { x: 10, y: 5 };
const LABEL_RADIUS = 8;
const MAX_LABEL_WIDTH_FRACTION = 0.7;

const OUTLINE_COLOR = 'rgba(0, 0, 0, 0.35)';
const LABEL_FILL = 'rgba(20, 18, 22, 0.8)';
export const PIN_TEXT_COLOR = '#14110E';

export const SHAPE_FONT = { size: 15, lineHeight: 20, maxLineCount: 8 };

/** Returns the size of `text` in `SHAPE_FONT`, wrapped at `maxWidth`. */
export type TextMeasurer = (text: string, maxWidth: number) => Size;

export interface ShapePath {
  /** SVG path data. */
  data: string;
  color: string;
  /** `null` fills the path. Strokes have round caps and joins. */
  strokeWidth: number | null;
}

export interface ShapeText {
  content: string;
  color: string;
  /** The width at which it wraps. */
  width: number;
}

export interface Shape {
  bounds: Rectangle;
  /** In drawing order. */
  paths: ShapePath[];
  /** Centered in `bounds`, above the paths. */
  text?: ShapeText;
}

export interface AnnotationShape extends Shape {
  annotation: AnnotationDraft;
}

/**
 * Returns the coordinate space of a photo's shapes. Its area is constant, so
 * marks have the same proportions at every resolution and aspect ratio.
 */
export function getCanvasSize({ width, height }: Size): Size {
  const scale = SQUARE_CANVAS_EDGE / Math.sqrt(width * height);
  return { width: width * scale, height: height * scale };
}

/** Returns the first and last point, which coincide for a label or a pin. */
export function getEndpoints(points: number[], canvas: Size): [Point, Point] {
  const [x1, y1, x2 = x1, y2 = y1] = points;
  return [
    { x: x1 * canvas.width, y: y1 * canvas.height },
    { x: x2 * canvas.width, y: y2 * canvas.height },
  ];
}

function getBounds(start: Point, end: Point): Rectangle {
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}

/** Centers `size` on `center`, shifted so that the photo does not clip it. */
function centerInCanvas(center: Point, size: Size, canvas: Size): Rectangle {
  return {
    x: clamp(center.x - size.width / 2, 0, canvas.width - size.width),
    y: clamp(center.y - size.height / 2, 0, canvas.height - size.height),
    ...size,
  };
}

/** An arrow, rectangle or ellipse, outlined to stand out on bright tissue. */
function buildStrokedShape(
  annotation: AnnotationDraft,
  canvas: Size,
): AnnotationShape {
  const [start, end] = getEndpoints(annotation.points, canvas);
  const bounds = getBounds(start, end);
  const buildClosedPath =
    annotation.kind === 'ellipse' ? buildEllipsePath : buildRectanglePath;
  const data =
    annotation.kind === 'arrow'
      ? buildArrowPath(start, end)
      : buildClosedPath(bounds);
  const paths = [
    { data, color: OUTLINE_COLOR, strokeWidth: OUTLINE_WIDTH },
    { data, color: annotation.color, strokeWidth: STROKE_WIDTH },
  ];
  return { annotation, bounds, paths };
}

function buildLabelShape(
  annotation: AnnotationDraft,
  canvas: Size,
  measureText: TextMeasurer,
): AnnotationShape {
  const content = annotation.text ?? '';
  const { width, height } = measureText(
    content,
    canvas.width * MAX_LABEL_WIDTH_FRACTION,
  );
  const size = {
    width: width + 2 * LABEL_PADDING.x,
    height: Math.max(height, SHAPE_FONT.lineHeight) + 2 * LABEL_PADDING.y,
  };
  const [center] = getEndpoints(annotation.points, canvas);
  const bounds = centerInCanvas(center, size, canvas);
  const data = buildRectanglePath(bounds, LABEL_RADIUS);
  return {
    annotation,
    bounds,
    paths: [{ data, color: LABEL_FILL, strokeWidth: null }],
    // The margin keeps a renderer with wider glyphs from adding a line.
    text: { content, color: annotation.color, width: width + LABEL_PADDING.x },
  };
}

export function buildPin(
  bounds: Rectangle,
  color: string,
  pinNumber: number,
): Shape {
  const data = buildEllipsePath(bounds);
  return {
    bounds,
    paths: [
      { data, color, strokeWidth: null },
      { data, color: PIN_TEXT_COLOR, strokeWidth: 2 },
    ],
    text: {
      content: String(pinNumber),
      color: PIN_TEXT_COLOR,
      width: bounds.width,
    },
  };
}

function buildPinShape(
  annotation: AnnotationDraft,
  canvas: Size,
  pinNumber: number,
): AnnotationShape {
  const [center] = getEndpoints(annotation.points, canvas);
  const bounds = centerInCanvas(center, PIN_SIZE, canvas);
  return { annotation, ...buildPin(bounds, annotation.color, pinNumber) };
}

/** Returns the shapes in drawing order: those with text lie above the rest. */
export function buildShapes(
  annotations: readonly AnnotationDraft[],
  canvas: Size,
  measureText: TextMeasurer,
): AnnotationShape[] {
  const pinIds = buildLegend(annotations).map(({ id }) => id);
  const shapes = annotations.map((annotation) => {
    switch (annotation.kind) {
      case 'label':
        return buildLabelShape(annotation, canvas, measureText);
      case 'note':
        return buildPinShape(
          annotation,
          canvas,
          pinIds.indexOf(annotation.id) + 1,
        );
      default:
        return buildStrokedShape(annotation, canvas);
    }
  });
  return [
    ...shapes.filter(({ text }) => !text),
    ...shapes.filter(({ text }) => text),
  ];
}
