import { ORIGIN } from '../../math/geometry';
import type { Random } from '../../math/random';
import { arrangeRing, placeItem, scatterItems } from '../../placement';
import type { Assembly, Part, PartFactory } from '../../scene';
import * as svg from '../../svg';
import { defineDollop } from '../generic/coatings';
import { overrideMaterial } from '../generic/modifiers';
import { defineDice, defineMound } from '../generic/pieces';
import { defineSauce, WET_MATERIAL } from '../generic/surfaces';
import { RICE } from '../grains';

function createNoriSheet(): Part {
  return {
    size: [200, 140],
    markup: svg.drawRectangle(ORIGIN, [200, 140], '#1a2814', 2),
    material: {
      thickness: 2,
      bevel: 2,
      roughness: 0.4,
      translucency: 0,
      warp: [1.2, 10],
      bumps: [
        [1, 14],
        [0.6, 4],
      ],
      stains: [['#3c5424', 5, 0.3, 0.6]],
    },
    getHeight: (x) => 0.5 * Math.sin(x / 2.6),
  };
}

function createGingerSlice(random: Random): Part {
  return {
    size: [102, 68],
    markup: svg.fillPath(svg.buildBlob(random, 46, 30, 0.1), '#fbcdb4'),
    material: {
      ...WET_MATERIAL,
      thickness: 1.5,
      bevel: 1.5,
      warp: [3, 30],
      streaks: ['#f3a794', 60, 4, 0.5],
      edge: ['#f59c90', 8, 0.8],
    },
    getHeight: (x, y) => 3 + (y * y) / 70 + 3 * Math.sin(x / 12),
  };
}

const FISH_SLICE_OUTLINE =
  'M-112 -30Q-104 -47 -70 -49Q20 -55 104 -42Q124 -36 118 -10L108 30Q102 46 70 47Q-20 54 -104 42Q-124 38 -119 12Z';

function defineNigiri(color: string, darkColor: string, fatColor: string): Assembly {
  const createFishSlice = (random: Random): Part => {
    const stripes = svg.repeatMarkup(11, (index) =>
      svg.strokePath(`M${index * 26 - 160 + random(-3, 3)} -56q44 40 46 112`, fatColor, random(2.5, 5.5), 0.85),
    );
    const flesh = svg.fillGradient(FISH_SLICE_OUTLINE, [0.2, color], [1, darkColor]);
    return {
      size: [246, 108],
      markup: svg.clipMarkup(FISH_SLICE_OUTLINE, flesh + svg.blurMarkup(0.9, stripes)),
      relief: stripes,
      material: {
        ...WET_MATERIAL,
        roughness: 0.22,
        thickness: 12,
        bevel: 10,
        reliefDepth: -0.9,
        warp: [2.5, 40],
        bumps: [[0.8, 22]],
      },
      getHeight: (x, y) => 30 - (x * x) / 480 - (y * y) / 170,
    };
  };
  return {
    layers: [
      placeItem(defineMound(RICE.sushi, '#f1ead8', [104, 60], 8), { elevation: 22 }),
      scatterItems(RICE.sushi, {
        count: 110,
        radius: 102,
        innerRadius: 88,
        aspect: 0.58,
        elevationRange: [22, 30],
      }),
      placeItem(createFishSlice, { elevation: 28 }),
    ],
  };
}

function defineMaki(fillings: PartFactory[]): Assembly {
  const createRoll = (random: Random): Part => {
    const outline = svg.buildBlob(random, 66, 64, 0.04, 10);
    return {
      size: [146, 142],
      markup: svg.fillPath(outline, '#efe8d4') + svg.strokePath(outline, '#172412', 9),
      relief: svg.strokePath(outline, '#fff', 9),
      material: { thickness: 6, bevel: 3, reliefDepth: 6, gloss: 0.35, warp: [1, 9], bumps: [[0.6, 4]] },
    };
  };
  return {
    layers: [
      placeItem(createRoll, { elevation: 32 }),
      scatterItems(RICE.sushi, { count: 90, radius: 52, innerRadius: 28, elevationRange: [38, 43], scale: 0.9 }),
      arrangeRing(fillings, {
        count: fillings.length,
        radius: fillings.length > 1 ? 16 : 0,
        startAngle: 20,
        elevation: 40,
      }),
    ],
  };
}

function defineMakiFilling(size: number, color: string, skinColor?: string): PartFactory {
  return overrideMaterial(defineDice(size, [color], skinColor), { thickness: 9, bumps: [[1, 9]] });
}

export const NIGIRI = {
  salmon: defineNigiri('#fb7f3c', '#f2602a', '#ffe0c4'),
  tuna: defineNigiri('#d02a3a', '#ac172c', '#dc505a'),
};

export const MAKI = {
  salmon: defineMaki([defineMakiFilling(56, '#fa7434')]),
  tuna: defineMaki([defineMakiFilling(56, '#c8243a')]),
  avocado: defineMaki([
    defineMakiFilling(44, '#a9cc48', '#5a9428'),
    defineMakiFilling(36, '#cfe698', '#256a1c'),
    defineMakiFilling(34, '#7cb034'),
  ]),
  mixed: defineMaki([
    defineMakiFilling(40, '#fa7434'),
    defineMakiFilling(33, '#bcd35a', '#5a9428'),
    defineMakiFilling(30, '#d5e8a0', '#256a1c'),
  ]),
};

export const SUSHI_GARNISHES = {
  nori: createNoriSheet,
  ginger: createGingerSlice,
  wasabi: defineDollop({ ...defineSauce('#a9c84c', '#8fb53a', '#c5dc78'), gloss: 0.1, thickness: 28 }, 46),
};
