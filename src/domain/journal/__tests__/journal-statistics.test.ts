import { toLocalDate } from '../../platform/local-date';
import { buildCookEntries, buildCookEntry } from '../__fixtures__/cook-entries';
import {
  computeJournalStatistics,
  computeMoodShares,
  countCooksPerWeek,
  roundToPercentages,
} from '../journal-statistics';

const buildEntriesOn = (...dates: string[]) => dates.map((cookedOn) => buildCookEntry({ cookedOn }));

describe('computeJournalStatistics', () => {
  it('has no values for a journal of tombstones', () => {
    expect(computeJournalStatistics([buildCookEntry({ isDeleted: true })])).toEqual({
      moodShares: [],
      topDishes: [],
      topWeekday: null,
    });
  });

  it('lists the mood shares, largest first', () => {
    expect(computeJournalStatistics(buildCookEntries({ fancy: 1, comfort: 3 })).moodShares).toEqual([
      { mood: 'comfort', share: 0.75 },
      { mood: 'fancy', share: 0.25 },
    ]);
  });

  it('lists the three most cooked dishes, the more recent first in a tie', () => {
    const entries = [
      buildCookEntry({ dishId: 'sushi', cookedOn: '2027-01-02' }),
      buildCookEntry({ dishId: 'ramen', cookedOn: '2027-01-03' }),
      buildCookEntry({ dishId: 'musaka', cookedOn: '2027-01-04' }),
      buildCookEntry({ dishId: 'banitsa', cookedOn: '2027-01-01' }),
      buildCookEntry({ dishId: 'banitsa', cookedOn: '2027-01-01' }),
    ];

    expect(computeJournalStatistics(entries).topDishes).toEqual([
      { dishId: 'banitsa', cookCount: 2 },
      { dishId: 'musaka', cookCount: 1 },
      { dishId: 'ramen', cookCount: 1 },
    ]);
  });

  it('returns Sunday as weekday 7 for two Sundays and a Monday', () => {
    expect(computeJournalStatistics(buildEntriesOn('2026-12-27', '2027-01-03', '2027-01-04')).topWeekday).toBe(7);
  });
});

it.each([
  [{ comfort: 3, fancy: 3, honest: 2 }, [38, 37, 25]],
  [{ comfort: 2, fancy: 2, honest: 2 }, [34, 33, 33]],
  [{ comfort: 71, fancy: 29 }, [71, 29]],
])('rounds the shares of %j to %j, which add up to 100', (countsByMood, expectedPercentages) => {
  const moodShares = computeMoodShares(buildCookEntries(countsByMood));

  expect(roundToPercentages(moodShares).map(({ percentage }) => percentage)).toEqual(expectedPercentages);
});

describe('countCooksPerWeek', () => {
  it('counts from Monday to Sunday and leaves out older weeks', () => {
    const entries = buildEntriesOn('2026-11-15', '2026-11-16', '2027-01-03', '2027-01-04', '2027-01-10');

    expect(countCooksPerWeek(entries, '2027-01-10').map((week) => week.cookCount)).toEqual([1, 0, 0, 0, 0, 0, 1, 2]);
  });

  it('does not count a tombstone', () => {
    const entries = [buildCookEntry({ cookedOn: '2027-01-04', isDeleted: true })];

    expect(countCooksPerWeek(entries, '2027-01-04').at(-1)?.cookCount).toBe(0);
  });

  it.each([
    ['New Year', '2027-01-13', '11-23 11-30 12-07 12-14 12-21 12-28 01-04 01-11'],
    ['the spring clock change', '2027-04-07', '02-15 02-22 03-01 03-08 03-15 03-22 03-29 04-05'],
    ['the autumn clock change', '2026-11-08', '09-14 09-21 09-28 10-05 10-12 10-19 10-26 11-02'],
  ])('returns 8 consecutive Mondays across %s', (_description, currentDate, expectedMondays) => {
    const mondays = countCooksPerWeek([], currentDate).map((week) => week.weekStartDate.slice('YYYY-'.length));

    expect(mondays.join(' ')).toBe(expectedMondays);
  });

  it('puts 00:30 on 2027-01-04 in Sofia, still Sunday in UTC, in the first week of 2027', () => {
    const date = toLocalDate(Date.parse('2027-01-04T00:30:00+02:00'));

    expect(countCooksPerWeek(buildEntriesOn(date), date).at(-1)).toEqual({ weekStartDate: '2027-01-04', cookCount: 1 });
  });
});
