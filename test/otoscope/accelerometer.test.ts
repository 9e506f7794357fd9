import { DEFAULT_SIMULATOR_SETTINGS } from '../../dev/simulator/simulatorSettings';
import { encodeAccelerometer } from '../../dev/simulator/wireFormat';
import {
  computeUprightDegrees,
  decodeAcceleration,
  UprightAngleFilter,
} from '../../src/otoscope/accelerometer';

const buildSample = (uprightDegrees, isProbeVertical = false) =>
  encodeAccelerometer({
    ...DEFAULT_SIMULATOR_SETTINGS,
    uprightDegrees,
    isProbeVertical,
  });

it.each([
  [0x00908e7f, -127, 35, 9, 344.6],
  [0x00f99635, -53, -101, 15, 62.3],
  [0x0051f048, 72, 124, 5, 239.9],
  [0x2010d27a, -122, 52, -1, 336.9],
])(
  'decodes the real device value %i',
  (value, xAxis, yAxis, zAxis, degrees) => {
    const acceleration = decodeAcceleration(value);

    expect(acceleration).toEqual({ xAxis, yAxis, zAxis });
    expect(computeUprightDegrees(acceleration)).toBeCloseTo(degrees, 1);
  },
);

it('smooths along the shorter arc across the 0/360 boundary', () => {
  const filter = new UprightAngleFilter();
  filter.addSample(buildSample(350), 0);

  const degrees = filter.addSample(buildSample(10), 60);

  expect(degrees).toBeGreaterThan(352);
  expect(degrees).toBeLessThan(360);
});

it('settles on a new angle within a second', () => {
  const filter = new UprightAngleFilter();
  filter.addSample(buildSample(0), 0);

  const angles = Array.from({ length: 17 }, (_, index) =>
    filter.addSample(buildSample(90), (index + 1) * 59),
  );

  expect(angles.at(-1)).toBeCloseTo(90, 0);
});

it('holds the angle while the probe is vertical', () => {
  const filter = new UprightAngleFilter();
  filter.addSample(buildSample(90), 0);

  expect(filter.addSample(buildSample(270, true), 1000)).toBeCloseTo(90);
});

it('has no angle for an all-zero reading', () => {
  expect(new UprightAngleFilter().addSample(0, 0)).toBeNull();
});
