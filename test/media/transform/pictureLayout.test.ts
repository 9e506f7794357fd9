import fc from 'fast-check';
import { getPictureLayout } from '../../../src/media/transform/pictureLayout';
import { getViewMatrix } from '../../../src/media/transform/viewTransform';
import {
  convertToPan,
  FULL_COVERAGE,
  NO_ZOOM,
  panZoom,
  scaleZoom,
} from '../../../src/media/transform/zoom';

const FRAME_SIZE = { width: 1280, height: 720 };
const VIEWPORT = { width: 390, height: 844, centerY: 370 };
const UNROTATED = {
  rotationDegrees: 0,
  isMirrored: false,
  uprightDegrees: null,
};

const orientations = fc.record({
  rotationDegrees: fc.constantFrom(0, 90, 180, 270),
  isMirrored: fc.boolean(),
  uprightDegrees: fc.option(fc.integer({ min: 0, max: 359 })),
});

function mapToScreen(zoom, { x, y }) {
  const { transform, visible } = getPictureLayout(
    UNROTATED,
    zoom,
    FRAME_SIZE,
    VIEWPORT,
  );
  const matrix = getViewMatrix(transform, FRAME_SIZE, visible);
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2],
    y: matrix[3] * x + matrix[4] * y + matrix[5],
  };
}

it('fits the whole frame at 1× in any viewport', () => {
  const edges = fc.double({ min: 200, max: 1400, noNaN: true });
  fc.assert(
    fc.property(orientations, edges, edges, (orientation, width, height) => {
      const viewport = { width, height, centerY: height / 2 - 52 };

      const layout = getPictureLayout(
        orientation,
        NO_ZOOM,
        FRAME_SIZE,
        viewport,
      );

      expect(layout.transform.crop).toEqual({
        x: 0,
        y: 0,
        width: 1,
        height: 1,
      });
    }),
    { seed: 1 },
  );
});

it('scales both axes equally and stays inside the viewport at any zoom', () => {
  const factors = fc.double({ min: 1, max: 8, noNaN: true });
  const offsets = fc.double({ min: -5, max: 5, noNaN: true });
  fc.assert(
    fc.property(
      orientations,
      factors,
      offsets,
      offsets,
      (orientation, factor, x, y) => {
        const zoom = panZoom(
          { ...NO_ZOOM, scale: factor },
          { x, y },
          FULL_COVERAGE,
        );

        const { transform, visible } = getPictureLayout(
          orientation,
          zoom,
          FRAME_SIZE,
          VIEWPORT,
        );

        const matrix = getViewMatrix(transform, FRAME_SIZE, visible);
        expect(Math.hypot(matrix[0], matrix[1])).toBeCloseTo(
          Math.hypot(matrix[3], matrix[4]),
        );
        expect(visible.x + visible.width).toBeLessThan(VIEWPORT.width + 0.01);
        expect(visible.y + visible.height).toBeLessThan(VIEWPORT.height + 0.01);
      },
    ),
    { seed: 1 },
  );
});

it('keeps the point under the fingers in position during a pinch', () => {
  const framePoint = { x: 300, y: 500 };
  const focalPoint = mapToScreen(NO_ZOOM, framePoint);
  const { fitted } = getPictureLayout(UNROTATED, NO_ZOOM, FRAME_SIZE, VIEWPORT);
  const focalPan = convertToPan(focalPoint, fitted);

  const firstZoom = scaleZoom(NO_ZOOM, 2, focalPan, FULL_COVERAGE);
  const zoom = scaleZoom(firstZoom, 2.5, focalPan, FULL_COVERAGE);

  expect(mapToScreen(zoom, framePoint)).toEqual({
    x: expect.closeTo(focalPoint.x),
    y: expect.closeTo(focalPoint.y),
  });
});

it('stops a pan at the edge of the frame', () => {
  const zoom = panZoom(
    { ...NO_ZOOM, scale: 4 },
    { x: 100, y: 0 },
    FULL_COVERAGE,
  );

  expect(mapToScreen(zoom, { x: 0, y: 0 }).x).toBeCloseTo(0);
});
