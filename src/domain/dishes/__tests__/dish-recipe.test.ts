import { DISHES } from '../catalogue/dishes';
import { getDishIngredientNames, getDishRecipe } from '../dish-recipe';
import { MAX_SERVINGS } from '../recipe';

describe('getDishRecipe', () => {
  it('defaults to the servings that the recipe is written for', () => {
    expect(getDishRecipe('tarator').servings).toBe(4);
  });

  it('returns the requested servings', () => {
    expect(getDishRecipe('tarator', 7).servings).toBe(7);
  });

  it('formats the ingredients as Bulgarian lines', () => {
    expect(getDishRecipe('tarator').ingredients).toEqual([
      'Кисело мляко – 800 г',
      'Краставици – 2 бр.',
      'Вода – 400 мл',
      'Чесън – 3 скилидки',
      'Копър – ½ връзка',
      'Орехови ядки – 50 г',
      'Олио – 2 с.л.',
      'Сол – на вкус',
    ]);
  });

  it('scales the ingredients down to 1 serving', () => {
    expect(getDishRecipe('tarator', 1).ingredients).toEqual([
      'Кисело мляко – 200 г',
      'Краставици – ½ бр.',
      'Вода – 100 мл',
      'Чесън – 1 скилидка',
      'Копър – ¼ връзка',
      'Орехови ядки – 15 г',
      'Олио – ½ с.л.',
      'Сол – на вкус',
    ]);
  });

  it('scales the ingredients up to 100 servings', () => {
    expect(getDishRecipe('tarator', 100).ingredients).toEqual([
      'Кисело мляко – 20 кг',
      'Краставици – 50 бр.',
      'Вода – 10 л',
      'Чесън – 8 глави',
      'Копър – 13 връзки',
      'Орехови ядки – 1,3 кг',
      'Олио – 3 чаени чаши',
      'Сол – на вкус',
    ]);
  });

  it('never splits an egg', () => {
    expect(getDishRecipe('banitsa', 1).ingredients).toContain('Яйца – 1 бр.');
  });

  it('leaves frying oil unmeasured', () => {
    expect(getDishRecipe('mekitsi', 20).ingredients).toContain('Олио – за пържене');
  });

  it('returns the same steps for any servings', () => {
    expect(getDishRecipe('musaka', 1).steps).toEqual(getDishRecipe('musaka', 100).steps);
  });

  it('gives a well-formed, non-zero quantity for every dish at every number of servings', () => {
    const linePattern = /^[^–]+ – (на вкус|за пържене|([1-9]\d*(,\d|½)?|[¼½¾]) [а-я. ]+)$/;
    const allServings = Array.from({ length: MAX_SERVINGS }, (_, index) => index + 1);

    const lines = DISHES.flatMap((dish) =>
      allServings.flatMap((servings) => getDishRecipe(dish.id, servings).ingredients),
    );

    expect(lines.filter((line) => !linePattern.test(line))).toEqual([]);
  });

  it.each([0, -1, 101, 2.5, NaN, Infinity])('throws a RangeError for %d servings', (servings) => {
    expect(() => getDishRecipe('tarator', servings)).toThrow(RangeError);
  });

  it('throws a RangeError for an unknown dishId', () => {
    expect(() => getDishRecipe('unknown-dish', 2)).toThrow(RangeError);
  });
});

describe('getDishIngredientNames', () => {
  it('returns the names without quantities', () => {
    expect(getDishIngredientNames('kiselo-mlyako')).toEqual(['Кисело мляко', 'Мед', 'Орехови ядки']);
  });

  it('throws a RangeError for an unknown dishId', () => {
    expect(() => getDishIngredientNames('unknown-dish')).toThrow(RangeError);
  });
});
