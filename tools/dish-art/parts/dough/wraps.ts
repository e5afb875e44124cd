import { ORIGIN } from '../../math/geometry';
import { arrangeRing, arrangeRow, heapItems, placeItem, scatterItems, sprinkleItems } from '../../placement';
import type { Assembly, Item, Layer, Part, Surface } from '../../scene';
import * as svg from '../../svg';
import { defineZigzag } from '../generic/coatings';
import { addGrillMarks, overrideMaterial } from '../generic/modifiers';
import { defineDice, defineStrip } from '../generic/pieces';
import { applyOverlay, createSolid, defineBlock, defineDisc, defineRoll, defineSector } from '../generic/shapes';
import { CRUSTS, defineCream, MEATS, WET_MATERIAL } from '../generic/surfaces';
import { GRAINS, RICE } from '../grains';
import { LEAVES } from '../herbs';
import { MINCE } from '../meat/mince';
import { CHICKEN } from '../meat/poultry';
import { SAUCES } from '../sauces';
import { CABBAGE } from '../vegetables/cabbages';
import { BEANS } from '../vegetables/legumes';
import { RED_ONION, SPRING_ONION } from '../vegetables/onions';
import { RED_PEPPER } from '../vegetables/peppers';
import { TOMATO } from '../vegetables/tomatoes';
import { TORTILLA } from './flatbreads';

/** Half of a wrap in a `sleeve`, with its cut face at the top. `filling` covers an ellipse with radii of 115 and 95. */
function defineWrapHalf(bread: Item, sleeve: Item, filling: readonly Layer[]): Assembly {
  const createCutFace = defineDisc(
    { color: '#f8e6b8', translucency: 0.9, edge: ['#dcae64', 6, 0.8] },
    [282, 240],
    8,
    0.03,
  );
  return {
    layers: [
      placeItem(bread, { rotation: 90, elevation: 0 }),
      placeItem(sleeve, { y: 185, elevation: 8 }),
      placeItem(createCutFace, { y: -175, elevation: 56 }),
      placeItem({ layers: filling }, { y: -175, elevation: 64 }),
    ],
  };
}

const createWrapBody = defineRoll({ ...TORTILLA, thickness: 56 }, [570, 268], 2);

function createSleeve(surface: Surface): Part {
  return {
    ...createSolid(surface, 'M-140 -70L140 -115V20Q135 112 40 115H-40Q-135 112 -140 20Z', [290, 240], {
      thickness: 6,
      bevel: 10,
      warp: [4, 30],
    }),
    getHeight: (x) => 62 * Math.sqrt(Math.max(0, 1 - (x / 150) ** 2)),
  };
}

const PAPER: Surface = {
  color: '#faf6ec',
  gloss: 0.05,
  translucency: 0.4,
  bumps: [[2.5, 60]],
};

function createCheckedPaperSleeve(): Part {
  const sleeve = createSleeve(PAPER);
  const stripes = svg.strokePath(
    svg.repeatMarkup(9, (index) => `M${index * 46 - 184} -200v400`),
    '#c8281c',
    23,
    0.55,
  );
  const checks = svg.transformMarkup(stripes, ORIGIN, 35) + svg.transformMarkup(stripes, ORIGIN, 125);
  return applyOverlay(sleeve, checks);
}

const CUT_FACE = { radius: 98, aspect: 0.82, height: 8, tilt: 0.15 };
const createFryEnd = defineBlock(CRUSTS.potato, [84, 25], 14, 4);
const FOIL: Surface = { color: '#aeb4bc', gloss: 1.4, translucency: 0.1, terraces: [5, 60], bumps: [[2, 22]] };
const createFoilSleeve = (): Part => createSleeve(FOIL);

const CORN_TORTILLA: Surface = {
  ...TORTILLA,
  color: '#f7cc58',
  bumps: [
    [1.2, 40],
    [0.4, 5],
  ],
  stains: [
    ['#e09c2c', 60, 0.1, 0.6],
    ['#a05a1c', 7, 0.6, 0.7],
  ],
};

function defineTacoSide(height: number): Item {
  const outline = `M-215 95A215 ${height} 0 0 1 215 95Q0 135 -215 95Z`;
  return () => createSolid(CORN_TORTILLA, outline, [440, 330], { thickness: 10, bevel: 12, warp: [3, 50] });
}

const TACO_ARC = { y: 65, startAngle: 192, sweep: 162, sink: 7 };

/** A folded tortilla on its side, with the filling along its upper edge. */
const TACO: Assembly = {
  layers: [
    placeItem(defineTacoSide(255), { elevation: 0 }),
    heapItems(MINCE.lump, { count: 110, y: -15, radius: 175, aspect: 0.62, height: 6, elevation: 8 }),
    arrangeRing([TOMATO.dice, defineDice(32, ['#b4d054', '#d0de74'], '#5c962c'), RED_ONION.dice], {
      ...TACO_ARC,
      count: 17,
      radius: 182,
      rotation: 30,
      scale: 1.1,
    }),
    scatterItems([TOMATO.dice, RED_ONION.dice], { count: 9, y: -65, radius: 120, aspect: 0.3, sink: 5 }),
    arrangeRing(LEAVES.parsley, { ...TACO_ARC, startAngle: 215, sweep: 150, count: 4, radius: 190, scale: 0.7 }),
    placeItem(defineTacoSide(135), { y: 6, elevation: 40, slope: [0, -0.06] }),
  ],
};

/** A wedge with its tip at the origin and cheese along its cut sides. */
const QUESADILLA_WEDGE: Assembly = {
  layers: [
    placeItem(defineSector(TORTILLA, 350, 56, 9), { y: 26, elevation: 0 }),
    placeItem(defineSector({ ...defineCream('#fdbc28', '#f5a018'), warp: [13, 42] }, 335, 58, 12), {
      y: 22,
      elevation: 7,
    }),
    arrangeRow([RED_PEPPER.dice, GRAINS.corn, SPRING_ONION.ring, GRAINS.corn], {
      count: 11,
      from: [35, 22],
      to: [290, 158],
      rotation: 50,
      elevation: 16,
    }),
    placeItem(addGrillMarks(defineSector(TORTILLA, 350, 54, 10), 60, '#8e4616'), { y: -14, elevation: 25 }),
  ],
};

const defineFlatStrip = (width: number, colors: string[]): Item =>
  defineStrip([120, width], colors, { thickness: 1.2 });

const ROLL_FILLING = { radius: 140, aspect: 0.1, rotationRange: 6, scaleRange: [1, 1.2] } as const;

function createRicePaper(): Part {
  return {
    size: [450, 150],
    markup: svg.fillPath(svg.buildRoundedRectangle(446, 146, 64), '#fdfaf0', 0.2),
    material: { ...WET_MATERIAL, thickness: 0, bevel: 1, translucency: 1 },
  };
}

const SPRING_ROLL: Assembly = {
  layers: [
    placeItem(
      defineRoll(
        { ...WET_MATERIAL, color: '#e6e2cc', translucency: 1, thickness: 48, streaks: ['#d8d4b4', 70, 5, 0.7] },
        [460, 146],
        4,
      ),
      { elevation: 0 },
    ),
    sprinkleItems(defineFlatStrip(11, ['#f5700a', '#f88418']), { ...ROLL_FILLING, count: 22, y: -40 }),
    sprinkleItems(defineFlatStrip(14, ['#5ca52a', '#b4d468']), { ...ROLL_FILLING, count: 14, y: 42 }),
    sprinkleItems(defineFlatStrip(20, ['#fdbc14']), { ...ROLL_FILLING, count: 7 }),
    arrangeRow(overrideMaterial(LEAVES.mint, { thickness: -5, bevel: 1 }), {
      count: 3,
      from: [-125, 0],
      to: [125, 0],
      rotation: -35,
      scale: 0.85,
      mode: 'drape',
    }),
    placeItem(createRicePaper, { mode: 'drape' }),
  ],
};

export const WRAPS = {
  dyuner: defineWrapHalf(addGrillMarks(createWrapBody, 62, '#9a521c'), createCheckedPaperSleeve, [
    placeItem(defineDisc(MEATS.pork, [240, 198], 3), { elevation: 0 }),
    heapItems([CHICKEN.roasted, CHICKEN.roasted, TOMATO.dice], { ...CUT_FACE, radius: 90, count: 27 }),
    scatterItems(CABBAGE.strip, { ...CUT_FACE, radius: 85, count: 13, scale: 0.7, sink: 3 }),
    scatterItems([createFryEnd, TOMATO.dice], {
      ...CUT_FACE,
      radius: 85,
      count: 9,
      rotation: 90,
      rotationRange: 40,
      sink: 4,
    }),
    placeItem(defineZigzag('#fdfaf0', [170, 60], 2, 16), { y: 15, mode: 'drape' }),
  ]),
  burrito: defineWrapHalf(createWrapBody, createFoilSleeve, [
    placeItem(defineDisc(SAUCES.stew, [240, 198], 3), { elevation: 0 }),
    heapItems(RICE.white, { ...CUT_FACE, radius: 106, count: 190 }),
    scatterItems([BEANS.kidney, CHICKEN.roasted, GRAINS.corn, BEANS.kidney, TOMATO.dice, GRAINS.corn], {
      ...CUT_FACE,
      count: 32,
      scale: 0.85,
      sink: 5,
    }),
    scatterItems(defineStrip([50, 9], ['#fbb424']), { ...CUT_FACE, count: 9, sink: 3 }),
  ]),
  taco: TACO,
  quesadilla: QUESADILLA_WEDGE,
  springRoll: SPRING_ROLL,
};
