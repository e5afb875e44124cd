import { getDish } from '../catalogue/dishes';
import { findRestrictiveSettings } from '../dish-preferences';

it('names only the diet whose removal brings a dish back', () => {
  const settings = findRestrictiveSettings([getDish('tarator')], {
    diets: ['vegetarian', 'no_dairy'],
    hiddenDishIds: [],
  });

  expect(settings).toEqual({ diets: ['no_dairy'], hasHiddenDishes: false });
});

it('names the hidden dishes when they are the only obstacle', () => {
  const settings = findRestrictiveSettings([getDish('tarator')], { diets: ['vegetarian'], hiddenDishIds: ['tarator'] });

  expect(settings).toEqual({ diets: [], hasHiddenDishes: true });
});

it('names every diet when no single removal is enough', () => {
  const settings = findRestrictiveSettings([getDish('banitsa')], {
    diets: ['no_dairy', 'no_gluten'],
    hiddenDishIds: [],
  });

  expect(settings.diets).toEqual(['no_dairy', 'no_gluten']);
});
