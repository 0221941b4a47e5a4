import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { fetchHomeSummary } from '../../services/resources/homeApi';
import type { HomeSummary } from '../../types/api';
import { POLL_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['home'],
    queryFn: () => fetchHomeSummary(client),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: ['tasks', 'trips', 'vehicles', 'users', 'tanks', 'chat', 'company'] },
  });
}
