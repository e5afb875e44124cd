import { addGrillMarks, addSauceCoat, addStains } from '../generic/modifiers';
import { defineCrumb } from '../generic/pieces';
import { defineBall, defineChunk, defineDisc, defineRoll } from '../generic/shapes';
import { defineSear, MEATS } from '../generic/surfaces';

const createMinceCrumb = defineCrumb(14, ['#964c22', '#b06630', '#7e3a18'], {
  gloss: 0.5,
  translucency: 0.45,
  warp: [3, 8],
  bumps: [
    [1.6, 9],
    [0.9, 4],
  ],
});

const createBoiledMeatball = defineBall(defineSear('#c88c50', '#94582a', '#f0d4a0', 0.75), [130, 124]);

export const MINCE = {
  crumb: createMinceCrumb,
  spiced: addStains(createMinceCrumb, ['#b92c0e', 14, 0, 0.7]),
  lump: addStains(defineChunk(MEATS.grilledMince, [40, 34]), ['#b0380e', 14, 0.1, 0.6]),
  kebapche: addGrillMarks(defineRoll(MEATS.grilledMince, [470, 104]), 62),
  grilledPatty: addGrillMarks(defineDisc(MEATS.grilledMince, [250, 240], 36)),
  friedPatty: addStains(
    defineDisc(defineSear('#b86c28', '#5a2408', '#e0a050', 0.8), [240, 226], 42, 0.06),
    ['#4e1e08', 70, 0.05, 0.65],
    ['#3c6a1c', 7, 0.78, 0.9],
  ),
  pleskavitsa: addGrillMarks(defineDisc(MEATS.grilledMince, [580, 550], 28), 76),
};

export const MEATBALL = {
  browned: defineBall(MEATS.grilledMince, [130, 124]),
  boiled: createBoiledMeatball,
  creamed: addSauceCoat(createBoiledMeatball, '#f2d894', 0.45),
};
