import { getISODay, parseISO } from 'date-fns';
import { addCalendarDays, addCalendarMonths } from '../../lib/calendar.ts';
import type { ReportPeriods } from './schemas.ts';

const PRESET_MONTH_COUNT = 12;

/** `today` is a local calendar date. A week runs from Monday to Sunday. */
export function getPresetPeriods(today: string): ReportPeriods {
  const monday = addCalendarDays(today, 1 - getISODay(parseISO(today)));
  const firstOfMonth = `${today.slice(0, 7)}-01`;
  return {
    today: { from: today, to: today },
    week: { from: monday, to: addCalendarDays(monday, 6) },
    months: Array.from({ length: PRESET_MONTH_COUNT }, (_, index) => ({
      from: addCalendarMonths(firstOfMonth, -index),
      to: addCalendarDays(addCalendarMonths(firstOfMonth, 1 - index), -1),
    })),
  };
}
