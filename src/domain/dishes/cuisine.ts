export const CUISINE_KEYS = [
  'bulgarian',
  'italian',
  'japanese',
  'greek',
  'turkish',
  'balkan',
  'american',
  'chinese',
  'french',
  'mexican',
  'indian',
  'spanish',
  'middle_eastern',
  'asian',
  'other',
] as const;

export type CuisineKey = (typeof CUISINE_KEYS)[number];
