import {
  createBakingDishScene,
  createBowlScene,
  createDeepPlateScene,
  createPanScene,
  createPotScene,
} from '../layouts';
import { drapeSauce, fillVessel } from '../parts/generic/coatings';
import { addSauceCoat } from '../parts/generic/modifiers';
import { defineBroth, defineSauce } from '../parts/generic/surfaces';
import { GRAINS, RICE } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { BEEF } from '../parts/meat/beef-and-lamb';
import { BACON, SAUSAGE } from '../parts/meat/cured';
import { MEATBALL, MINCE } from '../parts/meat/mince';
import { PORK } from '../parts/meat/pork';
import { CHICKEN } from '../parts/meat/poultry';
import { BROTHS, DROPS, SAUCES } from '../parts/sauces';
import { AUBERGINE } from '../parts/vegetables/aubergines';
import { CABBAGE } from '../parts/vegetables/cabbages';
import { GREENS } from '../parts/vegetables/greens';
import { BEANS, PULSES } from '../parts/vegetables/legumes';
import { MUSHROOM } from '../parts/vegetables/mushrooms';
import { ONION } from '../parts/vegetables/onions';
import { CHILI, RED_PEPPER } from '../parts/vegetables/peppers';
import { CARROT, POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const STEW_SCENES: ScenesByDishId = {
  kavarma: createPotScene({
    table: 'sageWood',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'dottedClay',
    topLeft: 'bread',
    bottomRight: 'mushrooms',
    food: [
      scatterItems([ONION.fried, RED_PEPPER.strip], { count: 60, margin: 75, elevationRange: [-10, 0], tilt: 0.1 }),
      scatterItems(PORK.chunk, { count: 32, margin: 75, elevationRange: [-14, 0] }),
      fillVessel(SAUCES.stew),
      scatterItems([MUSHROOM.slice, RED_PEPPER.strip], { count: 14, margin: 90, sink: 7 }),
      scatterItems(ONION.leek, { count: 14, margin: 70, sink: 6 }),
      sprinkleItems(FLAKES.parsley, { count: 110, scale: 1.2 }),
      placeItem(CHILI.green, { rotation: -30, scale: 1.15, sink: 4 }),
    ],
  }),
  'kyufteta-s-byal-sos': createDeepPlateScene({
    table: 'oak',
    cloth: ['blueChecks', 'bottomLeft'],
    glaze: 'troyanBlue',
    topRight: 'lemon',
    bottomLeft: 'fork',
    food: [
      arrangeRing(MEATBALL.creamed, { count: 6, radius: 200, startAngle: 15, elevation: -12, scale: 1.38 }),
      placeItem(MEATBALL.creamed, { elevation: -10, scale: 1.4 }),
      fillVessel(defineBroth('#f8e4a8', '#eecb74', '#fbeec6'), { elevation: 6, absorptionDepth: 2 }),
      sprinkleItems(DROPS.oil, { count: 60, radius: 320, maximumHeight: 9 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 220, radius: 310, scale: 1.3 }),
      placeItem(LEAVES.parsley, { rotation: -40, scale: 1.3 }),
    ],
  }),
  'kyufteta-po-chirpanski': createDeepPlateScene({
    table: 'tealWood',
    cloth: ['redStripes', 'topRight'],
    glaze: 'tavern',
    topLeft: 'bread',
    bottomRight: 'fork',
    food: [
      scatterItems([POTATO.stewed, CARROT.slice, POTATO.stewed], {
        count: 30,
        radius: 285,
        elevationRange: [-8, 2],
        tilt: 0.12,
      }),
      arrangeRing(MEATBALL.browned, { count: 5, radius: 205, startAngle: -15, elevation: 2, scale: 1.2 }),
      placeItem(MEATBALL.browned, { elevation: 6, scale: 1.25 }),
      fillVessel(defineSauce('#c84412', '#a42a0a', '#e87c2a'), { elevation: 6, absorptionDepth: 3 }),
      drapeSauce('#cc4a12', [320, 320], 0.4),
      sprinkleItems(FLAKES.parsley, { count: 150, radius: 310, scale: 1.4 }),
      placeItem(LEAVES.parsley, { scale: 1.2 }),
    ],
  }),
  'svinsko-s-kiselo-zele': createBakingDishScene({
    table: 'whiteWood',
    cloth: ['embroidered', 'bottomRight'],
    glaze: 'troyanBrown',
    shape: 'oval',
    rotation: -20,
    topLeft: 'paprika',
    bottomRight: 'bread',
    food: [
      fillVessel(BROTHS.paprika, { elevation: -8 }),
      scatterItems(CABBAGE.sauerkraut, { count: 900, margin: 48, elevationRange: [-8, 6], tilt: 0.1 }),
      drapeSauce('#c04a12', [420, 300], 0.4),
      arrangeRing(PORK.stewed, { count: 7, radius: 185, startAngle: 10, rotation: 60, elevation: -2 }),
      arrangeRing(PORK.stewed, { count: 2, radius: 320, startAngle: -5, rotation: 80, elevation: -2 }),
      sprinkleItems([FLAKES.chili, FLAKES.blackPepper], { count: 220, scale: 1.3 }),
      arrangeRing(LEAVES.bay, { count: 2, radius: 70, startAngle: 60, rotation: -60, scale: 1.3 }),
      placeItem(CHILI.dried, { rotation: -15, sink: 4 }),
    ],
  }),
  kapama: createBakingDishScene({
    table: 'smokedWood',
    cloth: ['embroidered', 'topRight'],
    glaze: 'dottedClay',
    shape: 'round',
    topLeft: 'bayLeaves',
    bottomRight: 'woodenSpoon',
    food: [
      fillVessel(BROTHS.brown, { elevation: -8 }),
      scatterItems(CABBAGE.braised, { count: 800, margin: 48, elevationRange: [-10, 4], tilt: 0.1 }),
      scatterItems(RICE.golden, { count: 300, sink: 3 }),
      drapeSauce('#b85818', [390, 390], 0.35),
      arrangeRing(PORK.stewed, { count: 5, radius: 280, startAngle: 10, rotation: 60, elevation: 2 }),
      arrangeRing(SAUSAGE.baked, { count: 5, radius: 305, startAngle: 38, scale: 1.1 }),
      arrangeRing(SAUSAGE.baked, { count: 5, radius: 275, startAngle: 54, scale: 1.1 }),
      scatterItems(BACON.dice, { count: 14, radius: 230, sink: 3, scale: 1.4 }),
      arrangeRing(CHICKEN.drumstick, { count: 2, radius: 82, startAngle: 60, rotation: 90, elevation: 18, scale: 1.1 }),
      arrangeRing(LEAVES.bay, { count: 2, radius: 165, startAngle: -25, rotation: 30, scale: 1.2 }),
      sprinkleItems(FLAKES.blackPepper, { count: 120, scale: 1.4 }),
    ],
  }),
  chomlek: createPotScene({
    table: 'pine',
    cloth: ['redChecks', 'bottomRight'],
    glaze: 'troyanBrown',
    topLeft: 'pearlOnions',
    bottomRight: 'woodenSpoon',
    food: [
      scatterItems([POTATO.stewed, CARROT.slice], { count: 36, margin: 62, elevationRange: [-16, -4], tilt: 0.12 }),
      arrangeRing(BEEF.stewed, { count: 6, radius: 268, rotation: 70, elevation: 0, scale: 1.1 }),
      placeItem(BEEF.shank, { elevation: 4, scale: 1.25 }),
      fillVessel(defineSauce('#9c3412', '#701e0a', '#c8601c')),
      drapeSauce('#a83c12', [340, 340], 0.25),
      arrangeRing(ONION.pearl, { count: 6, radius: 280, startAngle: 30, rotation: 65, elevation: 16, scale: 1.3 }),
      arrangeRing(ONION.pearl, { count: 6, radius: 185, startAngle: 14, rotation: -70, elevation: 24, scale: 1.2 }),
      placeItem(LEAVES.bay, { x: 70, y: -90, rotation: 25, scale: 1.2 }),
      sprinkleItems(FLAKES.blackPepper, { count: 110, scale: 1.2 }),
    ],
  }),
  'pile-s-grah': createDeepPlateScene({
    table: 'terracotta',
    cloth: ['greenChecks', 'topLeft'],
    glaze: 'enamel',
    topRight: 'bread',
    bottomLeft: 'dill',
    bottomRight: 'fork',
    food: [
      scatterItems(PULSES.pea, { count: 430, radius: 315, elevationRange: [-8, 10], scale: 1.15 }),
      scatterItems(CARROT.dice, { count: 40, radius: 305, elevationRange: [6, 14], scale: 1.2 }),
      fillVessel(defineBroth('#dc6c20', '#cc4a12', '#ec9a3c'), { elevation: 6, absorptionDepth: 4 }),
      drapeSauce('#c8701a', [330, 330], 0.3),
      arrangeRing(CHICKEN.drumstick, { count: 2, radius: 88, startAngle: 50, rotation: 90, elevation: 20, scale: 1.2 }),
      sprinkleItems(FLAKES.dill, { count: 170, radius: 300, scale: 1.3 }),
    ],
  }),
  'posten-gyuvech': createBakingDishScene({
    table: 'sageWood',
    cloth: ['redStripes', 'bottomLeft'],
    glaze: 'clay',
    shape: 'oval',
    rotation: 18,
    topRight: 'tomato',
    bottomLeft: 'parsley',
    food: [
      scatterItems([POTATO.stewed, AUBERGINE.stewed, POTATO.stewed, CARROT.slice, RED_PEPPER.strip, AUBERGINE.stewed], {
        count: 96,
        margin: 58,
        elevationRange: [-18, -2],
        tilt: 0.15,
      }),
      fillVessel(SAUCES.stew, { elevation: -4 }),
      scatterItems(PULSES.pea, { count: 80, sink: 5 }),
      arrangeRow(TOMATO.bakedSlice, { count: 3, from: [-205, 0], to: [205, 0], scale: 1.2 }),
      scatterItems(GREENS.okra, { count: 13, radius: 350, innerRadius: 250, aspect: 0.66, sink: 7 }),
      drapeSauce('#b84c12', [425, 305], 0.45),
      sprinkleItems(FLAKES.parsley, { count: 150, scale: 1.4 }),
    ],
  }),
  'zelen-fasul': createDeepPlateScene({
    table: 'walnut',
    cloth: ['yellowChecks', 'bottomRight'],
    glaze: 'troyanCream',
    topLeft: 'garlic',
    topRight: 'cherryTomatoes',
    bottomRight: 'bread',
    food: [
      scatterItems(BEANS.flat, { count: 60, radius: 290, elevationRange: [-12, 2], tilt: 0.12 }),
      fillVessel(defineSauce('#d05a16', '#b83c0c', '#ec9430'), { elevation: 6, absorptionDepth: 4 }),
      scatterItems([BEANS.flat, CARROT.slice, BEANS.flat, TOMATO.dice], { count: 40, radius: 285, sink: 9, tilt: 0.1 }),
      drapeSauce('#cc5a14', [335, 335], 0.35),
      sprinkleItems(FLAKES.dill, { count: 200, radius: 310, scale: 1.3 }),
    ],
  }),
  'chili-con-carne': createBowlScene({
    table: 'tealWood',
    cloth: ['burgundy', 'bottomLeft'],
    glaze: 'mustard',
    topRight: 'redChilies',
    bottomLeft: 'spoon',
    food: [
      scatterItems(MINCE.crumb, { count: 620, margin: 38, elevationRange: [-8, 6], scale: 1.5 }),
      fillVessel(defineSauce('#a82c0e', '#781a08', '#d0561a')),
      drapeSauce('#c8400e', [340, 340], 0.5),
      scatterItems([BEANS.kidney, GRAINS.corn, BEANS.kidney, RED_PEPPER.dice, GRAINS.corn], {
        count: 150,
        margin: 55,
        sink: 6,
        scale: 1.3,
      }),
      scatterItems(LEAVES.parsley, { count: 5, radius: 65, scale: 1.15 }),
      scatterItems(CHILI.ring, { count: 7, radius: 150, scale: 1.5 }),
      sprinkleItems(FLAKES.parsley, { count: 50, scale: 1.4 }),
    ],
  }),
  'teleshko-po-burgundski': createPotScene({
    table: 'marble',
    cloth: ['blueStripes', 'topLeft'],
    glaze: 'red',
    topLeft: 'bread',
    bottomRight: 'mushrooms',
    food: [
      arrangeRing(BEEF.stewed, { count: 8, radius: 245, rotation: 35, elevation: 2, scale: 1.25 }),
      arrangeRing(BEEF.stewed, { count: 3, radius: 92, rotation: 70, elevation: 8, scale: 1.25 }),
      fillVessel(SAUCES.wine),
      scatterItems([CARROT.chunk, MUSHROOM.slice, ONION.pearl, BACON.dice], {
        count: 44,
        margin: 62,
        elevationRange: [14, 34],
        tilt: 0.1,
        scale: 1.15,
      }),
      drapeSauce('#7e3010', [340, 340], 0.4),
      sprinkleItems(FLAKES.driedHerb, { count: 120, scale: 1.4 }),
      arrangeRing(SPRIGS.thyme, { count: 2, radius: 20, rotation: -50, sweep: 60, scale: 1.35 }),
    ],
  }),
  gulash: createPanScene({
    table: 'oak',
    cloth: ['greenStripes', 'topLeft'],
    glaze: 'castIron',
    handle: 'loop',
    topLeft: 'paprika',
    bottomRight: 'redChilies',
    food: [
      scatterItems([addSauceCoat(POTATO.dice, '#e8781c'), RED_PEPPER.dice], {
        count: 70,
        margin: 60,
        elevationRange: [-18, -6],
        scale: 1.6,
      }),
      scatterItems(CARROT.slice, { count: 20, margin: 65, elevationRange: [-14, -6], tilt: 0.12 }),
      arrangeRing(BEEF.stewed, { count: 9, radius: 290, rotation: 35, elevation: -10 }),
      arrangeRing(BEEF.stewed, { count: 5, radius: 135, startAngle: 20, rotation: 70, elevation: -6, scale: 1.05 }),
      fillVessel(defineBroth('#b82c0a', '#841606', '#d85014'), { elevation: 3 }),
      drapeSauce('#c03a0c', [395, 395], 0.45),
      sprinkleItems(DROPS.paprikaOil, { count: 200, maximumHeight: 5, scale: 1.3 }),
      sprinkleItems([FLAKES.chili, FLAKES.blackPepper], { count: 160 }),
      arrangeRing(LEAVES.bay, { count: 2, radius: 55, startAngle: -70, sweep: 130, scale: 1.25 }),
    ],
  }),
};
