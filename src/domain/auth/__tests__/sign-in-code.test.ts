import { normalizeSignInCode } from '../sign-in-code';

it.each([
  ['123 456', '123456'],
  [' 012-345\n', '012345'],
  ['123456 е кодът ти за вход в Хапка. Важи 10 минути.', '123456'],
  ['12', '12'],
  ['код', ''],
])('normalizes %j to %j', (input, expected) => {
  expect(normalizeSignInCode(input)).toBe(expected);
});
