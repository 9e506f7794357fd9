import { Skia } from '@shopify/react-native-skia';
import {
  getImageSize,
  renderJpeg,
  withDecodedImage,
} from '../images/skiaImages';
import {
  getCropSize,
  isIdentityTransform,
  type ViewTransform,
} from '../transform/viewTransform';
import { drawFrame } from './drawFrame';
import type { Size } from '../../types/geometry';

const PHOTO_QUALITY = 92;

/** Returns the visible part, scaled up to the frame's shorter edge. */
export function getCaptureSize(
  transform: ViewTransform,
  frameSize: Size,
): Size {
  const { width, height } = getCropSize(transform, frameSize);
  const scale =
    Math.min(frameSize.width, frameSize.height) / Math.min(width, height);
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Applies `transform` to the pixels. An untransformed frame is not encoded. */
export function renderPhoto(
  jpeg: Uint8Array,
  transform: ViewTransform,
): Uint8Array {
  if (isIdentityTransform(transform)) {
    return jpeg;
  }
  return withDecodedImage(jpeg, (image) => {
    const size = getCaptureSize(transform, getImageSize(image));
    return renderJpeg(size, PHOTO_QUALITY, (canvas) => {
      canvas.clear(Skia.Color('black'));
      drawFrame(canvas, image, transform, { x: 0, y: 0, ...size });
    });
  });
}
