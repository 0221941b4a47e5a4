import type { Trip, TripStage, TripStatus } from '../../types/api';
import type { StageEntry } from '../../types/driver';
import { countReachedStages, TRIP_STAGES } from '../trips/tripStatus';

/** A trip as its driver sees it: the server's record, advanced by the stages in the outbox. */
export interface TripProgress {
  trip: Trip;
  status: TripStatus;
  stageTimes: Trip['stageTimes'];
  /** The stages whose time the server does not have yet. */
  queuedStages: TripStage[];
  nextStage: TripStage | null;
}

export function getTripProgress(trip: Trip, entries: StageEntry[]): TripProgress {
  const { status, stageTimes, nextStage } = trip;
  if (nextStage === null) return { trip, status, stageTimes, queuedStages: [], nextStage };

  const queuedEntries = entries.filter(
    (entry) =>
      entry.payload.tripId === trip.id &&
      entry.status !== 'failed' &&
      !stageTimes[entry.payload.stage],
  );
  const queuedStages = queuedEntries.map(({ payload }) => payload.stage);
  const queuedTimes = queuedEntries.map(({ payload, createdAt }) => [payload.stage, createdAt]);
  const reachedCount = Math.max(...[status, ...queuedStages].map(countReachedStages));
  return {
    trip,
    status: TRIP_STAGES[reachedCount - 1] ?? status,
    stageTimes: { ...stageTimes, ...Object.fromEntries(queuedTimes) },
    queuedStages,
    nextStage: TRIP_STAGES[reachedCount] ?? null,
  };
}

/** Whether `stage` was recorded, queued or skipped. */
export function hasPassedStage({ nextStage }: TripProgress, stage: TripStage): boolean {
  return nextStage === null || countReachedStages(stage) < countReachedStages(nextStage);
}

/** The delivery note is often signed while the truck is still unloading. */
export function canAddSignature(progress: TripProgress): boolean {
  return hasPassedStage(progress, 'unloading');
}

/** The first stage with a time, which substitutes for a skipped Loaded. */
export function getFirstStage({ stageTimes }: TripProgress): TripStage | undefined {
  return TRIP_STAGES.find((stage) => stageTimes[stage]);
}

/** Undefined once `trip` is over. It is not over while its last stage can still be undone. */
export function getCurrentProgress(
  trip: Trip,
  entries: StageEntry[],
  undoableEntry: StageEntry | undefined,
): TripProgress | undefined {
  const progress = getTripProgress(trip, entries);
  const isUndoable = trip.nextStage !== null && undoableEntry?.payload.tripId === trip.id;
  return progress.nextStage || isUndoable ? progress : undefined;
}
