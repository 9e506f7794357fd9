import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { layOutParagraph } from './shapeText';
import type { Shape, ShapePath } from './annotationGeometry';
import type { SystemFonts } from '../../services/SystemFonts';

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

export function drawShape(
  canvas: SkCanvas,
  { paths, bounds, text }: Shape,
  systemFonts: SystemFonts,
): void {
  paths.forEach((path) => drawShapePath(canvas, path));
  if (text) {
    const paragraph = layOutParagraph(systemFonts, text);
    const left = bounds.x + (bounds.width - text.width) / 2;
    const top = bounds.y + (bounds.height - paragraph.getHeight()) / 2;
    paragraph.paint(canvas, left, top);
    paragraph.dispose();
  }
}
