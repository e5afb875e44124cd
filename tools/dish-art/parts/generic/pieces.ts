// Small pieces that are scattered or heaped.
import { getPolarPoint, mapRange, ORIGIN, TAU, type Point } from '../../math/geometry';
import { pickItem } from '../../math/random';
import { heapItems, placeItem } from '../../placement';
import type { Assembly, Item, Material, Part, PartFactory } from '../../scene';
import * as svg from '../../svg';
import { WET_MATERIAL } from './surfaces';

type Colors = readonly string[];

export function defineDice(size: number, colors: Colors, skinColor?: string): PartFactory {
  return (random) => {
    const [length, width] = [size * random(0.9, 1.25), size * random(0.75, 1)];
    const skin =
      skinColor && random() < 0.6 ? svg.drawRectangle([0, -width * 0.39], [length, width * 0.22], skinColor, 2) : '';
    return {
      size: [length, width],
      markup: svg.drawRectangle(ORIGIN, [length, width], pickItem(random, colors), size * 0.12) + skin,
      material: {
        ...WET_MATERIAL,
        thickness: size * 0.4,
        bevel: size * 0.2,
        warp: [size * 0.05, size * 0.7],
        bumps: [[0.35, 6]],
      },
    };
  };
}

export function defineCrumb(radius: number, colors: Colors, material: Partial<Material> = {}): PartFactory {
  return (random) => ({
    size: [radius * 2.8, radius * 2.1],
    markup: svg.fillPath(
      svg.buildPolyline(svg.createOutlinePoints(random, [radius, radius * 0.72], 0.4, 7)),
      pickItem(random, colors),
    ),
    material: {
      thickness: radius * 0.6,
      bevel: radius * 0.45,
      gloss: 0.1,
      translucency: 0.7,
      warp: [radius * 0.15, radius * 0.8],
      bumps: [[radius * 0.12, radius * 0.7]],
      ...material,
    },
  });
}

export function defineFlake(radius: number, colors: Colors): PartFactory {
  return defineCrumb(radius, colors, { thickness: 1, translucency: 0.3, warp: [radius * 0.25, radius] });
}

export function defineGrain([length, width]: Point, colors: Colors): PartFactory {
  return (random) => ({
    size: [length, width],
    markup: svg.fillPath(svg.buildEllipse(length / 2, width / 2), pickItem(random, colors)),
    material: { thickness: width * 0.55, bevel: width / 2, gloss: 0.5, translucency: 0.85 },
  });
}

/** A slightly bent stick: julienne, shreds, grated cheese, green beans. */
export function defineStrip([length, width]: Point, colors: Colors, material: Partial<Material> = {}): PartFactory {
  return (random) => {
    const end = (length / 2) * random(0.7, 1);
    const path = `M${-end} 0C${-end / 3} ${random(-0.22, 0.22) * length} ${end / 3} ${random(-0.22, 0.22) * length} ${end} 0`;
    return {
      size: [length + width, length * 0.34 + width],
      markup: svg.strokePath(path, pickItem(random, colors), width * random(0.8, 1)),
      material: {
        ...WET_MATERIAL,
        gloss: 0.6,
        thickness: width * 0.45,
        bevel: width * 0.35,
        warp: [width * 0.08, width * 2],
        ...material,
      },
    };
  };
}

/** A thin crescent with pointed ends: cooked cabbage or onion. */
export function defineShred([length, width]: Point, colors: Colors): PartFactory {
  return (random) => {
    const [end, bend] = [(length / 2) * random(0.7, 1), random(0, 0.3) * length];
    const outline = `M${-end} 0Q0 ${bend - width} ${end} 0Q0 ${bend + width * random(0.4, 1)} ${-end} 0Z`;
    return {
      size: [length, length * 0.3 + width],
      markup: svg.fillPath(outline, pickItem(random, colors)),
      material: { ...WET_MATERIAL, translucency: 1, thickness: 4, bevel: 4, warp: [4, 30], bumps: [[1.2, 18]] },
    };
  };
}

/** A ring with skin on the outside, or an arc of it when `turnCount` is less than 1. */
export function defineRing(
  radius: number,
  width: number,
  skinColor: string,
  fleshColor: string,
  turnCount = 1,
): PartFactory {
  return (random) => {
    const sweep = TAU * (turnCount < 1 ? turnCount * random(0.8, 1.2) : 1.05);
    const buildArc = (arcRadius: number): string =>
      svg.buildPolyline(mapRange(40, (_, ratio) => getPolarPoint(arcRadius, (ratio - 0.5) * sweep)));
    const ring =
      svg.strokePath(buildArc(radius), skinColor, width) +
      svg.strokePath(buildArc(radius - width * 0.2), fleshColor, width * 0.62);
    return {
      size: [radius * 2 + width, radius * 2 + width],
      markup: svg.transformMarkup(ring, [turnCount < 1 ? -radius * 0.7 : 0, 0]),
      material: { ...WET_MATERIAL, thickness: width * 0.6, bevel: width * 0.45, warp: [radius * 0.09, radius] },
      getHeight: () => 4,
    };
  };
}

const AREA_PER_GRAIN = 105;

/** A mound of rice-sized `grains` over a solid core of `coreColor`, which hides the gaps between them. */
export function defineMound(
  grains: Item | Item[],
  coreColor: string,
  [radiusX, radiusY]: Point,
  height: number,
): Assembly {
  const createCore = (): Part => ({
    size: [radiusX * 2, radiusY * 2],
    markup: svg.fillPath(svg.buildEllipse(radiusX - 4, radiusY - 4), coreColor),
    material: { thickness: 3, bevel: 3, gloss: 0, translucency: 1 },
    getHeight: (x, y) => height * (1 - (x / radiusX) ** 2 - (y / radiusY) ** 2),
  });
  const count = Math.round((Math.PI * radiusX * radiusY) / AREA_PER_GRAIN);
  return {
    layers: [
      placeItem(createCore, { elevation: 0 }),
      heapItems(grains, { count, radius: radiusX, aspect: radiusY / radiusX, height }),
    ],
  };
}
