import { arrangeRow, placeItem, placeItems, scatterItems, sprinkleItems } from '../../placement';
import type { Assembly, Layer, Part, PartFactory, Surface } from '../../scene';
import { KASHKAVAL, SIRENE } from '../cheese';
import { FRUIT } from '../fruit';
import { defineZigzag } from '../generic/coatings';
import { defineStrip } from '../generic/pieces';
import { createSolid, defineDisc, defineRoll } from '../generic/shapes';
import { defineCream, defineSauce, MEATS, WET_MATERIAL } from '../generic/surfaces';
import { FLAKES, LEAVES } from '../herbs';
import { MINCE } from '../meat/mince';
import { SEEDS } from '../nuts';
import { SAUCES } from '../sauces';
import { GHERKIN } from '../vegetables/cucumbers';
import { GREENS } from '../vegetables/greens';
import { RADISH } from '../vegetables/roots';
import { TOMATO } from '../vegetables/tomatoes';
import { BREAD } from './bread';

/** `toppings` use the coordinates of the slice, whose crumb measures about 230 by 120 around [0, 8]. */
function defineOpenSandwich(bread: PartFactory, ...toppings: Layer[]): Assembly {
  return { layers: [placeItem(bread, { elevation: -6 }), ...toppings] };
}

function spreadTopping(surface: Surface): Layer {
  const outline = 'M-111 36C-130 -72 130 -72 111 36Q106 60 66 60H-66Q-106 60 -111 36Z';
  return placeItem(() => createSolid(surface, outline, [240, 130], { thickness: 6, bevel: 10, warp: [4, 24] }), {
    mode: 'drape',
  });
}

const CRUMB_AREA = { y: 10, radius: 92, aspect: 0.45 };

const BUN: Surface = {
  color: '#d98a2e',
  gloss: 0.45,
  roughness: 0.35,
  translucency: 0.7,
  bumps: [
    [1, 60],
    [0.15, 5],
  ],
  stains: [['#bc6418', 150, 0.1, 0.6]],
  edge: ['#f8d48a', 34, 0.9],
};

function createCheddarSlice(): Part {
  const outline =
    'M-275 -40H275L282 50Q235 40 190 62Q120 70 62 140Q45 155 28 140Q-40 80 -120 76Q-160 80 -195 108Q-215 112 -220 90Q-240 40 -275 30Z';
  return createSolid(defineCream('#fdb81e', '#f8a012'), outline, [570, 310], { thickness: 8, bevel: 12 });
}

function createTopBun(): Part {
  const dome = 'M-270 60C-285 -215 285 -215 270 60C250 165 -250 165 -270 60Z';
  return createSolid(BUN, dome, [560, 310], { thickness: 55, bevel: 120 });
}

/** A burger in an oblique projection: each layer is offset upwards from the one below. */
const BURGER: Assembly = {
  layers: [
    placeItem(defineDisc({ ...BUN, color: '#e8a446', bevel: 60 }, [560, 300], 26, 0.01), { y: 160, elevation: 0 }),
    placeItems(GREENS.lettuce, { elevation: 20 }, [-205, 130, 215], [205, 130, -35], [-100, 178, 190], [100, 178, -10]),
    placeItem(defineDisc({ ...MEATS.grilledMince, color: '#8a4420' }, [590, 300], 26, 0.03), {
      y: 62,
      elevation: 42,
    }),
    placeItem(createCheddarSlice, { y: 48, elevation: 70 }),
    placeItems(
      TOMATO.slice,
      { elevation: 68, scale: 1.35, slope: [0.03, 0] },
      [-160, -5, 0],
      [160, -5, 20],
      [0, 12, 50],
    ),
    placeItems(GHERKIN.slice, { elevation: 78, scale: 1.3 }, [-205, 5, 0], [-85, 42, 0], [95, 40, 0], [210, 0, 0]),
    placeItem(createTopBun, { y: -95, elevation: 94 }),
    sprinkleItems(SEEDS.sesame, { count: 95, y: -115, radius: 225, aspect: 0.48, scaleRange: [1.5, 1.9] }),
  ],
};

const FRANKFURTER: Surface = {
  ...WET_MATERIAL,
  color: '#cc6434',
  stains: [['#8e2c12', 50, 0.2, 0.6]],
  edge: ['#8a2a12', 14, 0.6],
};

const HOT_DOG: Assembly = {
  layers: [
    placeItems(defineRoll({ ...BUN, thickness: 42 }, [640, 135]), { elevation: 0 }, [0, -62, 0], [0, 62, 0]),
    arrangeRow(GHERKIN.slice, { count: 7, from: [-235, -54], to: [235, -54], elevation: 34, slope: [0.05, 0] }),
    placeItem(defineRoll(FRANKFURTER, [740, 96]), { elevation: 32 }),
    placeItem(defineZigzag('#a80a06', [600, 56], 5, 17), { mode: 'drape' }),
    placeItem(defineZigzag('#f8c414', [620, 52], 8, 14), { mode: 'drape' }),
    scatterItems(defineStrip([44, 10], ['#b86a20', '#8e4614', '#e8b45c']), {
      count: 60,
      y: 56,
      radius: 270,
      aspect: 0.06,
      sink: 3,
    }),
  ],
};

export const SANDWICHES = {
  printsesa: defineOpenSandwich(
    BREAD.toast,
    spreadTopping({ ...MEATS.grilledMince, gloss: 0.5 }),
    sprinkleItems(MINCE.crumb, { ...CRUMB_AREA, radius: 104, count: 70, scale: 0.5 }),
    sprinkleItems(KASHKAVAL.browned, { ...CRUMB_AREA, radius: 76, aspect: 0.36, count: 7, scaleRange: [0.35, 0.55] }),
    sprinkleItems(FLAKES.driedHerb, { ...CRUMB_AREA, count: 60, scale: 0.7 }),
  ),
  avocado: defineOpenSandwich(
    BREAD.wholemealToast,
    spreadTopping(defineSauce('#a4c444', '#7ca42c', '#d4e07c')),
    arrangeRow(FRUIT.avocado, {
      count: 8,
      from: [-78, 12],
      to: [84, 10],
      rotation: 105,
      scale: 0.58,
      elevation: 25,
      slope: [-0.15, 0],
    }),
    placeItems(
      [TOMATO.cherryHalf, RADISH.slice],
      { scale: 0.5, sink: 2 },
      [-72, 32, 0],
      [-38, -18, 0],
      [22, -20, 40],
      [14, 42, 0],
      [78, 30, 0],
    ),
    sprinkleItems([SEEDS.sesame, FLAKES.blackPepper], { ...CRUMB_AREA, count: 90, scale: 0.5 }),
  ),
  bruschetta: defineOpenSandwich(
    BREAD.toast,
    scatterItems(TOMATO.dice, { ...CRUMB_AREA, count: 48, scale: 0.85, sink: 6 }),
    sprinkleItems(FLAKES.parsley, { ...CRUMB_AREA, count: 14 }),
    scatterItems(LEAVES.basil, { count: 1, radius: 25, scale: 0.65, sink: 3 }),
  ),
  lyutenitsa: defineOpenSandwich(
    BREAD.slice,
    spreadTopping({
      ...SAUCES.lyutenitsa,
      gloss: 0.6,
      bumps: [
        [2, 24],
        [0.6, 5],
      ],
    }),
    scatterItems(SIRENE.crumb, { ...CRUMB_AREA, radius: 80, count: 42, scaleRange: [0.35, 1.2], sink: 1 }),
    sprinkleItems(FLAKES.driedHerb, { ...CRUMB_AREA, count: 40, scale: 0.6 }),
  ),
  burger: BURGER,
  hotDog: HOT_DOG,
};
