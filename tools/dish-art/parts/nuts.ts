// Nuts and seeds.
import type { Random } from '../math/random';
import type { Part } from '../scene';
import * as svg from '../svg';
import { overrideMaterial } from './generic/modifiers';
import { defineCrumb, defineGrain } from './generic/pieces';
import { defineBall } from './generic/shapes';
import { WET_MATERIAL } from './generic/surfaces';

function createWalnut(random: Random): Part {
  const grooves = `M-36 0H36M-24 26q12 -4 6 -14M${random(-3, 3)} 32q-7 -10 3 -19M24 24q-9 -2 -6 -12`;
  return {
    size: [84, 72],
    markup:
      svg.mirrorMarkup(svg.transformMarkup(svg.fillPath(svg.buildEllipse(40, 19), '#c98c47'), [0, 14])) +
      svg.blurMarkup(1.5, svg.mirrorMarkup(svg.strokePath(grooves, '#74401a', 3, 0.7))),
    relief: svg.mirrorMarkup(svg.strokePath(grooves, '#000', 5)),
    material: {
      thickness: 17,
      bevel: 15,
      roughness: 0.5,
      reliefDepth: 9,
      reliefBlur: 2,
      warp: [3.5, 14],
      bumps: [[2.2, 10]],
      crest: ['#e8bd7c', 2, 0.7],
    },
  };
}

export const WALNUT = {
  half: createWalnut,
  piece: defineCrumb(17, ['#c98c47', '#e2bc80'], { thickness: 2, edge: ['#7a4218', 6, 1] }),
  crumb: defineCrumb(8, ['#d4a262', '#ecd2a0', '#bd8746']),
};

export const NUTS = {
  almond: overrideMaterial(defineGrain([48, 25], ['#f8e8c4']), {
    thickness: 5,
    edge: ['#c88a48', 4, 0.8],
  }),
  chestnut: defineBall(
    { ...WET_MATERIAL, color: '#a8662c', streaks: ['#4e240c', 60, 6, 0.9], edge: ['#5c2c10', 10, 0.8] },
    [70, 62],
  ),
  peanut: defineCrumb(11, ['#e2b672', '#f0d49c', '#c98e48']),
  pine: defineGrain([32, 15], ['#f3d9a0', '#e2b468']),
};

export const SEEDS = {
  sesame: defineGrain([10, 5.5], ['#f6e4b8']),
  toastedSesame: defineGrain([12, 6.5], ['#d8a458']),
  blackSesame: defineGrain([10, 5.5], ['#241c18']),
  pumpkin: overrideMaterial(defineGrain([42, 22], ['#5c7028', '#72823a', '#4a5e22']), {
    thickness: 6,
    edge: ['#a8a85c', 4, 0.7],
  }),
};
