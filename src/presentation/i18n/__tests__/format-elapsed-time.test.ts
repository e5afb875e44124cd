import { formatElapsedTime } from '../format-elapsed-time';

it.each([
  ['2027-01-10T12:05', 'току-що'],
  ['2027-01-10T11:59:01', 'току-що'],
  ['2027-01-10T11:59', 'преди 1 минута'],
  ['2027-01-10T11:39', 'преди 21 минути'],
  ['2027-01-10T10:00', 'преди 2 часа'],
  ['2027-01-09T12:00', 'преди 1 ден'],
  ['2027-01-03T12:00', '3.01.2027 г.'],
])('describes %s at noon on 2027-01-10 as %s', (time, expectedText) => {
  expect(formatElapsedTime(Date.parse(time), Date.parse('2027-01-10T12:00'))).toBe(expectedText);
});
