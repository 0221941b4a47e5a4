const KMH_PER_UNIT = { knots: 1.852, metersPerSecond: 3.6 };
/** In seconds this is the year 5138, and in milliseconds 1973. */
const MIN_EPOCH_MILLISECONDS = 1e11;
// A query string decodes the "+" of an unescaped offset as a space.
const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|([+ -])(\d\d):?(\d\d)?)?$/;

export function toKmh(
  speed: number | null | undefined,
  unit: keyof typeof KMH_PER_UNIT,
): number | null {
  return speed == null ? null : speed * KMH_PER_UNIT[unit];
}

/** Reads epoch seconds or milliseconds, or a date and time, in UTC unless it has an offset. */
export function parseTimestamp(text: string): Date {
  if (/^\d+(\.\d+)?$/.test(text)) {
    const epoch = Number(text);
    return new Date(epoch < MIN_EPOCH_MILLISECONDS ? epoch * 1_000 : epoch);
  }
  const match = DATE_TIME_PATTERN.exec(text);
  if (match === null) return new Date(NaN);
  const [, date, time, sign, hours = '00', minutes = '00'] = match;
  return new Date(`${date}T${time}${sign === '-' ? '-' : '+'}${hours}:${minutes}`);
}
