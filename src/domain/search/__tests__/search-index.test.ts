import { createSearchIndex } from '../search-index';

const createIndex = (...names: string[]) => createSearchIndex(names, (name) => name);

it.each([
  ['Щрудел', 'shtrudel'],
  ['Щрудел', '6trudel'],
  ['Яхния', 'yahnia'],
  ['Яхния', 'qxniq'],
  ['Пържола', 'parzhola'],
  ['Пържола', 'purjola'],
  ['Пържола', 'pyrjola'],
  ['Гювеч', 'giuve4'],
  ['Ньоки', 'nyoki'],
  ['Яйца', 'yaytsa'],
  ['Супа', 'Cупa'],
  ['Рататуй', 'Рататуй'.normalize('NFD')],
  ['Суфле', 'soufle\u0301'],
])('matches %s to every prefix of "%s"', (name, query) => {
  const prefixes = Array.from(query, (_, index) => query.slice(0, index + 1)).slice(1);

  expect(prefixes.filter((prefix) => createIndex(name).search(prefix).length === 0)).toEqual([]);
});

it('orders an exact match, then a text prefix, then a word prefix', () => {
  const index = createIndex('Чушки с боб', 'Боб чорба', 'Боб');

  expect(index.search('боб')).toEqual(['Боб', 'Боб чорба', 'Чушки с боб']);
});

it.each(['', '   ', '.*', '([', '\\'])('matches nothing for "%s", which has no letters', (query) => {
  expect(createIndex('Боб').search(query)).toEqual([]);
});

it('matches nothing for a pasted page of text', () => {
  expect(createIndex('Боб').search('боб '.repeat(10_000))).toEqual([]);
});

it('does not treat a prefix as an exact match', () => {
  expect(createIndex('Бяла', 'Бяла Слатина').findExactMatches('bqla')).toEqual(['Бяла']);
});
