import { createBoardScene, createPlateScene } from '../layouts';
import { FLATBREAD } from '../parts/dough/flatbreads';
import { WRAPS } from '../parts/dough/wraps';
import { CITRUS } from '../parts/fruit';
import { defineDollop } from '../parts/generic/coatings';
import { addStains } from '../parts/generic/modifiers';
import { FLAKES } from '../parts/herbs';
import { PORK } from '../parts/meat/pork';
import { SAUCES } from '../parts/sauces';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { RED_ONION, SPRING_ONION } from '../parts/vegetables/onions';
import { POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, arrangeRow, heapItems, placeItem, placeItems, scatterItems, sprinkleItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const WRAP_SCENES: ScenesByDishId = {
  'proletni-rultsa': createPlateScene({
    table: 'whiteWood',
    glaze: 'charcoal',
    rotation: -25,
    topLeft: 'mint',
    bottomRight: 'chopsticks',
    food: [
      placeItems(
        WRAPS.springRoll,
        { elevation: 6, scale: 1.04 },
        [-50, -240, 0],
        [-115, -82, 2],
        [-115, 78, -1],
        [-50, 238, 1],
      ),
      placeItem(SIDE_BOWLS.peanutSauce, { x: 260, y: -40, elevation: 6 }),
      placeItem(CITRUS.limeWedge, { x: 260, y: 140, rotation: -20 }),
    ],
  }),
  dyuner: createBoardScene({
    table: 'terracotta',
    board: 'slate',
    rotation: 8,
    topRight: 'yogurt',
    food: [
      scatterItems(POTATO.fry, {
        count: 12,
        x: 335,
        y: 170,
        radius: 55,
        aspect: 1.6,
        rotation: 100,
        rotationRange: 40,
        sink: 4,
        tilt: 0.1,
      }),
      placeItems(WRAPS.dyuner, { scale: 1.12 }, [-205, 5, -8], [135, -5, 4]),
    ],
  }),
  gyros: createPlateScene({
    table: 'tealWood',
    glaze: 'blueMeander',
    topRight: 'lemon',
    food: [
      placeItem(FLATBREAD.grilled, { elevation: 4 }),
      scatterItems(POTATO.fry, {
        count: 30,
        x: -185,
        y: -40,
        radius: 60,
        aspect: 2,
        rotation: 100,
        rotationRange: 25,
        sink: 5,
        tilt: 0.08,
      }),
      arrangeRow(TOMATO.halfSlice, { count: 4, from: [170, -160], to: [190, 140], rotation: -70, scale: 1.1, sink: 6 }),
      heapItems(PORK.strip, { count: 70, radius: 125, aspect: 2, height: 30, elevation: 28 }),
      scatterItems(RED_ONION.ring, { count: 7, x: 40, radius: 220, innerRadius: 110, tilt: 0.05, sink: 4 }),
      placeItem(addStains(defineDollop(SAUCES.yogurt, 98), ['#7cac48', 8, 0.5, 0.9]), { y: 10, sink: 4 }),
      sprinkleItems(FLAKES.driedHerb, { count: 170, radius: 310 }),
    ],
  }),
  tacos: createPlateScene({
    table: 'terracotta',
    cloth: ['greenStripes', 'bottomLeft'],
    glaze: 'teal',
    topRight: 'lime',
    food: [
      placeItem(WRAPS.taco, { x: -85, y: -165, rotation: -22, elevation: 16, scale: 1.2 }),
      placeItem(WRAPS.taco, { x: 5, y: 15, rotation: -18, elevation: 80, scale: 1.2 }),
      placeItem(WRAPS.taco, { x: 75, y: 200, rotation: -14, elevation: 144, scale: 1.2 }),
      placeItems(CITRUS.limeWedge, { scale: 1.1 }, [-295, 175, 60], [290, -170, -120]),
    ],
  }),
  burrito: createPlateScene({
    table: 'pine',
    cloth: ['greenChecks', 'topLeft'],
    glaze: 'red',
    rotation: 24,
    bottomRight: 'tomato',
    food: [placeItems(WRAPS.burrito, { elevation: 6, scale: 1.08 }, [-158, -10, -5], [158, 20, 5])],
  }),
  quesadilla: createPlateScene({
    table: 'ochre',
    glaze: 'cobalt',
    food: [
      arrangeRing(WRAPS.quesadilla, { count: 4, radius: 30, startAngle: 112, sweep: 288, elevation: 14, scale: 1.08 }),
      placeItem(SIDE_BOWLS.yogurt, { x: 185, y: 165, elevation: 2, scale: 1.05 }),
      scatterItems(SPRING_ONION.ring, { count: 10, radius: 280 }),
    ],
  }),
};
