/** A single-channel image in row-major order. */
export interface Plane {
  readonly width: number;
  readonly height: number;
  readonly values: Float32Array;
}

export function createPlane(width: number, height = width): Plane {
  return { width, height, values: new Float32Array(width * height) };
}

/** Requires 0 <= x < width - 1 and 0 <= y < height - 1. */
export function sampleBilinear({ width, values }: Plane, x: number, y: number): number {
  const column = x | 0;
  const row = y | 0;
  const u = x - column;
  const index = row * width + column;
  const top = (values[index] ?? 0) * (1 - u) + (values[index + 1] ?? 0) * u;
  const bottom = (values[index + width] ?? 0) * (1 - u) + (values[index + width + 1] ?? 0) * u;
  return top + (bottom - top) * (y - row);
}

function blurRows({ width, height, values }: Plane, output: Float32Array, radius: number): void {
  const weight = 1 / (radius * 2 + 1);
  for (let row = 0; row < height; row++) {
    const first = row * width;
    const last = first + width - 1;
    let sum = 0;
    for (let index = first - radius; index <= first + radius; index++) {
      sum += values[Math.min(last, Math.max(first, index))] ?? 0;
    }
    for (let index = first; index <= last; index++) {
      output[index] = sum * weight;
      sum += (values[Math.min(last, index + radius + 1)] ?? 0) - (values[Math.max(first, index - radius)] ?? 0);
    }
  }
}

// Keeps a running sum for each column, so that memory is still read in row order.
function blurColumns({ width, height, values }: Plane, output: Float32Array, radius: number): void {
  const weight = 1 / (radius * 2 + 1);
  const sums = new Float64Array(width);
  for (let row = -radius; row <= radius; row++) {
    const offset = Math.min(height - 1, Math.max(0, row)) * width;
    for (let column = 0; column < width; column++) sums[column] = (sums[column] ?? 0) + (values[offset + column] ?? 0);
  }
  for (let row = 0; row < height; row++) {
    const addedOffset = Math.min(height - 1, row + radius + 1) * width;
    const removedOffset = Math.max(0, row - radius) * width;
    for (let column = 0; column < width; column++) {
      const sum = sums[column] ?? 0;
      output[row * width + column] = sum * weight;
      sums[column] = sum + (values[addedOffset + column] ?? 0) - (values[removedOffset + column] ?? 0);
    }
  }
}

/** Two separable box blurs with clamped borders, which approximate a Gaussian. */
export function blurPlane(source: Plane, radiusPixels: number): Plane {
  const radius = Math.round(radiusPixels);
  if (radius < 1) return source;
  const intermediate = createPlane(source.width, source.height);
  const result = createPlane(source.width, source.height);
  for (const input of [source, result]) {
    blurRows(input, intermediate.values, radius);
    blurColumns(intermediate, result.values, radius);
  }
  return result;
}

/** Keeps every second row and column. */
export function halvePlane({ width, height, values }: Plane): Plane {
  const result = createPlane(width >> 1, height >> 1);
  for (let row = 0; row < result.height; row++) {
    for (let column = 0; column < result.width; column++) {
      result.values[row * result.width + column] = values[row * 2 * width + column * 2] ?? 0;
    }
  }
  return result;
}
