import { addDays, countDaysBetween, type LocalDate } from '@domain/platform/local-date';
import { getDish } from './catalogue/dishes';
import type { Dish } from './dish';

const HOLIDAY_NOTICE_DAY_COUNT = 3;
/** From 1900 to 2099. */
const JULIAN_CALENDAR_LAG_DAY_COUNT = 13;

export const HOLIDAY_KEYS = [
  'nikulden',
  'christmas_eve',
  'christmas',
  'new_year',
  'sirni_zagovezni',
  'palm_sunday',
  'easter',
  'gergyovden',
] as const;

export type HolidayKey = (typeof HOLIDAY_KEYS)[number];

interface HolidayDefinition {
  readonly getDate: (year: number) => LocalDate;
  readonly dishIds: readonly string[];
}

const HOLIDAYS: Readonly<Record<HolidayKey, HolidayDefinition>> = {
  nikulden: {
    getDate: (year) => `${year}-12-06`,
    dishIds: ['palnen-sharan', 'ribena-chorba', 'skumriya-plakiya', 'postna-pitka'],
  },
  christmas_eve: {
    getDate: (year) => `${year}-12-24`,
    dishIds: ['postna-pitka', 'postni-sarmi', 'chushki-s-bob', 'bob-chorba', 'pecheni-chushki', 'tikvenik', 'oshav'],
  },
  christmas: {
    getDate: (year) => `${year}-12-25`,
    dishIds: ['svinsko-s-kiselo-zele', 'kapama', 'zelevi-sarmi', 'puyka-s-kesteni'],
  },
  new_year: {
    getDate: (year) => `${year}-01-01`,
    dishIds: ['banitsa', 'puyka-s-kesteni', 'lukanka', 'snezhanka', 'baklava'],
  },
  sirni_zagovezni: {
    getDate: (year) => addDays(getOrthodoxEasterDate(year), -49),
    dishIds: ['banitsa', 'byala-halva', 'sirene-po-shopski', 'yaytsa-po-panagyurski'],
  },
  palm_sunday: {
    getDate: (year) => addDays(getOrthodoxEasterDate(year), -7),
    dishIds: ['pastarva', 'skumriya-plakiya', 'ribena-chorba', 'spanak-s-oriz'],
  },
  easter: { getDate: getOrthodoxEasterDate, dishIds: ['kozunak', 'pecheno-agneshko', 'zelena-salata', 'drob-sarma'] },
  gergyovden: {
    getDate: (year) => `${year}-05-06`,
    dishIds: ['pecheno-agneshko', 'drob-sarma', 'kurban-chorba', 'zelena-salata'],
  },
};

export interface UpcomingHoliday {
  readonly holiday: HolidayKey;
  readonly remainingDayCount: number;
}

/** Returns the holidays from `currentDate` to three days after it, the nearest first. */
export function findUpcomingHolidays(currentDate: LocalDate): UpcomingHoliday[] {
  // The period crosses into another year only on 29 to 31 December, when just New Year lies in it.
  const year = Number.parseInt(addDays(currentDate, HOLIDAY_NOTICE_DAY_COUNT), 10);
  return HOLIDAY_KEYS.map((holiday) => ({
    holiday,
    remainingDayCount: countDaysBetween(currentDate, HOLIDAYS[holiday].getDate(year)),
  }))
    .filter(({ remainingDayCount }) => remainingDayCount >= 0 && remainingDayCount <= HOLIDAY_NOTICE_DAY_COUNT)
    .sort((first, second) => first.remainingDayCount - second.remainingDayCount);
}

export function getHolidayDishes(holiday: HolidayKey): Dish[] {
  return HOLIDAYS[holiday].dishIds.map(getDish);
}

/** Meeus's algorithm for the Julian calendar, converted to the Gregorian one. */
export function getOrthodoxEasterDate(year: number): LocalDate {
  const daysToFullMoon = (19 * (year % 19) + 15) % 30;
  const daysToSunday = (2 * (year % 4) + 4 * (year % 7) - daysToFullMoon + 34) % 7;
  return addDays(`${year}-03-22`, daysToFullMoon + daysToSunday + JULIAN_CALENDAR_LAG_DAY_COUNT);
}
