import type { Surface } from '../scene';
import { defineDrop } from './generic/coatings';
import { defineBroth, defineCream, defineSauce } from './generic/surfaces';

export const BROTHS = {
  paprika: defineBroth('#c9661c', '#a83a0c', '#e89a3c'),
  golden: defineBroth('#c98834', '#9c5216', '#e0aa56'),
  chicken: defineBroth('#f3d26c', '#e5ab32', '#f9e6a0'),
  brown: defineBroth('#8a4a1a', '#5c2a0c', '#ad6a28'),
  soy: defineBroth('#261006', '#421a06', '#3a1806'),
} satisfies Record<string, Surface>;

export const SAUCES = {
  tomato: defineSauce('#cc3812', '#a01e0a', '#e8702a'),
  lyutenitsa: defineSauce('#b92c0e', '#821808', '#e2661e'),
  ajvar: defineSauce('#e2540e', '#b8300a', '#f68c2c'),
  stew: defineSauce('#b04a14', '#842a0a', '#dd8028'),
  tikkaMasala: { ...defineSauce('#d8621a', '#c04810', '#ea8c38'), edge: ['#b8380c', 50, 0.8] },
  wine: defineSauce('#5e2410', '#3a1208', '#8c4218'),
  jam: defineSauce('#a8121e', '#6e0812', '#d8383a'),
  yogurt: defineCream('#fbf9f0', '#f1eedc'),
  cream: defineCream('#f5e4b4', '#e9cd8a'),
  mushroom: defineCream('#eed6a4', '#d8b070'),
  tahini: defineCream('#ecd8ac', '#dcc088'),
  hollandaise: { ...defineCream('#fcd548', '#f8c028'), thickness: 8, bevel: 14 },
  honey: defineCream('#e9a01c', '#cf7a0c'),
  caramel: {
    ...defineBroth('#a84c0c', '#e0921c', '#c06410'),
    edge: ['#eaa42c', 55, 0.9],
  },
  oliveOil: defineBroth('#d8aa1a', '#cc9c14', '#e6c236'),
} satisfies Record<string, Surface>;

export const PUREES = {
  gazpacho: {
    ...defineSauce('#dc4618', '#c43210', '#f07c34'),
    bumps: [
      [2.4, 40],
      [0.5, 8],
    ],
    edge: ['#b82a0c', 80, 0.7],
  },
  pumpkin: { ...defineCream('#f59a1c', '#ec8210'), edge: ['#e0700c', 70, 0.7] },
  mushroom: { ...defineCream('#dfc298', '#cfac7c'), stains: [['#9a7448', 4, 0.7, 0.6]] },
  hummus: {
    ...defineCream('#e9cb90', '#dfba78'),
    gloss: 0.3,
    bumps: [
      [2, 36],
      [0.45, 5],
    ],
  },
  polenta: {
    ...defineSauce('#f4c444', '#e6a82c', '#fbe090'),
    gloss: 0.35,
    translucency: 0.8,
    bumps: [
      [9, 62],
      [2, 18],
      [0.8, 5],
    ],
  },
} satisfies Record<string, Surface>;

export const DROPS = {
  oil: defineDrop('#f0b428', 0.5),
  paprikaOil: defineDrop('#e2560a', 0.5),
  oliveOil: defineDrop('#dcb81e', 0.6),
  chiliOil: defineDrop('#d4440a', 0.8),
  balsamic: defineDrop('#34120a', 0.95),
};
