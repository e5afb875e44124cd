import type { MoodKey } from '../dishes/mood';
import { addDays, type LocalDate } from '../platform/local-date';
import { compareNewestFirst, type CookEntry } from './cook-entry';

const DAYS_PER_WEEK = 7;
const CHART_WEEK_COUNT = 8;
const TOP_DISH_COUNT = 3;

/** 1 is Monday and 7 is Sunday. */
export type IsoWeekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

export interface MoodShare {
  readonly mood: MoodKey;
  /** The mood's fraction of all entries, above 0 and at most 1. */
  readonly share: number;
}

export interface DishCookCount {
  readonly dishId: string;
  readonly cookCount: number;
}

export interface WeekCookCount {
  readonly weekStartDate: LocalDate;
  readonly cookCount: number;
}

export interface JournalStatistics {
  /** Largest first. */
  readonly moodShares: readonly MoodShare[];
  readonly topDishes: readonly DishCookCount[];
  readonly topWeekday: IsoWeekday | null;
}

interface EntryGroup<Key> {
  readonly key: Key;
  cookCount: number;
  newestEntry: CookEntry;
}

export function computeJournalStatistics(entries: readonly CookEntry[]): JournalStatistics {
  return {
    moodShares: computeMoodShares(entries),
    topDishes: rankGroups(entries, (entry) => entry.dishId)
      .slice(0, TOP_DISH_COUNT)
      .map(({ key, cookCount }) => ({ dishId: key, cookCount })),
    topWeekday: rankGroups(entries, (entry) => getIsoWeekday(entry.cookedOn))[0]?.key ?? null,
  };
}

export function computeMoodShares(entries: readonly CookEntry[]): MoodShare[] {
  const totalCount = countCooks(entries);
  return rankGroups(entries, (entry) => entry.mood).map(({ key, cookCount }) => ({
    mood: key,
    share: cookCount / totalCount,
  }));
}

/** Rounds by the largest remainder, so that the whole percentages add up to 100. */
export function roundToPercentages(moodShares: readonly MoodShare[]): { mood: MoodKey; percentage: number }[] {
  const roundDown = ({ share }: MoodShare): number => Math.floor(share * 100);
  const getRemainder = ({ share }: MoodShare): number => (share * 100) % 1;
  const missingPointCount = moodShares.reduce((pointCount, moodShare) => pointCount - roundDown(moodShare), 100);
  const roundedUpShares = [...moodShares]
    .sort((first, second) => getRemainder(second) - getRemainder(first))
    .slice(0, missingPointCount);
  return moodShares.map((moodShare) => ({
    mood: moodShare.mood,
    percentage: roundDown(moodShare) + (roundedUpShares.includes(moodShare) ? 1 : 0),
  }));
}

export function countCooks(entries: readonly CookEntry[]): number {
  return entries.filter((entry) => !entry.isDeleted).length;
}

/** Counts the entries of the 8 ISO weeks that end with the week of `currentDate`, oldest first. */
export function countCooksPerWeek(entries: readonly CookEntry[], currentDate: LocalDate): WeekCookCount[] {
  const currentWeekStartDate = addDays(currentDate, 1 - getIsoWeekday(currentDate));
  const firstWeekStartDate = addDays(currentWeekStartDate, -(CHART_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const recentEntries = entries.filter(({ cookedOn }) => cookedOn >= firstWeekStartDate);
  return Array.from({ length: CHART_WEEK_COUNT }, (_, weekIndex) => {
    const weekStartDate = addDays(firstWeekStartDate, weekIndex * DAYS_PER_WEEK);
    const weekEndDate = addDays(weekStartDate, DAYS_PER_WEEK - 1);
    const weekEntries = recentEntries.filter(({ cookedOn }) => cookedOn >= weekStartDate && cookedOn <= weekEndDate);
    return { weekStartDate, cookCount: countCooks(weekEntries) };
  });
}

function getIsoWeekday(date: LocalDate): IsoWeekday {
  // A date without a time is parsed as UTC, and getUTCDay returns 0 for Sunday.
  return (new Date(date).getUTCDay() || DAYS_PER_WEEK) as IsoWeekday;
}

/** Groups the entries that are not deleted, largest group first. The group with the newest entry wins a tie. */
function rankGroups<Key>(entries: readonly CookEntry[], getKey: (entry: CookEntry) => Key): EntryGroup<Key>[] {
  const groups = new Map<Key, EntryGroup<Key>>();
  for (const entry of entries) {
    if (entry.isDeleted) continue;
    const key = getKey(entry);
    const group = groups.get(key);
    if (group) {
      group.cookCount += 1;
      if (compareNewestFirst(entry, group.newestEntry) < 0) group.newestEntry = entry;
    } else {
      groups.set(key, { key, cookCount: 1, newestEntry: entry });
    }
  }
  return [...groups.values()].sort(
    (first, second) => second.cookCount - first.cookCount || compareNewestFirst(first.newestEntry, second.newestEntry),
  );
}
