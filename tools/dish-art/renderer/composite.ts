// Stage 3: stacks sprites in a height field.
import { convertToRadians, getPolarPoint, getSmoothstep, ORIGIN } from '../math/geometry';
import { createPlane, sampleBilinear, type Plane } from '../math/plane';
import { SCENE_SIZE, type Material, type Placement } from '../scene';
import { fitRestingPlane, type BasePlane, type SupportSample } from './resting-plane';
import type { Sprite } from './sprite';

/** The topmost surface at each pixel. */
export type GeometryBuffer = Record<
  'red' | 'green' | 'blue' | 'heights' | 'gloss' | 'roughness' | 'translucency',
  Plane
>;

/** A buffer pixel that a sprite covers. */
interface Fragment {
  index: number;
  /** Offset from the part's center in scene units. */
  offsetX: number;
  offsetY: number;
  /** Position in the sprite in pixels. */
  u: number;
  v: number;
  opacity: number;
}

export const EMPTY_HEIGHT = -500;
const MENISCUS_HEIGHT = 5;
const SUPPORT_SAMPLES_PER_SIDE = 16;

export function createGeometryBuffer(size: number): GeometryBuffer {
  const heights = createPlane(size);
  heights.values.fill(EMPTY_HEIGHT);
  return {
    red: createPlane(size),
    green: createPlane(size),
    blue: createPlane(size),
    heights,
    gloss: createPlane(size),
    roughness: createPlane(size),
    translucency: createPlane(size),
  };
}

/** Visits every `step`th covered pixel in the sprite's bounding box. The fragment object is reused between calls. */
function visitFragments(
  size: number,
  sprite: Sprite,
  placement: Placement,
  step: number,
  visitFragment: (fragment: Fragment) => void,
): void {
  const { x = 0, y = 0, rotation = 0, scale = 1, mode } = placement;
  const { width, height } = sprite.alpha;
  const pixelsPerUnit = size / SCENE_SIZE;
  const magnification = (scale * pixelsPerUnit) / sprite.pixelsPerUnit;
  const [cosine, sine] = getPolarPoint(1, convertToRadians(rotation));
  const centerX = size / 2 + x * pixelsPerUnit;
  const centerY = size / 2 + y * pixelsPerUnit;
  const extentX = ((Math.abs(cosine) * width + Math.abs(sine) * height) * magnification) / 2;
  const extentY = ((Math.abs(sine) * width + Math.abs(cosine) * height) * magnification) / 2;
  const endColumn = Math.min(size, centerX + extentX);
  const endRow = Math.min(size, centerY + extentY);
  const minimumOpacity = mode === 'drape' ? 0.01 : 0.5;
  const fragment: Fragment = { index: 0, offsetX: 0, offsetY: 0, u: 0, v: 0, opacity: 0 };
  for (let row = Math.max(0, Math.floor(centerY - extentY)); row < endRow; row += step) {
    for (let column = Math.max(0, Math.floor(centerX - extentX)); column < endColumn; column += step) {
      const u = ((column - centerX) * cosine + (row - centerY) * sine) / magnification + width / 2;
      const v = ((row - centerY) * cosine - (column - centerX) * sine) / magnification + height / 2;
      if (u < 0 || v < 0 || u >= width - 1 || v >= height - 1) continue;
      fragment.opacity = sampleBilinear(sprite.alpha, u, v);
      if (fragment.opacity <= minimumOpacity) continue;
      fragment.index = row * size + column;
      fragment.offsetX = (column - centerX) / pixelsPerUnit;
      fragment.offsetY = (row - centerY) / pixelsPerUnit;
      fragment.u = u;
      fragment.v = v;
      visitFragment(fragment);
    }
  }
}

function findBasePlane(heights: Plane, sprite: Sprite, placement: Placement): BasePlane {
  const { elevation, slope = ORIGIN, mode = 'stack', scale = 1 } = placement;
  if (elevation !== undefined || mode !== 'stack') return { elevation: elevation ?? 0, slope };
  const samples: SupportSample[] = [];
  const shortSide = Math.min(sprite.alpha.width, sprite.alpha.height) * scale;
  visitFragments(heights.width, sprite, placement, Math.ceil(shortSide / SUPPORT_SAMPLES_PER_SIDE), (fragment) => {
    samples.push({ x: fragment.offsetX, y: fragment.offsetY, height: heights.values[fragment.index] ?? 0 });
  });
  return samples.length > 0 ? fitRestingPlane(samples, slope) : { elevation: EMPTY_HEIGHT, slope };
}

function blendPixel({ values }: Plane, index: number, value: number, weight: number): void {
  const previous = values[index] ?? 0;
  values[index] = previous + (value - previous) * weight;
}

export function compositeSprite(
  buffer: GeometryBuffer,
  sprite: Sprite,
  material: Material,
  placement: Placement,
): void {
  const { scale = 1, mode = 'stack', sink = 0, absorptionDepth = 6, maximumHeight = Infinity } = placement;
  const { gloss = 0.3, roughness = 0.3, translucency = 0.3 } = material;
  const { elevation, slope } = findBasePlane(buffer.heights, sprite, placement);
  const [slopeX, slopeY] = slope;
  const heights = buffer.heights.values;

  visitFragments(buffer.heights.width, sprite, placement, 1, ({ index, offsetX, offsetY, u, v, opacity }) => {
    const previousHeight = heights[index] ?? 0;
    const localHeight = sampleBilinear(sprite.heights, u, v) * scale;
    const height = elevation - sink + slopeX * offsetX + slopeY * offsetY + localHeight;
    let colorWeight = 1;
    let materialWeight = 1;
    if (mode === 'stack') {
      if (height < previousHeight) return;
      heights[index] = height;
    } else if (mode === 'drape') {
      if (previousHeight > maximumHeight) return;
      heights[index] = previousHeight + localHeight * Math.min(1, opacity * 2);
      colorWeight = opacity;
      materialWeight = opacity;
    } else {
      const depth = height - previousHeight;
      if (depth < -MENISCUS_HEIGHT) return;
      const meniscus = Math.max(0, MENISCUS_HEIGHT - Math.abs(depth));
      heights[index] = Math.max(height, previousHeight) + (meniscus * meniscus) / (4 * MENISCUS_HEIGHT);
      materialWeight = getSmoothstep(-MENISCUS_HEIGHT, 0, depth);
      colorWeight = depth > 0 ? 1 - 0.55 * Math.exp(-depth / absorptionDepth) : 0.3 * materialWeight;
    }
    blendPixel(buffer.red, index, sampleBilinear(sprite.red, u, v) / opacity, colorWeight);
    blendPixel(buffer.green, index, sampleBilinear(sprite.green, u, v) / opacity, colorWeight);
    blendPixel(buffer.blue, index, sampleBilinear(sprite.blue, u, v) / opacity, colorWeight);
    blendPixel(buffer.gloss, index, gloss, materialWeight);
    blendPixel(buffer.roughness, index, roughness, materialWeight);
    blendPixel(buffer.translucency, index, translucency, materialWeight);
  });
}
