// Bacon, ham and sausages.
import type { Point } from '../../math/geometry';
import { pickPointInEllipse, type Random } from '../../math/random';
import type { Part, PartFactory } from '../../scene';
import * as svg from '../../svg';
import { overrideMaterial } from '../generic/modifiers';
import { defineDice } from '../generic/pieces';
import { applyOverlay, createSolid, defineBlock, defineRoll } from '../generic/shapes';
import { defineSear } from '../generic/surfaces';

const createBaconDice = overrideMaterial(defineDice(32, ['#b8482a', '#9c3418', '#cc6440'], '#f0c48c'), {
  edge: ['#7a2a0e', 5, 0.7],
});

function createBaconRasher(random: Random): Part {
  const outline = svg.buildRoundedRectangle(random(340, 370), 92, 14);
  const rasher = createSolid(defineSear('#b4402a', '#6e1c0c', '#d8683c', 0.4), outline, [370, 92], {
    thickness: 6,
    bevel: 6,
    warp: [10, 52],
  });
  return {
    ...applyOverlay(rasher, svg.strokePath('M-190 -24H190M-190 20H190', '#f0bc88', 14, 0.9)),
    getHeight: (x) => 6 + 5 * Math.sin(x / 15),
  };
}

/** A slice of sausage with specks of fat. */
function defineSausageSlice([length, width]: Point, color: string, fatColor: string, casingColor: string): PartFactory {
  return (random) => {
    const specks = svg.repeatMarkup(Math.round((length * width) / 170), () =>
      svg.transformMarkup(
        svg.fillPath(svg.buildBlob(random, random(1.5, 5), random(1.5, 3.5), 0.4, 6), fatColor, 0.85),
        pickPointInEllipse(random, length * 0.43, width * 0.43),
        random(0, 180),
      ),
    );
    return {
      size: [length * 1.05, width * 1.05],
      markup: svg.fillPath(svg.buildBlob(random, length / 2, width / 2, 0.04, 14), color) + specks,
      material: {
        thickness: 7,
        bevel: 4,
        gloss: 0.8,
        roughness: 0.2,
        bumps: [
          [1, 24],
          [0.35, 5],
        ],
        edge: [casingColor, 8, 0.9],
      },
    };
  };
}

export const BACON = {
  dice: createBaconDice,
  pancetta: overrideMaterial(createBaconDice, {
    gloss: 0.5,
    warp: [3.5, 18],
    bumps: [[1.6, 12]],
    stains: [['#7a2a0e', 16, 0.15, 0.7]],
  }),
  rasher: createBaconRasher,
};

export const HAM = {
  strip: defineBlock(
    { color: '#f2aea0', gloss: 0.5, stains: [['#fbdcd0', 9, 0.4, 0.7]], edge: ['#c86a56', 5, 0.8] },
    [100, 36],
    9,
    3,
  ),
};

export const SAUSAGE = {
  pepperoni: defineSausageSlice([96, 92], '#b8321a', '#f2aa78', '#7c1a0c'),
  baked: overrideMaterial(defineSausageSlice([96, 84], '#9c3a1c', '#d88c5c', '#4e1408'), {
    thickness: 16,
    bevel: 8,
  }),
  lukanka: defineRoll(
    {
      color: '#642a18',
      thickness: 34,
      bevel: 36,
      gloss: 0.1,
      warp: [5, 90],
      bumps: [
        [2.5, 28],
        [0.8, 8],
      ],
      streaks: ['#c8ac98', 120, 9, 0.6],
      stains: [
        ['#eee4d8', 130, 0.05, 0.5],
        ['#f6f0e6', 4, 0.2, 0.5],
      ],
    },
    [680, 165],
  ),
  lukankaSlice: defineSausageSlice([168, 96], '#8e1e1a', '#f3cdb8', '#4e1410'),
};
