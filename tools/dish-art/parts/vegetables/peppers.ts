import { sampleNoise } from '../../math/noise';
import type { Random } from '../../math/random';
import { arrangeRow, heapItems, placeItem } from '../../placement';
import type { Assembly, Part, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';
import { definePool } from '../generic/coatings';
import { addCut, addGrillMarks, overrideMaterial } from '../generic/modifiers';
import { defineCrumb, defineDice, defineRing, defineStrip } from '../generic/pieces';
import { createSolid, defineBlock, defineChunk, defineDisc } from '../generic/shapes';
import { CRUSTS, defineFilling, MEATS, WET_MATERIAL } from '../generic/surfaces';
import { MINCE } from '../meat/mince';
import { SAUCES } from '../sauces';
import { BEANS } from './legumes';

function defineRoastedSkin(color: string, lightColor: string, charColor: string, charThreshold: number): Surface {
  return {
    color,
    bumps: [
      [2, 30],
      [0.4, 9],
    ],
    stains: [
      [lightColor, 70, 0.2, 0.5],
      [charColor, 26, charThreshold, 0.85],
    ],
  };
}

const ROASTED_PEPPER_SKINS = {
  red: defineRoastedSkin('#d02a10', '#ea5a1a', '#3a1006', 0.68),
  green: defineRoastedSkin('#7c9c2a', '#b0b83e', '#2e1c08', 0.62),
};

/** A long sweet pepper, 380 by 140 units, with its stem at the left. */
function definePepper({ color, ...material }: Surface, thickness: number): PartFactory {
  return (random) => {
    const tipY = random(-28, 28);
    const body = `M-165 -46Q-152 -76 -90 -70C20 -64 130 -44 190 ${tipY - 8}q10 8 0 16C130 50 20 66 -90 70Q-152 76 -165 46Q-176 0 -165 -46Z`;
    const drawStem = (stemColor: string): string =>
      svg.strokePath(`M-165 0q-30 0 -46 ${tipY * 0.8}`, stemColor, 15) +
      svg.fillPath('M-162 -34Q-192 0 -162 34L-150 16L-156 0L-149 -15Z', stemColor);
    const creases = svg.repeatMarkup(3, (index) =>
      svg.strokePath(
        `M-150 ${index * 34 - 34}Q0 ${index * 36 - 36 + random(-12, 12)} ${random(40, 150)} ${tipY * 0.5 + index * 14 - 14}`,
        '#000',
        7,
      ),
    );
    return {
      size: [440, 150],
      markup: svg.fillPath(body, color) + drawStem('#5a7426'),
      relief: creases + drawStem('#fff'),
      material: {
        ...WET_MATERIAL,
        translucency: 0.4,
        thickness,
        bevel: thickness * 1.1,
        warp: [5, 70],
        reliefDepth: 6,
        reliefBlur: 5,
        ...material,
      },
    };
  };
}

const createPeeledPepper: PartFactory = (random) => ({
  ...definePepper(
    { ...ROASTED_PEPPER_SKINS.red, warp: [9, 75], edge: ['#8c1004', 12, 0.8], reliefDepth: 3 },
    16,
  )(random),
  getHeight: (x, y) => 2 * sampleNoise(x / 90, y / 24),
});

const FLAT_PEPPER_OUTLINE =
  'M-170 0C-196 -70 -140 -108 -70 -98C30 -92 130 -66 186 -8Q204 26 168 36C90 70 20 92 -70 98C-140 108 -196 70 -170 0Z';

/** A flattened pepper whose skin shows at the shoulders and through gaps in the crumbs. */
function createBreadedPepper(random: Random): Part {
  const gaps = svg.repeatMarkup(5, (index) => {
    const gap = svg.fillPath(svg.buildBlob(random, random(20, 38), random(6, 12), 0.4), '#cc240c', 0.9);
    return svg.transformMarkup(gap, [index * 52 - 75, (index % 2 ? 1 : -1) * random(15, 55 - index * 8)]);
  });
  const shoulders = svg.fillPath('M-200 -110H-118q24 40 0 72t6 70t-8 78H-200Z', '#d0260c');
  const drawStem = (color: string): string =>
    svg.strokePath('M-172 0q-36 2 -54 -24', color, 19) +
    svg.fillPath('M-166 -38Q-200 0 -166 38L-150 20L-142 0L-150 -20Z', color);
  const body = createSolid(
    { ...CRUSTS.breading, gloss: 0.6, stains: [['#a85412', 50, 0.2, 0.5]] },
    FLAT_PEPPER_OUTLINE,
    [480, 215],
    { thickness: 34, bevel: 50, warp: [3, 12] },
  );
  return {
    ...body,
    markup: svg.overlayMarkup(body.markup, gaps + shoulders) + drawStem('#4c8422'),
    relief: shoulders + gaps + drawStem('#fff'),
  };
}

const createCheeseSection = defineDisc(
  { ...defineFilling('#fffbea', '#f9ecbc', '#cc200a'), edge: ['#d0200a', 22, 1] },
  [112, 186],
  8,
);

const createStemHalf = addCut(createBreadedPepper, (x) => x > 10);
const createTipHalf = addCut(createBreadedPepper, (x) => x < 20);

const CUT_BREADED_PEPPER: Assembly = {
  layers: [
    placeItem(createStemHalf, { elevation: 0 }),
    placeItem(createTipHalf, { x: 104, elevation: 0 }),
    arrangeRow(createCheeseSection, { count: 2, from: [6, 0], to: [126, 0], elevation: 38 }),
  ],
};

function createPepperShell(random: Random): Part {
  const outline = `M-140 -62C-90 -104 60 -88 130 -52Q178 ${random(-36, -22)} 158 0Q176 ${random(24, 40)} 124 56C50 90 -90 104 -140 62Q-160 0 -140 -62Z`;
  const skin: Surface = {
    ...WET_MATERIAL,
    ...ROASTED_PEPPER_SKINS.red,
    stains: [
      ['#ea5a1a', 70, 0.2, 0.5],
      ['#3a1006', 40, 0.45, 0.85],
    ],
  };
  return {
    ...createSolid(skin, outline, [340, 190], {
      thickness: 58,
      bevel: 70,
      warp: [4, 50],
      reliefDepth: 7,
      reliefBlur: 6,
    }),
    relief: svg.strokePath('M-80 -40Q60 -44 156 0M-80 38Q20 44 100 30', '#000', 9),
  };
}

const createRiceClump = defineCrumb(14, ['#e09a4c', '#d47c34'], {
  gloss: 0.5,
  stains: [['#fae4b0', 7, 0.2, 0.9]],
});

const STUFFED_PEPPER: Assembly = {
  layers: [
    placeItem(createPepperShell, { elevation: 0 }),
    placeItem(defineDisc({ ...MEATS.grilledMince, edge: ['#e03c14', 20, 1] }, [120, 156], 12), {
      x: -108,
      elevation: 52,
    }),
    heapItems([createRiceClump, MINCE.crumb], {
      count: 60,
      x: -110,
      radius: 38,
      aspect: 1.4,
      height: 8,
      elevation: 62,
    }),
  ],
};

const createDriedPepper: PartFactory = (random) => {
  const phase = random(0, 50);
  return {
    ...definePepper({ color: '#8c160c', warp: [7, 34], stains: [['#480a06', 44, 0.15, 0.8]] }, 40)(random),
    getHeight: (x, y) => 9 * Math.abs(sampleNoise(x / 46 + phase, y / 17)),
  };
};

const BEAN_STUFFED_PEPPER: Assembly = {
  layers: [
    placeItem(createDriedPepper, { elevation: 0 }),
    placeItem(definePool(SAUCES.stew, [220, 96]), { x: -42, mode: 'drape' }),
    arrangeRow(BEANS.stewed, { count: 4, from: [-112, -22], to: [14, -14], rotation: 30, elevation: 48 }),
    arrangeRow(BEANS.stewed, { count: 4, from: [-100, 22], to: [36, 12], rotation: 160, elevation: 48 }),
  ],
};

function defineChili(color: string, stainColor: string, wrinkleDepth: number): PartFactory {
  return () => ({
    size: [316, 76],
    markup:
      svg.strokePath('M-105 0Q-135 -2 -152 -26', '#5c7d2a', 8) +
      svg.fillPath('M-105 -19C-30 -32 50 20 150 -30C90 44 -30 34 -105 19Q-120 0 -105 -19Z', color) +
      svg.fillPath('M-100 -21Q-128 0 -100 21L-94 9L-99 0L-93 -9Z', '#476b20'),
    material: {
      ...WET_MATERIAL,
      translucency: 0.3,
      thickness: 22,
      bevel: 22,
      warp: [2, 40],
      bumps: [[wrinkleDepth * 2, 24]],
      stains: [[stainColor, 60, 0.2, 0.4]],
    },
    getHeight: (x, y) => 4 + wrinkleDepth * sampleNoise(x / 30, y / 7),
  });
}

export const RED_PEPPER = {
  whole: definePepper({ color: '#d4220e' }, 56),
  dice: defineDice(24, ['#d22a14', '#c42010', '#e0401a']),
  strip: defineStrip([140, 24], ['#d22a14', '#c42010', '#e0401a']),
  roastedStrip: defineDisc({ ...WET_MATERIAL, ...ROASTED_PEPPER_SKINS.red }, [150, 56], 7, 0.25),
  stewed: defineChunk(SAUCES.tomato, [52, 32]),
  skewered: defineBlock(ROASTED_PEPPER_SKINS.red, [36, 112], 28),
  peeled: createPeeledPepper,
  breaded: createBreadedPepper,
  cutBreaded: CUT_BREADED_PEPPER,
  stuffed: STUFFED_PEPPER,
  beanStuffed: BEAN_STUFFED_PEPPER,
};

export const GREEN_PEPPER = {
  dice: defineDice(24, ['#5a9e28', '#78b338']),
  square: overrideMaterial(defineDice(66, ['#3f8c1e', '#56a028']), { thickness: 16 }),
  arc: defineRing(44, 17, '#3d8f1c', '#8cc440', 0.24),
  ring: defineRing(52, 15, '#2f7c18', '#7cb83a'),
  grilled: addGrillMarks(definePepper(ROASTED_PEPPER_SKINS.green, 30), 70),
};

export const CHILI = {
  green: defineChili('#7db52a', '#b9d345', 0.6),
  red: defineChili('#d42410', '#e8481a', 0.6),
  dried: defineChili('#b0160e', '#6e0c08', 2),
  ring: defineRing(15, 9, '#cf1a0e', '#f0562a'),
};
