import { DISHES } from '../catalogue/dishes';
import { searchDishes } from '../dish-search';

const searchNames = (query: string) => searchDishes(query).map((dish) => dish.name);

it.each([
  ['6kembe 4orba', 'Шкембе чорба'],
  ['banica', 'Баница'],
  ['БАНИЦА', 'Баница'],
  ['  чорба   ШКЕМБЕ ', 'Шкембе чорба'],
  ['миш маш', 'Миш-маш'],
  ['мишмаш', 'Миш-маш'],
  ['хот дог', 'Хотдог'],
  ['carbonara', 'Спагети карбонара'],
  ['pizza margarita', 'Пица Маргарита'],
  ['duner', 'Дюнер'],
])('ranks first for "%s": %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

it('finds every кюфте dish for "kiufte"', () => {
  const expectedNames = DISHES.map((dish) => dish.name).filter((name) => /кюфте/i.test(name));

  expect(searchNames('kiufte').sort()).toEqual(expectedNames.sort());
});

it('ranks every dish first for its own name', () => {
  expect(DISHES.filter((dish) => searchDishes(dish.name)[0] !== dish)).toEqual([]);
});

it('finds a dish by an ingredient', () => {
  expect(searchNames('krastavici')).toContain('Таратор');
});

it('finds a plural ingredient by its singular', () => {
  expect(searchNames('краставица')).toContain('Таратор');
});

it('lists name matches before ingredient matches', () => {
  const names = searchNames('сирене');

  expect(names.indexOf('Диня със сирене')).toBeLessThan(names.indexOf('Шопска салата'));
});
