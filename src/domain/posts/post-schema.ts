import * as v from 'valibot';
import { CUISINE_KEYS } from '../dishes/cuisine';
import { HIDDEN_REASONS, PLACE_TYPES, POST_STATUSES, type Post } from './post';

export const photoRefSchema = v.object({ fileId: v.string(), url: v.string(), width: v.number(), height: v.number() });

/** The shape of a post that is read from the server or a cache. The limits on new content are in `post-form.ts`. */
export const postSchema = v.object({
  id: v.string(),
  authorId: v.string(),
  authorName: v.string(),
  dishName: v.string(),
  // A newer version of the app may know more cuisines.
  cuisine: v.fallback(v.picklist(CUISINE_KEYS), 'other'),
  rating: v.number(),
  placeType: v.picklist(PLACE_TYPES),
  venueName: v.nullable(v.string()),
  city: v.string(),
  cityKey: v.string(),
  cityGeoId: v.nullable(v.number()),
  text: v.string(),
  photos: v.array(photoRefSchema),
  recipe: v.nullable(
    v.object({ ingredients: v.array(v.string()), steps: v.array(v.string()), servings: v.nullable(v.number()) }),
  ),
  status: v.picklist(POST_STATUSES),
  hiddenReason: v.nullable(v.picklist(HIDDEN_REASONS)),
  reportCount: v.number(),
  createdAt: v.number(),
  updatedAt: v.number(),
}) satisfies v.GenericSchema<unknown, Post>;
