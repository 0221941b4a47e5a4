import type { StatusStyle, Tone } from '../../theme';
import type { ConcreteAge, Trip, TripStage, TripStatus } from '../../types/api';
import { formatDay, formatDuration, formatTime, getElapsedMinutes } from '../dateFormat';
import { preventLineBreaks } from '../textFormat';

export const TRIP_STAGES: TripStage[] = [
  'loaded',
  'departed',
  'arrived',
  'unloading',
  'unloaded',
  'returned',
];

export const tripStatusStyles: Record<TripStatus, StatusStyle> = {
  assigned: { label: 'Assigned', tone: 'amber' },
  loaded: { label: 'Loaded', tone: 'amber' },
  departed: { label: 'Departed', tone: 'blue' },
  arrived: { label: 'Arrived', tone: 'violet' },
  unloading: { label: 'Unloading', tone: 'violet' },
  unloaded: { label: 'Unloaded', tone: 'teal' },
  returned: { label: 'Returned', tone: 'green' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
};

/** Fresh concrete has no tone, so that only a warning draws the eye. */
export const concreteAgeTones: Record<ConcreteAge['level'], Tone | undefined> = {
  fresh: undefined,
  warning: 'amber',
  over_limit: 'red',
};

/** 0 for an assigned or cancelled trip, and 6 for a returned one. */
export function countReachedStages(status: TripStatus): number {
  return TRIP_STAGES.findIndex((stage) => stage === status) + 1;
}

/** Whether a trip in `status` counts as delivered. */
export function isDelivered(status: TripStatus): boolean {
  return countReachedStages(status) >= countReachedStages('unloaded');
}

/** The age of the concrete while it is still on the truck; null before and after. */
export function getAgeOnBoard({
  status,
  concreteAge,
}: Pick<Trip, 'status' | 'concreteAge'>): ConcreteAge | null {
  return isDelivered(status) ? null : concreteAge;
}

/** The day on which the trip was assigned, such as "Yesterday". */
export function formatTripDay({ stageTimes, task }: Trip, timeZone: string): string {
  return formatDay(stageTimes.assigned ?? task.requiredAt, timeZone);
}

/** The latest facts of a trip, such as "Loaded 09:28 · Departed 09:33 · Arrives about 09:52". */
export function describeTripProgress(trip: Trip, timeZone: string): string {
  const { status, stageTimes, estimatedArrivalAt } = trip;
  const describeStage = (stage: TripStatus): string | undefined =>
    stageTimes[stage] &&
    preventLineBreaks(
      `${tripStatusStyles[stage].label} ${formatTime(stageTimes[stage], timeZone)}`,
    );
  const { assigned, returned } = stageTimes;
  return [
    status === 'departed' && describeStage('loaded'),
    status === 'unloading' && describeStage('arrived'),
    describeStage(status) ?? describeStage('unloaded'),
    estimatedArrivalAt &&
      preventLineBreaks(`Arrives about ${formatTime(estimatedArrivalAt, timeZone)}`),
    assigned &&
      returned &&
      preventLineBreaks(`Round trip ${formatDuration(getElapsedMinutes(assigned, returned))}`),
    trip.cancelReason,
    trip.signaturePhotoUrl && 'Signature photo',
  ]
    .filter(Boolean)
    .join(' · ');
}
