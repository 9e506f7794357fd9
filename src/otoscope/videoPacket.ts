export interface VideoPacket {
  sequence: number;
  frameId: number;
  /** Set only on a frame's last packet; firmwares differ on the others. */
  packetCount: number | undefined;
  accelerometerValue: number | undefined;
  /** A view into the datagram. */
  payload: Uint8Array;
}

const HEADER_LENGTH = 16;
const JPEG_FORMAT = 1;

/**
 * Returns `undefined` when `bytes` is not a JPEG video packet. The header's
 * width and height are ignored because real devices misreport them.
 */
export function parseVideoPacket(bytes: Uint8Array): VideoPacket | undefined {
  if (bytes.length < HEADER_LENGTH || bytes[0] !== JPEG_FORMAT) {
    return undefined;
  }
  return {
    sequence: bytes[1],
    frameId: bytes[2],
    packetCount: bytes[3] === 1 ? bytes[4] : undefined,
    accelerometerValue:
      bytes[5] & 1
        ? bytes[6] | (bytes[7] << 8) | (bytes[8] << 16) | (bytes[9] << 24)
        : undefined,
    payload: bytes.subarray(HEADER_LENGTH),
  };
}
