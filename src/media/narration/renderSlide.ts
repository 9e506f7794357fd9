import { scaleToFit } from '../../utils/scaleToFit';
import { drawAnnotations } from '../annotations/flattenAnnotations';
import { layOutLegendBand } from '../annotations/legendBand';
import { layOutParagraph } from '../annotations/shapeText';
import {
  drawScaledImage,
  getImageSize,
  renderJpeg,
  withDecodedImage,
} from '../images/skiaImages';
import type { SystemFonts } from '../../services/SystemFonts';
import type { AnnotationDraft } from '../../types/schemas';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

const PICTURE_EDGE = 720;
/** A taller legend is scaled down, so that the photo stays large. */
const MAX_LEGEND_HEIGHT = 260;
const CAPTION_HEIGHT = 80;
const CAPTION_SCALE = 1.5;
const JPEG_QUALITY = 95;

/** A photo and its legend in a square, above the caption. Both edges are multiples of 16. */
export const SLIDE_SIZE = {
  width: PICTURE_EDGE,
  height: PICTURE_EDGE + CAPTION_HEIGHT,
};

export interface Slide {
  /** An absolute path. */
  photoPath: string;
  annotations: readonly AnnotationDraft[];
  caption: string;
}

/** Clears the canvas, draws the pins' notes and returns the height they use. */
function drawLegend(
  canvas: SkCanvas,
  { annotations }: Slide,
  systemFonts: SystemFonts,
): number {
  const square = { width: PICTURE_EDGE, height: PICTURE_EDGE };
  const legend = layOutLegendBand(annotations, square, systemFonts);
  const scale = Math.min(1, MAX_LEGEND_HEIGHT / legend.height);
  const height = legend.height * scale;
  canvas.save();
  canvas.translate((PICTURE_EDGE * (1 - scale)) / 2, PICTURE_EDGE - height);
  canvas.scale(scale, scale);
  canvas.translate(0, -square.height);
  legend.draw(canvas);
  canvas.restore();
  return height;
}

function drawPicture(
  canvas: SkCanvas,
  photo: SkImage,
  { annotations }: Slide,
  maxHeight: number,
  systemFonts: SystemFonts,
): void {
  const size = scaleToFit(getImageSize(photo), {
    width: PICTURE_EDGE,
    height: maxHeight,
  });
  canvas.save();
  canvas.translate(
    (PICTURE_EDGE - size.width) / 2,
    (maxHeight - size.height) / 2,
  );
  drawScaledImage(canvas, photo, size);
  drawAnnotations(canvas, annotations, size, systemFonts);
  canvas.restore();
}

function drawCaption(
  canvas: SkCanvas,
  caption: string,
  systemFonts: SystemFonts,
): void {
  const paragraph = layOutParagraph(systemFonts, {
    content: caption,
    color: 'white',
    width: PICTURE_EDGE / CAPTION_SCALE,
  });
  canvas.translate(0, PICTURE_EDGE + CAPTION_HEIGHT / 2);
  canvas.scale(CAPTION_SCALE, CAPTION_SCALE);
  paragraph.paint(canvas, 0, -paragraph.getHeight() / 2);
  paragraph.dispose();
}

/** Returns a JPEG of `SLIDE_SIZE`: the annotated photo, fitted on black. */
export function renderSlide(
  photoBytes: Uint8Array,
  slide: Slide,
  systemFonts: SystemFonts,
): Uint8Array {
  return withDecodedImage(photoBytes, (photo) =>
    renderJpeg(SLIDE_SIZE, JPEG_QUALITY, (canvas) => {
      const maxHeight = PICTURE_EDGE - drawLegend(canvas, slide, systemFonts);
      drawPicture(canvas, photo, slide, maxHeight, systemFonts);
      drawCaption(canvas, slide.caption, systemFonts);
    }),
  );
}
