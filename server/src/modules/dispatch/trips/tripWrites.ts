import { max } from 'date-fns';
import { eq } from 'drizzle-orm';
import { getSingleRow, type Transaction } from '../../../db/client.ts';
import { trips, type StageAuthor, type TripRow } from '../../../db/schema/dispatch.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import { notifyUsers } from '../../notifications/notificationStore.ts';
import { publishTripEvents } from '../events.ts';
import type { Trip } from './schemas.ts';
import { getLatestStageTime, getStageChanges, type StageTransition } from './stageRules.ts';
import { getTrip } from './tripQueries.ts';

// Every function here expects its caller to hold the lock of the trip's vehicle.

interface ActorAtTime {
  actor: CompanyActor;
  now: Date;
}

interface DriverNotice {
  type: 'trip_assigned' | 'trip_cancelled';
  title: string;
  describeTrip: (trip: Trip) => string;
}

export function getStageAuthor({ user }: CompanyActor): StageAuthor {
  return { source: user.role === 'driver' ? 'driver' : 'office', userName: user.name };
}

export async function saveTrip(
  tx: Transaction,
  trip: TripRow,
  changes: Partial<TripRow>,
): Promise<TripRow> {
  return getSingleRow(await tx.update(trips).set(changes).where(eq(trips.id, trip.id)).returning());
}

export async function saveStage(
  tx: Transaction,
  trip: TripRow,
  transition: StageTransition,
  now: Date,
): Promise<TripRow> {
  const changes = getStageChanges(trip, transition, now);
  return changes === null ? trip : saveTrip(tx, trip, changes);
}

/** Puts the vehicle of a finished trip at the end of a plant's queue; by default its own plant's. */
export async function releaseVehicle(
  tx: Transaction,
  trip: TripRow,
  plantId?: string,
): Promise<void> {
  const waitingSince = trip.cancelledAt ?? getLatestStageTime(trip);
  await tx.update(vehicles).set({ waitingSince, plantId }).where(eq(vehicles.id, trip.vehicleId));
}

async function notifyDriver(
  tx: Transaction,
  tripId: string,
  { actor, now }: ActorAtTime,
  { type, title, describeTrip }: DriverNotice,
): Promise<void> {
  const trip = await getTrip(tx, actor, now, tripId);
  await notifyUsers(
    tx,
    { group: 'user', userId: trip.driverId },
    {
      type,
      title,
      body: describeTrip(trip),
      subjectId: tripId,
      createdAt: now,
    },
  );
}

export function notifyOfAssignment(
  tx: Transaction,
  tripId: string,
  assignment: ActorAtTime,
  title: 'New trip' | 'Load changed' | 'Trip changed',
): Promise<void> {
  return notifyDriver(tx, tripId, assignment, {
    type: 'trip_assigned',
    title,
    describeTrip: ({ loadM3, task, plant, site }) =>
      `Load ${loadM3} m³ of ${task.grade} at ${plant.name} for ${site.name}.`,
  });
}

export async function saveCancellation(
  tx: Transaction,
  trip: TripRow,
  cancellation: ActorAtTime & { reason: string },
): Promise<void> {
  const { actor, now, reason } = cancellation;
  const cancelledTrip = await saveTrip(tx, trip, {
    status: 'cancelled',
    cancelledAt: max([now, getLatestStageTime(trip)]),
    cancelReason: reason,
    stageAuthors: { ...trip.stageAuthors, cancelled: getStageAuthor(actor) },
  });
  // A vehicle that was never loaded keeps its position in the queue.
  if (trip.status !== 'assigned') await releaseVehicle(tx, cancelledTrip);
  await notifyDriver(tx, trip.id, cancellation, {
    type: 'trip_cancelled',
    title: 'Trip cancelled',
    describeTrip: ({ site }) => `${site.name}: ${reason}`,
  });
  await publishTripEvents(tx, [cancelledTrip]);
}
