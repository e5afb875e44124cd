import { arrangeRing, placeItem } from '../../placement';
import type { Assembly, Part, Surface } from '../../scene';
import * as svg from '../../svg';
import { addGrillMarks, addStains } from '../generic/modifiers';
import { defineRing } from '../generic/pieces';
import { applyOverlay, createSolid, defineChunk, defineDisc } from '../generic/shapes';
import { CRUSTS, defineCream, defineSear, MEATS, WET_MATERIAL } from '../generic/surfaces';
import { createShankBone, defineFibrousChunk, defineRareSlice } from './cuts';

function createHalfRibeye(): Part {
  const outline =
    'M-270 10C-280 -130 -130 -190 10 -165C120 -150 270 -120 278 -10C284 90 170 110 90 140C-40 196 -262 170 -270 10Z';
  const seams =
    'M-240 -50Q-120 -110 -30 -50T200 -70M-30 -50Q-70 30 -10 70T60 140M-230 80Q-130 20 -44 30M-10 70Q110 0 240 30';
  const steak = createSolid(MEATS.beef, outline, [570, 370], {
    thickness: 36,
    bevel: 30,
    warp: [9, 70],
    reliefBlur: 4,
    reliefDepth: 4,
  });
  const fat = svg.blurMarkup(4, svg.strokePath(seams + outline, '#c08848', 15, 0.8));
  return { ...applyOverlay(steak, fat), relief: svg.strokePath(seams, '#000', 8), isCutAway: (x) => x > 50 };
}

const createStewedBeef = defineFibrousChunk([130, 102], '#8e441c', '#481a08', '#c8783c');

const BEEF_SHANK: Assembly = {
  layers: [
    arrangeRing(createStewedBeef, { count: 5, radius: 68, rotation: 90, elevation: 0 }),
    placeItem(defineDisc({ ...defineCream('#b87c48', '#8a4c24'), bevel: 4 }, [64, 62], 6), { elevation: 46 }),
    placeItem(defineRing(34, 18, '#e2c490', '#f8ecd0'), { elevation: 46 }),
  ],
};

const LAMB_CRUST: Surface = { ...defineSear('#a4541e', '#3e1606', '#d8903c', 0.45), edge: ['#4e1c08', 26, 0.7] };

function createLambMeat(): Part {
  const outline =
    'M-330 0C-336 -150 -200 -200 -70 -164C50 -132 130 -62 250 -52Q270 -10 250 34C140 40 70 110 -50 152C-190 200 -324 150 -330 0Z';
  const scores = svg.repeatMarkup(4, (index) => {
    const extentY = 125 - index * index * 7;
    return `M${index * 88 - 215} ${-extentY}q14 ${extentY} -26 ${extentY * 2}q-12 ${-extentY} 26 ${-extentY * 2}Z`;
  });
  const meat = createSolid(LAMB_CRUST, outline, [680, 370], {
    thickness: 90,
    bevel: 130,
    warp: [6, 60],
    reliefDepth: 7,
    reliefBlur: 3,
  });
  return {
    ...meat,
    markup:
      meat.markup + svg.blurMarkup(6, svg.strokePath(scores, '#3e1606', 24, 0.8)) + svg.fillPath(scores, '#e0a468'),
    relief: svg.fillPath(scores, '#000'),
  };
}

const LAMB_LEG: Assembly = {
  layers: [
    placeItem(createShankBone, { x: 285, y: -10, elevation: 24 }),
    placeItem(addStains(createLambMeat, ['#54200a', 90, 0.15, 0.6]), { elevation: 10 }),
  ],
};

export const BEEF = {
  stewed: createStewedBeef,
  shank: BEEF_SHANK,
  halfRibeye: addGrillMarks(createHalfRibeye, 78, '#341204'),
  ribeyeSlice: defineRareSlice([350, 112], '#d05c50', '#48200c', 0),
  schnitzel: addStains(
    defineDisc(
      {
        ...CRUSTS.breading,
        warp: [16, 85],
        bumps: [
          [11, 74],
          [3, 28],
          [1.3, 7],
        ],
        crest: ['#a85412', 11, 0.8],
        edge: ['#a85816', 14, 0.6],
      },
      [720, 430],
      22,
      0.13,
    ),
    ['#c8741c', 110, 0.1, 0.4],
  ),
  tripe: defineChunk(
    { ...WET_MATERIAL, color: '#ecca92', bumps: [[0.8, 7]], crest: ['#fbe8c0', 1, 0.7], edge: ['#e07a28', 7, 0.7] },
    [84, 46],
  ),
};

export const LAMB = {
  stewed: defineFibrousChunk([125, 88], '#b8723c', '#703410', '#e8b070'),
  leg: LAMB_LEG,
  liver: defineChunk({ ...MEATS.beef, thickness: 10, warp: [3, 18] }, [46, 34]),
};
