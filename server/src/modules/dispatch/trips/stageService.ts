import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import type { Transaction } from '../../../db/client.ts';
import type { TripRow } from '../../../db/schema/dispatch.ts';
import { plants } from '../../../db/schema/sites.ts';
import { livePositions } from '../../../db/schema/vehicles.ts';
import { refuseByRule } from '../../../lib/refusal.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import { findPlantAt } from '../geofenceRules.ts';
import { reapplyGeofences } from '../geofenceService.ts';
import { refreshTaskStatus } from '../tasks/taskService.ts';
import type { DeliveryReview, StageReport, Trip } from './schemas.ts';
import { clampStageTime, type StageTransition } from './stageRules.ts';
import { changeTrip } from './tripService.ts';
import { getStageAuthor, releaseVehicle, saveStage, saveTrip } from './tripWrites.ts';

async function findCurrentPlantId(tx: Transaction, trip: TripRow): Promise<string | undefined> {
  const [lastFix] = await tx
    .select()
    .from(livePositions)
    .where(eq(livePositions.vehicleId, trip.vehicleId));
  if (lastFix === undefined) return undefined;
  const companyPlants = await tx.select().from(plants).where(eq(plants.companyId, trip.companyId));
  return findPlantAt(lastFix, companyPlants)?.id;
}

async function advanceTrip(
  tx: Transaction,
  trip: TripRow,
  transition: StageTransition,
  now: Date,
): Promise<void> {
  const savedTrip = await saveStage(tx, trip, transition, now);
  if (savedTrip === trip || trip.status === 'returned') return;
  const { stage } = transition;
  const stageTime = savedTrip[`${stage}At`] ?? now;
  if (stage === 'returned') await releaseVehicle(tx, savedTrip, await findCurrentPlantId(tx, trip));
  if (stage === 'departed' || stage === 'unloaded') {
    await reapplyGeofences(tx, trip.vehicleId, stageTime, now);
  }
}

export async function recordStage(
  context: ServerContext,
  actor: CompanyActor,
  tripId: string,
  { status: stage, at }: StageReport,
): Promise<Trip> {
  const author = getStageAuthor(actor);
  const savedTrip = await changeTrip(context, actor, tripId, async (tx, { task, trip }, now) => {
    if (trip.status !== 'cancelled') {
      if (author.source === 'driver' && trip.seenAt === null) {
        await saveTrip(tx, trip, { seenAt: now });
      }
      await advanceTrip(tx, trip, { stage, at: at ?? now, author }, now);
      await refreshTaskStatus(tx, task);
    } else if (stage === 'unloaded' && trip.stageAuthors.unloaded === undefined) {
      await saveTrip(tx, trip, {
        refusedUnloadedAt: clampStageTime(trip, stage, at ?? now, now),
        stageAuthors: { ...trip.stageAuthors, unloaded: author },
      });
    }
  });
  // Thrown after the commit, so that a refused Unloaded is kept.
  if (savedTrip.status === 'cancelled') {
    throw refuseByRule(
      'trip_cancelled',
      stage === 'unloaded'
        ? 'This trip was cancelled. The dispatcher can see that it was unloaded.'
        : 'This trip was cancelled.',
    );
  }
  return savedTrip;
}

/** A delivered trip becomes `returned`, because its vehicle may be on another trip by now. */
export function reviewRefusedUnloaded(
  context: ServerContext,
  actor: CompanyActor,
  tripId: string,
  { isDelivered }: DeliveryReview,
): Promise<Trip> {
  return changeTrip(context, actor, tripId, async (tx, { task, trip }) => {
    if (trip.refusedUnloadedAt === null) {
      if (trip.status === (isDelivered ? 'returned' : 'cancelled')) return;
      throw refuseByRule('nothing_to_review', 'This trip has no unloading left to review.');
    }
    await saveTrip(tx, trip, {
      refusedUnloadedAt: null,
      ...(isDelivered && {
        status: 'returned',
        unloadedAt: trip.refusedUnloadedAt,
        cancelledAt: null,
        cancelReason: null,
        stageAuthors: { ...trip.stageAuthors, cancelled: undefined },
      }),
    });
    await refreshTaskStatus(tx, task);
  });
}
