import { createDeepPlateScene, createPanScene, createPlateScene, createPotScene } from '../layouts';
import { KASHKAVAL, SIRENE } from '../parts/cheese';
import { EGGS } from '../parts/eggs';
import { defineDrizzle, definePool, fillVessel } from '../parts/generic/coatings';
import { CRUSTS, defineBroth, defineSauce } from '../parts/generic/surfaces';
import { FLAKES, LEAVES } from '../parts/herbs';
import { DROPS, SAUCES } from '../parts/sauces';
import { ONION, SPRING_ONION } from '../parts/vegetables/onions';
import { CHILI, RED_PEPPER } from '../parts/vegetables/peppers';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const EGG_SCENES: ScenesByDishId = {
  shakshuka: createPanScene({
    table: 'marble',
    cloth: ['blueStripes', 'bottomLeft'],
    glaze: 'castIron',
    handle: 'long',
    topLeft: 'parsley',
    bottomRight: 'bread',
    food: [
      scatterItems([TOMATO.dice, RED_PEPPER.strip, TOMATO.dice, ONION.fried], {
        count: 190,
        margin: 65,
        elevationRange: [-9, -2],
        tilt: 0.08,
      }),
      fillVessel(SAUCES.tomato),
      arrangeRing(EGGS.baked, { count: 4, radius: 205, startAngle: 20, scale: 1.2 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 240, scale: 1.2 }),
      scatterItems(LEAVES.parsley, { count: 3, radius: 36, scale: 1.1 }),
      arrangeRing(LEAVES.parsley, { count: 4, radius: 310, startAngle: 65, rotation: 50 }),
    ],
  }),
  'mish-mash': createPanScene({
    table: 'sageWood',
    cloth: ['embroidered', 'bottomRight'],
    glaze: 'seasonedSteel',
    handle: 'loop',
    topLeft: 'tomato',
    bottomRight: 'bread',
    food: [
      placeItem(definePool(defineSauce('#ee8a28', '#dc5418', '#fbc858'), [720, 700]), { mode: 'drape' }),
      heapItems(EGGS.tomatoCurd, { count: 90, radius: 320, height: 30, elevation: -16, tilt: 0.35, scale: 2.8 }),
      scatterItems([RED_PEPPER.stewed, RED_PEPPER.stewed, TOMATO.dice], {
        count: 84,
        radius: 335,
        sink: 14,
        scale: 1.4,
      }),
      scatterItems(EGGS.tomatoCurd, { count: 34, radius: 310, sink: 10, scale: 1.7 }),
      scatterItems(SIRENE.crumb, { count: 90, radius: 310, isClustered: true, sink: 5, scaleRange: [0.9, 2.6] }),
      sprinkleItems(FLAKES.parsley, { count: 130, radius: 340, scale: 1.5 }),
      scatterItems(LEAVES.parsley, { count: 3, radius: 40, scale: 1.3 }),
    ],
  }),
  'sirene-po-shopski': createPotScene({
    table: 'pine',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'troyanBrown',
    topLeft: 'paprika',
    bottomRight: 'bread',
    food: [
      fillVessel({ ...CRUSTS.cheese, color: '#fbeec4', edge: ['#b8500e', 70, 0.9] }),
      scatterItems(SIRENE.baked, { count: 26, margin: 85, elevationRange: [-24, -14], tilt: 0.08 }),
      arrangeRing(TOMATO.slice, { count: 3, radius: 228, startAngle: 150, sweep: 250, scale: 1.25, sink: 8 }),
      arrangeRing(RED_PEPPER.roastedStrip, {
        count: 4,
        radius: 255,
        startAngle: 108,
        sweep: 336,
        rotation: 15,
        sink: 2,
      }),
      placeItem(EGGS.baked, { scale: 1.65 }),
      placeItem(CHILI.green, { x: 115, y: 185, rotation: -28, scale: 1.35 }),
      sprinkleItems([FLAKES.chili, FLAKES.driedHerb, FLAKES.chili], { count: 260 }),
    ],
  }),
  'yaytsa-po-panagyurski': createDeepPlateScene({
    table: 'oak',
    cloth: ['redStripes', 'bottomLeft'],
    glaze: 'troyanBlue',
    topRight: 'bread',
    bottomRight: 'garlic',
    food: [
      fillVessel(SAUCES.yogurt, { absorptionDepth: 1 }),
      placeItem(defineDrizzle('#ee7410', 300, 16, 0.95), { mode: 'drape' }),
      scatterItems(SIRENE.crumb, { count: 80, radius: 310, innerRadius: 215, scale: 1.9, sink: 2 }),
      arrangeRing(definePool(defineBroth('#d03406', '#e86810', '#c02806'), [330, 370], 0.22), {
        count: 2,
        radius: 135,
        startAngle: -25,
        mode: 'drape',
      }),
      arrangeRing(EGGS.poached, { count: 2, radius: 135, startAngle: -25, rotation: 80, scale: 1.35, elevation: 8 }),
      placeItem(EGGS.runnyYolk, { x: 125, y: -40, rotation: 85, scale: 1.25, mode: 'drape' }),
      placeItem(defineDrizzle('#cc3006', 215, 9, 0.95), { x: -30, mode: 'drape' }),
      sprinkleItems([FLAKES.chili, FLAKES.chili, DROPS.paprikaOil], { count: 170, radius: 290 }),
    ],
  }),
  omlet: createPlateScene({
    table: 'whiteWood',
    cloth: ['yellowChecks', 'topLeft'],
    glaze: 'teal',
    rotation: -22,
    bottomRight: 'fork',
    food: [
      placeItem(EGGS.omelette, { y: -62, scale: 1.06, elevation: 4 }),
      arrangeRing(KASHKAVAL.melted, {
        count: 7,
        y: -190,
        radius: 300,
        startAngle: 38,
        sweep: 122,
        rotation: 90,
        mode: 'drape',
      }),
      placeItem(EGGS.omelette, { y: -92, scale: 1.02, elevation: 38 }),
      scatterItems(KASHKAVAL.grated, { count: 30, y: -90, radius: 150, aspect: 0.4, tilt: 0.05 }),
      arrangeRing(TOMATO.cherryHalf, { count: 5, radius: 285, startAngle: 42, sweep: 120, scale: 1.45, sink: 4 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 110, y: -60, radius: 290, aspect: 0.5, scale: 1.3 }),
      scatterItems(LEAVES.parsley, { count: 3, y: -100, radius: 36, scale: 1.3 }),
    ],
  }),
  'yaytsa-benedikt': createPlateScene({
    table: 'rose',
    cloth: ['charcoal', 'topRight'],
    glaze: 'celadon',
    topLeft: 'lemon',
    bottomRight: 'fork',
    food: [
      arrangeRow(EGGS.benedict, { count: 2, from: [-172, 92], to: [168, -108], rotation: 35, scale: 1.17 }),
      sprinkleItems(SPRING_ONION.ring, { count: 40, radius: 350, innerRadius: 200, scale: 0.55 }),
    ],
  }),
};
