import { createPostEnvironment, flushPromises } from '@application/posts/__fixtures__/post-environment';
import { failWith, succeed } from '@core/result';
import { buildPost, SAMPLE_RECIPE } from '@domain/posts/__fixtures__/posts';

const SOUP = buildPost({ id: 'soup', recipe: SAMPLE_RECIPE });
const STEW = buildPost({ id: 'stew', recipe: SAMPLE_RECIPE });

async function setUpSavedRecipes() {
  const environment = createPostEnvironment([SOUP, STEW]);
  const stores = await environment.launchStores();
  await stores.savedRecipes.saveRecipe(SOUP);
  await stores.savedRecipes.saveRecipe(STEW);
  return { ...environment, ...stores };
}

it('has the whole posts, the last saved first, after an offline restart', async () => {
  const { device, launchStores } = await setUpSavedRecipes();
  device.networkMonitor.emit(false);

  expect((await launchStores()).savedRecipes.getState().items).toEqual([STEW, SOUP]);
});

it('downloads at launch a recipe that was saved on another phone', async () => {
  const { savedPostIds, launchStores } = createPostEnvironment([SOUP]);
  savedPostIds.add(SOUP.id);

  expect((await launchStores()).savedRecipes.getState().items).toEqual([SOUP]);
});

it('does not read the cached posts again at launch', async () => {
  const { postService, launchStores } = await setUpSavedRecipes();

  await launchStores();

  expect(postService.getPost).not.toHaveBeenCalled();
});

it('keeps the list when reading one post fails', async () => {
  const { savedRecipes, postService } = await setUpSavedRecipes();
  postService.getPost.mockResolvedValueOnce(failWith('timeout'));

  await savedRecipes.refreshItems();

  expect(savedRecipes.getState()).toMatchObject({ items: [STEW, SOUP], failure: { error: { code: 'timeout' } } });
});

it('drops a post whose author removed the recipe', async () => {
  const { savedRecipes, serverPosts } = await setUpSavedRecipes();
  serverPosts.set(SOUP.id, { ...SOUP, recipe: null });

  await savedRecipes.refreshItems();

  expect(savedRecipes.getState().items).toEqual([STEW]);
});

it('keeps a recipe whose removal failed', async () => {
  const { savedRecipes, savedRecipeService } = await setUpSavedRecipes();
  savedRecipeService.removeRecipe.mockResolvedValueOnce(failWith('offline'));

  expect(await savedRecipes.removeRecipe(SOUP.id)).toEqual(failWith('offline'));
  expect(savedRecipes.getState().items).toEqual([STEW, SOUP]);
});

it('does not let a slow refresh bring back a removed recipe', async () => {
  const { savedRecipes, savedRecipeService } = await setUpSavedRecipes();
  savedRecipeService.listSavedPostIds.mockImplementationOnce(() => flushPromises(succeed([STEW.id, SOUP.id])));

  await Promise.all([savedRecipes.refreshItems(), savedRecipes.removeRecipe(SOUP.id)]);

  expect(savedRecipes.getState().items).toEqual([STEW]);
});
