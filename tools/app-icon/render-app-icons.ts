// Usage: npm run render-app-icons
import sharp, { type Sharp } from 'sharp';
import { renderScene } from '../dish-art/renderer/render-scene';
import { GLAZES, type Glaze } from '../dish-art/tableware/glazes';
import { createLogoScene, drawLogoSilhouette } from './logo';

const ICON_SIZE = 1024;
const BRAND_COLOR = '#B0361B';
const TRANSPARENT = '#00000000';
const LAUNCHER_LOGO_SIZE = 860;
// Android guarantees only the central circle of 66 dp in a 108 dp layer, which is 625 px here.
const ADAPTIVE_LOGO_SIZE = 590;

async function centerLogo(logo: Buffer, logoSize: number, background: string): Promise<Sharp> {
  const input = await sharp(logo).resize(logoSize).png().toBuffer();
  return sharp({ create: { width: ICON_SIZE, height: ICON_SIZE, channels: 4, background } }).composite([{ input }]);
}

async function renderLogo(glaze: Glaze): Promise<Buffer> {
  const image = await renderScene(createLogoScene(glaze), 'logo', { renderSize: ICON_SIZE * 2, outputSize: ICON_SIZE });
  return image.png().toBuffer();
}

async function renderAppIcons(): Promise<void> {
  const logo = await renderLogo(GLAZES.troyanCream);
  const silhouette = Buffer.from(drawLogoSilhouette(ICON_SIZE));
  const iconsByPath = {
    // The App Store rejects an icon that has an alpha channel.
    'assets/icon.png': (await centerLogo(logo, LAUNCHER_LOGO_SIZE, BRAND_COLOR)).removeAlpha(),
    'assets/adaptive-icon.png': await centerLogo(logo, ADAPTIVE_LOGO_SIZE, TRANSPARENT),
    'assets/monochrome-icon.png': await centerLogo(silhouette, ADAPTIVE_LOGO_SIZE, TRANSPARENT),
    // A cream plate would disappear on the light splash background.
    'assets/splash-icon.png': sharp(await renderLogo(GLAZES.troyanBrown)),
  };
  for (const [path, icon] of Object.entries(iconsByPath)) {
    await icon.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(path);
    console.log(`Wrote ${path}`);
  }
}

renderAppIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
