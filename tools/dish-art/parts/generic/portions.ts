// Portions that show their cut sides. A side is drawn below the top, in an oblique projection.
import {
  clampValue,
  convertToRadians,
  getPolarPoint,
  interpolateValue,
  mapRange,
  type Point,
} from '../../math/geometry';
import { sampleNoise } from '../../math/noise';
import { createRandom } from '../../math/random';
import { placeItem, placeItems, type Position } from '../../placement';
import type { Assembly, Cut, Item, Part, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';
import { addCut } from './modifiers';
import { createSolid, defineDisc } from './shapes';
import { defineCream } from './surfaces';

/** Removes the sector from 0 to `degrees`, at most 180. */
export function createSectorCut(degrees: number): Cut {
  const radians = convertToRadians(degrees);
  return (x, y) => {
    if (y < -5) return false;
    const angle = Math.atan2(y + 2.5 * sampleNoise(x / 9, y / 9), x);
    return angle > 0 && angle < radians;
  };
}

const WEDGE_DEGREES = 52;
const isInWedge = createSectorCut(WEDGE_DEGREES);
const isOutsideWedge: Cut = (x, y) => !isInWedge(x, y);

/** A round pie with one wedge moved `gap` units outwards. */
export function defineCutPie(createPie: PartFactory, gap: number): Assembly {
  const [x, y] = getPolarPoint(gap, convertToRadians(WEDGE_DEGREES / 2));
  return {
    layers: [
      placeItem(addCut(createPie, isInWedge), { elevation: 0 }),
      placeItem(addCut(createPie, isOutsideWedge), { x, y, elevation: 0 }),
    ],
  };
}

/** `depth` is the visible height of the stratum's side. */
export type Stratum = readonly [surface: Surface, depth: number];

const TOP_CORNERS: readonly Point[] = [
  [-290, -30],
  [55, -175],
  [290, 20],
  [-55, 175],
];

function defineStratum(surface: Surface, corners = TOP_CORNERS): PartFactory {
  return (random) => {
    const path = `${svg.buildPolyline(corners.map(([x, y]) => [x + random(-4, 4), y]))}Z`;
    return {
      ...createSolid(surface, path, [620, 380], { thickness: 7, bevel: 10, warp: [4, 46] }),
      markup: svg.fillPath(path, surface.color) + svg.strokePath(path, surface.color, 24),
    };
  };
}

/** A square piece seen from a corner. `strata` run from bottom to top, under `top`. */
export function defineSquarePortion(strata: readonly Stratum[], top: Surface): Assembly {
  const getDepthBelow = (index: number): number => strata.slice(0, index).reduce((sum, [, depth]) => sum + depth, 0);
  const surfaces = [...strata.map(([surface]) => surface), top];
  return {
    layers: surfaces.map((surface, index) =>
      placeItem(defineStratum(surface), {
        y: getDepthBelow(strata.length) / 2 - getDepthBelow(index),
        elevation: 18 + index * 7,
      }),
    ),
  };
}

interface BakedPortion {
  /** The left, front and right corners of the top, then its back corners. They lie within 290 by 175 of the origin. */
  corners: readonly [Point, Point, Point, ...Point[]];
  /** Shows between the `pieces`. */
  filling: Surface;
  /** Each entry covers both cut sides, with its items about `spacing` units apart. */
  pieces: readonly (readonly [item: Item, spacing: number])[];
  top: Surface;
}

const FILLING_DEPTH = 165;
const CUSTARD_DEPTH = 30;

/** A jittered grid on the side below the edge from `start` to `end`. */
function createSideGrid(start: Point, end: Point, spacing: number): Position[] {
  const random = createRandom(String([start, spacing]));
  const columnCount = Math.round((end[0] - start[0]) / spacing);
  const rowCount = Math.round((FILLING_DEPTH - CUSTARD_DEPTH) / spacing);
  return mapRange(columnCount * rowCount, (index) => {
    const ratio = (Math.floor(index / rowCount) + random(0.15, 0.85)) / columnCount;
    const depth = interpolateValue(CUSTARD_DEPTH, FILLING_DEPTH, ((index % rowCount) + random(0.15, 0.95)) / rowCount);
    return [
      interpolateValue(start[0], end[0], ratio),
      interpolateValue(start[1], end[1], ratio) + depth,
      random(0, 360),
    ];
  });
}

/** A piece of an oven dish: a coarse filling under baked custard. */
export function defineBakedPortion({ corners, filling, pieces, top }: BakedPortion): Assembly {
  const [left, front, right] = corners;
  const base = [right, front, left].map(([x, y]): Point => [x, y + FILLING_DEPTH]);
  const sides = svg.buildPolyline([left, front, right, ...base]);
  const createSides = (): Part => createSolid(filling, sides, [620, 700], { thickness: 10, bevel: 12, warp: [6, 30] });
  const createShade = (): Part => ({
    size: [620, 700],
    markup: svg.blurMarkup(3, svg.fillPath(svg.buildPolyline([front, right, ...base.slice(0, 2)]), '#9c4800', 0.26)),
    material: { thickness: 0, bevel: 1, gloss: 0.6, translucency: 0.6 },
  });
  return {
    layers: [
      placeItem(createSides, { elevation: 24 }),
      ...pieces.map(([item, spacing], index) =>
        placeItems(
          item,
          { elevation: 30 + index },
          ...createSideGrid(left, front, spacing),
          ...createSideGrid(front, right, spacing),
        ),
      ),
      placeItem(createShade, { mode: 'drape' }),
      placeItem(defineStratum({ ...defineCream('#fdeeb8', '#f8d878'), warp: [8, 44] }, corners), {
        y: CUSTARD_DEPTH,
        elevation: 40,
      }),
      placeItem(defineStratum({ thickness: 14, bevel: 30, warp: [8, 50], ...top }, corners), { elevation: 49 }),
    ],
  };
}

/** A dessert turned out of a ramekin. The top is offset upwards, so that the side shows from above. */
export function defineMoldedDessert(side: Surface, top: Surface): Assembly {
  const createSide = (): Part => ({
    ...createSolid(side, 'M-186 -92A188 130 0 0 1 186 -92L232 60A232 165 0 0 1 -232 60Z', [470, 456], {
      thickness: 18,
      bevel: 34,
    }),
    getHeight: (x, y) => 36 * clampValue((225 - y - (x * x) / 330) / 170),
  });
  return {
    layers: [
      placeItem(createSide, { elevation: 6 }),
      placeItem(defineDisc({ ...top, bevel: 18 }, [392, 284], 8, 0.012), { y: -76, elevation: 58 }),
    ],
  };
}
