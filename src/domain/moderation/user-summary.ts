import * as v from 'valibot';

export const userSummarySchema = v.object({ id: v.string(), displayName: v.string() });

/** Another user, as a row of the blocked or the suspended list. */
export type UserSummary = Readonly<v.InferOutput<typeof userSummarySchema>>;
