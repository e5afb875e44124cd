import { defineBlock } from '../parts/generic/shapes';
import { CUCUMBER } from '../parts/vegetables/cucumbers';
import { placeItem, scatterItems } from '../placement';
import { renderScene } from '../renderer/render-scene';
import type { Scene } from '../scene';

const redBlock = defineBlock({ color: '#ff0000' }, [800, 800], 20);
const smallBlueBlock = defineBlock({ color: '#0000ff' }, [300, 300], 20);

async function renderPixels(scene: Scene, seed = 'test'): Promise<Buffer> {
  const image = await renderScene(scene, seed, { renderSize: 40, outputSize: 20 });
  return image.raw().toBuffer();
}

function getPixel(pixels: Buffer, column: number, row: number): Record<'red' | 'blue' | 'alpha', number> {
  const offset = (row * 20 + column) * 4;
  return { red: pixels.readUInt8(offset), blue: pixels.readUInt8(offset + 2), alpha: pixels.readUInt8(offset + 3) };
}

describe('renderScene', () => {
  const scatteredScene = [
    placeItem(redBlock, { elevation: 0 }),
    scatterItems(CUCUMBER.dice, { count: 3, radius: 300, scale: 5 }),
  ];

  it('returns the same pixels for the same seed', async () => {
    expect(await renderPixels(scatteredScene, 'tarator')).toEqual(await renderPixels(scatteredScene, 'tarator'));
  });

  it('returns other pixels for another seed', async () => {
    expect(await renderPixels(scatteredScene, 'tarator')).not.toEqual(await renderPixels(scatteredScene, 'ramen'));
  });

  it('rests a part without an elevation on the earlier parts', async () => {
    const pixels = await renderPixels([placeItem(redBlock, { elevation: 100 }), placeItem(smallBlueBlock)]);

    const center = getPixel(pixels, 10, 10);
    expect(center.blue).toBeGreaterThan(center.red);
  });

  it('hides a later part that lies below an earlier one', async () => {
    const pixels = await renderPixels([
      placeItem(redBlock, { elevation: 100 }),
      placeItem(smallBlueBlock, { elevation: 0 }),
    ]);

    const center = getPixel(pixels, 10, 10);
    expect(center.red).toBeGreaterThan(center.blue);
  });

  it('leaves uncovered pixels transparent', async () => {
    const pixels = await renderPixels([placeItem(smallBlueBlock, { elevation: 0 })]);

    expect(getPixel(pixels, 0, 0).alpha).toBe(0);
  });

  it('rejects a material color in shorthand form', async () => {
    const block = defineBlock({ color: '#ff0000', edge: ['#fff', 5, 1] }, [300, 300], 20);

    await expect(renderPixels([placeItem(block)])).rejects.toThrow('must match #rrggbb, received #fff');
  });
});
