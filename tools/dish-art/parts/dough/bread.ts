import { getSmoothstep, ORIGIN } from '../../math/geometry';
import { pickPointInEllipse, type Random } from '../../math/random';
import { arrangeRing, arrangeRow, placeItem, scatterItems, sprinkleItems } from '../../placement';
import type { Assembly, Layer, Part, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';
import { addStains, overrideMaterial } from '../generic/modifiers';
import { defineCrumb, defineDice } from '../generic/pieces';
import { defineBall, defineDisc, defineRoll } from '../generic/shapes';
import { CRUSTS } from '../generic/surfaces';
import { NUTS } from '../nuts';

function createBreadSlice(random: Random): Part {
  const outline = 'M-125 40C-150 -90 150 -90 125 40Q118 72 70 72H-70Q-118 72 -125 40Z';
  const pores = svg.repeatMarkup(230, () => {
    const [x, y] = pickPointInEllipse(random, 108, 52);
    const pore = svg.buildBlob(random, 1.5 + random() ** 6 * 9, 1.5 + random() ** 3 * 4, 0.3, 6);
    return svg.transformMarkup(`<path d="${pore}"/>`, [x, y + 10], random(30, 110));
  });
  return {
    size: [270, 156],
    markup: `${svg.fillGradient(outline, [0.5, '#f7e9c8'], [1, '#ecd09a'])}<g fill="#e1c592">${pores}</g>${svg.strokePath(outline, '#b8702a', 9)}`,
    relief: pores,
    material: {
      thickness: 10,
      bevel: 7,
      gloss: 0,
      translucency: 0.8,
      reliefDepth: 3,
      warp: [2.5, 24],
      bumps: [[0.6, 4]],
      edge: ['#7d3d12', 8, 0.8],
    },
    getHeight: () => 16,
  };
}

function createCracker(): Part {
  const holes =
    svg.drawCircle(ORIGIN, 3.5, '#8a5420') + svg.repeatMarkupRadially(6, svg.drawCircle([32, 0], 3.5, '#8a5420'));
  return {
    size: [140, 140],
    markup:
      svg.drawCircle(ORIGIN, 60, '#ecbc6c') +
      svg.repeatMarkupRadially(18, svg.drawCircle([57, 0], 11, '#ecbc6c')) +
      holes,
    relief: holes,
    material: { thickness: 8, bevel: 7, gloss: 0.1, bumps: [[1, 20]], edge: ['#c8802e', 14, 0.7] },
  };
}

function createMekitsa(random: Random): Part {
  const outline = svg.buildBlob(random, 185, 135, 0.26, 10);
  return {
    size: [460, 340],
    markup: svg.fillGradient(outline, [0.1, '#f8d888'], [0.5, '#e49c34'], [0.75, '#cc7820'], [1, '#f4c468']),
    material: {
      thickness: 38,
      bevel: 46,
      gloss: 0.6,
      translucency: 0.6,
      warp: [7, 60],
      bumps: [
        [10, 56],
        [2.6, 21],
        [0.4, 5],
      ],
      crest: ['#9c4a10', 10, 0.8],
    },
    getHeight: (x, y) => -12 * getSmoothstep(105, 30, Math.hypot(x, y * 1.3)),
  };
}

const EGG_WASHED_CRUST: Surface = {
  color: '#96420e',
  thickness: 60,
  gloss: 0.7,
  roughness: 0.25,
  translucency: 0.6,
  warp: [4, 60],
  bumps: [[1.2, 34]],
  streaks: ['#c8741e', 120, 12, 0.5],
  edge: ['#f4c460', 30, 1],
};

/** Two rows of slanted `strand` segments along the x axis. */
function createBraidLayers(strand: PartFactory, length: number, width: number, count: number): Layer[] {
  const rowOffset = length / (count - 1) / 4;
  return [-1, 1].map((side) =>
    arrangeRow(strand, {
      count,
      from: [-length / 2 + side * rowOffset, (side * width) / 2],
      to: [length / 2 + side * rowOffset, (side * width) / 2],
      rotation: side * 38,
      elevation: 0,
    }),
  );
}

const createSugarCrystal = defineCrumb(4.5, ['#fffdf6'], { translucency: 1 });

const KOZUNAK: Assembly = {
  layers: [
    placeItem(defineRoll({ ...EGG_WASHED_CRUST, color: '#f2c868', thickness: 20 }, [660, 230]), { elevation: 0 }),
    ...createBraidLayers(defineBall(EGG_WASHED_CRUST, [300, 178]), 480, 140, 4),
    placeItem(defineBall(EGG_WASHED_CRUST, [200, 170]), { x: 300, y: -35, rotation: -30, elevation: 0 }),
    sprinkleItems(NUTS.almond, { count: 26, radius: 350, aspect: 0.38, scaleRange: [0.85, 1.1] }),
    sprinkleItems(createSugarCrystal, { count: 420, radius: 345, aspect: 0.36 }),
  ],
};

const KOZUNAK_CRUMB: Surface = {
  color: '#fce08a',
  gloss: 0,
  translucency: 1,
  bevel: 9,
  bumps: [[1.3, 8]],
  streaks: ['#eab850', 50, 5, 0.8],
  edge: ['#9c4a14', 15, 1],
};

const KOZUNAK_SLICE: Assembly = {
  layers: [
    placeItem(defineDisc(KOZUNAK_CRUMB, [310, 225], 26, 0.1)),
    scatterItems(defineCrumb(14, ['#5a2414', '#7a3818'], { gloss: 0.6 }), {
      count: 10,
      radius: 115,
      aspect: 0.65,
      sink: 4,
    }),
  ],
};

const PITKA_CRUST: Surface = {
  color: '#cc7e2a',
  gloss: 0.35,
  translucency: 0.6,
  bumps: [
    [1.5, 60],
    [0.25, 6],
  ],
  stains: [['#b8661e', 110, 0.05, 0.6]],
};

const ORNAMENT: Surface = { ...PITKA_CRUST, color: '#efbc66', edge: ['#fbe6b0', 14, 1] };
const createOrnamentStrand = defineBall(ORNAMENT, [74, 36]);
const CROSS_ARM: Assembly = { layers: createBraidLayers(createOrnamentStrand, 170, 34, 5) };
const createOrnamentBall = defineBall(ORNAMENT, [38, 38]);

const ROSETTE: Assembly = {
  layers: [
    arrangeRing(defineBall(ORNAMENT, [46, 30]), { count: 7, radius: 38, elevation: 0 }),
    placeItem(createOrnamentBall, { elevation: 5 }),
  ],
};

const PITKA: Assembly = {
  layers: [
    placeItem(defineDisc({ ...PITKA_CRUST, bevel: 90, edge: ['#f3cf88', 36, 0.9] }, [790, 790], 60, 0.012), {
      elevation: 0,
    }),
    arrangeRing(createOrnamentStrand, { count: 38, radius: 318, rotation: 52, elevation: 56, scale: 1.1 }),
    arrangeRing(createOrnamentStrand, { count: 38, radius: 282, rotation: 128, startAngle: 4.7, elevation: 58 }),
    arrangeRing(CROSS_ARM, { count: 4, radius: 145, elevation: 60 }),
    arrangeRing(ROSETTE, { count: 4, radius: 170, startAngle: 45, elevation: 60, scale: 0.9 }),
    placeItem(ROSETTE, { elevation: 74, scale: 1.15 }),
  ],
};

export const BREAD = {
  slice: createBreadSlice,
  toast: addStains(createBreadSlice, ['#d8923a', 30, -0.2, 0.8]),
  wholemealToast: addStains(createBreadSlice, ['#8e5628', 30, -0.9, 0.9]),
  eggy: overrideMaterial(createBreadSlice, {
    bevel: 14,
    gloss: 0.55,
    reliefDepth: 0.8,
    warp: [3.5, 20],
    bumps: [
      [1.6, 20],
      [0.7, 7],
    ],
    stains: [
      ['#f8c844', 50, -1, 0.9],
      ['#d8841e', 55, -0.05, 0.8],
      ['#a04c10', 9, 0.3, 0.55],
    ],
    edge: ['#8e4412', 11, 1],
  }),
  crouton: overrideMaterial(defineDice(48, ['#f0c470', '#e6b054']), {
    ...CRUSTS.potato,
    gloss: 0.05,
    bumps: [[1.4, 7]],
  }),
  cracker: createCracker,
  mekitsa: createMekitsa,
  kozunak: KOZUNAK,
  kozunakSlice: KOZUNAK_SLICE,
  pitka: PITKA,
};
