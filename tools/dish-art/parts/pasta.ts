// Pasta, noodles and dumplings.
import { mapRange, ORIGIN, TAU, type Point } from '../math/geometry';
import { sampleNoise } from '../math/noise';
import { pickItem, type Random } from '../math/random';
import { arrangeRing, heapItems } from '../placement';
import type { Layer, Material, Part, PartFactory } from '../scene';
import * as svg from '../svg';
import { overrideMaterial } from './generic/modifiers';
import { defineStrip } from './generic/pieces';
import { defineSquarePortion, type Stratum } from './generic/portions';
import { defineRoundSlice } from './generic/slices';
import { CRUSTS, defineCream, defineSear, WET_MATERIAL } from './generic/surfaces';

/** A twirled nest of radius 330 whose top is at elevation 45. */
export function createNestLayers(noodles: PartFactory): Layer[] {
  return [
    heapItems(noodles, { count: 70, radius: 260, height: 30, elevation: -22, tilt: 0.05 }),
    arrangeRing(noodles, { count: 13, radius: 265, rotation: 98, elevation: 12, scale: 1.15 }),
    arrangeRing(noodles, { count: 9, radius: 190, rotation: 78, elevation: 28, scale: 1.15 }),
  ];
}

const BOILED_DOUGH: Material = { ...WET_MATERIAL, gloss: 0.6, thickness: 16, bevel: 18, warp: [1.5, 50] };

function createPenne(random: Random): Part {
  const color = pickItem(random, ['#f6b04c', '#f29c3c', '#f8c060']);
  const ridges = svg.repeatMarkup(5, (index) => `M${-48 - index * 6} ${index * 7.5 - 15}h92`);
  const drawOpening = (fill: string, scale: number): string =>
    svg.transformMarkup(svg.fillPath(svg.buildEllipse(26, 12), fill), [54, 0], -50, scale);
  return {
    size: [160, 46],
    markup:
      svg.fillPath('M-44 -21H70L38 21H-76Z', color) +
      svg.strokePath(ridges, '#c8380e', 2.4, 0.6) +
      drawOpening('#f8c070', 1) +
      drawOpening('#7e1a08', 0.66),
    relief: svg.strokePath(ridges, '#000', 3, 0.5) + drawOpening('#000', 0.66),
    material: {
      ...BOILED_DOUGH,
      reliefDepth: 3,
      stains: [['#d4380c', 40, 0.15, 0.8]],
      edge: ['#c0300c', 7, 0.8],
      translucency: 0.4,
    },
  };
}

function createMacaroni(random: Random): Part {
  const opening = svg.transformMarkup(svg.fillPath(svg.buildEllipse(8, 12), '#8a4410'), [52, -1]);
  return {
    size: [140, 70],
    markup: svg.strokePath(`M-48 0Q0 ${random(4, 20)} 48 0`, pickItem(random, ['#fde8a8', '#fadc8c']), 40) + opening,
    relief: opening,
    material: { ...BOILED_DOUGH, edge: ['#d8902c', 6, 0.7], stains: [['#c8701c', 60, 0.2, 0.7]] },
  };
}

function createFusilli(random: Random): Part {
  const color = pickItem(random, ['#c9cc58', '#b2c046', '#d9d46a']);
  const blades = svg.repeatMarkup(5, (index) => `M${index * 25 - 62} 17c14 -2 10 -32 24 -34`);
  return {
    size: [146, 56],
    markup: svg.strokePath('M-52 0H52', '#4a7c1a', 30) + svg.strokePath(blades, color, 15),
    relief: svg.strokePath(blades, '#fff', 11),
    material: {
      ...BOILED_DOUGH,
      thickness: 11,
      reliefDepth: 8,
      reliefBlur: 2.5,
      stains: [
        ['#6a9c22', 24, 0.15, 0.7],
        ['#2c5a12', 4, 0.55, 0.9],
      ],
    },
  };
}

function createGnocco(random: Random): Part {
  const grooves = svg.repeatMarkup(5, (index) => `M${index * 17 - 36} -28q7 28 0 56`);
  const outline = svg.buildRoundedRectangle(random(104, 118), 76, 33);
  return {
    size: [120, 78],
    markup: svg.fillPath(outline, '#f5cc6c') + svg.strokePath(grooves, '#dca64a', 4, 0.7),
    relief: svg.strokePath(grooves, '#000', 6),
    material: {
      ...BOILED_DOUGH,
      thickness: 27,
      bevel: 33,
      reliefBlur: 2,
      warp: [3, 45],
      stains: [['#fdf3d4', 50, 0.3, 0.8]],
    },
  };
}

/** A dumpling on its side: the pleats are at the top and the seared base is at the bottom. */
function createGyoza(random: Random): Part {
  const outline = 'M-135 44C-120 -96 120 -96 135 44Q100 62 0 62T-135 44Z';
  const pleats = svg.repeatMarkup(7, (index) => {
    const x = (index - 3) * 30 + random(-3, 3);
    return `M${x} ${-62 + (x * x) / 260}q${16 - x * 0.1} 18 ${8 - x * 0.24} ${52 - Math.abs(x) * 0.16}`;
  });
  const sear =
    svg.blurMarkup(9, svg.strokePath('M-115 36Q0 52 115 36v60h-230', '#de9030', 58)) +
    svg.blurMarkup(5, svg.strokePath('M-100 44Q0 56 100 44v60h-200', '#94400e', random(24, 34), 0.9));
  return {
    size: [274, 130],
    markup: svg.overlayMarkup(svg.fillPath(outline, '#f6e6c0'), sear + svg.strokePath(pleats, '#c8a064', 3, 0.8)),
    relief: svg.transformMarkup(svg.strokePath(pleats, '#fff', 14), [-9, 0]) + svg.strokePath(pleats, '#000', 6),
    material: {
      ...BOILED_DOUGH,
      thickness: 26,
      bevel: 40,
      reliefDepth: 5,
      reliefBlur: 2,
      warp: [3, 26],
      bumps: [[0.9, 14]],
      stains: [['#e8b860', 9, 0.45, 0.4]],
    },
  };
}

const PASTA_SHEET: Stratum = [{ ...defineCream('#fdf0c8', '#f8dc94'), edge: ['#f3c458', 14, 1], warp: [7, 52] }, 22];

const RAGU: Stratum = [{ ...defineSear('#b83c16', '#64220c', '#dc7030', 1), warp: [7, 26] }, 36];

/** Five parallel curved strands, 250 units long. `waviness` is 0 for pasta and 5 for ramen. */
function defineNoodles(colors: readonly string[], strandWidth: number, waviness = 0): PartFactory {
  return (random) => {
    const phase = random(0, TAU);
    const curvature = random(0.002, 0.005);
    const buildStrand = (strandIndex: number): string =>
      svg.buildPolyline(
        mapRange(60, (_, ratio): Point => {
          const x = (ratio - 0.5) * 250;
          const wave = waviness * Math.sin(x / 11 + phase + strandIndex * 0.35);
          return [x, (strandIndex - 2) * strandWidth * 1.55 - 30 + curvature * x * x + wave];
        }),
      );
    return {
      size: [250 + strandWidth, 110 + strandWidth * 7.2],
      markup: svg.repeatMarkup(5, (index) => svg.strokePath(buildStrand(index), pickItem(random, colors), strandWidth)),
      material: { ...WET_MATERIAL, gloss: 0.6, thickness: 6, bevel: 4.5 },
      getHeight: (x, y) => 12 - (x * x) / 520 + 2 * sampleNoise(x / 40 + phase, y / 14),
    };
  };
}

export const PASTA = {
  vermicelli: defineStrip([130, 8], ['#fdf0c4', '#fae6a8'], { warp: [9, 45] }),
  penne: createPenne,
  macaroni: createMacaroni,
  macaroniSection: defineRoundSlice(22, ['#fde8a8', '#fadc8c', '#e0a440'], svg.drawCircle(ORIGIN, 23, '#cc8c34')),
  fusilli: createFusilli,
  gnocco: createGnocco,
  gyoza: createGyoza,
  lasagna: defineSquarePortion([PASTA_SHEET, RAGU, PASTA_SHEET, RAGU, PASTA_SHEET, RAGU], {
    ...CRUSTS.cheese,
    thickness: 12,
    warp: [10, 48],
    stains: [
      ['#eea030', 70, -0.05, 0.75],
      ['#cc4214', 55, 0.45, 0.8],
      ['#8e400e', 26, 0.42, 0.8],
    ],
  }),
};

export const NOODLES = {
  ramen: defineNoodles(['#f8dc86', '#f5d272', '#fae49c'], 9, 5),
  spaghetti: defineNoodles(['#f6d274', '#f2c65e', '#f9de90'], 10),
  carbonara: defineNoodles(['#fbd866', '#f8cc50', '#fde38a'], 11),
  linguine: defineNoodles(['#f6d88a', '#f3c870', '#f9e2a0'], 13),
  soy: defineNoodles(['#c98434', '#b56c26', '#dba04a'], 11, 3),
  rice: overrideMaterial(defineNoodles(['#e8a44c', '#de9038', '#f0bc68'], 19), {
    thickness: 5,
    bevel: 4,
    translucency: 0.4,
    edge: ['#b46820', 4, 0.6],
  }),
};
