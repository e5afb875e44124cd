import { createBakingDishScene, createPlateScene } from '../layouts';
import { BAKES } from '../parts/bakes';
import { CREPES } from '../parts/dough/flatbreads';
import { PASTRY } from '../parts/dough/pastry';
import { FRUIT } from '../parts/fruit';
import { defineDollop, defineDusting, definePool, defineZigzag, fillVessel } from '../parts/generic/coatings';
import { defineBroth } from '../parts/generic/surfaces';
import { WALNUT } from '../parts/nuts';
import { SAUCES } from '../parts/sauces';
import { SWEETS } from '../parts/sweets';
import { arrangeRing, arrangeRow, placeItem, placeItems, scatterItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const DESSERT_SCENES: ScenesByDishId = {
  palachinki: createPlateScene({
    table: 'tealWood',
    cloth: ['redStripes', 'bottomLeft'],
    glaze: 'blueLaurel',
    rotation: -28,
    topRight: 'jam',
    bottomRight: 'walnuts',
    food: [
      placeItems(CREPES.open, { sink: 1 }, [14, 16, 0], [-14, 6, 70], [0, -12, 150]),
      placeItems(CREPES.rolled, { elevation: 44, scale: 1.06 }, [10, -140, -2], [-15, 0, 0], [15, 140, 2]),
      placeItem(defineZigzag('#96102c', [400, 380], 3, 14), { rotation: 6, mode: 'drape' }),
      placeItem(defineDollop(SAUCES.jam, 62), { y: -280, sink: 3 }),
      scatterItems(WALNUT.crumb, { count: 46, radius: 170, isClustered: true, scale: 1.5 }),
      placeItems(WALNUT.half, {}, [-50, 285, 70], [45, 280, 10]),
    ],
  }),
  baklava: createBakingDishScene({
    table: 'greenStone',
    cloth: ['burgundy', 'bottomLeft'],
    glaze: 'steel',
    shape: 'rectangle',
    rotation: -12,
    topLeft: 'walnuts',
    bottomRight: 'lemon',
    food: [fillVessel(defineBroth('#9c5212', '#7a3a0c', '#c07420'), { elevation: -6 }), placeItem(PASTRY.baklava)],
  }),
  'krem-karamel': createPlateScene({
    table: 'sageWood',
    cloth: ['blueChecks', 'topLeft'],
    glaze: 'goldRim',
    bottomRight: 'spoon',
    food: [
      placeItem(definePool(SAUCES.caramel, [700, 620], 0.08), { y: 35, mode: 'drape' }),
      placeItem(SWEETS.cremeCaramel, { y: -15, scale: 1.2 }),
    ],
  }),
  'makaroni-na-furna': createPlateScene({
    table: 'whiteWood',
    cloth: ['blueStripes', 'bottomRight'],
    glaze: 'cobalt',
    bottomLeft: 'spoon',
    food: [
      placeItem(BAKES.macaroni, { y: -105, scale: 1.25 }),
      placeItem(SWEETS.icingSugar, { y: -100, mode: 'drape' }),
    ],
  }),
  tiramisu: createPlateScene({
    table: 'rose',
    cloth: ['charcoal', 'topRight'],
    glaze: 'teal',
    bottomRight: 'spoon',
    food: [
      placeItem(defineDusting('#5c3016', 130), { x: -230, y: 170, mode: 'drape' }),
      placeItem(SWEETS.ladyfinger, { x: 175, y: 275, rotation: -28 }),
      placeItem(SWEETS.tiramisu, { y: -25, scale: 1.08 }),
    ],
  }),
  'shokoladovo-sufle': createPlateScene({
    table: 'plumStone',
    glaze: 'white',
    bottomLeft: 'spoon',
    food: [
      placeItem(SWEETS.lavaCake, { y: -60, scale: 1.14 }),
      arrangeRow(FRUIT.raspberry, { count: 2, from: [-40, -175], to: [45, -160], elevation: 82, scale: 1.15 }),
      placeItems(FRUIT.raspberry, { elevation: 8, scale: 1.15 }, [-305, 100, 0], [-265, 195, 70], [315, 70, 140]),
    ],
  }),
  'byala-halva': createPlateScene({
    table: 'oak',
    cloth: ['embroidered', 'bottomLeft'],
    glaze: 'troyanBlue',
    topLeft: 'walnuts',
    food: [
      arrangeRing(SWEETS.halva, { count: 6, radius: 250, rotation: 65, scale: 1.02 }),
      arrangeRing(WALNUT.half, { count: 3, radius: 325, startAngle: 30 }),
      placeItem(SWEETS.halva, { rotation: 12, scale: 1.25 }),
      placeItem(SWEETS.halvaThread, { rotation: 12, mode: 'drape' }),
    ],
  }),
};
