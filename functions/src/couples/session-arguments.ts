import * as v from 'valibot';

import { MAX_SESSION_DISH_COUNT } from '@domain/couples/session';
import { MAX_DISH_ID_LENGTH } from '@domain/dishes/dish-id';

import { documentIdSchema } from '../shared/document-id-schema';

/** Not checked against the catalogue: the phones may run a newer version than the server. */
export const dishIdsSchema = v.pipe(
  v.array(v.pipe(documentIdSchema, v.maxLength(MAX_DISH_ID_LENGTH))),
  v.maxLength(MAX_SESSION_DISH_COUNT),
  v.transform((dishIds) => [...new Set(dishIds)]),
);

export const sessionIdArgumentsSchema = v.object({ sessionId: documentIdSchema });
