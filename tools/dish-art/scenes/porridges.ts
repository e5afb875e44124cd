import { createBakingDishScene, createBowlScene } from '../layouts';
import { SIRENE } from '../parts/cheese';
import { DRIED_FRUIT, FRUIT } from '../parts/fruit';
import {
  defineDollop,
  defineDrizzle,
  definePowderLines,
  defineSpiral,
  defineZigzag,
  drapeSauce,
  fillVessel,
} from '../parts/generic/coatings';
import { overrideMaterial } from '../parts/generic/modifiers';
import { defineBroth, defineCream } from '../parts/generic/surfaces';
import { GRAINS, RICE } from '../parts/grains';
import { CINNAMON, FLAKES } from '../parts/herbs';
import { WALNUT } from '../parts/nuts';
import { PUREES, SAUCES } from '../parts/sauces';
import { arrangeRing, arrangeRow, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const OSHAV_FRUIT = [DRIED_FRUIT.apple, DRIED_FRUIT.prune, DRIED_FRUIT.pear, DRIED_FRUIT.apricot];
const STONE_FRUIT = [DRIED_FRUIT.prune, DRIED_FRUIT.apricot];

export const PORRIDGE_SCENES: ScenesByDishId = {
  kachamak: createBakingDishScene({
    table: 'smokedWood',
    cloth: ['embroidered', 'bottomLeft'],
    glaze: 'troyanBrown',
    shape: 'round',
    topRight: 'paprika',
    bottomLeft: 'woodenSpoon',
    food: [
      fillVessel(defineBroth('#dc841c', '#b8500e', '#f0b038'), { absorptionDepth: 2 }),
      placeItem(defineDollop({ ...PUREES.polenta, thickness: 50, bevel: 120, reliefDepth: 20 }, 375), { elevation: 0 }),
      drapeSauce('#d4560c', [260, 260], 0.6),
      placeItem(defineDrizzle('#c8480a', 320, 12, 0.6), { mode: 'drape' }),
      scatterItems(SIRENE.crumb, { count: 260, radius: 270, isClustered: true, sink: 4, scaleRange: [0.8, 3.2] }),
      sprinkleItems(FLAKES.chili, { count: 200, radius: 300, scale: 0.7 }),
    ],
  }),
  'ovesena-kasha': createBowlScene({
    table: 'whiteWood',
    cloth: ['mustard', 'bottomRight'],
    glaze: 'teal',
    topLeft: 'honey',
    bottomRight: 'spoon',
    food: [
      scatterItems(GRAINS.oat, { count: 650, margin: 35, elevationRange: [-6, 2] }),
      fillVessel(defineCream('#ecdab4', '#dfc696')),
      placeItem(definePowderLines(CINNAMON.powderColor, 220, 1), { x: 215, y: 60, rotation: 105, mode: 'drape' }),
      arrangeRing(FRUIT.banana, { count: 7, radius: 235, startAngle: 118, sweep: 175, sink: 3, scale: 1.3 }),
      scatterItems(FRUIT.blueberry, { count: 22, x: -50, y: 5, radius: 62, aspect: 3, sink: 14, scale: 1.1 }),
      arrangeRow(WALNUT.half, { count: 6, from: [135, -220], to: [60, 240], rotation: 30, scale: 1.25 }),
      placeItem(defineZigzag('#e9a01c', [440, 170], 4, 12), { x: 170, y: 30, rotation: 100, mode: 'drape' }),
    ],
  }),
  'mlyako-s-oriz': [
    ...createBowlScene({
      table: 'rose',
      cloth: ['blueStripes', 'bottomLeft'],
      glaze: 'cobalt',
      bottomLeft: 'spoon',
      food: [
        scatterItems(RICE.white, { count: 750, margin: 35, elevationRange: [-7, 2], scale: 1.45 }),
        fillVessel(defineCream('#f3e5c4', '#ead6aa')),
        arrangeRing(definePowderLines(CINNAMON.powderColor, 295, 3), {
          count: 2,
          radius: 0,
          startAngle: 40,
          sweep: 180,
          mode: 'drape',
        }),
      ],
    }),
    arrangeRow(CINNAMON.stick, { count: 2, from: [365, -375], to: [410, -405], rotation: 45, scale: 0.9 }),
  ],
  oshav: createBowlScene({
    table: 'greenStone',
    cloth: ['embroidered', 'topRight'],
    glaze: 'troyanCream',
    topLeft: 'walnuts',
    bottomRight: 'woodenSpoon',
    food: [
      scatterItems([DRIED_FRUIT.prune, DRIED_FRUIT.apricot, DRIED_FRUIT.apple], {
        count: 16,
        radius: 270,
        elevation: -30,
        tilt: 0.1,
        scale: 1.2,
      }),
      arrangeRing(OSHAV_FRUIT, { count: 12, radius: 245, rotation: 35, elevation: -8, scale: 1.22 }),
      arrangeRing(STONE_FRUIT, { count: 4, radius: 100, rotation: 60, elevation: -10, scale: 1.3 }),
      fillVessel(defineBroth('#a85410', '#702a08', '#c4741a'), { absorptionDepth: 18 }),
      drapeSauce('#c4701a', [330, 330], 0.25),
      placeItem(CINNAMON.stick, { rotation: -42, scale: 1.15 }),
    ],
  }),
  'kiselo-mlyako': createBowlScene({
    table: 'blueWood',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'dottedClay',
    topRight: 'honey',
    bottomLeft: 'walnuts',
    bottomRight: 'woodenSpoon',
    food: [
      fillVessel(SAUCES.yogurt, { absorptionDepth: 1 }),
      placeItem(defineDollop({ ...SAUCES.yogurt, thickness: 34, reliefDepth: 18 }, 310), { elevation: -10 }),
      placeItem(overrideMaterial(defineSpiral('#f4b024', 280, 2.7, 34), { thickness: 6, edge: ['#d8820c', 9, 0.8] }), {
        mode: 'drape',
      }),
      scatterItems(WALNUT.crumb, { count: 45, radius: 260, scaleRange: [0.7, 1.9] }),
      arrangeRing(WALNUT.half, { count: 5, radius: 100, rotation: 25, sink: 4, scale: 1.35 }),
    ],
  }),
};
