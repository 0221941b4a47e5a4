import { tz } from '@date-fns/tz';
import { addDays, addMonths, differenceInCalendarDays, format, parseISO } from 'date-fns';

// A calendar date is a `YYYY-MM-DD` string. Such strings sort and compare in date order.
const DATE_FORMAT = 'yyyy-MM-dd';
const IN_UTC = { in: tz('UTC') };

export function getLocalDate(instant: Date, timeZone: string): string {
  return format(instant, DATE_FORMAT, { in: tz(timeZone) });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date, IN_UTC), dayCount), DATE_FORMAT);
}

/** A day that the resulting month lacks becomes its last day: 31 January + 1 is 28 February. */
export function addCalendarMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date, IN_UTC), monthCount), DATE_FORMAT);
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseISO(laterDate, IN_UTC), parseISO(earlierDate, IN_UTC));
}

export function getStartOfDate(date: string, timeZone: string): Date {
  return new Date(parseISO(date, { in: tz(timeZone) }).getTime());
}

/** Converts two inclusive local dates to the half-open interval `start <= instant < end`. */
export function getPeriodBounds(
  firstDate: string,
  lastDate: string,
  timeZone: string,
): { start: Date; end: Date } {
  return {
    start: getStartOfDate(firstDate, timeZone),
    end: getStartOfDate(addCalendarDays(lastDate, 1), timeZone),
  };
}
