/** Returns the total length of `payloads` without the trailing zero padding. */
function measureUnpaddedLength(payloads: Uint8Array[]): number {
  let length = payloads.reduce((sum, payload) => sum + payload.length, 0);
  for (let index = payloads.length - 1; index >= 0; index--) {
    const payload = payloads[index];
    let end = payload.length;
    while (end > 0 && payload[end - 1] === 0) {
      end--;
    }
    length -= payload.length - end;
    if (end > 0) {
      break;
    }
  }
  return length;
}

/**
 * Copies `payloads` into a buffer of exactly the JPEG's size. Returns
 * `undefined` when the start or end marker is missing.
 */
export function joinJpegPayloads(
  payloads: Uint8Array[],
): Uint8Array<ArrayBuffer> | undefined {
  const length = measureUnpaddedLength(payloads);
  const jpeg = new Uint8Array(length);
  let offset = 0;
  for (const payload of payloads) {
    if (offset + payload.length > length) {
      jpeg.set(payload.subarray(0, length - offset), offset);
      break;
    }
    jpeg.set(payload, offset);
    offset += payload.length;
  }
  const hasMarkers =
    jpeg[0] === 0xff &&
    jpeg[1] === 0xd8 &&
    jpeg[length - 2] === 0xff &&
    jpeg[length - 1] === 0xd9;
  return hasMarkers ? jpeg : undefined;
}
