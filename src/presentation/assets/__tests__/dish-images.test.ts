import { DISHES } from '@domain/dishes/catalogue/dishes';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { DISH_IMAGES } from '../dish-images';

const readImages = () => DISHES.map((dish) => readFileSync(`assets/${dish.imageUrl}`));

it('bundles the file at the imageUrl of every dish, and nothing else', () => {
  const expectedEntries = DISHES.map((dish) => [
    dish.id,
    { testUri: expect.stringContaining(`assets/${dish.imageUrl}`) },
  ]);

  expect(DISH_IMAGES).toEqual(Object.fromEntries(expectedEntries));
});

it('has no unused image file', () => {
  const imageUrls = readdirSync('assets/dishes').map((fileName) => `dishes/${fileName}`);

  expect(imageUrls.sort()).toEqual(DISHES.map((dish) => dish.imageUrl).sort());
});

it('gives no two dishes the same image', () => {
  const hashes = readImages().map((image) => createHash('sha256').update(image).digest('hex'));

  expect(new Set(hashes).size).toBe(DISHES.length);
});

it('keeps the images within 16 MB', () => {
  expect(Buffer.concat(readImages()).length).toBeLessThanOrEqual(16_000_000);
});
