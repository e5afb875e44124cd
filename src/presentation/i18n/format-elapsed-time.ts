import { daysInWeek, millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatCount } from './format-count';

/** Relative for a week, then the date. A time after `currentTimeMs` counts as now, since a phone's clock can lag. */
export function formatElapsedTime(timeMs: number, currentTimeMs: number): string {
  const minutes = Math.floor((currentTimeMs - timeMs) / millisecondsInMinute);
  const hours = Math.floor(minutes / minutesInHour);
  const days = Math.floor(minutes / minutesInDay);
  if (minutes < 1) return 'току-що';
  if (hours < 1) return `преди ${formatCount(minutes, 'минута', 'минути')}`;
  if (days < 1) return `преди ${formatCount(hours, 'час', 'часа')}`;
  if (days < daysInWeek) return `преди ${formatCount(days, 'ден', 'дни')}`;
  return `${format(timeMs, 'd.MM.yyyy')} г.`;
}
