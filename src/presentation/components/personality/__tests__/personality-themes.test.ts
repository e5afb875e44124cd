import { computeContrastRatio } from '@presentation/theme/__fixtures__/contrast';
import { PERSONALITY_FOREGROUND, PERSONALITY_THEMES } from '../personality-themes';

it.each(Object.entries(PERSONALITY_THEMES))('gives the text of %s a contrast of at least 4.5', (_type, theme) => {
  const ratios = [PERSONALITY_FOREGROUND, theme.highlight].flatMap((textColor) => [
    computeContrastRatio(textColor, theme.background),
    computeContrastRatio(textColor, theme.shade),
  ]);

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
