import { addMinutes, clamp, roundToNearestMinutes, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import { trips } from '../../../src/db/schema/dispatch.ts';
import { livePositions, vehicles } from '../../../src/db/schema/vehicles.ts';
import { getLocalDate, getPeriodBounds } from '../../../src/lib/calendar.ts';
import { insertPhoto } from '../../../src/lib/photos.ts';
import { buildTrip, getStageMinutes, insertPour, type SeedScope } from './pours.ts';
import { drawSignature } from './signature.ts';
import { OFFLINE_PLATE, TODAY_PLAN } from './todayPlan.ts';

const OFFLINE_MINUTES = 47;

/** The fleet simulator reports the positions of the other vehicles. */
async function seedOfflinePosition({ tx, fleet, plants }: SeedScope, now: Date): Promise<void> {
  const vehicle = fleet.find(({ plate, trackerId }) => plate === OFFLINE_PLATE && trackerId);
  const plant = plants.find(({ id }) => id === vehicle?.plantId);
  if (vehicle === undefined || plant === undefined) return;
  const position = {
    at: subMinutes(now, OFFLINE_MINUTES),
    lat: plant.lat,
    lng: plant.lng,
    speedKmh: 0,
    source: 'tracker' as const,
  };
  await tx
    .insert(livePositions)
    .values({ vehicleId: vehicle.id, ...position })
    .onConflictDoUpdate({ target: livePositions.vehicleId, set: position });
}

/** Plays `TODAY_PLAN` around `now`, leaving out what has been renamed or deactivated since. */
export async function seedToday(scope: SeedScope, now: Date): Promise<void> {
  const { tx, company } = scope;
  const today = getLocalDate(now, company.timeZone);
  const { start, end } = getPeriodBounds(today, today, company.timeZone);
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
      if (status === 'returned' && vehicle.plate !== OFFLINE_PLATE) {
        await tx
          .update(vehicles)
          .set({ waitingSince: statusSince, plantId: plant.id })
          .where(eq(vehicles.id, vehicle.id));
      }
    }
  }
  await seedOfflinePosition(scope, now);
}
