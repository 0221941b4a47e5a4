import { skipToken, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { fetchLiveMap, fetchTrack } from '../../services/resources/trackingApi';
import type { LiveMap, LiveVehicle, Track } from '../../types/api';
import type { MapPolyline } from '../../types/map';
import { getTrail } from '../../utils/tracking/track';
import { vehicleStatusStyles } from '../../utils/vehicles/vehicleStatus';
import { POLL_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

const TRAIL_HOURS = 1;

function useLiveMapOptions(): UseQueryOptions<LiveMap> {
  const client = useApiClient();
  return {
    queryKey: ['liveMap'],
    queryFn: () => fetchLiveMap(client),
    meta: { topics: ['positions', 'vehicles', 'trips', 'tasks', 'plants', 'projects', 'users'] },
  };
}

export function useLiveMap(): UseQueryResult<LiveMap> {
  return useScreenQuery({ ...useLiveMapOptions(), refetchInterval: POLL_INTERVAL_MS });
}

/** The cached live map, fetched only if there is none. */
export function useLiveMapSnapshot(): LiveMap | undefined {
  return useScreenQuery({ ...useLiveMapOptions(), staleTime: 'static' }).data;
}

/** It does not follow events, so that the time slider keeps its scale during a replay. */
export function useTrack(vehicleId: string, hours: number): UseQueryResult<Track> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['track', vehicleId, hours],
    queryFn: () => fetchTrack(client, vehicleId, hours),
    meta: { persist: false },
    gcTime: 0,
  });
}

/** The line that `vehicle` has driven in the last hour of its current trip. */
export function useTripTrail(vehicle: LiveVehicle | undefined): MapPolyline[] {
  const client = useApiClient();
  const { data } = useScreenQuery({
    queryKey: ['trail', vehicle?.id],
    queryFn: vehicle?.trip ? () => fetchTrack(client, vehicle.id, TRAIL_HOURS) : skipToken,
    meta: { persist: false },
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  if (!data || !vehicle?.trip || !vehicle.lastPosition) return [];
  const { tone } = vehicleStatusStyles[vehicle.status];
  return getTrail(data.items, vehicle.trip.assignedAt, vehicle.lastPosition).map(
    (points, index) => ({ id: `trail-${index}`, points, tone }),
  );
}
