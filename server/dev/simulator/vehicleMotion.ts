import { addMinutes } from 'date-fns';
import type { TripRow } from '../../src/db/schema/dispatch.ts';
import { getDistanceM, type Coordinates } from '../../src/lib/geometry.ts';
import { STAGES, type Stage } from '../../src/modules/dispatch/trips/stageRules.ts';
import { getStageMinutes, getTravelMinutes } from '../seed/dispatch/pours.ts';

/** The preview's schematic map draws its main streets on this grid. */
const STREET_GRID_DEGREES = 0.02;
const PARKING_SPACING_DEGREES = 0.0004;

export interface SimulatedTrip {
  row: TripRow;
  plant: Coordinates;
  site: Coordinates;
  /** How many times faster than real time the trip runs. */
  pace: number;
}

export interface Motion extends Coordinates {
  speedKmh: number;
}

/** The recorded time of each stage, or else the time at which it is due. */
export function getSchedule({ row, plant, site, pace }: SimulatedTrip): Record<Stage, Date> {
  const stageMinutes = getStageMinutes(getTravelMinutes(plant, site));
  let previous = { at: row.assignedAt, minutes: 0 };
  const entries = STAGES.map((stage) => {
    const minutes = stageMinutes[stage];
    const at = row[`${stage}At`] ?? addMinutes(previous.at, (minutes - previous.minutes) / pace);
    previous = { at, minutes };
    return [stage, at];
  });
  return Object.fromEntries(entries) as Record<Stage, Date>;
}

function planRoute(from: Coordinates, to: Coordinates): Coordinates[] {
  const snapToGrid = (degrees: number): number =>
    Math.round(degrees / STREET_GRID_DEGREES) * STREET_GRID_DEGREES;
  const corner = { lat: snapToGrid(to.lat), lng: snapToGrid(from.lng) };
  return [from, { ...corner, lat: from.lat }, corner, { ...corner, lng: to.lng }, to];
}

function getPointOnRoute(route: Coordinates[], fraction: number): Coordinates | undefined {
  const legs = route.slice(1).map((to, index) => {
    const from = route[index] ?? to;
    return { from, to, lengthM: getDistanceM(from, to) };
  });
  let remainingM = fraction * legs.reduce((totalM, leg) => totalM + leg.lengthM, 0);
  for (const { from, to, lengthM } of legs) {
    if (remainingM < lengthM) {
      const share = remainingM / lengthM;
      return {
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      };
    }
    remainingM -= lengthM;
  }
  return undefined;
}

function createParkedMotion({ lat, lng }: Coordinates, slotIndex: number): Motion {
  return {
    lat: lat + ((slotIndex % 3) - 1) * PARKING_SPACING_DEGREES,
    lng: lng + ((Math.floor(slotIndex / 3) % 4) - 1.5) * PARKING_SPACING_DEGREES * 1.5,
    speedKmh: 0,
  };
}

/** Where a vehicle is at the time `at`, given its recent `trips` in order of assignment. */
export function getMotion(
  vehicle: { plant: Coordinates; slotIndex: number; trips: SimulatedTrip[] },
  at: Date,
): Motion {
  const trip = vehicle.trips.findLast(({ row }) => row.assignedAt <= at);
  if (trip === undefined) return createParkedMotion(vehicle.plant, vehicle.slotIndex);

  const { plant, site, row } = trip;
  const { departed, arrived, unloaded, returned } = getSchedule(trip);
  const getDrivingMotion = (route: Coordinates[], start: Date, end: Date): Motion => {
    const fraction = (at.getTime() - start.getTime()) / (end.getTime() - start.getTime());
    const speedKmh = 36 + 12 * Math.sin(fraction * 23 + vehicle.slotIndex);
    return { ...(getPointOnRoute(route, fraction) ?? plant), speedKmh };
  };

  // A stage that is due but not recorded has not happened: the test driver may tap it much later.
  if (at < departed || row.status === 'assigned' || row.status === 'loaded') {
    return createParkedMotion(plant, vehicle.slotIndex);
  }
  if (at < arrived) return getDrivingMotion(planRoute(plant, site), departed, arrived);
  if (at < unloaded || (row.unloadedAt ?? row.returnedAt) === null) {
    return createParkedMotion(site, vehicle.slotIndex);
  }
  if (at < returned) return getDrivingMotion(planRoute(plant, site).reverse(), unloaded, returned);
  return createParkedMotion(plant, vehicle.slotIndex);
}
