import { getPolarPoint, mapRange, TAU } from '../../math/geometry';
import type { Random } from '../../math/random';
import type { Part, Surface } from '../../scene';
import * as svg from '../../svg';
import { defineDice } from '../generic/pieces';
import { applyOverlay, createSolid } from '../generic/shapes';
import { defineSear, WET_MATERIAL } from '../generic/surfaces';
import { defineFibrousChunk } from '../meat/cuts';

/** A cross-section of a fish, with the skin around it and the spine at its center. */
function createFishSteak(random: Random): Part {
  const outline = 'M-78 0C-74 -62 30 -74 80 -24Q84 -10 66 -14Q30 -22 26 0Q30 22 66 14Q84 10 80 24C30 74 -74 62 -78 0Z';
  const arcs = svg.repeatMarkup(
    4,
    (index) => `M${index * 14 - 66} 0q${random(0, 6)} ${52 - index * 10} ${96 - index * 22} ${44 - index * 11}`,
  );
  const drawFlakes = (color: string): string => svg.mirrorMarkup(svg.strokePath(`M-76 0H26${arcs}`, color, 2.2));
  return {
    size: [176, 124],
    markup:
      svg.fillPath(outline, '#fffaee') +
      drawFlakes('#e2c9a0') +
      svg.drawCircle([2, 0], 9, '#c9ab80') +
      svg.strokePath('M80 -24C30 -74 -74 -62 -78 0C-74 62 30 74 80 24', '#7c8286', 8),
    relief: drawFlakes('#000'),
    material: { ...WET_MATERIAL, thickness: 22, bevel: 12, reliefDepth: 2, warp: [3, 36], bumps: [[1, 16]] },
  };
}

function createNaruto(): Part {
  const outline = svg.buildClosedSpline(
    mapRange(32, (index, ratio) => getPolarPoint(index % 2 === 0 ? 50 : 39, ratio * TAU)),
  );
  return {
    size: [100, 100],
    markup: svg.fillPath(outline, '#fdf8f0') + svg.strokePath(svg.buildSpiral(29, 2), '#ee4f86', 6.5),
    material: { thickness: 8, bevel: 3, gloss: 0.4, translucency: 0.7, warp: [1, 18] },
  };
}

/** A baked fillet: browned on top, with paler flesh along the bottom side and between the flakes. */
function createSalmonFillet(random: Random): Part {
  const outline =
    'M-245 -50Q-240 -104 -170 -108C-20 -116 130 -76 236 -52Q262 -40 258 0Q258 44 228 52C100 70 -60 112 -200 100Q-256 92 -245 -50Z';
  const flakes = svg.repeatMarkup(
    10,
    (index) => `M${index * 52 - 280 + random(-7, 7)} -112q52 44 58 104q-8 56 -44 116`,
  );
  const flesh: Surface = { ...defineSear('#f9a676', '#b4501a', '#fbb878', 0.3), translucency: 0.7 };
  const fillet = createSolid(flesh, outline, [530, 230], {
    thickness: 44,
    bevel: 34,
    warp: [5, 40],
    reliefDepth: 5,
    reliefBlur: 2.5,
  });
  const crust = svg.transformMarkup(
    svg.fillGradient(outline, [0.1, '#b8541a'], [0.7, '#d8702a'], [1, '#9c4012']),
    [0, -26],
    0,
    0.92,
  );
  return {
    ...applyOverlay(fillet, svg.blurMarkup(6, crust) + svg.blurMarkup(2, svg.strokePath(flakes, '#fbb488', 7, 0.85))),
    relief: svg.strokePath(flakes, '#000', 6),
  };
}

function createSalmonCube(random: Random): Part {
  const cube = defineDice(66, ['#fa7034', '#f6622c'])(random);
  const fatLines = svg.repeatMarkup(5, (index) =>
    svg.strokePath(`M${index * 20 - 58} -36q24 30 30 72`, '#ffd4b4', 3.2, 0.85),
  );
  return applyOverlay(cube, fatLines);
}

export const FISH_PIECES = {
  steak: createFishSteak,
  chunk: defineFibrousChunk([100, 124], '#fffaf0', '#e8cfa0', '#ffffff'),
  tuna: defineFibrousChunk([84, 54], '#e4b896', '#b8805c', '#f8e0c4'),
  naruto: createNaruto,
};

export const SALMON = {
  fillet: createSalmonFillet,
  cube: createSalmonCube,
};
