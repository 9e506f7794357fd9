import { flattenAnnotations } from '../media/annotations/flattenAnnotations';
import {
  encodeScaledJpeg,
  fitSize,
  getImageSize,
  withDecodedImage,
} from '../media/images/skiaImages';
import type { SystemFonts } from '../services/SystemFonts';
import type { Annotation } from '../types/records';
import type { SkImage } from '@shopify/react-native-skia';

/** Well above print resolution, for a reader who zooms in. */
const BEST_ENCODING = { maxEdge: 1600, quality: 92 };

/** Both values fall, so each encoding gives a smaller file than the last. */
const REDUCED_ENCODINGS = [
  { maxEdge: 1400, quality: 88 },
  { maxEdge: 1200, quality: 85 },
  { maxEdge: 1040, quality: 82 },
  { maxEdge: 900, quality: 79 },
  { maxEdge: 800, quality: 76 },
  { maxEdge: 720, quality: 73 },
  { maxEdge: 640, quality: 70 },
  { maxEdge: 580, quality: 67 },
  { maxEdge: 520, quality: 64 },
  { maxEdge: 460, quality: 61 },
  { maxEdge: 400, quality: 58 },
  { maxEdge: 340, quality: 55 },
  { maxEdge: 280, quality: 52 },
  { maxEdge: 220, quality: 50 },
  { maxEdge: 160, quality: 50 },
];

/** Binary search for the best encoding that fits; else the smallest one. */
function encodeWithinLimit(image: SkImage, maxByteCount: number): Uint8Array {
  const encode = (index: number): Uint8Array => {
    const { maxEdge, quality } = REDUCED_ENCODINGS[index];
    const size = fitSize(getImageSize(image), maxEdge);
    return encodeScaledJpeg(image, size, quality);
  };
  let bestJpeg: Uint8Array | undefined;
  let lowIndex = 0;
  let highIndex = REDUCED_ENCODINGS.length - 1;
  while (lowIndex < highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    const jpeg = encode(index);
    if (jpeg.byteLength <= maxByteCount) {
      bestJpeg = jpeg;
      highIndex = index;
    } else {
      lowIndex = index + 1;
    }
  }
  return bestJpeg ?? encode(highIndex);
}

/** Flattens `annotations` into the best JPEG of at most `maxByteCount`. */
export function compressImage(
  source: { bytes: Uint8Array; annotations: Annotation[] },
  maxByteCount: number,
  systemFonts: SystemFonts,
): Uint8Array {
  const { bytes, annotations } = source;
  const jpeg = flattenAnnotations(
    bytes,
    annotations,
    systemFonts,
    BEST_ENCODING,
  );
  return jpeg.byteLength <= maxByteCount
    ? jpeg
    : withDecodedImage(jpeg, (image) => encodeWithinLimit(image, maxByteCount));
}
