import type { ResolvedCity } from '../cities/city';
import type { CuisineKey } from '../dishes/cuisine';
import type { Post } from './post';

export interface FeedFilter {
  readonly city: ResolvedCity | null;
  readonly cuisine: CuisineKey | null;
}

export const EMPTY_FEED_FILTER: FeedFilter = { city: null, cuisine: null };

type FilterFieldName = 'status' | 'hiddenReason' | 'authorId' | 'cuisine' | 'cityKey' | 'cityGeoId';

/** A post is selected when it has all the field values of at least one element. */
export type PostSelector = readonly Partial<Pick<Post, FilterFieldName>>[];

export function isFeedFilterEmpty({ city, cuisine }: FeedFilter): boolean {
  return city === null && cuisine === null;
}

export function buildFeedSelector({ city, cuisine }: FeedFilter): PostSelector {
  const commonValues = { status: 'visible', ...(cuisine && { cuisine }) } as const;
  if (city === null) return [commonValues];
  const { cityKey, cityGeoId } = city;
  if (cityGeoId === null) return [{ ...commonValues, cityKey }];
  return [
    { ...commonValues, cityGeoId },
    { ...commonValues, cityGeoId: null, cityKey },
  ];
}

export function buildAuthorSelector(authorId: string): PostSelector {
  return [{ authorId }];
}

/** Decides on the phone what the query for `selector` decides on the server. */
export function matchesSelector(post: Post, selector: PostSelector): boolean {
  return selector.some((fieldValues) =>
    Object.entries(fieldValues).every(([fieldName, value]) => post[fieldName as FilterFieldName] === value),
  );
}
