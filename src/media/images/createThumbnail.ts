import { encodeScaledJpeg, fitSize, getImageSize } from './skiaImages';
import type { SkImage } from '@shopify/react-native-skia';

/** The otoscope's frame size, so that the shutter does not wait for resampling. */
const THUMBNAIL_MAX_EDGE = 480;
const THUMBNAIL_QUALITY = 80;

export function createThumbnail(image: SkImage): Uint8Array {
  const size = fitSize(getImageSize(image), THUMBNAIL_MAX_EDGE);
  return encodeScaledJpeg(image, size, THUMBNAIL_QUALITY);
}
