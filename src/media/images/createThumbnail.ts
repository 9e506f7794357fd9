import { encodeScaledJpeg, fitSize, getImageSize } from './skiaImages';
import type { SkImage } from '@shopify/react-native-skia';

const THUMBNAIL_MAX_EDGE = 400;
const THUMBNAIL_QUALITY = 80;

export function createThumbnail(image: SkImage): Uint8Array {
  const size = fitSize(getImageSize(image), THUMBNAIL_MAX_EDGE);
  return encodeScaledJpeg(image, size, THUMBNAIL_QUALITY);
}
