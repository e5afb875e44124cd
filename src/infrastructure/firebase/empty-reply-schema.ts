import * as v from 'valibot';

/** For a callable that returns nothing. */
export const emptyReplySchema = v.pipe(
  v.unknown(),
  v.transform(() => undefined),
);
