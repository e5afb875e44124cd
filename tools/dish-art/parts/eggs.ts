import type { Random } from '../math/random';
import { placeItem, placeItems, sprinkleItems } from '../placement';
import type { Assembly, Part, Surface } from '../scene';
import * as svg from '../svg';
import { definePool } from './generic/coatings';
import { overrideMaterial } from './generic/modifiers';
import { defineCrumb, defineStrip } from './generic/pieces';
import { createSolid, defineDisc } from './generic/shapes';
import { CRUSTS, defineCrust, WET_MATERIAL } from './generic/surfaces';
import { BACON } from './meat/cured';
import { SAUCES } from './sauces';

function createSoftEggHalf(): Part {
  const yolk = svg.fillGradient(
    svg.buildEllipse(42, 39),
    [0, '#ee7a04'],
    [0.62, '#f7960c'],
    [0.86, '#fbb62c'],
    [1, '#fbd772'],
  );
  const yolkRelief = svg.fillGradient(
    svg.buildEllipse(41, 38),
    [0, '#c0c0c0'],
    [0.5, '#909090'],
    [0.8, '#202020'],
    [1, '#707070'],
  );
  return {
    size: [154, 120],
    markup:
      svg.fillPath('M-74 0C-74 -82 74 -72 76 0C74 72 -74 82 -74 0Z', '#fbf2de') + svg.transformMarkup(yolk, [-10, 0]),
    relief: svg.transformMarkup(yolkRelief, [-10, 0]),
    material: {
      ...WET_MATERIAL,
      thickness: 12,
      bevel: 7,
      reliefBlur: 2,
      warp: [1.5, 30],
      bumps: [[0.4, 16]],
      edge: ['#c08a48', 9, 0.85],
    },
    getHeight: () => 12,
  };
}

function createBoiledEggQuarter(random: Random): Part {
  const outline = 'M-74 -16Q0 -40 74 -16C62 58 -66 58 -74 -16Z';
  const yolk = svg.fillGradient(svg.buildBlob(random, 40, 38, 0.05), [0.4, '#f8b420'], [1, '#fbd04c']);
  return {
    size: [150, 84],
    markup: svg.fillWithDetails(outline, '#fefbf2', svg.transformMarkup(yolk, [-4, -20])),
    material: { thickness: 16, bevel: 11, gloss: 0.45, translucency: 0.9, bumps: [[0.25, 6]] },
    getHeight: (x) => 14 - (x * x) / 600,
  };
}

function createYolk(): Part {
  return {
    size: [88, 86],
    markup: svg.fillGradient(svg.buildEllipse(43, 42), [0.3, '#fbb214'], [0.85, '#f7980a'], [1, '#f9b840']),
    material: { ...WET_MATERIAL, translucency: 1, thickness: 22, bevel: 40 },
  };
}

const EGG_WHITE: Surface = {
  ...WET_MATERIAL,
  color: '#fefbf2',
  translucency: 0.9,
  bumps: [
    [2, 34],
    [0.4, 11],
  ],
};

const BAKED_EGG: Assembly = {
  layers: [
    placeItem(defineDisc({ ...EGG_WHITE, bevel: 26, edge: ['#f3c070', 12, 0.7] }, [215, 195], 10, 0.16), { sink: 2 }),
    placeItem(createYolk, { x: 6, y: -4, sink: 6 }),
  ],
};

function createPoachedEgg(random: Random): Part {
  const yolk = svg.blurMarkup(13, svg.drawCircle([6, -2], 46, '#fbc040', 0.8));
  const folds = `M-100 -20Q-60 ${random(-90, -70)} 30 -72M-90 30Q-30 ${random(70, 90)} 60 56M-74 -16q-10 34 24 56`;
  return {
    size: [250, 215],
    markup: svg.fillPath(svg.buildBlob(random, 112, 94, 0.08, 11), '#fffdf6') + yolk,
    relief: svg.strokePath(folds, '#000', 5),
    material: { ...WET_MATERIAL, thickness: 56, bevel: 86, warp: [4, 36], bumps: [[1.4, 30]], reliefBlur: 3 },
  };
}

/** Yolk that runs from a cut at the origin along the x axis. Place it in drape mode. */
function createRunnyYolk(): Part {
  const outline =
    'M-30 0C-30 -44 30 -36 60 -22S110 -24 134 -46C200 -70 214 60 146 56C110 50 110 20 66 24S-30 46 -30 0Z';
  return {
    size: [410, 130],
    markup: svg.fillGradient(outline, [0.2, '#f9960a'], [1, '#fcb818']),
    material: { ...WET_MATERIAL, translucency: 1, thickness: 8, bevel: 20 },
  };
}

const createScrambledEgg = defineCrumb(22, ['#fbd650', '#fde68c', '#f8c634'], {
  gloss: 0.5,
  translucency: 1,
  bevel: 14,
});

function createOmelette(): Part {
  const surface = defineCrust('#fbd95e', '#f2b432', '#c8741c', 34);
  const outline = 'M-345 -110C-340 270 340 270 345 -110Q340 -152 290 -154Q0 -176 -290 -154Q-340 -152 -345 -110Z';
  const baseMaterial = { thickness: 22, bevel: 34, warp: [5, 50], edge: ['#dc8e24', 12, 0.7] } as const;
  return {
    ...createSolid(
      {
        ...surface,
        bumps: [[1.2, 26]],
        stains: [
          ['#e89c24', 110, 0, 0.6],
          ['#bc6618', 26, 0.4, 0.6],
        ],
      },
      outline,
      [710, 350],
      baseMaterial,
    ),
    getHeight: (x, y) => 34 * Math.exp(-((x / 290) ** 2) - ((y + 60) / 130) ** 2),
  };
}

const EGG_BENEDICT: Assembly = {
  layers: [
    placeItem(defineDisc({ ...CRUSTS.breading, color: '#efcb88' }, [340, 340], 26, 0.015), { elevation: 8 }),
    placeItems(BACON.rasher, { elevation: 36 }, [0, -42, -10], [0, 44, 8]),
    placeItem(createPoachedEgg, { rotation: 80, scale: 1.15, elevation: 48 }),
    placeItem(definePool(SAUCES.hollandaise, [290, 170], 0.25), { x: 22, y: 50, rotation: 62, mode: 'drape' }),
    sprinkleItems(defineStrip([18, 7], ['#3a8a22', '#58a630']), { count: 26, radius: 105 }),
  ],
};

export const EGGS = {
  softHalf: createSoftEggHalf,
  boiledQuarter: createBoiledEggQuarter,
  baked: BAKED_EGG,
  poached: createPoachedEgg,
  runnyYolk: createRunnyYolk,
  scrambled: createScrambledEgg,
  tomatoCurd: overrideMaterial(createScrambledEgg, { warp: [5, 13], stains: [['#ee7420', 22, 0.1, 0.75]] }),
  omelette: createOmelette,
  benedict: EGG_BENEDICT,
};
