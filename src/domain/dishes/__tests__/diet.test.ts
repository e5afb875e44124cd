import { DISHES } from '../catalogue/dishes';
import { DIET_KEYS, filterDishesByDiet, type DietKey } from '../diet';
import { getDishIngredientNames } from '../dish-recipe';
import { MOOD_KEYS } from '../mood';

function getAllowedDishIds(diets: DietKey[]): string[] {
  return filterDishesByDiet(DISHES, diets).map((dish) => dish.id);
}

describe('filterDishesByDiet', () => {
  it('returns every dish when no diet is set', () => {
    expect(filterDishesByDiet(DISHES, [])).toEqual(DISHES);
  });

  it.each([
    ['vegetarian', 'banitsa'],
    ['fasting', 'bob-chorba'],
    ['no_pork', 'burger'],
    ['no_seafood', 'maki-s-avokado'],
    ['no_dairy', 'kari-s-nahut'],
    ['no_gluten', 'kachamak'],
  ] as const)('under %s, keeps %s', (diet, dishId) => {
    expect(getAllowedDishIds([diet])).toContain(dishId);
  });

  it.each([
    ['vegetarian', 'luchena-supa', 'Телешки бульон'],
    ['vegetarian', 'tsatsa', 'Цаца'],
    ['fasting', 'zelena-salata', 'Яйца'],
    ['fasting', 'shopska-salata', 'Бяло сирене'],
    ['fasting', 'skaridi-s-chesan', 'Сурови белени скариди'],
    ['no_pork', 'musaka', 'Кайма смес'],
    ['no_seafood', 'salata-tsezar', 'Сос уорчестър'],
    ['no_dairy', 'ribay-stek', 'Краве масло'],
    ['no_gluten', 'sushi', 'Соев сос'],
  ] as const)('under %s, excludes %s, which has %s', (diet, dishId, ingredientName) => {
    expect(getDishIngredientNames(dishId)).toContain(ingredientName);
    expect(getAllowedDishIds([diet])).not.toContain(dishId);
  });

  it('keeps only the dishes that satisfy every diet', () => {
    const dishes = DISHES.filter((dish) => ['banitsa', 'kebapcheta', 'tarator'].includes(dish.id));

    expect(filterDishesByDiet(dishes, ['vegetarian', 'no_gluten']).map((dish) => dish.id)).toEqual(['tarator']);
  });

  // Checks names instead of `contains`, so a wrong row in the ingredient table fails too.
  it('leaves no meat, fish, dairy or egg under fasting, stock and sauces included', () => {
    const animalProductPatterns = [
      /пилеш|телеш|свинс|агнеш|патеш|пуйка|кайма|бекон|шунка|панчета|салам|луканка|наденица|кренвирш|стек/i,
      /риб|сьомга|шаран|скумрия|пъстърва|ципура|цаца|скариди|миди|калмари|уорчестър|том ям/i,
      /(кисело|прясно) мляко|краве|сирене|кашкавал|сметана|каймак|моцарела|пармезан|чедър|горгонзола|маскарпоне/i,
      /^яйца|жълтъци|майонеза|бишкоти/i,
    ];

    const ingredientNames = getAllowedDishIds(['fasting']).flatMap(getDishIngredientNames);

    expect(ingredientNames.filter((name) => animalProductPatterns.some((pattern) => pattern.test(name)))).toEqual([]);
  });

  describe.each(DIET_KEYS)('under %s', (diet) => {
    it.each(MOOD_KEYS)('keeps at least 5 dishes for the mood %s', (mood) => {
      const moodDishes = DISHES.filter((dish) => dish.active && dish.moods.includes(mood));

      expect(filterDishesByDiet(moodDishes, [diet]).length).toBeGreaterThanOrEqual(5);
    });
  });
});
