import { createPlane, type Plane } from '../math/plane';

const INSIDE_ALPHA = 0.4;
const UNKNOWN_DISTANCE = 1e4;

function sweepDistances(distances: Float32Array, alpha: Plane, isReversedX: boolean, isReversedY: boolean): void {
  const { width, height, values } = alpha;
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const index = (isReversedY ? height - 1 - row : row) * width + (isReversedX ? width - 1 - column : column);
      if ((values[index] ?? 0) <= INSIDE_ALPHA) continue;
      const horizontal = Math.min(distances[index - 1] ?? 0, distances[index + 1] ?? 0);
      const vertical = Math.min(distances[index - width] ?? 0, distances[index + width] ?? 0);
      const difference = horizontal - vertical;
      const distance =
        Math.abs(difference) >= 1
          ? Math.min(horizontal, vertical) + 1
          : (horizontal + vertical + Math.sqrt(2 - difference * difference)) / 2;
      if (distance < (distances[index] ?? 0)) distances[index] = distance;
    }
  }
}

/** Distance from each opaque pixel to the outline, in pixels: a fast-sweeping Eikonal solver seeded with `alpha`. */
export function computeDistanceField(alpha: Plane): Plane {
  const distances = createPlane(alpha.width, alpha.height);
  for (let index = 0; index < distances.values.length; index++) {
    const opacity = alpha.values[index] ?? 0;
    distances.values[index] = opacity > INSIDE_ALPHA ? UNKNOWN_DISTANCE : opacity;
  }
  for (const isReversedX of [false, true]) {
    for (const isReversedY of [false, true]) sweepDistances(distances.values, alpha, isReversedX, isReversedY);
  }
  return distances;
}
