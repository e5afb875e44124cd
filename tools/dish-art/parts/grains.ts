import { overrideMaterial } from './generic/modifiers';
import { defineCrumb, defineGrain, defineMound } from './generic/pieces';

const createRiceGrain = defineGrain([25, 10], ['#fdfaf0', '#f9f3e2']);

export const RICE = {
  white: createRiceGrain,
  golden: defineGrain([26, 10], ['#f7d470', '#f2c352', '#fae29a']),
  pilaf: defineGrain([26, 10], ['#f6e2ac', '#eed08c']),
  fried: defineGrain([27, 9], ['#e9bc6c', '#dca450', '#f2d08a']),
  saffron: defineGrain([28, 14], ['#f6b82c', '#eea01e', '#f9cc4c']),
  spinach: defineGrain([31, 13], ['#f6f0d0', '#e6e4b0', '#d4d894']),
  sushi: defineGrain([19, 10], ['#fdfaf0']),
  risotto: overrideMaterial(defineGrain([26, 13], ['#f7e8c0', '#f0dcaa']), {
    thickness: 2.6,
    gloss: 1,
    translucency: 1,
  }),
  bed: defineMound(createRiceGrain, '#f1ead8', [280, 280], 12),
  side: defineMound(createRiceGrain, '#f1ead8', [140, 235], 42),
};

export const GRAINS = {
  bulgur: defineCrumb(7, ['#f0d89c', '#e4c27c']),
  corn: defineGrain([25, 20], ['#fcc822', '#fdd540']),
  oat: overrideMaterial(defineGrain([32, 22], ['#ecd6a8', '#dfc28c', '#f4e4c0']), {
    thickness: 6,
    warp: [2, 10],
  }),
  quinoa: defineGrain([14, 13], ['#f0dca8', '#e2c484', '#f7eac4', '#d6b06c']),
};
