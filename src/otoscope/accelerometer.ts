export interface Acceleration {
  xAxis: number;
  yAxis: number;
  /** Along the probe. */
  zAxis: number;
}

const DEGREES_PER_RADIAN = 180 / Math.PI;
const VERTICAL_TOLERANCE_DEGREES = 5;
const SMOOTHING_TIME_CONSTANT_MS = 150;

/** Decodes 9 magnitude bits followed by a sign bit. */
function decodeAxis(bits: number): number {
  const magnitude = bits & 0x1ff;
  return bits & 0x200 ? -magnitude : magnitude;
}

export function decodeAcceleration(value: number): Acceleration {
  return {
    xAxis: decodeAxis(value),
    yAxis: decodeAxis(value >> 10),
    zAxis: decodeAxis(value >> 20),
  };
}

function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/**
 * Returns the clockwise rotation in degrees that makes the picture upright, or
 * `undefined` when the probe is too close to vertical for gravity to define it.
 */
export function computeUprightDegrees({
  xAxis,
  yAxis,
  zAxis,
}: Acceleration): number | undefined {
  const degreesFromVertical =
    Math.atan2(Math.hypot(xAxis, yAxis), Math.abs(zAxis)) * DEGREES_PER_RADIAN;
  return degreesFromVertical <= VERTICAL_TOLERANCE_DEGREES
    ? undefined
    : normalizeDegrees(Math.atan2(yAxis, xAxis) * DEGREES_PER_RADIAN + 180);
}

/** Smooths the upright angle along the shorter arc, at any frame rate. */
export class UprightAngleFilter {
  private degrees: number | null = null;
  private sampledAtMs = 0;

  /** Returns the angle in [0, 360), or `null` until a sample defines one. */
  addSample(accelerometerValue: number, sampledAtMs: number): number | null {
    const measured = computeUprightDegrees(
      decodeAcceleration(accelerometerValue),
    );
    const elapsedMs = Math.abs(sampledAtMs - this.sampledAtMs);
    this.sampledAtMs = sampledAtMs;
    if (measured !== undefined) {
      const previous = this.degrees ?? measured;
      const difference = normalizeDegrees(measured - previous + 180) - 180;
      const weight = 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
      this.degrees = normalizeDegrees(previous + difference * weight);
    }
    return this.degrees;
  }
}
