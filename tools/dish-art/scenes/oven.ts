import { createBakingDishScene, createPlateScene } from '../layouts';
import { BAKES } from '../parts/bakes';
import { MOZZARELLA, PARMESAN } from '../parts/cheese';
import { DRIED_FRUIT, FRUIT } from '../parts/fruit';
import { defineDollop, defineZigzag, fillVessel } from '../parts/generic/coatings';
import { defineMound } from '../parts/generic/pieces';
import { RICE } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { LAMB } from '../parts/meat/beef-and-lamb';
import { MINCE } from '../parts/meat/mince';
import { CHICKEN, TURKEY } from '../parts/meat/poultry';
import { NUTS } from '../parts/nuts';
import { BROTHS, DROPS, SAUCES } from '../parts/sauces';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { AUBERGINE } from '../parts/vegetables/aubergines';
import { CAULIFLOWER } from '../parts/vegetables/cabbages';
import { COURGETTE } from '../parts/vegetables/cucumbers';
import { SPRING_ONION } from '../parts/vegetables/onions';
import { POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, placeItem, placeItems, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const RATATOUILLE_SLICES = [AUBERGINE.baked, COURGETTE.baked, TOMATO.stewedSlice];
const SHINGLED_AUBERGINE = { slope: [-0.07, 0], scale: 1.55, elevation: -10 } as const;

export const OVEN_SCENES: ScenesByDishId = {
  musaka: createPlateScene({
    table: 'whiteWood',
    cloth: ['greenChecks', 'bottomRight'],
    glaze: 'troyanGreen',
    topLeft: 'tomato',
    bottomRight: 'fork',
    food: [
      placeItem(BAKES.musaka, { y: -105, scale: 1.15 }),
      scatterItems([MINCE.lump, POTATO.stewedDice], { count: 7, x: -170, y: 265, radius: 90, aspect: 0.4, sink: 8 }),
      placeItem(defineDollop(SAUCES.yogurt, 88), { x: 245, y: 245, elevation: 34 }),
      sprinkleItems(FLAKES.driedHerb, { count: 120, y: -100, radius: 250, aspect: 0.6, scale: 1.3 }),
      scatterItems(LEAVES.parsley, { count: 3, y: -115, radius: 36, scale: 1.3 }),
    ],
  }),
  'pile-s-kartofi': createBakingDishScene({
    table: 'blueWood',
    cloth: ['yellowChecks', 'topRight'],
    glaze: 'enamel',
    shape: 'rectangle',
    rotation: -14,
    topLeft: 'garlic',
    bottomRight: 'paprika',
    food: [
      fillVessel(BROTHS.paprika, { elevation: -22 }),
      scatterItems(POTATO.wedge, { count: 75, margin: 70, elevationRange: [-30, -14], tilt: 0.12, scale: 1.1 }),
      placeItems(
        CHICKEN.drumstick,
        { elevation: 8, scale: 1.12 },
        [-175, -125, 20],
        [185, -135, 165],
        [-170, 130, -15],
        [185, 120, 200],
      ),
      sprinkleItems([FLAKES.driedHerb, FLAKES.chili, FLAKES.parsley], { count: 260 }),
      placeItem(SPRIGS.thyme, { rotation: 10, scale: 1.2 }),
    ],
  }),
  'pecheno-agneshko': createBakingDishScene({
    table: 'sageWood',
    cloth: ['embroidered', 'bottomLeft'],
    glaze: 'seasonedSteel',
    shape: 'rectangle',
    rotation: -22,
    topLeft: 'mint',
    bottomRight: 'garlic',
    food: [
      fillVessel(BROTHS.brown, { elevation: -24 }),
      scatterItems(POTATO.roasted, { count: 74, margin: 55, elevationRange: [-26, -10], tilt: 0.1 }),
      arrangeRow(SPRING_ONION.stalk, { count: 5, from: [150, 120], to: [190, 200], rotation: -18, sink: 4 }),
      placeItem(LAMB.leg, { x: -20, rotation: -8, scale: 1.08, elevation: 24 }),
      arrangeRow(SPRIGS.mint, { count: 2, from: [-290, 215], to: [170, -175], scale: 1.05 }),
      sprinkleItems([FLAKES.driedHerb, FLAKES.blackPepper], { count: 300, scale: 1.2 }),
    ],
  }),
  'puyka-s-kesteni': createPlateScene({
    table: 'greenStone',
    cloth: ['burgundy', 'bottomRight'],
    glaze: 'goldRim',
    rotation: 50,
    topLeft: 'paprika',
    food: [
      placeItem(defineMound(RICE.golden, '#e0b458', [330, 330], 8), { scale: 1.2, elevation: 16 }),
      scatterItems(DRIED_FRUIT.raisin, { count: 44, radius: 375, innerRadius: 220, sink: 3 }),
      scatterItems(NUTS.chestnut, { count: 20, radius: 355, innerRadius: 305, sink: 6 }),
      placeItem(TURKEY.roast, { x: -25, scale: 1.12, elevation: 30 }),
      arrangeRing(SPRIGS.thyme, { count: 3, radius: 335, startAngle: 60, rotation: 80 }),
      sprinkleItems(FLAKES.driedHerb, { count: 160, radius: 280 }),
    ],
  }),
  parmigiana: createBakingDishScene({
    table: 'marble',
    cloth: ['redChecks', 'bottomLeft'],
    glaze: 'teal',
    shape: 'oval',
    rotation: -28,
    topLeft: 'cherryTomatoes',
    bottomRight: 'basil',
    food: [
      fillVessel({ ...SAUCES.tomato, edge: ['#6e1806', 45, 0.85] }),
      arrangeRow(AUBERGINE.baked, { count: 4, from: [-210, -175], to: [210, -175], ...SHINGLED_AUBERGINE }),
      arrangeRow(AUBERGINE.baked, {
        count: 5,
        from: [-305, 0],
        to: [305, 0],
        slope: [0.07, 0],
        scale: 1.55,
        elevation: -8,
      }),
      arrangeRow(AUBERGINE.baked, { count: 4, from: [-210, 175], to: [210, 175], ...SHINGLED_AUBERGINE }),
      arrangeRow(MOZZARELLA.onSauce, { count: 3, from: [-235, -85], to: [215, -100] }),
      arrangeRow(MOZZARELLA.onSauce, { count: 3, from: [-205, 105], to: [240, 90], rotation: 160 }),
      sprinkleItems(PARMESAN.crumb, { count: 150 }),
      placeItem(SPRIGS.basil, { scale: 1.3 }),
    ],
  }),
  'pechen-karfiol': createPlateScene({
    table: 'rose',
    cloth: ['sage', 'topLeft'],
    glaze: 'charcoal',
    bottomRight: 'lemon',
    food: [
      arrangeRow(CAULIFLOWER.steak, { count: 2, from: [-175, -75], to: [165, 165], rotation: 22, scale: 1.3, sink: 6 }),
      arrangeRow(defineZigzag(SAUCES.tahini.color, [300, 80], 3, 9), {
        count: 2,
        from: [-150, -150],
        to: [190, 90],
        rotation: 22,
        mode: 'drape',
      }),
      placeItem(SIDE_BOWLS.tahini, { x: 185, y: -215, scale: 1, elevation: 6 }),
      scatterItems(FRUIT.pomegranate, { count: 64, radius: 345, sink: 2 }),
      sprinkleItems(FLAKES.parsley, { count: 90, radius: 350, scale: 1.5 }),
      scatterItems(LEAVES.parsley, { count: 4, x: -150, y: 240, radius: 45, scale: 1.3 }),
    ],
  }),
  ratatouille: createBakingDishScene({
    table: 'whiteWood',
    cloth: ['blueStripes', 'topRight'],
    glaze: 'mustard',
    shape: 'round',
    topLeft: 'garlic',
    bottomRight: 'woodenSpoon',
    food: [
      fillVessel(SAUCES.tomato),
      arrangeRing(RATATOUILLE_SLICES, { count: 54, radius: 312, slope: [0, 0.35], scale: 1.12, elevation: 10 }),
      arrangeRing(RATATOUILLE_SLICES, { count: 33, radius: 185, slope: [0, 0.35], scale: 1.06, elevation: 16 }),
      arrangeRing(RATATOUILLE_SLICES, { count: 12, radius: 66, slope: [0, 0.35], scale: 0.95, elevation: 22 }),
      sprinkleItems([FLAKES.driedHerb, FLAKES.blackPepper, DROPS.oil], { count: 240, scale: 1.2 }),
      placeItem(SPRIGS.thyme, { rotation: -35, scale: 1.3 }),
    ],
  }),
};
