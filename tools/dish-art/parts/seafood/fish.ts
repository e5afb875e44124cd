import { ORIGIN } from '../../math/geometry';
import type { Random } from '../../math/random';
import { placeItem } from '../../placement';
import type { Assembly, Part, PartFactory } from '../../scene';
import * as svg from '../../svg';
import { applyOverlay, createSolid } from '../generic/shapes';
import { CRUSTS } from '../generic/surfaces';

interface FishOptions {
  /** Distance from the back to the belly; the length is 740. */
  bodyWidth: number;
  backColor: string;
  flankColor: string;
  bellyColor: string;
  /** Markup drawn on the skin, such as stripes or spots. */
  pattern?: string;
  /** Number of cuts across the flank. */
  slashCount?: number;
  grillMarkCount?: number;
}

function defineFins({ bodyWidth, backColor, flankColor }: FishOptions): PartFactory {
  const edgeY = bodyWidth * 0.42;
  const fins =
    'M230 -18Q310 -40 372 -88Q356 -30 334 0Q356 30 372 88Q310 40 230 18Z' +
    `M-130 ${-edgeY}q40 -62 90 -54q70 16 140 ${44 + edgeY * 0.3}L60 0Z` +
    `M-110 ${edgeY}q30 52 78 50l-10 -60ZM80 ${edgeY * 0.7}q40 52 92 36l-12 -70Z`;
  const rays =
    svg.repeatMarkup(9, (index) => `M230 0L380 ${index * 11}`) +
    svg.repeatMarkup(20, (index) => `M${index * 15 - 220} 0l130 ${edgeY + 70}`);
  return () => ({
    size: [750, bodyWidth + 130],
    markup: svg.fillWithDetails(fins, backColor, svg.mirrorMarkup(svg.strokePath(rays, flankColor, 3, 0.6))),
    relief: svg.mirrorMarkup(svg.strokePath(rays, '#fff', 3)),
    material: { thickness: 5, bevel: 4, gloss: 0.5, reliefDepth: 1.5, warp: [2.5, 14], edge: ['#5a2e10', 12, 0.6] },
    getHeight: () => 4,
  });
}

function defineFishBody(options: FishOptions): PartFactory {
  const { bodyWidth, backColor, flankColor, bellyColor, pattern = '', slashCount = 0, grillMarkCount = 0 } = options;
  const halfWidth = bodyWidth / 2;
  const back = `M-365 0C-330 ${-halfWidth * 0.6} -220 ${-halfWidth} -90 ${-halfWidth}C60 ${-halfWidth} 170 ${-halfWidth * 0.45} 268 -22`;
  const belly = `268 22C170 ${halfWidth * 0.45} 60 ${halfWidth} -90 ${halfWidth}C-220 ${halfWidth} -330 ${halfWidth * 0.62} -365 12`;
  const outline = `${back}Q282 0 ${belly}Z`;
  const gill = `M-232 ${-halfWidth * 0.7}Q-172 0 -240 ${halfWidth * 0.8}M-366 8q26 10 52 6`;
  const scales = svg.repeatMarkup(
    420,
    (index) =>
      `M${(index % 30) * 16 - 200 + (Math.floor(index / 30) % 2) * 8} ${(Math.floor(index / 30) / 7 - 1) * halfWidth}q9 ${halfWidth / 14} 0 ${halfWidth / 7}`,
  );
  const slashes = svg.repeatMarkup(slashCount, (_, ratio) => {
    const extentY = halfWidth * (0.62 - ratio * 0.22);
    return `M${ratio * 290 - 110} ${-extentY}q8 ${extentY} -34 ${extentY * 2}q-4 ${-extentY} 34 ${-extentY * 2}Z`;
  });
  const grillLines = svg.repeatMarkup(
    grillMarkCount,
    (_, ratio) => `M${ratio * 400 - 170} ${-halfWidth}l${halfWidth * 0.7} ${bodyWidth}`,
  );
  const grillMarks = svg.blurMarkup(
    4,
    svg.strokePath(grillLines, '#9a4c12', 34, 0.5) + svg.strokePath(grillLines, '#341606', 14, 0.9),
  );
  const shading = svg.blurMarkup(
    halfWidth / 6,
    svg.strokePath(back, backColor, halfWidth * 1.05) + svg.strokePath(`M${belly}`, bellyColor, halfWidth * 0.95),
  );
  const sideFin = svg.transformMarkup(svg.fillPath('M0 0Q50 -10 84 18Q44 42 0 14Z', backColor, 0.7), [
    -200,
    halfWidth * 0.25,
  ]);
  const eye = svg.transformMarkup(
    svg.drawCircle(ORIGIN, 17, backColor) +
      svg.drawCircle(ORIGIN, 14, '#f3e8cc') +
      svg.drawCircle(ORIGIN, 8, '#221a14'),
    [-298, -halfWidth * 0.14],
  );
  const details =
    svg.strokePath(scales, backColor, 1.3, 0.35) +
    pattern +
    grillMarks +
    sideFin +
    svg.strokePath(gill, '#3e2c1c', 4, 0.7) +
    eye;
  return () => ({
    size: [740, bodyWidth],
    markup: svg.fillWithDetails(
      outline,
      flankColor,
      shading + details + svg.strokePath(slashes, '#8a4c1a', 6) + svg.fillPath(slashes, '#faeed4'),
    ),
    relief: svg.strokePath(scales, '#666', 2) + svg.strokePath(gill, '#000', 5) + svg.fillPath(slashes, '#000'),
    material: {
      gloss: 0.9,
      roughness: 0.2,
      thickness: halfWidth * 0.45,
      bevel: halfWidth * 0.85,
      warp: [2, 50],
      bumps: [
        [1.2, 30],
        [0.3, 7],
      ],
      stains: [['#c8842e', 70, 0.25, 0.5]],
      edge: ['#8a5420', 10, 0.5],
    },
    getHeight: () => 8,
  });
}

/** A whole fish on its side with its head at the left. Its base is at the placement's elevation. */
function defineFish(options: FishOptions): Assembly {
  return {
    layers: [placeItem(defineFins(options), { elevation: 6 }), placeItem(defineFishBody(options), { elevation: 6 })],
  };
}

const CARP_SCALES = svg.repeatMarkup(117, (index) => {
  const row = Math.floor(index / 13);
  return `M${(index % 13) * 36 - 190 + (row % 2) * 18} ${row * 30 - 140}q24 17 0 34`;
});

const MACKEREL_STRIPES = svg.repeatMarkup(18, (index) => `M${index * 26 - 195} -80q20 18 4 36t6 38`);

function createFriedSprat(random: Random): Part {
  const bend = random(-14, 14);
  const outline = `M-108 0C-84 -32 10 -28 76 ${bend - 6}l34 -18l-12 24l12 24l-34 -18C10 26 -84 30 -108 0Z`;
  const sprat = createSolid({ ...CRUSTS.breading, color: '#e8b458', edge: ['#a8601c', 5, 0.7] }, outline, [226, 84], {
    thickness: 14,
    bevel: 17,
    warp: [1.5, 14],
  });
  const details =
    svg.blurMarkup(
      3,
      svg.strokePath(`M-92 -14Q-20 -28 76 ${bend - 6}`, '#5c5444', 20, 0.8) +
        svg.strokePath(`M-60 3Q0 2 60 ${bend}`, '#e4e0cc', 9, 0.7),
    ) +
    svg.strokePath('M-68 -16q10 16 0 32', '#7a4414', 2.5) +
    svg.drawCircle([-87, -2], 7, '#f6ecd0') +
    svg.drawCircle([-87, -2], 4.2, '#1c140c');
  return applyOverlay(sprat, details);
}

export const FISH = {
  carp: defineFish({
    bodyWidth: 280,
    backColor: '#84440e',
    flankColor: '#dc9430',
    bellyColor: '#f2c868',
    pattern: svg.strokePath(CARP_SCALES, '#6e340a', 3.5, 0.65),
  }),
  mackerel: defineFish({
    bodyWidth: 156,
    backColor: '#566058',
    flankColor: '#dcc48c',
    bellyColor: '#eec880',
    pattern: svg.strokePath(MACKEREL_STRIPES, '#221c16', 9, 0.9),
  }),
  seaBream: defineFish({
    bodyWidth: 310,
    backColor: '#5c666c',
    flankColor: '#cfcab8',
    bellyColor: '#f2f0e6',
    slashCount: 3,
  }),
  trout: defineFish({
    bodyWidth: 200,
    backColor: '#70582c',
    flankColor: '#e2b274',
    bellyColor: '#f1e4c6',
    grillMarkCount: 6,
  }),
  sprat: createFriedSprat,
};
