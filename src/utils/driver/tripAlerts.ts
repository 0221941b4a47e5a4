import type { Trip } from '../../types/api';
import type { SignatureEntry, StageEntry } from '../../types/driver';
import { getElapsedMinutes } from '../dateFormat';
import { tripStatusStyles } from '../trips/tripStatus';

/** An older cancellation belongs to an earlier shift. */
const CANCELLATION_MAX_AGE_MINUTES = 12 * 60;

export interface TripAlert {
  /** A trip's id, or that of a refused photo's entry. */
  id: string;
  title: string;
  message: string;
  /** The refused outbox entries, which are discarded with the alert. */
  entryIds: string[];
  canRetry: boolean;
}

interface AlertSources {
  trips: Trip[];
  stageEntries: StageEntry[];
  signatureEntries: SignatureEntry[];
  dismissedTripIds: string[];
  now: Date;
}

function listStageLabels(entries: StageEntry[]): string {
  return entries.map(({ payload }) => tripStatusStyles[payload.stage].label).join(', ');
}

function buildCancellationAlert(trip: Trip, refusedEntries: StageEntry[]): TripAlert {
  const hasUnloaded = refusedEntries.some(({ payload }) => payload.stage === 'unloaded');
  const lines = [
    `Reason: ${trip.cancelReason}`,
    refusedEntries.length > 0 && `Not recorded: ${listStageLabels(refusedEntries)}.`,
    hasUnloaded && 'Dispatch can see that you unloaded, and can count the delivery.',
  ];
  return {
    id: trip.id,
    title: `Your trip to ${trip.site.name} was cancelled`,
    message: lines.filter(Boolean).join('\n'),
    entryIds: refusedEntries.map(({ id }) => id),
    canRetry: false,
  };
}

/** What the driver must be told: cancelled trips, and entries that the server refused. */
export function listTripAlerts(sources: AlertSources): TripAlert[] {
  const { trips, stageEntries, signatureEntries, dismissedTripIds, now } = sources;
  const refusedStages = stageEntries.filter(({ status }) => status === 'failed');
  const recentlyCancelledTrips = trips.filter(
    ({ id, stageTimes: { cancelled } }) =>
      cancelled &&
      getElapsedMinutes(cancelled, now) < CANCELLATION_MAX_AGE_MINUTES &&
      !dismissedTripIds.includes(id),
  );
  const tripIds = new Set([
    ...recentlyCancelledTrips.map(({ id }) => id),
    ...refusedStages.map(({ payload }) => payload.tripId),
  ]);

  const stageAlerts = [...tripIds].map((tripId) => {
    const trip = trips.find(({ id }) => id === tripId);
    const entries = refusedStages.filter(({ payload }) => payload.tripId === tripId);
    if (trip?.status === 'cancelled') return buildCancellationAlert(trip, entries);
    return {
      id: tripId,
      title: `Not recorded: ${listStageLabels(entries)}`,
      message: entries.at(-1)?.error?.message ?? '',
      entryIds: entries.map(({ id }) => id),
      canRetry: true,
    };
  });
  const signatureAlerts = signatureEntries
    .filter(({ status }) => status === 'failed')
    .map(({ id, error }) => ({
      id,
      title: 'A signature photo wasn’t saved',
      message: error?.message ?? '',
      entryIds: [id],
      canRetry: true,
    }));
  return [...stageAlerts, ...signatureAlerts];
}
