import * as v from 'valibot';

/** Strict, so that a call which names another account is refused instead of acting on the caller's own. */
export const noArgumentsSchema = v.nullish(v.strictObject({}));
