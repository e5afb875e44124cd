// Surfaces combine with the shapes in shapes.ts and coatings.ts.
import type { Material, Surface } from '../../scene';

export const WET_MATERIAL: Partial<Material> = { gloss: 0.9, roughness: 0.1, translucency: 0.7 };

/** A thin liquid. `edgeColor` shows near the vessel's wall. */
export function defineBroth(color: string, edgeColor: string, cloudColor: string): Surface {
  return {
    ...WET_MATERIAL,
    color,
    bumps: [
      [1.3, 42],
      [0.2, 9],
    ],
    stains: [[cloudColor, 70, 0.2, 0.45]],
    edge: [edgeColor, 150, 0.85],
  };
}

/** A pulpy sauce or relish. */
export function defineSauce(color: string, darkColor: string, lightColor: string): Surface {
  return {
    ...WET_MATERIAL,
    color,
    translucency: 0.45,
    bumps: [
      [2.6, 28],
      [0.9, 9],
    ],
    stains: [
      [darkColor, 22, 0.25, 0.6],
      [lightColor, 8, 0.55, 0.6],
    ],
  };
}

/** A smooth sauce, purée or dairy product. */
export function defineCream(color: string, shadeColor: string): Surface {
  return {
    color,
    gloss: 0.7,
    roughness: 0.2,
    translucency: 0.9,
    bumps: [
      [1.8, 42],
      [0.2, 9],
    ],
    stains: [[shadeColor, 60, 0.2, 0.5]],
  };
}

/** Meat browned by a pan or a grill. `coarseness` is 1 for mince and about 0.4 for a whole muscle. */
export function defineSear(color: string, charColor: string, fatColor: string, coarseness: number): Surface {
  return {
    color,
    gloss: 0.9,
    roughness: 0.15,
    translucency: 0.25,
    bumps: [
      [2, 28],
      [1.7 * coarseness, 9],
      [0.6 * coarseness, 4],
    ],
    crest: [charColor, 3.5, 0.55],
    stains: [
      [fatColor, 8 / coarseness, 0.45, 0.5],
      [charColor, 11 / coarseness, 0.5, 0.6],
    ],
  };
}

/** A baked or fried top with browned blisters about `blisterSize` units apart. */
export function defineCrust(color: string, goldenColor: string, brownColor: string, blisterSize: number): Surface {
  return {
    color,
    gloss: 0.5,
    roughness: 0.25,
    translucency: 0.55,
    bumps: [
      [blisterSize / 16, blisterSize],
      [blisterSize / 40, blisterSize / 2.6],
      [0.25, 5],
    ],
    crest: [brownColor, blisterSize / 13, 0.85],
    stains: [[goldenColor, blisterSize * 1.7, 0.05, 0.6]],
  };
}

/** The cut face of a fried item: a crumbly filling with flecks of parsley inside a crust. */
export function defineFilling(color: string, speckColor: string, crustColor: string): Surface {
  return {
    color,
    gloss: 0.15,
    translucency: 0.8,
    bumps: [[1.8, 9]],
    stains: [
      [speckColor, 9, 0.25, 0.8],
      ['#2f6e1c', 7, 0.62, 0.9],
    ],
    edge: [crustColor, 14, 1],
  };
}

export const MEATS = {
  grilledMince: defineSear('#a4572a', '#451a09', '#dc9a52', 1),
  pork: defineSear('#cf8642', '#6e280a', '#f0bc78', 0.55),
  beef: defineSear('#7e3e1e', '#3c170a', '#ad6634', 0.5),
  chicken: defineSear('#e9b668', '#ad5a18', '#f7dca4', 0.35),
  roastSkin: {
    ...defineSear('#d27a20', '#6e2406', '#f2b04a', 0.3),
    bumps: [
      [3, 38],
      [1, 12],
      [0.4, 5],
    ],
    edge: ['#7e2e0a', 14, 0.6],
  },
} satisfies Record<string, Surface>;

export const CRUSTS = {
  custard: {
    ...defineCrust('#f6cc5e', '#d9821e', '#8e3e0c', 58),
    stains: [
      ['#d9821e', 95, -0.1, 0.65],
      ['#86380a', 44, 0.4, 0.75],
    ],
  },
  cheese: defineCrust('#fbe29a', '#f2b840', '#b85c16', 40),
  fried: defineCrust('#efb64e', '#d98a28', '#a85616', 30),
  flatbread: { ...defineCrust('#f5e0b0', '#ebc680', '#a05c24', 44), gloss: 0.08 },
  potato: { ...defineCrust('#f7cf68', '#e6a034', '#bd6c1c', 26), edge: ['#c8761e', 7, 0.7] },
  breading: {
    color: '#e5a23e',
    gloss: 0.3,
    translucency: 0.5,
    bumps: [
      [3.5, 55],
      [1.3, 9],
      [0.9, 4.5],
    ],
    crest: ['#b2601a', 5, 0.75],
    stains: [
      ['#f8d47c', 4, 0.4, 0.7],
      ['#96480f', 3.5, 0.7, 0.6],
    ],
  },
  filo: {
    color: '#f0b856',
    gloss: 0.6,
    roughness: 0.22,
    translucency: 0.45,
    terraces: [4.6, 56],
    bumps: [
      [3.5, 50],
      [0.8, 13],
    ],
    crest: ['#9c440c', 6, 0.8],
    stains: [['#8a380c', 62, 0.42, 0.6]],
    edge: ['#fbd884', 12, 0.8],
  },
} satisfies Record<string, Surface>;
