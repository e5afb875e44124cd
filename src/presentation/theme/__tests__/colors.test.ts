import { blendOverWhite, computeContrastRatio } from '../__fixtures__/contrast';
import { DARK_COLORS, LIGHT_COLORS, MATCH_GRADIENT_COLORS, MOOD_COLORS, type ColorName } from '../colors';

const combineColors = (foregrounds: ColorName[], backgrounds: ColorName[]) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background] as const));

const TEXT_PAIRS = [
  ...combineColors(['text', 'mutedText', 'accent', 'danger', 'success'], ['page', 'card', 'accentTint']),
  ...combineColors(['onAccent'], ['accent', 'danger', 'success']),
  // A toast.
  ...combineColors(['page', 'accentTint'], ['text']),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s text on %s a contrast of at least 4.5', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(combineColors(['outline', 'rating'], ['page', 'card']))(
    'gives %s graphics on %s a contrast of at least 3',
    (foreground, background) => {
      expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
    },
  );

  it.each(Object.entries(MOOD_COLORS))('gives text on the %s tile a contrast of at least 4.5', (_mood, moodColor) => {
    expect(computeContrastRatio(colors.onMood, moodColor)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(MATCH_GRADIENT_COLORS)("gives text on Match's %s a contrast of at least 4.5", (gradientColor) => {
    expect(computeContrastRatio(colors.onMood, gradientColor)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives text on the scrim a contrast of at least 4.5 over a white image', () => {
    expect(computeContrastRatio(colors.onMood, blendOverWhite(colors.scrim))).toBeGreaterThanOrEqual(4.5);
  });
});
