import {
  createBakingDishScene,
  createBoardScene,
  createDeepPlateScene,
  createPanScene,
  createPlateScene,
} from '../layouts';
import { BAKES } from '../parts/bakes';
import { PARMESAN } from '../parts/cheese';
import { CITRUS, FRUIT } from '../parts/fruit';
import { definePool, drapeSauce, fillVessel } from '../parts/generic/coatings';
import { defineMound } from '../parts/generic/pieces';
import { defineSauce } from '../parts/generic/surfaces';
import { RICE } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { CHICKEN } from '../parts/meat/poultry';
import { SEEDS } from '../parts/nuts';
import { BROTHS, SAUCES } from '../parts/sauces';
import { SHELLFISH } from '../parts/seafood/shellfish';
import { MAKI, NIGIRI, SUSHI_GARNISHES } from '../parts/seafood/sushi';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { GREENS } from '../parts/vegetables/greens';
import { PULSES } from '../parts/vegetables/legumes';
import { MUSHROOM } from '../parts/vegetables/mushrooms';
import { SPRING_ONION } from '../parts/vegetables/onions';
import { RED_PEPPER } from '../parts/vegetables/peppers';
import { CARROT } from '../parts/vegetables/roots';
import { arrangeRing, arrangeRow, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const RICE_SCENES: ScenesByDishId = {
  sushi: createBoardScene({
    table: 'greenStone',
    board: 'maple',
    rotation: -17,
    topLeft: 'chopsticks',
    bottomRight: 'soySauce',
    food: [
      arrangeRow(NIGIRI.salmon, { count: 2, from: [-335, -170], to: [-175, -170], rotation: 100, scale: 1.1 }),
      arrangeRow(NIGIRI.tuna, { count: 2, from: [-15, -170], to: [145, -170], rotation: 100, scale: 1.1 }),
      arrangeRow(MAKI.mixed, { count: 4, from: [-345, 75], to: [120, 75], scale: 1.08 }),
      arrangeRow([MAKI.salmon, MAKI.tuna], { count: 4, from: [-335, 235], to: [130, 235], scale: 1.08 }),
      scatterItems(SUSHI_GARNISHES.ginger, { count: 9, x: 335, y: -165, radius: 46, sink: 2, tilt: 0.15, scale: 1.15 }),
      placeItem(LEAVES.mint, { x: 330, y: 130, rotation: -65, scale: 2.1 }),
      placeItem(SUSHI_GARNISHES.wasabi, { x: 325, y: 145, sink: 4 }),
    ],
  }),
  'maki-s-avokado': createBoardScene({
    table: 'marble',
    board: 'walnut',
    rotation: 14,
    topRight: 'chopsticks',
    bottomLeft: 'cucumberSlices',
    food: [
      ...[-205, 0, 205].map((y) => arrangeRow(MAKI.avocado, { count: 3, from: [-300, y], to: [100, y], scale: 1.42 })),
      scatterItems(SEEDS.toastedSesame, { count: 200, x: -100, radius: 310 }),
      placeItem(SIDE_BOWLS.soySauce, { x: 325, y: -190, elevation: 0, scale: 0.92 }),
      placeItem(SUSHI_GARNISHES.wasabi, { x: 320, y: -5, scale: 1.2 }),
      arrangeRow(FRUIT.avocado, { count: 3, from: [280, 195], to: [370, 195], rotation: -80, sink: 4, scale: 1.1 }),
    ],
  }),
  'drob-sarma': createPlateScene({
    table: 'sageWood',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'troyanCream',
    topRight: 'yogurt',
    bottomLeft: 'mint',
    bottomRight: 'fork',
    food: [
      arrangeRow(SPRING_ONION.stalk, { count: 3, from: [190, 225], to: [225, 265], rotation: -38, elevation: 10 }),
      placeItem(BAKES.drobSarma, { y: -75, scale: 1.25 }),
      scatterItems([RICE.fried, RICE.pilaf], { count: 70, x: -215, y: 215, radius: 75, isClustered: true, sink: 3 }),
      sprinkleItems(FLAKES.parsley, { count: 200, radius: 320, scale: 1.3 }),
      placeItem(SPRIGS.mint, { y: -130, scale: 1.15 }),
    ],
  }),
  'pile-s-oriz': createBakingDishScene({
    table: 'walnut',
    cloth: ['blueChecks', 'bottomLeft'],
    glaze: 'red',
    shape: 'oval',
    rotation: 20,
    topRight: 'paprika',
    bottomLeft: 'woodenSpoon',
    food: [
      fillVessel(BROTHS.chicken, { elevation: -6 }),
      scatterItems(RICE.golden, { count: 2000, margin: 26, elevationRange: [-6, 3], scale: 1.25 }),
      scatterItems([CARROT.dice, RED_PEPPER.dice], { count: 60, sink: 6 }),
      drapeSauce('#d8861e', [420, 300], 0.25),
      arrangeRow(CHICKEN.drumstick, {
        count: 3,
        from: [-220, 0],
        to: [220, 0],
        rotation: -70,
        elevation: 4,
        scale: 1.3,
      }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.chili], { count: 220 }),
    ],
  }),
  'spanak-s-oriz': createBakingDishScene({
    table: 'ochre',
    cloth: ['greenStripes', 'bottomRight'],
    glaze: 'enamel',
    shape: 'rectangle',
    rotation: -12,
    topLeft: 'mint',
    bottomRight: 'yogurt',
    food: [
      fillVessel(defineSauce('#6c8a30', '#3a6420', '#a8b458'), { elevation: -6 }),
      scatterItems(RICE.spinach, { count: 2000, margin: 26, elevationRange: [-6, 4] }),
      scatterItems(GREENS.wiltedSpinach, { count: 200, margin: 48, elevationRange: [3, 9], tilt: 0.15 }),
      scatterItems(RICE.spinach, { count: 380, sink: 3 }),
      drapeSauce('#a89428', [400, 310], 0.25),
      scatterItems(SPRING_ONION.ring, { count: 16, sink: 5 }),
      arrangeRing(GREENS.spinach, { count: 3, radius: 125, startAngle: 30, scale: 1.4 }),
      arrangeRow(CITRUS.lemonWedge, { count: 2, from: [-45, -25], to: [45, 30], rotation: -40, scale: 1.35 }),
    ],
  }),
  paella: createPanScene({
    table: 'terracotta',
    cloth: ['blueStripes', 'topLeft'],
    glaze: 'seasonedSteel',
    handle: 'loop',
    bottomRight: 'lemon',
    food: [
      fillVessel(BROTHS.paprika, { elevation: -4 }),
      scatterItems(RICE.saffron, { count: 2300, margin: 26, elevationRange: [-4, 4] }),
      drapeSauce('#cc6414', [410, 410], 0.3),
      scatterItems(PULSES.pea, { count: 70, sink: 5 }),
      arrangeRing(RED_PEPPER.strip, { count: 10, radius: 235, startAngle: 18, sink: 3, scale: 1.15 }),
      arrangeRing([SHELLFISH.shrimp, SHELLFISH.mussel], { count: 10, radius: 285, sink: 4, scale: 1.15 }),
      arrangeRing(CITRUS.lemonWedge, { count: 3, radius: 130, rotation: -90, sink: 4 }),
      placeItem(SHELLFISH.shrimp, { y: -10, scale: 1.25 }),
    ],
  }),
  'risotto-s-manatarki': createDeepPlateScene({
    table: 'walnut',
    cloth: ['sage', 'topRight'],
    glaze: 'charcoal',
    topLeft: 'parsley',
    bottomRight: 'fork',
    food: [
      placeItem(definePool(SAUCES.cream, [720, 720], 0.03), { mode: 'drape' }),
      placeItem(defineMound(RICE.risotto, '#efd9a2', [245, 245], 30), { elevation: -2, scale: 1.36 }),
      drapeSauce('#e2b868', [345, 345], 0.55),
      arrangeRing(MUSHROOM.porcini, { count: 6, radius: 215, rotation: 55, sink: 5, scale: 1.25 }),
      arrangeRing(MUSHROOM.porcini, { count: 2, radius: 62, rotation: 70, scale: 1.35 }),
      scatterItems(PARMESAN.shaving, { count: 6, radius: 170 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 170, radius: 290, scale: 1.3 }),
    ],
  }),
};
