import {
  AlphaType,
  ColorType,
  ImageFormat,
  Skia,
} from '@shopify/react-native-skia';

/**
 * Returns a JPEG of random squares, which compresses badly. A `grainSize`
 * above 1 keeps the noise when the image is scaled down.
 */
export function buildNoisyJpeg(edge: number, { grainSize = 1, seed = 1 } = {}) {
  const pixels = new Uint32Array(edge * edge);
  let state = seed;
  for (let y = 0; y < edge; y += grainSize) {
    for (let x = 0; x < edge; x += grainSize) {
      state = (state * 48_271) % 2_147_483_647;
      pixels.fill(
        0xff000000 + (state % 2 ** 24),
        y * edge + x,
        y * edge + x + grainSize,
      );
    }
    for (let row = y + 1; row < y + grainSize; row += 1) {
      pixels.copyWithin(row * edge, y * edge, (y + 1) * edge);
    }
  }
  const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer));
  const image = Skia.Image.MakeImage(
    {
      width: edge,
      height: edge,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    data,
    edge * 4,
  )!;
  const jpeg = image.encodeToBytes(ImageFormat.JPEG, 85);
  image.dispose();
  data.dispose();
  return jpeg;
}
