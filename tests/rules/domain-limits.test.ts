import type { DocumentData } from 'firebase/firestore';

import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '@domain/auth/user';
import { MAX_SESSION_DISH_COUNT } from '@domain/couples/session';
import { CUISINE_KEYS } from '@domain/dishes/cuisine';
import { MAX_DISH_ID_LENGTH } from '@domain/dishes/dish-id';
import { MOOD_KEYS } from '@domain/dishes/mood';
import { MAX_RATING, MIN_RATING } from '@domain/dishes/rating';
import { MAX_SERVINGS, MIN_SERVINGS } from '@domain/dishes/recipe';
import { MAX_NOTE_LENGTH } from '@domain/journal/cook-entry';
import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from '@domain/moderation/report';
import * as post from '@domain/posts/post';

import {
  buildBlock,
  buildCookEntry,
  buildHeartbeat,
  buildPhoto,
  buildPost,
  buildRecipe,
  buildReport,
  PHOTO_URL_PREFIX,
  POST_PATH,
} from './support/documents';
import { RULES_SOURCE, setUpRulesEnvironment } from './support/rules-environment';

const rules = setUpRulesEnvironment('demo-rules-domain-limits');

const WRITE_FIELDS_BY_SUBJECT = {
  profile: (fields: DocumentData) => rules.updateAs('owner', 'users/owner', fields),
  block: (fields: DocumentData) => rules.setAs('owner', 'users/owner/blockedUsers/partner', buildBlock(fields)),
  entry: (fields: DocumentData) => rules.setAs('owner', 'users/owner/cookEntries/entry', buildCookEntry(fields)),
  heartbeat: (fields: DocumentData) => rules.setAs('owner', 'sessions/session/presence/owner', buildHeartbeat(fields)),
  report: (fields: DocumentData) => rules.setAs('owner', 'reports/partner-post_owner', buildReport(fields)),
  post: (fields: DocumentData) => rules.setAs('owner', POST_PATH, buildPost(fields)),
  photo: (fields: DocumentData) => rules.setAs('owner', POST_PATH, buildPost({ photos: [buildPhoto(fields)] })),
  recipe: (fields: DocumentData) => rules.setAs('owner', POST_PATH, buildPost({ recipe: buildRecipe(fields) })),
};

const buildNumber = (value: number) => value;
const buildText = (length: number) => 'я'.repeat(length);
const buildUrl = (length: number) => PHOTO_URL_PREFIX.padEnd(length, 'a');
const buildPhotos = (count: number) => Array(count).fill(buildPhoto());
const buildLines = (count: number) => Array(count).fill('сол');
const buildSingleLine = (length: number) => [buildText(length)];

type Limit = [
  subject: keyof typeof WRITE_FIELDS_BY_SUBJECT,
  fieldName: string,
  min: number | null,
  max: number,
  buildValue: (size: number) => unknown,
];

const LIMITS: Limit[] = [
  ['profile', 'displayName', MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH, buildText],
  ['block', 'displayName', MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH, buildText],
  ['entry', 'dishId', 1, MAX_DISH_ID_LENGTH, buildText],
  ['entry', 'note', null, MAX_NOTE_LENGTH, buildText],
  ['entry', 'rating', MIN_RATING, MAX_RATING, buildNumber],
  ['heartbeat', 'swipeCount', 0, MAX_SESSION_DISH_COUNT, buildNumber],
  ['report', 'comment', null, MAX_REPORT_COMMENT_LENGTH, buildText],
  ['post', 'dishName', post.MIN_DISH_NAME_LENGTH, post.MAX_DISH_NAME_LENGTH, buildText],
  ['post', 'rating', MIN_RATING, MAX_RATING, buildNumber],
  ['post', 'venueName', 1, post.MAX_VENUE_NAME_LENGTH, buildText],
  ['post', 'city', 1, post.MAX_CITY_LENGTH, buildText],
  ['post', 'cityKey', 1, post.MAX_CITY_LENGTH, buildText],
  ['post', 'text', null, post.MAX_POST_TEXT_LENGTH, buildText],
  ['post', 'photos', post.MIN_PHOTO_COUNT, post.MAX_PHOTO_COUNT, buildPhotos],
  ['photo', 'fileId', 1, post.MAX_PHOTO_FILE_ID_LENGTH, buildText],
  ['photo', 'url', null, post.MAX_PHOTO_URL_LENGTH, buildUrl],
  ['photo', 'width', 1, post.MAX_PHOTO_EDGE_PX, buildNumber],
  ['photo', 'height', 1, post.MAX_PHOTO_EDGE_PX, buildNumber],
  ['recipe', 'ingredients', null, post.MAX_INGREDIENT_COUNT, buildLines],
  ['recipe', 'ingredients', 1, post.MAX_INGREDIENT_LENGTH, buildSingleLine],
  ['recipe', 'steps', null, post.MAX_STEP_COUNT, buildLines],
  ['recipe', 'steps', 1, post.MAX_STEP_LENGTH, buildSingleLine],
  ['recipe', 'servings', MIN_SERVINGS, MAX_SERVINGS, buildNumber],
];

describe.each(LIMITS)('%s.%s', (subject, fieldName, min, max, buildValue) => {
  const cases = [
    { size: max, expected: 'allowed' },
    { size: max + 1, expected: 'denied' },
  ];
  if (min !== null) cases.push({ size: min, expected: 'allowed' }, { size: min - 1, expected: 'denied' });

  it.each(cases)('of size $size is $expected', async ({ size, expected }) => {
    expect(await WRITE_FIELDS_BY_SUBJECT[subject]({ [fieldName]: buildValue(size) })).toBe(expected);
  });
});

describe('a key list in the rules', () => {
  it.each([
    ['entry.mood', MOOD_KEYS],
    ['post.cuisine', CUISINE_KEYS],
    ['post.placeType', post.PLACE_TYPES],
    ['report.reason', REPORT_REASONS],
  ])("for %s equals the domain's", (expression, expectedKeys) => {
    const listSource = new RegExp(`${expression} in \\[([^\\]]+)\\]`).exec(RULES_SOURCE)?.[1];

    expect(listSource?.match(/\w+/g)).toEqual(expectedKeys);
  });
});
