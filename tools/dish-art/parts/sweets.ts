import { getSmoothstep } from '../math/geometry';
import { placeItem, sprinkleItems } from '../placement';
import type { Assembly, Part, Surface } from '../scene';
import * as svg from '../svg';
import { defineDusting } from './generic/coatings';
import { defineMoldedDessert, defineSquarePortion, type Stratum } from './generic/portions';
import { createSolid, defineChunk, defineDisc, defineRoll } from './generic/shapes';
import { defineBroth, defineCream, WET_MATERIAL } from './generic/surfaces';
import { WALNUT } from './nuts';

/** A thread that crosses a chunk at the origin, with a bow and a long end. Place it in drape mode. */
function createThread(): Part {
  const path =
    'M0 112V-112M12 112L-8 -112M0 0C-110 -90 -120 50 0 0C110 -90 120 50 0 0L-60 70M0 -98C10 -230 170 -190 190 -320S300 -480 330 -640';
  return {
    size: [700, 1300],
    markup: svg.strokePath(path, '#cc1420', 8),
    material: { thickness: 5, bevel: 4, gloss: 0.1, bumps: [[1, 5]] },
  };
}

const CHOCOLATE_CAKE: Surface = {
  color: '#5c301c',
  gloss: 0.1,
  warp: [4, 36],
  bumps: [
    [2, 40],
    [1, 7],
  ],
  stains: [['#3a1a0e', 7, 0.25, 0.6]],
};

const createCakeOpening = defineDisc(
  { ...CHOCOLATE_CAKE, color: '#2a1008', warp: [9, 20], edge: ['#7a4628', 16, 1] },
  [290, 240],
  2,
  0.2,
);

function createMoltenCenter(): Part {
  const flow =
    'M-84 -130C-80 -215 84 -215 88 -130C92 -70 70 -30 120 -6C190 6 246 30 226 74C206 112 140 92 104 118C60 156 -30 150 -70 122C-150 124 -190 70 -140 30C-70 -6 -88 -60 -84 -130Z';
  const chocolate: Surface = {
    ...WET_MATERIAL,
    color: '#4a1c0a',
    gloss: 1.6,
    bumps: [[3.5, 80]],
    edge: ['#280c04', 18, 0.8],
  };
  return {
    ...createSolid(chocolate, flow, [500, 410], { thickness: 16, bevel: 26, reliefBlur: 7, reliefDepth: 9 }),
    relief: svg.strokePath('M-30 -150Q-20 -30 -70 50M34 -140Q20 10 130 48M0 -40Q-6 50 24 96', '#fff', 20),
    getHeight: (_, y) => 50 * getSmoothstep(60, -110, y),
  };
}

const LAVA_CAKE: Assembly = {
  layers: [
    placeItem(defineMoldedDessert({ ...CHOCOLATE_CAKE, color: '#6a3a22' }, { ...CHOCOLATE_CAKE, color: '#7c462a' })),
    placeItem(defineDusting('#ffffff', 165), { y: -90, mode: 'drape' }),
    placeItem(createCakeOpening, { y: 105, mode: 'drape' }),
    placeItem(createMoltenCenter, { y: 200, elevation: 4 }),
  ],
};

const COFFEE_SPONGE: Stratum = [
  { color: '#c48a44', gloss: 0.1, translucency: 0.7, bumps: [[1, 6]], stains: [['#6e3814', 34, 0, 0.85]] },
  42,
];

const MASCARPONE: Stratum = [{ ...defineCream('#fdf2d2', '#f8e4b0'), gloss: 0.3 }, 46];

const HALVA: Surface = {
  color: '#fdf7e8',
  gloss: 0.5,
  translucency: 0.6,
  terraces: [2.5, 90],
  streaks: ['#eadcbc', 130, 9, 0.5],
};

const HALVA_CHUNK: Assembly = {
  layers: [
    placeItem(defineChunk({ ...HALVA, thickness: 42, bevel: 30 }, [250, 190]), { sink: 22 }),
    sprinkleItems(WALNUT.piece, { count: 7, radius: 80, aspect: 0.7, scaleRange: [0.6, 1.4] }),
  ],
};

export const SWEETS = {
  cremeCaramel: defineMoldedDessert(
    {
      ...WET_MATERIAL,
      color: '#ffdf84',
      translucency: 1,
      streaks: ['#e8a434', 22, 260, 0.6],
      stains: [['#e6b050', 5, 0.75, 0.5]],
    },
    { ...defineBroth('#8e3608', '#d8801a', '#b4540e'), edge: ['#e89a26', 42, 0.95] },
  ),
  lavaCake: LAVA_CAKE,
  tiramisu: defineSquarePortion([COFFEE_SPONGE, MASCARPONE, COFFEE_SPONGE, MASCARPONE], {
    color: '#74401f',
    gloss: 0,
    bumps: [
      [3, 70],
      [0.6, 4],
    ],
    stains: [['#4e2610', 5, 0.2, 0.6]],
    edge: ['#b88a58', 7, 0.6],
  }),
  ladyfinger: defineRoll(
    { color: '#eab868', gloss: 0, translucency: 0.7, thickness: 22, stains: [['#fff6e0', 4, 0.25, 0.8]] },
    [270, 72],
  ),
  halva: HALVA_CHUNK,
  halvaThread: createThread,
  icingSugar: defineDusting('#ffffff', 105),
};
