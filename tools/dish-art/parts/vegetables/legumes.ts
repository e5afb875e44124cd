import { pickItem } from '../../math/random';
import { placeItem } from '../../placement';
import type { Assembly, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';
import { overrideMaterial } from '../generic/modifiers';
import { defineGrain, defineStrip } from '../generic/pieces';
import { defineBall, defineBlock, defineDisc } from '../generic/shapes';
import { CRUSTS, defineFilling, WET_MATERIAL } from '../generic/surfaces';

function defineBean(colors: readonly string[], edgeColor: string): PartFactory {
  return (random) => ({
    size: [52, 32],
    markup:
      svg.fillPath('M-24 2C-26 -19 26 -19 24 2C23 17 8 13 0 11C-8 13 -23 17 -24 2Z', pickItem(random, colors)) +
      svg.strokePath('M-3 8H3', '#c8935a', 2, 0.7),
    material: { ...WET_MATERIAL, roughness: 0.2, thickness: 13, bevel: 13, warp: [1.2, 22], edge: [edgeColor, 6, 0.5] },
  });
}

const FALAFEL_CRUST: Surface = { ...CRUSTS.breading, color: '#a4621e', crest: ['#562a0a', 4, 0.8] };

const FALAFEL_HALF: Assembly = {
  layers: [
    placeItem(defineDisc(FALAFEL_CRUST, [160, 154], 10), { elevation: 34 }),
    placeItem(defineDisc(defineFilling('#7c982e', '#cdc468', '#9c7a24'), [136, 130], 5), { elevation: 45 }),
  ],
};

export const BEANS = {
  stewed: defineBean(['#f5d29a', '#f0c283', '#f7dcae', '#ecb672'], '#e79a45'),
  white: defineBean(['#f8ecd0', '#f3e0bc'], '#e0c48e'),
  kidney: defineBean(['#7e1e18', '#962a1e'], '#4e100c'),
  green: defineStrip([120, 26], ['#5c9428', '#74a434'], { bevel: 13 }),
  flat: defineBlock(
    {
      ...WET_MATERIAL,
      color: '#728c28',
      bumps: [[3.2, 30]],
      warp: [6, 90],
      streaks: ['#a9b444', 90, 10, 0.6],
      stains: [['#c08a24', 50, 0.4, 0.5]],
      edge: ['#4c6c1a', 7, 0.8],
    },
    [135, 42],
    16,
    9,
  ),
  edamame: defineGrain([42, 29], ['#86bc3c', '#9aca4c']),
  sprout: defineStrip([120, 12], ['#fdf9e8', '#f5f0cc']),
  tofu: defineBlock(
    { ...CRUSTS.fried, gloss: 1, roughness: 0.12, bevel: 11, edge: ['#8e4210', 13, 0.85] },
    [98, 92],
    32,
    9,
  ),
};

export const PULSES = {
  pea: defineGrain([27, 25], ['#6fae2c', '#84bd3a', '#5f9c26']),
  chickpea: overrideMaterial(defineGrain([38, 33], ['#e6bc72', '#dcab5c']), { warp: [2, 16], gloss: 0.3 }),
  lentil: defineGrain([23, 20], ['#94602c', '#7a4a22', '#ad7a3c', '#8a6430']),
};

export const FALAFEL = {
  whole: defineBall(FALAFEL_CRUST, [150, 144]),
  half: FALAFEL_HALF,
};
