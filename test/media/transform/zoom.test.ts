import {
  FULL_COVERAGE,
  NO_ZOOM,
  panZoom,
  scaleZoom,
} from '../../../src/media/transform/zoom';

const FOCAL_PAN = { x: 0.25, y: -0.1 };

it('keeps the content under the focal point in position', () => {
  const zoom = scaleZoom(NO_ZOOM, 3, FOCAL_PAN, FULL_COVERAGE);

  expect(FOCAL_PAN.x * zoom.scale + zoom.panX).toBeCloseTo(FOCAL_PAN.x);
  expect(FOCAL_PAN.y * zoom.scale + zoom.panY).toBeCloseTo(FOCAL_PAN.y);
});

it.each([
  [0.1, 1],
  [100, 8],
])('limits a pinch by %d to %d×', (factor, expectedScale) => {
  const zoom = scaleZoom(NO_ZOOM, factor, FOCAL_PAN, FULL_COVERAGE);

  expect(zoom.scale).toBe(expectedScale);
});

it('does not pan at 1×', () => {
  expect(panZoom(NO_ZOOM, { x: 0.3, y: 0.3 }, FULL_COVERAGE)).toEqual(NO_ZOOM);
});

it('pans to the edge only along an axis on which the content overflows', () => {
  const coverage = { width: 1, height: 0.4 };

  const zoom = panZoom({ ...NO_ZOOM, scale: 2 }, { x: 9, y: 9 }, coverage);

  expect(zoom).toEqual({ scale: 2, panX: 0.5, panY: 0 });
});
