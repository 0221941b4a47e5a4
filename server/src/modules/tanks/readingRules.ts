import { isInFuture } from '../tracking/fixRules.ts';

export const DISCARD_REASONS = [
  'unknown_sensor',
  'out_of_range',
  'future_time',
  'clock_not_set',
] as const;
export type DiscardReason = (typeof DISCARD_REASONS)[number];

const MAX_RAW_MAGNITUDE_T = 10_000;
/** A sensor that lost its clock restarts at an epoch such as 1970 or 2000. */
const EARLIEST_READING_TIME = new Date('2020-01-01T00:00:00Z');

export interface SensorReading {
  at: Date;
  rawT: number;
}

export function getDiscardReason(reading: SensorReading, now: Date): DiscardReason | undefined {
  if (Math.abs(reading.rawT) > MAX_RAW_MAGNITUDE_T) return 'out_of_range';
  if (isInFuture(reading.at, now)) return 'future_time';
  if (reading.at < EARLIEST_READING_TIME) return 'clock_not_set';
  return undefined;
}

/** Sorts by time. Of several readings with one time, the last in `readings` remains. */
export function mergeByTime<Reading extends { at: Date }>(readings: Reading[]): Reading[] {
  const readingsByTime = new Map(readings.map((reading) => [reading.at.getTime(), reading]));
  return [...readingsByTime.values()].sort(
    (first, second) => first.at.getTime() - second.at.getTime(),
  );
}
