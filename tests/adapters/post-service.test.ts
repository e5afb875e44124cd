import { failWith, succeed } from '@core/result';
import { buildFormValues, buildPost } from '@domain/posts/__fixtures__/posts';
import { buildFeedSelector, matchesSelector } from '@domain/posts/feed-filter';
import { postFormSchema } from '@domain/posts/post-form';
import { toPostContent } from '@domain/posts/post-form-mapping';
import type { PostService, PostWrite } from '@domain/posts/post-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createFirebasePostService } from '@infrastructure/posts/firebase-post-service';
import { deleteApp } from 'firebase/app';
import { randomInt, randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { seedMediaConfig } from '../../dev/seed/seed-media-config';
import { connectClient, unwrapResult } from '../../tools/benchmarks/connect-client';
import { getAdmin } from '../support/backend/admin';
import { createTestPost, createUniqueCity, getPostReference, readPostsOfAuthor } from '../support/backend/test-posts';
import { createTestUser, type TestUser } from '../support/backend/test-users';

let user: TestUser;
let client: FirebaseClient;
let service: PostService;

beforeAll(() => seedMediaConfig(getAdmin()));

beforeEach(async () => {
  user = await createTestUser();
  ({ client } = await connectClient(user));
  service = createFirebasePostService(client);
});

afterEach(() => deleteApp(client.app));

function buildWrite(values = buildFormValues()): PostWrite {
  const content = toPostContent(v.parse(postFormSchema, values), buildPost().photos);
  return { postId: randomUUID(), isNewPost: true, authorId: user.userId, content };
}

const sortIds = (posts: readonly { id: string }[]) => posts.map(({ id }) => id).sort();

it('lists each of 45 posts once, with equal createdAt values and the cursor post deleted between pages', async () => {
  const city = createUniqueCity();
  const posts = await Promise.all(
    Array.from({ length: 45 }, (_, index) => createTestPost({ ...city, createdAt: index % 3 })),
  );

  const firstPage = unwrapResult(await service.listPosts(buildFeedSelector({ city, cuisine: null })));
  await getPostReference(firstPage.items.at(-1)!.id).delete();
  const secondPage = unwrapResult(await firstPage.loadNextPage!());
  const thirdPage = unwrapResult(await secondPage.loadNextPage!());

  const pages = [firstPage.items, secondPage.items, thirdPage.items];
  expect(pages.map((items) => items.length)).toEqual([20, 20, 5]);
  expect(sortIds(pages.flat())).toEqual(sortIds(posts));
  expect(thirdPage.loadNextPage).toBeNull();
});

it('skips a malformed document and returns the other posts', async () => {
  const city = createUniqueCity();
  const [validPost, malformedPost] = await Promise.all([createTestPost(city), createTestPost(city)]);
  await getPostReference(malformedPost.id).update({ photos: 'none' });

  const page = unwrapResult(await service.listPosts(buildFeedSelector({ city, cuisine: null })));

  expect(sortIds(page.items)).toEqual([validPost.id]);
});

it.each([
  ['with an id', true, ['same id', 'no id']],
  ['without an id', false, ['same id', 'no id', 'other id']],
])('selects the same posts on the server and the phone for a city %s', async (_description, hasId, expectedTexts) => {
  const city = createUniqueCity();
  const cityGeoId = randomInt(1e9, 2e9);
  const posts = await Promise.all([
    createTestPost({ ...city, createdAt: 4, text: 'same id', cityGeoId }),
    createTestPost({ ...city, createdAt: 3, text: 'no id' }),
    createTestPost({ ...city, createdAt: 2, text: 'other id', cityGeoId: cityGeoId + 1 }),
    createTestPost({ ...city, createdAt: 1, text: 'hidden', cityGeoId, status: 'hidden' }),
    createTestPost({ ...createUniqueCity(), text: 'other name' }),
  ]);
  const selector = buildFeedSelector({ city: hasId ? { ...city, cityGeoId } : city, cuisine: null });

  const page = unwrapResult(await service.listPosts(selector));

  expect(page.items.map(({ text }) => text)).toEqual(expectedTexts);
  expect(posts.filter((post) => matchesSelector(post, selector)).map(({ text }) => text)).toEqual(expectedTexts);
});

it('writes the longest content that the form accepts, emoji included', async () => {
  const write = buildWrite(
    buildFormValues({
      dishName: '🍲'.repeat(30),
      text: '🍲'.repeat(500),
      ingredients: `${'🍲'.repeat(60)}\r\n`.repeat(40),
      steps: `${'я'.repeat(500)}\r\n`.repeat(30),
    }),
  );

  await service.writePost(write);

  expect(await service.getPost(write.postId)).toMatchObject({ value: write.content });
});

it('signs a post with the current display name', async () => {
  await getAdmin().firestore.doc(`users/${user.userId}`).update({ displayName: 'Мирела' });

  await service.writePost(buildWrite());

  expect(await readPostsOfAuthor(user.userId)).toMatchObject([{ authorName: 'Мирела' }]);
});

it('does not recreate a deleted post from an edit', async () => {
  expect(await service.writePost({ ...buildWrite(), isNewPost: false })).toEqual(failWith('post_not_found'));
});

it('applies a deletion after the write that was started before it', async () => {
  const write = buildWrite();

  const results = await Promise.all([service.writePost(write), service.deletePost(write.postId)]);

  expect(results).toEqual([succeed(), succeed()]);
  expect(await readPostsOfAuthor(user.userId)).toEqual([]);
});

describe('the file ids', () => {
  async function createMalformedPost(fields: object): Promise<string> {
    const { id } = await createTestPost({ authorId: user.userId, status: 'hidden' });
    await getPostReference(id).update(fields);
    return id;
  }

  it('of a missing post are an empty list', async () => {
    expect(await service.listFileIdsOfPost(randomUUID())).toEqual(succeed([]));
  });

  it('of a post are read when another of its fields is malformed', async () => {
    const postId = await createMalformedPost({ placeType: 'picnic' });

    expect(await service.listFileIdsOfPost(postId)).toEqual(succeed(['published.jpg']));
  });

  it('of a post with malformed photos are a failure', async () => {
    const postId = await createMalformedPost({ photos: 'none' });

    expect(await service.listFileIdsOfPost(postId)).toEqual(failWith('unexpected'));
  });

  it('of a post that the rules refuse are a failure', async () => {
    const post = await createTestPost({ status: 'hidden' });

    expect(await service.listFileIdsOfPost(post.id)).toEqual(failWith('forbidden'));
  });

  it("of an author are those of each of the author's posts with readable photos", async () => {
    await createMalformedPost({ placeType: 'picnic' });
    await createMalformedPost({ photos: 'none' });

    expect(await service.listFileIdsOfAuthor(user.userId)).toEqual(succeed(['published.jpg']));
  });
});
