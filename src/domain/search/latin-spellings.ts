/**
 * The Cyrillic text that each Latin sequence can stand for, in the official transliteration,
 * in informal typing (`6` for ш, `4` for ч, `q` for я) and in foreign dish names (`zz` in pizza).
 * Search treats й as и, so the table has no й.
 */
const CYRILLIC_READINGS: Readonly<Record<string, readonly string[]>> = {
  sht: ['щ', 'шт'],
  '6t': ['щ', 'шт'],
  sh: ['ш', 'сх'],
  ch: ['ч'],
  zh: ['ж', 'зх'],
  ts: ['ц', 'тс'],
  tz: ['ц'],
  zz: ['ц'],
  ya: ['я', 'ия', 'иа'],
  ia: ['я', 'ия', 'иа'],
  ja: ['я', 'жа', 'жъ', 'джа'],
  yu: ['ю'],
  iu: ['ю', 'иу'],
  ju: ['ю', 'жу', 'жъ', 'джу'],
  ou: ['у', 'оу'],
  a: ['а', 'ъ'],
  b: ['б'],
  c: ['ц', 'к'],
  d: ['д'],
  e: ['е'],
  f: ['ф'],
  g: ['г'],
  h: ['х'],
  i: ['и', 'ь'],
  j: ['ж', 'и', 'ь', 'дж'],
  k: ['к'],
  l: ['л'],
  m: ['м'],
  n: ['н'],
  o: ['о'],
  p: ['п'],
  q: ['я'],
  r: ['р'],
  s: ['с'],
  t: ['т'],
  u: ['у', 'ъ', 'ю'],
  v: ['в'],
  w: ['в', 'у'],
  x: ['х', 'кс'],
  y: ['ъ', 'и', 'у', 'ь'],
  z: ['з'],
  '4': ['ч'],
  '6': ['ш'],
};

const LATIN_SEQUENCES = Object.keys(CYRILLIC_READINGS).sort((first, second) => second.length - first.length);
const TOKEN_PATTERN = new RegExp(`${LATIN_SEQUENCES.join('|')}|.`, 'g');

/** Latin letters that look like another Cyrillic letter than they sound, as left in a word by a keyboard switch. */
const CYRILLIC_HOMOGLYPHS: Readonly<Record<string, string>> = { b: 'в', c: 'с', h: 'н', p: 'р' };

/**
 * Returns the source of a regular expression that matches every reading of `word`, which holds only letters and digits.
 * With `isPrefix`, the last token may be an unfinished sequence: the `t` of `banit` can still become `ts`.
 */
export function buildWordPattern(word: string, { isPrefix }: { readonly isPrefix: boolean }): string {
  const tokens = word.match(TOKEN_PATTERN) ?? [];
  const hasCyrillicLetter = /[а-я]/.test(word);
  return tokens
    .map((token, index) => {
      const isUnfinished = isPrefix && index === tokens.length - 1;
      const sequences = isUnfinished ? LATIN_SEQUENCES.filter((sequence) => sequence.startsWith(token)) : [token];
      const readings = sequences.flatMap((sequence) => CYRILLIC_READINGS[sequence] ?? []);
      const literal = hasCyrillicLetter ? (CYRILLIC_HOMOGLYPHS[token] ?? token) : token;
      return `(?:${[...new Set([literal, ...readings])].join('|')})`;
    })
    .join('');
}
