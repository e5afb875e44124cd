import { parseRecipeLines } from '../recipe-lines';

it('returns one item a line, whatever the line breaks', () => {
  expect(parseRecipeLines('сол\r\n\r\n  олио \rлук\u2028ориз\n \n-\n')).toEqual(['сол', 'олио', 'лук', 'ориз']);
});

it.each(['\v', '\f', '\u0085', '\u2029'])('splits at the line separator %j', (separator) => {
  expect(parseRecipeLines(`сол${separator}олио`)).toEqual(['сол', 'олио']);
});

it('drops a line of invisible characters', () => {
  expect(parseRecipeLines('сол\n\u200e\u2060\n\ufffc\n\u2800')).toEqual(['сол']);
});

it.each([
  '\uf0b7\tсол',
  '\u200e- сол',
  '1️⃣ сол',
  '➡️ сол',
  '- сол',
  '-сол',
  '•\tсол',
  '* сол',
  '▢ сол',
  '✔️ сол',
  '1. сол',
  '1.сол',
  '2) сол',
  '- 3. сол',
  'Стъпка 4: сол',
])('removes the list marker of %j', (line) => {
  expect(parseRecipeLines(line)).toEqual(['сол']);
});

it.each(['1.5 кг картофи', '1,5 л вода', '2 яйца', '2-3 домата', '1/2 лимон'])('keeps the quantity of %j', (line) => {
  expect(parseRecipeLines(line)).toEqual([line]);
});

it('keeps a quantity that follows a marker', () => {
  expect(parseRecipeLines('1. 1.5 кг картофи\n2)2 яйца')).toEqual(['1.5 кг картофи', '2 яйца']);
});
