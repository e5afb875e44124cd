// Stage 1: converts a part's SVG markup to planes and warps them.
import sharp from 'sharp';
import { clampValue } from '../math/geometry';
import { sampleNoise } from '../math/noise';
import { createPlane, sampleBilinear, type Plane } from '../math/plane';
import type { Noise, Part } from '../scene';

/** Colors are premultiplied by alpha. */
export interface ColorPlanes {
  red: Plane;
  green: Plane;
  blue: Plane;
  alpha: Plane;
}

export interface Raster extends ColorPlanes {
  /** 0.5 is level. */
  relief: Plane | undefined;
}

const MARGIN_PIXELS = 3;
const WARP_SAMPLES_PER_WAVELENGTH = 16;
const LEVEL_RELIEF = '<rect x="-999" y="-999" width="1998" height="1998" fill="#808080"/>';

async function rasterizeMarkup(
  markup: string,
  width: number,
  height: number,
  pixelsPerUnit: number,
): Promise<ColorPlanes> {
  const content = `<g transform="translate(${width / 2} ${height / 2}) scale(${pixelsPerUnit})">${markup}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
  const extractChannel = (channel: number): Plane => {
    const plane = createPlane(width, height);
    for (let index = 0; index < plane.values.length; index++) {
      const multiplier = channel === 3 ? 1 : (bytes[index * 4 + 3] ?? 0) / 255;
      plane.values[index] = ((bytes[index * 4 + channel] ?? 0) / 255) * multiplier;
    }
    return plane;
  };
  return { red: extractChannel(0), green: extractChannel(1), blue: extractChannel(2), alpha: extractChannel(3) };
}

/** The displacement is smooth, so the noise is evaluated on a coarse grid and interpolated. */
function createDisplacement({ width, height }: Plane, [amplitude, wavelength]: Noise, noiseOffset: number): Plane {
  const step = Math.max(1, wavelength / WARP_SAMPLES_PER_WAVELENGTH);
  const grid = createPlane(Math.ceil(width / step) + 1, Math.ceil(height / step) + 1);
  for (let index = 0; index < grid.values.length; index++) {
    const x = ((index % grid.width) * step) / wavelength + noiseOffset;
    const y = (Math.floor(index / grid.width) * step) / wavelength + noiseOffset;
    grid.values[index] = amplitude * (sampleNoise(x, y) + 0.3 * sampleNoise(x * 3, y * 3));
  }
  const result = createPlane(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      result.values[row * width + column] = sampleBilinear(grid, column / step, row / step);
    }
  }
  return result;
}

function displacePlane(source: Plane, displacementX: Plane, displacementY: Plane): Plane {
  const { width, height } = source;
  const result = createPlane(width, height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const x = clampValue(column + (displacementX.values[index] ?? 0), 0, width - 1.01);
      const y = clampValue(row + (displacementY.values[index] ?? 0), 0, height - 1.01);
      result.values[index] = sampleBilinear(source, x, y);
    }
  }
  return result;
}

function warpRaster(raster: Raster, warpPixels: Noise, noiseOffset: number): Raster {
  const displacementX = createDisplacement(raster.alpha, warpPixels, noiseOffset);
  const displacementY = createDisplacement(raster.alpha, warpPixels, noiseOffset + 20.4);
  const warpPlane = (plane: Plane): Plane => displacePlane(plane, displacementX, displacementY);
  return {
    red: warpPlane(raster.red),
    green: warpPlane(raster.green),
    blue: warpPlane(raster.blue),
    alpha: warpPlane(raster.alpha),
    relief: raster.relief && warpPlane(raster.relief),
  };
}

export async function rasterizePart(part: Part, pixelsPerUnit: number, noiseOffset: number): Promise<Raster> {
  const [amplitude, wavelength] = part.material.warp ?? [0, 1];
  const width = Math.ceil((part.size[0] + amplitude * 2.6) * pixelsPerUnit) + MARGIN_PIXELS * 2;
  const height = Math.ceil((part.size[1] + amplitude * 2.6) * pixelsPerUnit) + MARGIN_PIXELS * 2;
  const colors = await rasterizeMarkup(part.markup, width, height, pixelsPerUnit);
  const relief = part.relief
    ? await rasterizeMarkup(LEVEL_RELIEF + part.relief, width, height, pixelsPerUnit)
    : undefined;
  const raster = { ...colors, relief: relief?.red };
  if (amplitude === 0) return raster;
  return warpRaster(raster, [amplitude * pixelsPerUnit, wavelength * pixelsPerUnit], noiseOffset);
}
