import { createBoardScene, createPanScene, createPlateScene } from '../layouts';
import { SIRENE } from '../parts/cheese';
import { BREAD } from '../parts/dough/bread';
import { PASTRY } from '../parts/dough/pastry';
import { defineCutPie } from '../parts/generic/portions';
import { SPRIGS } from '../parts/herbs';
import { WALNUT } from '../parts/nuts';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { SWEETS } from '../parts/sweets';
import { placeItem, placeItems, scatterItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const PASTRY_SCENES: ScenesByDishId = {
  banitsa: createPanScene({
    table: 'walnut',
    cloth: ['embroidered', 'bottomRight'],
    glaze: 'seasonedSteel',
    handle: 'loop',
    topLeft: 'yogurt',
    food: [
      placeItem(PASTRY.banitsa, { x: -16, y: 8, rotation: 20 }),
      scatterItems(PASTRY.flake, { count: 60, radius: 370, scaleRange: [0.3, 1.3] }),
      scatterItems(SIRENE.crumb, { count: 26, x: 175, y: 185, radius: 85, isClustered: true, scaleRange: [0.6, 2.4] }),
    ],
  }),
  patatnik: createPanScene({
    table: 'pine',
    cloth: ['redChecks', 'bottomLeft'],
    glaze: 'castIron',
    handle: 'long',
    topLeft: 'mint',
    food: [
      placeItem(defineCutPie(PASTRY.patatnik, 62), { x: -8, y: -14, rotation: 30, elevation: -8, scale: 1.02 }),
      scatterItems(SIRENE.crumb, { count: 34, x: -40, y: -60, radius: 130, isClustered: true, scaleRange: [0.7, 2] }),
      placeItem(SPRIGS.mint, { x: -40, y: -70, scale: 1.15 }),
    ],
  }),
  tikvenik: createPlateScene({
    table: 'smokedWood',
    cloth: ['mustard', 'topRight'],
    glaze: 'troyanGreen',
    rotation: -24,
    bottomLeft: 'walnuts',
    food: [
      placeItems(
        PASTRY.tikvenik,
        { elevation: 6, scale: 1.27 },
        [-258, 10, 94],
        [-88, -75, 91],
        [88, 70, 89],
        [258, -15, 86],
      ),
      placeItems(SWEETS.icingSugar, { mode: 'drape' }, [-250, -70, 0], [-88, -180, 0], [88, -20, 0], [250, -110, 0]),
      placeItems(WALNUT.half, {}, [-90, 270, 70], [95, -280, 110]),
    ],
  }),
  'postna-pitka': createBoardScene({
    table: 'greenStone',
    cloth: ['embroidered', 'bottomLeft'],
    board: 'round',
    topRight: 'honey',
    food: [placeItem(BREAD.pitka)],
  }),
  kozunak: createBoardScene({
    table: 'sageWood',
    cloth: ['embroidered', 'topLeft'],
    board: 'maple',
    rotation: -18,
    food: [
      placeItem(BREAD.kozunak, { y: -100, scale: 1.08 }),
      placeItems(BREAD.kozunakSlice, {}, [-160, 222, -6], [165, 225, 6]),
    ],
  }),
  mekitsi: createPlateScene({
    table: 'whiteWood',
    cloth: ['redStripes', 'topLeft'],
    glaze: 'cobalt',
    food: [
      placeItems(
        BREAD.mekitsa,
        { sink: 8, scale: 1.08 },
        [-150, -185, -30],
        [165, -150, 40],
        [-205, 105, 70],
        [0, -20, -15],
      ),
      placeItems(
        SWEETS.icingSugar,
        { mode: 'drape', scale: 1.15 },
        [-130, -215, 0],
        [190, -120, 0],
        [-210, 90, 0],
        [-30, -30, 0],
      ),
      placeItems(SIRENE.slab, {}, [-20, 290, 10], [15, 225, -12]),
      placeItem(SIDE_BOWLS.jam, { x: 235, y: 180, elevation: 6 }),
    ],
  }),
  'quiche-lorraine': createPlateScene({
    table: 'blueWood',
    cloth: ['yellowChecks', 'topRight'],
    glaze: 'white',
    bottomLeft: 'fork',
    food: [placeItem(defineCutPie(PASTRY.quiche, 75), { x: -14, y: -14, rotation: 18, elevation: 12, scale: 1.04 })],
  }),
};
