import { describeError } from '../describe-error';

it.each([
  [1, '1 секунда'],
  [21, '21 секунди'],
  [61, '2 минути'],
  [7_000, '2 часа'],
])('rounds a delay of %i s up to „%s“', (retryAfterSeconds, expectedDelay) => {
  expect(describeError({ code: 'rate_limited', retryAfterSeconds })).toBe(
    `Твърде много опити. Опитай пак след ${expectedDelay}.`,
  );
});
