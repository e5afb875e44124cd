// Cucumber and courgette.
import { placeItem, scatterItems, sprinkleItems } from '../../placement';
import type { Assembly } from '../../scene';
import * as svg from '../../svg';
import { addGrillMarks, addStains, overrideMaterial } from '../generic/modifiers';
import { defineDice } from '../generic/pieces';
import { defineBall, defineBlock, defineRoll } from '../generic/shapes';
import { defineRoundSlice, drawSeedFan, halveSlice } from '../generic/slices';
import { WET_MATERIAL } from '../generic/surfaces';
import { FLAKES } from '../herbs';
import { WALNUT } from '../nuts';
import { SAUCES } from '../sauces';

const CUCUMBER_CORE = svg.repeatMarkupRadially(
  3,
  svg.fillPath('M3 0L18 -20Q38 0 18 20Z', '#b5d67c', 0.85) + drawSeedFan(4, 19, 66, '#f5f8d8'),
);

const createCucumberSlice = defineRoundSlice(50, ['#dfeeb2', '#8cbf48', '#1f5a1a'], CUCUMBER_CORE);
const createCucumberDice = defineDice(23, ['#c3de84', '#add268', '#d2e69e'], '#2f7420');

const SNEZHANKA_SCOOP: Assembly = {
  layers: [
    placeItem(
      defineBall(
        {
          ...SAUCES.yogurt,
          gloss: 0.4,
          thickness: 85,
          warp: [5, 34],
          bumps: [
            [3.6, 36],
            [1.2, 13],
          ],
        },
        [300, 295],
      ),
      { elevation: 0 },
    ),
    sprinkleItems(overrideMaterial(addStains(createCucumberDice, ['#fbf9f0', 18, 0.1, 0.8]), { thickness: 3 }), {
      count: 55,
      radius: 132,
      scaleRange: [0.6, 1],
    }),
    sprinkleItems(FLAKES.dill, { count: 40, radius: 135 }),
    scatterItems(WALNUT.crumb, { count: 36, radius: 55, isClustered: true, sink: 3, scaleRange: [0.8, 2] }),
  ],
};

const createCourgetteSlice = defineRoundSlice(
  58,
  ['#f6ebb2', '#dde08a', '#2f6420'],
  drawSeedFan(9, 19, 320, '#dccb84'),
);

export const CUCUMBER = {
  slice: createCucumberSlice,
  dice: createCucumberDice,
  halfSlice: halveSlice(createCucumberSlice),
  chunk: defineDice(36, ['#c3de84', '#d2e69e'], '#2f7420'),
  snezhanka: SNEZHANKA_SCOOP,
};

export const GHERKIN = {
  whole: defineRoll(
    { ...WET_MATERIAL, color: '#62782a', bumps: [[2, 13]], streaks: ['#a4a848', 120, 10, 0.7] },
    [195, 66],
  ),
  slice: defineRoundSlice(36, ['#c4c064', '#8e9a38', '#4a5c1a'], drawSeedFan(9, 18, 320, '#e8e2a4')),
};

export const COURGETTE = {
  fried: addStains(
    overrideMaterial(createCourgetteSlice, { edge: ['#2c5a16', 9, 1], bumps: [[0.9, 10]], warp: [2, 30] }),
    ['#eab040', 40, -0.35, 0.8],
    ['#9c4c10', 20, 0.15, 0.8],
  ),
  grilled: addGrillMarks(addStains(createCourgetteSlice, ['#dca840', 40, 0.1, 0.5]), 34, '#7a4212'),
  baked: overrideMaterial(createCourgetteSlice, {
    stains: [['#dca438', 40, 0.1, 0.5]],
    edge: ['#2c641a', 15, 1],
  }),
  skewered: defineBlock({ ...WET_MATERIAL, color: '#38701e', edge: ['#d8dc84', 9, 0.9] }, [36, 114], 28),
};
