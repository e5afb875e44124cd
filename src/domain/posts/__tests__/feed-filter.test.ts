import cityRecords from '../../cities/cities.json';
import { resolveCity, toCityInput } from '../../cities/city';
import { buildPost } from '../__fixtures__/posts';
import { buildFeedSelector, matchesSelector } from '../feed-filter';

it('selects for each suggested town its own post and no other, also for the two named Бяла', () => {
  const cities = cityRecords.map((town) => resolveCity(toCityInput(town)));
  const posts = cities.map((city, index) => buildPost({ id: String(index), ...city }));

  const selectedPostIds = cities.map((city) => {
    const selector = buildFeedSelector({ city, cuisine: null });
    return posts.filter((post) => matchesSelector(post, selector)).map((post) => post.id);
  });

  expect(selectedPostIds).toEqual(posts.map((post) => [post.id]));
});
