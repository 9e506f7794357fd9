import { renderPhoto } from '../../../src/media/capture/renderPhoto';
import { buildQuadrantJpeg } from '../../builders/buildQuadrantJpeg';
import { buildTransform } from '../../builders/buildTransform';
import { getColorName, getQuadrantColors } from '../../support/pixelColors';
import { readPixels } from '../../support/readPixels';

function renderPixels(fields, size = { width: 128, height: 64 }) {
  return readPixels(
    renderPhoto(buildQuadrantJpeg(size), buildTransform(fields)),
  );
}

it('stores an untransformed frame byte for byte', () => {
  const jpeg = buildQuadrantJpeg();

  expect(renderPhoto(jpeg, buildTransform())).toEqual(jpeg);
});

it.each([
  [{ rotationDegrees: 90 }, ['blue', 'red', 'yellow', 'lime']],
  [{ rotationDegrees: 180 }, ['yellow', 'blue', 'lime', 'red']],
  [{ rotationDegrees: 270 }, ['lime', 'yellow', 'red', 'blue']],
  [{ isMirrored: true }, ['lime', 'red', 'yellow', 'blue']],
  [
    { rotationDegrees: 90, isMirrored: true },
    ['red', 'blue', 'lime', 'yellow'],
  ],
  [{ uprightDegrees: 90 }, ['blue', 'red', 'yellow', 'lime']],
  [
    { uprightDegrees: 90, rotationDegrees: 90 },
    ['yellow', 'blue', 'lime', 'red'],
  ],
])('applies %j to the pixels', (fields, expectedColors) => {
  expect(getQuadrantColors(renderPixels(fields))).toEqual(expectedColors);
});

it('swaps the edges of a frame that is rotated by 90°', () => {
  expect(renderPixels({ rotationDegrees: 90 })).toMatchObject({
    width: 64,
    height: 128,
  });
});

it('crops the rotated picture, not the frame', () => {
  const crop = { x: 0.5, y: 0, width: 0.5, height: 0.5 };

  const pixels = renderPixels({ rotationDegrees: 90, crop });

  expect(getQuadrantColors(pixels)).toEqual(['red', 'red', 'red', 'red']);
});

it('scales a crop up to the shorter edge of the frame', () => {
  const crop = { x: 0, y: 0, width: 0.125, height: 0.5 };

  expect(renderPixels({ crop })).toMatchObject({ width: 64, height: 128 });
});

it('masks an upright picture to a circle', () => {
  const pixels = renderPixels({ uprightDegrees: 45 });

  expect(pixels).toMatchObject({ width: 64, height: 64 });
  expect(getColorName(pixels, 0.05, 0.05)).toBe('black');
  expect(getColorName(pixels, 0.5, 0.1)).toBe('red');
});
