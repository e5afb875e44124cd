import { clampValue, getSmoothstep, ORIGIN, type Point } from '../math/geometry';
import { createCircle, getInsideDistance, insetOutline, type Outline } from '../math/outline';
import { defineDollop, fillVessel } from '../parts/generic/coatings';
import { placeItem } from '../placement';
import { expandLayers, type Assembly, type Layer, type Material, type PartFactory, type Surface } from '../scene';
import { buildRoundedRectangle, drawCircle, drawRectangle, fillPath, strokePath } from '../svg';
import { GLAZES, type Glaze } from './glazes';

export interface VesselForm {
  outline: Outline;
  /** Height of the rim above the floor. */
  depth: number;
  /** Width of the nearly level band that carries the pattern. */
  rimWidth: number;
  /** Width of the slope between the rim and the floor. */
  wallWidth: number;
  /** Height above the floor that is elevation 0 for the contents. */
  fillLevel: number;
}

export const FLOOR_THICKNESS = 12;
export const BOARD_THICKNESS = 22;

const SIDE_BOWL: VesselForm = { outline: createCircle(115), depth: 44, rimWidth: 12, wallWidth: 40, fillLevel: 26 };
const WOOD_MATERIAL: Material = { thickness: 9, bevel: 9, gloss: 0.1, roughness: 0.8, translucency: 0 };

export function defineVessel({ outline, depth, rimWidth, wallWidth }: VesselForm, glaze: Glaze): PartFactory {
  const { color, edgeColor, gloss = 0.8, drawPattern } = glaze;
  const size: Point = [outline.radiusX * 2, outline.radiusY * 2];
  const floorInset = rimWidth + wallWidth;
  return () => ({
    size,
    markup:
      fillPath(buildRoundedRectangle(...size, outline.cornerRadius), color) + (drawPattern?.(outline, rimWidth) ?? ''),
    material: {
      thickness: FLOOR_THICKNESS,
      bevel: 12,
      gloss,
      roughness: 0.05,
      translucency: 0.05,
      bumps: [[0.5, 45]],
      stains: [[edgeColor, 4, 0.98, 0.4]],
      edge: [edgeColor, 13, 1],
    },
    getHeight: (x, y) => {
      const inset = getInsideDistance(outline, x, y);
      const flare = clampValue(1 - inset / floorInset);
      return depth * (0.82 * getSmoothstep(floorInset, rimWidth, inset) + 0.18 * flare * flare);
    },
  });
}

/** Makes `interior` the area that `layers` fill and scatter over. */
export function confineLayers(interior: Outline, layers: readonly Layer[]): Layer {
  return ({ seed }) => expandLayers(layers, { seed, interior });
}

/** Returns the vessel followed by `contents`, with the fill level at elevation 0. */
export function createVesselLayers(form: VesselForm, glaze: Glaze, contents: readonly Layer[]): Layer[] {
  return [
    placeItem(defineVessel(form, glaze), { elevation: -form.fillLevel - FLOOR_THICKNESS }),
    confineLayers(insetOutline(form.outline, form.rimWidth), contents),
  ];
}

/** A bowl of radius 115 whose base is at the placement's elevation. */
export function defineSideBowl(glaze: keyof typeof GLAZES, contents: readonly Layer[]): Assembly {
  const bowl = { layers: createVesselLayers(SIDE_BOWL, GLAZES[glaze], contents) };
  return { layers: [placeItem(bowl, { elevation: SIDE_BOWL.fillLevel + FLOOR_THICKNESS })] };
}

/** A side bowl of a thick sauce with `garnish` on top. */
export function defineDipBowl(glaze: keyof typeof GLAZES, sauce: Surface, ...garnish: Layer[]): Assembly {
  const swirl = placeItem(defineDollop({ ...sauce, thickness: 8 }, 86), { elevation: -3 });
  return defineSideBowl(glaze, [fillVessel(sauce, { absorptionDepth: 1 }), swirl, ...garnish]);
}

/** Handles point along the x axis, and their origin lies on the vessel's edge. */
const HANDLE_SHAPES = {
  loop: { size: [130, 170], drawShape: (color) => strokePath('M-14 -64C76 -68 76 68 -14 64', color, 30) },
  lug: { size: [130, 210], drawShape: (color) => fillPath('M-24 -104Q58 -92 58 -40V40Q58 92 -24 104Z', color) },
  long: {
    size: [680, 130],
    drawShape: (color) => fillPath('M-14 -64Q30 -34 90 -36L290 -48Q370 0 290 48L90 36Q30 34 -14 64Z', color),
  },
} satisfies Record<string, { size: Point; drawShape: (color: string) => string }>;

export type HandleKind = keyof typeof HANDLE_SHAPES;

export function defineHandle(kind: HandleKind, { color, edgeColor, gloss = 0.8 }: Glaze): PartFactory {
  const { size, drawShape } = HANDLE_SHAPES[kind];
  return () => ({
    size: [size[0] + 20, size[1]],
    markup: drawShape(color),
    material: { thickness: 15, bevel: 16, gloss, roughness: 0.1, translucency: 0, edge: [edgeColor, 10, 0.7] },
  });
}

function defineBoard(size: Point, markup: string, material: Partial<Material>): PartFactory {
  return () => ({
    size,
    markup,
    material: { ...WOOD_MATERIAL, ...material },
    getHeight: () => BOARD_THICKNESS - WOOD_MATERIAL.thickness,
  });
}

const defineRectangularBoard = (color: string, material: Partial<Material>): PartFactory =>
  defineBoard([920, 700], drawRectangle(ORIGIN, [920, 700], color, 24), material);

export const BOARDS = {
  peel: defineBoard(
    [1320, 910],
    drawCircle(ORIGIN, 455, '#d3a166') + drawRectangle([525, 0], [260, 110], '#d3a166', 45),
    { streaks: ['#8d5526', 260, 13, 0.6] },
  ),
  round: defineBoard([910, 910], drawCircle(ORIGIN, 455, '#a86e3c'), { streaks: ['#5e3416', 260, 15, 0.7] }),
  maple: defineRectangularBoard('#e3bf88', { streaks: ['#ab7840', 330, 12, 0.6] }),
  walnut: defineRectangularBoard('#84532e', { streaks: ['#42230f', 330, 16, 0.7] }),
  slate: defineRectangularBoard('#2c2f33', { warp: [3, 40], terraces: [1, 170], stains: [['#43484e', 120, 0.2, 0.5]] }),
};
