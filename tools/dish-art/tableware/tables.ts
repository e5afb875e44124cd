import { ORIGIN, type Point } from '../math/geometry';
import { sampleNoise } from '../math/noise';
import type { Material, PartFactory } from '../scene';
import { drawRectangle, fadeMarkup, repeatMarkup, strokePath } from '../svg';

const TABLE_SIZE: Point = [1020, 1020];
const PLANK_WIDTH = 260;
const MATTE_MATERIAL: Material = { thickness: 0, bevel: 1, gloss: 0.05, translucency: 0 };

function defineWoodTable(color: string, grainColor: string): PartFactory {
  return (random) => {
    const firstJointY = random(-500, -300);
    const joints = repeatMarkup(4, (index) =>
      strokePath(`M-510 ${firstJointY + index * PLANK_WIDTH}h1020`, '#000', 3, 0.5),
    );
    const plankShades = repeatMarkup(4, (index) =>
      fadeMarkup(
        random(0, 0.3),
        drawRectangle([0, firstJointY + (index + 0.5) * PLANK_WIDTH], [1020, PLANK_WIDTH], grainColor),
      ),
    );
    return {
      size: TABLE_SIZE,
      markup: drawRectangle(ORIGIN, TABLE_SIZE, color) + plankShades + joints,
      relief: joints,
      material: { ...MATTE_MATERIAL, streaks: [grainColor, 380, 24, 0.6] },
      getHeight: (x, y) => 0.26 * sampleNoise(x / 45, (y + 14 * sampleNoise(x / 330, y / 110)) / 2.8),
      isLowResolution: true,
    };
  };
}

function defineStoneTable(color: string, lightColor: string, darkColor: string): PartFactory {
  return () => ({
    size: TABLE_SIZE,
    markup: drawRectangle(ORIGIN, TABLE_SIZE, color),
    material: {
      ...MATTE_MATERIAL,
      bumps: [
        [0.6, 36],
        [0.13, 5],
      ],
      stains: [
        [lightColor, 190, 0.1, 0.5],
        [darkColor, 60, 0.35, 0.3],
      ],
    },
    isLowResolution: true,
  });
}

export const TABLES = {
  pine: defineWoodTable('#d9b98c', '#a67c4c'),
  oak: defineWoodTable('#96683e', '#57341a'),
  walnut: defineWoodTable('#6e4528', '#38200f'),
  smokedWood: defineWoodTable('#5d4a3a', '#2e2219'),
  whiteWood: defineWoodTable('#e9e1d2', '#bcae98'),
  tealWood: defineWoodTable('#6fa3ab', '#467880'),
  sageWood: defineWoodTable('#9cae88', '#6a7f5a'),
  blueWood: defineWoodTable('#4c74a0', '#2c4c72'),
  slate: defineStoneTable('#39424a', '#55606a', '#242a30'),
  navyStone: defineStoneTable('#22303f', '#36485c', '#161f2a'),
  greenStone: defineStoneTable('#24393c', '#375256', '#172628'),
  plumStone: defineStoneTable('#4a2c3c', '#654256', '#301a26'),
  marble: defineStoneTable('#dedad2', '#f2efe9', '#b4afa6'),
  terracotta: defineStoneTable('#bd6c48', '#d48c64', '#98502f'),
  ochre: defineStoneTable('#d4a446', '#e4bc68', '#b2822c'),
  rose: defineStoneTable('#dcaea0', '#ebc8bc', '#c08e80'),
};
