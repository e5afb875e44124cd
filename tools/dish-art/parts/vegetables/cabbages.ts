// Cabbage, broccoli, cauliflower and stuffed leaves.
import { convertToRadians, getPolarPoint, mapRange, TAU, type Point } from '../../math/geometry';
import { pickPointInEllipse, type Random } from '../../math/random';
import type { Part, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';
import { addSauceCoat } from '../generic/modifiers';
import { defineShred, defineStrip } from '../generic/pieces';
import { applyOverlay, defineRoll } from '../generic/shapes';
import { defineCream, WET_MATERIAL } from '../generic/surfaces';

function createBroccoliFloret(random: Random): Part {
  const centers = [0, 1, 2, 3, 4, 5].map((index) =>
    getPolarPoint(index === 5 ? 0 : random(32, 40), (index - 2) * TAU * 0.16),
  );
  const drawBuds = (color: string, edgeColor: string): string =>
    centers
      .map((center) =>
        svg.transformMarkup(svg.fillGradient(svg.buildEllipse(27), [0.3, color], [1, edgeColor]), center),
      )
      .join('');
  return {
    size: [176, 140],
    markup: svg.fillPath('M-82 -14Q-44 -12 -20 -36V36Q-44 12 -82 14Z', '#a4cc58') + drawBuds('#4a922a', '#28621a'),
    relief:
      drawBuds('#fff', '#777') +
      svg.repeatMarkup(260, () => svg.drawCircle([random(-30, 66), random(-64, 64)], 1.8, '#000', 0.5)),
    material: {
      thickness: 24,
      bevel: 24,
      gloss: 0.4,
      translucency: 0.5,
      reliefDepth: 9,
      reliefBlur: 0.8,
      warp: [2, 8],
      crest: ['#6aac38', 14, 0.7],
    },
  };
}

/** A section through the head: a stalk that branches into florets. */
function createCauliflowerSteak(random: Random): Part {
  const floretCenters = mapRange(7, (index) => getPolarPoint(random(108, 126), convertToRadians(155 + index * 38)));
  const branches = floretCenters.map(([x, y]) => `M0 110Q${x * 0.1} ${y * 0.4} ${x} ${y}`).join('');
  const buds = floretCenters.flatMap(([x, y]) =>
    mapRange(22, (): Point => {
      const [offsetX, offsetY] = pickPointInEllipse(random, 42);
      return [x + offsetX, y + offsetY];
    }),
  );
  const drawStalk = (color: string): string =>
    svg.strokePath(branches, color, 21) + svg.strokePath('M0 70V122', color, 58);
  const drawBuds = (centerColor: string, edgeColor: string): string => {
    const bud = svg.fillGradient(svg.buildEllipse(19), [0.1, centerColor], [1, edgeColor]);
    return buds.map((center) => svg.transformMarkup(bud, center)).join('');
  };
  return {
    size: [380, 380],
    markup: svg.drawCircle([0, -15], 100, '#c8944c') + drawStalk('#fbf2d4') + drawBuds('#fae8b8', '#dca450'),
    relief: svg.drawCircle([0, -15], 100, '#000') + drawStalk('#bbb') + drawBuds('#fff', '#777'),
    material: {
      thickness: 22,
      bevel: 12,
      gloss: 0.4,
      translucency: 0.7,
      reliefDepth: 6,
      warp: [3, 22],
      bumps: [[0.7, 6]],
      stains: [['#94440e', 44, 0.25, 0.8]],
      edge: ['#a85818', 9, 0.75],
    },
  };
}

/** A stuffed leaf whose veins run across the roll. */
function defineLeafRoll(surface: Surface, size: Point, veinColor: string): PartFactory {
  const [length, width] = size;
  return (random) => {
    const roll = defineRoll({ ...surface, warp: [4, 50] }, size)(random);
    const sideVeins = svg.repeatMarkup(
      5,
      (_, ratio) => `M${(ratio - 0.55) * length} 0q${width * 0.15} ${width * 0.35} ${width * 0.55} ${width * 0.7}`,
    );
    const rotation = random(-28, 28);
    const offset: Point = [0, random(-0.2, 0.2) * width];
    const drawVeins = (color: string): string =>
      svg.transformMarkup(
        svg.strokePath(`M${-length / 2} 0H${length / 2}`, color, width / 17, 0.8) +
          svg.mirrorMarkup(svg.strokePath(sideVeins, color, width / 40, 0.7)),
        offset,
        rotation,
      );
    const flap = `M${length * 0.12} ${-width}Q${length * random(0.3, 0.45)} 0 ${length * 0.08} ${width}H${length}V${-width}Z`;
    return {
      ...applyOverlay(roll, drawVeins(veinColor) + svg.strokePath(flap, '#3c2806', 3, 0.35)),
      relief: svg.fillPath(flap, '#000') + drawVeins('#ddd'),
    };
  };
}

const createSauerkraut = defineShred([150, 16], ['#e8a644', '#d8842c', '#f2c470', '#c4621c']);

export const CABBAGE = {
  strip: defineStrip([120, 11], ['#e6efbe', '#d0e298', '#f3f5d8']),
  sauerkraut: createSauerkraut,
  braised: addSauceCoat(createSauerkraut, '#a85418', 0.4),
  beetStained: defineShred([120, 20], ['#d8483e', '#e46c48', '#c42c34']),
};

export const BROCCOLI = { floret: createBroccoliFloret };

export const CAULIFLOWER = { steak: createCauliflowerSteak };

export const SARMA = {
  cabbage: defineLeafRoll(
    {
      ...WET_MATERIAL,
      color: '#d4b456',
      bumps: [[1.1, 16]],
      stains: [['#d0641a', 60, 0.15, 0.65]],
      edge: ['#b85814', 14, 0.7],
    },
    [250, 116],
    '#faf2c4',
  ),
  vineLeaf: defineLeafRoll(
    { ...defineCream('#58661e', '#323e12'), translucency: 0.3, edge: ['#28320e', 12, 0.6] },
    [180, 82],
    '#9ca450',
  ),
};
