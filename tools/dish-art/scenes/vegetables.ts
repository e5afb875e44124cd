import { createBakingDishScene, createPlateScene, createPotScene } from '../layouts';
import { CITRUS } from '../parts/fruit';
import { defineDrizzle, defineOilPool, fillVessel } from '../parts/generic/coatings';
import { defineSauce } from '../parts/generic/surfaces';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { SAUCES } from '../parts/sauces';
import { AUBERGINE } from '../parts/vegetables/aubergines';
import { CABBAGE, SARMA } from '../parts/vegetables/cabbages';
import { BEANS } from '../parts/vegetables/legumes';
import { GARLIC } from '../parts/vegetables/onions';
import { RED_PEPPER } from '../parts/vegetables/peppers';
import { CARROT } from '../parts/vegetables/roots';
import { arrangeRing, arrangeRow, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const PEPPER_ROW = { scale: 1.1, elevation: -16 };
const DRIED_ROW = { scale: 1.32, elevation: -4 };

export const VEGETABLE_SCENES: ScenesByDishId = {
  'pecheni-chushki': createPlateScene({
    table: 'blueWood',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'oliveLaurel',
    rotation: 20,
    topRight: 'garlic',
    bottomRight: 'bread',
    food: [
      placeItem(defineOilPool([660, 600]), { mode: 'drape' }),
      arrangeRing(RED_PEPPER.peeled, {
        count: 4,
        y: 900,
        radius: 905,
        startAngle: 254.5,
        sweep: 41,
        rotation: 180,
        slope: [0, -0.12],
        scale: 1.4,
        elevation: 24,
      }),
      scatterItems(GARLIC.dice, { count: 44, y: -50, radius: 290, aspect: 0.5, sink: 1 }),
      sprinkleItems(FLAKES.parsley, { count: 130, radius: 290, scale: 1.5 }),
      scatterItems(LEAVES.parsley, { count: 3, y: 285, radius: 45, scale: 1.4 }),
    ],
  }),
  'palneni-chushki': createBakingDishScene({
    table: 'tealWood',
    cloth: ['greenStripes', 'bottomLeft'],
    glaze: 'white',
    shape: 'rectangle',
    rotation: -18,
    topLeft: 'savory',
    bottomRight: 'yogurt',
    food: [
      fillVessel(defineSauce('#e08a2c', '#cc5c18', '#f2b450'), { elevation: -16 }),
      arrangeRow(RED_PEPPER.stuffed, { count: 3, from: [-190, -195], to: [-190, 195], rotation: -5, ...PEPPER_ROW }),
      arrangeRow(RED_PEPPER.stuffed, { count: 3, from: [195, 195], to: [195, -195], rotation: 5, ...PEPPER_ROW }),
      sprinkleItems(FLAKES.driedHerb, { count: 220, scale: 1.2 }),
    ],
  }),
  'zelevi-sarmi': createPotScene({
    table: 'smokedWood',
    cloth: ['embroidered', 'bottomRight'],
    glaze: 'troyanGreen',
    topLeft: 'paprika',
    bottomRight: 'woodenSpoon',
    food: [
      scatterItems(CABBAGE.sauerkraut, { count: 90, margin: 70, elevation: -3, tilt: 0.05 }),
      fillVessel(SAUCES.stew),
      arrangeRing(SARMA.cabbage, { count: 8, radius: 255, rotation: 66, slope: [0, 0.1], elevation: 0 }),
      arrangeRow(SARMA.cabbage, {
        count: 3,
        from: [-48, -105],
        to: [48, 105],
        rotation: -25,
        scale: 1.05,
        elevation: 24,
      }),
      placeItem(LEAVES.bay, { x: 150, y: -55, rotation: -100, scale: 1.5, elevation: 74 }),
      sprinkleItems([FLAKES.chili, FLAKES.driedHerb], { count: 130, scale: 1.2 }),
    ],
  }),
  'postni-sarmi': createPlateScene({
    table: 'terracotta',
    cloth: ['greenStripes', 'topLeft'],
    glaze: 'troyanCream',
    topRight: 'mint',
    bottomRight: 'fork',
    food: [
      placeItem(defineDrizzle('#e0b428', 340, 20), { mode: 'drape' }),
      arrangeRing(SARMA.vineLeaf, { count: 14, radius: 272, rotation: 12, scale: 1.18, elevation: 10 }),
      arrangeRing(CITRUS.lemonSlice, { count: 3, radius: 66, scale: 1.3, slope: [0, 0.12], elevation: 12 }),
      placeItem(SPRIGS.dill, { rotation: -50, scale: 1.1 }),
      sprinkleItems(FLAKES.dill, { count: 60, radius: 360 }),
    ],
  }),
  'chushki-s-bob': createBakingDishScene({
    table: 'pine',
    cloth: ['embroidered', 'topRight'],
    glaze: 'dottedClay',
    shape: 'oval',
    rotation: -26,
    topLeft: 'mint',
    bottomRight: 'bread',
    food: [
      scatterItems([BEANS.stewed, CARROT.dice, BEANS.stewed], { count: 70, margin: 55, elevationRange: [-17, -12] }),
      fillVessel(defineSauce('#dc8a30', '#c8601c', '#eeb050'), { elevation: -10 }),
      arrangeRow(RED_PEPPER.beanStuffed, { count: 2, from: [-262, 20], to: [88, -15], rotation: 90, ...DRIED_ROW }),
      arrangeRow(RED_PEPPER.beanStuffed, { count: 2, from: [-88, 15], to: [262, -20], rotation: -90, ...DRIED_ROW }),
      sprinkleItems(FLAKES.driedHerb, { count: 200, scale: 1.2 }),
    ],
  }),
  'imam-bayalda': createPlateScene({
    table: 'ochre',
    cloth: ['blueStripes', 'bottomLeft'],
    glaze: 'blueLaurel',
    rotation: 35,
    topRight: 'tomato',
    bottomRight: 'garlic',
    food: [
      placeItem(defineOilPool([600, 660]), { mode: 'drape' }),
      arrangeRow(AUBERGINE.stuffed, { count: 3, from: [10, -222], to: [10, 222], scale: 1.08, elevation: 14 }),
      arrangeRow(LEAVES.parsley, { count: 3, from: [40, -222], to: [90, 222], scale: 1.1 }),
      sprinkleItems(FLAKES.parsley, { count: 110, radius: 320, scale: 1.3 }),
    ],
  }),
};
