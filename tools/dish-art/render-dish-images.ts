// Usage: npm run render-dish-images -- [--draft] [--blind] [--sheet-only] (--all | <dishId…>)
import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { writeContactSheet } from './contact-sheet';
import { createRandom, shuffleItems } from './math/random';
import { renderScene, type Resolution } from './renderer/render-scene';
import type { Scene } from './scene';
import { SCENES } from './scenes';

interface OutputOptions extends Resolution {
  directory: string;
  webpQuality: number;
}

const PREVIEW_DIRECTORY = 'screenshots/dish-art';
const FINAL_OUTPUT: OutputOptions = { directory: 'assets/dishes', renderSize: 1800, outputSize: 900, webpQuality: 72 };
const DRAFT_OUTPUT: OutputOptions = {
  directory: `${PREVIEW_DIRECTORY}/drafts`,
  renderSize: 640,
  outputSize: 500,
  webpQuality: 90,
};
const TILES_PER_SHEET = 12;

const getImagePath = (output: OutputOptions, dishId: string): string => `${output.directory}/${dishId}.webp`;

function getScene(dishId: string): Scene {
  const scene = SCENES[dishId];
  if (!scene) throw new RangeError(`dishId must name a scene in tools/dish-art/scenes, received ${dishId}`);
  return scene;
}

async function renderDishes(dishIds: readonly string[], output: OutputOptions): Promise<void> {
  // Resolving every scene first reports an unknown id before any time is spent.
  const dishes = dishIds.map((dishId) => ({ dishId, scene: getScene(dishId) }));
  await mkdir(output.directory, { recursive: true });
  for (const [index, { dishId, scene }] of dishes.entries()) {
    const startTimeMs = performance.now();
    const image = await renderScene(scene, dishId, output);
    const { size } = await image
      .removeAlpha()
      .webp({ quality: output.webpQuality, smartSubsample: true })
      .toFile(getImagePath(output, dishId));
    const durationSeconds = ((performance.now() - startTimeMs) / 1000).toFixed(1);
    console.log(`[${index + 1}/${dishes.length}] ${dishId}: ${durationSeconds} s, ${Math.round(size / 1000)} KB`);
  }
}

async function writeContactSheets(dishIds: readonly string[], output: OutputOptions, isBlind: boolean): Promise<void> {
  const orderedIds = isBlind ? shuffleItems(createRandom(String(Date.now())), dishIds) : dishIds;
  const tiles = orderedIds.map((dishId, index) => ({
    imagePath: getImagePath(output, dishId),
    caption: isBlind ? String(index + 1) : dishId,
  }));
  await mkdir(PREVIEW_DIRECTORY, { recursive: true });
  for (let startIndex = 0; startIndex < tiles.length; startIndex += TILES_PER_SHEET) {
    const sheetPath = `${PREVIEW_DIRECTORY}/${isBlind ? 'blind' : 'sheet'}-${startIndex / TILES_PER_SHEET + 1}.png`;
    await writeContactSheet(tiles.slice(startIndex, startIndex + TILES_PER_SHEET), sheetPath);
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
  const output = flags.draft ? DRAFT_OUTPUT : FINAL_OUTPUT;
  if (!flags['sheet-only']) await renderDishes(dishIds, output);
  await writeContactSheets(dishIds, output, flags.blind);
}

runCommand().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
