// Round cut faces of vegetables and fruit.
import { ORIGIN } from '../../math/geometry';
import type { PartFactory } from '../../scene';
import * as svg from '../../svg';
import { WET_MATERIAL } from './surfaces';

type SliceColors = readonly [flesh: string, outerFlesh: string, skin: string];

/** `core` is markup for a slice of radius 50 and is scaled to `radius`. */
export function defineRoundSlice(radius: number, [flesh, outerFlesh, skin]: SliceColors, core = ''): PartFactory {
  const scaledCore = svg.transformMarkup(core, ORIGIN, 0, radius / 50);
  return (random) => {
    const outline = svg.buildBlob(random, radius, radius * 0.98, 0.025, 20);
    return {
      size: [radius * 2.1 + 5, radius * 2.1 + 5],
      markup:
        svg.fillGradient(outline, [0.68, flesh], [1, outerFlesh]) +
        scaledCore +
        svg.strokePath(outline, skin, 2.5 + radius / 20),
      relief: scaledCore,
      material: {
        ...WET_MATERIAL,
        thickness: 6,
        bevel: 3.5,
        reliefDepth: 1.2,
        bumps: [
          [0.5, 18],
          [0.22, 4],
        ],
        warp: [1, 25],
      },
      getHeight: () => 8,
    };
  };
}

/** Keeps the half of a slice that lies below the x axis. */
export function halveSlice(createSlice: PartFactory): PartFactory {
  return (random) => {
    const slice = createSlice(random);
    return { ...slice, markup: svg.clipMarkup('M-500 -6H500V500H-500Z', slice.markup) };
  };
}

export function drawSeedFan(count: number, distance: number, spreadDegrees: number, color: string): string {
  const seed = svg.transformMarkup(svg.fillPath(svg.buildEllipse(4, 1.8), color), [distance, 0]);
  return svg.repeatMarkup(count, (index) =>
    svg.transformMarkup(seed, ORIGIN, (index / (count - 1) - 0.5) * spreadDegrees),
  );
}
