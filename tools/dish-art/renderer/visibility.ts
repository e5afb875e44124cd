// Stage 4: computes the unoccluded fraction of a light source at each pixel of the height field.
import { clampValue } from '../math/geometry';
import { blurPlane, createPlane, type Plane } from '../math/plane';
import { SCENE_SIZE } from '../scene';

export interface AreaLight {
  /** Directions towards the light, in radians. */
  azimuths: readonly number[];
  /** Horizon slopes between these two values form the penumbra. */
  minimumSlope: number;
  maximumSlope: number;
  /** Radius of the occluder search in scene units. */
  maximumDistance: number;
  /** Growth of the search distance at each step. */
  stepFactor: number;
}

const INVERSE_GOLDEN_RATIO = 0.618;

/** Raises `horizon` to the slope from each pixel to the pixel at the given offset. */
function raiseHorizon(horizon: Float32Array, { width, height, values }: Plane, offsetX: number, offsetY: number): void {
  const inverseDistance = width / SCENE_SIZE / Math.hypot(offsetX, offsetY);
  const offset = offsetY * width + offsetX;
  for (let row = Math.max(0, -offsetY); row < Math.min(height, height - offsetY); row++) {
    const end = row * width + Math.min(width, width - offsetX);
    // "| 0" turns -0 into 0, which keeps the indices integers for the optimizer.
    for (let index = (row * width + Math.max(0, -offsetX)) | 0; index < end; index++) {
      const slope = ((values[(index + offset) | 0] ?? 0) - (values[index] ?? 0)) * inverseDistance;
      if (slope > (horizon[index] ?? 0)) horizon[index] = slope;
    }
  }
}

/** Returns 1 where `light` is unobstructed and 0 in full shadow. */
export function computeVisibility(heights: Plane, light: AreaLight): Plane {
  const { azimuths, minimumSlope, maximumSlope, stepFactor } = light;
  const maximumPixels = (light.maximumDistance * heights.width) / SCENE_SIZE;
  const visibility = createPlane(heights.width, heights.height);
  const horizon = new Float32Array(heights.values.length);
  azimuths.forEach((azimuth, azimuthIndex) => {
    horizon.fill(0);
    // Each azimuth starts at another distance, which prevents banding.
    const firstDistance = 1.5 * stepFactor ** ((azimuthIndex * INVERSE_GOLDEN_RATIO) % 1);
    for (let distance = firstDistance; distance < maximumPixels; distance = distance * stepFactor + 0.5) {
      raiseHorizon(
        horizon,
        heights,
        Math.round(Math.cos(azimuth) * distance),
        Math.round(Math.sin(azimuth) * distance),
      );
    }
    for (let index = 0; index < horizon.length; index++) {
      const exposure = 1 - clampValue(((horizon[index] ?? 0) - minimumSlope) / (maximumSlope - minimumSlope));
      visibility.values[index] = (visibility.values[index] ?? 0) + (exposure * exposure) / azimuths.length;
    }
  });
  return blurPlane(visibility, 1);
}
