import { extractCodeDigits } from '../extract-code-digits';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a code pasted with a space', '', '123 456', '123456'],
  ['a code pasted after other digits', '99', '99123456', '123456'],
  ['a pasted message with another number', '', 'Важи 10 минути: 123456', '123456'],
])('handles %s', (_description, previousDigits, text, expectedDigits) => {
  expect(extractCodeDigits(text, previousDigits, 6)).toBe(expectedDigits);
});
