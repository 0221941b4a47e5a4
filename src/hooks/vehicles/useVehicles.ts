import {
  keepPreviousData,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  createVehicle,
  fetchAllVehicles,
  fetchVehicle,
  fetchVehicles,
  updateVehicle,
} from '../../services/resources/vehiclesApi';
import type {
  EventTopic,
  NewVehicleInput,
  Vehicle,
  VehicleChangesInput,
  VehicleGroup,
  VehiclePage,
} from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { POLL_INTERVAL_MS, useScreenPagesQuery, useScreenQuery } from '../useScreenQuery';

const SOURCE_TOPICS: EventTopic[] = ['vehicles', 'trips', 'plants', 'topups'];
const CHANGED_TOPICS: EventTopic[] = ['vehicles', 'users'];

export function useVehicles(
  group: VehicleGroup,
  search: string | undefined,
): UseInfiniteQueryResult<InfiniteData<VehiclePage>> {
  const client = useApiClient();
  return useScreenPagesQuery({
    queryKey: ['vehicles', 'list', group, search],
    fetchPage: (cursor) => fetchVehicles(client, { group, search, cursor }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: SOURCE_TOPICS, persist: !search },
  });
}

export function useAllVehicles(group: VehicleGroup = 'active'): UseQueryResult<Vehicle[]> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['vehicles', 'all', group],
    queryFn: () => fetchAllVehicles(client, group),
    meta: { topics: SOURCE_TOPICS },
  });
}

export function useVehicle(vehicleId: string): UseQueryResult<Vehicle> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['vehicles', 'detail', vehicleId],
    queryFn: () => fetchVehicle(client, vehicleId),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: [...SOURCE_TOPICS, 'positions'] },
  });
}

export function useSaveVehicle(vehicle?: Vehicle): (fields: NewVehicleInput) => Promise<Vehicle> {
  return useSaveRecord<Vehicle, NewVehicleInput>({
    record: vehicle,
    create: createVehicle,
    update: updateVehicle,
    topics: CHANGED_TOPICS,
  });
}

export function useUpdateVehicle(
  vehicleId: string,
): UseMutationResult<Vehicle, Error, VehicleChangesInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (changes) => updateVehicle(client, vehicleId, changes),
    meta: { topics: CHANGED_TOPICS },
  });
}
