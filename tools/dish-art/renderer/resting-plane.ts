import { clampValue, type Point } from '../math/geometry';

export interface SupportSample {
  x: number;
  y: number;
  height: number;
}

export interface BasePlane {
  elevation: number;
  slope: Point;
}

const SLOPE_DAMPING = 0.6;
const MAXIMUM_SLOPE = 0.35;
// Food is soft, so the highest points of the support press into the part.
const CONTACT_QUANTILE = 0.88;

const computeSum = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

function fitSlope(samples: readonly SupportSample[], axis: 'x' | 'y'): number {
  const mean = computeSum(samples.map((sample) => sample[axis])) / samples.length;
  const covariance = computeSum(samples.map((sample) => (sample[axis] - mean) * sample.height));
  const variance = computeSum(samples.map((sample) => (sample[axis] - mean) ** 2));
  return clampValue((SLOPE_DAMPING * covariance) / (variance + 1), -MAXIMUM_SLOPE, MAXIMUM_SLOPE);
}

/** The plane on which a rigid part rests: a least-squares fit to the surface below it, plus `tilt`. */
export function fitRestingPlane(samples: readonly SupportSample[], tilt: Point): BasePlane {
  const slopeX = tilt[0] + fitSlope(samples, 'x');
  const slopeY = tilt[1] + fitSlope(samples, 'y');
  const residuals = Float64Array.from(samples, ({ x, y, height }) => height - slopeX * x - slopeY * y).sort();
  return { elevation: residuals[Math.floor(residuals.length * CONTACT_QUANTILE)] ?? 0, slope: [slopeX, slopeY] };
}
