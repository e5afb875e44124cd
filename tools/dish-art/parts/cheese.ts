import type { Random } from '../math/random';
import { placeItem } from '../placement';
import type { Assembly, Part, Surface } from '../scene';
import * as svg from '../svg';
import { definePool } from './generic/coatings';
import { addStains, overrideMaterial } from './generic/modifiers';
import { defineCrumb, defineDice, defineStrip } from './generic/pieces';
import { createSolid, defineBlock, defineChunk, defineDisc, defineSector } from './generic/shapes';
import { CRUSTS, defineCream, defineCrust } from './generic/surfaces';
import { SAUCES } from './sauces';

export const GRATIN: Surface = {
  ...CRUSTS.cheese,
  gloss: 0.8,
  stains: [
    ['#eca42c', 60, -0.1, 0.7],
    ['#a4480c', 46, 0.25, 0.85],
  ],
};

const CHEESE_MATERIAL = { gloss: 0.15, translucency: 1, bevel: 8, bumps: [[0.8, 14]] } satisfies Partial<Surface>;

/** A pool of melted cheese. Place it in drape mode. */
function createMeltedCheese(random: Random): Part {
  return {
    size: [180, 170],
    markup: svg.blurMarkup(3.5, svg.fillPath(svg.buildBlob(random, 64, 56, 0.34), '#fdf2d2')),
    material: {
      thickness: 5,
      bevel: 20,
      gloss: 0.7,
      roughness: 0.2,
      translucency: 0.8,
      warp: [6, 46],
      bumps: [
        [2.6, 27],
        [0.8, 11],
      ],
      crest: ['#cf7a22', 3.2, 0.8],
      stains: [['#f6d27a', 44, 0.2, 0.65]],
      edge: ['#f09a38', 18, 0.85],
    },
  };
}

function createParmesanShaving(random: Random): Part {
  return {
    size: [104, 56],
    markup: svg.fillPath(svg.buildPolyline(svg.createOutlinePoints(random, [40, 21], 0.3, 5)), '#fbefc6'),
    material: {
      thickness: 2,
      bevel: 2,
      gloss: 0.1,
      translucency: 1,
      warp: [1.5, 10],
      streaks: ['#edd592', 40, 4, 0.6],
    },
    getHeight: (x) => 4 + (x * x) / 260,
  };
}

const AGED_CHEESE: Surface = {
  ...CHEESE_MATERIAL,
  color: '#f5d684',
  terraces: [3, 44],
  stains: [['#fdf2cc', 6, 0.35, 0.7]],
  edge: ['#d8a040', 9, 0.7],
};

/** A wedge with its tip at the left. The cut `side` is drawn below the `top`, so that it shows from above. */
function defineCheeseWedge(top: Surface, side: Surface): Assembly {
  const baseMaterial = { thickness: 8, bevel: 8, warp: [2.5, 30] } as const;
  return {
    layers: [
      placeItem(() => createSolid(side, 'M-170 -14L160 14V104L-170 72Z', [350, 220], baseMaterial), {
        elevation: 36,
        slope: [0, -0.2],
      }),
      placeItem(() => createSolid(top, 'M-172 -8L85 -145Q165 -80 162 22Z', [350, 300], baseMaterial), {
        elevation: 42,
      }),
    ],
  };
}

const createBrownedMozzarella = addStains(createMeltedCheese, ['#f4c050', 50, 0.2, 0.5], ['#a04c12', 24, 0.5, 0.85]);

const MOZZARELLA_ON_SAUCE: Assembly = {
  layers: [
    placeItem(definePool(SAUCES.tomato, [240, 200], 0.25), { mode: 'drape' }),
    placeItem(createBrownedMozzarella, { mode: 'drape', scale: 1.3 }),
  ],
};

const WHITE_CHEESE: Surface = {
  color: '#fffdf2',
  gloss: 0.2,
  translucency: 1,
  bumps: [
    [1.2, 24],
    [0.6, 7],
  ],
};

const GORGONZOLA: Surface = {
  ...CHEESE_MATERIAL,
  color: '#f9f0d2',
  stains: [
    ['#9ab09c', 26, 0.2, 0.7],
    ['#36585a', 12, 0.35, 0.95],
  ],
};

export const SIRENE = {
  crumb: defineCrumb(8, ['#ffffff', '#fffdf4'], { translucency: 1 }),
  grated: defineStrip([40, 11], ['#ffffff', '#fffdf4'], { gloss: 0.1, translucency: 1 }),
  dice: overrideMaterial(defineDice(48, ['#fffdf4']), { gloss: 0.15, translucency: 1, bumps: [[1, 9]] }),
  slab: defineBlock({ ...CHEESE_MATERIAL, color: '#fffdf4', warp: [4, 20], bumps: [[1.4, 12]] }, [180, 105], 26, 6),
  baked: defineChunk(defineCrust('#fdf0cc', '#efb850', '#b8641c', 30), [130, 105]),
};

export const KASHKAVAL = {
  grated: defineStrip([55, 9], ['#fadb74', '#fce698'], { gloss: 0.2, translucency: 1 }),
  slice: defineSector({ ...CHEESE_MATERIAL, color: '#fad666', gloss: 0.35, edge: ['#f0bc3c', 8, 0.7] }, 215, 44, 12),
  melted: definePool(defineCream('#fdeaa4', '#fbdc78'), [140, 95], 0.3),
  browned: addStains(createMeltedCheese, ['#f8c840', 40, -0.5, 0.7], ['#a85014', 22, 0.3, 0.8]),
};

export const PARMESAN = {
  crumb: defineCrumb(5, ['#fbefc4', '#f6e2a4'], { translucency: 1 }),
  shaving: createParmesanShaving,
  chunk: defineChunk(AGED_CHEESE, [70, 52]),
  wedge: defineCheeseWedge(AGED_CHEESE, AGED_CHEESE),
};

export const MOZZARELLA = {
  slice: defineDisc({ ...defineCream('#fffdf4', '#f6efd8'), bevel: 10 }, [150, 138], 14),
  melted: createMeltedCheese,
  onSauce: MOZZARELLA_ON_SAUCE,
};

export const CHEESES = {
  brie: defineCheeseWedge(
    { ...CHEESE_MATERIAL, color: '#fffdf8', streaks: ['#e6dcc8', 90, 9, 0.6] },
    { ...CHEESE_MATERIAL, color: '#fbdf8e', gloss: 0.6, edge: ['#fffdf8', 15, 1] },
  ),
  feta: defineBlock({ ...WHITE_CHEESE, bevel: 8, warp: [3, 18] }, [300, 205], 26, 6),
  goat: defineDisc({ ...WHITE_CHEESE, bevel: 8, edge: ['#e2cc98', 13, 1] }, [135, 132], 20),
  gorgonzola: defineCheeseWedge(GORGONZOLA, GORGONZOLA),
  gorgonzolaCrumb: defineCrumb(24, ['#fdf9ea'], { stains: [['#4c7068', 10, 0.25, 0.95]] }),
};
