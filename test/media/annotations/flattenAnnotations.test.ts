import { flattenAnnotations } from '../../../src/media/annotations/flattenAnnotations';
import {
  getImageSize,
  withDecodedImage,
} from '../../../src/media/images/skiaImages';
import { buildJpeg } from '../../builders/buildJpeg';
import { buildAnnotation } from '../../builders/buildRecords';
import { createTestServices } from '../../fakes/createTestServices';
import { findColorBounds } from '../../support/pixelColors';
import { readPixels } from '../../support/readPixels';
import type { Annotation } from '../../../src/types/records';

const SIZES = [
  { width: 480, height: 480 },
  { width: 480, height: 854 },
  { width: 1280, height: 720 },
];

async function flattenOnBlack(fields: Partial<Annotation>, size = SIZES[0]) {
  const { systemFonts } = await createTestServices();
  const photo = buildJpeg({ ...size, color: 'black' });
  const annotation = buildAnnotation({ color: '#FFFFFF', ...fields });
  return flattenAnnotations(photo, [annotation], systemFonts);
}

function findBrightBounds(jpeg: Uint8Array) {
  return findColorBounds(readPixels(jpeg), (red) => red > 128);
}

describe.each(SIZES)('on a $width x $height photo', (size) => {
  it.each(['rect', 'ellipse', 'arrow'] as const)(
    'draws kind %s between its points',
    async (kind) => {
      const points = [0.2, 0.3, 0.7, 0.9];

      const bounds = findBrightBounds(
        await flattenOnBlack({ kind, points }, size),
      );

      bounds.forEach((edge, index) =>
        expect(Math.abs(edge - points[index])).toBeLessThan(0.025),
      );
    },
  );

  it.each(['label', 'note'] as const)(
    'centers a %s on its point',
    async (kind) => {
      const jpeg = await flattenOnBlack(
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

  const jpeg = await flattenOnBlack({ kind: 'label', points: [1, 1], text });

  const [, top, right, bottom] = findBrightBounds(jpeg);
  expect(bottom - top).toBeGreaterThan(0.07);
  expect(Math.max(right, bottom)).toBeLessThan(0.99);
});

it.each<[string, Partial<Annotation>]>([
  ['a shape without an extent', { kind: 'ellipse', points: [1e-9, 0.5] }],
  ['a label without text', { kind: 'label', points: [0.5, 0.5], text: null }],
])('returns a whole photo for %s', async (_case, fields) => {
  expect(readPixels(await flattenOnBlack(fields))).toMatchObject(SIZES[0]);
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
