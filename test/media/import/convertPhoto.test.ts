import { ImageFormat } from '@shopify/react-native-skia';
import { load } from 'exifreader';
import {
  getImageSize,
  withDecodedImage,
} from '../../../src/media/images/skiaImages';
import { convertPhoto } from '../../../src/media/import/convertPhoto';
import {
  addExif,
  buildCornerJpeg,
  buildProgressiveJpeg,
  buildTransparentImage,
} from '../../builders/buildImageFiles';
import { buildJpeg } from '../../builders/buildJpeg';
import { getColorName } from '../../support/pixelColors';
import { readPixels } from '../../support/readPixels';

function readColor(bytes: Uint8Array, x = 0.5, y = 0.5) {
  return getColorName(readPixels(bytes), x, y);
}

it.each([
  [1, 64, 0.25, 0.25],
  [2, 64, 0.75, 0.25],
  [3, 64, 0.75, 0.75],
  [4, 64, 0.25, 0.75],
  [5, 32, 0.25, 0.25],
  [6, 32, 0.75, 0.25],
  [7, 32, 0.75, 0.75],
  [8, 32, 0.25, 0.75],
])('applies EXIF orientation %i to the pixels', (orientation, width, x, y) => {
  const { bytes } = convertPhoto(addExif(buildCornerJpeg(), { orientation }));

  expect(withDecodedImage(bytes, getImageSize).width).toBe(width);
  expect(readColor(bytes, x, y)).toBe('red');
});

it('removes the location with all other EXIF data', () => {
  const source = addExif(buildJpeg(), {});
  expect(load(source)).toHaveProperty('GPSLatitudeRef');

  const { bytes } = convertPhoto(source);

  expect(load(bytes, { expanded: true }).exif).toBeUndefined();
});

it.each([
  ['2022:08:14 14:12:31', '+03:00', '2022-08-14T11:12:31.000Z'],
  ['2022:08:14 14:12:31', '', new Date(2022, 7, 14, 14, 12, 31).toISOString()],
  ['0000:00:00 00:00:00', '', null],
  ['1970:01:01 00:00:00', '+00:00', null],
  ['', '', null],
])('reads the EXIF time "%s" "%s" as %s', (dateTime, offset, expectedTime) => {
  const photo = convertPhoto(addExif(buildJpeg(), { dateTime, offset }));

  expect(photo.capturedAt).toBe(expectedTime);
});

it('scales the longer edge down to 4096', () => {
  const { bytes } = convertPhoto(buildJpeg({ width: 4608, height: 90 }));

  expect(withDecodedImage(bytes, getImageSize)).toEqual({
    width: 4096,
    height: 80,
  });
});

it('puts a transparent PNG on white', () => {
  const { bytes } = convertPhoto(buildTransparentImage());

  expect(readColor(bytes)).toBe('white');
});

it.each([
  ['progressive', buildProgressiveJpeg([255, 0, 0])],
  ['CMYK', buildProgressiveJpeg([255, 0, 0, 255])],
])('keeps the color of a %s JPEG', (_kind, source) => {
  expect(readColor(convertPhoto(source).bytes)).toBe('red');
});

it('accepts a JPEG with data after its end, as a motion photo has', () => {
  const source = Uint8Array.from([...buildCornerJpeg(), 0xff, 1, 2, 3]);

  expect(readColor(convertPhoto(source).bytes, 0.25, 0.25)).toBe('red');
});

it.each([
  ['JPEG', () => buildCornerJpeg()],
  ['PNG', () => buildTransparentImage()],
  ['WebP', () => buildTransparentImage(ImageFormat.WEBP)],
])('refuses a truncated %s', (_format, buildImage) => {
  const source = buildImage().slice(0, -10);

  expect(() => convertPhoto(source)).toThrow(
    expect.objectContaining({ reason: 'incomplete' }),
  );
});

it('refuses a truncated JPEG whose header holds an end marker', () => {
  const comment = [0xff, 0xfe, 0, 4, 0xff, 0xd9];
  const body = buildCornerJpeg().slice(2, -10);

  expect(() =>
    convertPhoto(Uint8Array.from([0xff, 0xd8, ...comment, ...body])),
  ).toThrow(expect.objectContaining({ reason: 'incomplete' }));
});

it('refuses 400 megapixels from the header, without decoding', () => {
  const source = buildProgressiveJpeg([255, 0, 0], 20_000);

  expect(() => convertPhoto(source)).toThrow(
    expect.objectContaining({ reason: 'tooLarge' }),
  );
});
