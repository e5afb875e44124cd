// The image spans -500..500 on both axes, with y pointing down. Heights use the same unit; rotations are in degrees.
import type { Point } from './math/geometry';
import type { Outline } from './math/outline';
import type { Random } from './math/random';

export const SCENE_SIZE = 1000;

export type Noise = readonly [amplitude: number, wavelength: number];
/** Noise patches: a threshold of 0 covers about half of the part, and 0.9 leaves specks. */
export type Stain = readonly [color: string, wavelength: number, threshold: number, opacity: number];

/** Colors in a material must have the form #rrggbb. */
export interface Material {
  /** Height reached at `bevel` units inside the outline. */
  thickness: number;
  bevel: number;
  gloss?: number;
  /** 0 gives a sharp highlight, 1 a broad one. */
  roughness?: number;
  /** 0 gives dark shadows, 1 soft and saturated ones. */
  translucency?: number;
  bumps?: readonly Noise[];
  /** Displacement of the outline and the colors. */
  warp?: Noise;
  /** Quantized noise that forms pastry flakes. */
  terraces?: Noise;
  stains?: readonly Stain[];
  /** Streaks along the x axis, as in wood or muscle. */
  streaks?: readonly [color: string, length: number, width: number, opacity: number];
  edge?: readonly [color: string, width: number, opacity: number];
  /** Tint where bumps, terraces and relief raise the surface, as in browning. */
  crest?: readonly [color: string, heightRange: number, opacity: number];
  reliefDepth?: number;
  reliefBlur?: number;
}

/** What a food looks like, apart from its shape. */
export interface Surface extends Partial<Material> {
  color: string;
}

/** Returns whether a point of a part, in the part's coordinates, is removed. */
export type Cut = (x: number, y: number) => boolean;

export interface Part {
  /** Extent of the markup around the origin. The renderer adds a margin for the warp. */
  size: Point;
  /** Unlit SVG markup centered on the origin. */
  markup: string;
  /** Grayscale SVG markup: white raises the surface and black lowers it. */
  relief?: string;
  material: Material;
  /** Added to the height that the material gives. */
  getHeight?: (x: number, y: number) => number;
  /** Removes a region after shaping, which leaves a vertical cut instead of a bevel. */
  isCutAway?: Cut;
  /** Skips supersampling. For large parts without a visible outline. */
  isLowResolution?: boolean;
}

/** Each call returns another variant of the part. */
export type PartFactory = (random: Random) => Part;

export interface Placement {
  x?: number;
  y?: number;
  rotation?: number;
  scale?: number;
  /** stack (default): a rigid body; drape: follows the surface; liquid: blends with what it covers by depth. */
  mode?: 'stack' | 'drape' | 'liquid';
  /** Height of the part's base. When omitted, a stacked part rests on the earlier parts. */
  elevation?: number | undefined;
  slope?: Point;
  /** Lowers a resting part into its support. */
  sink?: number;
  /** In liquid mode, the depth over which transparency falls by a factor of e. */
  absorptionDepth?: number;
  /** In drape mode, surfaces above this height stay uncovered. */
  maximumHeight?: number;
}

export interface PlacedPart {
  part: Part;
  placement: Placement;
}

export interface LayerContext {
  seed: string;
  /** The area of the enclosing vessel that holds food. */
  interior: Outline;
}

/** Returns the same parts for the same `context`. */
export type Layer = (context: LayerContext) => PlacedPart[];

export function expandLayers(layers: readonly Layer[], context: LayerContext): PlacedPart[] {
  return layers.flatMap((createParts) => createParts(context));
}

/** Layers that are placed together, such as a dip in its bowl. Their elevations are relative to the assembly's. */
export interface Assembly {
  layers: readonly Layer[];
}

export type Item = PartFactory | Assembly;

/** Layers from bottom to top. */
export type Scene = readonly Layer[];

export type ScenesByDishId = Readonly<Record<string, Scene>>;
