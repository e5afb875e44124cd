import { createBowlScene, createDeepPlateScene, createPlateScene } from '../layouts';
import { KASHKAVAL, SIRENE } from '../parts/cheese';
import { EGGS } from '../parts/eggs';
import { FRUIT } from '../parts/fruit';
import { defineMound } from '../parts/generic/pieces';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { HAM } from '../parts/meat/cured';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { GREENS } from '../parts/vegetables/greens';
import { MUSHROOM } from '../parts/vegetables/mushrooms';
import { RED_ONION, SPRING_ONION } from '../parts/vegetables/onions';
import { GREEN_PEPPER, RED_PEPPER } from '../parts/vegetables/peppers';
import { POTATO, RADISH } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const SUMMER_VEGETABLES = [TOMATO.wedge, CUCUMBER.slice, TOMATO.wedge, RED_PEPPER.strip];

export const SALAD_SCENES: ScenesByDishId = {
  'shopska-salata': createDeepPlateScene({
    table: 'pine',
    cloth: ['embroidered', 'bottomLeft'],
    glaze: 'troyanBrown',
    topRight: 'tomato',
    bottomRight: 'greenChili',
    food: [
      scatterItems(TOMATO.wedge, { count: 50, radius: 300, elevationRange: [-18, -4], scale: 1.25 }),
      scatterItems(CUCUMBER.slice, { count: 17, radius: 320, innerRadius: 240, sink: 6 }),
      scatterItems(TOMATO.wedge, { count: 13, radius: 300, innerRadius: 220, sink: 6, scale: 1.2 }),
      scatterItems(CUCUMBER.halfSlice, { count: 11, radius: 290, innerRadius: 190, sink: 3 }),
      scatterItems([GREEN_PEPPER.arc, RED_ONION.arc], { count: 20, radius: 300, innerRadius: 195 }),
      placeItem(defineMound(SIRENE.crumb, '#fcf8ec', [160, 160], 45), { elevation: 42 }),
      scatterItems(SIRENE.crumb, { count: 1100, radius: 240, isClustered: true, sink: 2, scaleRange: [0.4, 1.4] }),
      sprinkleItems(FLAKES.parsley, { count: 60, radius: 290 }),
      arrangeRing(LEAVES.parsley, { count: 3, radius: 42, scale: 1.15 }),
      placeItem(FRUIT.olive, { rotation: -30, scale: 1.15 }),
    ],
  }),
  'ovcharska-salata': createDeepPlateScene({
    table: 'oak',
    cloth: ['greenChecks', 'topRight'],
    glaze: 'troyanGreen',
    topLeft: 'mushrooms',
    bottomRight: 'fork',
    food: [
      heapItems(SUMMER_VEGETABLES, { count: 90, radius: 300, height: 18, elevation: -10, scale: 1.1 }),
      scatterItems([HAM.strip, MUSHROOM.slice, HAM.strip], {
        count: 33,
        radius: 285,
        innerRadius: 130,
        sink: 4,
        tilt: 0.1,
      }),
      heapItems([KASHKAVAL.grated, SIRENE.grated], { count: 460, radius: 130, height: 34, elevation: 46 }),
      scatterItems([KASHKAVAL.grated, SIRENE.crumb], { count: 90, radius: 210, innerRadius: 110 }),
      arrangeRing(EGGS.boiledQuarter, { count: 6, radius: 290, rotation: -70, sink: 8, scale: 1.2 }),
    ],
  }),
  'zelena-salata': createDeepPlateScene({
    table: 'whiteWood',
    cloth: ['redChecks', 'bottomRight'],
    glaze: 'dottedClay',
    topLeft: 'cucumberSlices',
    bottomRight: 'fork',
    food: [
      heapItems(GREENS.lettuce, { count: 110, radius: 305, height: 26, elevation: -4, scale: 0.7 }),
      scatterItems([RADISH.slice, CUCUMBER.halfSlice, RADISH.slice], {
        count: 24,
        radius: 305,
        innerRadius: 190,
        sink: 5,
        scale: 1.15,
      }),
      arrangeRing(EGGS.boiledQuarter, { count: 4, radius: 120, startAngle: 20, rotation: 25, sink: 4, scale: 1.35 }),
      scatterItems(SPRING_ONION.ring, { count: 36, radius: 310 }),
    ],
  }),
  snezhanka: createPlateScene({
    table: 'pine',
    cloth: ['greenStripes', 'topLeft'],
    glaze: 'troyanBlue',
    topLeft: 'cucumberSlices',
    topRight: 'garlic',
    bottomRight: 'walnuts',
    food: [
      arrangeRing(SPRIGS.dill, { count: 3, radius: 265, startAngle: -30, scale: 1.1 }),
      arrangeRing(CUCUMBER.snezhanka, { count: 3, radius: 185, startAngle: -90, elevation: 0, scale: 1.12 }),
    ],
  }),
  'kartofena-salata': createBowlScene({
    table: 'sageWood',
    cloth: ['blueChecks', 'bottomLeft'],
    glaze: 'troyanBrown',
    topRight: 'onionRings',
    bottomLeft: 'fork',
    food: [
      heapItems(POTATO.chunk, { count: 60, radius: 290, height: 10, elevation: -40 }),
      heapItems(POTATO.chunk, { count: 48, radius: 285, height: 40, elevation: -8, tilt: 0.35, scale: 1.05 }),
      scatterItems(RED_ONION.arc, { count: 34, radius: 285, sink: 4, scale: 1.3 }),
      scatterItems(FRUIT.olive, { count: 8, radius: 260, sink: 8, scale: 1.1 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 300, radius: 310, scale: 1.4 }),
    ],
  }),
  'dinya-sas-sirene': createPlateScene({
    table: 'whiteWood',
    cloth: ['greenChecks', 'topRight'],
    glaze: 'cobalt',
    topLeft: 'mint',
    bottomRight: 'fork',
    food: [
      arrangeRing(FRUIT.watermelon, {
        count: 5,
        radius: 30,
        startAngle: 145,
        sweep: 250,
        elevation: 22,
        slope: [0.03, -0.1],
        scale: 1.22,
      }),
      arrangeRing(SIRENE.dice, { count: 5, radius: 305, startAngle: 24, sweep: 110, rotation: 25, scale: 1.85 }),
      arrangeRing(SIRENE.dice, { count: 3, radius: 180, startAngle: 32, sweep: 108, rotation: -20, scale: 1.85 }),
      placeItem(SPRIGS.mint, { y: 20, scale: 1.2 }),
    ],
  }),
};
