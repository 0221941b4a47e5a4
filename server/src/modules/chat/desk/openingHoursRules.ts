import { tz } from '@date-fns/tz';
import { getISODay, parseISO } from 'date-fns';
import type { OpeningPeriod } from '../../../db/schema/desk.ts';
import { addCalendarDays, getLocalDate } from '../../../lib/calendar.ts';

/** From yesterday, whose period can run past midnight, to the same weekday of next week. */
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

interface Schedule {
  timeZone: string;
  openingHours: OpeningPeriod[];
}

function getIntervalsOn(
  date: string,
  { timeZone, openingHours }: Schedule,
): { startMs: number; endMs: number }[] {
  const inTimeZone = { in: tz(timeZone) };
  const weekday = getISODay(parseISO(`${date}T12:00`, inTimeZone));
  return openingHours
    .filter((period) => period.weekday === weekday)
    .map(({ opensAt, closesAt }) => {
      const closingDate = closesAt > opensAt ? date : addCalendarDays(date, 1);
      return {
        startMs: parseISO(`${date}T${opensAt}`, inTimeZone).getTime(),
        endMs: parseISO(`${closingDate}T${closesAt}`, inTimeZone).getTime(),
      };
    });
}

/** Null while the desk is within its opening hours, and when it has none. */
export function getNextOpening(schedule: Schedule, now: Date): Date | null {
  const today = getLocalDate(now, schedule.timeZone);
  for (const dayOffset of DAY_OFFSETS) {
    const intervals = getIntervalsOn(addCalendarDays(today, dayOffset), schedule);
    const interval = intervals.find(({ endMs }) => endMs > now.getTime());
    if (interval) return interval.startMs > now.getTime() ? new Date(interval.startMs) : null;
  }
  return null;
}
