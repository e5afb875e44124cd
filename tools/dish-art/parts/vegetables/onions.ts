// Onions, leek and garlic.
import type { Part, PartFactory } from '../../scene';
import * as svg from '../../svg';
import { addStains } from '../generic/modifiers';
import { defineDice, defineRing, defineShred, defineStrip } from '../generic/pieces';
import { defineBlock, defineDisc } from '../generic/shapes';
import { WET_MATERIAL } from '../generic/surfaces';

/** A small whole onion with its tip at the right. */
function defineBulb(color: string, veinColor: string, gloss: number): PartFactory {
  const outline = 'M-38 0C-38 -44 18 -46 34 -12L52 -4V4L34 12C18 46 -38 44 -38 0Z';
  const veins = svg.repeatMarkup(6, (index) => `M-37 0C-26 ${(index - 2.5) * 15} 14 ${(index - 2.5) * 15} 48 0`);
  return () => ({
    size: [108, 74],
    markup: svg.fillPath(outline, color) + svg.strokePath(veins, veinColor, 1.6, 0.7),
    relief: svg.strokePath(veins, '#000', 2),
    material: { ...WET_MATERIAL, gloss, thickness: 30, bevel: 33, reliefDepth: 1, edge: [veinColor, 9, 0.8] },
  });
}

function createGarlicClove(): Part {
  return {
    size: [92, 64],
    markup:
      svg.fillPath('M-42 -12Q5 -4 44 -30C40 34 -32 38 -42 -2Z', '#faf2dc') +
      svg.strokePath('M-41 -11v8', '#a88050', 4) +
      svg.repeatMarkup(3, (index) => svg.strokePath(`M-37 -5Q12 ${index * 12 + 10} 40 -22`, '#c898a4', 1.5, 0.35)),
    material: { thickness: 22, bevel: 22, gloss: 0.4, translucency: 0.5, edge: ['#cfa889', 5, 0.5] },
  };
}

export const ONION = {
  dice: defineDice(18, ['#f8efd8', '#f1e2bc']),
  ring: defineRing(50, 16, '#e0d49c', '#fdfaec'),
  arc: defineRing(52, 16, '#d8a050', '#f6e2b0', 0.36),
  fried: defineStrip([90, 12], ['#e8b45c', '#d08e38', '#f3d08a']),
  caramelized: defineShred([125, 22], ['#c8802c', '#a85c1c', '#dc9c44']),
  pearl: addStains(defineBulb('#f8d68c', '#c8782a', 1.3), ['#d0781c', 40, 0.1, 0.6]),
  unpeeledPearl: defineBulb('#dc9038', '#8e4412', 0.4),
  leek: defineRing(26, 11, '#9cae3c', '#e6d88a', 0.55),
};

export const RED_ONION = {
  dice: defineDice(19, ['#efd8e6', '#dcaed0'], '#8e2466'),
  ring: defineRing(42, 14, '#8e2466', '#ebcbe0'),
  arc: defineRing(48, 11, '#8e2466', '#f0d9ea', 0.32),
  skewered: defineBlock({ ...WET_MATERIAL, color: '#8a2c62', streaks: ['#ecd0dc', 5, 90, 0.8] }, [30, 100], 28),
};

export const SPRING_ONION = {
  ring: defineRing(13, 9, '#3f9a22', '#b4dc78'),
  strip: defineStrip([90, 15], ['#3f9a22', '#62b034']),
  stalk: defineStrip([300, 20], ['#5c9428', '#78a834'], { stains: [['#e4e4a4', 150, 0.2, 0.9]] }),
};

export const GARLIC = {
  clove: createGarlicClove,
  slice: defineDisc({ ...WET_MATERIAL, color: '#fbf0cc', edge: ['#d89838', 6, 0.8] }, [50, 34], 5),
  dice: defineDice(15, ['#fdf6dc', '#f6e8bc']),
};
