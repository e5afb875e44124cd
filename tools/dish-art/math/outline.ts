import { getPolarPoint, TAU, type Point } from './geometry';

/** A rounded rectangle around the origin. Circles and ovals are the cases with the largest `cornerRadius`. */
export interface Outline {
  radiusX: number;
  radiusY: number;
  cornerRadius: number;
}

const CORNER_SIGNS: readonly Point[] = [
  [1, 1],
  [-1, 1],
  [-1, -1],
  [1, -1],
];

export function createCircle(radius: number): Outline {
  return { radiusX: radius, radiusY: radius, cornerRadius: radius };
}

export function insetOutline({ radiusX, radiusY, cornerRadius }: Outline, inset: number): Outline {
  return { radiusX: radiusX - inset, radiusY: radiusY - inset, cornerRadius: Math.max(0, cornerRadius - inset) };
}

/** Distance from the point to `outline`: positive inside, negative outside. */
export function getInsideDistance({ radiusX, radiusY, cornerRadius }: Outline, x: number, y: number): number {
  const excessX = Math.abs(x) - radiusX + cornerRadius;
  const excessY = Math.abs(y) - radiusY + cornerRadius;
  const isInCorner = excessX > 0 && excessY > 0;
  return cornerRadius - (isInCorner ? Math.sqrt(excessX * excessX + excessY * excessY) : Math.max(excessX, excessY));
}

export function getPerimeter({ radiusX, radiusY, cornerRadius }: Outline): number {
  return 4 * (radiusX + radiusY - 2 * cornerRadius) + TAU * cornerRadius;
}

/** The point `inset` units inside `outline` at `ratio` of its perimeter, and the outward direction there. */
export function getOutlinePosition(outline: Outline, ratio: number, inset: number): { point: Point; radians: number } {
  const { radiusX, radiusY, cornerRadius } = outline;
  const arcLength = (TAU * cornerRadius) / 4;
  let distance = ratio * getPerimeter(outline);
  // Each quarter of the perimeter is a corner arc followed by a straight side.
  for (const [index, [signX, signY]] of CORNER_SIGNS.entries()) {
    const sideLength = 2 * ((index % 2 === 0 ? radiusX : radiusY) - cornerRadius);
    if (distance <= arcLength + sideLength) {
      const radians = (index * arcLength + Math.min(distance, arcLength)) / cornerRadius;
      const [arcX, arcY] = getPolarPoint(cornerRadius - inset, radians);
      const [sideX, sideY] = getPolarPoint(Math.max(0, distance - arcLength), radians + TAU / 4);
      const x = signX * (radiusX - cornerRadius) + arcX + sideX;
      const y = signY * (radiusY - cornerRadius) + arcY + sideY;
      return { point: [x, y], radians };
    }
    distance -= arcLength + sideLength;
  }
  throw new RangeError(`ratio must be less than 1, received ${ratio}`);
}
