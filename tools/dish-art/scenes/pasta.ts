import { createDeepPlateScene, createPanScene, createPlateScene } from '../layouts';
import { CHEESES, PARMESAN } from '../parts/cheese';
import { EGGS } from '../parts/eggs';
import { CITRUS } from '../parts/fruit';
import { definePool, fillVessel } from '../parts/generic/coatings';
import { defineDisc } from '../parts/generic/shapes';
import { defineCream, defineSauce } from '../parts/generic/surfaces';
import { FLAKES, LEAVES, SPRIGS } from '../parts/herbs';
import { BACON } from '../parts/meat/cured';
import { MINCE } from '../parts/meat/mince';
import { NUTS, WALNUT } from '../parts/nuts';
import { createNestLayers, NOODLES, PASTA } from '../parts/pasta';
import { SAUCES } from '../parts/sauces';
import { SHELLFISH, SQUID } from '../parts/seafood/shellfish';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { CABBAGE } from '../parts/vegetables/cabbages';
import { BEANS } from '../parts/vegetables/legumes';
import { SPRING_ONION } from '../parts/vegetables/onions';
import { CHILI, RED_PEPPER } from '../parts/vegetables/peppers';
import { CARROT } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, heapItems, placeItem, placeItems, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const SPROUT_AREA = { x: 225, y: -215, radius: 60 };

export const PASTA_SCENES: ScenesByDishId = {
  'spaghetti-bolognese': createDeepPlateScene({
    table: 'terracotta',
    cloth: ['greenStripes', 'topLeft'],
    glaze: 'oliveLaurel',
    topRight: 'cherryTomatoes',
    bottomLeft: 'basil',
    bottomRight: 'fork',
    food: [
      ...createNestLayers(NOODLES.spaghetti),
      placeItem(defineDisc({ ...SAUCES.lyutenitsa, bevel: 120 }, [380, 360], 26, 0.16), { elevation: 44 }),
      scatterItems(MINCE.spiced, { count: 190, radius: 175, sink: 4, scale: 1.15 }),
      scatterItems(PARMESAN.crumb, { count: 220, radius: 120, isClustered: true, sink: 1 }),
      placeItem(SPRIGS.basil, { x: 20, y: -20 }),
    ],
  }),
  'spaghetti-carbonara': createDeepPlateScene({
    table: 'marble',
    cloth: ['mustard', 'bottomLeft'],
    glaze: 'charcoal',
    bottomRight: 'fork',
    food: [
      ...createNestLayers(NOODLES.carbonara),
      arrangeRing(NOODLES.carbonara, { count: 8, radius: 115, rotation: 100, elevation: 44 }),
      arrangeRing(NOODLES.carbonara, { count: 5, radius: 50, rotation: 80, elevation: 58, scale: 0.85 }),
      scatterItems(BACON.pancetta, { count: 34, radius: 275, scale: 1.35, sink: 5 }),
      scatterItems(PARMESAN.crumb, { count: 260, radius: 170, isClustered: true, sink: 1 }),
      scatterItems(PARMESAN.shaving, { count: 4, radius: 80 }),
      sprinkleItems(FLAKES.blackPepper, { count: 260, radius: 290, scale: 1.4 }),
    ],
  }),
  lasagna: createPlateScene({
    table: 'walnut',
    cloth: ['redChecks', 'topLeft'],
    glaze: 'white',
    topRight: 'tomato',
    bottomRight: 'fork',
    food: [
      placeItem(definePool(SAUCES.tomato, [620, 480], 0.12), { y: 100, mode: 'drape' }),
      placeItem(PASTA.lasagna, { y: -10, scale: 1.1 }),
      sprinkleItems([FLAKES.driedHerb, PARMESAN.crumb], { count: 200, y: -110, radius: 230, aspect: 0.6 }),
    ],
  }),
  'penne-arrabbiata': createDeepPlateScene({
    table: 'navyStone',
    cloth: ['blueStripes', 'topRight'],
    glaze: 'white',
    topLeft: 'garlic',
    bottomRight: 'redChilies',
    food: [
      fillVessel(SAUCES.tomato, { elevation: -8 }),
      heapItems(PASTA.penne, { count: 80, radius: 285, height: 20, elevation: -18, scale: 1.1, tilt: 0.1 }),
      heapItems(PASTA.penne, { count: 36, radius: 265, height: 35, elevation: 12, scale: 1.3, tilt: 0.1 }),
      sprinkleItems(definePool(SAUCES.tomato, [56, 44], 0.3), { count: 10, radius: 260 }),
      scatterItems(CHILI.ring, { count: 10, radius: 240, scale: 1.4 }),
      sprinkleItems(FLAKES.parsley, { count: 110, radius: 290, scale: 1.3 }),
      scatterItems(LEAVES.parsley, { count: 3, radius: 40, scale: 1.2 }),
    ],
  }),
  'pasta-s-pesto': createDeepPlateScene({
    table: 'pine',
    cloth: ['redStripes', 'bottomRight'],
    glaze: 'enamel',
    topLeft: 'basil',
    bottomLeft: 'cherryTomatoes',
    food: [
      fillVessel(defineSauce('#6c9424', '#3c6414', '#a8bc40'), { elevation: -16 }),
      heapItems(PASTA.fusilli, { count: 80, radius: 285, height: 20, elevation: -20, scale: 1.15, tilt: 0.1 }),
      heapItems(PASTA.fusilli, { count: 44, radius: 260, height: 35, elevation: 4, scale: 1.2, tilt: 0.1 }),
      scatterItems(TOMATO.cherryHalf, { count: 8, radius: 260, innerRadius: 120, scale: 1.2, sink: 8 }),
      scatterItems(NUTS.pine, { count: 40, radius: 260 }),
      scatterItems(PARMESAN.shaving, { count: 6, radius: 190, scale: 0.9 }),
      placeItem(SPRIGS.basil, { scale: 1.2 }),
    ],
  }),
  gnocchi: createDeepPlateScene({
    table: 'smokedWood',
    cloth: ['sage', 'topRight'],
    glaze: 'teal',
    topLeft: 'walnuts',
    bottomRight: 'fork',
    food: [
      heapItems(PASTA.gnocco, { count: 36, radius: 275, height: 16, elevation: -16, scale: 1.15, tilt: 0.08 }),
      fillVessel(defineCream('#faefd0', '#efdca8')),
      scatterItems(WALNUT.half, { count: 7, radius: 245, sink: 8 }),
      scatterItems(CHEESES.gorgonzolaCrumb, { count: 15, radius: 260, sink: 5, scale: 1.15 }),
      sprinkleItems([FLAKES.blackPepper, FLAKES.blackPepper, WALNUT.crumb], { count: 150, radius: 300 }),
    ],
  }),
  'linguine-s-morski-darove': createDeepPlateScene({
    table: 'blueWood',
    glaze: 'blueLaurel',
    topRight: 'garlic',
    bottomLeft: 'fork',
    food: [
      ...createNestLayers(NOODLES.linguine),
      arrangeRing(NOODLES.linguine, { count: 6, radius: 85, rotation: 100, elevation: 42 }),
      arrangeRing(SHELLFISH.mussel, { count: 5, radius: 262, rotation: 35, scale: 1.2, sink: 6 }),
      arrangeRing(TOMATO.cherryHalf, { count: 5, radius: 275, startAngle: 40, sink: 5, scale: 1.1 }),
      scatterItems(SQUID.ring, { count: 8, radius: 230, tilt: 0.1 }),
      arrangeRing(SHELLFISH.shrimp, { count: 4, radius: 130, startAngle: 25, rotation: 60, scale: 1.15, sink: 6 }),
      sprinkleItems(FLAKES.parsley, { count: 130, radius: 310, scale: 1.2 }),
      placeItem(LEAVES.parsley, { scale: 1.2 }),
    ],
  }),
  gyoza: createPlateScene({
    table: 'pine',
    cloth: ['burgundy', 'topLeft'],
    glaze: 'charcoal',
    bottomRight: 'chopsticks',
    food: [
      arrangeRing(PASTA.gyoza, { count: 7, radius: 262, rotation: 42, elevation: 8, scale: 1.12 }),
      placeItem(SIDE_BOWLS.soySauce, { elevation: 0 }),
      scatterItems(SPRING_ONION.ring, { count: 4, radius: 45 }),
      scatterItems(SPRING_ONION.ring, { count: 26, radius: 350, innerRadius: 140 }),
    ],
  }),
  'nudli-sas-zelenchutsi': createPanScene({
    table: 'sageWood',
    glaze: 'castIron',
    handle: 'long',
    topLeft: 'garlic',
    bottomRight: 'chopsticks',
    food: [
      heapItems(NOODLES.soy, { count: 130, radius: 305, height: 45, elevation: -10, tilt: 0.06 }),
      scatterItems([CARROT.strip, CABBAGE.strip, RED_PEPPER.strip], {
        count: 54,
        radius: 310,
        sink: 5,
        scale: 1.15,
        tilt: 0.08,
      }),
      scatterItems(NOODLES.soy, { count: 9, radius: 240, sink: 8, tilt: 0.05 }),
      scatterItems(SPRING_ONION.strip, { count: 14, radius: 290, sink: 3, tilt: 0.1 }),
      scatterItems(SPRING_ONION.ring, { count: 26, radius: 170, isClustered: true }),
    ],
  }),
  'pad-thai': createPlateScene({
    table: 'plumStone',
    glaze: 'celadon',
    topRight: 'lime',
    bottomLeft: 'chopsticks',
    food: [
      heapItems(NOODLES.rice, { count: 70, radius: 262, height: 45, x: -15, tilt: 0.06 }),
      scatterItems([EGGS.scrambled, SPRING_ONION.strip, BEANS.sprout], { count: 45, radius: 265, sink: 4, tilt: 0.1 }),
      scatterItems(BEANS.sprout, { count: 34, ...SPROUT_AREA, rotation: 45, rotationRange: 40, sink: 4, tilt: 0.1 }),
      arrangeRing(SHELLFISH.shrimp, { count: 5, radius: 165, x: -20, rotation: 50, scale: 1.1, sink: 6 }),
      heapItems(NUTS.peanut, { count: 130, x: 60, y: 305, radius: 72, height: 24, elevation: 20 }),
      scatterItems(NUTS.peanut, { count: 70, radius: 130, isClustered: true, sink: 2 }),
      placeItems(CITRUS.limeWedge, { scale: 1.2 }, [305, 50, -80], [250, 185, -50]),
    ],
  }),
};
