import { createBoardScene, createPlateScene } from '../layouts';
import { SIRENE } from '../parts/cheese';
import { BREAD } from '../parts/dough/bread';
import { SANDWICHES } from '../parts/dough/sandwiches';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { arrangeRow, placeItem, placeItems, scatterItems } from '../placement';
import type { ScenesByDishId } from '../scene';

export const SANDWICH_SCENES: ScenesByDishId = {
  'parzheni-filii': createPlateScene({
    table: 'oak',
    cloth: ['blueChecks', 'bottomLeft'],
    glaze: 'celadon',
    bottomRight: 'fork',
    food: [
      arrangeRow(BREAD.eggy, { count: 3, from: [-60, -215], to: [-100, 175], rotation: -14, scale: 1.9, sink: 30 }),
      placeItem(SIDE_BOWLS.jam, { x: 270, y: -70, elevation: 8 }),
      placeItems(SIRENE.slab, {}, [225, 215, -50], [255, 150, -25]),
    ],
  }),
  printsesi: createPlateScene({
    table: 'tealWood',
    cloth: ['yellowChecks', 'topLeft'],
    glaze: 'tavern',
    bottomRight: 'savory',
    food: [placeItems(SANDWICHES.printsesa, { scale: 2.35, elevation: 4 }, [30, -175, 14], [-30, 140, 18])],
  }),
  'avokado-tost': createPlateScene({
    table: 'rose',
    cloth: ['sage', 'bottomLeft'],
    glaze: 'white',
    topLeft: 'cherryTomatoes',
    bottomRight: 'lemon',
    food: [placeItems(SANDWICHES.avocado, { scale: 2.4 }, [-45, -170, -18], [45, 140, -14])],
  }),
  bruschetta: createBoardScene({
    table: 'marble',
    cloth: ['greenStripes', 'topRight'],
    board: 'walnut',
    rotation: -12,
    topLeft: 'garlic',
    bottomRight: 'basil',
    food: [
      placeItems(
        SANDWICHES.bruschetta,
        { scale: 1.42 },
        [-275, -160, -52],
        [-10, -165, -56],
        [260, -160, -50],
        [-270, 155, -55],
        [0, 150, -50],
        [270, 155, -56],
      ),
    ],
  }),
  burger: createBoardScene({
    table: 'navyStone',
    cloth: ['redChecks', 'bottomRight'],
    board: 'round',
    topLeft: 'tomato',
    food: [placeItem(SANDWICHES.burger, { y: -40, scale: 1.15 })],
  }),
  'hot-dog': createBoardScene({
    table: 'ochre',
    cloth: ['redStripes', 'topLeft'],
    board: 'slate',
    rotation: -22,
    food: [placeItems(SANDWICHES.hotDog, { scale: 1.1 }, [-10, -158, 0], [10, 158, 1])],
  }),
  lyutenitsa: createBoardScene({
    table: 'blueWood',
    cloth: ['embroidered', 'bottomRight'],
    board: 'maple',
    rotation: 8,
    topRight: 'savory',
    food: [
      placeItems(SANDWICHES.lyutenitsa, { scale: 2.1 }, [-150, -170, -10], [-105, 145, -14]),
      placeItem(SIDE_BOWLS.lyutenitsa, { x: 285, y: -150, scale: 1.3 }),
      placeItem(SIRENE.slab, { x: 305, y: 160, rotation: -65 }),
      scatterItems(SIRENE.crumb, { count: 12, x: 250, y: 270, radius: 60, aspect: 0.6, scaleRange: [0.8, 2] }),
    ],
  }),
};
