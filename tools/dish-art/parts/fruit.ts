import { ORIGIN, type Point } from '../math/geometry';
import type { Random } from '../math/random';
import { arrangeRing, placeItem } from '../placement';
import type { Assembly, Part, PartFactory } from '../scene';
import * as svg from '../svg';
import { overrideMaterial } from './generic/modifiers';
import { defineDice, defineGrain, defineRing } from './generic/pieces';
import { applyOverlay, createSolid, defineBall, defineBlock, defineDisc, defineSector } from './generic/shapes';
import { defineRoundSlice } from './generic/slices';
import { WET_MATERIAL } from './generic/surfaces';

function drawCitrusCore(color: string, lightColor: string): string {
  const segment = 'M7 0L39 -10Q43 0 39 10Z';
  return svg.repeatMarkupRadially(
    9,
    svg.fillPath(segment, color) +
      svg.strokePath(segment, color, 3.4) +
      svg.strokePath('M18 -1L36 -5M22 2L38 4', lightColor, 1.2, 0.7),
  );
}

function defineCitrusWedge(flesh: string, pith: string, skin: string): PartFactory {
  const rind = 'M80 -16C62 56 -62 56 -80 -16';
  const outline = `${rind}Q0 -30 80 -16Z`;
  const membranes = svg.strokePath(
    'M0 -22L-52 14M0 -22L-18 32M0 -22L20 32M0 -22L54 13M-76 -16Q0 -28 76 -16',
    pith,
    2.4,
    0.85,
  );
  return () => ({
    size: [162, 80],
    markup: svg.fillWithDetails(
      outline,
      flesh,
      membranes + svg.strokePath(rind, pith, 25) + svg.strokePath(rind, skin, 14),
    ),
    material: {
      ...WET_MATERIAL,
      translucency: 1,
      thickness: 14,
      bevel: 9,
      bumps: [[0.5, 5]],
      stains: [[pith, 4, 0.55, 0.35]],
    },
    getHeight: (x, y) => 20 - y * 0.2 - (x * x) / 520,
  });
}

const createOrangeSegment: PartFactory = (random) =>
  createSolid(
    { ...WET_MATERIAL, color: '#fb8c10', translucency: 1, streaks: ['#fdc658', 4, 26, 0.8], bumps: [[0.5, 6]] },
    `M-70 -16Q0 ${random(-26, -12)} 70 -16C56 56 -56 56 -70 -16Z`,
    [144, 84],
    { thickness: 20, bevel: 18 },
  );

function createAvocadoSlice(random: Random): Part {
  const back = 'M100 -22C70 52 -70 52 -100 -22';
  const outline = `${back}Q0 ${random(-4, 6)} 100 -22Z`;
  return {
    size: [202, 72],
    markup: svg.fillWithDetails(
      outline,
      '#e4e682',
      svg.blurMarkup(7, svg.strokePath(back, '#8cba38', 36)) + svg.strokePath(back, '#4a8422', 8),
    ),
    material: { thickness: 12, bevel: 8, gloss: 0.4, translucency: 0.7, bumps: [[0.4, 18]] },
    getHeight: () => 5,
  };
}

function createBlueberry(random: Random): Part {
  const drawCalyx = (color: string): string =>
    svg.transformMarkup(svg.repeatMarkupRadially(5, svg.fillPath('M0 -5L9 0L0 5Z', color)), [5, 0]);
  const createBerry = defineBall({ color: '#2c3468', gloss: 0.4, stains: [['#6476b0', 24, 0, 0.6]] }, [56, 54]);
  const berry = createBerry(random);
  return { ...berry, markup: berry.markup + drawCalyx('#16162e'), relief: drawCalyx('#000') };
}

const createDrupelet = defineGrain([18, 17], ['#d01c3c', '#e0304e', '#bc1432']);

const RASPBERRY: Assembly = {
  layers: [
    placeItem(defineBall({ color: '#9c0c28' }, [76, 70]), { elevation: -8 }),
    arrangeRing(createDrupelet, { count: 12, radius: 32, elevation: 12 }),
    arrangeRing(createDrupelet, { count: 7, radius: 18, elevation: 21 }),
    placeItem(createDrupelet, { elevation: 25 }),
  ],
};

/** A slice with its tip at the origin and its rind 300 units along the x axis. */
function createWatermelonSlice(random: Random): Part {
  const skin = { ...WET_MATERIAL, color: '#2a6a24', bevel: 8, bumps: [[0.7, 6]] as const };
  const sector = defineSector(skin, 300, 50, 26)(random);
  const rind = svg.drawCircle(ORIGIN, 286, '#8cc04c') + svg.blurMarkup(3, svg.drawCircle(ORIGIN, 277, '#eef4c8'));
  const pulp = svg.blurMarkup(5, svg.fillGradient(svg.buildEllipse(258), [0.6, '#e62a34'], [1, '#f65c54']));
  const seed = svg.fillPath('M-11 0Q8 -12 10 0Q8 12 -11 0Z', '#28140e');
  const seeds = svg.repeatMarkup(7, (index) => {
    const offset: Point = [(index % 2 === 0 ? 195 : 135) + random(-14, 14), 0];
    return svg.transformMarkup(svg.transformMarkup(seed, offset), ORIGIN, (index - 3) * 5.8 + random(-1.5, 1.5));
  });
  return applyOverlay(sector, rind + pulp + seeds);
}

function defineWrinkledFruit(color: string, crestColor: string, size: Point, wrinkleDepth: number): PartFactory {
  const createFruit = defineDisc(
    {
      ...WET_MATERIAL,
      color,
      crest: [crestColor, 3, 0.6],
      bumps: [[2, 20]],
      reliefDepth: wrinkleDepth,
      reliefBlur: 2,
      warp: [5, 22],
    },
    size,
    28,
    0.1,
  );
  return (random) => ({
    ...createFruit(random),
    relief: svg.repeatMarkup(6, (index) => {
      const y = (index - 2.5) * 13;
      return svg.strokePath(`M${random(-60, -20)} ${y}Q0 ${y * 1.6} ${random(20, 60)} ${y}`, '#000', 4);
    }),
  });
}

function createDriedPear(): Part {
  const outline = 'M-80 0C-80 -66 -10 -62 20 -34C40 -20 86 -30 86 0C86 30 40 20 20 34C-10 62 -80 66 -80 0Z';
  const core =
    svg.strokePath('M-74 0H104', '#8a5222', 4) +
    svg.mirrorMarkup(svg.fillPath('M-14 4Q-44 24 -44 8Q-36 2 -14 4Z', '#4a220c'));
  return {
    size: [214, 110],
    markup: svg.fillPath(outline, '#dca452') + core,
    relief: core,
    material: { ...WET_MATERIAL, thickness: 12, bevel: 8, warp: [3, 22], bumps: [[1.4, 14]], edge: ['#7a3a12', 11, 1] },
  };
}

export const CITRUS = {
  lemonSlice: defineRoundSlice(64, ['#fdf6d0', '#fdf6d0', '#f7cb16'], drawCitrusCore('#f6dc54', '#fdf2a8')),
  lemonWedge: defineCitrusWedge('#f7df5c', '#fdf6d0', '#f7c812'),
  limeWedge: defineCitrusWedge('#b9d85c', '#edf5c6', '#4c9a1e'),
  orangeSegment: createOrangeSegment,
};

export const FRUIT = {
  avocado: createAvocadoSlice,
  banana: defineRoundSlice(
    54,
    ['#f8e49c', '#fcf0c0', '#e8cc7c'],
    svg.repeatMarkupRadially(
      3,
      svg.strokePath('M0 0H26', '#e2be6c', 7) + svg.mirrorMarkup(svg.drawCircle([13, 7], 2.2, '#7a5630')),
    ),
  ),
  blueberry: createBlueberry,
  grape: defineBall({ color: '#6e2450', gloss: 0.7, translucency: 0.6, stains: [['#a86c98', 40, 0.1, 0.5]] }, [70, 60]),
  mango: defineDice(56, ['#fdb618', '#fcc632']),
  olive: defineBall(
    { ...WET_MATERIAL, color: '#25141a', translucency: 0, stains: [['#54262e', 30, 0.1, 0.6]] },
    [64, 48],
  ),
  pineapple: defineBlock(
    { ...WET_MATERIAL, color: '#fcd63c', bevel: 8, streaks: ['#f0a018', 70, 5, 0.8] },
    [84, 60],
    22,
    7,
  ),
  pomegranate: defineBall({ ...WET_MATERIAL, color: '#c4102c' }, [27, 20]),
  raspberry: RASPBERRY,
  watermelon: createWatermelonSlice,
};

export const DRIED_FRUIT = {
  apple: overrideMaterial(defineRing(48, 56, '#e6bc70', '#f2d694'), {
    thickness: 11,
    bevel: 8,
    warp: [4, 24],
    bumps: [[1.6, 15]],
    edge: ['#a85820', 9, 0.9],
  }),
  apricot: defineWrinkledFruit('#ee7e12', '#fbaa30', [112, 98], 2),
  pear: createDriedPear,
  prune: defineWrinkledFruit('#2e1216', '#5c2a26', [120, 88], 5),
  raisin: defineBall({ ...WET_MATERIAL, color: '#4e2012', bumps: [[1.8, 6]] }, [30, 20]),
};
