import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import {
  drawScaledImage,
  fitSize,
  getImageSize,
  renderJpeg,
  withDecodedImage,
} from '../images/skiaImages';
import {
  buildShapes,
  getCanvasSize,
  type ShapePath,
} from './annotationGeometry';
import { createTextMeasurer, layOutText } from './shapeText';
import type { SystemFonts } from '../../services/SystemFonts';
import type { Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';

const DEFAULT_QUALITY = 92;

interface FlattenOptions {
  /** Limits the longer edge, in pixels. The photo is never scaled up. */
  maxEdge?: number;
  /** From 0 to 100. */
  quality?: number;
}

function drawShapePath(
  canvas: SkCanvas,
  { data, color, strokeWidth }: ShapePath,
): void {
  const path = Skia.Path.MakeFromSVGString(data);
  if (!path) {
    throw new Error(`data is not an SVG path: ${data}`);
  }
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== null) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

/** Draws over a photo that occupies the rectangle of `size` at the origin. */
export function drawAnnotations(
  canvas: SkCanvas,
  annotations: readonly AnnotationDraft[],
  size: Size,
  systemFonts: SystemFonts,
): void {
  const canvasSize = getCanvasSize(size);
  const scale = size.width / canvasSize.width;
  const measureText = createTextMeasurer(systemFonts);
  const shapes = buildShapes(annotations, canvasSize, measureText);
  canvas.save();
  canvas.scale(scale, scale);
  for (const { paths, bounds, text } of shapes) {
    paths.forEach((path) => drawShapePath(canvas, path));
    if (text) {
      const paragraph = layOutText(systemFonts, text);
      const left = bounds.x + (bounds.width - text.width) / 2;
      const top = bounds.y + (bounds.height - paragraph.getHeight()) / 2;
      paragraph.paint(canvas, left, top);
      paragraph.dispose();
    }
  }
  canvas.restore();
}

/** Returns a JPEG of the photo with its annotations drawn into the pixels. */
export function flattenAnnotations(
  photoBytes: Uint8Array,
  annotations: readonly AnnotationDraft[],
  systemFonts: SystemFonts,
  { maxEdge = Infinity, quality = DEFAULT_QUALITY }: FlattenOptions = {},
): Uint8Array {
  return withDecodedImage(photoBytes, (image) => {
    const size = fitSize(getImageSize(image), maxEdge);
    return renderJpeg(size, quality, (canvas) => {
      drawScaledImage(canvas, image, size);
      drawAnnotations(canvas, annotations, size, systemFonts);
    });
  });
}
