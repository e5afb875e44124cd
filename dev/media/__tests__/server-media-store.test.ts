import { buildDishImageUrl } from '../media-url';
import { createServerMediaStore } from '../server-media-store';

it.each(['localhost', 'laptop.test'])('loads a stored photo URL from the current host %s', (host) => {
  const { resolveUrl } = createServerMediaStore({ host, ports: { media: 9199 } }, jest.fn());

  expect(resolveUrl(buildDishImageUrl('banitsa'))).toBe(`http://${host}:9199/dishes/banitsa.webp`);
});
