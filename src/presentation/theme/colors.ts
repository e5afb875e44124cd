import type { MoodKey } from '@domain/dishes/mood';

export const LIGHT_COLORS = {
  page: '#FBF3E7',
  card: '#FFFDF9',
  text: '#2B1B14',
  mutedText: '#6F5B4E',
  accent: '#B0361B',
  accentTint: '#FAE3D7',
  onAccent: '#FFFFFF',
  /** Text on a mood colour or on `scrim`. */
  onMood: '#FFFFFF',
  danger: '#A3212F',
  success: '#2F7044',
  rating: '#A86A00',
  /** The outline of an input. */
  outline: '#93806F',
  /** Dividers, skeletons and empty tracks. */
  divider: '#EFE2D0',
  /** A translucent backing for text over an image. */
  scrim: '#1C1411C7',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const DARK_COLORS: Colors = {
  page: '#1C1411',
  card: '#2A201B',
  text: '#F8EEE3',
  mutedText: '#BCA999',
  accent: '#FF8E6B',
  accentTint: '#45261C',
  onAccent: '#2B1B14',
  onMood: '#FFFFFF',
  danger: '#FF9AA2',
  success: '#7FCB97',
  rating: '#F0B040',
  outline: '#8A7668',
  divider: '#3D3029',
  scrim: '#1C1411C7',
};

/** The same in both themes. */
export const MOOD_COLORS: Readonly<Record<MoodKey, string>> = {
  healthyish: '#2F7044',
  fancy: '#6B3A86',
  honest: '#1F6480',
  comfort: '#9A5410',
  bulgarian: '#A3212F',
};

/** The background of Match, the same in both themes. */
export const MATCH_GRADIENT_COLORS = [LIGHT_COLORS.accent, '#781822'] as const;
