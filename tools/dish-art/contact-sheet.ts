import sharp, { type OverlayOptions } from 'sharp';

export interface Tile {
  imagePath: string;
  caption: string;
}

const TILE_SIZE = 450;
const CAPTION_HEIGHT = 30;
const TILE_GAP = 6;
const MAX_COLUMN_COUNT = 4;

function drawCaption(caption: string): Buffer {
  const text = `<text x="50%" y="21" text-anchor="middle" font-family="sans-serif" font-size="20">${caption}</text>`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${CAPTION_HEIGHT}">${text}</svg>`,
  );
}

export async function writeContactSheet(tiles: readonly Tile[], outputPath: string): Promise<void> {
  const columnCount = Math.min(tiles.length, MAX_COLUMN_COUNT);
  const overlays: OverlayOptions[] = [];
  for (const [index, { imagePath, caption }] of tiles.entries()) {
    const left = (index % columnCount) * (TILE_SIZE + TILE_GAP);
    const top = Math.floor(index / columnCount) * (TILE_SIZE + CAPTION_HEIGHT);
    overlays.push(
      { input: await sharp(imagePath).resize(TILE_SIZE, TILE_SIZE).png().toBuffer(), left, top },
      { input: drawCaption(caption), left, top: top + TILE_SIZE },
    );
  }
  const width = columnCount * (TILE_SIZE + TILE_GAP) - TILE_GAP;
  const height = Math.ceil(tiles.length / columnCount) * (TILE_SIZE + CAPTION_HEIGHT);
  await sharp({ create: { width, height, channels: 3, background: '#ffffff' } })
    .composite(overlays)
    .png()
    .toFile(outputPath);
}
