import type { Trip, TripStage } from '../types/api';
import type { StageEntry } from '../types/driver';
import { countReachedStages, TRIP_STAGES } from './tripStatus';

/** A trip as its driver sees it: the server's record, advanced by the stages in the outbox. */
export interface TripProgress {
  trip: Trip;
  stageTimes: Trip['stageTimes'];
  /** The stages whose time the server does not have yet. */
  queuedStages: TripStage[];
  nextStage: TripStage | null;
}

function getTripProgress(trip: Trip, entries: StageEntry[]): TripProgress {
  const queuedEntries = entries.filter(
    ({ payload, status }) =>
      payload.tripId === trip.id && status !== 'failed' && !trip.stageTimes[payload.stage],
  );
  const queuedStages = queuedEntries.map(({ payload }) => payload.stage);
  const queuedTimes = queuedEntries.map(({ payload, createdAt }) => [payload.stage, createdAt]);
  const reachedCount = Math.max(...[trip.status, ...queuedStages].map(countReachedStages));
  return {
    trip,
    stageTimes: { ...trip.stageTimes, ...Object.fromEntries(queuedTimes) },
    queuedStages,
    nextStage: TRIP_STAGES[reachedCount] ?? null,
  };
}

/** Whether `stage` was recorded, queued or skipped. */
export function hasPassedStage({ nextStage }: TripProgress, stage: TripStage): boolean {
  return nextStage === null || countReachedStages(stage) < countReachedStages(nextStage);
}

/** The first stage with a time, which stands in for a skipped Loaded. */
export function getFirstStage({ stageTimes }: TripProgress): TripStage | undefined {
  return TRIP_STAGES.find((stage) => stageTimes[stage]);
}

/** Undefined once `trip` is over. It is not over while its last stage can still be undone. */
export function getCurrentProgress(
  trip: Trip,
  entries: StageEntry[],
  undoableEntry: StageEntry | undefined,
): TripProgress | undefined {
  if (trip.nextStage === null) return undefined;
  const progress = getTripProgress(trip, entries);
  return progress.nextStage || undoableEntry?.payload.tripId === trip.id ? progress : undefined;
}
