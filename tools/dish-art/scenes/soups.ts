import { createBowlScene } from '../layouts';
import { CITRUS } from '../parts/fruit';
import { defineDrizzle, drapeSauce, fillVessel } from '../parts/generic/coatings';
import { addSauceCoat } from '../parts/generic/modifiers';
import { defineBroth, defineCream } from '../parts/generic/surfaces';
import { RICE } from '../parts/grains';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { BEEF, LAMB } from '../parts/meat/beef-and-lamb';
import { MEATBALL } from '../parts/meat/mince';
import { CHICKEN } from '../parts/meat/poultry';
import { WALNUT } from '../parts/nuts';
import { PASTA } from '../parts/pasta';
import { BROTHS, DROPS } from '../parts/sauces';
import { FISH_PIECES } from '../parts/seafood/fish-pieces';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { BEANS, PULSES } from '../parts/vegetables/legumes';
import { GARLIC, SPRING_ONION } from '../parts/vegetables/onions';
import { GREEN_PEPPER, RED_PEPPER } from '../parts/vegetables/peppers';
import { CARROT, POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, placeItem, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const SOUP_VEGETABLES = [POTATO.dice, CARROT.dice, RED_PEPPER.dice, TOMATO.dice];

export const SOUP_SCENES: ScenesByDishId = {
  tarator: createBowlScene({
    table: 'tealWood',
    cloth: ['blueStripes', 'bottomRight'],
    glaze: 'troyanBlue',
    topLeft: 'cucumberSlices',
    topRight: 'walnuts',
    bottomLeft: 'garlic',
    bottomRight: 'woodenSpoon',
    food: [
      scatterItems(CUCUMBER.dice, { count: 330, elevationRange: [-13, -3], tilt: 0.35, scaleRange: [0.6, 1.1] }),
      fillVessel(defineCream('#f6f5e8', '#ecedd8'), { absorptionDepth: 4 }),
      placeItem(defineDrizzle('#d9b91e', 265), { mode: 'drape', maximumHeight: 5 }),
      scatterItems(CUCUMBER.dice, { count: 44, radius: 110, isClustered: true, sink: 3 }),
      sprinkleItems(FLAKES.dill, { count: 240 }),
      scatterItems(WALNUT.crumb, { count: 110, radius: 240, isClustered: true, scaleRange: [0.4, 1.4] }),
      placeItem(SPRIGS.dill, { x: 45, y: -55, rotation: -50, scale: 1.2 }),
      arrangeRow(CUCUMBER.slice, { count: 2, from: [-62, -22], to: [-30, 22], sink: 6 }),
      placeItem(WALNUT.half, { x: 58, y: 42, rotation: -35, sink: 3 }),
    ],
  }),
  'bob-chorba': createBowlScene({
    table: 'smokedWood',
    cloth: ['redStripes', 'bottomLeft'],
    glaze: 'troyanBrown',
    topRight: 'bread',
    bottomLeft: 'woodenSpoon',
    bottomRight: 'redChilies',
    food: [
      scatterItems(BEANS.stewed, { count: 105, elevationRange: [-23, -9], scale: 1.25 }),
      scatterItems([CARROT.dice, RED_PEPPER.dice], { count: 70, elevationRange: [-12, -2] }),
      scatterItems(BEANS.stewed, { count: 60, radius: 290, elevationRange: [-11, -3], scale: 1.3 }),
      fillVessel(BROTHS.paprika, { absorptionDepth: 7 }),
      sprinkleItems(DROPS.paprikaOil, { count: 150, maximumHeight: 2 }),
      sprinkleItems([FLAKES.parsley, FLAKES.driedHerb], { count: 220 }),
      placeItem(SPRIGS.mint),
    ],
  }),
  'shkembe-chorba': [
    ...createBowlScene({
      table: 'oak',
      cloth: ['redChecks', 'topLeft'],
      glaze: 'dottedClay',
      topLeft: 'redChilies',
      bottomLeft: 'garlic',
      bottomRight: 'spoon',
      food: [
        scatterItems(BEEF.tripe, { count: 30, radius: 275, elevationRange: [-22, -11], scale: 1.15 }),
        fillVessel({
          ...defineBroth('#fbeed2', '#f08a28', '#f8d698'),
          stains: [['#f4a23c', 90, 0.25, 0.7]],
          edge: ['#cc400a', 95, 1],
        }),
        drapeSauce('#f09a24', [340, 340], 0.4),
        sprinkleItems([DROPS.chiliOil, DROPS.oil], { count: 240, scaleRange: [0.3, 1.9], maximumHeight: 5 }),
        sprinkleItems(FLAKES.chili, { count: 190, radius: 170, isClustered: true, scale: 1.4 }),
      ],
    }),
    placeItem(SIDE_BOWLS.garlicVinegar, { x: 395, y: -395 }),
  ],
  'pileshka-supa': createBowlScene({
    table: 'blueWood',
    cloth: ['yellowChecks', 'bottomRight'],
    glaze: 'blueLaurel',
    topLeft: 'lemon',
    bottomRight: 'spoon',
    food: [
      scatterItems(PASTA.vermicelli, { count: 210, radius: 290, elevationRange: [-6, 2], tilt: 0.06 }),
      scatterItems([CARROT.dice, POTATO.dice, CARROT.dice], { count: 48, elevationRange: [-11, -2], scale: 1.15 }),
      scatterItems(CHICKEN.shred, { count: 17, radius: 245, elevationRange: [-6, 2], tilt: 0.1, scale: 1.15 }),
      fillVessel(defineBroth('#efc552', '#e0a028', '#f6da84')),
      sprinkleItems(DROPS.oil, { count: 120, maximumHeight: 2 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 190, scale: 1.3 }),
      arrangeRing(LEAVES.parsley, { count: 2, radius: 30, scale: 1.2 }),
    ],
  }),
  'supa-topcheta': createBowlScene({
    table: 'whiteWood',
    cloth: ['embroidered', 'topRight'],
    glaze: 'troyanGreen',
    topLeft: 'bread',
    bottomLeft: 'parsley',
    bottomRight: 'spoon',
    food: [
      scatterItems(RICE.white, { count: 200, elevationRange: [-7, -2] }),
      scatterItems(CARROT.dice, { count: 55, elevationRange: [-10, -3] }),
      scatterItems(MEATBALL.boiled, { count: 25, radius: 290, elevationRange: [-16, -9], scale: 0.62 }),
      fillVessel(defineBroth('#f7dc8c', '#eebb48', '#fbeab4')),
      sprinkleItems(DROPS.oil, { count: 170, maximumHeight: 2 }),
      sprinkleItems([FLAKES.parsley, FLAKES.driedHerb], { count: 260, scale: 1.3 }),
    ],
  }),
  'leshta-chorba': createBowlScene({
    table: 'sageWood',
    cloth: ['greenStripes', 'bottomLeft'],
    glaze: 'troyanCream',
    topLeft: 'savory',
    topRight: 'bread',
    bottomLeft: 'woodenSpoon',
    food: [
      scatterItems(PULSES.lentil, { count: 1000, margin: 32, elevationRange: [-13, 0] }),
      scatterItems([CARROT.dice, CARROT.dice, TOMATO.dice], { count: 42, elevationRange: [-3, 3], scale: 1.15 }),
      fillVessel(defineBroth('#a85a1c', '#9a400e', '#c47a2a')),
      scatterItems(addSauceCoat(GARLIC.clove, '#dca050'), { count: 4, radius: 230, innerRadius: 130, sink: 8 }),
      sprinkleItems(FLAKES.driedHerb, { count: 200, scale: 1.3 }),
      arrangeRing(SPRIGS.thyme, { count: 2, radius: 18, rotation: 60, sweep: 70, scale: 1.15 }),
    ],
  }),
  'ribena-chorba': createBowlScene({
    table: 'whiteWood',
    cloth: ['blueStripes', 'topLeft'],
    glaze: 'cobalt',
    topRight: 'bayLeaves',
    bottomLeft: 'lemon',
    bottomRight: 'spoon',
    food: [
      scatterItems(SOUP_VEGETABLES, { count: 100, elevationRange: [-17, -3], scale: 1.15 }),
      fillVessel(defineBroth('#e8a232', '#d4741a', '#f2c254'), { absorptionDepth: 10 }),
      sprinkleItems(DROPS.oil, { count: 140, maximumHeight: 2 }),
      arrangeRing([FISH_PIECES.steak, FISH_PIECES.chunk], {
        count: 6,
        radius: 205,
        rotation: 40,
        elevation: -12,
        scale: 1.25,
      }),
      drapeSauce('#e8a232', [330, 330], 0.3),
      placeItem(CITRUS.lemonSlice, { scale: 1.25 }),
      sprinkleItems([FLAKES.parsley, FLAKES.blackPepper], { count: 180, scale: 1.3 }),
      scatterItems(LEAVES.parsley, { count: 4, radius: 280, innerRadius: 80 }),
    ],
  }),
  'kurban-chorba': createBowlScene({
    table: 'smokedWood',
    cloth: ['embroidered', 'topLeft'],
    glaze: 'troyanGreen',
    topLeft: 'pitka',
    topRight: 'mint',
    bottomRight: 'woodenSpoon',
    food: [
      scatterItems(RICE.white, { count: 300, elevationRange: [-8, 0], scale: 1.25 }),
      scatterItems([CARROT.dice, GREEN_PEPPER.dice, TOMATO.dice], { count: 39, elevationRange: [-8, 0] }),
      scatterItems(LAMB.stewed, { count: 12, radius: 260, elevationRange: [-16, -8], tilt: 0.1 }),
      fillVessel(defineBroth('#cc701c', '#a02c08', '#e09838'), { elevation: 4, absorptionDepth: 7 }),
      sprinkleItems([DROPS.chiliOil, DROPS.oil], { count: 220, maximumHeight: 6 }),
      scatterItems(SPRING_ONION.ring, { count: 20, sink: 6 }),
      sprinkleItems([FLAKES.parsley, FLAKES.driedHerb], { count: 300, scale: 1.5 }),
      placeItem(SPRIGS.mint),
    ],
  }),
};
