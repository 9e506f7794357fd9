import { AlphaType, ColorType } from '@shopify/react-native-skia';
import { flattenAnnotations } from '../../../src/media/annotations/flattenAnnotations';
import {
  getImageSize,
  withDecodedImage,
} from '../../../src/media/images/skiaImages';
import { buildJpeg } from '../../builders/buildJpeg';
import { buildAnnotation } from '../../builders/buildRecords';
import { createTestServices } from '../../fakes/createTestServices';
import type { Annotation } from '../../../src/types/records';

const SIZES = [
  { width: 480, height: 480 },
  { width: 480, height: 854 },
  { width: 1280, height: 720 },
];

async function flatten(fields: Partial<Annotation>, size = SIZES[0]) {
  const { systemFonts } = await createTestServices();
  const photo = buildJpeg({ ...size, color: 'black' });
  const annotation = buildAnnotation({ color: '#FFFFFF', ...fields });
  return flattenAnnotations(photo, [annotation], systemFonts);
}

/** Returns the normalized `[left, top, right, bottom]` of the bright pixels. */
function findBrightBounds(jpeg: Uint8Array) {
  return withDecodedImage(jpeg, (image) => {
    const { width, height } = getImageSize(image);
    const pixels = image.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    })!;
    let [left, top, right, bottom] = [1, 1, 0, 0];
    for (let index = 0; index < width * height; index += 1) {
      if (pixels[index * 4] > 128) {
        const x = (index % width) / width;
        const y = Math.floor(index / width) / height;
        [left, right] = [Math.min(left, x), Math.max(right, x)];
        [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
      }
    }
    return [left, top, right, bottom];
  });
}

describe.each(SIZES)('on a $width x $height photo', (size) => {
  it.each(['rect', 'ellipse', 'arrow'] as const)(
    'draws kind %s between its points',
    async (kind) => {
      const points = [0.2, 0.3, 0.7, 0.9];

      const bounds = findBrightBounds(await flatten({ kind, points }, size));

      bounds.forEach((edge, index) =>
        expect(Math.abs(edge - points[index])).toBeLessThan(0.025),
      );
    },
  );

  it.each(['label', 'note'] as const)(
    'centers a %s on its point',
    async (kind) => {
      const jpeg = await flatten(
        { kind, points: [0.3, 0.6], text: 'Ухо здесь' },
        size,
      );

      const [left, top, right, bottom] = findBrightBounds(jpeg);
      expect(Math.abs((left + right) / 2 - 0.3)).toBeLessThan(0.01);
      expect(Math.abs((top + bottom) / 2 - 0.6)).toBeLessThan(0.01);
    },
  );
});

it('wraps a long label in a corner so that none of it is clipped', async () => {
  const text = 'A long label that cannot fit on one line of the photo';

  const jpeg = await flatten({ kind: 'label', points: [1, 1], text });

  const [, top, right, bottom] = findBrightBounds(jpeg);
  expect(bottom - top).toBeGreaterThan(0.07);
  expect(Math.max(right, bottom)).toBeLessThan(0.99);
});

it('draws marks without an extent and labels without text', async () => {
  await expect(
    flatten({ kind: 'ellipse', points: [1e-9, 0.5] }),
  ).resolves.toBeInstanceOf(Uint8Array);
  await expect(
    flatten({ kind: 'label', points: [0.5, 0.5], text: null }),
  ).resolves.toBeInstanceOf(Uint8Array);
});

it('scales the photo down to maxEdge', async () => {
  const { systemFonts } = await createTestServices();

  const jpeg = flattenAnnotations(buildJpeg(SIZES[2]), [], systemFonts, {
    maxEdge: 640,
  });

  expect(withDecodedImage(jpeg, getImageSize)).toEqual({
    width: 640,
    height: 360,
  });
});

it('adds a legend that grows with the notes, only on request', async () => {
  const { systemFonts } = await createTestServices();
  const measureHeight = (text: string, includesLegend: boolean) => {
    const pin = buildAnnotation({ kind: 'note', points: [0.5, 0.5], text });
    const jpeg = flattenAnnotations(buildJpeg(SIZES[0]), [pin], systemFonts, {
      includesLegend,
    });
    return withDecodedImage(jpeg, getImageSize).height;
  };

  expect(measureHeight('Short', false)).toBe(480);
  expect(measureHeight('Short', true)).toBeGreaterThan(480);
  expect(measureHeight('Long note '.repeat(50), true)).toBeGreaterThan(750);
});
