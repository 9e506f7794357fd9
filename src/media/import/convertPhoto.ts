import {
  encodeScaledJpeg,
  fitSize,
  getImageSize,
  withDecodedImage,
} from '../images/skiaImages';
import { ImportError } from './ImportError';
import { MAX_PHOTO_EDGE, MAX_PHOTO_MEGAPIXELS } from './importLimits';
import { isImageComplete } from './isImageComplete';
import { readPhotoMetadata } from './readPhotoMetadata';
import type { Timestamp } from '../../types/records';

const JPEG_QUALITY = 92;

/** Returns an upright, opaque JPEG without metadata, and its EXIF time. */
export function convertPhoto(sourceBytes: Uint8Array): {
  bytes: Uint8Array;
  capturedAt: Timestamp | null;
} {
  const { capturedAt, pixelCount } = readPhotoMetadata(sourceBytes);
  if (pixelCount > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new ImportError(
      'tooLarge',
      `pixelCount must be at most ${MAX_PHOTO_MEGAPIXELS * 1e6}, got ${pixelCount}`,
    );
  }
  if (!isImageComplete(sourceBytes)) {
    throw new ImportError(
      'incomplete',
      `sourceBytes (length ${sourceBytes.length}) ends before the image does`,
    );
  }
  const bytes = withDecodedImage(sourceBytes, (image) =>
    encodeScaledJpeg(
      image,
      fitSize(getImageSize(image), MAX_PHOTO_EDGE),
      JPEG_QUALITY,
    ),
  );
  return { bytes, capturedAt };
}
