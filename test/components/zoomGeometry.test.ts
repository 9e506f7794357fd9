import {
  NO_ZOOM,
  panZoom,
  scaleZoom,
} from '../../src/components/zoom/zoomGeometry';

const FULL_COVERAGE = { width: 1, height: 1 };
const FOCUS = { x: 0.25, y: -0.1 };

it('keeps the content under the focus in place', () => {
  const zoom = scaleZoom(NO_ZOOM, 3, FOCUS, FULL_COVERAGE);

  expect(FOCUS.x * zoom.scale + zoom.x).toBeCloseTo(FOCUS.x);
  expect(FOCUS.y * zoom.scale + zoom.y).toBeCloseTo(FOCUS.y);
});

it.each([
  [0.2, 1],
  [20, 8],
])('limits a scale of %d to %d', (requestedScale, scale) => {
  expect(scaleZoom(NO_ZOOM, requestedScale, FOCUS, FULL_COVERAGE).scale).toBe(
    scale,
  );
});

it('pans to the edge, and not along an axis on which the content fits', () => {
  const zoom = panZoom(
    { scale: 2, x: 0, y: 0 },
    { x: 9, y: 9 },
    { width: 1, height: 0.4 },
  );

  expect(zoom).toEqual({ scale: 2, x: 0.5, y: 0 });
});
