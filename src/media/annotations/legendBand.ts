import {
  Skia,
  TextAlign,
  type SkCanvas,
  type SkParagraph,
} from '@shopify/react-native-skia';
import {
  buildPin,
  getCanvasSize,
  PIN_SIZE,
  SHAPE_FONT,
} from './annotationGeometry';
import { drawShape } from './drawShape';
import { buildLegend } from './legend';
import { layOutParagraph } from './shapeText';
import type { SystemFonts } from '../../services/SystemFonts';
import type { Size } from '../../types/geometry';
import type { AnnotationDraft } from '../../types/schemas';

// In canvas units.
const MARGIN = 10;
const TEXT_LEFT = PIN_SIZE.width + 2 * MARGIN;
const TEXT_INSET = (PIN_SIZE.height - SHAPE_FONT.lineHeight) / 2;

interface LegendBand {
  /** In pixels, and 0 without pins. */
  height: number;
  /** Clears `canvas` to black and draws the band below the photo's position. */
  draw(canvas: SkCanvas): void;
}

/** Lays out the pins' notes for a photo of `size` that leaves the app alone. */
export function layOutLegendBand(
  annotations: readonly AnnotationDraft[],
  size: Size,
  systemFonts: SystemFonts,
): LegendBand {
  const canvasSize = getCanvasSize(size);
  const scale = size.width / canvasSize.width;
  const width = canvasSize.width - TEXT_LEFT - MARGIN;
  const layOutNote = (content: string): SkParagraph =>
    layOutParagraph(
      systemFonts,
      { content, color: 'white', width },
      { textAlign: TextAlign.Start },
    );

  let bottom = MARGIN;
  const rows = buildLegend(annotations).map((entry) => {
    const top = bottom;
    const paragraph = layOutNote(entry.text);
    bottom +=
      Math.max(PIN_SIZE.height, paragraph.getHeight() + TEXT_INSET) + MARGIN;
    paragraph.dispose();
    return { ...entry, top };
  });

  return {
    height: rows.length > 0 ? Math.ceil(bottom * scale) : 0,
    draw(canvas) {
      canvas.clear(Skia.Color('black'));
      canvas.save();
      canvas.translate(0, size.height);
      canvas.scale(scale, scale);
      for (const { top, color, number, text } of rows) {
        const bounds = { x: MARGIN, y: top, ...PIN_SIZE };
        drawShape(canvas, buildPin(bounds, color, number), systemFonts);
        const paragraph = layOutNote(text);
        paragraph.paint(canvas, TEXT_LEFT, top + TEXT_INSET);
        paragraph.dispose();
      }
      canvas.restore();
    },
  };
}
