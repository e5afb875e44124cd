import { format } from 'date-fns/format';
import { formatCount } from './format-count';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

/** Relative for a week, then the date. A time after `currentTimeMs` counts as now, since a phone's clock can lag. */
export function formatElapsedTime(timeMs: number, currentTimeMs: number): string {
  const minutes = Math.floor((currentTimeMs - timeMs) / MS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const days = Math.floor(hours / HOURS_PER_DAY);
  if (minutes < 1) return 'току-що';
  if (hours < 1) return `преди ${formatCount(minutes, 'минута', 'минути')}`;
  if (days < 1) return `преди ${formatCount(hours, 'час', 'часа')}`;
  if (days < DAYS_PER_WEEK) return `преди ${formatCount(days, 'ден', 'дни')}`;
  return `${format(timeMs, 'd.MM.yyyy')} г.`;
}
