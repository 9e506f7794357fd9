import type { Size } from '../../types/geometry';

const FIRST_SEGMENT_OFFSET = 2;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive: the frame types that Skia decodes. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

function readUint16(jpeg: Uint8Array, offset: number): number {
  return (jpeg[offset] << 8) | jpeg[offset + 1];
}

/** Returns the offset of the first of `markers`, or where the segments end. */
function findSegment(jpeg: Uint8Array, markers: number[]): number {
  let offset = FIRST_SEGMENT_OFFSET;
  while (jpeg[offset] === 0xff && !markers.includes(jpeg[offset + 1])) {
    const isFillByte = jpeg[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + readUint16(jpeg, offset + 2);
  }
  return offset;
}

/** Skips the header segments, which can hold a thumbnail's markers. */
export function findJpegScan(jpeg: Uint8Array): number {
  return findSegment(jpeg, [START_OF_SCAN]);
}

/** Decodes no pixel and ignores EXIF. Returns `null` if no size is stated. */
export function readJpegSize(jpeg: Uint8Array): Size | null {
  const offset = findSegment(jpeg, START_OF_FRAME_MARKERS);
  const height = readUint16(jpeg, offset + 5);
  const width = readUint16(jpeg, offset + 7);
  return jpeg[offset] === 0xff && width > 0 && height > 0
    ? { width, height }
    : null;
}
