import {
  encodeScaledJpeg,
  fitSize,
  getImageSize,
  withDecodedImage,
} from '../images/skiaImages';
import type { Size } from '../../types/geometry';

/** The otoscope's frame size, so that most captures need no resampling. */
const THUMBNAIL_MAX_EDGE = 480;
const THUMBNAIL_QUALITY = 80;

/** Returns `jpeg` itself as the thumbnail when it is small enough. */
export function createThumbnail(jpeg: Uint8Array): {
  thumbnail: Uint8Array;
  originalSize: Size;
} {
  return withDecodedImage(jpeg, (image) => {
    const originalSize = getImageSize(image);
    const { width, height } = originalSize;
    if (Math.max(width, height) <= THUMBNAIL_MAX_EDGE) {
      return { thumbnail: jpeg, originalSize };
    }
    const size = fitSize(originalSize, THUMBNAIL_MAX_EDGE);
    const thumbnail = encodeScaledJpeg(image, size, THUMBNAIL_QUALITY);
    return { thumbnail, originalSize };
  });
}
