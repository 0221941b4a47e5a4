import type { PositionRow } from '../../db/schema/positions.ts';

export const DISCARD_REASONS = [
  'no_coordinates',
  'zero_coordinates',
  'out_of_range',
  'marked_invalid',
  'invalid_time',
  'future_time',
  'duplicate',
  'unknown_tracker',
  'not_assigned',
  'has_tracker',
] as const;

export type DiscardReason = (typeof DISCARD_REASONS)[number];
export type Fix = Omit<PositionRow, 'vehicleId' | 'source' | 'trackerId'>;

/** What a device sent, converted to our units but not yet validated. */
export interface ReportedFix {
  at: Date;
  lat?: number | null;
  lng?: number | null;
  speedKmh?: number | null;
  headingDeg?: number | null;
  accuracyM?: number | null;
  ignition?: boolean | null;
  isValid?: boolean | null;
  /** Whether the format sends a heartbeat as a fix without coordinates. */
  allowsHeartbeat?: boolean;
}

const DAY_MS = 86_400_000;
const MAX_CLOCK_LEAD_MS = 2 * 60_000;
const GPS_WEEK_ROLLOVER_MS = 1_024 * 7 * DAY_MS;
/** Wide enough for a tracker that has both the rollover defect and a backlog. */
const ROLLOVER_TOLERANCE_MS = 90 * DAY_MS;
/** A parked receiver drifts by up to this speed. */
const MAX_STATIONARY_SPEED_KMH = 3;
const MAX_SPEED_KMH = 400;
const MAX_ACCURACY_M = 1_000_000;

/** Devices without a speed reading send none, or a negative one, while they stand still. */
export function isStationary(speedKmh: number | null | undefined): boolean {
  return (speedKmh ?? 0) <= MAX_STATIONARY_SPEED_KMH;
}

/** A device's clock may run slightly ahead of ours. */
export function isInFuture(at: Date, now: Date): boolean {
  return at.getTime() - now.getTime() > MAX_CLOCK_LEAD_MS;
}

/** Returns the time to store, or the reason why `reportedAt` cannot be used. */
export function validateFixTime(reportedAt: Date, now: Date): Date | DiscardReason {
  const reportedMs = reportedAt.getTime();
  if (Number.isNaN(reportedMs) || reportedMs <= 0) return 'invalid_time';
  const correctedMs = reportedMs + GPS_WEEK_ROLLOVER_MS;
  const hasRolledOver = Math.abs(correctedMs - now.getTime()) < ROLLOVER_TOLERANCE_MS;
  const at = hasRolledOver ? new Date(correctedMs) : reportedAt;
  return isInFuture(at, now) ? 'future_time' : at;
}

/** A negative or implausible measurement means "unknown", and does not cost the fix. */
function roundMeasurement(value: number | null | undefined, maximum: number): number | null {
  return value != null && value >= 0 && value <= maximum ? Math.round(value) : null;
}

/** Returns the fix to store, or the reason to discard it. */
export function validateFix(reported: ReportedFix, now: Date): Fix | DiscardReason {
  const { lat, lng } = reported;
  if (lat == null || lng == null) return 'no_coordinates';
  if (lat === 0 && lng === 0) return 'zero_coordinates';
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return 'out_of_range';
  if (reported.isValid === false) return 'marked_invalid';

  const at = validateFixTime(reported.at, now);
  if (typeof at === 'string') return at;

  const headingDeg = roundMeasurement(reported.headingDeg, 360);
  return {
    at,
    lat,
    lng,
    speedKmh: roundMeasurement(reported.speedKmh, MAX_SPEED_KMH),
    headingDeg: headingDeg === null ? null : headingDeg % 360,
    accuracyM: roundMeasurement(Math.min(reported.accuracyM ?? -1, MAX_ACCURACY_M), Infinity),
    ignition: reported.ignition ?? null,
  };
}

/** A heartbeat has no coordinates. After a stationary fix it repeats them, so a parked truck stays online. */
export function resolveHeartbeat(
  heartbeat: ReportedFix,
  latestFix: Fix | undefined,
  now: Date,
): Fix | DiscardReason {
  if (latestFix === undefined || !isStationary(latestFix.speedKmh)) return 'no_coordinates';
  const at = validateFixTime(heartbeat.at, now);
  if (typeof at === 'string') return at;
  if (at < latestFix.at) return 'no_coordinates';
  return { ...latestFix, at, ignition: heartbeat.ignition ?? latestFix.ignition };
}
