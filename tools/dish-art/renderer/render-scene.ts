import sharp, { type Sharp } from 'sharp';
import { createCircle } from '../math/outline';
import { expandLayers, SCENE_SIZE, type Part, type Scene } from '../scene';
import { compositeSprite, createGeometryBuffer } from './composite';
import { applyLighting } from './lighting';
import { createSprite, type Sprite } from './sprite';

export interface Resolution {
  /** Side of the height field in pixels; must be even. Outlines are antialiased only by the reduction to `outputSize`. */
  renderSize: number;
  outputSize: number;
}

/** The same `scene` and `seed` always give the same image. */
export async function renderScene(scene: Scene, seed: string, { renderSize, outputSize }: Resolution): Promise<Sharp> {
  const buffer = createGeometryBuffer(renderSize);
  const sprites = new Map<Part, Sprite>();
  const context = { seed, interior: createCircle(SCENE_SIZE / 2) };
  for (const { part, placement } of expandLayers(scene, context)) {
    const sprite = sprites.get(part) ?? (await createSprite(part, renderSize / SCENE_SIZE));
    sprites.set(part, sprite);
    compositeSprite(buffer, sprite, part.material, placement);
  }
  return sharp(applyLighting(buffer), { raw: { width: renderSize, height: renderSize, channels: 4 } })
    .resize(outputSize)
    .sharpen({ sigma: 0.6, m1: 0.4, m2: 0.8 });
}
