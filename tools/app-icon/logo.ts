// The logo: a coiled banitsa on a Troyan plate, with one bite taken out of both.
import { getPolarPoint, getSmoothstep, mapRange, rotatePoint, TAU } from '../dish-art/math/geometry';
import { createCircle } from '../dish-art/math/outline';
import { addCut } from '../dish-art/parts/generic/modifiers';
import { placeItem } from '../dish-art/placement';
import type { Cut, Part, Scene } from '../dish-art/scene';
import {
  blurMarkup,
  buildEllipse,
  buildPolyline,
  buildSpiral,
  drawCircle,
  fillPath,
  strokePath,
  transformMarkup,
} from '../dish-art/svg';
import type { Glaze } from '../dish-art/tableware/glazes';
import { defineVessel } from '../dish-art/tableware/vessels';

const PLATE_RADIUS = 496;
const TURN_COUNT = 2.6;
const COIL_WIDTH = 100;
const TOOTH_RADIUS = 128;
const TOOTH_CENTERS = [
  rotatePoint([470, 0], -66),
  rotatePoint([350, 0], -45),
  rotatePoint([470, 0], -24),
  rotatePoint([500, 0], -45),
];
const COIL_PATH = buildPolyline(
  mapRange(240, (_, ratio) => {
    // The outer end turns inwards, which keeps the pie round.
    const radius = 24 + ratio * 312 - 112 * getSmoothstep(0.8, 1.04, ratio);
    const [x, y] = getPolarPoint(radius, (ratio * TURN_COUNT - 0.3) * TAU);
    return [x - 14, y + 18];
  }),
);

function createCoil(): Part {
  return {
    size: [800, 800],
    markup: strokePath(COIL_PATH, '#f9cc62', COIL_WIDTH) + blurMarkup(14, strokePath(COIL_PATH, '#eda030', 50)),
    material: {
      thickness: 38,
      bevel: 46,
      gloss: 0.55,
      roughness: 0.3,
      translucency: 0.5,
      warp: [5, 80],
      terraces: [6, 80],
      bumps: [[3.5, 60]],
      crest: ['#a84c0e', 6, 0.8],
      edge: ['#dc9430', 14, 0.8],
    },
  };
}

/** A dark line between the turns keeps the spiral legible at launcher size. */
function createCoilOutline(): Part {
  return {
    size: [800, 800],
    markup: strokePath(COIL_PATH, '#8c4012', COIL_WIDTH + 20),
    material: { thickness: 4, bevel: 4, gloss: 0 },
  };
}

const isInBite: Cut = (x, y) =>
  TOOTH_CENTERS.some(([centerX, centerY]) => Math.hypot(x - centerX, y - centerY) < TOOTH_RADIUS);

export function createLogoScene(glaze: Glaze): Scene {
  const form = { outline: createCircle(PLATE_RADIUS), depth: 16, rimWidth: 128, wallWidth: 50, fillLevel: 0 };
  return [
    placeItem(addCut(defineVessel(form, glaze), isInBite), { elevation: 0 }),
    placeItem(addCut(createCoilOutline, isInBite), { elevation: 26 }),
    placeItem(addCut(createCoil, isInBite), { elevation: 30 }),
  ];
}

/** A single-color SVG document. The spiral is a groove in a solid disc, so that the bite keeps its outline. */
export function drawLogoSilhouette(size: number): string {
  const shapes =
    fillPath(buildEllipse(PLATE_RADIUS), '#fff') +
    transformMarkup(strokePath(buildSpiral(345, 1.82), '#000', 56), [-28, 22], -38);
  const bite = TOOTH_CENTERS.map((center) => drawCircle(center, TOOTH_RADIUS, '#000')).join('');
  const content = `<mask id="logo">${shapes}${bite}</mask><g mask="url(#logo)">${fillPath(buildEllipse(500), '#fff')}</g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-500 -500 1000 1000">${content}</svg>`;
}
