import { createBoardScene } from '../layouts';
import { MOZZARELLA } from '../parts/cheese';
import { LAHMADZHUN, PIZZA } from '../parts/dough/flatbreads';
import { CITRUS } from '../parts/fruit';
import { FLAKES, LEAVES } from '../parts/herbs';
import { SAUSAGE } from '../parts/meat/cured';
import { MINCE } from '../parts/meat/mince';
import { DROPS } from '../parts/sauces';
import { ONION } from '../parts/vegetables/onions';
import { RED_PEPPER } from '../parts/vegetables/peppers';
import { arrangeRing, placeItem, placeItems, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const PIZZA_SCENES: ScenesByDishId = {
  'pizza-margherita': createBoardScene({
    table: 'slate',
    board: 'peel',
    topLeft: 'cherryTomatoes',
    bottomLeft: 'basil',
    food: [
      placeItem(PIZZA.base, { elevation: 2 }),
      placeItem(PIZZA.sauce, { mode: 'drape' }),
      arrangeRing(MOZZARELLA.melted, { count: 8, radius: 238, scale: 1.3, mode: 'drape' }),
      arrangeRing(MOZZARELLA.melted, { count: 3, radius: 90, rotation: 70, scale: 1.2, mode: 'drape' }),
      placeItem(PIZZA.cuts, { rotation: 12, mode: 'drape' }),
      sprinkleItems(DROPS.oil, { count: 40, radius: 310 }),
      sprinkleItems(FLAKES.driedHerb, { count: 170, radius: 330 }),
      scatterItems(LEAVES.basil, { count: 9, radius: 265, scaleRange: [0.75, 1.15], tilt: 0.12 }),
    ],
  }),
  'pizza-pepperoni': createBoardScene({
    table: 'whiteWood',
    cloth: ['redChecks', 'bottomLeft'],
    board: 'round',
    topRight: 'redChilies',
    food: [
      placeItem(PIZZA.base, { elevation: 2 }),
      placeItem(PIZZA.sauce, { mode: 'drape' }),
      placeItem(PIZZA.cheese, { mode: 'drape' }),
      placeItem(PIZZA.cuts, { rotation: 30, mode: 'drape' }),
      arrangeRing(SAUSAGE.pepperoni, { count: 12, radius: 265, scale: 1.15, sink: 2 }),
      arrangeRing(SAUSAGE.pepperoni, { count: 6, radius: 138, startAngle: 14, scale: 1.15, sink: 2 }),
      placeItem(SAUSAGE.pepperoni, { x: 6, y: -8, scale: 1.15, sink: 2 }),
      sprinkleItems(DROPS.paprikaOil, { count: 60, radius: 310 }),
      sprinkleItems(FLAKES.driedHerb, { count: 220, radius: 330 }),
    ],
  }),
  lahmadzhun: createBoardScene({
    table: 'tealWood',
    board: 'round',
    topLeft: 'parsley',
    bottomRight: 'lemon',
    food: [
      placeItem(LAHMADZHUN.base, { elevation: 4 }),
      placeItem(LAHMADZHUN.spread, { mode: 'drape' }),
      sprinkleItems(MINCE.spiced, { count: 300, radius: 345, scale: 0.9 }),
      sprinkleItems([RED_PEPPER.dice, ONION.dice], { count: 90, radius: 345, scale: 0.5 }),
      sprinkleItems(FLAKES.parsley, { count: 150, radius: 350 }),
      scatterItems(LEAVES.parsley, { count: 26, radius: 230, aspect: 0.35, scale: 1.25, tilt: 0.1, sink: 4 }),
      scatterItems(ONION.dice, { count: 34, radius: 215, aspect: 0.33, scale: 1.1, sink: 2 }),
      placeItems(CITRUS.lemonWedge, { scale: 1.3 }, [130, 190, -25], [-120, -185, 160]),
    ],
  }),
};
