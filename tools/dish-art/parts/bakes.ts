// Portions of oven dishes with a custard top.
import { placeItem, scatterItems } from '../placement';
import type { Assembly, Surface } from '../scene';
import { SIRENE } from './cheese';
import { defineBakedPortion } from './generic/portions';
import { CRUSTS, defineCream } from './generic/surfaces';
import { RICE } from './grains';
import { LAMB } from './meat/beef-and-lamb';
import { MINCE } from './meat/mince';
import { PASTA } from './pasta';
import { BROTHS, SAUCES } from './sauces';
import { SPRING_ONION } from './vegetables/onions';
import { CARROT, POTATO } from './vegetables/roots';

const BROWNED_CUSTARD: Surface = {
  ...CRUSTS.custard,
  gloss: 0.8,
  stains: [
    ['#dc861c', 120, -0.25, 0.8],
    ['#9c440c', 64, 0.15, 0.8],
  ],
  edge: ['#c06c18', 14, 0.7],
};

const MUSAKA = defineBakedPortion({
  corners: [
    [-285, 15],
    [50, 170],
    [285, -25],
    [-45, -170],
  ],
  filling: SAUCES.stew,
  pieces: [
    [MINCE.crumb, 17],
    [CARROT.dice, 110],
    [POTATO.stewedDice, 60],
    [MINCE.lump, 90],
  ],
  top: BROWNED_CUSTARD,
});

const DROB_SARMA = defineBakedPortion({
  corners: [
    [-285, -65],
    [-20, 150],
    [285, -65],
    [200, -125],
    [100, -160],
    [0, -170],
    [-100, -160],
    [-200, -125],
  ],
  filling: BROTHS.golden,
  pieces: [
    [RICE.fried, 12],
    [RICE.pilaf, 19],
    [SPRING_ONION.ring, 62],
    [LAMB.liver, 66],
  ],
  top: BROWNED_CUSTARD,
});

const MACARONI: Assembly = {
  layers: [
    placeItem(
      defineBakedPortion({
        corners: [
          [-285, -20],
          [-70, 170],
          [285, 25],
          [70, -165],
        ],
        filling: defineCream('#fbdc7c', '#f4c050'),
        pieces: [
          [PASTA.macaroniSection, 53],
          [SIRENE.crumb, 60],
        ],
        top: BROWNED_CUSTARD,
      }),
    ),
    scatterItems(PASTA.macaroni, { count: 15, radius: 190, aspect: 0.55, elevationRange: [56, 62], tilt: 0.05 }),
  ],
};

export const BAKES = { musaka: MUSAKA, drobSarma: DROB_SARMA, macaroni: MACARONI };
