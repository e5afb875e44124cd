// Cuts that several kinds of meat share.
import type { Point } from '../../math/geometry';
import type { Part, PartFactory } from '../../scene';
import * as svg from '../../svg';
import { defineChunk } from '../generic/shapes';
import { defineSear } from '../generic/surfaces';

/** A chunk with grooves along the muscle fibers. */
export function defineFibrousChunk(size: Point, color: string, darkColor: string, lightColor: string): PartFactory {
  const [length, width] = size;
  const createChunk = defineChunk(
    {
      ...defineSear(color, darkColor, lightColor, 0.35),
      crest: [lightColor, 4, 0.5],
      streaks: [darkColor, 60, 5, 0.6],
      edge: [darkColor, 12, 0.7],
      warp: [width * 0.09, width * 0.45],
      reliefDepth: 2.4,
    },
    size,
  );
  return (random) => ({
    ...createChunk(random),
    relief: svg.repeatMarkup(9, (_, ratio) => {
      const start = `M${random(-0.7, -0.1) * length} ${(ratio - 0.45) * width}`;
      return svg.strokePath(`${start}l${length * 0.8} ${random(-7, 7)}`, '#000', random(1.5, 3.5));
    }),
  });
}

/** A slice of a cooked steak or breast with its cut face up. `rimColor` runs along the top as crust or skin. */
export function defineMeatSlice(
  [length, width]: Point,
  centerColor: string,
  outerColor: string,
  rimColor: string,
): PartFactory {
  return (random) => {
    const sliceLength = length * random(0.88, 1);
    const [right, bottom] = [sliceLength / 2, width / 2];
    const outline = svg.buildClosedSpline([
      [-right, bottom],
      [-right, -bottom * 0.6],
      [-right * 0.3, -bottom],
      [right * 0.6, -bottom * 0.9],
      [right, -bottom * 0.1],
      [right, bottom],
    ]);
    const center = svg.blurMarkup(
      width / 10,
      svg.fillPath(svg.buildRoundedRectangle(sliceLength * 0.82, width * 0.62, width), centerColor),
    );
    const rim = svg.strokePath(
      `M${-length / 2} ${-width * 0.3}Q0 ${-width * 0.62} ${length / 2} ${-width * 0.3}`,
      rimColor,
      width * 0.26,
    );
    return {
      size: [length, width],
      markup: svg.fillWithDetails(outline, outerColor, center + rim),
      material: {
        thickness: 14,
        bevel: 7,
        gloss: 0.7,
        roughness: 0.2,
        translucency: 0.45,
        warp: [4, 48],
        bumps: [
          [1.5, 17],
          [0.6, 5],
        ],
        streaks: [outerColor, 5, 30, 0.7],
        edge: [rimColor, 9, 1],
      },
      getHeight: () => 6,
    };
  };
}

/** A slice of rare meat with its cut face up. A layer of fat, `fatWidth` units wide, lies under the top crust. */
export function defineRareSlice(
  [length, width]: Point,
  centerColor: string,
  crustColor: string,
  fatWidth: number,
): PartFactory {
  return (random) => {
    const [right, bottom] = [(length / 2) * random(0.92, 1), width / 2];
    const top = `M${-right} ${bottom * 0.5}C${-right} ${-width * 0.74} ${right} ${-width * 0.74} ${right} ${bottom * 0.5}`;
    const outline = `${top}C${right} ${bottom * 1.1} ${-right} ${bottom * 1.1} ${-right} ${bottom * 0.5}Z`;
    const bands =
      svg.blurMarkup(7, svg.strokePath(outline, '#b07a5c', 30)) +
      svg.strokePath(top, '#f4d8a4', 22 + fatWidth * 2) +
      svg.blurMarkup(1.5, svg.strokePath(top, crustColor, 28) + svg.strokePath(outline, crustColor, 7));
    return {
      size: [length, width * 1.1],
      markup: svg.fillWithDetails(outline, centerColor, bands),
      material: {
        gloss: 0.6,
        roughness: 0.2,
        translucency: 0.4,
        thickness: 16,
        bevel: 8,
        warp: [3.5, 34],
        bumps: [[0.8, 12]],
        streaks: ['#8c2c1c', 5, 22, 0.35],
      },
    };
  };
}

export function createShankBone(): Part {
  return {
    size: [220, 96],
    markup: svg.strokePath('M-80 0H70', '#f2e0bc', 48) + svg.mirrorMarkup(svg.drawCircle([78, 18], 28, '#f2e0bc')),
    material: { thickness: 24, bevel: 26, stains: [['#b87838', 34, 0.3, 0.6]], edge: ['#a86830', 8, 0.6] },
  };
}
