import type { TripRow } from '../../db/schema/dispatch.ts';
import { getDistanceM, PLANT_RADIUS_M, type Coordinates } from '../../lib/geometry.ts';
import { getLaterStageTime, type StageState } from './trips/stageRules.ts';

/** A vehicle that departed this recently may still be leaving the plant. */
const DEPARTURE_GRACE_MS = 10 * 60_000;

export interface Fix extends Coordinates {
  at: Date;
  accuracyM?: number | null;
}

export interface Site extends Coordinates {
  radiusM: number;
}

export interface PlantLocation extends Coordinates {
  id: string;
}

export interface Geofences {
  site: Site;
  plants: PlantLocation[];
}

export type GeofenceTransition =
  { stage: 'arrived'; at: Date } | { stage: 'returned'; at: Date; plantId: string };

function isInside(fix: Fix, center: Coordinates, radiusM: number): boolean {
  return (fix.accuracyM ?? 0) <= radiusM && getDistanceM(fix, center) <= radiusM;
}

/** Trackers report whole seconds, so a fix in the same second as a stage counts as after it. */
function isAtOrAfter(later: Date, earlier: Date): boolean {
  return Math.floor(later.getTime() / 1_000) >= Math.floor(earlier.getTime() / 1_000);
}

/** Returns the nearest plant whose radius contains the fix. */
export function findPlantAt(fix: Fix, plants: PlantLocation[]): PlantLocation | undefined {
  return plants
    .filter((plant) => isInside(fix, plant, PLANT_RADIUS_M))
    .sort((first, second) => getDistanceM(fix, first) - getDistanceM(fix, second))[0];
}

function findReturnPlant(fix: Fix, { site, plants }: Geofences): PlantLocation | undefined {
  return getDistanceM(fix, site) > site.radiusM ? findPlantAt(fix, plants) : undefined;
}

function findArrival(trip: StageState, site: Site, fixes: Fix[]): GeofenceTransition | undefined {
  const { departedAt, arrivedAt } = trip;
  if (departedAt === null || arrivedAt !== null) return undefined;
  const laterStageTime = getLaterStageTime(trip, 'arrived');
  const arrivalFix = fixes.find(
    (fix) =>
      isAtOrAfter(fix.at, departedAt) &&
      (laterStageTime === undefined || isAtOrAfter(laterStageTime, fix.at)) &&
      isInside(fix, site, site.radiusM),
  );
  return arrivalFix && { stage: 'arrived', at: arrivalFix.at };
}

function findReturn(
  { status, unloadedAt }: StageState,
  geofences: Geofences,
  fixes: Fix[],
): GeofenceTransition | undefined {
  if (status !== 'unloaded' || unloadedAt === null) return undefined;
  for (const fix of fixes) {
    const plant = isAtOrAfter(fix.at, unloadedAt) && findReturnPlant(fix, geofences);
    if (plant) return { stage: 'returned', at: fix.at, plantId: plant.id };
  }
  return undefined;
}

/** Returns the stages that `fixes` set, each at the time of the earliest fix that sets it. */
export function findGeofenceTransitions(
  trip: StageState,
  geofences: Geofences,
  fixes: Fix[],
): GeofenceTransition[] {
  const sortedFixes = fixes.toSorted((first, second) => first.at.getTime() - second.at.getTime());
  return [
    findArrival(trip, geofences.site, sortedFixes),
    findReturn(trip, geofences, sortedFixes),
  ].filter((transition) => transition !== undefined);
}

export function isBackWithoutUnloaded(
  trip: Pick<TripRow, 'status' | 'departedAt' | 'arrivedAt' | 'unloadingAt'>,
  geofences: Geofences,
  lastFix: Fix | null,
): boolean {
  if (lastFix === null || !['departed', 'arrived', 'unloading'].includes(trip.status)) return false;
  const awayAt =
    trip.unloadingAt ??
    trip.arrivedAt ??
    (trip.departedAt && new Date(trip.departedAt.getTime() + DEPARTURE_GRACE_MS));
  return (
    awayAt !== null && lastFix.at > awayAt && findReturnPlant(lastFix, geofences) !== undefined
  );
}
