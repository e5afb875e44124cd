// Solid shapes for any surface. A `size` is [length along x, width along y].
import { convertToRadians, getPolarPoint, type Point } from '../../math/geometry';
import type { Material, Part, PartFactory, Surface } from '../../scene';
import * as svg from '../../svg';

/** Fills `path` with `surface`. Values that the surface sets replace those of `baseMaterial`. */
export function createSolid({ color, ...material }: Surface, path: string, size: Point, baseMaterial: Material): Part {
  return { size, markup: svg.fillPath(path, color), material: { ...baseMaterial, ...material } };
}

/** Draws `overlay` on `part` without changing its outline. */
export function applyOverlay(part: Part, overlay: string): Part {
  return { ...part, markup: svg.overlayMarkup(part.markup, overlay) };
}

/** A ball or an ovoid: meatball, small potato, scoop, pea. */
export function defineBall(surface: Surface, [length, width]: Point): PartFactory {
  return (random) => {
    const path = svg.buildBlob(random, length * 0.52, width * 0.52, 0.06);
    return createSolid(surface, path, [length * 1.1, width * 1.1], { thickness: width * 0.46, bevel: width * 0.48 });
  };
}

/** A flat round piece: patty, flatbread or, with more `irregularity`, a steak or a cutlet. */
export function defineDisc(
  surface: Surface,
  [length, width]: Point,
  thickness: number,
  irregularity = 0.05,
): PartFactory {
  return (random) => {
    const path = svg.buildBlob(random, length / 2, width / 2, irregularity, 12);
    const size: Point = [length * (1 + irregularity), width * (1 + irregularity)];
    return createSolid(surface, path, size, { thickness, bevel: thickness * 1.2, warp: [3, 30] });
  };
}

/** A block with a flat top: slab of cheese, fillet, portion of a bake. */
export function defineBlock(surface: Surface, size: Point, thickness: number, cornerRadius = 12): PartFactory {
  return (random) => {
    const path = svg.buildRoundedRectangle(size[0] * random(0.97, 1), size[1], cornerRadius);
    return createSolid(surface, path, size, { thickness, bevel: thickness * 0.6, warp: [3, 40] });
  };
}

/** A cylinder with rounded ends: sausage, kebapche or, with folds, a wrap or a stuffed leaf. */
export function defineRoll(surface: Surface, [length, width]: Point, foldCount = 0): PartFactory {
  return (random) => {
    const path = svg.buildRoundedRectangle(length * random(0.94, 1), width, width * 0.44);
    const baseMaterial: Material = {
      thickness: width * 0.46,
      bevel: width * 0.48,
      warp: [2.5, 30],
      reliefDepth: 3,
      reliefBlur: 1.5,
    };
    const relief = svg.repeatMarkup(foldCount, (_, ratio) => {
      const x = (ratio - 0.45 + random(0, 0.1)) * length;
      return svg.strokePath(
        `M${x} ${-width / 2}q${random(0, 0.5) * width} ${width / 3} ${width / 2} ${width}`,
        '#000',
        3,
      );
    });
    return { ...createSolid(surface, path, [length, width], baseMaterial), relief };
  };
}

/** An irregular piece cut with a knife. */
export function defineChunk(surface: Surface, [length, width]: Point): PartFactory {
  return (random) => {
    const path = `${svg.buildPolyline(svg.createOutlinePoints(random, [length * 0.42, width * 0.42], 0.2, 5))}Z`;
    const baseMaterial: Material = { thickness: width * 0.36, bevel: width * 0.24, warp: [width * 0.04, width * 0.5] };
    const [slopeX, slopeY] = [random(-0.15, 0.15), random(0.1, 0.3)];
    return {
      ...createSolid(surface, path, [length + width * 0.3, width * 1.3], baseMaterial),
      markup: svg.fillPath(path, surface.color) + svg.strokePath(path, surface.color, width * 0.28),
      getHeight: (x, y) => width * 0.12 - Math.abs(x * slopeX + y * slopeY),
    };
  };
}

/** A sector with its tip at the origin that opens along the x axis: a piece of pie, a folded crepe. */
export function defineSector(surface: Surface, radius: number, degrees: number, thickness: number): PartFactory {
  return (random) => {
    const [x, y] = getPolarPoint(radius * random(0.98, 1), convertToRadians(degrees / 2));
    const path = `M0 0L${x} ${-y}A${radius} ${radius} 0 0 1 ${x} ${y}Z`;
    return createSolid(surface, path, [radius * 2, y * 2], { thickness, bevel: thickness, warp: [3, 45] });
  };
}
