// Herbs and spices.
import { getPolarPoint, mapRange, ORIGIN, type Point } from '../math/geometry';
import { pickItem, type Random } from '../math/random';
import { arrangeRing } from '../placement';
import type { Assembly, Material, Part, PartFactory } from '../scene';
import * as svg from '../svg';
import { defineCrumb, defineFlake } from './generic/pieces';

export const LEAF_MATERIAL: Material = { thickness: 3, bevel: 2, gloss: 0.3, roughness: 0.5, translucency: 0.4 };

/** A veined leaf, 112 units long, that points along the x axis. */
export function defineLeaf(color: string, veinColor: string, width: number, gloss: number): PartFactory {
  const controlY = width * 0.66;
  const veins = `M-54 0H54${svg.repeatMarkup(4, (index) => {
    const extentY = width * (0.4 - index * 0.065);
    return `M${index * 21 - 44} 0q10 ${extentY * 0.7} 29 ${extentY}`;
  })}`;
  return (random) => ({
    size: [136, width + 4],
    markup:
      svg.strokePath(`M-65 ${random(-4, 4)}L-48 0`, veinColor, 4) +
      svg.fillPath(`M-52 0C-46 ${-controlY} 20 ${-controlY} 60 0C20 ${controlY} -46 ${controlY} -52 0Z`, color) +
      svg.mirrorMarkup(svg.strokePath(veins, veinColor, 1.2, 0.7)),
    relief: svg.mirrorMarkup(svg.strokePath(veins, '#000', 2.5)),
    material: {
      ...LEAF_MATERIAL,
      gloss,
      roughness: 0.35,
      thickness: 8,
      bevel: 26,
      reliefDepth: 3,
      reliefBlur: 2.2,
      warp: [4, 50],
      bumps: [[2.5, 34]],
      stains: [[veinColor, 45, 0.3, 0.4]],
    },
    getHeight: () => 7,
  });
}

const createCinnamonStick: PartFactory = () => ({
  size: [290, 48],
  markup: svg.drawRectangle(ORIGIN, [290, 46], '#96481e', 6) + svg.strokePath('M-143 4L143 -5', '#48200c', 4),
  relief: svg.strokePath('M-143 4L143 -5', '#000', 7),
  material: { thickness: 20, bevel: 20, gloss: 0.2, reliefDepth: 9, reliefBlur: 2, streaks: ['#5c280e', 120, 4, 0.7] },
});

const DILL_COLORS = ['#2f7226', '#458a2c'];

function createDillNeedle(random: Random): Part {
  const branchPath = random() < 0.5 ? 'M-2 0L6 -6' : '';
  return {
    size: [22, 16],
    markup: svg.strokePath(`M-8 0Q0 ${random(-4, 4)} 9 0${branchPath}`, pickItem(random, DILL_COLORS), 1.9),
    material: { ...LEAF_MATERIAL, thickness: 0.8 },
  };
}

const PARSLEY_LEAFLET =
  'M0 0L7 -9L13 -18L16 -13L24 -19L24 -12L30 -12L23 -5L34 -8L33 -4L43 0L33 4L35 9L23 5L30 13L24 12L23 19L16 13L12 18L7 9Z';

function createParsleyLeaf(random: Random): Part {
  const leaflet =
    svg.fillPath(PARSLEY_LEAFLET, pickItem(random, ['#2f7d1e', '#3c8c22', '#2a701c'])) +
    svg.strokePath('M0 0H35M5 0L22 -13M5 0L22 13', '#86bd55', 1, 0.7);
  return {
    size: [96, 90],
    markup:
      svg.strokePath('M-32 4Q-12 0 4 0', '#6fa63a', 3) +
      svg.mirrorMarkup(svg.transformMarkup(leaflet, [-5, 0], random(58, 78), 0.85)) +
      svg.transformMarkup(leaflet, [2, 0], random(-10, 10)),
    material: { ...LEAF_MATERIAL, warp: [2, 18], bumps: [[2.5, 18]], stains: [['#69ad32', 20, 0.2, 0.5]] },
    getHeight: () => 6,
  };
}

const createBasilLeaf = defineLeaf('#2a7a1c', '#6db53a', 62, 0.55);
const createMintLeaf = defineLeaf('#3a8428', '#7dba4c', 58, 0.2);

function drawDillBranch(random: Random, start: Point, radians: number, length: number, depth: number): string {
  const bend = random(-0.35, 0.35);
  const getPoint = (ratio: number): Point => {
    const [x, y] = getPolarPoint(length * ratio, radians + bend * ratio);
    return [start[0] + x, start[1] + y];
  };
  const stem = svg.strokePath(
    svg.buildPolyline(mapRange(7, (index) => getPoint(index / 6))),
    pickItem(random, DILL_COLORS),
    1.8 + depth * 0.55,
  );
  if (depth === 0) return stem;
  const branches = svg.repeatMarkup(3 + depth * 2, (index, ratio) => {
    const direction = radians + (index % 2 === 0 ? -1 : 1) * random(0.4, 0.75);
    return drawDillBranch(random, getPoint(0.25 + ratio * 0.7), direction, length * (0.55 - ratio * 0.25), depth - 1);
  });
  return stem + branches;
}

function createDillSprig(random: Random): Part {
  return {
    size: [210, 170],
    markup: drawDillBranch(random, [-80, 0], 0, 135, 2),
    material: { ...LEAF_MATERIAL, gloss: 0.1, thickness: 1.5, bumps: [[1.5, 40]] },
    getHeight: () => 3,
  };
}

/** A woody stem with `leafCount` small leaves. */
function defineSprig([leafLength, leafWidth]: Point, leafCount: number, colors: readonly string[]): PartFactory {
  return (random) => {
    const leaves = svg.repeatMarkup(leafCount, (index, ratio) => {
      const leaf = svg.transformMarkup(
        svg.fillPath(svg.buildEllipse(leafLength / 2, leafWidth / 2), pickItem(random, colors)),
        [leafLength / 2, 0],
      );
      return svg.transformMarkup(
        leaf,
        [ratio * 165 - 75, 0],
        (index % 2 === 0 ? -1 : 1) * random(25, 65) * (1.2 - ratio * 0.6),
      );
    });
    return {
      size: [190 + leafLength * 2, leafLength * 2],
      markup: svg.strokePath('M-98 0H88', '#6e5a30', 3.5) + leaves,
      material: { ...LEAF_MATERIAL, warp: [7, 110], bumps: [[2, 14]] },
      getHeight: () => 5,
    };
  };
}

const defineLeafCluster = (leaf: PartFactory): Assembly => ({
  layers: [arrangeRing(leaf, { count: 3, radius: 46, startAngle: 15, scale: 0.8 })],
});

export const FLAKES = {
  parsley: defineFlake(5, ['#2f6e1c', '#4a8c24', '#245416']),
  dill: createDillNeedle,
  driedHerb: defineFlake(2.8, ['#46521c', '#2f3a14', '#5c6626']),
  chili: defineFlake(3.4, ['#c4260c', '#8c1808', '#e04a14']),
  blackPepper: defineFlake(2.3, ['#24160e', '#3e2a1c']),
  salt: defineFlake(3, ['#ffffff']),
};

export const LEAVES = {
  parsley: createParsleyLeaf,
  choppedParsley: defineCrumb(17, ['#2f7d1e', '#489626', '#246418', '#5ca632'], {
    thickness: 3,
    gloss: 0.5,
    warp: [4, 9],
  }),
  basil: createBasilLeaf,
  mint: createMintLeaf,
  bay: defineLeaf('#6c7430', '#a3a458', 42, 0.3),
};

export const SPRIGS = {
  dill: createDillSprig,
  rosemary: defineSprig([40, 6], 30, ['#35602e', '#4a7840', '#5d8850']),
  thyme: defineSprig([17, 9], 24, ['#4c7a30', '#66923e']),
  basil: defineLeafCluster(createBasilLeaf),
  mint: defineLeafCluster(createMintLeaf),
};

export const CINNAMON = { stick: createCinnamonStick, powderColor: '#94481a' };
