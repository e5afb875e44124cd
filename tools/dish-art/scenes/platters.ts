import { createBoardScene } from '../layouts';
import { CHEESES, KASHKAVAL, PARMESAN } from '../parts/cheese';
import { BREAD } from '../parts/dough/bread';
import { FRUIT } from '../parts/fruit';
import { SAUSAGE } from '../parts/meat/cured';
import { WALNUT } from '../parts/nuts';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { GHERKIN } from '../parts/vegetables/cucumbers';
import { arrangeRow, heapItems, placeItem, placeItems, scatterItems } from '../placement';
import type { ScenesByDishId } from '../scene';

const LUKANKA_ROW = { count: 10, from: [-340, -5], to: [340, 0] } as const;
const KASHKAVAL_ROW = { count: 4, from: [-320, 320], to: [-30, 320] } as const;

export const PLATTER_SCENES: ScenesByDishId = {
  lukanka: createBoardScene({
    table: 'walnut',
    cloth: ['embroidered', 'topRight'],
    board: 'maple',
    rotation: -10,
    food: [
      placeItem(SAUSAGE.lukanka, { x: -50, y: -205, elevation: 0 }),
      arrangeRow(SAUSAGE.lukankaSlice, {
        count: 2,
        from: [255, -205],
        to: [325, -195],
        rotation: 92,
        elevation: 34,
        slope: [-0.15, 0],
      }),
      arrangeRow(SAUSAGE.lukankaSlice, {
        ...LUKANKA_ROW,
        rotation: 108,
        elevation: 10,
        slope: [-0.15, 0],
        scale: 1.08,
      }),
      arrangeRow(KASHKAVAL.slice, { ...KASHKAVAL_ROW, rotation: -86, elevation: 10, slope: [-0.1, 0] }),
      placeItems(GHERKIN.whole, {}, [160, 215, -62], [245, 220, -56], [335, 225, -66]),
    ],
  }),
  'plato-sirena': createBoardScene({
    table: 'oak',
    cloth: ['sage', 'bottomRight'],
    board: 'slate',
    rotation: 8,
    food: [
      placeItem(CHEESES.brie, { x: -230, y: -160, rotation: -10, scale: 1.08 }),
      placeItem(CHEESES.gorgonzola, { x: 10, y: 35, rotation: -8, scale: 1.05 }),
      placeItem(PARMESAN.wedge, { x: -270, y: 205, rotation: -5, scale: 0.92 }),
      scatterItems(PARMESAN.chunk, { count: 4, x: -40, y: 240, radius: 60 }),
      heapItems(FRUIT.grape, { count: 22, x: 150, y: -215, radius: 135, aspect: 0.6, height: 35 }),
      placeItem(SIDE_BOWLS.honey, { x: 330, y: -25, elevation: 0, scale: 0.85 }),
      arrangeRow(BREAD.cracker, { count: 5, from: [120, 250], to: [360, 185], elevation: 10, slope: [-0.14, 0] }),
      placeItems(WALNUT.half, {}, [-370, 30, 20], [-280, 15, 100], [370, -190, 50], [360, -275, 0]),
    ],
  }),
};
