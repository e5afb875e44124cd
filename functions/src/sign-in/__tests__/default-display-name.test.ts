import * as v from 'valibot';

import { displayNameSchema } from '@domain/auth/user';

import { DEFAULT_DISPLAY_NAMES } from '../default-display-name';

it('has only valid display names', () => {
  expect(DEFAULT_DISPLAY_NAMES.filter((name) => !v.is(displayNameSchema, name))).toEqual([]);
});
