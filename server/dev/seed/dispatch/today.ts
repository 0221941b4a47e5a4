import { addMinutes, clamp, roundToNearestMinutes, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { trips } from '../../../src/db/schema/dispatch.ts';
import { livePositions, vehicles } from '../../../src/db/schema/vehicles.ts';
import { getLocalDate, getPeriodBounds } from '../../../src/lib/calendar.ts';
import type { Coordinates } from '../../../src/lib/geometry.ts';
import { insertPhoto } from '../../../src/lib/photos.ts';
import { buildTrip, getStageMinutes, insertPour, type Pour, type SeedScope } from './pours.ts';
import { drawSignature } from './signature.ts';
import { OFFLINE_PLATE, TODAY_PLAN, type PlannedTrip } from './todayPlan.ts';

const PARKING_SPACING_DEGREES = 0.0001;
const OFFLINE_MINUTES = 47;

type Motion = Coordinates & { speedKmh: number };

function getTripMotion({ plant, site, travelMinutes }: Pour, trip: PlannedTrip): Motion {
  const travelledFraction = Math.min(0.9, trip.minutesAgo / travelMinutes);
  const routeFraction = {
    assigned: 0,
    loaded: 0,
    departed: travelledFraction,
    arrived: 1,
    unloading: 1,
    unloaded: 1 - travelledFraction,
    returned: 0,
  }[trip.status];
  return {
    lat: plant.lat + (site.lat - plant.lat) * routeFraction,
    lng: plant.lng + (site.lng - plant.lng) * routeFraction,
    speedKmh: Number.isInteger(routeFraction) ? 0 : 38,
  };
}

/** A vehicle without a tracker gets no position, because nothing would keep it online. */
async function seedLivePositions(
  { tx, fleet, plants }: SeedScope,
  motionByVehicleId: Map<string, Motion>,
  now: Date,
): Promise<void> {
  for (const [index, vehicle] of fleet.entries()) {
    const location =
      motionByVehicleId.get(vehicle.id) ?? plants.find(({ id }) => id === vehicle.plantId);
    if (vehicle.trackerId === null || location === undefined) continue;
    const position = {
      at: vehicle.plate === OFFLINE_PLATE ? subMinutes(now, OFFLINE_MINUTES) : now,
      lat: location.lat,
      lng: location.lng + (index % 12) * PARKING_SPACING_DEGREES,
      speedKmh: motionByVehicleId.get(vehicle.id)?.speedKmh ?? 0,
      source: 'tracker' as const,
    };
    await tx
      .insert(livePositions)
      .values({ vehicleId: vehicle.id, ...position })
      .onConflictDoUpdate({ target: livePositions.vehicleId, set: position });
  }
}

/** Plays `TODAY_PLAN` around `now`, leaving out what has been renamed or deactivated since. */
export async function seedToday(scope: SeedScope, now: Date): Promise<void> {
  const { tx, company } = scope;
  const today = getLocalDate(now, company.timeZone);
  const { start, end } = getPeriodBounds(today, today, company.timeZone);
  const motionByVehicleId = new Map<string, Motion>();
  await tx
    .update(vehicles)
    .set({ waitingSince: subMinutes(now, 5) })
    .where(eq(vehicles.companyId, company.id));

  for (const plan of TODAY_PLAN) {
    const plant = scope.plants.find(({ name }) => name === plan.plantName);
    const project = scope.projects.find(({ name }) => name === plan.projectName);
    if (plant === undefined || project === undefined) continue;
    const requiredAt = clamp(
      roundToNearestMinutes(addMinutes(now, plan.requiredInMinutes), { nearestTo: 15 }),
      { start, end: subMinutes(end, 5) },
    );
    const pour = await insertPour(scope, plant, project, {
      ...plan.values,
      requiredAt,
      createdAt: now,
    });

    for (const trip of plan.trips) {
      const vehicle = scope.fleet.find(({ plate }) => plate === trip.plate);
      if (vehicle === undefined) continue;
      const { status } = trip;
      const stageMinutes = getStageMinutes(pour.travelMinutes, trip.siteWaitMinutes);
      const statusSince = subMinutes(now, trip.minutesAgo);
      const assignedAt = subMinutes(statusSince, stageMinutes[status]);
      await tx.insert(trips).values({
        ...buildTrip(pour.task, vehicle, { assignedAt, status, stageMinutes }),
        signaturePhotoId:
          status === 'unloaded' ? await insertPhoto(tx, await drawSignature()) : null,
      });
      motionByVehicleId.set(vehicle.id, getTripMotion(pour, trip));
      if (status === 'returned' && vehicle.plate !== OFFLINE_PLATE) {
        await tx
          .update(vehicles)
          .set({ waitingSince: statusSince, plantId: plant.id })
          .where(eq(vehicles.id, vehicle.id));
      }
    }
  }
  await seedLivePositions(scope, motionByVehicleId, now);
}
