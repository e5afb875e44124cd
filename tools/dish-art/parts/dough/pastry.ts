import { getPolarPoint, getSmoothstep, mapRange, ORIGIN, rotatePoint, TAU, type Point } from '../../math/geometry';
import { pickPointInEllipse, type Random } from '../../math/random';
import { arrangeRow, placeItem, scatterItems } from '../../placement';
import type { Assembly, Part } from '../../scene';
import * as svg from '../../svg';
import { defineCrumb } from '../generic/pieces';
import { createSectorCut } from '../generic/portions';
import { defineRoll } from '../generic/shapes';
import { CRUSTS } from '../generic/surfaces';

const COIL_PITCH = 80;
const getCoilRadius = (radians: number): number => 22 + (COIL_PITCH * radians) / TAU;
const getCoilPoint = (radians: number, offset = 0): Point => getPolarPoint(getCoilRadius(radians) + offset, radians);
const COIL_RADIANS = 4.1 * TAU;
const CENTERLINE = svg.buildPolyline(mapRange(700, (_, ratio) => getCoilPoint(ratio * COIL_RADIANS)));
const CUT_DEGREES = 46;

/** Closes the gaps between the turns of the coil. */
function createBottomCrust(): Part {
  return {
    size: [720, 720],
    markup: svg.fillPath(CENTERLINE, '#d9963a'),
    material: { thickness: 2, bevel: 2, translucency: 0.8 },
    isCutAway: createSectorCut(CUT_DEGREES),
    isLowResolution: true,
  };
}

function createCrossSection(random: Random): Part {
  const outline = svg.buildBlob(random, 47, 36, 0.09, 14);
  const sheets = svg.repeatMarkup(3, (index) => svg.buildBlob(random, 38 - index * 9, 29 - index * 7, 0.09, 14));
  return {
    size: [108, 84],
    markup:
      svg.fillPath(outline, '#fff6dc') + svg.strokePath(outline, '#d68f30', 5) + svg.strokePath(sheets, '#efc465', 3),
    relief: svg.strokePath(sheets, '#000', 2.4),
    material: { thickness: 7, bevel: 6, gloss: 0.2, translucency: 1, reliefDepth: 3, warp: [2, 13], bumps: [[1.4, 8]] },
  };
}

/** Short creases that cross the coil diagonally. */
function buildFolds(random: Random): string {
  return svg.repeatMarkup(150, () => {
    const radians = Math.sqrt(random(0.004, 0.985)) * COIL_RADIANS;
    const span = random(20, 85) / getCoilRadius(radians);
    const startOffset = random(-32, 20);
    const offsetDelta = Math.min(33 - startOffset, random(5, 60));
    return svg.buildPolyline(
      mapRange(8, (_, ratio) => getCoilPoint(radians + span * ratio, startOffset + offsetDelta * ratio)),
    );
  });
}

function createCoil(random: Random): Part {
  const { color, ...filo } = CRUSTS.filo;
  const [ridges, creases] = [buildFolds(random), buildFolds(random)];
  return {
    size: [790, 790],
    markup:
      svg.strokePath(CENTERLINE, '#f9d47e', 75) +
      svg.strokePath(CENTERLINE, color, 52) +
      svg.strokePath(CENTERLINE, '#e49c36', 30, 0.7) +
      svg.strokePath(ridges, '#fde6a4', 1.6, 0.45) +
      svg.strokePath(creases, '#a5561a', 1.4, 0.45),
    relief: svg.strokePath(ridges, '#fff', 6, 0.6) + svg.strokePath(creases, '#000', 2.2, 0.6),
    material: { ...filo, thickness: 27, bevel: 33, warp: [7, 68], reliefDepth: 2.4, reliefBlur: 0.6 },
    isCutAway: createSectorCut(CUT_DEGREES),
  };
}

/** A coiled pie with one piece removed, which shows the filling on both sides of the cut. */
const BANITSA: Assembly = {
  layers: [
    placeItem(createBottomCrust, { elevation: 0, scale: 1.14 }),
    arrangeRow(createCrossSection, { count: 4, from: [116, 0], to: [389, 0], elevation: -2 }),
    arrangeRow(createCrossSection, {
      count: 3,
      from: rotatePoint([127, 0], CUT_DEGREES),
      to: rotatePoint([309, 0], CUT_DEGREES),
      rotation: CUT_DEGREES,
      elevation: -2,
    }),
    placeItem(createCoil, { elevation: 0, scale: 1.14 }),
  ],
};

const DIAMOND_PITCH: Point = [264, 156];

/** Centers of the pieces in a 790 by 600 tray, including the pieces that its edge cuts. */
const DIAMOND_CENTERS = mapRange(9, (row) =>
  mapRange(4, (column): Point => [(column - 1 - (row % 2) / 2) * DIAMOND_PITCH[0], ((row - 4) * DIAMOND_PITCH[1]) / 2]),
).flat();

function createBaklavaPieces(): Part {
  const diamond = svg.fillGradient('M-121 0L0 -71L121 0L0 71Z', [0.1, '#d88428'], [0.75, '#f2bc58']);
  const pieces = DIAMOND_CENTERS.map((center) => svg.transformMarkup(diamond, center)).join('');
  return {
    size: [790, 600],
    markup: svg.clipMarkup(svg.buildRoundedRectangle(790, 600, 50), pieces),
    material: {
      ...CRUSTS.filo,
      thickness: 20,
      bevel: 20,
      gloss: 1,
      terraces: [2.6, 60],
      bumps: [[2, 50]],
      warp: [2, 30],
    },
  };
}

const BAKLAVA: Assembly = {
  layers: [
    placeItem(createBaklavaPieces, { elevation: -2 }),
    ...DIAMOND_CENTERS.filter(([x, y]) => Math.abs(x) < 350 && Math.abs(y) < 280).map(([x, y]) =>
      scatterItems(defineCrumb(7, ['#8a5022', '#e2c088', '#6c3a18', '#a86c34']), {
        count: 46,
        x,
        y,
        radius: 38,
        aspect: 0.7,
        isClustered: true,
        sink: 2,
      }),
    ),
  ],
};

function createPumpkinCrossSection(random: Random): Part {
  const outline = svg.buildBlob(random, 60, 60, 0.04, 14);
  const sheets = svg.buildSpiral(54, 2) + outline;
  return {
    size: [136, 136],
    markup: svg.fillPath(outline, '#f07c10') + svg.strokePath(sheets, '#f8dc98', 6),
    relief: svg.strokePath(sheets, '#fff', 6),
    material: {
      thickness: 6,
      bevel: 6,
      translucency: 0.9,
      warp: [3, 18],
      bumps: [[2, 9]],
      stains: [['#7a3c14', 11, 0.45, 0.9]],
    },
  };
}

/** A piece of a filo roll with its cut face at the right. */
const TIKVENIK_PIECE: Assembly = {
  layers: [
    placeItem(defineRoll({ ...CRUSTS.filo, thickness: 40, stains: [['#a04a10', 46, 0.2, 0.7]] }, [420, 130], 5), {
      elevation: 0,
    }),
    placeItem(createPumpkinCrossSection, { x: 150, elevation: 44 }),
  ],
};

function createQuiche(random: Random): Part {
  const flutes = svg.buildClosedSpline(
    mapRange(72, (index, ratio) => getPolarPoint(index % 2 ? 338 : 372, ratio * TAU)),
  );
  const bacon = svg.repeatMarkup(75, (index) => {
    const lardon =
      svg.drawRectangle(ORIGIN, [random(26, 46), 21], index % 2 ? '#b8482a' : '#96341a', 5) +
      svg.drawRectangle([0, 6], [24, 5], '#eeb088', 2);
    return svg.transformMarkup(lardon, pickPointInEllipse(random, 285), random(0, 180));
  });
  const filling = svg.fillGradient(svg.buildEllipse(312), [0.7, '#fbda70'], [0.94, '#f0b644'], [1, '#b46820']);
  return {
    size: [744, 744],
    markup: svg.fillPath(flutes, '#e6ac5a') + filling + bacon,
    relief:
      svg.overlayMarkup(bacon, svg.fillPath(flutes, '#fff')) +
      svg.repeatMarkupRadially(36, svg.strokePath('M322 0H365', '#fff', 24)),
    material: {
      ...CRUSTS.cheese,
      thickness: 22,
      bevel: 20,
      reliefBlur: 3,
      warp: [2, 20],
      crest: ['#a85418', 6, 0.5],
      stains: [
        ['#dc9028', 90, 0, 0.5],
        ['#a85416', 36, 0.3, 0.7],
      ],
    },
    getHeight: (x, y) => 14 + 14 * getSmoothstep(300, 325, Math.hypot(x, y)),
  };
}

function createPatatnik(random: Random): Part {
  const drawShreds = (color: string, count: number): string =>
    svg.repeatMarkup(count, () =>
      svg.transformMarkup(
        svg.strokePath(`M-20 0Q0 ${random(-9, 9)} 20 0`, color, 7, 0.8),
        pickPointInEllipse(random, 345),
        random(0, 180),
      ),
    );
  const shreds = drawShreds('#c47620', 450) + drawShreds('#fbe090', 800);
  return {
    size: [740, 740],
    markup: svg.fillPath(svg.buildEllipse(352), '#eeb648') + shreds,
    relief: shreds,
    material: {
      thickness: 34,
      bevel: 30,
      gloss: 0.6,
      translucency: 0.6,
      reliefDepth: 3,
      bumps: [[2.5, 50]],
      stains: [
        ['#cc7a1c', 110, -0.05, 0.6],
        ['#8e420e', 48, 0.3, 0.7],
        ['#3c5a1c', 6, 0.78, 0.9],
      ],
      edge: ['#96480f', 30, 0.75],
    },
  };
}

export const PASTRY = {
  banitsa: BANITSA,
  baklava: BAKLAVA,
  tikvenik: TIKVENIK_PIECE,
  quiche: createQuiche,
  patatnik: createPatatnik,
  flake: defineCrumb(13, ['#eab65a', '#d58f34', '#f5d68c'], { thickness: 2, bevel: 1.5, gloss: 0.3 }),
};
