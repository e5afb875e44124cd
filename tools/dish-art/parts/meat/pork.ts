import { pickPointInEllipse, type Random } from '../../math/random';
import { arrangeRow, placeItem } from '../../placement';
import type { Assembly, Part, Surface } from '../../scene';
import * as svg from '../../svg';
import { addStains } from '../generic/modifiers';
import { applyOverlay, createSolid, defineBlock, defineChunk, defineDisc, defineRoll } from '../generic/shapes';
import { defineSear, MEATS } from '../generic/surfaces';
import { defineFibrousChunk } from './cuts';

const RIB_SPACING = 92;
const BARBECUE_GLAZE = defineSear('#8e300e', '#40120a', '#c05c1c', 0.35);

/** `ribCount` glazed ribs side by side along the x axis, with the ends of their bones exposed. */
export function defineRibRack(ribCount: number): Assembly {
  const length = ribCount * RIB_SPACING;
  const lastBoneX = (length - RIB_SPACING) / 2;
  const grooves = svg.repeatMarkup(ribCount + 1, (index) => `M${index * RIB_SPACING - length / 2} -160V160`);
  const createMeat = (random: Random): Part => {
    const meat = defineBlock({ ...BARBECUE_GLAZE, warp: [7, 55], reliefBlur: 6 }, [length + 8, 310], 32, 34)(random);
    return {
      ...applyOverlay(meat, svg.blurMarkup(7, svg.strokePath(grooves, '#240802', 20, 0.9))),
      relief: svg.strokePath(grooves, '#000', 14),
      getHeight: (x, y) => 20 + 8 * Math.cos(((x - lastBoneX) / RIB_SPACING) * 2 * Math.PI) - (y * y) / 1600,
    };
  };
  const createBone = defineRoll({ color: '#ecd4a8', edge: ['#8c4c1c', 10, 0.8] }, [400, 36]);
  return {
    layers: [
      arrangeRow(createBone, {
        count: ribCount,
        from: [-lastBoneX, -14],
        to: [lastBoneX, -14],
        rotation: 90,
        elevation: 6,
      }),
      placeItem(addStains(createMeat, ['#2a0a04', 46, 0.5, 0.5]), { elevation: 10 }),
    ],
  };
}

function createChashu(random: Random): Part {
  const outline = svg.buildBlob(random, 94, 70, 0.08, 10);
  const fatBands = svg.repeatMarkup(3, (index) => {
    const y = index * 36 - 18;
    return svg.strokePath(`M-95 ${y}Q0 ${y - random(55, 75)} 95 ${y}`, '#f7dcb2', random(8, 17), 0.9);
  });
  const searMarks = svg.repeatMarkup(14, () => {
    const mark = svg.fillPath(svg.buildBlob(random, random(6, 22), random(3, 7)), '#6e2c0a', random(0.3, 0.8));
    return svg.transformMarkup(mark, pickPointInEllipse(random, 80, 58), random(-20, 20));
  });
  const meat = svg.fillGradient(outline, [0, '#dba07c'], [0.7, '#cc8756'], [1, '#b0622a']);
  return {
    size: [204, 152],
    markup: svg.clipMarkup(outline, meat + svg.blurMarkup(1.6, fatBands) + svg.blurMarkup(2.6, searMarks)),
    relief: fatBands,
    material: {
      thickness: 10,
      bevel: 5,
      gloss: 0.9,
      roughness: 0.2,
      translucency: 0.4,
      reliefDepth: 1.2,
      warp: [3.5, 34],
      bumps: [
        [1.6, 16],
        [0.6, 5],
      ],
      stains: [['#b06a34', 7, 0.4, 0.4]],
      edge: ['#74300c', 11, 1],
    },
  };
}

/** Separate muscles with seams of fat between them. */
function createNeckSteak(random: Random): Part {
  const outline =
    'M-245 -20C-250 -130 -140 -178 -40 -150C30 -176 150 -160 196 -88C270 -50 268 50 196 84C160 150 70 138 20 142C-60 196 -200 160 -212 80Q-246 40 -245 -20Z';
  const seams = `M-40 -150Q${random(-70, -20)} -60 -10 -10T20 142M-212 80Q-130 10 -22 -22M-6 0Q90 -50 196 -88M104 -48Q100 40 196 84`;
  const surface: Surface = {
    ...defineSear('#a85220', '#54200a', '#d48840', 0.5),
    gloss: 1.2,
    edge: ['#5c2208', 12, 0.9],
  };
  const steak = createSolid(surface, outline, [530, 370], {
    thickness: 44,
    bevel: 26,
    warp: [8, 46],
    reliefDepth: 6,
    reliefBlur: 5,
  });
  const fat = svg.blurMarkup(
    4,
    svg.strokePath(seams, '#eeb870', 15, 0.9) + svg.strokePath(outline, '#eeb060', 52, 0.9),
  );
  const bars = svg.repeatMarkup(8, (index) => `M${index * 118 - 560} -190l300 380`);
  const crosshatch = svg.blurMarkup(3, svg.mirrorMarkup(svg.strokePath(bars, '#341204', 14, 0.8)));
  return { ...applyOverlay(steak, fat + crosshatch), relief: svg.strokePath(seams, '#000', 12) };
}

export const PORK = {
  chunk: defineChunk(MEATS.pork, [115, 88]),
  stewed: defineFibrousChunk([150, 116], '#bc6228', '#662208', '#f0ac5c'),
  neckSteak: createNeckSteak,
  medallion: addStains(
    defineDisc(
      { ...MEATS.pork, bevel: 20, streaks: ['#6e280a', 70, 7, 0.6], edge: ['#5c240a', 20, 0.8] },
      [215, 190],
      44,
      0.1,
    ),
    ['#6a280a', 55, -0.05, 0.7],
  ),
  strip: defineChunk({ ...MEATS.roastSkin, warp: [5, 20] }, [125, 46]),
  chashu: createChashu,
};
