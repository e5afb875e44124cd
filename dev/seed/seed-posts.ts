import { resolveCity } from '@domain/cities/city';
import { getDish } from '@domain/dishes/catalogue/dishes';
import { getDishRecipe } from '@domain/dishes/dish-recipe';
import { buildPhotoFileId } from '@domain/posts/media-store';
import { INITIAL_MODERATION_STATE, type PostContent } from '@domain/posts/post';
import { getSavedRecipeId } from '@domain/saved-recipes/saved-recipe';
import { millisecondsInMinute } from 'date-fns/constants';
import type { DocumentData } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/shared/server-context';
import { buildDishImageUrl } from '../media/media-url';
import { SAMPLE_POSTS, type SamplePost } from './sample-posts';
import { TEST_LOGINS } from './test-logins';

const DISH_IMAGE_SIZE_PX = 900;
/** The age of a post is this interval times the square of its number: from 25 minutes to about two weeks. */
const AGE_INTERVAL_MS = 25 * millisecondsInMinute;
const SAVED_DISH_IDS = ['banitsa', 'shakshuka', 'spaghetti-carbonara'];

export function getSeedPostId(dishId: string): string {
  return `seed-${dishId}`;
}

/** Writes the sample posts, and saves three of their recipes for Мира. */
export async function seedPosts({ firestore }: ServerContext): Promise<void> {
  const batch = firestore.batch();
  for (const [index, sample] of SAMPLE_POSTS.entries()) {
    const createdAt = new Date(Date.now() - (index + 1) ** 2 * AGE_INTERVAL_MS);
    batch.set(firestore.doc(`posts/${getSeedPostId(sample.dishIds[0])}`), buildPostDocument(sample, createdAt));
  }
  for (const postId of SAVED_DISH_IDS.map(getSeedPostId)) {
    const { userId } = TEST_LOGINS.mira;
    batch.set(firestore.doc(`savedRecipes/${getSavedRecipeId(userId, postId)}`), {
      userId,
      postId,
      savedAt: new Date(),
    });
  }
  await batch.commit();
}

export function buildPostDocument(sample: SamplePost, createdAt: Date): DocumentData {
  const { userId: authorId, displayName: authorName } = TEST_LOGINS[sample.author];
  return {
    ...buildContent(sample),
    ...INITIAL_MODERATION_STATE,
    authorId,
    authorName,
    createdAt,
    updatedAt: createdAt,
  };
}

function buildContent({ author, dishIds, rating, location: [cityName, venueName], text }: SamplePost): PostContent {
  const dish = getDish(dishIds[0]);
  return {
    dishName: dish.name,
    cuisine: dish.cuisine,
    rating,
    placeType: venueName === undefined ? 'home' : 'venue',
    venueName: venueName ?? null,
    ...resolveCity({ name: cityName, geoId: null }),
    text,
    photos: dishIds.map((dishId) => ({
      fileId: buildPhotoFileId(TEST_LOGINS[author].userId, dishId),
      url: buildDishImageUrl(dishId),
      width: DISH_IMAGE_SIZE_PX,
      height: DISH_IMAGE_SIZE_PX,
    })),
    recipe: venueName === undefined ? getDishRecipe(dish.id) : null,
  };
}
