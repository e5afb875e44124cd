// build… functions return path data; the others return markup.
import { getPolarPoint, mapRange, TAU, type Point } from './math/geometry';
import { hashText, type Random } from './math/random';

export type GradientStop = readonly [offset: number, color: string];

const formatPoint = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

// Ids depend only on the definition, so markup is reproducible and can seed a part's noise.
const createId = (definition: string): string => `id${hashText(definition)}`;

export function buildPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** A smooth closed curve that has `points` as its control points. */
export function buildClosedSpline(points: readonly Point[]): string {
  const midpoints = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length] ?? [x, y];
    return formatPoint([(x + nextX) / 2, (y + nextY) / 2]);
  });
  const curves = points.map((point, index) => `Q${formatPoint(point)} ${midpoints[index] ?? ''}`);
  return `M${midpoints.at(-1) ?? ''}${curves.join('')}Z`;
}

export function createOutlinePoints(random: Random, [radiusX, radiusY]: Point, jitter: number, count: number): Point[] {
  return mapRange(count, (_, ratio) => {
    const [x, y] = getPolarPoint(1 + random(-jitter, jitter), ratio * TAU);
    return [x * radiusX, y * radiusY];
  });
}

export function buildBlob(random: Random, radiusX: number, radiusY: number, jitter = 0.2, pointCount = 9): string {
  return buildClosedSpline(createOutlinePoints(random, [radiusX, radiusY], jitter, pointCount));
}

export function buildEllipse(radiusX: number, radiusY = radiusX): string {
  return `M${-radiusX} 0A${radiusX} ${radiusY} 0 1 0 ${radiusX} 0A${radiusX} ${radiusY} 0 1 0 ${-radiusX} 0Z`;
}

export function buildRoundedRectangle(width: number, height: number, cornerRadius: number): string {
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const [sideX, sideY] = [width - 2 * radius, height - 2 * radius];
  const buildCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return (
    `M${-sideX / 2} ${-height / 2}h${sideX}${buildCorner(1, 1)}v${sideY}${buildCorner(-1, 1)}` +
    `h${-sideX}${buildCorner(-1, -1)}v${-sideY}${buildCorner(1, -1)}Z`
  );
}

export function buildSpiral(radius: number, turnCount: number): string {
  const pointCount = Math.ceil(turnCount * 40);
  return buildPolyline(mapRange(pointCount, (_, ratio) => getPolarPoint(radius * ratio, ratio * TAU * turnCount)));
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"`;
  return `<path d="${path}" fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillGradient(path: string, ...stops: GradientStop[]): string {
  const definition = stops.map(([offset, color]) => `<stop offset="${offset}" stop-color="${color}"/>`).join('');
  const id = createId(definition);
  return `<radialGradient id="${id}">${definition}</radialGradient>${fillPath(path, `url(#${id})`)}`;
}

export function drawCircle([x, y]: Point, radius: number, color: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawRectangle([x, y]: Point, [width, height]: Point, color: string, cornerRadius = 0): string {
  const position = `x="${x - width / 2}" y="${y - height / 2}"`;
  return `<rect ${position} width="${width}" height="${height}" rx="${cornerRadius}" fill="${color}"/>`;
}

export function repeatMarkup(count: number, drawItem: (index: number, ratio: number) => string): string {
  return mapRange(count, drawItem).join('');
}

/** Repeats `markup` at `count` equal rotations around the origin. */
export function repeatMarkupRadially(count: number, markup: string): string {
  return repeatMarkup(count, (_, ratio) => `<g transform="rotate(${ratio * 360})">${markup}</g>`);
}

/** Returns `markup` and its reflection across the x axis. */
export function mirrorMarkup(markup: string): string {
  return `${markup}<g transform="scale(1 -1)">${markup}</g>`;
}

export function transformMarkup(markup: string, offset: Point, rotation = 0, scale = 1): string {
  return `<g transform="translate(${formatPoint(offset)}) rotate(${rotation}) scale(${scale})">${markup}</g>`;
}

export function fadeMarkup(opacity: number, markup: string): string {
  return `<g opacity="${opacity}">${markup}</g>`;
}

export function clipMarkup(path: string, markup: string): string {
  const id = createId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup}</g>`;
}

/** Fills `path` and draws `details` over it, clipped to `path`. */
export function fillWithDetails(path: string, color: string, details: string): string {
  return clipMarkup(path, fillPath(path, color) + details);
}

/** Draws `overlay` over `markup`, only where `markup` is opaque. */
export function overlayMarkup(markup: string, overlay: string): string {
  const id = createId(`mask${markup}`);
  const attributes = 'maskUnits="userSpaceOnUse" x="-999" y="-999" width="1998" height="1998" mask-type="alpha"';
  return `${markup}<mask id="${id}" ${attributes}>${markup}</mask><g mask="url(#${id})">${overlay}</g>`;
}

export function blurMarkup(deviation: number, markup: string): string {
  const definition = `<feGaussianBlur stdDeviation="${deviation}"/>`;
  const id = createId(definition);
  const attributes = 'x="-.3" y="-.3" width="1.6" height="1.6" color-interpolation-filters="sRGB"';
  return `<filter id="${id}" ${attributes}>${definition}</filter><g filter="url(#${id})">${markup}</g>`;
}
