// Liquids and powders that fill a vessel or cover food.
import { getPolarPoint, mapRange, TAU, type Point } from '../../math/geometry';
import { sampleNoise } from '../../math/noise';
import { pickPointInEllipse } from '../../math/random';
import { placeItem } from '../../placement';
import type { Layer, PartFactory, Placement, Surface } from '../../scene';
import * as svg from '../../svg';
import { createSolid } from './shapes';
import { WET_MATERIAL } from './surfaces';

/** Fills the vessel up to `elevation` (default 0). Earlier parts show through according to their depth. */
export function fillVessel(surface: Surface, placement: Placement = {}): Layer {
  return ({ interior }) => {
    const size: Point = [interior.radiusX * 2, interior.radiusY * 2];
    const path = svg.buildRoundedRectangle(...size, interior.cornerRadius);
    const part = createSolid(surface, path, size, { thickness: 0, bevel: 1 });
    return [{ part, placement: { mode: 'liquid', elevation: 0, ...placement } }];
  };
}

/** A spoonful with a swirl on top. */
export function defineDollop(surface: Surface, radius: number): PartFactory {
  return (random) => ({
    ...createSolid(surface, svg.buildBlob(random, radius, radius, 0.06, 16), [radius * 2.15, radius * 2.15], {
      thickness: radius * 0.3,
      bevel: radius * 0.7,
      warp: [radius * 0.05, radius * 0.45],
      reliefDepth: radius * 0.1,
      reliefBlur: radius * 0.045,
    }),
    relief: svg.strokePath(svg.buildSpiral(radius * 0.85, 2.3), '#fff', radius * 0.14),
  });
}

/** A thin pool or spread. Place it in drape mode. */
export function definePool(surface: Surface, [length, width]: Point, irregularity = 0.15): PartFactory {
  return (random) => {
    const path = svg.buildBlob(random, length / 2, width / 2, irregularity, 14);
    const size: Point = [length * (1 + irregularity), width * (1 + irregularity)];
    return createSolid(surface, path, size, { thickness: 4, bevel: 10, warp: [7, 55] });
  };
}

/** A translucent film of oil. Place it in drape mode. */
export function defineOilPool(size: Point): PartFactory {
  return (random) => {
    const pool = definePool({ ...WET_MATERIAL, color: '#e8b028' }, size, 0.1)(random);
    return { ...pool, markup: svg.fadeMarkup(0.52, pool.markup) };
  };
}

/** A broken spiral of oil, honey or cream. Place it in drape mode. */
export function defineDrizzle(color: string, radius: number, width = 8, opacity = 0.72): PartFactory {
  return (random) => {
    const phase = random(0, TAU);
    const droplets = svg.repeatMarkup(700, (_, ratio) => {
      const center = getPolarPoint(radius * (0.35 + ratio * 0.65), phase + ratio * TAU * 1.9);
      return svg.drawCircle(center, Math.max(0, width / 2 + 8 * sampleNoise(ratio * 17, phase)), color);
    });
    const sideLength = radius * 2 + width + 20;
    return {
      size: [sideLength, sideLength],
      markup: svg.fadeMarkup(opacity, droplets),
      material: { ...WET_MATERIAL, thickness: 1.6, bevel: 5, warp: [radius * 0.05, 90] },
    };
  };
}

/** An unbroken spiral of cream or honey that tapers towards its outer end. */
export function defineSpiral(color: string, radius: number, turnCount: number, width: number): PartFactory {
  return (random) => {
    const phase = random(0, TAU);
    const sideLength = (radius + width) * 2;
    return {
      size: [sideLength, sideLength],
      markup: svg.repeatMarkup(1400, (_, ratio) => {
        const center = getPolarPoint(radius * ratio, phase + ratio * TAU * turnCount);
        const widthRatio = (1 - ratio ** 8) * (1 + 0.6 * sampleNoise(ratio * 14, phase));
        return svg.drawCircle(center, Math.max(2, (width / 2) * widthRatio), color);
      }),
      material: { ...WET_MATERIAL, translucency: 1, thickness: 2, bevel: 10, warp: [11, 85] },
    };
  };
}

/** A piped line that crosses the area `waveCount` times each way. Place it in drape mode. */
export function defineZigzag(color: string, [length, width]: Point, waveCount: number, lineWidth: number): PartFactory {
  const points = mapRange(waveCount * 24, (_, ratio): Point => [
    (ratio - 0.5) * length,
    (Math.sin(ratio * TAU * waveCount) * width) / 2,
  ]);
  return () => ({
    size: [length + lineWidth, width + lineWidth],
    markup: svg.strokePath(svg.buildPolyline(points), color, lineWidth),
    material: { ...WET_MATERIAL, thickness: lineWidth * 0.4, bevel: lineWidth / 2, warp: [5, 60] },
  });
}

export function defineDrop(color: string, opacity: number): PartFactory {
  return (random) => ({
    size: [24, 24],
    markup: svg.fillPath(svg.buildBlob(random, 10, 9, 0.14), color, opacity),
    material: { ...WET_MATERIAL, thickness: 1.1, bevel: 5, translucency: 1 },
  });
}

/** Translucent patches of sauce that tint the food within the ellipse of these radii. */
export function drapeSauce(color: string, [radiusX, radiusY]: Point, opacity: number): Layer {
  const createFilm: PartFactory = (random) => {
    const patches = svg.repeatMarkup(Math.round((radiusX * radiusY) / 450), () =>
      svg.drawCircle(pickPointInEllipse(random, radiusX - 30, radiusY - 30), random(10, 30), color, 0.7),
    );
    return {
      size: [radiusX * 2 + 40, radiusY * 2 + 40],
      markup: svg.fadeMarkup(opacity, svg.blurMarkup(6, patches)),
      material: { ...WET_MATERIAL, gloss: 1.2, thickness: 0, bevel: 1, warp: [9, 26] },
      isLowResolution: true,
    };
  };
  return placeItem(createFilm, { mode: 'drape' });
}

/** A ground spice in `lineCount` parallel lines across a circle of `radius`. */
export function definePowderLines(color: string, radius: number, lineCount: number): PartFactory {
  return (random) => ({
    size: [radius * 2 + 40, radius * 2 + 40],
    markup: svg.repeatMarkup(lineCount, (index) => {
      const y = (((index + 1) / (lineCount + 1)) * 2 - 1) * radius;
      const halfLength = Math.sqrt(radius ** 2 - y ** 2);
      return svg.repeatMarkup(Math.round(halfLength * 9), () => {
        const [x, offsetY] = pickPointInEllipse(random, halfLength, 8 + 34 * random() ** 3);
        return svg.drawCircle([x, y + offsetY], random(0.8, 2.6), color, random(0.2, 0.7));
      });
    }),
    material: { thickness: 0.3, bevel: 1, gloss: 0 },
  });
}

/** Icing sugar or cocoa that thins out towards `radius`. Place it in drape mode. */
export function defineDusting(color: string, radius: number): PartFactory {
  return (random) => ({
    size: [radius * 2, radius * 2],
    markup:
      svg.fillGradient(svg.buildEllipse(radius * 0.8), [0, `${color}88`], [1, `${color}00`]) +
      svg.repeatMarkup(Math.round(radius ** 2 / 9), () =>
        svg.drawCircle(pickPointInEllipse(random, radius * random(0.4, 1)), random(0.6, 2), color, 0.8),
      ),
    material: { thickness: 0, bevel: 1, gloss: 0, translucency: 0.8 },
  });
}
