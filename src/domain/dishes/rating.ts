/** The scale of a journal entry's and a post's rating, in whole stars. */
export const MIN_RATING = 1;
export const MAX_RATING = 5;
