// Helpers that turn items into layers. Where a helper takes several items, it cycles through them.
import {
  convertToRadians,
  getPolarPoint,
  interpolateValue,
  mapRange,
  rotatePoint,
  TAU,
  type Point,
} from './math/geometry';
import { getInsideDistance, type Outline } from './math/outline';
import { createRandom, shuffleItems, type Random } from './math/random';
import { expandLayers, type Item, type Layer, type LayerContext, type PlacedPart, type Placement } from './scene';

export type Position = readonly [x: number, y: number, rotation: number];

type Items = Item | Item[];
type Range = readonly [minimum: number, maximum: number];

interface JitterOptions extends Placement {
  count: number;
  /** Largest random slope. */
  tilt?: number;
  /** Largest random deviation from `rotation`. */
  rotationRange?: number;
  scaleRange?: Range;
}

interface ScatterOptions extends JitterOptions {
  /** When omitted, the items cover the vessel's interior up to `margin` units from its edge. */
  radius?: number;
  margin?: number;
  innerRadius?: number;
  /** Height of the area divided by its width. */
  aspect?: number;
  /** Concentrates the items at the center instead of spacing them evenly. Needs `radius`. */
  isClustered?: boolean;
  elevationRange?: Range;
}

interface HeapOptions extends JitterOptions {
  radius: number;
  height: number;
  aspect?: number;
}

interface RingOptions extends Placement {
  count: number;
  radius: number;
  startAngle?: number;
  /** Less than 360 gives a fan. */
  sweep?: number;
}

interface RowOptions extends Placement {
  count: number;
  from: Point;
  to: Point;
}

// Each variant is rasterized once, so this bounds the cost of a layer.
const VARIANTS_PER_ITEM = 7;
const SPACING_CANDIDATE_COUNT = 5;
const GOLDEN_ANGLE_RADIANS = 2.39996;

function nestPlacement(inner: Placement, outer: Placement): Placement {
  const { x = 0, y = 0, rotation = 0, scale = 1, elevation = 0 } = outer;
  const [offsetX, offsetY] = rotatePoint([inner.x ?? 0, inner.y ?? 0], rotation);
  return {
    ...inner,
    x: x + offsetX * scale,
    y: y + offsetY * scale,
    rotation: rotation + (inner.rotation ?? 0),
    scale: scale * (inner.scale ?? 1),
    slope: rotatePoint(inner.slope ?? [0, 0], rotation),
    elevation: inner.elevation === undefined ? undefined : elevation + inner.elevation * scale,
    maximumHeight: elevation + (inner.maximumHeight ?? Infinity) * scale,
  };
}

/** Returns a function that places copies of one variant of `item`. */
function createVariant(item: Item, context: LayerContext): (placement: Placement) => PlacedPart[] {
  if (typeof item === 'function') {
    const part = item(createRandom(context.seed));
    return (placement) => [{ part, placement }];
  }
  const placedParts = expandLayers(item.layers, context);
  return (outer) => placedParts.map(({ part, placement }) => ({ part, placement: nestPlacement(placement, outer) }));
}

// Positions are seeded by `options`, not by the layer's index, so editing one layer leaves the others unchanged.
function createLayer(
  items: Items,
  options: object,
  createPlacements: (random: Random, interior: Outline) => Placement[],
): Layer {
  return ({ seed, interior }) => {
    const placements = createPlacements(createRandom(seed + JSON.stringify(options)), interior);
    const variants = mapRange(VARIANTS_PER_ITEM, () => items)
      .flat()
      .slice(0, placements.length)
      .map((item, index) => createVariant(item, { seed: `${seed}/${index}`, interior }));
    return placements.flatMap((placement, index) => variants[index % variants.length]?.(placement) ?? []);
  };
}

function jitterPlacement(random: Random, options: JitterOptions, [offsetX, offsetY]: Point): Placement {
  const { x = 0, y = 0, rotation = 0, scale = 1, slope = [0, 0] } = options;
  const { tilt = 0.25, rotationRange = 180, scaleRange = [0.85, 1.15] } = options;
  return {
    ...options,
    x: x + offsetX,
    y: y + offsetY,
    rotation: rotation + random(-rotationRange, rotationRange),
    scale: scale * random(...scaleRange),
    slope: [slope[0] + random(-tilt, tilt), slope[1] + random(-tilt, tilt)],
  };
}

function pickScatterPoint(random: Random, options: ScatterOptions, interior: Outline): Point {
  const { radius, margin = 45, innerRadius = 0, aspect = 1, isClustered } = options;
  if (radius === undefined) {
    if (margin >= getInsideDistance(interior, 0, 0)) {
      throw new RangeError(`margin must be less than the radius of the vessel's interior, received ${margin}`);
    }
    const x = random(-1, 1) * (interior.radiusX - margin);
    const y = random(-1, 1) * (interior.radiusY - margin);
    return getInsideDistance(interior, x, y) >= margin ? [x, y] : pickScatterPoint(random, options, interior);
  }
  const distance = isClustered
    ? radius * 0.42 * Math.sqrt(-2 * Math.log(random(0.02, 1)))
    : Math.sqrt(random(innerRadius ** 2, radius ** 2));
  const [x, y] = getPolarPoint(distance, random(0, TAU));
  return [x, y * aspect];
}

function findFarthestPoint(candidates: readonly Point[], points: readonly Point[]): Point {
  const measureClearance = ([x, y]: Point): number =>
    points.reduce((nearest, point) => Math.min(nearest, (point[0] - x) ** 2 + (point[1] - y) ** 2), Infinity);
  return candidates
    .map((point) => ({ point, clearance: measureClearance(point) }))
    .reduce((farthest, candidate) => (candidate.clearance > farthest.clearance ? candidate : farthest)).point;
}

export function placeItem(item: Item, placement: Placement = {}): Layer {
  return createLayer(item, placement, () => [placement]);
}

export function placeItems(items: Items, placement: Placement, ...positions: Position[]): Layer {
  return createLayer(items, placement, () => positions.map(([x, y, rotation]) => ({ ...placement, x, y, rotation })));
}

/** Spreads items at random. Without an elevation, each rests on the previous ones. */
export function scatterItems(items: Items, options: ScatterOptions): Layer {
  const { count, isClustered, elevation, elevationRange } = options;
  return createLayer(items, options, (random, interior) => {
    const points: Point[] = [];
    while (points.length < count) {
      const candidates = mapRange(isClustered ? 1 : SPACING_CANDIDATE_COUNT, () =>
        pickScatterPoint(random, options, interior),
      );
      points.push(findFarthestPoint(candidates, points));
    }
    return points.map((point) => ({
      ...jitterPlacement(random, options, point),
      elevation: elevationRange ? random(...elevationRange) : elevation,
    }));
  });
}

/** Scatters flat items of mixed sizes, such as herbs, spices or oil, that follow the surface. */
export function sprinkleItems(items: Items, options: ScatterOptions): Layer {
  return scatterItems(items, { mode: 'drape', scaleRange: [0.4, 1.4], ...options });
}

/** Covers a dome evenly. Only the shell is built, so `count` must be large enough to close it. */
export function heapItems(items: Items, options: HeapOptions): Layer {
  const { count, radius, height, aspect = 1, elevation = 0 } = options;
  const spacing = radius * Math.sqrt(aspect / count);
  return createLayer(items, options, (random) => {
    const placements = mapRange(count, (index, ratio) => {
      const [x, y] = getPolarPoint(radius * Math.sqrt(ratio), index * GOLDEN_ANGLE_RADIANS);
      const slope: Point = [(-2 * height * x) / radius ** 2, (-2 * height * y) / radius ** 2 / aspect];
      const point: Point = [x + random(-spacing, spacing), y * aspect + random(-spacing, spacing)];
      return {
        ...jitterPlacement(random, { ...options, slope }, point),
        elevation: elevation + height * (1 - ratio) + random(0, spacing),
      };
    });
    return shuffleItems(random, placements);
  });
}

/** Arranges items on a circle. A `rotation` of 0 points each item's x axis outwards. */
export function arrangeRing(items: Items, options: RingOptions): Layer {
  const { count, radius, x = 0, y = 0, rotation = 0, startAngle = 0, sweep = 360, slope = [0, 0] } = options;
  return createLayer(items, options, (random) =>
    mapRange(count, (_, ratio) => {
      const angle = startAngle + sweep * ratio;
      const [offsetX, offsetY] = getPolarPoint(radius * random(0.98, 1.02), convertToRadians(angle));
      const position = { x: x + offsetX, y: y + offsetY };
      return { ...options, ...position, rotation: angle + rotation + random(-3, 3), slope: rotatePoint(slope, angle) };
    }),
  );
}

export function arrangeRow(items: Items, options: RowOptions): Layer {
  const { count, from, to, rotation = 0 } = options;
  return createLayer(items, options, (random) =>
    mapRange(count, (index) => {
      const ratio = index / Math.max(1, count - 1);
      const position = { x: interpolateValue(from[0], to[0], ratio), y: interpolateValue(from[1], to[1], ratio) };
      return { ...options, ...position, rotation: rotation + random(-3, 3) };
    }),
  );
}
