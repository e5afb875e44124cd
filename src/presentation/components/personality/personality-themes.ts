import type { PersonalityType } from '@domain/journal/personality';
import { LIGHT_COLORS, MOOD_COLORS } from '@presentation/theme/colors';
import { STITCH_MOTIFS, type StitchGrid } from './stitch-motifs';

export interface PersonalityTheme {
  readonly background: string;
  /** The dark end of the card's gradient. */
  readonly shade: string;
  readonly highlight: string;
  readonly motif: StitchGrid;
}

/** The colour of text and of the main thread, on every personality's background. */
export const PERSONALITY_FOREGROUND = '#FFF8EC';

/** The same in light and dark mode. */
export const PERSONALITY_THEMES: Readonly<Record<PersonalityType, PersonalityTheme>> = {
  bulgarian_soul: {
    background: MOOD_COLORS.bulgarian,
    shade: '#560D17',
    highlight: '#FFD166',
    motif: STITCH_MOTIFS.star,
  },
  comfort_champion: {
    background: MOOD_COLORS.comfort,
    shade: '#4A2306',
    highlight: '#FFE6A6',
    motif: STITCH_MOTIFS.bowl,
  },
  healthyish_icon: {
    background: MOOD_COLORS.healthyish,
    shade: '#10351F',
    highlight: '#DDF58F',
    motif: STITCH_MOTIFS.sprig,
  },
  fancy_fancy: { background: MOOD_COLORS.fancy, shade: '#2B1240', highlight: '#FFC9E3', motif: STITCH_MOTIFS.crown },
  honest_explorer: {
    background: MOOD_COLORS.honest,
    shade: '#0A2C3E',
    highlight: '#A5F0E6',
    motif: STITCH_MOTIFS.sailboat,
  },
  balanced_foodie: {
    background: LIGHT_COLORS.accent,
    shade: '#45194F',
    highlight: '#FFDFA0',
    motif: STITCH_MOTIFS.cutlery,
  },
};
