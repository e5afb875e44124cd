import { SofiaSans_400Regular } from '@expo-google-fonts/sofia-sans/400Regular';
import { SofiaSans_600SemiBold } from '@expo-google-fonts/sofia-sans/600SemiBold';
import { SofiaSans_800ExtraBold } from '@expo-google-fonts/sofia-sans/800ExtraBold';

export const FONT_ASSETS = { SofiaSans_400Regular, SofiaSans_600SemiBold, SofiaSans_800ExtraBold };

export const FONT_FAMILIES = {
  regular: 'SofiaSans_400Regular',
  semiBold: 'SofiaSans_600SemiBold',
  extraBold: 'SofiaSans_800ExtraBold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 29 },
  subheading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 23 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 18, lineHeight: 25 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
