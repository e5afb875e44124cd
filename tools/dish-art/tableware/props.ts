// Objects for the corners of the table. The x axis runs along the vessel's edge and the y axis points at the vessel.
import { getSmoothstep } from '../math/geometry';
import { BREAD } from '../parts/dough/bread';
import { CITRUS, FRUIT } from '../parts/fruit';
import { fillVessel } from '../parts/generic/coatings';
import { LEAVES, SPRIGS } from '../parts/herbs';
import { WALNUT } from '../parts/nuts';
import { SIDE_BOWLS } from '../parts/side-bowls';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { MUSHROOM } from '../parts/vegetables/mushrooms';
import { GARLIC, ONION, RED_ONION } from '../parts/vegetables/onions';
import { CHILI, RED_PEPPER } from '../parts/vegetables/peppers';
import { POTATO } from '../parts/vegetables/roots';
import { TOMATO } from '../parts/vegetables/tomatoes';
import { arrangeRing, placeItem, placeItems, scatterItems } from '../placement';
import type { Assembly, Item, Layer, Material, Part, PartFactory } from '../scene';
import * as svg from '../svg';
import { defineSideBowl } from './vessels';

const STEEL_MATERIAL: Material = {
  thickness: 6,
  bevel: 8,
  gloss: 1.2,
  roughness: 0.4,
  translucency: 0,
  streaks: ['#70767e', 150, 30, 0.7],
  edge: ['#666c74', 4, 0.6],
};
const SPOON_OUTLINE =
  'M-185 0C-185 -66 -80 -68 -38 -22Q-22 -11 10 -11L310 -18Q338 0 310 18L10 11Q-22 11 -38 22C-80 68 -185 66 -185 0Z';

function defineSpoon(color: string, material: Material): PartFactory {
  return () => ({
    size: [660, 110],
    markup: svg.fillPath(SPOON_OUTLINE, color),
    material,
    getHeight: (x, y) => 2 + 16 * getSmoothstep(0, 1, ((x + 113) / 66) ** 2 + (y / 47) ** 2),
  });
}

function createFork(): Part {
  const tines = svg.repeatMarkup(4, (index) =>
    svg.strokePath(`M-180 ${index * 18 - 27}L-90 ${index * 19 - 28.5}`, '#d5d9de', 10),
  );
  return {
    size: [660, 72],
    markup:
      tines +
      svg.fillPath(
        'M-100 -34Q-50 -36 -30 -16Q-18 -8 10 -8L310 -19Q338 0 310 19L10 8Q-18 8 -30 16Q-50 36 -100 34Z',
        '#d5d9de',
      ),
    material: STEEL_MATERIAL,
    getHeight: (x) => 4 + 10 * getSmoothstep(-90, 10, x),
  };
}

function createChopstick(): Part {
  return {
    size: [684, 24],
    markup:
      svg.fillPath('M-340 -4L340 -10V10L-340 4Z', '#dfb87e') +
      svg.fillPath('M70 -7.8L340 -10.2V10.2L70 7.8Z', '#a81c16') +
      svg.drawRectangle([90, 0], [6, 16], '#e8c25a'),
    material: { thickness: 8, bevel: 7, gloss: 0.5, translucency: 0 },
    getHeight: () => 6,
  };
}

const groupLayers = (...layers: Layer[]): Assembly => ({ layers });
const scaleItem = (item: Item, scale: number): Assembly => groupLayers(placeItem(item, { scale }));
// Utensils are long and thin, so they lie closer to the vessel, where more of their length is in view.
const defineUtensil = (item: Item): Assembly => groupLayers(placeItem(item, { x: 15, y: 42, rotation: 7, scale: 0.9 }));
const definePair = (item: Item, scale = 1): Assembly =>
  groupLayers(placeItems(item, { scale }, [-55, 0, 25], [55, -5, -50]));
const defineTriple = (item: Item, scale = 1): Assembly =>
  groupLayers(arrangeRing(item, { count: 3, radius: 60, startAngle: 30, rotation: 40, scale }));

function defineSpiceBowl(color: string, speckColor: string): Assembly {
  const powder = fillVessel(
    {
      color,
      gloss: 0,
      bumps: [
        [4, 40],
        [0.8, 4],
      ],
      stains: [[speckColor, 3, 0.3, 0.7]],
    },
    { absorptionDepth: 1 },
  );
  return scaleItem(defineSideBowl('white', [powder]), 0.72);
}

export const PROPS = {
  woodenSpoon: defineUtensil(
    defineSpoon('#dcab6c', { thickness: 12, bevel: 10, gloss: 0.2, roughness: 0.8, streaks: ['#99602b', 130, 7, 0.6] }),
  ),
  spoon: defineUtensil(defineSpoon('#d5d9de', STEEL_MATERIAL)),
  fork: defineUtensil(createFork),
  chopsticks: groupLayers(placeItems(createChopstick, {}, [-40, 85, 1], [-40, 48, -2])),
  tomato: scaleItem(TOMATO.whole, 1.2),
  cherryTomatoes: definePair(TOMATO.whole, 0.6),
  cucumberSlices: defineTriple(CUCUMBER.slice, 1.15),
  mushrooms: defineTriple(MUSHROOM.slice),
  onionRings: groupLayers(scatterItems(RED_ONION.ring, { count: 4, radius: 55, tilt: 0.05, scale: 1.15 })),
  greenChili: CHILI.green,
  redChilies: groupLayers(placeItems([CHILI.dried, CHILI.red], { scale: 0.9 }, [0, 25, -4], [10, -35, 10])),
  pearlOnions: defineTriple(ONION.unpeeledPearl, 1.1),
  potatoes: definePair(POTATO.unpeeled),
  redPepper: scaleItem(RED_PEPPER.whole, 0.8),
  pitka: scaleItem(BREAD.pitka, 0.4),
  garlic: definePair(GARLIC.clove, 1.1),
  olives: defineTriple(FRUIT.olive),
  lemon: groupLayers(placeItems([CITRUS.lemonSlice, CITRUS.lemonWedge], { scale: 1.1 }, [-55, 0, 0], [65, 0, 150])),
  lime: definePair(CITRUS.limeWedge),
  walnuts: defineTriple(WALNUT.half),
  bread: scaleItem(BREAD.slice, 1.15),
  parsley: groupLayers(scatterItems(LEAVES.parsley, { count: 6, radius: 75, aspect: 0.6, scale: 1.3 })),
  dill: scaleItem(SPRIGS.dill, 1.6),
  basil: definePair(LEAVES.basil),
  mint: scaleItem(SPRIGS.mint, 1.1),
  bayLeaves: definePair(LEAVES.bay, 1.2),
  rosemary: groupLayers(placeItems(SPRIGS.rosemary, { scale: 1.2 }, [0, 20, 5], [10, -25, -14])),
  paprika: defineSpiceBowl('#b8300e', '#8a1c08'),
  savory: defineSpiceBowl('#76762e', '#454a1a'),
  yogurt: SIDE_BOWLS.yogurt,
  jam: SIDE_BOWLS.jam,
  honey: SIDE_BOWLS.honey,
  soySauce: SIDE_BOWLS.soySauce,
} satisfies Record<string, Item>;
