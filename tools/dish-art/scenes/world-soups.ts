import { createBowlScene, createPotScene } from '../layouts';
import { GRATIN } from '../parts/cheese';
import { BREAD } from '../parts/dough/bread';
import { EGGS } from '../parts/eggs';
import { CITRUS } from '../parts/fruit';
import { defineDollop, defineDrizzle, definePool, defineSpiral, fillVessel } from '../parts/generic/coatings';
import { addSauceCoat } from '../parts/generic/modifiers';
import { defineBroth } from '../parts/generic/surfaces';
import { GRAINS } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { BEEF } from '../parts/meat/beef-and-lamb';
import { PORK } from '../parts/meat/pork';
import { SEEDS } from '../parts/nuts';
import { NOODLES } from '../parts/pasta';
import { BROTHS, DROPS, PUREES, SAUCES } from '../parts/sauces';
import { FISH_PIECES } from '../parts/seafood/fish-pieces';
import { SHELLFISH } from '../parts/seafood/shellfish';
import { SUSHI_GARNISHES } from '../parts/seafood/sushi';
import { CABBAGE } from '../parts/vegetables/cabbages';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { GREENS } from '../parts/vegetables/greens';
import { MUSHROOM } from '../parts/vegetables/mushrooms';
import { ONION, RED_ONION, SPRING_ONION } from '../parts/vegetables/onions';
import { CHILI, RED_PEPPER } from '../parts/vegetables/peppers';
import { BEET, CARROT, POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, heapItems, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const NORI_ARC = { radius: 315, startAngle: -72, sweep: 54 };
const LEMONGRASS_ARC = { radius: 265, startAngle: -50, sweep: 22 };
const GAZPACHO_GARNISH = [CUCUMBER.dice, RED_PEPPER.dice, CUCUMBER.dice, RED_ONION.dice];

export const WORLD_SOUP_SCENES: ScenesByDishId = {
  ramen: createBowlScene({
    table: 'navyStone',
    glaze: 'redMeander',
    bottomRight: 'chopsticks',
    food: [
      scatterItems(NOODLES.ramen, { count: 30, radius: 255, elevationRange: [-22, -10], tilt: 0.05 }),
      heapItems(NOODLES.ramen, { count: 14, x: -70, y: 120, radius: 130, height: 4, elevation: -16, tilt: 0.05 }),
      arrangeRing(SUSHI_GARNISHES.nori, { count: 2, ...NORI_ARC, elevation: 26, slope: [0.36, 0.1] }),
      fillVessel(BROTHS.golden, { absorptionDepth: 9 }),
      sprinkleItems(DROPS.oil, { count: 150, radius: 335, innerRadius: 220, maximumHeight: 2 }),
      arrangeRing(PORK.chashu, { count: 3, radius: 218, startAngle: 194, sweep: 88, rotation: 15, scale: 1.25 }),
      arrangeRing(EGGS.softHalf, { count: 2, radius: 238, sweep: 86, rotation: -24, scale: 1.25, sink: 4 }),
      placeItem(FISH_PIECES.naruto, { x: 115, y: -120, scale: 1.15 }),
      scatterItems(GRAINS.corn, { count: 34, x: 10, y: 270, radius: 62, aspect: 0.7, sink: 3 }),
      scatterItems(SPRING_ONION.ring, { count: 38, x: 15, y: -15, radius: 85, isClustered: true, sink: 4 }),
      scatterItems(SEEDS.sesame, { count: 70, radius: 300 }),
      sprinkleItems([FLAKES.chili, FLAKES.blackPepper], { count: 80, x: 110, y: 70, radius: 170 }),
    ],
  }),
  'krem-supa-ot-tikva': createBowlScene({
    table: 'walnut',
    cloth: ['sage', 'bottomLeft'],
    glaze: 'teal',
    bottomLeft: 'spoon',
    topRight: 'bread',
    food: [
      fillVessel(PUREES.pumpkin, { absorptionDepth: 1 }),
      placeItem(defineSpiral('#fff6e4', 265, 3, 22), { mode: 'drape' }),
      scatterItems(SEEDS.pumpkin, { count: 14, radius: 90, tilt: 0.1, scale: 1.15 }),
      scatterItems(SEEDS.pumpkin, { count: 14, radius: 280, innerRadius: 120, tilt: 0.1, scale: 1.15 }),
      sprinkleItems(FLAKES.blackPepper, { count: 90, radius: 260 }),
    ],
  }),
  'gabena-krem-supa': createBowlScene({
    table: 'sageWood',
    cloth: ['mustard', 'topRight'],
    glaze: 'charcoal',
    topLeft: 'mushrooms',
    bottomRight: 'spoon',
    food: [
      fillVessel(PUREES.mushroom, { absorptionDepth: 1 }),
      placeItem(defineSpiral('#fdf4e0', 300, 2.6, 16), { mode: 'drape' }),
      scatterItems(BREAD.crouton, { count: 9, x: 120, y: 85, radius: 105, sink: 5, scale: 1.3 }),
      arrangeRing(MUSHROOM.browned, { count: 5, radius: 150, startAngle: 115, sweep: 240, sink: 3, scale: 1.45 }),
      placeItem(MUSHROOM.browned, { x: -20, y: -15, rotation: -70, scale: 1.5 }),
      placeItem(SPRIGS.thyme, { x: 50, y: 45, rotation: -50, scale: 1.2 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.driedHerb], { count: 120 }),
    ],
  }),
  'luchena-supa': createPotScene({
    table: 'slate',
    cloth: ['redStripes', 'bottomRight'],
    glaze: 'white',
    topLeft: 'bread',
    bottomRight: 'spoon',
    food: [
      scatterItems(ONION.caramelized, { count: 190, margin: 50, elevationRange: [-9, -1], tilt: 0.1 }),
      fillVessel(BROTHS.brown),
      arrangeRing(BREAD.toast, { count: 2, radius: 138, startAngle: 35, rotation: 90, elevation: -18, scale: 1.8 }),
      arrangeRing(definePool(GRATIN, [220, 390], 0.28), { count: 2, radius: 118, startAngle: 35, mode: 'drape' }),
      sprinkleItems([FLAKES.driedHerb, FLAKES.blackPepper], { count: 110, radius: 240, scale: 1.2 }),
      placeItem(SPRIGS.thyme, { rotation: 20, scale: 1.3 }),
    ],
  }),
  gazpacho: createBowlScene({
    table: 'ochre',
    cloth: ['blueChecks', 'topLeft'],
    glaze: 'blueLaurel',
    topRight: 'tomato',
    bottomLeft: 'cucumberSlices',
    bottomRight: 'spoon',
    food: [
      fillVessel(PUREES.gazpacho, { absorptionDepth: 2 }),
      placeItem(defineDrizzle('#e2b822', 280, 10), { mode: 'drape' }),
      sprinkleItems(DROPS.oil, { count: 40, radius: 300, innerRadius: 150, scale: 1.2 }),
      scatterItems(GAZPACHO_GARNISH, { count: 90, radius: 145, isClustered: true, sink: 8, scale: 1.5 }),
    ],
  }),
  'tom-yum': createBowlScene({
    table: 'greenStone',
    glaze: 'celadon',
    topLeft: 'lime',
    topRight: 'redChilies',
    bottomRight: 'spoon',
    food: [
      scatterItems([MUSHROOM.slice, TOMATO.cherryHalf], {
        count: 14,
        radius: 295,
        innerRadius: 235,
        elevationRange: [-9, -4],
        tilt: 0.08,
        scale: 1.1,
      }),
      fillVessel(defineBroth('#f09a44', '#dc5414', '#f8c080')),
      sprinkleItems(DROPS.chiliOil, { count: 190, maximumHeight: 2 }),
      arrangeRing(GREENS.lemongrass, { count: 2, ...LEMONGRASS_ARC, rotation: 20, elevation: 22, slope: [0.25, 0] }),
      arrangeRing(SHELLFISH.shrimp, { count: 5, radius: 170, rotation: -70, sink: 4, scale: 1.35 }),
      scatterItems(CHILI.ring, { count: 9, radius: 300, scale: 1.15 }),
      scatterItems(LEAVES.parsley, { count: 5, radius: 55, scale: 1.1 }),
      placeItem(CITRUS.limeWedge, { x: -285, y: 10, rotation: 90, scale: 1.1 }),
    ],
  }),
  borsht: createBowlScene({
    table: 'smokedWood',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'goldRim',
    topRight: 'garlic',
    bottomLeft: 'dill',
    bottomRight: 'woodenSpoon',
    food: [
      scatterItems([BEET.strip, CABBAGE.beetStained], { count: 170, radius: 290, elevationRange: [-9, 1], tilt: 0.1 }),
      scatterItems([addSauceCoat(POTATO.dice, '#dc4a3c'), CARROT.dice], {
        count: 26,
        elevationRange: [-11, -3],
        scale: 1.15,
      }),
      arrangeRing(BEEF.stewed, { count: 5, radius: 215, rotation: 50, elevation: -14 }),
      fillVessel(defineBroth('#a80f28', '#7e081c', '#c82a22')),
      sprinkleItems(DROPS.paprikaOil, { count: 130, maximumHeight: 2 }),
      placeItem(defineDollop(SAUCES.yogurt, 100), { elevation: 4 }),
      sprinkleItems(FLAKES.dill, { count: 150, radius: 290, scale: 1.3 }),
      placeItem(SPRIGS.dill, { x: 20, y: -10, rotation: -40, scale: 0.8 }),
    ],
  }),
};
