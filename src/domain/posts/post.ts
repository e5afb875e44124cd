import type { CuisineKey } from '../dishes/cuisine';
import type { Recipe } from '../dishes/recipe';

export const MIN_DISH_NAME_LENGTH = 2;
export const MAX_DISH_NAME_LENGTH = 60;
export const MAX_VENUE_NAME_LENGTH = 80;
export const MAX_CITY_LENGTH = 80;
export const MAX_POST_TEXT_LENGTH = 1000;

export const MIN_PHOTO_COUNT = 1;
export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_PHOTO_FILE_ID_LENGTH = 256;
export const MAX_PHOTO_URL_LENGTH = 2000;

export const MAX_INGREDIENT_COUNT = 40;
export const MAX_INGREDIENT_LENGTH = 120;
export const MAX_STEP_COUNT = 30;
export const MAX_STEP_LENGTH = 500;

export const PLACE_TYPES = ['venue', 'home'] as const;
export const POST_STATUSES = ['visible', 'hidden'] as const;
export const HIDDEN_REASONS = ['reports', 'moderator'] as const;

export type PlaceType = (typeof PLACE_TYPES)[number];
type PostStatus = (typeof POST_STATUSES)[number];
export type HiddenReason = (typeof HIDDEN_REASONS)[number];

export interface PhotoRef {
  readonly fileId: string;
  readonly url: string;
  readonly width: number;
  readonly height: number;
}

/** The fields of a post that its author chooses. */
export interface PostContent {
  readonly dishName: string;
  readonly cuisine: CuisineKey;
  readonly rating: number;
  readonly placeType: PlaceType;
  /** Required for `venue`, null for `home`. */
  readonly venueName: string | null;
  readonly city: string;
  /** `city`, trimmed and lower-cased. */
  readonly cityKey: string;
  /** The GeoNames id, or null for a city entered as free text. */
  readonly cityGeoId: number | null;
  readonly text: string;
  /** The first photo is the cover. */
  readonly photos: readonly PhotoRef[];
  /** Each ingredient and step is one non-empty line. */
  readonly recipe: Recipe | null;
}

/** The fields of a post that only the server changes. */
export interface PostModerationState {
  readonly status: PostStatus;
  /** Null while the post is visible. */
  readonly hiddenReason: HiddenReason | null;
  /** The number of open reports. */
  readonly reportCount: number;
}

export interface Post extends PostContent, PostModerationState {
  readonly id: string;
  readonly authorId: string;
  readonly authorName: string;
  /** Server time in ms. */
  readonly createdAt: number;
  /** Server time in ms of the author's latest write. */
  readonly updatedAt: number;
}

/** The state of a new or restored post. The rules accept no other on create. */
export const INITIAL_MODERATION_STATE: PostModerationState = { status: 'visible', hiddenReason: null, reportCount: 0 };
