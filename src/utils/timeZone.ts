/** A point in time: a Date, an ISO 8601 string or epoch milliseconds. */
export type Instant = Date | string | number;

const DAY_MS = 86_400_000;
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formatters.set(timeZone, formatter);
  }
  return formatter;
}

/**
 * Returns the local date and time in `timeZone` as `YYYY-MM-DDTHH:mm`. It reads numeric fields
 * only, because Hermes lacks the `longOffset` format that time zone libraries depend on.
 */
export function toLocalDateTime(value: Instant, timeZone: string): string {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(new Date(value))
    .split(/\D+/);
  // With `hour12: false`, some engines print the first hour of the day as 24.
  const paddedHour = String(Number(hour) % 24).padStart(2, '0');
  return `${year}-${month}-${day}T${paddedHour}:${minute}`;
}

/** Returns the `YYYY-MM-DD` date on which `value` falls in `timeZone`. */
export function toCalendarDate(value: Instant, timeZone: string): string {
  return toLocalDateTime(value, timeZone).slice(0, 10);
}

/**
 * The inverse of `toLocalDateTime`. A time that a clock change repeats resolves to its first
 * occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function fromLocalDateTime(localDateTime: string, timeZone: string): Date {
  const utcMs = Date.parse(`${localDateTime}Z`);
  const applyOffsetAt = (epochMs: number): Date =>
    new Date(utcMs - (Date.parse(`${toLocalDateTime(epochMs, timeZone)}Z`) - epochMs));
  const earlier = applyOffsetAt(utcMs - DAY_MS);
  const later = applyOffsetAt(utcMs + DAY_MS);
  return (
    [earlier, later].find((date) => toLocalDateTime(date, timeZone) === localDateTime) ?? earlier
  );
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** False for a zone that is newer than this device's time zone data. */
export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** "Los Angeles" for America/Los_Angeles. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
