import { normalizeSingleLine } from '@core/single-line';
import * as v from 'valibot';
import { isCityAmbiguous, resolveCity } from '../cities/city';
import { CUISINE_KEYS } from '../dishes/cuisine';
import { MAX_SERVINGS, MIN_SERVINGS, type Recipe } from '../dishes/recipe';
import * as limits from './post';
import { photoRefSchema } from './post-schema';
import { parseRecipeLines } from './recipe-lines';

/** `url` is `null` for a photo that is only on the phone, where `fileId` is its file name. */
const formPhotoSchema = v.object({ ...photoRefSchema.entries, url: v.nullable(v.string()) });

/** The fields as the user left them, valid or not. A draft stores this shape. */
export const postFormValuesSchema = v.object({
  photos: v.array(formPhotoSchema),
  dishName: v.string(),
  cuisine: v.nullable(v.picklist(CUISINE_KEYS)),
  rating: v.nullable(v.number()),
  placeType: v.picklist(limits.PLACE_TYPES),
  venueName: v.string(),
  city: v.object({ name: v.string(), geoId: v.nullable(v.number()) }),
  text: v.string(),
  ingredients: v.string(),
  steps: v.string(),
  servings: v.string(),
});

export type FormPhoto = v.InferOutput<typeof formPhotoSchema>;
export type PostFormValues = v.InferOutput<typeof postFormValuesSchema>;

export function areFormValuesEqual(first: PostFormValues, second: PostFormValues): boolean {
  // Parsing puts the keys in one order.
  const serializeValues = (values: PostFormValues): string => JSON.stringify(v.parse(postFormValuesSchema, values));
  return serializeValues(first) === serializeValues(second);
}

/** The messages of `postFormSchema`. The presentation layer maps each to text. */
export type PostFormIssue =
  | 'photo_required'
  | 'too_many_photos'
  | 'dish_name_length'
  | 'cuisine_required'
  | 'rating_required'
  | 'venue_required'
  | 'venue_too_long'
  | 'city_required'
  | 'city_ambiguous'
  | 'city_too_long'
  | 'text_too_long'
  | 'ingredients_required'
  | 'too_many_ingredients'
  | 'ingredient_too_long'
  | 'steps_required'
  | 'too_many_steps'
  | 'step_too_long'
  | 'servings_out_of_range';

function checkRule<T>(isValid: (value: T) => boolean, issue: PostFormIssue): v.CheckAction<T, PostFormIssue> {
  return v.check(isValid, issue);
}

function parseServings(text: string): number | null {
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

const fields = postFormValuesSchema.entries;

const singleLineSchema = v.pipe(v.string(), v.transform(normalizeSingleLine));
const recipeLinesSchema = v.pipe(v.string(), v.transform(parseRecipeLines));

const fieldRulesSchema = v.object({
  photos: v.pipe(
    fields.photos,
    checkRule((photos) => photos.length >= limits.MIN_PHOTO_COUNT, 'photo_required'),
    checkRule((photos) => photos.length <= limits.MAX_PHOTO_COUNT, 'too_many_photos'),
  ),
  dishName: v.pipe(
    singleLineSchema,
    checkRule((name) => name.length >= limits.MIN_DISH_NAME_LENGTH, 'dish_name_length'),
    checkRule((name) => name.length <= limits.MAX_DISH_NAME_LENGTH, 'dish_name_length'),
  ),
  cuisine: v.pipe(fields.cuisine, v.picklist(CUISINE_KEYS, 'cuisine_required' satisfies PostFormIssue)),
  rating: v.pipe(fields.rating, v.number('rating_required' satisfies PostFormIssue)),
  placeType: fields.placeType,
  venueName: singleLineSchema,
  city: v.pipe(
    fields.city,
    checkRule((input) => !isCityAmbiguous(input), 'city_ambiguous'),
    v.transform((input) => resolveCity(input)),
    checkRule(({ cityKey }) => cityKey !== '', 'city_required'),
    checkRule(({ cityKey }) => cityKey.length <= limits.MAX_CITY_LENGTH, 'city_too_long'),
  ),
  text: v.pipe(
    fields.text,
    v.trim(),
    checkRule((text) => text.length <= limits.MAX_POST_TEXT_LENGTH, 'text_too_long'),
  ),
  ingredients: v.pipe(
    recipeLinesSchema,
    checkRule((lines) => lines.length <= limits.MAX_INGREDIENT_COUNT, 'too_many_ingredients'),
    checkRule((lines) => lines.every((line) => line.length <= limits.MAX_INGREDIENT_LENGTH), 'ingredient_too_long'),
  ),
  steps: v.pipe(
    recipeLinesSchema,
    checkRule((lines) => lines.length <= limits.MAX_STEP_COUNT, 'too_many_steps'),
    checkRule((lines) => lines.every((line) => line.length <= limits.MAX_STEP_LENGTH), 'step_too_long'),
  ),
  servings: v.pipe(
    singleLineSchema,
    v.transform(parseServings),
    checkRule((count) => count === null || (count >= MIN_SERVINGS && count <= MAX_SERVINGS), 'servings_out_of_range'),
  ),
});

export type ValidPostForm = v.InferOutput<typeof fieldRulesSchema>;

const VENUE_PATHS = [['placeType'], ['venueName']] as const;
const RECIPE_PATHS = [['ingredients'], ['steps'], ['servings']] as const;

/** Cleans and validates `PostFormValues`, for the form and again for publishing a stored draft. */
export const postFormSchema = v.pipe(
  fieldRulesSchema,
  v.forward(
    v.partialCheck(
      VENUE_PATHS,
      ({ placeType, venueName }) => placeType === 'home' || venueName !== '',
      'venue_required' satisfies PostFormIssue,
    ),
    ['venueName'],
  ),
  v.forward(
    v.partialCheck(
      VENUE_PATHS,
      ({ placeType, venueName }) => placeType === 'home' || venueName.length <= limits.MAX_VENUE_NAME_LENGTH,
      'venue_too_long' satisfies PostFormIssue,
    ),
    ['venueName'],
  ),
  v.forward(
    v.partialCheck(
      RECIPE_PATHS,
      (recipe) => isRecipeBlank(recipe) || recipe.ingredients.length > 0,
      'ingredients_required' satisfies PostFormIssue,
    ),
    ['ingredients'],
  ),
  v.forward(
    v.partialCheck(
      RECIPE_PATHS,
      (recipe) => isRecipeBlank(recipe) || recipe.steps.length > 0,
      'steps_required' satisfies PostFormIssue,
    ),
    ['steps'],
  ),
);

export function isRecipeBlank({ ingredients, steps, servings }: Recipe): boolean {
  return ingredients.length === 0 && steps.length === 0 && servings === null;
}
