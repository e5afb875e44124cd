import * as v from 'valibot';
import { MOOD_KEYS } from '../dishes/mood';
import { SESSION_STATUSES } from './session';
import type { SessionRecord } from './session-record';

const moodFilterSchema = v.nullable(v.picklist(MOOD_KEYS));

export const sessionSchema = v.object({
  id: v.string(),
  code: v.string(),
  hostId: v.string(),
  hostName: v.string(),
  guestId: v.nullable(v.string()),
  guestName: v.nullable(v.string()),
  moodFilter: moodFilterSchema,
  dishIds: v.array(v.string()),
  deckSeed: v.number(),
  status: v.picklist(SESSION_STATUSES),
  matchedDishId: v.nullable(v.string()),
  leftByUserId: v.nullable(v.string()),
  createdAt: v.number(),
  expiresAt: v.number(),
});

export const likeSchema = v.object({ userId: v.string(), dishId: v.string(), liked: v.boolean(), at: v.number() });

const presenceSchema = v.object({ userId: v.string(), lastSeenAt: v.number(), swipeCount: v.number() });

export const sessionRecordSchema: v.GenericSchema<unknown, SessionRecord> = v.object({
  userId: v.string(),
  session: sessionSchema,
  likes: v.array(likeSchema),
  ownPresence: presenceSchema,
  partnerPresence: v.nullable(presenceSchema),
  serverTimeReceivedAt: v.number(),
  swipes: v.array(v.object({ dishId: v.string(), liked: v.boolean(), isSent: v.boolean() })),
  dismissedDishIds: v.array(v.string()),
  previousDecision: v.nullable(
    v.object({
      kind: v.picklist(['match', 'compromise']),
      dishIds: v.array(v.string()),
      partnerName: v.string(),
      moodFilter: moodFilterSchema,
    }),
  ),
});
