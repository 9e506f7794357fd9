import {
  drawScaledImage,
  fitSize,
  getImageSize,
  renderJpeg,
  withDecodedImage,
} from '../images/skiaImages';
import { buildShapes, getCanvasSize } from './annotationGeometry';
import { drawShape } from './drawShape';
import { layOutLegendBand } from './legendBand';
import { createTextMeasurer } from './shapeText';
import type { SystemFonts } from '../../services/SystemFonts';
import type { Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';
import type { SkCanvas } from '@shopify/react-native-skia';

const DEFAULT_QUALITY = 92;

interface FlattenOptions {
  /** Limits the longer edge, in pixels. The photo is never scaled up. */
  maxEdge?: number;
  /** From 0 to 100. */
  quality?: number;
  /** Adds the pins' notes below the photo, which makes the image taller. */
  includesLegend?: boolean;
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
  shapes.forEach((shape) => drawShape(canvas, shape, systemFonts));
  canvas.restore();
}

/** Returns a JPEG of the photo with its annotations drawn into the pixels. */
export function flattenAnnotations(
  photoBytes: Uint8Array,
  annotations: readonly AnnotationDraft[],
  systemFonts: SystemFonts,
  {
    maxEdge = Infinity,
    quality = DEFAULT_QUALITY,
    includesLegend = false,
  }: FlattenOptions = {},
): Uint8Array {
  return withDecodedImage(photoBytes, (image) => {
    const size = fitSize(getImageSize(image), maxEdge);
    const legend = layOutLegendBand(
      includesLegend ? annotations : [],
      size,
      systemFonts,
    );
    const outputSize = { ...size, height: size.height + legend.height };
    return renderJpeg(outputSize, quality, (canvas) => {
      legend.draw(canvas);
      drawScaledImage(canvas, image, size);
      drawAnnotations(canvas, annotations, size, systemFonts);
    });
  });
}
