import { findJpegScan } from '../images/jpegHeader';

const JPEG_START = [0xff, 0xd8];
const JPEG_END = [0xff, 0xd9];
const PNG_START = [0x89, 0x50, 0x4e, 0x47];
/** The type and checksum of the IEND chunk. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const RIFF_START = [0x52, 0x49, 0x46, 0x46];
const RIFF_HEADER_LENGTH = 8;

function hasSequenceAt(
  bytes: Uint8Array,
  sequence: number[],
  offset: number,
): boolean {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

/** Searches backwards, because an end marker is usually the last bytes. */
function findLastSequence(bytes: Uint8Array, sequence: number[]): number {
  let offset = bytes.lastIndexOf(sequence[0]);
  while (offset > 0 && !hasSequenceAt(bytes, sequence, offset)) {
    offset = bytes.lastIndexOf(sequence[0], offset - 1);
  }
  return offset > 0 ? offset : -1;
}

/**
 * Returns false for a truncated JPEG, PNG or WebP, which Skia would decode
 * with its lower part missing. Data after the end, as in a motion photo, is
 * accepted.
 */
export function isImageComplete(bytes: Uint8Array): boolean {
  if (hasSequenceAt(bytes, JPEG_START, 0)) {
    return findLastSequence(bytes, JPEG_END) > findJpegScan(bytes);
  }
  if (hasSequenceAt(bytes, PNG_START, 0)) {
    return findLastSequence(bytes, PNG_END) > 0;
  }
  if (
    hasSequenceAt(bytes, RIFF_START, 0) &&
    bytes.length >= RIFF_HEADER_LENGTH
  ) {
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    return bytes.length >= RIFF_HEADER_LENGTH + view.getUint32(4, true);
  }
  return true;
}
