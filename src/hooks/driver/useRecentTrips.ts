import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { RECENT_TRIPS_KEY } from '../../services/driver/tripOutbox';
import { fetchTrips } from '../../services/resources/tripsApi';
import type { Trip } from '../../types/api';
import { TRIP_SOURCE_TOPICS } from '../trips/useTrips';
import { POLL_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

const RECENT_TRIP_COUNT = 5;

/** Newest first, so an open trip leads. The others carry cancellations and the last delivery. */
export function useRecentTrips(): UseQueryResult<Trip[]> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: RECENT_TRIPS_KEY,
    queryFn: async () => (await fetchTrips(client, { limit: RECENT_TRIP_COUNT })).items,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: TRIP_SOURCE_TOPICS },
  });
}
