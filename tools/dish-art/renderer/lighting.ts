// Stage 5: lights the geometry buffer with a warm key light from the top left and a cool ambient light.
import { clampValue, getSmoothstep, mapRange, TAU } from '../math/geometry';
import { blurPlane, createPlane, halvePlane, type Plane } from '../math/plane';
import { SCENE_SIZE } from '../scene';
import { EMPTY_HEIGHT, type GeometryBuffer } from './composite';
import { computeVisibility, type AreaLight } from './visibility';

interface DirectLight {
  diffuse: Plane;
  specular: Plane;
}

/** The added planes have half the resolution. */
interface Illumination extends DirectLight {
  ambient: Plane;
  scattered: Plane;
  meanSpecular: Plane;
}

const LIGHT_X = -0.51;
const LIGHT_Y = -0.575;
const LIGHT_Z = 0.64;

const KEY_LIGHT: AreaLight = {
  azimuths: mapRange(7, (index) => Math.atan2(LIGHT_Y, LIGHT_X) + (index - 3) * 0.12),
  minimumSlope: 0.5,
  maximumSlope: 1.8,
  maximumDistance: 210,
  stepFactor: 1.2,
};

const AMBIENT_LIGHT: AreaLight = {
  azimuths: mapRange(10, (_, ratio) => ratio * TAU + 0.2),
  minimumSlope: 0.1,
  maximumSlope: 4,
  maximumDistance: 110,
  stepFactor: 1.6,
};

const CHANNELS = [
  { name: 'red', byteOffset: 0, key: 1.08, fill: 0.35, scatter: 0.65, bounce: 1 },
  { name: 'green', byteOffset: 1, key: 1.02, fill: 0.355, scatter: 0.55, bounce: 0.88 },
  { name: 'blue', byteOffset: 2, key: 0.93, fill: 0.375, scatter: 0.42, bounce: 0.68 },
] as const;

/** The smaller one-sided difference prevents false normals at occlusion boundaries. */
function selectSlope(backward: number, forward: number): number {
  if (Math.abs(backward - forward) < 1) return (backward + forward) / 2;
  return Math.abs(backward) < Math.abs(forward) ? backward : forward;
}

function computeDirectLight(buffer: GeometryBuffer, keyVisibility: Plane): DirectLight {
  const { width: size, values: heights } = buffer.heights;
  const pixelsPerUnit = size / SCENE_SIZE;
  const diffuse = createPlane(size);
  const specular = createPlane(size);
  const getSlope = (index: number, stride: number): number => {
    const center = heights[index] ?? 0;
    const backward = center - (heights[index - stride] ?? 0);
    const forward = (heights[index + stride] ?? 0) - center;
    return selectSlope(backward * pixelsPerUnit, forward * pixelsPerUnit);
  };
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const index = row * size + column;
      const visibility = keyVisibility.values[(row >> 1) * keyVisibility.width + (column >> 1)] ?? 0;
      const slopeX = column > 0 && column < size - 1 ? getSlope(index, 1) : 0;
      const slopeY = row > 0 && row < size - 1 ? getSlope(index, size) : 0;
      const normalZ = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
      const incidence = (LIGHT_Z - slopeX * LIGHT_X - slopeY * LIGHT_Y) * normalZ;
      const reflection = 2 * incidence * normalZ - LIGHT_Z;
      const roughness = buffer.roughness.values[index] ?? 0;
      const highlight = getSmoothstep(0.945 - roughness * 0.3, 0.985 + roughness * 0.1, reflection);
      const reflectance = highlight * highlight * (0.75 - roughness * 0.35) + 0.035 * getSmoothstep(0.6, 1, reflection);
      diffuse.values[index] = clampValue((incidence + 0.15) / 1.15) * visibility;
      specular.values[index] = (buffer.gloss.values[index] ?? 0) * reflectance * visibility;
    }
  }
  return { diffuse, specular };
}

function blurAtHalfResolution(plane: Plane, radiusUnits: number): Plane {
  return blurPlane(halvePlane(plane), (radiusUnits * plane.width) / 2 / SCENE_SIZE);
}

/** Compresses highlights and applies a gamma of 2. */
function encodeRadiance(radiance: number): number {
  const compressed = radiance < 0.75 ? radiance : 0.75 + 0.25 * Math.tanh((radiance - 0.75) / 0.3);
  return 255 * Math.sqrt(compressed);
}

function shadeChannel(
  pixels: Uint8ClampedArray,
  buffer: GeometryBuffer,
  light: Illumination,
  channel: (typeof CHANNELS)[number],
): void {
  const { name, byteOffset, key, fill, scatter, bounce } = channel;
  const { width: size, values: colors } = buffer[name];
  const nearbyColors = blurAtHalfResolution(buffer[name], 13);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const index = row * size + column;
      const halfIndex = (row >> 1) * nearbyColors.width + (column >> 1);
      const color = colors[index] ?? 0;
      const nearbyColor = nearbyColors.values[halfIndex] ?? 0;
      const translucency = buffer.translucency.values[index] ?? 0;
      const diffuse = light.diffuse.values[index] ?? 0;
      const direct = diffuse + ((light.scattered.values[halfIndex] ?? 0) - diffuse) * translucency * scatter;
      const incident = direct * key + (light.ambient.values[halfIndex] ?? 0) * fill;
      // Interreflection: occluded light returns tinted by the surroundings, so shadows stay saturated.
      const bounceAlbedo = color * color * 0.6 + nearbyColor * nearbyColor * 0.4;
      const bounced = Math.max(0, 1.1 - incident) * bounceAlbedo * (0.15 + translucency * 0.45) * bounce;
      // Highlights wider than the blur radius are attenuated; otherwise flat faces render white.
      const specular =
        (1.3 * (light.specular.values[index] ?? 0)) / (1 + 7 * (light.meanSpecular.values[halfIndex] ?? 0));
      const vignetteX = column / size - 0.4;
      const vignetteY = row / size - 0.38;
      const exposure = 1.05 - 0.3 * (vignetteX * vignetteX + vignetteY * vignetteY);
      pixels[index * 4 + byteOffset] = encodeRadiance(color * color * (incident + bounced) * exposure + specular);
    }
  }
}

/** Returns RGBA bytes. Pixels that no part covers are transparent. */
export function applyLighting(buffer: GeometryBuffer): Uint8ClampedArray {
  const halfHeights = halvePlane(buffer.heights);
  const { diffuse, specular } = computeDirectLight(buffer, computeVisibility(halfHeights, KEY_LIGHT));
  const light: Illumination = {
    diffuse,
    specular,
    ambient: computeVisibility(halfHeights, AMBIENT_LIGHT),
    scattered: blurAtHalfResolution(diffuse, 3.3),
    meanSpecular: blurAtHalfResolution(specular, 10),
  };
  const heights = buffer.heights.values;
  const pixels = new Uint8ClampedArray(heights.length * 4);
  for (const channel of CHANNELS) shadeChannel(pixels, buffer, light, channel);
  for (let index = 0; index < heights.length; index++)
    pixels[index * 4 + 3] = heights[index] === EMPTY_HEIGHT ? 0 : 255;
  return pixels;
}
