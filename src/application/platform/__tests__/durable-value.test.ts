import { createMemoryStorage } from '@application/__fixtures__/memory-storage';
import { failWith, succeed } from '@core/result';
import * as v from 'valibot';
import { createDurableValue } from '../durable-value';

function createNoteValue(storedJson?: string) {
  const storage = createMemoryStorage();
  if (storedJson !== undefined) storage.values.set('note', storedJson);
  return { storage, note: createDurableValue({ storage, key: 'note', schema: v.string() }) };
}

it('stores the value with its format version', async () => {
  const { storage, note } = createNoteValue();

  await note.write('боб');

  expect(storage.values.get('note')).toBe('{"version":1,"state":"боб"}');
});

it('applies unawaited writes in call order', async () => {
  const { note } = createNoteValue();

  void note.write('first');
  void note.write(null);
  void note.write('last');

  expect(await note.read()).toEqual(succeed('last'));
});

it('reports a failed write', async () => {
  const { storage, note } = createNoteValue();
  storage.isWriteFailing = true;

  expect(await note.write('боб')).toEqual(failWith('storage_failed'));
});

it.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['a later format version', '{"version":2,"state":"боб"}'],
  ['another shape', '{"version":1,"state":42}'],
])('never overwrites %s', async (_description, storedJson) => {
  const { storage, note } = createNoteValue(storedJson);

  expect(await note.write('new')).toEqual(failWith('storage_unreadable'));
  expect(storage.values.get('note')).toBe(storedJson);
});
