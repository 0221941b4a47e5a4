import { subMinutes } from 'date-fns';
import type { TankRow } from '../../db/schema/tanks.ts';

export const SENSOR_STATUSES = ['reporting', 'silent', 'no_reading'] as const;
export type SensorStatus = (typeof SENSOR_STATUSES)[number];

const SILENT_AFTER_MINUTES = 60;
const STALE_AFTER_MINUTES = 15;
const MIN_TOLERANCE_KG = 200;

type AlarmSettings = Pick<TankRow, 'capacityT' | 'lowAlarmPct'>;
type AlarmState = Pick<TankRow, 'alarm' | 'isAlarmArmed'>;

/** Levels are added and compared as whole kilograms, which floating point represents exactly. */
export function toKilograms(tonnes: number): number {
  return Math.round(tonnes * 1_000);
}

export function toTonnes(kilograms: number): number {
  return kilograms / 1_000;
}

/** The largest rise that is still sensor noise: 1% of the capacity, and at least 0.2 t. */
export function getToleranceKg(capacityT: number): number {
  return Math.max(toKilograms(capacityT) / 100, MIN_TOLERANCE_KG);
}

export function getRemainingT(rawT: number, tank: Pick<TankRow, 'offsetT' | 'capacityT'>): number {
  const remainingT = toTonnes(toKilograms(rawT) + toKilograms(tank.offsetT));
  return Math.min(Math.max(remainingT, 0), tank.capacityT);
}

/** Rounds down, so that a tank in alarm never displays its threshold as its level. */
export function getRemainingPct(remainingT: number, capacityT: number): number {
  return Math.floor((toKilograms(remainingT) * 100) / toKilograms(capacityT));
}

export function getOffsetT(actualT: number, rawT: number): number {
  return toTonnes(toKilograms(actualT) - toKilograms(rawT));
}

/** The alarm fires on the first low level, and re-arms at the tolerance above the threshold. */
export function evaluateAlarm(
  remainingT: number,
  tank: AlarmSettings & Pick<AlarmState, 'isAlarmArmed'>,
): AlarmState & { shouldNotify: boolean } {
  const remainingKg = toKilograms(remainingT);
  const thresholdKg = (toKilograms(tank.capacityT) * tank.lowAlarmPct) / 100;
  const alarm = remainingKg < thresholdKg;
  const hasRecovered = remainingKg >= thresholdKg + getToleranceKg(tank.capacityT);
  return {
    alarm,
    isAlarmArmed: hasRecovered || (tank.isAlarmArmed && !alarm),
    shouldNotify: alarm && tank.isAlarmArmed,
  };
}

/** A sensor whose last reading is at or before this instant is silent. */
export function getSilenceCutoff(now: Date): Date {
  return subMinutes(now, SILENT_AFTER_MINUTES);
}

export function getSensorStatus(lastReadingAt: Date | null, now: Date): SensorStatus {
  if (lastReadingAt === null) return 'no_reading';
  return lastReadingAt <= getSilenceCutoff(now) ? 'silent' : 'reporting';
}

/** A calibration against a stale reading would store a wrong offset. */
export function isReadingStale(lastReadingAt: Date | null, now: Date): boolean {
  return lastReadingAt !== null && lastReadingAt < subMinutes(now, STALE_AFTER_MINUTES);
}

export function isAwaitingSensor(lastReadingAt: Date | null, lastRefillAt: Date | null): boolean {
  return lastRefillAt !== null && (lastReadingAt === null || lastReadingAt <= lastRefillAt);
}
