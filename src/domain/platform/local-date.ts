/** A calendar date in the phone's time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

const MS_PER_DAY = 86_400_000;

export function toLocalDate(time: Date | number): LocalDate {
  const date = new Date(time);
  return formatUtcDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Returns local noon, which exists on every date, also when the clocks change. */
export function parseLocalDate(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

// Date.parse reads a date without a time as UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

function formatUtcDate(timeMs: number): LocalDate {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
