import { createBoardScene, createDeepPlateScene, createPanScene, createPlateScene } from '../layouts';
import { SIRENE } from '../parts/cheese';
import { CITRUS } from '../parts/fruit';
import { fillVessel } from '../parts/generic/coatings';
import { defineSauce } from '../parts/generic/surfaces';
import { FLAKES, LEAVES } from '../parts/herbs';
import { BEEF } from '../parts/meat/beef-and-lamb';
import { MINCE } from '../parts/meat/mince';
import { CHICKEN } from '../parts/meat/poultry';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { COURGETTE, CUCUMBER } from '../parts/vegetables/cucumbers';
import { FALAFEL } from '../parts/vegetables/legumes';
import { ONION } from '../parts/vegetables/onions';
import { RED_PEPPER } from '../parts/vegetables/peppers';
import { POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';
import { createBakingPaper } from '../tableware/baking-paper';

const PATTY_ARC = { radius: 230, startAngle: 112, sweep: 224 };

export const FRIED_SCENES: ScenesByDishId = {
  'parzheni-kyufteta': createPlateScene({
    table: 'tealWood',
    cloth: ['redStripes', 'bottomLeft'],
    glaze: 'enamel',
    topRight: 'bread',
    food: [
      arrangeRing(MINCE.friedPatty, { count: 4, radius: 238, startAngle: 120, sweep: 256, scale: 1.15, elevation: 10 }),
      arrangeRing(TOMATO.wedge, { count: 5, radius: 265, startAngle: 0, sweep: 92, rotation: 15, scale: 1.5, sink: 8 }),
      placeItem(MINCE.friedPatty, { scale: 1.2, elevation: 58 }),
      scatterItems(LEAVES.parsley, { count: 4, x: 110, y: 85, radius: 45, scale: 1.3 }),
      sprinkleItems(FLAKES.parsley, { count: 70, radius: 350, scale: 1.2 }),
    ],
  }),
  'pileshki-drobcheta': createPanScene({
    table: 'whiteWood',
    cloth: ['greenChecks', 'bottomLeft'],
    glaze: 'castIron',
    handle: 'long',
    topLeft: 'savory',
    bottomRight: 'bread',
    food: [
      fillVessel(defineSauce('#d07a24', '#b04a14', '#eca844')),
      scatterItems([ONION.fried, ONION.fried, TOMATO.dice], {
        count: 170,
        margin: 80,
        elevation: 0,
        tilt: 0.08,
        scale: 1.3,
      }),
      heapItems(CHICKEN.liver, { count: 30, radius: 335, height: 4, elevation: -4, tilt: 0.08, scale: 1.05 }),
      scatterItems([RED_PEPPER.strip, ONION.fried], { count: 26, margin: 100, sink: 5, tilt: 0.1 }),
      sprinkleItems(FLAKES.parsley, { count: 140, scale: 1.4 }),
      scatterItems(LEAVES.parsley, { count: 3, radius: 36, scale: 1.2 }),
    ],
  }),
  'pileshki-kriltsa': createBoardScene({
    table: 'slate',
    board: 'round',
    topLeft: 'redChilies',
    bottomRight: 'garlic',
    food: [
      placeItem(createBakingPaper, { rotation: 14, elevation: 2 }),
      arrangeRing([CHICKEN.drumette, CHICKEN.wingFlat], {
        count: 10,
        radius: 285,
        rotation: 22,
        scale: 1.1,
        elevation: 10,
      }),
      sprinkleItems(FLAKES.chili, { count: 160, radius: 360, innerRadius: 160, scale: 1.2 }),
      placeItem(SIDE_BOWLS.garlicDip, { scale: 1.15, elevation: 8 }),
    ],
  }),
  'pileshki-hapki': createPlateScene({
    table: 'pine',
    cloth: ['blueChecks', 'topRight'],
    glaze: 'celadon',
    bottomLeft: 'dill',
    food: [
      arrangeRing(CHICKEN.cornflakeStrip, {
        count: 7,
        x: 15,
        y: 25,
        radius: 255,
        startAngle: 110,
        sweep: 280,
        rotation: 14,
        scale: 1.15,
        elevation: 22,
      }),
      placeItem(SIDE_BOWLS.dillDip, { x: 165, y: 180, scale: 1.35, elevation: 26 }),
    ],
  }),
  'chushki-byurek': createPlateScene({
    table: 'walnut',
    cloth: ['embroidered', 'bottomRight'],
    glaze: 'troyanCream',
    rotation: 28,
    topLeft: 'redPepper',
    topRight: 'yogurt',
    food: [
      arrangeRow(RED_PEPPER.breaded, { count: 2, from: [30, -235], to: [75, -10], scale: 1.2, elevation: 14 }),
      placeItem(RED_PEPPER.cutBreaded, { x: -55, y: 215, scale: 1.12, elevation: 22 }),
      scatterItems(SIRENE.crumb, { count: 26, x: -290, y: 50, radius: 50, scale: 1.9, sink: 4 }),
      scatterItems(LEAVES.parsley, { count: 4, x: -280, y: -85, radius: 45, scale: 1.3 }),
      sprinkleItems(FLAKES.parsley, { count: 60, radius: 320, scale: 1.2 }),
    ],
  }),
  'parzheni-tikvichki': createPlateScene({
    table: 'blueWood',
    cloth: ['greenStripes', 'topLeft'],
    glaze: 'white',
    topRight: 'garlic',
    bottomLeft: 'dill',
    food: [
      arrangeRing(COURGETTE.fried, { count: 15, radius: 315, slope: [0, 0.12], scale: 1.45, elevation: 22 }),
      arrangeRing(COURGETTE.fried, { count: 10, radius: 195, slope: [0, 0.12], scale: 1.4, elevation: 44 }),
      placeItem(SIDE_BOWLS.dillDip, { scale: 1.15, elevation: 40 }),
      sprinkleItems(FLAKES.dill, { count: 130, radius: 370, scale: 1.3 }),
    ],
  }),
  'kartofeni-kyufteta': createPlateScene({
    table: 'marble',
    cloth: ['sage', 'bottomLeft'],
    glaze: 'troyanBlue',
    topLeft: 'potatoes',
    topRight: 'parsley',
    bottomRight: 'fork',
    food: [
      arrangeRing(POTATO.patty, { count: 4, ...PATTY_ARC, rotation: 20, scale: 1.2, sink: 25 }),
      arrangeRow(POTATO.pattyHalf, {
        count: 2,
        from: [95, 45],
        to: [185, 190],
        rotation: -18,
        scale: 1.2,
        elevation: 30,
      }),
      placeItem(SIDE_BOWLS.yogurt, { x: 260, y: -125, elevation: 30 }),
      scatterItems(LEAVES.parsley, { count: 3, x: -60, radius: 40, scale: 1.3 }),
      sprinkleItems(FLAKES.parsley, { count: 70, radius: 330, scale: 1.2 }),
    ],
  }),
  'parzheni-kartofi': createDeepPlateScene({
    table: 'smokedWood',
    cloth: ['blueChecks', 'bottomRight'],
    glaze: 'red',
    bottomRight: 'fork',
    food: [
      heapItems(POTATO.goldenFry, { count: 150, radius: 285, height: 60, elevation: 14, tilt: 0.12, scale: 1.45 }),
      scatterItems([SIRENE.grated, SIRENE.crumb], { count: 520, radius: 250, isClustered: true, sink: 4, scale: 1.2 }),
    ],
  }),
  falafel: createPlateScene({
    table: 'terracotta',
    cloth: ['blueStripes', 'topRight'],
    glaze: 'blueLaurel',
    bottomLeft: 'lemon',
    food: [
      arrangeRing(CUCUMBER.slice, { count: 5, radius: 295, startAngle: 205, sweep: 75, scale: 1.3, sink: 6 }),
      arrangeRing(TOMATO.wedge, { count: 4, radius: 285, startAngle: -4, sweep: 66, scale: 1.35, sink: 8 }),
      placeItem(SIDE_BOWLS.tahini, { x: 165, y: -200, scale: 1.15, elevation: 4 }),
      arrangeRing(FALAFEL.whole, {
        count: 5,
        x: -90,
        y: 80,
        radius: 168,
        startAngle: 90,
        sweep: 295,
        scale: 1.1,
        elevation: 6,
      }),
      arrangeRow(FALAFEL.half, { count: 2, from: [-80, 80], to: [82, 160], scale: 1.12, elevation: 24 }),
      sprinkleItems(FLAKES.parsley, { count: 70, radius: 340, scale: 1.2 }),
    ],
  }),
  'vienski-shnitsel': createPlateScene({
    table: 'greenStone',
    cloth: ['burgundy', 'topLeft'],
    glaze: 'goldRim',
    rotation: -20,
    bottomRight: 'fork',
    food: [
      arrangeRing(POTATO.boiled, {
        count: 5,
        y: -90,
        radius: 360,
        startAngle: 52,
        sweep: 95,
        scale: 1.35,
        elevation: 4,
      }),
      sprinkleItems(FLAKES.parsley, { count: 130, y: 240, radius: 270, aspect: 0.3, scale: 1.2 }),
      placeItem(BEEF.schnitzel, { y: -80, scale: 1.12, elevation: 30 }),
      placeItem(CITRUS.lemonSlice, { x: 20, y: -90, scale: 1.45 }),
      scatterItems(LEAVES.parsley, { count: 2, x: 105, y: -45, radius: 26, scale: 1.3 }),
    ],
  }),
};
