import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { drawAnnotations } from '../annotations/flattenAnnotations';
import { layOutText } from '../annotations/shapeText';
import {
  drawScaledImage,
  renderJpeg,
  withDecodedImage,
} from '../images/skiaImages';
import type { SystemFonts } from '../../services/SystemFonts';
import type { AnnotationDraft } from '../../types/schemas';

const PICTURE_EDGE = 720;
const CAPTION_HEIGHT = 80;
const CAPTION_SCALE = 1.5;
const JPEG_QUALITY = 95;

/** A square picture above its caption. Both edges are multiples of 16. */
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

function drawPicture(
  canvas: SkCanvas,
  photo: SkImage,
  { annotations }: Slide,
  systemFonts: SystemFonts,
): void {
  const scale = PICTURE_EDGE / Math.max(photo.width(), photo.height());
  const size = { width: photo.width() * scale, height: photo.height() * scale };
  canvas.save();
  canvas.translate(
    (PICTURE_EDGE - size.width) / 2,
    (PICTURE_EDGE - size.height) / 2,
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
  const paragraph = layOutText(systemFonts, {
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
      canvas.clear(Skia.Color('black'));
      drawPicture(canvas, photo, slide, systemFonts);
      drawCaption(canvas, slide.caption, systemFonts);
    }),
  );
}
