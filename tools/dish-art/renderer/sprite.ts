// Stage 2: gives a rasterized part its heights and the tints of its material.
import { clampValue, getSmoothstep, interpolateValue } from '../math/geometry';
import { sampleFractalNoise, sampleNoise } from '../math/noise';
import { blurPlane, createPlane, type Plane } from '../math/plane';
import { hashText } from '../math/random';
import type { Cut, Material, Part } from '../scene';
import { computeDistanceField } from './distance-field';
import { rasterizePart, type ColorPlanes, type Raster } from './rasterize';

export interface Sprite extends ColorPlanes {
  heights: Plane;
  pixelsPerUnit: number;
}

interface Shape {
  raster: Raster;
  /** Distance to the outline in pixels. */
  distances: Plane;
  pixelsPerUnit: number;
  noiseOffset: number;
}

const LOW_RESOLUTION_PIXELS_PER_UNIT = 0.9;
const MINIMUM_INSIDE_DISTANCE = 1e-4;

function parseColor(color: string): number {
  if (!/^#[0-9a-f]{6}$/i.test(color)) throw new RangeError(`material color must match #rrggbb, received ${color}`);
  return parseInt(color.slice(1), 16);
}

function sampleTerraces(x: number, y: number): number {
  const level = 2.2 * sampleNoise(x, y) + 0.6 * sampleNoise(x * 3, y * 3) + 0.16 * sampleNoise(x * 9, y * 9);
  const step = Math.floor(level);
  return step + getSmoothstep(0, 0.1, level - step) - level * 0.85 - 0.5;
}

/** The sum of relief, bumps and terraces. */
function computeDetail({ raster, distances, pixelsPerUnit, noiseOffset }: Shape, material: Material): Plane {
  const { width, height } = distances;
  const { reliefDepth = 4, reliefBlur = 1 } = material;
  const bumps = (material.bumps ?? []).map(([amplitude, wavelength]) => ({ amplitude, wavelength }));
  const [terraceHeight, terraceWavelength] = material.terraces ?? [0, 1];
  const relief = raster.relief && blurPlane(raster.relief, reliefBlur * pixelsPerUnit);
  const detail = createPlane(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if ((distances.values[index] ?? 0) < MINIMUM_INSIDE_DISTANCE) continue;
      // Rotated axes hide the noise grid.
      const u = (column * 0.8 + row * 0.6) / pixelsPerUnit;
      const v = (row * 0.8 - column * 0.6) / pixelsPerUnit;
      let sum = relief ? ((relief.values[index] ?? 0) * 2 - 1) * reliefDepth : 0;
      for (const { amplitude, wavelength } of bumps) {
        sum += amplitude * sampleNoise(u / wavelength + noiseOffset, v / wavelength + wavelength);
      }
      if (terraceHeight > 0) {
        sum += terraceHeight * sampleTerraces(u / terraceWavelength + noiseOffset, v / terraceWavelength);
      }
      detail.values[index] = sum;
    }
  }
  return detail;
}

function computeHeights({ distances, pixelsPerUnit }: Shape, detail: Plane, { material, getHeight }: Part): Plane {
  const { width, height } = distances;
  const { thickness, bevel } = material;
  const bevelPixels = bevel * pixelsPerUnit;
  // The exact field has a crease along the medial axis, so the interior uses a blurred copy.
  const smoothDistances = blurPlane(distances, bevelPixels / 6);
  const heights = createPlane(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const exactDistance = distances.values[index] ?? 0;
      if (exactDistance < MINIMUM_INSIDE_DISTANCE) continue;
      const smoothing = getSmoothstep(0, bevelPixels / 3, exactDistance);
      const distance = interpolateValue(exactDistance, smoothDistances.values[index] ?? 0, smoothing);
      const edgeRatio = 1 - clampValue(distance / bevelPixels);
      const baseHeight = getHeight?.((column - width / 2) / pixelsPerUnit, (row - height / 2) / pixelsPerUnit) ?? 0;
      heights.values[index] =
        baseHeight + thickness * Math.sqrt(1 - edgeRatio * edgeRatio) + (detail.values[index] ?? 0);
    }
  }
  return heights;
}

function tintPixel({ red, green, blue, alpha }: ColorPlanes, index: number, color: number, amount: number): void {
  if (amount <= 0) return;
  const multiplier = (alpha.values[index] ?? 0) / 255;
  red.values[index] = interpolateValue(red.values[index] ?? 0, (color >> 16) * multiplier, amount);
  green.values[index] = interpolateValue(green.values[index] ?? 0, ((color >> 8) & 255) * multiplier, amount);
  blue.values[index] = interpolateValue(blue.values[index] ?? 0, (color & 255) * multiplier, amount);
}

/** Tints by `opacity` where `source` reaches `end`, fading to nothing at `start`. */
function tintByValue(raster: Raster, source: Plane, start: number, end: number, color: string, opacity: number): void {
  const tint = parseColor(color);
  for (let index = 0; index < source.values.length; index++) {
    tintPixel(raster, index, tint, getSmoothstep(start, end, source.values[index] ?? 0) * opacity);
  }
}

interface NoiseTint {
  color: string;
  wavelengthX: number;
  wavelengthY: number;
  /** Noise values between which the tint fades in. */
  start: number;
  end: number;
  opacity: number;
}

function tintByNoise({ raster, pixelsPerUnit, noiseOffset }: Shape, noiseTint: NoiseTint): void {
  const { wavelengthX, wavelengthY, start, end, opacity } = noiseTint;
  const { width, height, values } = raster.alpha;
  const tint = parseColor(noiseTint.color);
  // Each color reads another region of the noise.
  const colorOffset = tint % 61;
  for (let row = 0; row < height; row++) {
    const y = row / pixelsPerUnit / wavelengthY + colorOffset;
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      if (values[index] === 0) continue;
      const noise = sampleFractalNoise(column / pixelsPerUnit / wavelengthX + noiseOffset, y);
      tintPixel(raster, index, tint, getSmoothstep(start, end, noise) * opacity);
    }
  }
}

function applyTints(shape: Shape, detail: Plane, { streaks, crest, stains = [], edge }: Material): void {
  if (streaks) {
    const [color, wavelengthX, wavelengthY, opacity] = streaks;
    tintByNoise(shape, { color, wavelengthX, wavelengthY, start: -1, end: 1.3, opacity });
  }
  if (crest) {
    const [color, heightRange, opacity] = crest;
    tintByValue(shape.raster, detail, 0, heightRange, color, opacity);
  }
  for (const [color, wavelength, threshold, opacity] of stains) {
    const range = { start: threshold - 0.3, end: threshold + 0.45 };
    tintByNoise(shape, { color, wavelengthX: wavelength, wavelengthY: wavelength, ...range, opacity });
  }
  if (edge) {
    const [color, width, opacity] = edge;
    tintByValue(shape.raster, shape.distances, width * shape.pixelsPerUnit, 0, color, opacity);
  }
}

function applyCut({ raster, pixelsPerUnit }: Shape, isCutAway: Cut): void {
  const { red, green, blue, alpha } = raster;
  const { width, height } = alpha;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      if (!isCutAway((column - width / 2) / pixelsPerUnit, (row - height / 2) / pixelsPerUnit)) continue;
      for (const plane of [red, green, blue, alpha]) plane.values[row * width + column] = 0;
    }
  }
}

export async function createSprite(part: Part, scenePixelsPerUnit: number): Promise<Sprite> {
  const pixelsPerUnit = Math.min(scenePixelsPerUnit, part.isLowResolution ? LOW_RESOLUTION_PIXELS_PER_UNIT : Infinity);
  const noiseOffset = (hashText(part.markup) % 6400) / 100;
  const raster = await rasterizePart(part, pixelsPerUnit, noiseOffset);
  const shape = { raster, distances: blurPlane(computeDistanceField(raster.alpha), 1), pixelsPerUnit, noiseOffset };
  const detail = computeDetail(shape, part.material);
  const heights = computeHeights(shape, detail, part);
  applyTints(shape, detail, part.material);
  if (part.isCutAway) applyCut(shape, part.isCutAway);
  return { red: raster.red, green: raster.green, blue: raster.blue, alpha: raster.alpha, heights, pixelsPerUnit };
}
