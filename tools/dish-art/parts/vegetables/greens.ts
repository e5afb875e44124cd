import { pickItem, type Random } from '../../math/random';
import type { Part } from '../../scene';
import * as svg from '../../svg';
import { defineCrumb } from '../generic/pieces';
import { defineRoll } from '../generic/shapes';
import { WET_MATERIAL } from '../generic/surfaces';
import { defineLeaf, LEAF_MATERIAL } from '../herbs';

function createLettuceLeaf(random: Random): Part {
  const outline = svg.buildBlob(random, 100, 62, 0.16, 26);
  const veins = svg.repeatMarkup(5, (index) => `M${index * 34 - 92} 0q22 ${random(8, 22)} 52 56`);
  const ribs =
    svg.strokePath('M-100 0H70', '#eef6c4', 9, 0.8) + svg.mirrorMarkup(svg.strokePath(veins, '#e2f0ac', 2.5, 0.6));
  return {
    size: [232, 146],
    markup:
      svg.fillGradient(outline, [0.1, '#c8e27c'], [1, pickItem(random, ['#5ca52a', '#7cbb36'])]) +
      svg.clipMarkup(outline, ribs),
    relief: ribs,
    material: {
      ...LEAF_MATERIAL,
      gloss: 0.5,
      translucency: 0.9,
      reliefBlur: 2,
      warp: [5, 24],
      bumps: [
        [6, 42],
        [1.5, 14],
      ],
    },
    getHeight: (_, y) => 8 + (y * y) / 260,
  };
}

function createRocketLeaf(random: Random): Part {
  const half = 'M-95 -1V2H-55Q-44 26 -34 20L-30 6Q-14 36 -2 28L0 8Q20 40 32 30L32 12Q70 30 95 -1Z';
  return {
    size: [194, 76],
    markup:
      svg.mirrorMarkup(svg.fillPath(half, random() < 0.5 ? '#3a7c22' : '#56962c')) +
      svg.strokePath('M-94 0H80', '#a8cc6c', 3),
    material: { thickness: 3, bevel: 3, gloss: 0.5, translucency: 0.6, warp: [9, 80], bumps: [[3, 30]] },
    getHeight: () => 5,
  };
}

function createAsparagusSpear(random: Random): Part {
  const drawScale = (x: number, y: number): string =>
    svg.transformMarkup(svg.fillPath('M-9 -7L16 0L-9 7Z', '#3c561e'), [x, y], y);
  const scales =
    svg.repeatMarkup(6, (index) => drawScale(index * 60 - 170 + random(-12, 12), index % 2 === 0 ? -7 : 7)) +
    svg.repeatMarkup(8, (index) => drawScale(188 + index * 9, (index % 2 === 0 ? -1 : 1) * (13 - index)));
  return {
    size: [570, 56],
    markup:
      svg.fillPath(`M${random(-280, -255)} -17L190 -12V12L-270 17Z`, '#78a830') +
      svg.fillPath('M172 -12C210 -30 256 -18 280 0C256 18 210 30 172 12Z', '#5a8428') +
      scales,
    relief: scales,
    material: {
      ...WET_MATERIAL,
      thickness: 16,
      bevel: 16,
      reliefDepth: -6,
      warp: [5, 190],
      stains: [['#5c5418', 34, 0.45, 0.6]],
    },
  };
}

function createOkra(random: Random): Part {
  const ridges = 'M-48 -8Q10 -10 66 0M-48 8Q10 10 66 0';
  return {
    size: [156, 52],
    markup:
      svg.fillPath(`M-52 -20Q20 -26 74 ${random(-5, 5)}Q20 26 -52 20Z`, '#66852a') +
      svg.strokePath(ridges, '#a9b854', 3) +
      svg.fillPath('M-50 -20Q-64 -16 -66 -6H-76V6H-66Q-64 16 -50 20Z', '#a0a848'),
    relief: svg.strokePath(ridges, '#fff', 4),
    material: { ...WET_MATERIAL, thickness: 18, bevel: 18, reliefDepth: 2.5, warp: [3, 60] },
  };
}

export const GREENS = {
  lettuce: createLettuceLeaf,
  rocket: createRocketLeaf,
  spinach: defineLeaf('#245c1c', '#4c8a30', 70, 0.7),
  wiltedSpinach: defineCrumb(30, ['#35581a', '#48691e', '#264614'], {
    thickness: 5,
    gloss: 0.8,
    warp: [9, 22],
    bumps: [[3, 16]],
  }),
  asparagus: createAsparagusSpear,
  okra: createOkra,
  lemongrass: defineRoll({ ...WET_MATERIAL, color: '#e2e29a', streaks: ['#8cac44', 160, 4, 0.9] }, [230, 26]),
};
