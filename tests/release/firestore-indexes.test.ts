import { buildAuthorSelector, buildFeedSelector, type PostSelector } from '@domain/posts/feed-filter';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/backend/project-paths';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findQueryShapes, type IndexField, type QueryShape } from './support/query-shapes';

// The emulator answers every query. Production refuses one that no index serves.

const formatFields = (fields: readonly IndexField[]) =>
  fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join();

function hasIndex({ equalityFields, sortFields, isCollectionGroup, collectionName }: QueryShape): boolean {
  const queryScope = isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const isOnCollection = (entry: { collectionGroup: string }) =>
    collectionName === null || entry.collectionGroup === collectionName;
  const fieldPaths = [...equalityFields, ...sortFields.map((field) => field.fieldPath)];

  // Single-field indexes serve one field, or equality filters alone. An override replaces the automatic ones.
  if (sortFields.length === 0 || fieldPaths.length === 1) {
    return fieldPaths.every((fieldPath) => {
      const override = fieldOverrides.filter(isOnCollection).find((entry) => entry.fieldPath === fieldPath);
      return override ? override.indexes.some((index) => index.queryScope === queryScope) : !isCollectionGroup;
    });
  }
  return indexes
    .filter(isOnCollection)
    .some(
      (index) =>
        index.queryScope === queryScope &&
        index.fields.slice(0, equalityFields.length).every((field) => equalityFields.includes(field.fieldPath)) &&
        formatFields(index.fields.slice(equalityFields.length)) === formatFields(sortFields),
    );
}

function readSources(directory: string): Map<string, string> {
  const root = path.join(PROJECT_DIRECTORY, directory);
  const filePaths = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => filePath.endsWith('.ts') && !filePath.includes('__'),
  );
  return new Map(filePaths.map((filePath) => [filePath, readFileSync(path.join(root, filePath), 'utf8')]));
}

const appSources = readSources('src/infrastructure');
// Its filters come from a PostSelector, so the source shows only its collection and order.
const SELECTOR_QUERY_PATH = path.join('posts', 'post-query.ts');
const [selectorQuery] = findQueryShapes([appSources.get(SELECTOR_QUERY_PATH)!]);
appSources.delete(SELECTOR_QUERY_PATH);

const CITY_FILTERS = [
  null,
  { city: 'Рим', cityKey: 'рим', cityGeoId: null },
  { city: 'София', cityKey: 'софия', cityGeoId: 727011 },
];
const POST_SELECTORS: PostSelector[] = [
  ...CITY_FILTERS.map((city) => buildFeedSelector({ city, cuisine: null })),
  ...CITY_FILTERS.map((city) => buildFeedSelector({ city, cuisine: 'italian' })),
  buildAuthorSelector('user-a'),
];

it.each(POST_SELECTORS.flat())('has an index for the posts with %j', (fieldValues) => {
  expect(hasIndex({ ...selectorQuery!, equalityFields: Object.keys(fieldValues) })).toBe(true);
});

it.each([
  ['the app', appSources],
  ['the functions', readSources('functions/src')],
])('has an index for every other query of %s', (_name, sources) => {
  const shapes = findQueryShapes([...sources.values()]);

  expect(shapes).not.toEqual([]);
  expect(shapes.filter((shape) => !hasIndex(shape))).toEqual([]);
});

it.each([
  "query(collection(firestore, 'posts'), where('rating', '==', 5), orderBy('createdAt', 'desc'))",
  "query(collection(firestore, 'posts'), where('authorId', '==', id), orderBy('createdAt'))",
  "firestore.collection('posts').orderBy('updatedAt')",
  "firestore.collectionGroup('swipes').where('userId', '==', id)",
  "function queryOpen() { return firestore.collection('reports').where('status', '==', 'open'); } queryOpen().where('reason', '!=', 'spam')",
])('finds no index for %s', (source) => {
  expect(findQueryShapes([source]).filter((shape) => !hasIndex(shape))).toHaveLength(1);
});
