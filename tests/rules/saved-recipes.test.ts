import { getSavedRecipeId } from '@domain/saved-recipes/saved-recipe';

import { buildHiddenPost, buildPost, buildSavedRecipe } from './support/documents';
import { setUpRulesEnvironment } from './support/rules-environment';

const OWN_PATH = `savedRecipes/${getSavedRecipeId('owner', 'partner-post')}`;
const FOREIGN_PATH = `savedRecipes/${getSavedRecipeId('other', 'partner-post')}`;

const rules = setUpRulesEnvironment('demo-rules-saved-recipes');

describe('saving a recipe', () => {
  it.each([
    ['has no recipe', buildPost({ recipe: null })],
    ['is hidden', buildHiddenPost()],
    ['is missing', null],
  ])('is denied when the post %s', async (_description, post) => {
    await rules.seed({ 'posts/partner-post': post });

    expect(await rules.setAs('owner', OWN_PATH, buildSavedRecipe())).toBe('denied');
  });

  it.each([
    ["the phone's time", { savedAt: new Date(0) }],
    ['an unknown field', { dishName: 'Мусака' }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', OWN_PATH, buildSavedRecipe(overrides))).toBe('denied');
  });

  it("is denied under another user's document id", async () => {
    expect(await rules.setAs('owner', FOREIGN_PATH, buildSavedRecipe())).toBe('denied');
  });
});

describe('a saved recipe', () => {
  it('can be removed after its post was deleted', async () => {
    await rules.seed({ [OWN_PATH]: buildSavedRecipe(), 'posts/partner-post': null });

    expect(await rules.deleteAs('owner', OWN_PATH)).toBe('allowed');
  });
});

describe.each([
  [OWN_PATH, 'allowed'],
  [FOREIGN_PATH, 'denied'],
])('the missing document %s', (path, expected) => {
  it(`is ${expected} for get`, async () => {
    expect(await rules.getAs('owner', path)).toBe(expected);
  });

  it(`is ${expected} for delete`, async () => {
    expect(await rules.deleteAs('owner', path)).toBe(expected);
  });
});
