import fc from 'fast-check';
import {
  buildShapes,
  getCanvasSize,
} from '../../../src/media/annotations/annotationGeometry';
import {
  findShape,
  translatePoints,
} from '../../../src/media/annotations/editGeometry';
import { buildLegend } from '../../../src/media/annotations/legend';
import { buildAnnotation } from '../../builders/buildRecords';
import type { Annotation } from '../../../src/types/records';

const CANVAS = { width: 400, height: 400 };
const measureText = () => ({ width: 80, height: 20 });

function findKindAt(x: number, y: number, fields: Partial<Annotation>[]) {
  const annotations = fields.map((field) => buildAnnotation(field));
  const shapes = buildShapes(annotations, CANVAS, measureText);
  return findShape(shapes, { point: { x, y }, tolerance: 22, canvas: CANVAS })
    ?.annotation.kind;
}

it('uses the same canvas at every resolution of a photo', () => {
  expect(getCanvasSize({ width: 4000, height: 3000 }).width).toBeCloseTo(
    getCanvasSize({ width: 640, height: 480 }).width,
  );
});

it('draws the legend’s numbers on the pins, skipping other kinds', () => {
  const annotations = [
    buildAnnotation({ kind: 'note', points: [0.2, 0.2], text: 'A' }),
    buildAnnotation({ kind: 'arrow' }),
    buildAnnotation({ kind: 'note', points: [0.6, 0.6], text: 'B' }),
  ];

  const shapes = buildShapes(annotations, CANVAS, measureText);

  expect(buildLegend(annotations)).toMatchObject([
    { number: 1, text: 'A' },
    { number: 2, text: 'B' },
  ]);
  expect(shapes.map(({ text }) => text?.content)).toEqual([
    undefined,
    '1',
    '2',
  ]);
});

it('shifts a label at the edge into the photo', () => {
  const label = buildAnnotation({ kind: 'label', points: [1, 0], text: 'A' });

  const [{ bounds }] = buildShapes([label], CANVAS, measureText);

  expect([bounds.x + bounds.width, bounds.y]).toEqual([400, 0]);
});

it('keeps a moved shape whole and inside the photo', () => {
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  const shift = fc.integer({ min: -900, max: 900 });
  fc.assert(
    fc.property(
      fc.tuple(coordinate, coordinate, coordinate, coordinate),
      fc.record({ x: shift, y: shift }),
      (points, offset) => {
        const moved = translatePoints(points, offset, CANVAS);

        expect(moved.every((value) => value >= 0 && value <= 1)).toBe(true);
        expect(moved[2] - moved[0]).toBeCloseTo(points[2] - points[0]);
        expect(moved[3] - moved[1]).toBeCloseTo(points[3] - points[1]);
      },
    ),
    { seed: 1 },
  );
});

describe('findShape', () => {
  const points = [0.1, 0.1, 0.9, 0.9];

  it('finds an arrow near its shaft, not in the corners of its bounds', () => {
    expect(findKindAt(210, 190, [{ kind: 'arrow', points }])).toBe('arrow');
    expect(findKindAt(340, 60, [{ kind: 'arrow', points }])).toBeUndefined();
  });

  it('finds an ellipse by its interior, not in the corners of its bounds', () => {
    expect(findKindAt(200, 200, [{ kind: 'ellipse', points }])).toBe('ellipse');
    expect(findKindAt(45, 45, [{ kind: 'ellipse', points }])).toBeUndefined();
  });

  it('prefers an arrow to the interior of a later rectangle', () => {
    expect(
      findKindAt(205, 200, [
        { kind: 'arrow', points },
        { kind: 'rect', points },
      ]),
    ).toBe('arrow');
  });
});
