import { findDish } from '@domain/dishes/catalogue/dishes';
import { buildDishImageUrl, DEV_PHOTO_URL_PATTERN } from '../../media/media-url';
import { SAMPLE_POSTS } from '../sample-posts';

const DISH_IDS = SAMPLE_POSTS.flatMap((post) => post.dishIds);

it('uses only the images of catalogue dishes', () => {
  expect(DISH_IDS.filter((dishId) => !findDish(dishId))).toEqual([]);
});

it('uses photo URLs that the rules accept when the author edits a post', () => {
  const pattern = new RegExp(`^${DEV_PHOTO_URL_PATTERN}$`);

  expect(DISH_IDS.map(buildDishImageUrl).filter((url) => !pattern.test(url))).toEqual([]);
});
