import type { ViewTransform } from '../transform/viewTransform';

/** The byte layout is described in docs/recording.md. */
export interface SpoolFrame {
  jpeg: Uint8Array;
  /** Milliseconds since the first frame; strictly increasing. */
  timestampMs: number;
  transform: ViewTransform;
}

const SPOOL_VERSION = 1;
/** "OTSP", then the version as a little-endian 32-bit integer. */
export const SPOOL_HEADER = Uint8Array.of(
  79,
  84,
  83,
  80,
  SPOOL_VERSION,
  0,
  0,
  0,
);
export const RECORD_HEADER_LENGTH = 32;

const MAX_JPEG_LENGTH = 16 * 1024 * 1024;
const SINGLE_FRAME_DURATION_MS = 100;
const FLAGS = { mirrored: 0x01, upright: 0x02 };

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Throws for a file that this release cannot read, so that it is kept. */
export function assertSpoolHeader(header: Uint8Array): void {
  if (SPOOL_HEADER.some((byte, index) => header[index] !== byte)) {
    throw new Error(
      `Expected spool header [${SPOOL_HEADER.join()}], got [${header.join()}]`,
    );
  }
}

export function getRecordLength(frame: SpoolFrame): number {
  return RECORD_HEADER_LENGTH + frame.jpeg.byteLength;
}

function writeRecord(record: Uint8Array, frame: SpoolFrame): void {
  const { rotationDegrees, isMirrored, uprightDegrees, crop } = frame.transform;
  const flags =
    (isMirrored ? FLAGS.mirrored : 0) |
    (uprightDegrees === null ? 0 : FLAGS.upright);
  const view = createView(record);
  view.setUint32(0, frame.jpeg.byteLength, true);
  view.setUint32(4, frame.timestampMs, true);
  view.setUint16(8, rotationDegrees, true);
  view.setUint16(10, flags, true);
  view.setFloat32(12, uprightDegrees ?? 0, true);
  view.setFloat32(16, crop.x, true);
  view.setFloat32(20, crop.y, true);
  view.setFloat32(24, crop.width, true);
  view.setFloat32(28, crop.height, true);
  record.set(frame.jpeg, RECORD_HEADER_LENGTH);
}

export function encodeRecords(frames: SpoolFrame[]): Uint8Array {
  const bytes = new Uint8Array(
    frames.reduce((length, frame) => length + getRecordLength(frame), 0),
  );
  let offset = 0;
  for (const frame of frames) {
    writeRecord(bytes.subarray(offset), frame);
    offset += getRecordLength(frame);
  }
  return bytes;
}

/**
 * Returns the length of the record that starts `bytes`, or `null` when its
 * header is cut or invalid, like the zeros that a power loss can leave.
 */
export function readRecordLength(bytes: Uint8Array): number | null {
  if (bytes.byteLength < RECORD_HEADER_LENGTH) {
    return null;
  }
  const jpegLength = createView(bytes).getUint32(0, true);
  return jpegLength > 0 && jpegLength <= MAX_JPEG_LENGTH
    ? RECORD_HEADER_LENGTH + jpegLength
    : null;
}

/** `record` is exactly one whole record. */
export function decodeRecord(record: Uint8Array): SpoolFrame {
  const view = createView(record);
  const flags = view.getUint16(10, true);
  return {
    jpeg: record.subarray(RECORD_HEADER_LENGTH),
    timestampMs: view.getUint32(4, true),
    transform: {
      rotationDegrees: view.getUint16(8, true),
      isMirrored: (flags & FLAGS.mirrored) !== 0,
      uprightDegrees: flags & FLAGS.upright ? view.getFloat32(12, true) : null,
      crop: {
        x: view.getFloat32(16, true),
        y: view.getFloat32(20, true),
        width: view.getFloat32(24, true),
        height: view.getFloat32(28, true),
      },
    },
  };
}

/** The last frame lasts for the mean interval between frames. */
export function getDurationMs(
  lastTimestampMs: number,
  frameCount: number,
): number {
  return frameCount === 1
    ? SINGLE_FRAME_DURATION_MS
    : Math.ceil((lastTimestampMs * frameCount) / (frameCount - 1));
}
