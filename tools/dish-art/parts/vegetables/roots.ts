import { ORIGIN } from '../../math/geometry';
import { pickItem, type Random } from '../../math/random';
import { placeItem } from '../../placement';
import type { Assembly, Part, Surface } from '../../scene';
import * as svg from '../../svg';
import { addCut, addSauceCoat, addStains, overrideMaterial } from '../generic/modifiers';
import { defineDice, defineStrip } from '../generic/pieces';
import { createSolid, defineBall, defineChunk, defineDisc } from '../generic/shapes';
import { defineRoundSlice, halveSlice } from '../generic/slices';
import { CRUSTS, defineCream, defineFilling } from '../generic/surfaces';

const createPotatoDice = overrideMaterial(defineDice(44, ['#f7dc8a', '#f3d072']), { gloss: 0.35 });
const createPotatoChunk = defineChunk({ ...defineCream('#f7d67c', '#eab44c'), gloss: 0.4 }, [105, 82]);

function createFry(random: Random): Part {
  const length = random(120, 200);
  const tips = svg.repeatMarkupRadially(2, svg.drawRectangle([length / 2 - 9, 0], [12, 17], '#b9661a', 4));
  return {
    size: [length, 28],
    markup:
      svg.drawRectangle(ORIGIN, [length, random(22, 27)], pickItem(random, ['#fad670', '#f5c24c', '#fce08c']), 4) +
      svg.blurMarkup(3, svg.fadeMarkup(random(0.2, 0.9), tips)),
    material: {
      thickness: 10,
      bevel: 6.5,
      gloss: 0.4,
      translucency: 0.45,
      warp: [2.5, 70],
      bumps: [
        [0.7, 14],
        [0.3, 4],
      ],
      stains: [
        ['#e39a2c', 36, 0.25, 0.65],
        ['#c0721c', 5, 0.75, 0.5],
      ],
      edge: ['#dc8f26', 5, 0.65],
    },
    getHeight: () => 8,
  };
}

function createPotatoWedge(random: Random): Part {
  const outline = `M-78 -14Q0 ${random(-36, -24)} 78 -14C60 48 -60 48 -78 -14Z`;
  return {
    ...createSolid(CRUSTS.potato, outline, [162, 76], { thickness: 14, bevel: 8, warp: [2.5, 40] }),
    markup: svg.fillPath(outline, CRUSTS.potato.color) + svg.strokePath('M76 -13C58 45 -58 45 -76 -13', '#b06a24', 8),
    getHeight: (x, y) => 18 - Math.abs(y + 4) * 0.45 - (x * x) / 700,
  };
}

const PATTY_CRUST: Surface = {
  ...CRUSTS.breading,
  color: '#d4862a',
  gloss: 0.6,
  stains: [
    ['#96460e', 60, 0, 0.7],
    ['#f8d47c', 5, 0.45, 0.6],
    ['#3c7a1c', 9, 0.66, 1],
  ],
  edge: ['#f6cc60', 30, 0.9],
};
const createPatty = defineDisc(PATTY_CRUST, [240, 205], 46);
const createCutPatty = addCut(createPatty, (_, y) => y > 10);

/** The cut face is at the bottom. */
const PATTY_HALF: Assembly = {
  layers: [
    placeItem(createCutPatty, { elevation: 0 }),
    placeItem(defineDisc(defineFilling('#fbdf86', '#fffbea', '#b8681c'), [244, 118], 7), { y: 14, elevation: 46 }),
  ],
};

const POTATO_SKIN: Surface = {
  color: '#cfa05c',
  gloss: 0.1,
  warp: [6, 70],
  bumps: [[2.5, 40]],
  stains: [
    ['#a87438', 30, 0.1, 0.6],
    ['#5e3818', 7, 0.7, 0.9],
  ],
};

export const POTATO = {
  dice: createPotatoDice,
  stewedDice: addStains(createPotatoDice, ['#e08428', 30, 0.1, 0.6]),
  chunk: createPotatoChunk,
  stewed: addSauceCoat(createPotatoChunk, '#e07c20'),
  fry: createFry,
  goldenFry: addStains(createFry, ['#e0921e', 60, 0, 0.5]),
  wedge: createPotatoWedge,
  boiled: defineBall(
    { color: '#f6d87e', gloss: 0.5, translucency: 0.8, bumps: [[1.2, 26]], stains: [['#e8b850', 30, 0.3, 0.5]] },
    [104, 84],
  ),
  roasted: addStains(defineBall(CRUSTS.potato, [104, 84]), ['#b45c14', 40, 0.05, 0.7]),
  patty: createPatty,
  pattyHalf: PATTY_HALF,
  unpeeled: defineBall(POTATO_SKIN, [160, 112]),
};

export const CARROT = {
  dice: defineDice(29, ['#f5821a', '#f07012']),
  chunk: defineChunk(defineCream('#f2781a', '#dd5c0e'), [80, 54]),
  strip: defineStrip([120, 13], ['#f5821a', '#f07012']),
  slice: overrideMaterial(
    defineRoundSlice(32, ['#f5821a', '#f07012', '#e4620e'], svg.drawCircle(ORIGIN, 22, '#f9a23c')),
    { thickness: 12, bevel: 7 },
  ),
};

export const BEET = {
  wedge: overrideMaterial(
    halveSlice(
      defineRoundSlice(
        76,
        ['#8e1040', '#740a32', '#560824'],
        svg.repeatMarkup(3, (index) => svg.strokePath(svg.buildEllipse(12 + index * 13), '#b82a5c', 3, 0.7)),
      ),
    ),
    { thickness: 22, bevel: 12, translucency: 0.3 },
  ),
  strip: defineStrip([95, 15], ['#7c0a26', '#9a1232', '#640820']),
};

export const RADISH = { slice: defineRoundSlice(36, ['#fdf8f4', '#f9dfe2', '#d01e4a']) };
