import { parseAddress } from '../address';

it('trims and lower-cases an e-mail address', () => {
  expect(parseAddress(' Mira@Example.TEST ')).toEqual({ kind: 'email', value: 'mira@example.test' });
});

it.each([
  '0888 123 456',
  '00359888123456',
  '+359 (0)888 123 456',
  '088-812-3456',
  '359888123456',
  '\u202a+359 888 123 456\u202c',
])('converts %j to E.164', (input) => {
  expect(parseAddress(input)).toEqual({ kind: 'phone', value: '+359888123456', country: 'BG' });
});

it('names a landline as the cause', () => {
  expect(() => parseAddress('02 981 2345')).toThrow(
    expect.objectContaining({ details: { reason: 'invalid_address', cause: 'landline' } }),
  );
});

it.each([
  ['an empty string', ''],
  ['a word', 'mira'],
  ['a domain without a dot', 'mira@example'],
  ['two e-mail addresses', 'mira@example.test,georgi@example.test'],
  ['an e-mail address with a second line', 'mira@example.test\nBcc: georgi@example.test'],
  ['an e-mail address of 255 characters', `${'a'.repeat(242)}@example.test`],
  ['a number that is too short', '0888 123'],
  ['a premium-rate number', '090 123 456'],
  ['a number inside text', 'тел. 0888 123 456'],
])('refuses %s as malformed', (_case, input) => {
  expect(() => parseAddress(input)).toThrow(
    expect.objectContaining({ details: { reason: 'invalid_address', cause: 'malformed' } }),
  );
});
