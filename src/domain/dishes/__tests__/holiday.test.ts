import { filterDishesByDiet } from '../diet';
import { findUpcomingHolidays, getHolidayDishes, getOrthodoxEasterDate, HOLIDAY_KEYS } from '../holiday';

it.each([
  [2027, '2027-05-02'],
  [2028, '2028-04-16'],
  [2029, '2029-04-08'],
])('puts Orthodox Easter %i on %s', (year, expectedDate) => {
  expect(getOrthodoxEasterDate(year)).toBe(expectedDate);
});

it.each([
  ['sirni_zagovezni', '2027-03-14'],
  ['palm_sunday', '2027-04-25'],
  ['easter', '2027-05-02'],
  ['gergyovden', '2027-05-06'],
  ['nikulden', '2027-12-06'],
  ['christmas_eve', '2027-12-24'],
  ['christmas', '2027-12-25'],
  ['new_year', '2028-01-01'],
])('puts %s on %s', (holiday, date) => {
  expect(findUpcomingHolidays(date)[0]).toEqual({ holiday, remainingDayCount: 0 });
});

it('announces a holiday three days before it, across the end of a year too', () => {
  expect(findUpcomingHolidays('2027-12-29')).toEqual([{ holiday: 'new_year', remainingDayCount: 3 }]);
});

it.each(['2027-12-02', '2027-12-07'])('announces nothing on %s, just outside the days of Никулден', (date) => {
  expect(findUpcomingHolidays(date)).toEqual([]);
});

it('lists overlapping holidays nearest first', () => {
  expect(findUpcomingHolidays('2027-12-22').map(({ holiday }) => holiday)).toEqual(['christmas_eve', 'christmas']);
});

it.each(HOLIDAY_KEYS)('has at least three active dishes for %s', (holiday) => {
  expect(getHolidayDishes(holiday).filter((dish) => dish.active).length).toBeGreaterThanOrEqual(3);
});

it('lists only fasting dishes for Бъдни вечер', () => {
  const dishes = getHolidayDishes('christmas_eve');

  expect(filterDishesByDiet(dishes, ['fasting'])).toEqual(dishes);
});
