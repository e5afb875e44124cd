import * as v from 'valibot';

import { displayNameSchema } from '../user';

describe('displayNameSchema', () => {
  it('trims the name and collapses its white space', () => {
    expect(v.parse(displayNameSchema, '  Мира \t\n Петрова ')).toBe('Мира Петрова');
  });

  it.each([2, 30])('accepts %i characters', (length) => {
    expect(v.is(displayNameSchema, 'я'.repeat(length))).toBe(true);
  });

  it.each([1, 31])('rejects %i characters', (length) => {
    expect(v.is(displayNameSchema, 'я'.repeat(length))).toBe(false);
  });

  it.each(['\u200b\u200b', '\u2800\u2800'])('rejects the invisible name %j', (name) => {
    expect(v.is(displayNameSchema, name)).toBe(false);
  });

  it('removes the direction marks of a name that was copied from the contacts', () => {
    expect(v.parse(displayNameSchema, '\u202aМира\u202c')).toBe('Мира');
  });

  it('measures the length after trimming', () => {
    expect(v.is(displayNameSchema, '  я  ')).toBe(false);
  });
});
