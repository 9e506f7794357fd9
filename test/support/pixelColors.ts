export interface Pixels {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** Indexed by the high bits of red, green and blue. */
const COLOR_NAMES = [
  'black',
  'blue',
  'lime',
  'cyan',
  'red',
  'magenta',
  'yellow',
  'white',
];

/** Names the saturated color nearest to the pixel at fractions `x`, `y`. */
export function getColorName(pixels: Pixels, x: number, y: number) {
  const { width, height, rgba } = pixels;
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  const [red, green, blue] = rgba.subarray(offset, offset + 3);
  return COLOR_NAMES[((red >> 7) << 2) | ((green >> 7) << 1) | (blue >> 7)];
}

/** Returns the top left, top right, bottom left and bottom right colors. */
export function getQuadrantColors(pixels: Pixels) {
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => getColorName(pixels, x, y)),
  );
}

export type ColorMatcher = (
  red: number,
  green: number,
  blue: number,
) => boolean;

/** Returns the normalized `[left, top, right, bottom]` of the matching pixels. */
export function findColorBounds(
  { width, height, rgba }: Pixels,
  isMatch: ColorMatcher,
) {
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (let index = 0; index < width * height; index += 1) {
    if (isMatch(rgba[4 * index], rgba[4 * index + 1], rgba[4 * index + 2])) {
      const x = (index % width) / width;
      const y = Math.floor(index / width) / height;
      [left, right] = [Math.min(left, x), Math.max(right, x)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
    }
  }
  return [left, top, right, bottom];
}
