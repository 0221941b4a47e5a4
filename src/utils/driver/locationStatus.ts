import type { LocationState } from '../../types/location';
import type { Coordinates } from '../../types/map';
import { formatAge, getElapsedMinutes } from '../dateFormat';
import { getDistanceM } from '../map/mapRegion';
import { formatDistance } from '../numberFormat';

const STALE_FIX_MINUTES = 2;
/** A phone that may give only an approximate location reports a kilometre or more. */
const APPROXIMATE_ACCURACY_M = 1_000;
const NEARBY_DISTANCE_M = 200;

export interface Destination extends Coordinates {
  name: string;
}

/** The line under "Sharing location", such as "5.4 km from the site". */
export function describeSharing(
  lastFix: LocationState['lastFix'],
  destination: Destination | undefined,
  now: Date,
): string {
  if (!lastFix) return 'Finding your position…';
  if (getElapsedMinutes(lastFix.at, now) >= STALE_FIX_MINUTES) {
    return `No GPS signal · last position ${formatAge(lastFix.at, now)}`;
  }
  if ((lastFix.accuracyM ?? 0) >= APPROXIMATE_ACCURACY_M) {
    return 'Only approximate. Allow precise location in the phone’s settings.';
  }
  if (!destination) return 'Also with the screen locked';
  const distanceM = getDistanceM(lastFix, destination);
  if (distanceM <= NEARBY_DISTANCE_M) return `At ${destination.name}`;
  return `${formatDistance(distanceM)} from ${destination.name}`;
}
