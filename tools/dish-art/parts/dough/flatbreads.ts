import { getPolarPoint, getSmoothstep, mapRange, TAU } from '../../math/geometry';
import type { Random } from '../../math/random';
import { placeItem } from '../../placement';
import type { Assembly, Part, Surface } from '../../scene';
import * as svg from '../../svg';
import { definePool } from '../generic/coatings';
import { addGrillMarks, addStains } from '../generic/modifiers';
import { defineBlock, defineDisc, defineSector } from '../generic/shapes';
import { CRUSTS, defineSear } from '../generic/surfaces';
import { SAUCES } from '../sauces';

export const TORTILLA: Surface = {
  ...CRUSTS.flatbread,
  stains: [
    ['#e4ac54', 75, 0, 0.7],
    ['#96501c', 24, 0.45, 0.8],
  ],
};

function createPizzaBase(random: Random): Part {
  const blisters = mapRange(70, () => ({
    center: getPolarPoint(random(352, 398), random(0, TAU)),
    path: svg.buildBlob(random, 2 + random() ** 3 * 17, 2 + random() ** 2 * 9, 0.35),
    rotation: random(0, 180),
  }));
  const drawBlisters = (color: string, scale: number): string =>
    blisters
      .map(({ center, path, rotation }) =>
        svg.transformMarkup(svg.fillGradient(path, [0.3, `${color}d0`], [1, `${color}00`]), center, rotation, scale),
      )
      .join('');
  const outline = svg.buildEllipse(410);
  const dough = svg.fillGradient(outline, [0.78, '#e58a3c'], [0.84, '#f3d093'], [0.92, '#e3a24e'], [1, '#f0cf94']);
  return {
    size: [820, 820],
    markup: svg.clipMarkup(outline, dough + drawBlisters('#a8541a', 2.8) + drawBlisters('#341508', 1.2)),
    relief: drawBlisters('#ffffff', 2.2),
    material: {
      thickness: 34,
      bevel: 36,
      gloss: 0.14,
      roughness: 0.7,
      translucency: 0.35,
      warp: [7, 75],
      bumps: [
        [4, 55],
        [1, 15],
        [0.3, 4],
      ],
      stains: [
        ['#c4762a', 40, 0.3, 0.55],
        ['#faeccb', 14, 0.6, 0.45],
        ['#6a3010', 4, 0.9, 0.6],
      ],
    },
    getHeight: (x, y) => -26 * getSmoothstep(375, 315, Math.sqrt(x * x + y * y)),
  };
}

/** Grooves between eight slices. Place it in drape mode. */
function createPizzaCuts(): Part {
  return {
    size: [810, 810],
    markup: svg.repeatMarkupRadially(8, svg.strokePath('M0 0H402', '#9c3c10', 4, 0.45)),
    material: { thickness: -7, bevel: 2.5, gloss: 0 },
  };
}

const CREPE: Surface = {
  color: '#f9dc92',
  gloss: 0.3,
  translucency: 0.45,
  warp: [4, 44],
  bumps: [
    [2, 70],
    [0.4, 10],
  ],
  stains: [
    ['#e29a34', 90, -0.15, 0.8],
    ['#ac5818', 30, 0.15, 0.7],
    ['#f8d888', 10, 0.3, 0.6],
  ],
  edge: ['#d08a34', 6, 0.6],
};

const ROLLED_CREPE: Assembly = {
  layers: [
    placeItem(defineBlock({ ...CREPE, bevel: 44 }, [610, 96], 34), { elevation: 0 }),
    placeItem(defineBlock({ ...CREPE, bevel: 50 }, [550, 122], 42, 14), { elevation: 0 }),
    placeItem(defineDisc(CREPE, [520, 90], 3), { y: -14, mode: 'drape' }),
  ],
};

export const FLATBREAD = {
  plain: defineDisc(CRUSTS.flatbread, [720, 700], 24, 0.03),
  grilled: addGrillMarks(defineDisc(TORTILLA, [740, 720], 18, 0.03), 80, '#b06c28'),
  wedge: addStains(defineSector({ ...CRUSTS.flatbread, edge: ['#c48a44', 9, 0.7] }, 225, 58, 14), [
    '#a8601e',
    34,
    0.3,
    0.7,
  ]),
};

export const PIZZA = {
  base: createPizzaBase,
  sauce: definePool({ ...SAUCES.tomato, thickness: 2, gloss: 0.55, edge: ['#d9742a', 20, 0.9] }, [700, 700], 0.04),
  cheese: definePool({ ...CRUSTS.cheese, edge: ['#e8782a', 26, 0.9] }, [660, 660], 0.07),
  cuts: createPizzaCuts,
};

export const LAHMADZHUN = {
  base: addStains(
    defineDisc(CRUSTS.flatbread, [850, 830], 9, 0.03),
    ['#c07c34', 50, 0.1, 0.7],
    ['#4e240c', 22, 0.55, 0.85],
  ),
  spread: definePool(
    { ...defineSear('#b85420', '#5c240c', '#e09444', 0.45), gloss: 0.4, edge: ['#dc8434', 22, 0.9] },
    [760, 740],
    0.04,
  ),
};

export const CREPES = {
  open: defineDisc(
    {
      ...CREPE,
      color: '#fbe6ac',
      stains: [
        ['#e6a844', 60, 0.15, 0.6],
        ['#c07428', 16, 0.4, 0.6],
      ],
    },
    [720, 710],
    7,
    0.03,
  ),
  rolled: ROLLED_CREPE,
};
