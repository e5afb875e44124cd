/** `\s` omits the next-line control and the Braille blank, which social networks use as a spacer. */
const WHITE_SPACE_PATTERN = /[\s\u0085\u2800]+/g;

/**
 * The soft hyphen, the zero-width space, direction marks and the placeholder of a pasted image. The zero-width joiner
 * is kept, because emoji contain it.
 */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ufffc]/g;

/** Returns typed or pasted `text` as one trimmed NFC line, with single spaces and no invisible characters. */
export function normalizeSingleLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(WHITE_SPACE_PATTERN, ' ').trim().normalize('NFC');
}
