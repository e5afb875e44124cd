import { DISH_ENTRIES } from '../dish-entries';
import { INGREDIENTS } from '../ingredients';

describe('INGREDIENTS', () => {
  it('has no ingredient that no recipe uses', () => {
    const usedIds = new Set<string>(
      DISH_ENTRIES.flatMap((entry) => entry.ingredients.map(([ingredientId]) => ingredientId)),
    );

    expect(Object.keys(INGREDIENTS).filter((ingredientId) => !usedIds.has(ingredientId))).toEqual([]);
  });

  it('gives every ingredient its own name', () => {
    const names = Object.values(INGREDIENTS).map((ingredient) => ingredient.name);

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('lists meat wherever it lists pork', () => {
    const porkIngredients = Object.values(INGREDIENTS).filter((ingredient) => ingredient.contains.includes('pork'));

    expect(porkIngredients.filter((ingredient) => !ingredient.contains.includes('meat'))).toEqual([]);
  });

  it.each([
    ['chicken_stock', 'meat'],
    ['beef_stock', 'meat'],
    ['fish_stock', 'seafood'],
    ['mixed_mince', 'pork'],
    ['soy_sauce', 'gluten'],
    ['worcestershire_sauce', 'seafood'],
    ['tom_yum_paste', 'seafood'],
    ['mayonnaise', 'egg'],
    ['cornflakes', 'gluten'],
    ['white_halva', 'egg'],
  ] as const)('records that %s contains %s', (ingredientId, foodGroup) => {
    expect(INGREDIENTS[ingredientId].contains).toContain(foodGroup);
  });
});
