import { heapItems, scatterItems, sprinkleItems } from '../placement';
import { defineDipBowl, defineSideBowl } from '../tableware/vessels';
import { fillVessel } from './generic/coatings';
import { defineBroth, defineCream } from './generic/surfaces';
import { FLAKES } from './herbs';
import { BROTHS, SAUCES } from './sauces';
import { BEANS } from './vegetables/legumes';
import { ONION } from './vegetables/onions';

export const SIDE_BOWLS = {
  yogurt: defineDipBowl('clay', SAUCES.yogurt),
  dillDip: defineDipBowl('clay', SAUCES.yogurt, sprinkleItems(FLAKES.dill, { count: 45, radius: 72 })),
  garlicDip: defineDipBowl('charcoal', SAUCES.yogurt, sprinkleItems(FLAKES.blackPepper, { count: 20, radius: 55 })),
  tahini: defineDipBowl('teal', SAUCES.tahini),
  peanutSauce: defineDipBowl('white', defineCream('#c8863c', '#a86424')),
  lyutenitsa: defineDipBowl('celadon', SAUCES.lyutenitsa),
  jam: defineSideBowl('white', [fillVessel(SAUCES.jam)]),
  honey: defineSideBowl('white', [fillVessel(SAUCES.honey)]),
  soySauce: defineSideBowl('enamel', [fillVessel(BROTHS.soy, { absorptionDepth: 3 })]),
  beanSalad: defineSideBowl('clay', [
    fillVessel(SAUCES.cream, { absorptionDepth: 1 }),
    heapItems(BEANS.white, { count: 30, radius: 82, height: 6, scale: 0.85 }),
    sprinkleItems(FLAKES.parsley, { count: 18, radius: 80 }),
  ]),
  garlicVinegar: defineSideBowl('clay', [
    scatterItems(ONION.dice, { count: 70, radius: 72, elevationRange: [-7, -1], scale: 0.8 }),
    fillVessel(defineBroth('#e6c88a', '#d8a860', '#f2dfae')),
  ]),
};
