import { createBoardScene, createDeepPlateScene, createPanScene, createPlateScene } from '../layouts';
import { SIRENE } from '../parts/cheese';
import { FLATBREAD } from '../parts/dough/flatbreads';
import { CITRUS } from '../parts/fruit';
import { defineDollop, defineOilPool, definePool, fillVessel } from '../parts/generic/coatings';
import { defineStrip } from '../parts/generic/pieces';
import { defineBroth, defineCream } from '../parts/generic/surfaces';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { BEEF } from '../parts/meat/beef-and-lamb';
import { MINCE } from '../parts/meat/mince';
import { defineRibRack, PORK } from '../parts/meat/pork';
import { CHICKEN, DUCK } from '../parts/meat/poultry';
import { BROTHS, SAUCES } from '../parts/sauces';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { CABBAGE } from '../parts/vegetables/cabbages';
import { COURGETTE } from '../parts/vegetables/cucumbers';
import { MUSHROOM } from '../parts/vegetables/mushrooms';
import { GARLIC, ONION, RED_ONION } from '../parts/vegetables/onions';
import { GREEN_PEPPER, RED_PEPPER } from '../parts/vegetables/peppers';
import { CARROT, POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const FRIES_AREA = { x: 30, y: -215, radius: 180, aspect: 0.5, height: 14 };
const SACH_VEGETABLES = [MUSHROOM.browned, RED_PEPPER.strip, ONION.arc];
const RIBEYE_ROW = { count: 3, from: [20, -50], to: [190, -45] } as const;
const RIBEYE_END_ROW = { count: 2, from: [275, -35], to: [350, -20] } as const;
const DUCK_ARC = { y: 330, radius: 430, startAngle: 233, sweep: 86 };

export const GRILL_SCENES: ScenesByDishId = {
  kebapcheta: createPlateScene({
    table: 'oak',
    cloth: ['redChecks', 'topLeft'],
    glaze: 'tavern',
    food: [
      heapItems(POTATO.fry, { count: 50, ...FRIES_AREA, elevation: 8, rotationRange: 65, tilt: 0.1, scale: 1.2 }),
      scatterItems(SIRENE.crumb, { count: 200, x: 50, y: -225, radius: 115, aspect: 0.6, isClustered: true, sink: 2 }),
      arrangeRow(MINCE.kebapche, { count: 3, from: [-135, 32], to: [-64, 244], rotation: -9, elevation: 18 }),
      placeItem(defineDollop(SAUCES.lyutenitsa, 118), { x: 262, y: 60, elevation: 6 }),
      scatterItems(RED_ONION.ring, { count: 6, x: 245, y: 240, radius: 42, tilt: 0.1, sink: 3 }),
      scatterItems(LEAVES.parsley, { count: 5, x: -285, y: -125, radius: 52, scale: 1.35 }),
      placeItem(LEAVES.parsley, { x: 262, y: 55, rotation: -60 }),
      sprinkleItems(FLAKES.parsley, { count: 60, radius: 310 }),
    ],
  }),
  'pileshki-sach': createPanScene({
    table: 'oak',
    cloth: ['embroidered', 'bottomRight'],
    glaze: 'castIron',
    handle: 'loop',
    topLeft: 'savory',
    food: [
      scatterItems([ONION.arc, RED_PEPPER.strip, ONION.fried], {
        count: 130,
        radius: 345,
        elevation: -10,
        tilt: 0.05,
        scale: 1.2,
      }),
      arrangeRing(COURGETTE.grilled, { count: 10, radius: 325, scale: 1.2, sink: 8 }),
      scatterItems(CHICKEN.seared, { count: 32, radius: 300, scale: 1.15, tilt: 0.1, sink: 18 }),
      scatterItems(SACH_VEGETABLES, { count: 21, radius: 330, scale: 1.1, tilt: 0.1, sink: 6 }),
      sprinkleItems([FLAKES.driedHerb, FLAKES.blackPepper], { count: 260 }),
    ],
  }),
  'kyufteta-na-skara': createPlateScene({
    table: 'smokedWood',
    cloth: ['greenChecks', 'topRight'],
    glaze: 'troyanCream',
    bottomLeft: 'greenChili',
    food: [
      placeItem(SIDE_BOWLS.beanSalad, { x: 210, y: 150, scale: 1.35, elevation: 4 }),
      placeItem(defineDollop(SAUCES.lyutenitsa, 112), { x: -40, y: 255, elevation: 6 }),
      arrangeRing(MINCE.grilledPatty, {
        count: 3,
        x: 30,
        y: 60,
        radius: 262,
        startAngle: 178,
        sweep: 186,
        slope: [0, -0.16],
        scale: 1.22,
        elevation: 30,
      }),
      scatterItems(LEAVES.parsley, { count: 4, y: 55, radius: 40, scale: 1.3 }),
      sprinkleItems(FLAKES.parsley, { count: 50, radius: 330 }),
    ],
  }),
  'svinska-parzhola': createPlateScene({
    table: 'sageWood',
    cloth: ['redChecks', 'bottomLeft'],
    glaze: 'white',
    rotation: -20,
    topLeft: 'paprika',
    bottomRight: 'fork',
    food: [
      placeItem(defineOilPool([690, 500]), { y: -70, mode: 'drape' }),
      arrangeRow(GREEN_PEPPER.grilled, { count: 2, from: [-90, 195], to: [-10, 290], sink: 10 }),
      placeItem(PORK.neckSteak, { y: -100, scale: 1.3, elevation: 20 }),
      placeItem(CITRUS.lemonWedge, { x: 250, y: 160, rotation: -35, scale: 1.4 }),
      sprinkleItems([FLAKES.driedHerb, FLAKES.blackPepper], {
        count: 260,
        y: -90,
        radius: 300,
        aspect: 0.6,
        scale: 1.3,
      }),
    ],
  }),
  'pileshki-shishcheta': createBoardScene({
    table: 'pine',
    cloth: ['greenStripes', 'bottomRight'],
    board: 'slate',
    rotation: -24,
    topLeft: 'lemon',
    bottomRight: 'onionRings',
    food: [
      arrangeRow(CHICKEN.skewer, { count: 4, from: [-15, -235], to: [15, 235], scale: 1.12 }),
      sprinkleItems([FLAKES.driedHerb, FLAKES.blackPepper], { count: 320, margin: 60, scale: 1.2 }),
    ],
  }),
  pleskavitsa: createBoardScene({
    table: 'navyStone',
    cloth: ['redChecks', 'topRight'],
    board: 'round',
    bottomLeft: 'redChilies',
    food: [
      placeItem(FLATBREAD.plain, { x: -35, y: -40, elevation: 0 }),
      placeItem(MINCE.pleskavitsa, { x: -40, y: -45, elevation: 26 }),
      placeItem(defineDollop(SAUCES.ajvar, 112), { x: 285, y: 130, elevation: 26 }),
      heapItems(ONION.dice, { count: 90, x: 120, y: 300, radius: 85, height: 20, elevation: 24, scale: 1.15 }),
      arrangeRow(ONION.ring, { count: 4, from: [-150, 335], to: [10, 345], sink: 2 }),
      placeItem(defineDollop(defineCream('#fdf6de', '#f4e4b4'), 84), { x: -40, y: -55, sink: 2 }),
      sprinkleItems(FLAKES.chili, { count: 110, radius: 370, scale: 1.2 }),
    ],
  }),
  'svinski-rebra': createBoardScene({
    table: 'tealWood',
    cloth: ['redStripes', 'topLeft'],
    board: 'maple',
    rotation: -18,
    bottomRight: 'paprika',
    food: [
      placeItem(definePool(SAUCES.wine, [640, 300]), { y: -40, mode: 'drape' }),
      placeItem(defineRibRack(8), { y: -85, scale: 1.05 }),
      arrangeRow(defineRibRack(1), { count: 2, from: [-190, 160], to: [-130, 265], rotation: -86, scale: 0.95 }),
      placeItem(definePool(SAUCES.yogurt, [260, 170]), { x: 235, y: 215, mode: 'drape' }),
      heapItems([CABBAGE.strip, CABBAGE.strip, CABBAGE.strip, CARROT.strip], {
        count: 170,
        x: 235,
        y: 215,
        radius: 125,
        aspect: 0.6,
        height: 20,
        elevation: 14,
        scale: 0.9,
      }),
    ],
  }),
  'ribay-stek': createBoardScene({
    table: 'slate',
    cloth: ['charcoal', 'bottomLeft'],
    board: 'maple',
    rotation: -16,
    bottomRight: 'fork',
    food: [
      placeItem(definePool(BROTHS.brown, [560, 340]), { x: 70, y: -25, mode: 'drape' }),
      placeItem(BEEF.halfRibeye, { x: -100, y: -50, scale: 1.15, elevation: 10 }),
      arrangeRow(BEEF.ribeyeSlice, { ...RIBEYE_ROW, rotation: 96, slope: [0.2, 0], scale: 1.12, elevation: 24 }),
      arrangeRow(BEEF.ribeyeSlice, { ...RIBEYE_END_ROW, rotation: 102, slope: [0.2, 0], scale: 0.92, elevation: 20 }),
      arrangeRow(TOMATO.whole, { count: 3, from: [110, 250], to: [330, 230], scale: 0.72, elevation: 0 }),
      arrangeRow(GARLIC.clove, { count: 3, from: [-330, 240], to: [-150, 265], rotation: -30, scale: 1.2 }),
      arrangeRow(SPRIGS.rosemary, { count: 2, from: [-220, -50], to: [-60, 215], rotation: -30, scale: 1.25 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.salt], { count: 190, radius: 380, aspect: 0.6 }),
    ],
  }),
  'pateshko-magre': createPlateScene({
    table: 'plumStone',
    cloth: ['mustard', 'bottomLeft'],
    glaze: 'goldRim',
    topRight: 'honey',
    bottomRight: 'fork',
    food: [
      placeItem(definePool(defineBroth('#c8680e', '#b0500a', '#e8961c'), [620, 470], 0.1), { y: 15, mode: 'drape' }),
      arrangeRing(DUCK.slice, { count: 7, ...DUCK_ARC, slope: [0, -0.2], scale: 1.18, elevation: 28 }),
      arrangeRing(CITRUS.orangeSegment, {
        count: 5,
        y: -40,
        radius: 275,
        startAngle: 50,
        sweep: 100,
        rotation: 20,
        scale: 1.25,
        sink: 4,
      }),
      sprinkleItems(defineStrip([44, 6], ['#f88c10']), { count: 18, radius: 230, aspect: 0.7 }),
      sprinkleItems(FLAKES.blackPepper, { count: 110, radius: 320 }),
    ],
  }),
  'bon-file-s-gabi': createDeepPlateScene({
    table: 'whiteWood',
    cloth: ['sage', 'topRight'],
    glaze: 'charcoal',
    topLeft: 'mushrooms',
    bottomRight: 'fork',
    food: [
      fillVessel(SAUCES.mushroom, { absorptionDepth: 2 }),
      scatterItems(MUSHROOM.browned, { count: 22, radius: 300, innerRadius: 220, elevation: -3, tilt: 0.08 }),
      arrangeRing(PORK.medallion, { count: 4, radius: 178, startAngle: 25, scale: 1.2, elevation: 0 }),
      placeItem(definePool(SAUCES.mushroom, [250, 240], 0.2), { mode: 'drape' }),
      scatterItems(MUSHROOM.browned, { count: 4, radius: 70, scale: 1.15, tilt: 0.1, sink: 3 }),
      arrangeRing(SPRIGS.thyme, { count: 2, radius: 190, startAngle: -60, rotation: 70 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.driedHerb], { count: 170 }),
    ],
  }),
};
