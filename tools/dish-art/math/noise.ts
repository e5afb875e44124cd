import { mapRange, TAU } from './geometry';
import { createPlane, sampleBilinear, type Plane } from './plane';
import { createRandom } from './random';

const PERIOD = 64;
const TILE_SAMPLES_PER_CELL = 16;
const TILE_SIZE = PERIOD * TILE_SAMPLES_PER_CELL;

const gradientRandom = createRandom('gradients');
const GRADIENT_ANGLES = mapRange(PERIOD * PERIOD, () => gradientRandom(0, TAU));
const GRADIENTS_X = Float32Array.from(GRADIENT_ANGLES, (angle) => 1.6 * Math.cos(angle));
const GRADIENTS_Y = Float32Array.from(GRADIENT_ANGLES, (angle) => 1.6 * Math.sin(angle));

function projectOnGradient(column: number, row: number, offsetX: number, offsetY: number): number {
  const index = (row & (PERIOD - 1)) * PERIOD + (column & (PERIOD - 1));
  return (GRADIENTS_X[index] ?? 0) * offsetX + (GRADIENTS_Y[index] ?? 0) * offsetY;
}

/** Perlin noise in approximately -1..1, with a wavelength of about 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const u = x - column;
  const v = y - row;
  const weightX = u * u * u * (u * (u * 6 - 15) + 10);
  const weightY = v * v * v * (v * (v * 6 - 15) + 10);
  const topLeft = projectOnGradient(column, row, u, v);
  const bottomLeft = projectOnGradient(column, row + 1, u, v - 1);
  const top = topLeft + (projectOnGradient(column + 1, row, u - 1, v) - topLeft) * weightX;
  const bottom = bottomLeft + (projectOnGradient(column + 1, row + 1, u - 1, v - 1) - bottomLeft) * weightX;
  return top + (bottom - top) * weightY;
}

function createFractalTile(): Plane {
  // The extra row and column repeat the first, so bilinear sampling needs no wrapping.
  const tile = createPlane(TILE_SIZE + 1, TILE_SIZE + 1);
  for (let row = 0; row < tile.height; row++) {
    for (let column = 0; column < tile.width; column++) {
      const x = column / TILE_SAMPLES_PER_CELL;
      const y = row / TILE_SAMPLES_PER_CELL;
      tile.values[row * tile.width + column] =
        sampleNoise(x, y) + 0.5 * sampleNoise(x * 2 + 0.3, y * 2 + 0.6) + 0.3 * sampleNoise(x * 5 + 0.7, y * 5 + 0.2);
    }
  }
  return tile;
}

const FRACTAL_TILE = createFractalTile();

/** Three octaves read from a precomputed tile. For color only: its bilinear facets would show in lit heights. */
export function sampleFractalNoise(x: number, y: number): number {
  const wrappedX = x - Math.floor(x / PERIOD) * PERIOD;
  const wrappedY = y - Math.floor(y / PERIOD) * PERIOD;
  return sampleBilinear(FRACTAL_TILE, wrappedX * TILE_SAMPLES_PER_CELL, wrappedY * TILE_SAMPLES_PER_CELL);
}
