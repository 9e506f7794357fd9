import { FIRMWARES } from '../../dev/simulator/firmwares';
import { encodeVideoPackets } from '../../dev/simulator/wireFormat';
import { parseVideoPacket } from '../../src/otoscope/videoPacket';

/** Bytes with JPEG markers whose content, zeros included, depends on `seed`. */
export function buildFrameBytes(length = 4000, seed = 0) {
  const bytes = Uint8Array.from(
    { length },
    (_, index) => (index * 31 + seed) % 251,
  );
  bytes.set([0xff, 0xd8]);
  bytes.set([0xff, 0xd9], length - 2);
  return bytes;
}

export function buildDatagrams(
  jpeg,
  { frameId = 0, firstSequence = 0, firmware = FIRMWARES.HKV41B } = {},
) {
  return encodeVideoPackets(jpeg, firmware, {
    frameId,
    firstSequence,
    accelerometerValue: 0,
  });
}

/** Returns the JPEGs that `datagrams` complete. */
export function addDatagrams(assembler, datagrams, receivedAtMs = 0) {
  return datagrams.flatMap((bytes) => {
    const packet = parseVideoPacket(bytes);
    const jpeg = packet && assembler.addPacket(packet, receivedAtMs);
    return jpeg ? [jpeg] : [];
  });
}

export const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');
