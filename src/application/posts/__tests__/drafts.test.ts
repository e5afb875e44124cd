import { failWith } from '@core/result';
import { buildFormValues, buildPost } from '@domain/posts/__fixtures__/posts';
import { createPostEnvironment } from '../__fixtures__/post-environment';

it('restores invalid values after a restart', async () => {
  const environment = createPostEnvironment();
  const { publishing } = await environment.launchStores();
  const values = buildFormValues({ dishName: ' М', rating: null, servings: 'много' });
  await publishing.saveDraft(publishing.openDraft(null), values);

  const restarted = await environment.launchStores();

  expect(restarted.publishing.openDraft(null).values).toEqual(values);
});

it('keeps the new post and an edit in separate drafts', async () => {
  const { publishing, posts } = await createPostEnvironment().launchStores();
  posts.rememberPost(buildPost({ id: 'old' }));

  await publishing.saveDraft(publishing.openDraft(null), buildFormValues({ dishName: 'Нова' }));
  await publishing.saveDraft(publishing.openDraft('old'), buildFormValues({ dishName: 'Поправена' }));

  expect([null, 'old'].map((postId) => publishing.openDraft(postId).values.dishName)).toEqual(['Нова', 'Поправена']);
});

it('drops a draft whose changes were undone', async () => {
  const { publishing } = await createPostEnvironment().launchStores();
  const draft = publishing.openDraft(null);
  await publishing.saveDraft(draft, { ...draft.values, dishName: 'М' });

  await publishing.saveDraft(draft, draft.values);

  expect(publishing.getState().content.drafts).toEqual([]);
});

it('deletes the file of a removed photo', async () => {
  const environment = createPostEnvironment();
  const { publishing } = await environment.launchStores();
  const draft = publishing.openDraft(null);
  await publishing.saveDraft(draft, environment.buildValuesWithPhotos(['a', 'b']));

  await publishing.saveDraft(draft, environment.buildValuesWithPhotos(['b']));

  expect([...environment.localFileIds]).toEqual(['b']);
});

it('deletes the file of a photo that was removed before the draft was stored', async () => {
  const environment = createPostEnvironment();
  const { publishing } = await environment.launchStores();
  const draft = publishing.openDraft(null);

  void publishing.saveDraft(draft, environment.buildValuesWithPhotos(['a', 'b']));
  await publishing.saveDraft(draft, environment.buildValuesWithPhotos(['b']));

  expect([...environment.localFileIds]).toEqual(['b']);
});

it('keeps a draft in memory and reports it when storage is full', async () => {
  const environment = createPostEnvironment();
  const { publishing } = await environment.launchStores();
  environment.device.storage.isWriteFailing = true;

  await publishing.saveDraft(publishing.openDraft(null), buildFormValues({ dishName: 'Таратор' }));

  expect(publishing.getState()).toMatchObject({
    content: { drafts: [{ values: { dishName: 'Таратор' } }] },
    storageError: { code: 'storage_failed' },
  });
});

it('never overwrites drafts that it cannot read', async () => {
  const environment = createPostEnvironment();
  environment.device.storage.values.set('user-a/postOutbox', '{"version":2}');
  const { publishing } = await environment.launchStores();

  await publishing.saveDraft(publishing.openDraft(null), buildFormValues());

  expect(environment.device.storage.values.get('user-a/postOutbox')).toBe('{"version":2}');
});

it('keeps a stored draft whose read failed at launch when another draft is saved', async () => {
  const environment = createPostEnvironment();
  const first = (await environment.launchStores()).publishing;
  await first.saveDraft(first.openDraft(null), buildFormValues({ dishName: 'Таратор' }));
  const getItem = jest.spyOn(environment.device.storage, 'getItem').mockResolvedValue(failWith('storage_failed'));
  const second = (await environment.launchStores()).publishing;
  getItem.mockRestore();

  await second.saveDraft(second.openDraft(null), buildFormValues({ dishName: 'Баница' }));

  const { drafts } = (await environment.launchStores()).publishing.getState().content;
  expect(drafts.map((draft) => draft.values.dishName)).toEqual(['Баница', 'Таратор']);
});

it('starts a new post in the city of the last one', async () => {
  const environment = createPostEnvironment();
  const { publishing } = await environment.launchStores();
  const draft = publishing.openDraft(null);
  await publishing.saveDraft(
    draft,
    environment.buildValuesWithPhotos(['a'], { city: { name: 'plovdiv', geoId: null } }),
  );
  await publishing.publishDraft(draft);

  const restarted = await environment.launchStores();

  expect(restarted.publishing.openDraft(null).values.city).toEqual({ name: 'Пловдив', geoId: 728193 });
});
