import type { Point } from '../../math/geometry';
import type { Random } from '../../math/random';
import { arrangeRow, placeItem, placeItems, scatterItems } from '../../placement';
import type { Assembly, Part, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';
import { addGrillMarks, addStains } from '../generic/modifiers';
import { defineCrumb } from '../generic/pieces';
import { createSolid, defineBlock, defineChunk, defineDisc, defineRoll } from '../generic/shapes';
import { CRUSTS, defineSear, MEATS } from '../generic/surfaces';
import { COURGETTE } from '../vegetables/cucumbers';
import { RED_ONION } from '../vegetables/onions';
import { RED_PEPPER } from '../vegetables/peppers';
import { createShankBone, defineFibrousChunk, defineMeatSlice, defineRareSlice } from './cuts';

/** A chicken leg, 330 by 150 units, with the bone at the right. */
function defineDrumstick({ color, ...material }: Surface): PartFactory {
  const bone = svg.strokePath('M90 0H140', '#ecd2a0', 27) + svg.mirrorMarkup(svg.drawCircle([148, 11], 17, '#ecd2a0'));
  return (random) => {
    const meat = `M-160 0C-160 -78 -60 ${random(-98, -84)} 10 -48Q60 -22 108 -20Q116 0 108 20Q60 24 10 ${random(46, 56)}C-60 92 -160 78 -160 0Z`;
    return {
      size: [334, 156],
      markup:
        bone +
        svg.fillPath(meat, color) +
        svg.clipMarkup(meat, svg.blurMarkup(9, svg.drawCircle([108, 0], 30, '#7a300c', 0.8))),
      relief: svg.fillPath(meat, '#fff'),
      material: { thickness: 52, bevel: 62, warp: [3, 44], reliefDepth: 1, ...material },
    };
  };
}

const HOT_GLAZE: Surface = {
  ...defineSear('#d85c14', '#6c1604', '#f28020', 0.45),
  stains: [
    ['#f0902c', 30, 0.25, 0.6],
    ['#5c1604', 34, 0.35, 0.8],
  ],
  edge: ['#701804', 18, 0.8],
};

/** The middle joint of a wing, with the ends of its two bones at the right. */
function createWingFlat(random: Random): Part {
  const outline = `M-122 -16C-90 ${random(-84, -72)} 50 -70 108 -32Q122 0 108 30C40 56 -70 66 -118 26Q-132 4 -122 -16Z`;
  const wing = createSolid(HOT_GLAZE, outline, [280, 140], { thickness: 36, bevel: 42, warp: [4, 34], reliefBlur: 5 });
  return {
    ...wing,
    markup: svg.mirrorMarkup(svg.strokePath('M90 12L122 14', '#ecd2a0', 24)) + wing.markup,
    relief: svg.strokePath('M-80 0Q0 -12 90 0', '#000', 12),
  };
}

const createCornflake = defineCrumb(17, ['#f0b038', '#dc8c20', '#f7c858', '#c4701a'], {
  thickness: 3,
  bevel: 3,
  gloss: 0.35,
  edge: ['#b4601a', 3, 0.6],
});

const CORNFLAKE_STRIP: Assembly = {
  layers: [
    placeItem(defineDisc({ ...CRUSTS.breading, warp: [12, 80], edge: ['#a8560f', 14, 0.7] }, [290, 118], 36, 0.2), {
      elevation: 0,
    }),
    scatterItems(createCornflake, { count: 75, radius: 130, aspect: 0.32, mode: 'drape' }),
  ],
};

const createChickenCube = addGrillMarks(
  addStains(defineBlock({ ...MEATS.chicken, warp: [8, 46] }, [88, 108], 34, 24), ['#c8741e', 40, -0.1, 0.7]),
  42,
  '#54220a',
);

const CHICKEN_SKEWER: Assembly = {
  layers: [
    placeItem(defineRoll({ color: '#dcb478', gloss: 0.1 }, [860, 14]), { elevation: 16 }),
    arrangeRow(createChickenCube, { count: 5, from: [-290, 0], to: [290, 0], elevation: 8 }),
    arrangeRow([RED_PEPPER.skewered, COURGETTE.skewered], { count: 4, from: [-232, 0], to: [203, 0], elevation: 10 }),
    arrangeRow([RED_ONION.skewered, RED_PEPPER.skewered], { count: 4, from: [-201, 0], to: [234, 0], elevation: 10 }),
  ],
};

const TURKEY_SKIN: Surface = {
  ...MEATS.roastSkin,
  bumps: [
    [1.2, 44],
    [0.5, 7],
  ],
  stains: [['#88360a', 90, -0.05, 0.7]],
  edge: ['#7e2e0a', 30, 0.7],
};

function createTurkeyWings(): Part {
  const outline = 'M-60 110C-96 170 -84 250 -40 256C10 262 90 240 128 200C70 206 30 204 10 196C30 160 20 120 -60 110Z';
  const size: Point = [270, 530];
  const wing = createSolid(TURKEY_SKIN, outline, size, { thickness: 38, bevel: 40 });
  return { ...wing, markup: svg.mirrorMarkup(wing.markup) };
}

function createTurkeyBreast(): Part {
  const outline =
    'M-255 0C-262 -140 -150 -188 -40 -172C80 -152 190 -70 205 0C190 70 80 152 -40 172C-150 188 -262 140 -255 0Z';
  return {
    ...createSolid(TURKEY_SKIN, outline, [530, 370], {
      thickness: 115,
      bevel: 165,
      reliefDepth: 6,
      reliefBlur: 10,
    }),
    relief: svg.strokePath('M-250 0H150', '#000', 16),
  };
}

const ROAST_TURKEY: Assembly = {
  layers: [
    placeItem(createTurkeyWings, { x: -130, scale: 0.95, elevation: 14 }),
    placeItem(createTurkeyBreast, { elevation: 8 }),
    placeItems(defineDrumstick(TURKEY_SKIN), { scale: 1.15, elevation: 66 }, [150, -122, 24], [150, 122, -24]),
    placeItems(createShankBone, { scale: 0.62, elevation: 108 }, [290, -60, 24], [290, 60, -24]),
  ],
};

export const CHICKEN = {
  drumstick: defineDrumstick(MEATS.roastSkin),
  wingFlat: createWingFlat,
  drumette: { layers: [placeItem(defineDrumstick(HOT_GLAZE), { scale: 0.82, elevation: 0 })] },
  slice: defineMeatSlice([200, 66], '#f8e6c4', '#e8be84', '#a85416'),
  shred: defineFibrousChunk([125, 46], '#f6dcae', '#d09c54', '#fff2d6'),
  roasted: defineChunk(MEATS.roastSkin, [70, 40]),
  seared: addGrillMarks(addStains(defineChunk(MEATS.chicken, [175, 68]), ['#c06a1c', 40, -0.1, 0.7]), 44, '#6a2c0a'),
  grilled: addGrillMarks(defineMeatSlice([290, 88], '#f2cc8c', '#e0a458', '#a85416'), 58, '#5c260a'),
  battered: defineDisc(
    {
      ...defineSear('#ec7a1c', '#b8300a', '#f8ac44', 0.5),
      edge: ['#a82408', 16, 0.85],
      gloss: 1.3,
      warp: [6, 30],
    },
    [122, 100],
    40,
    0.2,
  ),
  tikka: defineChunk({ ...defineSear('#ea8c34', '#7a2608', '#f8c070', 0.35), edge: ['#c04812', 12, 0.8] }, [115, 90]),
  teriyaki: defineBlock(
    {
      ...defineSear('#a44c14', '#521c06', '#d8842c', 0.35),
      gloss: 1.4,
      bevel: 12,
      warp: [8, 60],
      edge: ['#521c06', 10, 0.7],
    },
    [310, 72],
    26,
    34,
  ),
  cornflakeStrip: CORNFLAKE_STRIP,
  skewer: CHICKEN_SKEWER,
  liver: defineChunk(
    { ...defineSear('#7c4428', '#38180c', '#a86c40', 0.35), gloss: 0.6, warp: [7, 60], bevel: 30 },
    [135, 84],
  ),
};

export const DUCK = { slice: defineRareSlice([270, 128], '#d47068', '#8e4210', 12) };

export const TURKEY = { roast: ROAST_TURKEY };
