import { createBowlScene, createDeepPlateScene, createPanScene, createPlateScene } from '../layouts';
import { EGGS } from '../parts/eggs';
import { FRUIT } from '../parts/fruit';
import { defineDrizzle, definePool, drapeSauce, fillVessel } from '../parts/generic/coatings';
import { addSauceCoat } from '../parts/generic/modifiers';
import { defineMound } from '../parts/generic/pieces';
import { defineBroth, defineSauce } from '../parts/generic/surfaces';
import { GRAINS, RICE } from '../parts/grains';
import { FLAKES, LEAVES } from '../parts/herbs';
import { CHICKEN } from '../parts/meat/poultry';
import { SEEDS } from '../parts/nuts';
import { BROTHS, SAUCES } from '../parts/sauces';
import { SALMON } from '../parts/seafood/fish-pieces';
import { BROCCOLI } from '../parts/vegetables/cabbages';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { GREENS } from '../parts/vegetables/greens';
import { BEANS, PULSES } from '../parts/vegetables/legumes';
import { SPRING_ONION } from '../parts/vegetables/onions';
import { GREEN_PEPPER } from '../parts/vegetables/peppers';
import { CARROT } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const TERIYAKI_ROW = { count: 5, from: [132, -145], to: [7, 200] } as const;
const RIGHT_ARC = { startAngle: -85, sweep: 230 };

export const ASIAN_BOWL_SCENES: ScenesByDishId = {
  'pile-teriyaki': createBowlScene({
    table: 'slate',
    cloth: ['sage', 'topLeft'],
    glaze: 'red',
    topRight: 'soySauce',
    bottomRight: 'chopsticks',
    food: [
      placeItem(RICE.bed, { elevation: 0, scale: 1.22 }),
      placeItem(definePool(BROTHS.brown, [350, 490]), { x: 70, y: 30, rotation: 20, mode: 'drape' }),
      arrangeRing(BROCCOLI.floret, {
        count: 4,
        radius: 240,
        startAngle: 140,
        sweep: 165,
        rotation: 20,
        sink: 8,
        scale: 1.35,
      }),
      arrangeRow(CHICKEN.slice, { count: 5, from: [125, -125], to: [0, 220], rotation: 20, elevation: 14, scale: 1.5 }),
      arrangeRow(CHICKEN.teriyaki, { ...TERIYAKI_ROW, rotation: 20, elevation: 36, scale: 1.05 }),
      scatterItems(SEEDS.sesame, { count: 130, x: 65, y: 30, radius: 170, aspect: 1.3, scale: 1.25 }),
      scatterItems(SPRING_ONION.ring, { count: 16, x: 70, y: 30, radius: 150, scale: 1.15 }),
    ],
  }),
  poke: createBowlScene({
    table: 'rose',
    glaze: 'teal',
    topLeft: 'soySauce',
    bottomRight: 'chopsticks',
    food: [
      placeItem(RICE.bed, { elevation: 0, scale: 1.22 }),
      arrangeRow(FRUIT.avocado, { count: 6, from: [-270, 50], to: [-105, 215], rotation: -50, sink: 6, scale: 1.15 }),
      arrangeRing(CUCUMBER.slice, { count: 5, radius: 255, startAngle: 28, sweep: 80, sink: 5, scale: 1.35 }),
      heapItems(FRUIT.mango, { count: 20, x: 225, y: -90, radius: 90, aspect: 1.3, height: 16, elevation: 18 }),
      heapItems(BEANS.edamame, { count: 52, x: -205, y: -135, radius: 100, height: 20, elevation: 18 }),
      heapItems(SALMON.cube, {
        count: 30,
        x: 15,
        y: -85,
        radius: 115,
        aspect: 1.9,
        height: 24,
        elevation: 26,
        scale: 1.1,
      }),
      scatterItems([SEEDS.sesame, SEEDS.blackSesame], { count: 170, radius: 290, scale: 1.15 }),
    ],
  }),
  'parzhen-oriz': createBowlScene({
    table: 'plumStone',
    glaze: 'blueMeander',
    topRight: 'soySauce',
    bottomLeft: 'chopsticks',
    food: [
      placeItem(defineMound(RICE.fried, '#c8923e', [275, 275], 55), { elevation: 0, scale: 1.25 }),
      scatterItems([PULSES.pea, CARROT.dice, GRAINS.corn], { count: 135, radius: 320, sink: 7, scale: 1.1 }),
      scatterItems(EGGS.scrambled, { count: 30, radius: 295, sink: 8, scale: 1.55 }),
      scatterItems(SPRING_ONION.ring, { count: 26, radius: 270, sink: 2, scale: 1.2 }),
    ],
  }),
  'sladko-kiselo-pile': createPlateScene({
    table: 'navyStone',
    glaze: 'celadon',
    topRight: 'chopsticks',
    food: [
      placeItem(definePool(defineBroth('#b42408', '#c8400e', '#901a06'), [520, 660], 0.08), { x: 105, mode: 'drape' }),
      placeItem(RICE.side, { x: -215, elevation: 4, scale: 1.15 }),
      scatterItems(CHICKEN.battered, { count: 23, x: 120, radius: 195, aspect: 1.4, sink: 18, scale: 1.1 }),
      scatterItems(
        [FRUIT.pineapple, GREEN_PEPPER.square].map((item) => addSauceCoat(item, '#e8641a', 0.3)),
        { count: 14, x: 120, radius: 205, aspect: 1.35, sink: 12 },
      ),
    ],
  }),
  'tofu-s-brokoli': createDeepPlateScene({
    table: 'terracotta',
    cloth: ['charcoal', 'bottomRight'],
    glaze: 'white',
    topLeft: 'soySauce',
    bottomRight: 'chopsticks',
    food: [
      fillVessel(BROTHS.brown, { absorptionDepth: 3 }),
      arrangeRing([BROCCOLI.floret, BEANS.tofu], { count: 14, radius: 260, rotation: 20, elevation: 0, scale: 1.15 }),
      arrangeRing([BEANS.tofu, BROCCOLI.floret], { count: 8, radius: 140, rotation: -35, elevation: 16, scale: 1.2 }),
      placeItem(BEANS.tofu, { rotation: 25, elevation: 36, scale: 1.2 }),
      drapeSauce('#7e3a10', [320, 320], 0.25),
      scatterItems(SEEDS.sesame, { count: 200, radius: 300, scale: 1.25 }),
    ],
  }),
  'tikka-masala': createPanScene({
    table: 'greenStone',
    cloth: ['burgundy', 'bottomRight'],
    glaze: 'steel',
    handle: 'loop',
    topLeft: 'paprika',
    bottomRight: 'spoon',
    food: [
      arrangeRing(CHICKEN.tikka, { count: 8, radius: 305, ...RIGHT_ARC, rotation: 30, elevation: -12, scale: 1.15 }),
      arrangeRing(CHICKEN.tikka, { count: 6, x: 65, y: 15, radius: 130, rotation: 65, elevation: -8, scale: 1.15 }),
      fillVessel(SAUCES.tikkaMasala, { absorptionDepth: 3 }),
      placeItem(defineDrizzle('#fdeccc', 270, 10), { x: 70, y: 20, mode: 'drape' }),
      placeItem(RICE.side, { x: -205, y: -42, rotation: 12, elevation: 2, scale: 1.17 }),
      sprinkleItems(FLAKES.parsley, { count: 80, x: 90, radius: 270, scale: 1.4 }),
      scatterItems(LEAVES.parsley, { count: 4, x: 90, y: 20, radius: 60, scale: 1.25 }),
    ],
  }),
  'kari-s-nahut': createDeepPlateScene({
    table: 'plumStone',
    cloth: ['mustard', 'topLeft'],
    glaze: 'cobalt',
    topRight: 'garlic',
    bottomLeft: 'spoon',
    food: [
      scatterItems(TOMATO.dice, { count: 30, radius: 300, elevationRange: [-4, 4], scale: 1.2 }),
      scatterItems(addSauceCoat(PULSES.chickpea, '#dc8c1c'), {
        count: 190,
        radius: 310,
        elevationRange: [-10, 4],
        scale: 1.3,
      }),
      fillVessel(defineSauce('#e2961c', '#cc7412', '#f2bc48'), { elevation: 5, absorptionDepth: 3 }),
      scatterItems(GREENS.spinach, { count: 11, x: -70, y: 20, radius: 200, aspect: 1.3, sink: 9, tilt: 0.1 }),
      placeItem(RICE.side, { x: 190, y: -68, rotation: -20, elevation: 22, scale: 1.02 }),
    ],
  }),
};
