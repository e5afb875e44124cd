import { buildWordPattern } from './latin-spellings';

/** No indexed name is longer, and the limit bounds the size of the regular expressions built from a query. */
const MAX_QUERY_LENGTH = 100;

/** Matches Bulgarian text against a query in Cyrillic, official Latin or informal Latin letters. */
export interface SearchIndex<T> {
  /**
   * Returns the exact matches, then the texts that start with the query (both ignore spaces: „мишмаш“ finds
   * „Миш-маш“), then those in which every query word starts a word. Equal matches keep their order.
   * A query without letters or digits matches nothing.
   */
  readonly search: (query: string) => T[];
  readonly findExactMatches: (query: string) => T[];
}

interface IndexEntry<T> {
  readonly item: T;
  readonly spacedText: string;
  readonly joinedText: string;
}

/** The first query builds the index, so one that is created at module level does not delay the launch. */
export function createSearchIndex<T>(items: readonly T[], getText: (item: T) => string): SearchIndex<T> {
  let entries: IndexEntry<T>[] | undefined;

  function buildEntry(item: T): IndexEntry<T> {
    const words = splitWords(getText(item));
    return { item, spacedText: words.join(' '), joinedText: words.join('') };
  }

  function filterItems(field: 'spacedText' | 'joinedText', patternSources: readonly string[]): T[] {
    entries ??= items.map(buildEntry);
    const patterns = patternSources.map((source) => new RegExp(source));
    return entries.filter((entry) => patterns.every((pattern) => pattern.test(entry[field]))).map(({ item }) => item);
  }

  function findExactMatches(query: string): T[] {
    const wordPatterns = buildQueryPatterns(query, { isPrefix: false });
    return wordPatterns.length === 0 ? [] : filterItems('joinedText', [`^${wordPatterns.join('')}$`]);
  }

  function search(query: string): T[] {
    const wordPatterns = buildQueryPatterns(query, { isPrefix: true });
    if (wordPatterns.length === 0) return [];
    const textPrefixMatches = filterItems('joinedText', [`^${wordPatterns.join('')}`]);
    const wordPrefixMatches = filterItems(
      'spacedText',
      wordPatterns.map((pattern) => `(?:^| )${pattern}`),
    );
    return [...new Set([...findExactMatches(query), ...textPrefixMatches, ...wordPrefixMatches])];
  }

  return { search, findExactMatches };
}

function buildQueryPatterns(query: string, options: { readonly isPrefix: boolean }): string[] {
  const words = splitWords(query);
  return words.join(' ').length > MAX_QUERY_LENGTH ? [] : words.map((word) => buildWordPattern(word, options));
}

/** Removing the combining marks also turns й into и. */
function splitWords(text: string): string[] {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.match(/[a-zа-я0-9]+/g) ?? [];
}
