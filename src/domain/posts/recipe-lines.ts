import { normalizeSingleLine } from '@core/single-line';

const LINE_BREAK_PATTERN = /[\r\n\v\f\u0085\u2028\u2029]/;

const LIST_MARKER_PATTERNS = [
  // U+F0B7 is the bullet that Word copies.
  /[-–—*•·◦‣▪■●○▢□☐✓✔✅►➤➡\uf0b7]\ufe0f?/,
  // `1.` and `2)`. A digit after the point makes a decimal quantity, as in `1.5 кг`.
  /\d{1,2}(?:\.?\)|\.(?!\d))/,
  // A keycap emoji.
  /\d\ufe0f?\u20e3/,
  /стъпка \d{1,2}(?:[.:]|$)/,
];

const LEADING_MARKERS_PATTERN = new RegExp(
  `^(?:(?:${LIST_MARKER_PATTERNS.map((pattern) => pattern.source).join('|')}) ?)+`,
  'i',
);

/** Splits typed or pasted text into one ingredient or step a line, without list markers and blank lines. */
export function parseRecipeLines(pastedText: string): string[] {
  return pastedText
    .split(LINE_BREAK_PATTERN)
    .map((line) => normalizeSingleLine(line).replace(LEADING_MARKERS_PATTERN, ''))
    .filter((line) => line !== '');
}
