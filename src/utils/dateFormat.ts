import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from './numberFormat';
import { toCalendarDate, toLocalDateTime, type Instant } from './timeZone';

const RELATIVE_DAY_NAMES: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "10:30", on the 24-hour clock. */
export function formatTime(value: Instant, timeZone: string): string {
  return toLocalDateTime(value, timeZone).slice(11);
}

/** "10 Jan 2027" for a `YYYY-MM-DD` date, or another date-fns `pattern`. */
export function formatCalendarDate(calendarDate: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(calendarDate), pattern);
}

/** The date on which `value` falls in `timeZone`, as `formatCalendarDate` writes it. */
export function formatLocalDate(value: Instant, timeZone: string, pattern?: string): string {
  return formatCalendarDate(toCalendarDate(value, timeZone), pattern);
}

export function isSameDate(first: Instant, second: Instant, timeZone: string): boolean {
  return toCalendarDate(first, timeZone) === toCalendarDate(second, timeZone);
}

/** Adds `dayCount` days, which may be negative, to a `YYYY-MM-DD` date. */
export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return format(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

/** "Today", "Yesterday", "Tomorrow", "Mon 4 Jan" or "28 Dec 2026", for `YYYY-MM-DD` dates. */
export function formatCalendarDay(calendarDate: string, today: string): string {
  const dayOffset = differenceInCalendarDays(parseISO(calendarDate), parseISO(today));
  const isCurrentYear = calendarDate.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[dayOffset] ??
    formatCalendarDate(calendarDate, isCurrentYear ? 'EEE d MMM' : undefined)
  );
}

/** The day on which `value` falls in `timeZone`, as `formatCalendarDay` writes it. */
export function formatDay(value: Instant, timeZone: string, now: Instant = Date.now()): string {
  return formatCalendarDay(toCalendarDate(value, timeZone), toCalendarDate(now, timeZone));
}

/** "Today, 10:30". */
export function formatDateTime(value: Instant, timeZone: string, now?: Instant): string {
  return `${formatDay(value, timeZone, now)}, ${formatTime(value, timeZone)}`;
}

/** "10:30" for a time today, and "Yesterday, 10:30" for any other. */
export function formatDateTimeUnlessToday(
  value: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  const isToday = isSameDate(value, now, timeZone);
  return isToday ? formatTime(value, timeZone) : formatDateTime(value, timeZone, now);
}

/** "45 min", "2 h" or "1 h 5 min". */
export function formatDuration(minutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(minutes));
  const hours = Math.floor(wholeMinutes / 60);
  const remainder = wholeMinutes % 60;
  if (hours === 0) return `${remainder} min`;
  return remainder === 0 ? `${hours} h` : `${hours} h ${remainder} min`;
}

/** "95 min", "3 h" or "2 days", for a pill that has room for one unit. */
export function formatShortDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours < 2) return `${minutes} min`;
  return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} days`;
}

/** Whole minutes from `value` to `now`; 0 when `value` is in the future. */
export function getElapsedMinutes(value: Instant, now: Instant): number {
  return Math.max(0, Math.floor((new Date(now).getTime() - new Date(value).getTime()) / 60_000));
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatAge(value: Instant, now: Instant): string {
  const minutes = getElapsedMinutes(value, now);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return 'just now';
  if (hours === 0) return `${minutes} min ago`;
  return hours < 24 ? `${hours} h ago` : `${formatCount(Math.floor(hours / 24), 'day')} ago`;
}
