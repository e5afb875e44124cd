// Colors and rim patterns of vessels.
import { mapRange } from '../math/geometry';
import { sampleNoise } from '../math/noise';
import { getOutlinePosition, getPerimeter, insetOutline, type Outline } from '../math/outline';
import {
  buildPolyline,
  buildRoundedRectangle,
  drawCircle,
  fillPath,
  mirrorMarkup,
  repeatMarkup,
  strokePath,
  transformMarkup,
} from '../svg';

/** Returns markup for the band of `rimWidth` units inside `outline`. */
type RimPattern = (outline: Outline, rimWidth: number) => string;

export interface Glaze {
  color: string;
  edgeColor: string;
  gloss?: number;
  drawPattern?: RimPattern;
}

const SLIP_COLOR = '#f5e6c0';
const MOTIF_RIM_WIDTH = 80;

function drawLine(outline: Outline, inset: number, color: string, width: number): string {
  const { radiusX, radiusY, cornerRadius } = insetOutline(outline, inset);
  return strokePath(buildRoundedRectangle(radiusX * 2, radiusY * 2, cornerRadius), color, width);
}

function defineLines(outerColor: string, innerColor: string): RimPattern {
  return (outline) => drawLine(outline, 26, outerColor, 7) + drawLine(outline, 39, innerColor, 3);
}

/** Repeats `motif`, drawn for a rim of MOTIF_RIM_WIDTH, every `spacing` units. */
function defineBorder(motif: string, spacing: number): RimPattern {
  return (outline, rimWidth) => {
    const scale = Math.min(1, rimWidth / MOTIF_RIM_WIDTH);
    const centerline = insetOutline(outline, 42 * scale);
    return repeatMarkup(Math.round(getPerimeter(centerline) / spacing / scale), (_, ratio) => {
      const { point, radians } = getOutlinePosition(centerline, ratio, 0);
      return transformMarkup(motif, point, (radians * 180) / Math.PI + 90, scale);
    });
  };
}

/** Bands of slip combed towards the center, as on Troyan pottery. */
function defineTroyanPattern(accentColor: string, darkColor: string): RimPattern {
  const bandColors = [SLIP_COLOR, accentColor, SLIP_COLOR, '#e09a28', darkColor, SLIP_COLOR];
  return (outline, rimWidth) => {
    const scale = rimWidth / MOTIF_RIM_WIDTH;
    const scallopCount = Math.round(getPerimeter(outline) / 92 / scale);
    const buildBand = (inset: number): string => {
      const points = mapRange(scallopCount * 24, (_, ratio) => {
        const displacement = (1 - Math.abs(Math.sin(ratio * Math.PI * scallopCount))) ** 1.6;
        return getOutlinePosition(
          outline,
          ratio,
          (inset + displacement * (27 + 4 * sampleNoise(ratio * 23, 0.5))) * scale,
        ).point;
      });
      return `${buildPolyline(points)}Z`;
    };
    const bands = bandColors.map((color, index) => strokePath(buildBand(28 + index * 6.6), color, 5.6 * scale));
    const dots = repeatMarkup(scallopCount, (index) => {
      const { point } = getOutlinePosition(outline, (index + 0.5) / scallopCount, 79 * scale);
      return drawCircle(point, 7 * scale, SLIP_COLOR) + drawCircle(point, 3.5 * scale, accentColor);
    });
    return drawLine(outline, 17 * scale, SLIP_COLOR, 4 * scale) + bands.join('') + dots;
  };
}

const defineMeander = (color: string): RimPattern =>
  defineBorder(strokePath('M-24 14v-28h44v28h-30v-16h16', color, 4), 68);
const defineDots = (color: string): RimPattern => defineBorder(drawCircle([0, 0], 8, color), 42);
const defineLaurel = (color: string): RimPattern =>
  defineBorder(mirrorMarkup(fillPath('M-18 1Q-6 20 20 16Q8 0 -18 1Z', color)), 40);

export const GLAZES = {
  troyanBrown: { color: '#86391a', edgeColor: '#42190a', drawPattern: defineTroyanPattern('#2f7040', '#3a170b') },
  troyanBlue: { color: '#1f4a78', edgeColor: '#2c1a14', drawPattern: defineTroyanPattern('#4c9bb8', '#132a48') },
  troyanGreen: { color: '#2f6238', edgeColor: '#2c1a0c', drawPattern: defineTroyanPattern('#a8401c', '#16341c') },
  troyanCream: { color: '#faf0d8', edgeColor: '#d9bc88', drawPattern: defineTroyanPattern('#2f7040', '#a8321a') },
  clay: { color: '#a8532a', edgeColor: '#62280e', gloss: 0.5 },
  dottedClay: { color: '#8c4220', edgeColor: '#4e1f0c', drawPattern: defineDots(SLIP_COLOR) },
  tavern: { color: '#f3ecdd', edgeColor: '#8a5a34', drawPattern: defineLines('#a52a1e', '#2f6b3c') },
  white: { color: '#f5f2ea', edgeColor: '#ddd6c6' },
  goldRim: { color: '#f7f3ea', edgeColor: '#d8c08a', drawPattern: defineLines('#c39a3e', '#c39a3e') },
  enamel: { color: '#eeeadf', edgeColor: '#27477a' },
  blueLaurel: { color: '#f2f0e8', edgeColor: '#5a7cae', drawPattern: defineLaurel('#2c5496') },
  oliveLaurel: { color: '#f1e4c2', edgeColor: '#a8863e', drawPattern: defineLaurel('#627a30') },
  blueMeander: { color: '#f2f0e8', edgeColor: '#2c5c9e', drawPattern: defineMeander('#2c5c9e') },
  redMeander: { color: '#b3201a', edgeColor: '#1c1010', drawPattern: defineMeander('#f3e3c4') },
  celadon: { color: '#a9c6b2', edgeColor: '#6c7c5e' },
  teal: { color: '#2c7c84', edgeColor: '#17464c' },
  cobalt: { color: '#28487e', edgeColor: '#162846', drawPattern: defineDots('#e6e8ea') },
  mustard: { color: '#dca632', edgeColor: '#96661a' },
  red: { color: '#b02a1e', edgeColor: '#6c140e' },
  charcoal: { color: '#303236', edgeColor: '#5c5248', gloss: 0.4 },
  castIron: { color: '#2a2725', edgeColor: '#403c3a', gloss: 0.45 },
  seasonedSteel: { color: '#4a382c', edgeColor: '#4c4744' },
  steel: { color: '#a4a8ac', edgeColor: '#c9ccd0', gloss: 1 },
  copper: { color: '#b4683a', edgeColor: '#d8905a', gloss: 1 },
} satisfies Record<string, Glaze>;
