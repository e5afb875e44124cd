import { normalizeSingleLine } from '@core/single-line';
import * as v from 'valibot';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

/** A profile. It holds no sign-in address: only Firebase Auth does. */
export interface User {
  readonly id: string;
  /** The only field that the user can change. */
  readonly displayName: string;
  readonly isModerator: boolean;
  /** A suspended user cannot publish, edit or report posts. */
  readonly isSuspended: boolean;
  /** Server time in ms. */
  readonly createdAt: number;
}

export const displayNameSchema = v.pipe(
  v.string(),
  v.transform(normalizeSingleLine),
  v.minLength(MIN_DISPLAY_NAME_LENGTH),
  v.maxLength(MAX_DISPLAY_NAME_LENGTH),
);
