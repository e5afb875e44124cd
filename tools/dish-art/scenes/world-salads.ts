import { createBowlScene, createDeepPlateScene, createPlateScene } from '../layouts';
import { CHEESES, MOZZARELLA, PARMESAN } from '../parts/cheese';
import { BREAD } from '../parts/dough/bread';
import { FLATBREAD } from '../parts/dough/flatbreads';
import { EGGS } from '../parts/eggs';
import { CITRUS, FRUIT } from '../parts/fruit';
import { defineDollop, definePool, definePowderLines, defineZigzag, drapeSauce } from '../parts/generic/coatings';
import { addSauceCoat } from '../parts/generic/modifiers';
import { defineMound } from '../parts/generic/pieces';
import { GRAINS } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { CHICKEN } from '../parts/meat/poultry';
import { WALNUT } from '../parts/nuts';
import { DROPS, PUREES, SAUCES } from '../parts/sauces';
import { FISH_PIECES } from '../parts/seafood/fish-pieces';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { GREENS } from '../parts/vegetables/greens';
import { BEANS, PULSES } from '../parts/vegetables/legumes';
import { RED_ONION } from '../parts/vegetables/onions';
import { GREEN_PEPPER } from '../parts/vegetables/peppers';
import { BEET, POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const AVOCADO_ARC = { x: -45, y: 95, radius: 140, startAngle: -120, sweep: 115 };
const FLATBREAD_ARC = { radius: 215, startAngle: -5, sweep: 120 };
const GREEN_BEAN_AREA = { x: -205, y: -130, radius: 115, rotation: -55, rotationRange: 18 };

export const WORLD_SALAD_SCENES: ScenesByDishId = {
  'gratska-salata': createDeepPlateScene({
    table: 'blueWood',
    cloth: ['blueStripes', 'bottomRight'],
    glaze: 'blueMeander',
    topLeft: 'olives',
    bottomRight: 'fork',
    food: [
      heapItems([TOMATO.wedge, CUCUMBER.slice, TOMATO.wedge], {
        count: 66,
        radius: 295,
        height: 20,
        elevation: -10,
        scale: 1.3,
      }),
      arrangeRing([GREEN_PEPPER.ring, RED_ONION.ring], { count: 8, radius: 235, sink: 3, scale: 1.25 }),
      arrangeRing(FRUIT.olive, { count: 7, radius: 255, startAngle: 20, rotation: 50, sink: 8, scale: 1.15 }),
      placeItem(CHEESES.feta, { rotation: -18, scale: 1.08 }),
      drapeSauce('#e2c02a', [140, 100], 0.45),
      sprinkleItems(FLAKES.driedHerb, { count: 240, radius: 210, isClustered: true, scale: 1.4 }),
    ],
  }),
  'salata-tsezar': createDeepPlateScene({
    table: 'slate',
    cloth: ['greenStripes', 'bottomLeft'],
    glaze: 'white',
    topRight: 'lemon',
    bottomLeft: 'fork',
    food: [
      heapItems(GREENS.lettuce, { count: 44, radius: 285, height: 14, elevation: 4, tilt: 0.15, scale: 1.1 }),
      placeItem(defineZigzag('#fbf0d0', [470, 440], 5, 20), { rotation: -60, mode: 'drape' }),
      arrangeRow(CHICKEN.grilled, { count: 5, from: [-145, -85], to: [145, 85], rotation: -60, elevation: 80 }),
      scatterItems([BREAD.crouton, PARMESAN.shaving], {
        count: 26,
        radius: 320,
        innerRadius: 235,
        sink: 3,
        scale: 1.25,
      }),
      sprinkleItems([PARMESAN.crumb, FLAKES.blackPepper], { count: 180, radius: 290 }),
    ],
  }),
  caprese: createPlateScene({
    table: 'marble',
    cloth: ['redChecks', 'topRight'],
    glaze: 'charcoal',
    topLeft: 'basil',
    bottomRight: 'tomato',
    food: [
      arrangeRing([TOMATO.slice, MOZZARELLA.slice], {
        count: 14,
        radius: 250,
        elevation: 22,
        slope: [0, -0.17],
        scale: 1.35,
      }),
      arrangeRing(LEAVES.basil, { count: 7, radius: 255, startAngle: 5, rotation: 20, scale: 1.2 }),
      placeItem(SPRIGS.basil, { scale: 1.45 }),
      sprinkleItems([DROPS.oliveOil, DROPS.balsamic], { count: 60, radius: 335, innerRadius: 170, scale: 1.15 }),
      sprinkleItems(FLAKES.blackPepper, { count: 180, radius: 340, innerRadius: 160 }),
    ],
  }),
  'salata-s-kinoa': createBowlScene({
    table: 'whiteWood',
    cloth: ['sage', 'topLeft'],
    glaze: 'red',
    topRight: 'lemon',
    bottomLeft: 'fork',
    food: [
      placeItem(defineMound(GRAINS.quinoa, '#d8bc80', [345, 345], 30), { elevation: 0 }),
      scatterItems([PULSES.chickpea, CUCUMBER.chunk], {
        count: 64,
        radius: 310,
        innerRadius: 120,
        sink: 7,
        scale: 1.2,
      }),
      arrangeRing(TOMATO.cherryHalf, { count: 9, radius: 255, sink: 14, scale: 1.3 }),
      arrangeRing(FRUIT.avocado, { count: 6, ...AVOCADO_ARC, sink: 10, scale: 1.5 }),
    ],
  }),
  tabule: createDeepPlateScene({
    table: 'terracotta',
    cloth: ['blueStripes', 'topRight'],
    glaze: 'blueLaurel',
    topLeft: 'mint',
    bottomRight: 'lemon',
    food: [
      placeItem(defineMound(LEAVES.choppedParsley, '#245416', [325, 325], 55), { elevation: -4 }),
      scatterItems(GRAINS.bulgur, { count: 750, radius: 325, scale: 1.2 }),
      scatterItems(TOMATO.dice, { count: 80, radius: 310, sink: 5 }),
      arrangeRing(CITRUS.lemonWedge, { count: 2, radius: 275, startAngle: 115, sweep: 70, rotation: -70, scale: 1.25 }),
      placeItem(SPRIGS.mint, { scale: 1.25 }),
    ],
  }),
  'salata-nisoaz': createPlateScene({
    table: 'tealWood',
    cloth: ['yellowChecks', 'bottomLeft'],
    glaze: 'oliveLaurel',
    topRight: 'olives',
    bottomLeft: 'fork',
    food: [
      scatterItems(BEANS.green, { count: 34, ...GREEN_BEAN_AREA, sink: 8, tilt: 0.08, scale: 1.35 }),
      scatterItems(POTATO.boiled, { count: 9, x: 262, y: 15, radius: 80, aspect: 1.9, sink: 14, scale: 1.1 }),
      heapItems(TOMATO.cherryHalf, { count: 11, x: 85, y: -240, radius: 135, aspect: 0.65, height: 14, scale: 1.3 }),
      heapItems(FRUIT.olive, { count: 12, x: -255, y: 115, radius: 80, height: 16, scale: 1.1 }),
      arrangeRing(EGGS.boiledQuarter, { count: 4, radius: 260, startAngle: 58, sweep: 92, scale: 1.4 }),
      heapItems(FISH_PIECES.tuna, { count: 30, radius: 125, height: 36, elevation: 8 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.blackPepper, DROPS.oil], { count: 170, radius: 350 }),
    ],
  }),
  'salata-s-tsveklo': createPlateScene({
    table: 'plumStone',
    cloth: ['sage', 'bottomRight'],
    glaze: 'goldRim',
    topLeft: 'honey',
    bottomRight: 'fork',
    food: [
      heapItems(GREENS.rocket, { count: 150, radius: 290, height: 22, elevation: 6, tilt: 0.1, scale: 1.1 }),
      arrangeRing([BEET.wedge, WALNUT.half], { count: 14, radius: 275, rotation: 50, sink: 5, scale: 1.1 }),
      arrangeRing([BEET.wedge, CHEESES.goat], { count: 8, radius: 150, rotation: 160, sink: 6 }),
      placeItem(CHEESES.goat, { sink: 6 }),
      sprinkleItems(DROPS.balsamic, { count: 26, radius: 385, innerRadius: 330 }),
    ],
  }),
  humus: createDeepPlateScene({
    table: 'navyStone',
    cloth: ['redStripes', 'topLeft'],
    glaze: 'teal',
    topLeft: 'lemon',
    bottomLeft: 'paprika',
    food: [
      placeItem(defineDollop({ ...PUREES.hummus, thickness: 22, bevel: 50, reliefDepth: 26, reliefBlur: 13 }, 345), {
        elevation: -6,
      }),
      placeItem(definePool(SAUCES.oliveOil, [430, 430]), { mode: 'liquid', elevation: 18 }),
      scatterItems(addSauceCoat(PULSES.chickpea, '#b8741e', 0.7), { count: 19, radius: 95, sink: 8, scale: 1.35 }),
      arrangeRing(definePowderLines('#c0340c', 70, 1), {
        count: 5,
        radius: 245,
        startAngle: 135,
        sweep: 225,
        mode: 'drape',
      }),
      sprinkleItems(FLAKES.chili, { count: 160, radius: 280, innerRadius: 170, scale: 0.8 }),
      arrangeRing(FLATBREAD.wedge, { count: 4, ...FLATBREAD_ARC, rotation: 8, elevation: 52, slope: [0.05, -0.12] }),
    ],
  }),
};
