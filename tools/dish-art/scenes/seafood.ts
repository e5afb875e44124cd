import { createBakingDishScene, createPlateScene, createPotScene } from '../layouts';
import { CITRUS, DRIED_FRUIT, FRUIT } from '../parts/fruit';
import { defineOilPool, fillVessel } from '../parts/generic/coatings';
import { defineBroth } from '../parts/generic/surfaces';
import { RICE } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { WALNUT } from '../parts/nuts';
import { BROTHS, DROPS, SAUCES } from '../parts/sauces';
import { FISH } from '../parts/seafood/fish';
import { SALMON } from '../parts/seafood/fish-pieces';
import { SHELLFISH, SQUID } from '../parts/seafood/shellfish';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { GREENS } from '../parts/vegetables/greens';
import { GARLIC, ONION } from '../parts/vegetables/onions';
import { CHILI } from '../parts/vegetables/peppers';
import { CARROT, POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, placeItem, placeItems, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';
import { createBakingPaper } from '../tableware/baking-paper';

const LEMON_ARC = { radius: 300, startAngle: 35, sweep: 60 };
const SHINGLED = { slope: [0, 0.15] } as const;

export const SEAFOOD_SCENES: ScenesByDishId = {
  pastarva: createPlateScene({
    table: 'tealWood',
    glaze: 'blueLaurel',
    shape: 'oval',
    rotation: -32,
    topLeft: 'lemon',
    bottomRight: 'fork',
    food: [
      placeItem(FISH.trout, { y: -70, scale: 1.15, elevation: 12 }),
      arrangeRow(CITRUS.lemonSlice, { count: 3, from: [-270, 140], to: [-130, 190], sink: 4 }),
      placeItems(
        POTATO.boiled,
        { elevation: 4, scale: 1.1 },
        [20, 205, 20],
        [120, 215, 80],
        [90, 130, 0],
        [205, 165, 140],
        [280, 105, 40],
      ),
      sprinkleItems(FLAKES.dill, { count: 110, x: 150, y: 170, radius: 170, aspect: 0.5 }),
      placeItem(SPRIGS.dill, { x: -90, y: 110, rotation: 190, scale: 1.1 }),
    ],
  }),
  'palnen-sharan': createBakingDishScene({
    table: 'navyStone',
    cloth: ['embroidered', 'topRight'],
    glaze: 'copper',
    shape: 'rectangle',
    rotation: -20,
    topLeft: 'walnuts',
    bottomRight: 'lemon',
    food: [
      fillVessel(BROTHS.golden),
      scatterItems(RICE.pilaf, { count: 2300, margin: 30, elevationRange: [0, 8], scale: 1.3 }),
      scatterItems([DRIED_FRUIT.raisin, WALNUT.crumb], { count: 90, sink: 2, scale: 1.15 }),
      arrangeRow(WALNUT.half, { count: 4, from: [-120, 250], to: [330, 185], rotation: 40, sink: 4 }),
      arrangeRow(WALNUT.half, { count: 2, from: [-335, -150], to: [-235, -235], rotation: -30, sink: 4 }),
      placeItem(FISH.carp, { rotation: -10, scale: 1.14, elevation: 22 }),
      arrangeRow(CITRUS.lemonSlice, { count: 3, from: [-105, 5], to: [135, -30], sink: 6 }),
    ],
  }),
  tsatsa: createPlateScene({
    table: 'whiteWood',
    cloth: ['blueChecks', 'bottomLeft'],
    glaze: 'cobalt',
    topRight: 'lemon',
    food: [
      placeItem(createBakingPaper, { rotation: -18, scale: 0.95, elevation: 28 }),
      scatterItems(FISH.sprat, {
        count: 46,
        radius: 245,
        rotation: -25,
        rotationRange: 50,
        tilt: 0.04,
        scale: 1.3,
        sink: 9,
      }),
      arrangeRing(CITRUS.lemonWedge, { count: 2, ...LEMON_ARC, rotation: -50, scale: 1.35, sink: 6 }),
    ],
  }),
  'skumriya-plakiya': createBakingDishScene({
    table: 'oak',
    cloth: ['blueStripes', 'topRight'],
    glaze: 'enamel',
    shape: 'rectangle',
    rotation: -24,
    topLeft: 'garlic',
    bottomRight: 'bread',
    food: [
      scatterItems([ONION.fried, TOMATO.dice, ONION.fried], {
        count: 170,
        margin: 60,
        elevationRange: [-5, 1],
        tilt: 0.06,
        scale: 1.2,
      }),
      fillVessel(SAUCES.tomato),
      scatterItems(CARROT.slice, { count: 18, margin: 60, elevation: -6, tilt: 0.08, scale: 0.85 }),
      arrangeRow(FISH.mackerel, { count: 2, from: [0, -135], to: [0, 145], scale: 1.05, elevation: 4 }),
      arrangeRow(CITRUS.lemonSlice, { count: 3, from: [-240, 8], to: [220, 5], scale: 1.05, sink: 4 }),
      arrangeRow(LEAVES.bay, { count: 2, from: [170, -245], to: [190, 255], rotation: -15, scale: 1.3 }),
      sprinkleItems([FLAKES.blackPepper, DROPS.paprikaOil], { count: 150 }),
    ],
  }),
  tsipura: createPlateScene({
    table: 'blueWood',
    glaze: 'blueMeander',
    shape: 'oval',
    rotation: -26,
    topLeft: 'rosemary',
    bottomRight: 'lemon',
    food: [
      placeItem(defineOilPool([740, 470]), { mode: 'drape' }),
      placeItem(FISH.seaBream, { y: -25, scale: 1.1, elevation: 12 }),
      arrangeRow(CITRUS.lemonSlice, { count: 3, from: [-290, 165], to: [-130, 220], sink: 4 }),
      arrangeRow([TOMATO.cherryHalf, FRUIT.olive], {
        count: 5,
        from: [10, 225],
        to: [310, 135],
        rotation: 50,
        scale: 1.2,
      }),
      arrangeRow([TOMATO.cherryHalf, FRUIT.olive], { count: 3, from: [150, -225], to: [285, -160], scale: 1.1 }),
      placeItem(SPRIGS.rosemary, { x: 10, y: 85, rotation: -14, scale: 1.25 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.driedHerb], { count: 160, margin: 70 }),
    ],
  }),
  'syomga-s-asperzhi': createPlateScene({
    table: 'slate',
    cloth: ['sage', 'bottomLeft'],
    glaze: 'white',
    rotation: -32,
    topLeft: 'garlic',
    bottomRight: 'fork',
    food: [
      arrangeRow(GREENS.asparagus, {
        count: 7,
        from: [-170, -10],
        to: [150, -10],
        rotation: -80,
        scale: 1.2,
        elevation: 14,
      }),
      placeItem(SALMON.fillet, { y: 30, rotation: 4, scale: 1.3, elevation: 32 }),
      placeItem(CITRUS.lemonWedge, { x: 235, y: 205, rotation: -40, scale: 1.3 }),
      placeItem(CITRUS.lemonSlice, { x: 265, y: -130, scale: 1.15, elevation: 14 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.salt], { count: 170, radius: 300, aspect: 0.5, scale: 1.2 }),
    ],
  }),
  'midi-s-vino': createPotScene({
    table: 'tealWood',
    cloth: ['blueStripes', 'topLeft'],
    glaze: 'red',
    topLeft: 'lemon',
    bottomRight: 'bread',
    food: [
      fillVessel(BROTHS.chicken),
      scatterItems(ONION.dice, { count: 90, elevation: -3 }),
      arrangeRing(SHELLFISH.mussel, { count: 11, radius: 262, rotation: 35, ...SHINGLED, scale: 1.3, elevation: 8 }),
      arrangeRing(SHELLFISH.mussel, { count: 5, radius: 125, rotation: -40, ...SHINGLED, scale: 1.35, elevation: 44 }),
      placeItem(CITRUS.lemonWedge, { rotation: -30, scale: 1.15, sink: 6 }),
      sprinkleItems(FLAKES.parsley, { count: 150, scale: 1.5 }),
    ],
  }),
  'parzheni-kalmari': createPlateScene({
    table: 'marble',
    cloth: ['blueStripes', 'bottomRight'],
    glaze: 'teal',
    topLeft: 'garlic',
    food: [
      scatterItems(SQUID.friedRing, { count: 18, x: -45, y: 15, radius: 275, tilt: 0.08, scale: 1.3, sink: 2 }),
      placeItem(SIDE_BOWLS.garlicDip, { x: 235, y: -185, scale: 1.1, elevation: 30 }),
      arrangeRing(CITRUS.lemonWedge, {
        count: 2,
        radius: 305,
        startAngle: 12,
        sweep: 56,
        rotation: -45,
        scale: 1.3,
        sink: 4,
      }),
      sprinkleItems(FLAKES.blackPepper, { count: 90, radius: 300 }),
    ],
  }),
  'skaridi-s-chesan': createPotScene({
    table: 'navyStone',
    cloth: ['yellowChecks', 'bottomRight'],
    glaze: 'clay',
    topLeft: 'lemon',
    bottomRight: 'bread',
    food: [
      fillVessel(defineBroth('#c8841a', '#9c4c0a', '#e0a428')),
      arrangeRing(SHELLFISH.shrimp, { count: 7, radius: 235, rotation: -60, scale: 1.6, elevation: -3 }),
      arrangeRing(SHELLFISH.shrimp, {
        count: 2,
        radius: 55,
        rotation: -60,
        slope: [0, 0.1],
        scale: 1.5,
        elevation: 16,
      }),
      scatterItems([GARLIC.slice, CHILI.ring, GARLIC.slice], { count: 27, margin: 50, sink: 3, tilt: 0.05 }),
      sprinkleItems(FLAKES.parsley, { count: 150, scale: 1.4 }),
    ],
  }),
};
