import { ORIGIN } from '../math/geometry';
import { sampleNoise } from '../math/noise';
import type { PartFactory } from '../scene';
import { drawRectangle, fadeMarkup, mirrorMarkup, repeatMarkup, repeatMarkupRadially, transformMarkup } from '../svg';

const CLOTH_SIZE = 640;
const LINEN_COLOR = '#efe7d8';
// One character for each stitch: r is red, k is black and g is gold.
const EMBROIDERY_ROWS = [
  '....r.r....',
  '...rr.rr...',
  '...rrkrr...',
  '.rr.rkr.rr.',
  'rrrr.k.rrrr',
  '..kkkgkkk..',
  'rrrr.k.rrrr',
  '.rr.rkr.rr.',
  '...rrkrr...',
  '...rr.rr...',
  '....r.r....',
];
const RED_THREAD_COLOR = '#b81f24';
const THREAD_COLORS: Record<string, string> = { r: RED_THREAD_COLOR, k: '#2a2220', g: '#d9a021' };

function drawEmbroidery(): string {
  const motif = EMBROIDERY_ROWS.map((stitches, row) =>
    repeatMarkup(stitches.length, (column) => {
      const color = THREAD_COLORS[stitches.charAt(column)];
      return color ? drawRectangle([column * 6 - 30, row * 6 - 30], [5.4, 5.4], color) : '';
    }),
  ).join('');
  const lines = [-298, -206].map((y) => drawRectangle([0, y], [-2 * y, 5], RED_THREAD_COLOR)).join('');
  return repeatMarkupRadially(4, lines + repeatMarkup(7, (index) => transformMarkup(motif, [index * 72 - 252, -252])));
}

function drawChecks(color: string): string {
  const bands = fadeMarkup(
    0.6,
    repeatMarkup(9, (index) => drawRectangle([0, index * 72 - 288], [CLOTH_SIZE, 36], color)),
  );
  return bands + transformMarkup(bands, ORIGIN, 90);
}

function drawStripes(color: string): string {
  const drawStripe = (y: number, width: number): string => drawRectangle([0, y], [CLOTH_SIZE, width], color);
  return fadeMarkup(0.85, mirrorMarkup(drawStripe(220, 5) + drawStripe(245, 22) + drawStripe(270, 5)));
}

function defineCloth(pattern: string, color = LINEN_COLOR): PartFactory {
  return () => ({
    size: [CLOTH_SIZE, CLOTH_SIZE],
    markup: drawRectangle(ORIGIN, [CLOTH_SIZE, CLOTH_SIZE], color, 6) + pattern,
    material: { thickness: 3, bevel: 4, gloss: 0, translucency: 0.15, warp: [7, 170], bumps: [[0.2, 3]] },
    getHeight: (x, y) => 7 + 7 * sampleNoise(x / 75 + y / 160, y / 260),
    isLowResolution: true,
  });
}

export const CLOTHS = {
  embroidered: defineCloth(drawEmbroidery()),
  redChecks: defineCloth(drawChecks('#b81f24')),
  blueChecks: defineCloth(drawChecks('#2b5c8c')),
  greenChecks: defineCloth(drawChecks('#3c7844')),
  yellowChecks: defineCloth(drawChecks('#e0a422')),
  redStripes: defineCloth(drawStripes('#b81f24')),
  blueStripes: defineCloth(drawStripes('#2b5c8c')),
  greenStripes: defineCloth(drawStripes('#3c7844')),
  mustard: defineCloth(drawStripes(LINEN_COLOR), '#d2a03a'),
  sage: defineCloth(drawStripes(LINEN_COLOR), '#8ea482'),
  burgundy: defineCloth(drawStripes('#d9b070'), '#7c2430'),
  charcoal: defineCloth(drawStripes('#a9a59c'), '#46484c'),
};
