import type { Tone } from '../theme';
import type { Vehicle, VehicleStatus } from '../types/api';

export const vehicleStatusStyles: Record<VehicleStatus, { label: string; tone: Tone }> = {
  idle: { label: 'Waiting', tone: 'green' },
  loading: { label: 'Loading', tone: 'amber' },
  en_route: { label: 'En route', tone: 'blue' },
  at_site: { label: 'At site', tone: 'violet' },
  returning: { label: 'Returning', tone: 'teal' },
  offline: { label: 'Offline', tone: 'grey' },
  inactive: { label: 'Inactive', tone: 'grey' },
};

/** The status at `now`, so that a fetched or cached vehicle goes offline without another request. */
export function getCurrentStatus(
  { status, offlineAt }: Pick<Vehicle, 'status' | 'offlineAt'>,
  now: Date,
): VehicleStatus {
  const isOffline = status !== 'inactive' && offlineAt !== null && now > new Date(offlineAt);
  return isOffline ? 'offline' : status;
}
