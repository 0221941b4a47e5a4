import type { StatusStyle } from '../../theme';
import type { UnavailableReason, Vehicle, VehicleStatus } from '../../types/api';
import { formatCount } from '../numberFormat';

export const vehicleStatusStyles: Record<VehicleStatus, StatusStyle> = {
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

export const unavailableReasonStyles: Record<UnavailableReason, StatusStyle> = {
  inactive: vehicleStatusStyles.inactive,
  on_trip: { label: 'On a trip', tone: 'blue' },
  service_expired: { label: 'Service expired', tone: 'red' },
  offline: vehicleStatusStyles.offline,
  no_driver: { label: 'No driver', tone: 'amber' },
};

/** "9 days of service left", "Last day of service" or "Service expired". */
export function getServiceStyle({
  serviceDaysLeft,
  isServiceExpiring,
}: Pick<Vehicle, 'serviceDaysLeft' | 'isServiceExpiring'>): StatusStyle {
  if (serviceDaysLeft < 0) return unavailableReasonStyles.service_expired;
  return {
    label:
      serviceDaysLeft === 0
        ? 'Last day of service'
        : `${formatCount(serviceDaysLeft, 'day')} of service left`,
    tone: isServiceExpiring ? 'amber' : 'grey',
  };
}

export function getOfflineAdvice(hasTracker: boolean): string {
  return hasTracker
    ? 'If the tracker is broken, clear its ID to use the driver’s phone.'
    : 'Ask the driver to open Drumway and share their location.';
}
