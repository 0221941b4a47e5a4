import type { OpenTripStatus } from '../../db/schema/dispatch.ts';

export const VEHICLE_STATUSES = [
  'idle',
  'loading',
  'en_route',
  'at_site',
  'returning',
  'offline',
  'inactive',
] as const;
export const UNAVAILABLE_REASONS = [
  'inactive',
  'on_trip',
  'service_expired',
  'offline',
  'no_driver',
] as const;

export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];
export type WorkStatus = Exclude<VehicleStatus, 'offline' | 'inactive'>;
export type UnavailableReason = (typeof UNAVAILABLE_REASONS)[number];

export const OFFLINE_AFTER_MS = 5 * 60_000;
export const INITIAL_SERVICE_DAYS = 30;
export const EXPIRY_WARNING_DAYS = 14;

const WORK_STATUS_BY_TRIP_STATUS: Record<OpenTripStatus, WorkStatus> = {
  assigned: 'loading',
  loaded: 'loading',
  departed: 'en_route',
  arrived: 'at_site',
  unloading: 'at_site',
  unloaded: 'returning',
};

export interface VehicleFacts {
  active: boolean;
  hasActiveDriver: boolean;
  lastPositionAt: Date | null;
  openTripStatus: OpenTripStatus | null;
  /** 0 on the expiry day, which is still valid. */
  serviceDaysLeft: number;
}

/** What the vehicle is doing, whether or not it reports positions. */
export function getWorkStatus({ openTripStatus }: VehicleFacts): WorkStatus {
  return openTripStatus === null ? 'idle' : WORK_STATUS_BY_TRIP_STATUS[openTripStatus];
}

export function getOfflineAt({ lastPositionAt }: VehicleFacts): Date | null {
  return lastPositionAt && new Date(lastPositionAt.getTime() + OFFLINE_AFTER_MS);
}

function isOffline(facts: VehicleFacts, now: Date): boolean {
  const offlineAt = getOfflineAt(facts);
  return offlineAt !== null && now > offlineAt;
}

export function getVehicleStatus(facts: VehicleFacts, now: Date): VehicleStatus {
  if (!facts.active) return 'inactive';
  return isOffline(facts, now) ? 'offline' : getWorkStatus(facts);
}

/** Null means that the vehicle can be assigned. */
export function getUnavailableReason(facts: VehicleFacts, now: Date): UnavailableReason | null {
  if (!facts.active) return 'inactive';
  if (facts.openTripStatus !== null) return 'on_trip';
  if (facts.serviceDaysLeft < 0) return 'service_expired';
  if (isOffline(facts, now)) return 'offline';
  return facts.hasActiveDriver ? null : 'no_driver';
}

interface PositionSource {
  trackerId: string | null;
  driverId: string | null;
}

/** A vehicle is located by its tracker or, without one, by its driver's phone. */
export function isPositionSourceChanged(before: PositionSource, after: PositionSource): boolean {
  if (before.trackerId !== after.trackerId) return true;
  return after.trackerId === null && before.driverId !== after.driverId;
}
