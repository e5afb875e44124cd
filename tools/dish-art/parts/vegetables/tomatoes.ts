import { getPolarPoint, ORIGIN } from '../../math/geometry';
import type { Random } from '../../math/random';
import type { Part } from '../../scene';
import * as svg from '../../svg';
import { addStains, overrideMaterial } from '../generic/modifiers';
import { defineDice } from '../generic/pieces';
import { defineRoundSlice, drawSeedFan, halveSlice } from '../generic/slices';
import { WET_MATERIAL } from '../generic/surfaces';

function createWholeTomato(random: Random): Part {
  const drawCalyx = (color: string): string =>
    svg.repeatMarkupRadially(6, svg.fillPath('M0 -5Q18 -8 36 3Q16 5 0 5Z', color));
  const fruit = svg.fillGradient(
    svg.buildBlob(random, 74, 70, 0.03, 12),
    [0, '#f0611f'],
    [0.5, '#e42c14'],
    [1, '#d01c10'],
  );
  return {
    size: [154, 146],
    markup: fruit + drawCalyx('#417a22') + svg.drawCircle(ORIGIN, 4, '#a5b85a'),
    relief: drawCalyx('#fff'),
    material: { ...WET_MATERIAL, translucency: 0.4, thickness: 66, bevel: 68 },
    getHeight: (x, y) => 15 - 16 * Math.exp(-(x * x + y * y) / 600),
  };
}

function createTomatoWedge(random: Random): Part {
  const outline = `M-62 -18Q0 ${random(-36, -22)} 62 -18C56 56 -56 56 -62 -18Z`;
  const drawChambers = (color: string): string =>
    [-1, 1]
      .map((side) => svg.transformMarkup(svg.fillPath(svg.buildEllipse(21, 12), color), [side * 25, 7], side * -30))
      .join('');
  const seeds = svg.repeatMarkup(12, (index) => {
    const radians = (index < 6 ? 0.35 : 0.75) + index * 0.185;
    const [x, y] = getPolarPoint(random(29, 39), radians);
    return svg.transformMarkup(
      svg.fillPath(svg.buildEllipse(4.2, 2.1), '#f5b83f', 0.9),
      [x, y * 0.85 - 14],
      radians * 57 + random(-20, 20),
    );
  });
  const core = svg.blurMarkup(6, svg.transformMarkup(svg.fillPath(svg.buildEllipse(30, 14), '#fa9468'), [0, -19]));
  const skin = svg.strokePath('M62 -18C56 56 -56 56 -62 -18', '#cf170c', 7);
  return {
    size: [126, 80],
    markup: svg.fillWithDetails(outline, '#ec4226', core + svg.blurMarkup(1.2, drawChambers('#bd2409')) + seeds + skin),
    relief: drawChambers('#333') + seeds,
    material: {
      ...WET_MATERIAL,
      thickness: 16,
      bevel: 9,
      warp: [3, 40],
      reliefDepth: 2.5,
      bumps: [
        [1, 16],
        [0.22, 4],
      ],
      stains: [['#f87c5a', 4, 0.5, 0.3]],
    },
    getHeight: (x) => 9 - (x * x) / 450,
  };
}

const TOMATO_CORE =
  svg.drawCircle(ORIGIN, 12, '#f87c56', 0.7) +
  svg.repeatMarkupRadially(
    5,
    svg.fillPath('M14 -4L31 -17Q47 0 31 17L14 4Z', '#bd2409') + drawSeedFan(4, 28, 40, '#f2ac3a'),
  );

const createTomatoSlice = defineRoundSlice(76, ['#ee4a2a', '#e6361c', '#cf170c'], TOMATO_CORE);

export const TOMATO = {
  whole: createWholeTomato,
  wedge: createTomatoWedge,
  slice: createTomatoSlice,
  halfSlice: halveSlice(createTomatoSlice),
  bakedSlice: addStains(createTomatoSlice, ['#7a1c08', 30, 0.45, 0.6]),
  stewedSlice: defineRoundSlice(60, ['#d8340f', '#ee4a2a', '#b8140a']),
  cherryHalf: overrideMaterial(defineRoundSlice(36, ['#ee4a2a', '#e22c16', '#cf170c'], TOMATO_CORE), {
    thickness: 16,
    bevel: 8,
  }),
  dice: defineDice(30, ['#e8401f', '#f0583a', '#dc2c16'], '#c81a0c'),
};
