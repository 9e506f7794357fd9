import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { renderJpeg } from '../../src/media/images/skiaImages';

interface ExifFields {
  orientation?: number;
  /** In EXIF's own format, such as `2022:08:14 14:12:31`. */
  dateTime?: string;
  offset?: string;
}

const encodeUint16 = (value: number) => [value >> 8, value & 0xff];
const encodeUint32 = (value: number) => [0, 0, ...encodeUint16(value)];
const encodeAscii = (text: string) => [...Buffer.from(`${text}\0`)];

function buildSegment(marker: number, payload: number[]) {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

/** Each entry is a tag, a TIFF type, a count and a 4-byte value or offset. */
function buildDirectory(entries: [number, number, number, number[]][]) {
  return [
    ...encodeUint16(entries.length),
    ...entries.flatMap(([tag, type, count, value]) => [
      ...encodeUint16(tag),
      ...encodeUint16(type),
      ...encodeUint32(count),
      ...value,
    ]),
    ...encodeUint32(0),
  ];
}

/** Inserts EXIF data, which always has a GPS directory, into `jpeg`. */
export function addExif(
  jpeg: Uint8Array,
  { orientation = 1, dateTime = '', offset = '' }: ExifFields,
) {
  const [exifOffset, gpsOffset, dateOffset, zoneOffset] = [50, 80, 98, 118];
  const tiff = [
    ...[0x4d, 0x4d, 0, 42, ...encodeUint32(8)],
    ...buildDirectory([
      [0x0112, 3, 1, [...encodeUint16(orientation), 0, 0]],
      [0x8769, 4, 1, encodeUint32(exifOffset)],
      [0x8825, 4, 1, encodeUint32(gpsOffset)],
    ]),
    ...buildDirectory([
      [0x9003, 2, 20, encodeUint32(dateOffset)],
      [0x9011, 2, 7, encodeUint32(zoneOffset)],
    ]),
    ...buildDirectory([[0x0001, 2, 2, [...encodeAscii('N'), 0, 0]]]),
    ...encodeAscii(dateTime.padEnd(19)),
    ...encodeAscii(offset.padEnd(6)),
  ];
  const segment = buildSegment(0xe1, [...encodeAscii('Exif'), 0, ...tiff]);
  return Uint8Array.from([0xff, 0xd8, ...segment, ...jpeg.subarray(2)]);
}

/** Returns a blue 64×32 JPEG whose top left quarter is red. */
export function buildCornerJpeg() {
  return renderJpeg({ width: 64, height: 32 }, 95, (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('red'));
    canvas.clear(Skia.Color('blue'));
    canvas.drawRect({ x: 0, y: 0, width: 32, height: 16 }, paint);
  });
}

export function buildTransparentImage(format = ImageFormat.PNG) {
  const surface = Skia.Surface.Make(16, 16)!;
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface.makeImageSnapshot().encodeToBytes(format);
}

/**
 * Returns a progressive JPEG of one color, which Skia cannot encode. Three
 * `channels` are RGB and four are inverted CMYK; each is either 0 or 255. Only
 * the default `edge` of one block has data for every pixel.
 */
export function buildProgressiveJpeg(channels: (0 | 255)[], edge = 8) {
  const componentIds = channels.map((_, index) => index + 1);
  const bits = channels
    .map((level) => level.toString(2).padStart(9, '0'))
    .join('')
    .padEnd((channels.length + 1) * 8, '1');
  const scan = bits
    .match(/.{8}/g)!
    .map((byteBits) => parseInt(byteBits, 2))
    .flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte]));
  return Uint8Array.from([
    ...[0xff, 0xd8],
    ...buildSegment(0xee, [...encodeAscii('Adobe'), 100, 0, 0, 0, 0, 0]),
    ...buildSegment(0xdb, [0, ...Array(64).fill(4)]),
    ...buildSegment(0xc2, [
      ...[8, ...encodeUint16(edge), ...encodeUint16(edge), channels.length],
      ...componentIds.flatMap((id) => [id, 0x11, 0]),
    ]),
    ...buildSegment(0xc4, [0, 1, ...Array(15).fill(0), 8]),
    ...buildSegment(0xda, [
      ...[channels.length, ...componentIds.flatMap((id) => [id, 0])],
      ...[0, 0, 0],
    ]),
    ...scan,
    ...[0xff, 0xd9],
  ]);
}
