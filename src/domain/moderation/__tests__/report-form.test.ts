import * as v from 'valibot';
import { reportContentSchema } from '../report-form';

it('turns a blank comment into null', () => {
  expect(v.parse(reportContentSchema, { reason: 'spam', comment: ' \n' })).toEqual({ reason: 'spam', comment: null });
});

it.each([
  [500, true],
  [501, false],
])('validates a comment of %i characters as %s', (length, isValid) => {
  expect(v.is(reportContentSchema, { reason: 'spam', comment: 'я'.repeat(length) })).toBe(isValid);
});
