import type { Random } from '../../math/random';
import { placeItem, scatterItems } from '../../placement';
import type { Assembly, Part } from '../../scene';
import * as svg from '../../svg';
import { addSauceCoat, overrideMaterial } from '../generic/modifiers';
import { defineDice } from '../generic/pieces';
import { defineDisc } from '../generic/shapes';
import { defineRoundSlice, drawSeedFan } from '../generic/slices';
import { WET_MATERIAL } from '../generic/surfaces';
import { SAUCES } from '../sauces';
import { ONION } from './onions';
import { GREEN_PEPPER } from './peppers';
import { TOMATO } from './tomatoes';

const createBakedAubergine = overrideMaterial(
  defineRoundSlice(64, ['#ecd498', '#d4b26c', '#38163a'], drawSeedFan(11, 23, 327, '#a87c40')),
  {
    stains: [['#a05418', 40, -0.25, 0.75]],
    edge: ['#30102e', 17, 1],
  },
);

function createAubergineHalf(random: Random): Part {
  const outline = `M-250 0C-250 -70 -130 -66 -20 -88C120 ${random(-126, -112)} 268 -108 268 0C268 108 120 120 -20 88C-130 66 -250 70 -250 0Z`;
  const calyx = 'M-226 -46Q-290 0 -226 46L-200 40L-222 18L-200 0L-222 -18L-200 -40Z';
  return {
    size: [640, 220],
    markup:
      svg.fillPath(outline, '#3c1640') +
      svg.transformMarkup(svg.fillPath(outline, '#c89040'), [20, 0], 0, 0.76) +
      svg.strokePath('M-250 0q-34 0 -54 -20', '#66742a', 22) +
      svg.fillPath(calyx, '#66742a'),
    material: { ...WET_MATERIAL, translucency: 0.2, thickness: 40, bevel: 34, warp: [3, 50], bumps: [[1.2, 22]] },
  };
}

const STUFFED_AUBERGINE: Assembly = {
  layers: [
    placeItem(createAubergineHalf, { elevation: 0 }),
    placeItem(defineDisc(SAUCES.tomato, [370, 124], 12), { x: 36, elevation: 38 }),
    scatterItems([TOMATO.dice, ONION.fried, TOMATO.dice, ONION.fried, GREEN_PEPPER.dice], {
      count: 44,
      x: 42,
      radius: 155,
      aspect: 0.33,
      rotationRange: 35,
      tilt: 0.1,
      sink: 6,
    }),
  ],
};

export const AUBERGINE = {
  baked: createBakedAubergine,
  stewed: addSauceCoat(defineDice(72, ['#c9a25a', '#48203a', '#b88c48'], '#38142e'), '#8a3c14', 0.35),
  stuffed: STUFFED_AUBERGINE,
};
