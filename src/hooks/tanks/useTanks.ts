import {
  keepPreviousData,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  createTank,
  fetchTank,
  fetchTankChart,
  fetchTanks,
  updateTank,
} from '../../services/resources/tanksApi';
import type { NewTankInput, Tank, TankChart, TankGroup, TankPage } from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { POLL_INTERVAL_MS, useScreenPagesQuery, useScreenQuery } from '../useScreenQuery';

// Tanks are polled too, because a sensor turns silent without any write.
export function useTanks(
  group: TankGroup,
  search: string | undefined,
): UseInfiniteQueryResult<InfiniteData<TankPage>> {
  const client = useApiClient();
  return useScreenPagesQuery({
    queryKey: ['tanks', 'list', group, search],
    fetchPage: (cursor) => fetchTanks(client, { group, search, cursor }),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: ['tanks', 'projects'], persist: !search },
  });
}

export function useTank(tankId: string): UseQueryResult<Tank> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['tanks', 'detail', tankId],
    queryFn: () => fetchTank(client, tankId),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: ['tanks', 'projects'] },
  });
}

export function useTankChart(tankId: string): UseQueryResult<TankChart> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['tanks', 'chart', tankId],
    queryFn: () => fetchTankChart(client, tankId),
    meta: { topics: ['tanks'] },
  });
}

export function useSaveTank(tank?: Tank): (fields: NewTankInput) => Promise<Tank> {
  return useSaveRecord<Tank, NewTankInput>({
    record: tank,
    create: createTank,
    update: updateTank,
    topics: ['tanks'],
  });
}
