import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, runTransaction, type Transaction } from '../../../db/client.ts';
import { trips } from '../../../db/schema/dispatch.ts';
import { createOnce, type Creation } from '../../../lib/idempotency.ts';
import { refuseByRule } from '../../../lib/refusal.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import { requireVehicle } from '../../vehicles/vehicleQueries.ts';
import { takeVehicleOutOfService } from '../../vehicles/vehicleService.ts';
import { publishTripEvents } from '../events.ts';
import { lockTask, lockTrip, lockVehicles, type LockedTrip } from '../locks.ts';
import { getTripTotals } from '../tasks/taskQueries.ts';
import { isTaskOpen } from '../tasks/taskRules.ts';
import { refuseClosedTask } from '../tasks/taskService.ts';
import { addVolumes } from '../volumeRules.ts';
import {
  requireAvailability,
  requireCapacity,
  requireOverrunAllowance,
} from './assignmentRules.ts';
import type { LoadChange, NewTrip, Trip, TripCancellation } from './schemas.ts';
import { isTripCancellable } from './stageRules.ts';
import { findTrips, getTrip } from './tripQueries.ts';
import { getStageAuthor, notifyOfAssignment, saveCancellation, saveTrip } from './tripWrites.ts';

/** Runs `applyChange` under the trip's locks, publishes the change and returns the changed trip. */
export function changeTrip(
  { db, getNow }: ServerContext,
  actor: CompanyActor,
  tripId: string,
  applyChange: (tx: Transaction, locked: LockedTrip, now: Date) => Promise<unknown>,
): Promise<Trip> {
  return runTransaction(db, async (tx) => {
    const locked = await lockTrip(tx, actor, tripId);
    const now = getNow();
    await applyChange(tx, locked, now);
    await publishTripEvents(tx, [locked.trip]);
    return getTrip(tx, actor, now, tripId);
  });
}

export function assignTrip(
  { db, getNow }: ServerContext,
  actor: CompanyActor,
  { id: clientId, taskId, vehicleId, loadM3, confirmOverrun }: NewTrip,
): Promise<Creation<Trip>> {
  const { company } = actor;
  return createOnce(db, clientId, {
    find: async (tx, id) =>
      (await findTrips(tx, actor, getNow(), { where: eq(trips.id, id), limit: 1 }))[0],
    insert: async (tx, id) => {
      const task = await lockTask(tx, company.id, taskId);
      await lockVehicles(tx, company.id, [vehicleId]);
      const now = getNow();
      const vehicle = await requireVehicle(tx, company, now, vehicleId);

      if (!isTaskOpen(task)) throw refuseClosedTask(task);
      requireCapacity(vehicle.capacityM3, loadM3);
      const driverId = requireAvailability(vehicle);
      if (!confirmOverrun) {
        const { sentM3 } = await getTripTotals(tx, taskId);
        requireOverrunAllowance(task, addVolumes(sentM3, loadM3));
      }

      const insertedTrips = await tx
        .insert(trips)
        .values({
          id,
          companyId: company.id,
          taskId,
          vehicleId,
          driverId,
          loadM3,
          assignedAt: now,
          stageAuthors: { assigned: getStageAuthor(actor) },
        })
        .returning();
      await notifyOfAssignment(tx, id, { actor, now }, 'New trip');
      await publishTripEvents(tx, [getSingleRow(insertedTrips)]);
    },
  });
}

export function changeLoad(
  context: ServerContext,
  actor: CompanyActor,
  tripId: string,
  { loadM3, confirmOverrun }: LoadChange,
): Promise<Trip> {
  return changeTrip(context, actor, tripId, async (tx, { task, vehicle, trip }, now) => {
    if (loadM3 === trip.loadM3) return;
    if (trip.status !== 'assigned') {
      throw refuseByRule('load_fixed', 'The load can be changed only until the truck is loaded.');
    }
    requireCapacity(vehicle.capacityM3, loadM3);
    if (loadM3 > trip.loadM3 && !confirmOverrun) {
      const { sentM3 } = await getTripTotals(tx, task.id);
      requireOverrunAllowance(task, addVolumes(sentM3, -trip.loadM3, loadM3));
    }
    await saveTrip(tx, trip, { loadM3, seenAt: null });
    await notifyOfAssignment(tx, tripId, { actor, now }, 'Load changed');
  });
}

export function markTripSeen(
  context: ServerContext,
  actor: CompanyActor,
  tripId: string,
): Promise<Trip> {
  return changeTrip(context, actor, tripId, (tx, { trip }, now) =>
    saveTrip(tx, trip, { seenAt: trip.seenAt ?? now }),
  );
}

export function cancelTrip(
  context: ServerContext,
  actor: CompanyActor,
  tripId: string,
  { reason, deactivateVehicle }: TripCancellation,
): Promise<Trip> {
  return changeTrip(context, actor, tripId, async (tx, { trip, vehicle }, now) => {
    if (trip.status === 'cancelled') return;
    if (!isTripCancellable(trip.status)) {
      throw refuseByRule('trip_delivered', 'This trip is already unloaded and can’t be cancelled.');
    }
    await saveCancellation(tx, trip, { actor, now, reason });
    if (deactivateVehicle) await takeVehicleOutOfService(tx, vehicle.companyId, vehicle.id);
  });
}
