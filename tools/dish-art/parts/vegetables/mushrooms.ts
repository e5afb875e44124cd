import { pickItem, type Random } from '../../math/random';
import type { Part } from '../../scene';
import * as svg from '../../svg';
import { addStains } from '../generic/modifiers';
import { WET_MATERIAL } from '../generic/surfaces';

function createMushroomSlice(random: Random): Part {
  const half = `M40 -1C40 30 20 50 -4 46Q-16 40 -8 ${random(14, 18)}L-40 16Q-44 8 -42 -1Z`;
  const gills = svg.blurMarkup(1.2, svg.mirrorMarkup(svg.fillPath('M-8 16Q10 14 6 28Q0 38 -9 36Z', '#5e3a1e')));
  return {
    size: [90, 98],
    markup:
      svg.mirrorMarkup(svg.fillPath(half, pickItem(random, ['#e6c896', '#dab67e']))) +
      gills +
      svg.mirrorMarkup(svg.strokePath('M38 0C38 29 19 48 -3 44', '#8a5426', 6)),
    relief: gills,
    material: {
      ...WET_MATERIAL,
      gloss: 0.6,
      thickness: 8,
      bevel: 5,
      warp: [2.5, 36],
      bumps: [[0.6, 14]],
      stains: [['#b47a3a', 28, 0.25, 0.55]],
      edge: ['#96602c', 6, 0.7],
    },
    getHeight: () => 4,
  };
}

function createPorciniSlice(random: Random): Part {
  const stem = `M14 -18Q-20 -20 -48 -32Q-78 ${random(-34, -24)} -76 0Q-78 30 -48 32Q-20 20 14 18Z`;
  const cap = 'M6 -58C74 -64 74 64 6 58';
  return {
    size: [160, 132],
    markup:
      svg.fillPath(stem, '#ecd09a') +
      svg.fillPath(`${cap}Z`, '#e4be80') +
      svg.mirrorMarkup(svg.strokePath('M12 24L10 50', '#9a7630', 13)) +
      svg.strokePath(cap, '#642e10', 14),
    material: {
      ...WET_MATERIAL,
      thickness: 11,
      bevel: 6,
      warp: [3, 36],
      bumps: [[0.8, 14]],
      stains: [['#a85a1c', 30, 0.1, 0.7]],
      edge: ['#7e4014', 8, 0.9],
    },
  };
}

export const MUSHROOM = {
  slice: createMushroomSlice,
  browned: addStains(createMushroomSlice, ['#9c5c24', 40, -0.1, 0.5]),
  porcini: createPorciniSlice,
};
