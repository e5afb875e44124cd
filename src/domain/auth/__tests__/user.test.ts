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

  it('measures the length after trimming', () => {
    expect(v.is(displayNameSchema, '  я  ')).toBe(false);
  });
});
