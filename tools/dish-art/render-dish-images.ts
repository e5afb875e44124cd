// Usage: npm run render-dish-images -- [--draft] [--blind] [--sheet-only] (--all | <dishId…>)
import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { writeContactSheet } from './contact-sheet';
import { createRandom, shuffleItems } from './math/random';
import { renderScene, type Resolution } from './renderer/render-scene';
import type { Scene } from './scene';
import { SCENES } from './scenes';

interface Target extends Resolution {
  directory: string;
  webpQuality: number;
}

const PREVIEW_DIRECTORY = 'screenshots/dish-art';
const FINAL_TARGET: Target = { directory: 'assets/dishes', renderSize: 1800, outputSize: 900, webpQuality: 72 };
const DRAFT_TARGET: Target = {
  directory: `${PREVIEW_DIRECTORY}/drafts`,
  renderSize: 640,
  outputSize: 500,
  webpQuality: 90,
};
const TILES_PER_SHEET = 12;

const getImagePath = (target: Target, dishId: string): string => `${target.directory}/${dishId}.webp`;

function getScene(dishId: string): Scene {
  const scene = SCENES[dishId];
  if (!scene) throw new RangeError(`dishId must name a scene in tools/dish-art/scenes, received ${dishId}`);
  return scene;
}

async function renderDishes(dishIds: readonly string[], target: Target): Promise<void> {
  // Resolving every scene first reports an unknown id before any time is spent.
  const dishes = dishIds.map((dishId) => ({ dishId, scene: getScene(dishId) }));
  await mkdir(target.directory, { recursive: true });
  for (const [index, { dishId, scene }] of dishes.entries()) {
    const startTime = performance.now();
    const image = await renderScene(scene, dishId, target);
    const { size } = await image
      .removeAlpha()
      .webp({ quality: target.webpQuality, smartSubsample: true })
      .toFile(getImagePath(target, dishId));
    const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
    console.log(`[${index + 1}/${dishes.length}] ${dishId}: ${seconds} s, ${Math.round(size / 1000)} KB`);
  }
}

async function writeContactSheets(dishIds: readonly string[], target: Target, isBlind: boolean): Promise<void> {
  const orderedIds = isBlind ? shuffleItems(createRandom(String(Date.now())), dishIds) : dishIds;
  const tiles = orderedIds.map((dishId, index) => ({
    imagePath: getImagePath(target, dishId),
    caption: isBlind ? String(index + 1) : dishId,
  }));
  await mkdir(PREVIEW_DIRECTORY, { recursive: true });
  for (let start = 0; start < tiles.length; start += TILES_PER_SHEET) {
    const sheetPath = `${PREVIEW_DIRECTORY}/${isBlind ? 'blind' : 'sheet'}-${start / TILES_PER_SHEET + 1}.png`;
    await writeContactSheet(tiles.slice(start, start + TILES_PER_SHEET), sheetPath);
    console.log(`Wrote ${sheetPath}`);
  }
  if (isBlind) {
    const keyPath = `${PREVIEW_DIRECTORY}/blind-key.tsv`;
    await writeFile(keyPath, orderedIds.map((dishId, index) => `${index + 1}\t${dishId}\n`).join(''));
    console.log(`Wrote ${keyPath}`);
  }
}

async function runCommand(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { values: flags, positionals } = parseArgs({
    options: { all: flag, draft: flag, blind: flag, 'sheet-only': flag },
    allowPositionals: true,
  });
  const dishIds = flags.all ? Object.keys(SCENES) : positionals;
  if (dishIds.length === 0) throw new RangeError('expected --all or at least one dishId, received neither');
  const target = flags.draft ? DRAFT_TARGET : FINAL_TARGET;
  if (!flags['sheet-only']) await renderDishes(dishIds, target);
  await writeContactSheets(dishIds, target, flags.blind);
}

runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
