import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import type { ApiClient } from '../../services/api/apiClient';
import {
  assignTrip,
  cancelTrip,
  changeLoad,
  fetchTrip,
  fetchTrips,
  recordStage,
  reviewDelivery,
} from '../../services/resources/tripsApi';
import type {
  DeliveryReviewInput,
  EventTopic,
  ListTripsData,
  LoadChangeInput,
  NewTripInput,
  StageReportInput,
  Trip,
  TripCancellationInput,
} from '../../types/api';
import { POLL_INTERVAL_MS, useScreenListQuery, useScreenQuery } from '../useScreenQuery';

type TripFilter = Pick<NonNullable<ListTripsData['query']>, 'taskId' | 'state'>;
type TripMutation<Input> = UseMutationResult<Trip, Error, Input>;

export const TRIP_SOURCE_TOPICS: EventTopic[] = [
  'trips',
  'vehicles',
  'users',
  'projects',
  'plants',
  'company',
];

function getTripKey(tripId: string): string[] {
  return ['trips', 'detail', tripId];
}

/** Newest first. A driver receives only their own trips. */
export function useTrips(filter: TripFilter): UseInfiniteQueryResult<Trip[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['trips', 'list', filter],
    fetchPage: (cursor) => fetchTrips(client, { ...filter, cursor }),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: TRIP_SOURCE_TOPICS },
  });
}

export function useTrip(tripId: string): UseQueryResult<Trip> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: getTripKey(tripId),
    queryFn: () => fetchTrip(client, tripId),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: TRIP_SOURCE_TOPICS },
  });
}

function useTripMutation<Input>(
  sendRequest: (client: ApiClient, input: Input) => Promise<Trip>,
): TripMutation<Input> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendRequest(client, input),
    onSuccess: (trip) =>
      queryClient.setQueryData<Trip>(getTripKey(trip.id), (cached) => cached && trip),
    meta: { topics: ['trips'] },
  });
}

export function useAssignTrip(): TripMutation<NewTripInput> {
  return useTripMutation(assignTrip);
}

export function useChangeLoad(tripId: string): TripMutation<LoadChangeInput> {
  return useTripMutation((client, change) => changeLoad(client, tripId, change));
}

/** For the office. A driver's stages go through the outbox. */
export function useRecordStage(tripId: string): TripMutation<StageReportInput> {
  return useTripMutation((client, report) => recordStage(client, tripId, report));
}

export function useCancelTrip(tripId: string): TripMutation<TripCancellationInput> {
  return useTripMutation((client, cancellation) => cancelTrip(client, tripId, cancellation));
}

export function useReviewDelivery(tripId: string): TripMutation<DeliveryReviewInput> {
  return useTripMutation((client, review) => reviewDelivery(client, tripId, review));
}
