import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { fetchDeskSettings, saveDeskSettings } from '../../services/deskApi';
import type { DeskSettings } from '../../types/api';
import { useScreenQuery } from '../useScreenQuery';

const QUERY_KEY = ['desk', 'settings'];

export function useDeskSettings(): UseQueryResult<DeskSettings> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchDeskSettings(client),
    meta: { topics: ['desk'] },
  });
}

export function useSaveDeskSettings(): (settings: DeskSettings) => Promise<DeskSettings> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (settings: DeskSettings) => saveDeskSettings(client, settings),
    onSuccess: (settings) => queryClient.setQueryData(QUERY_KEY, settings),
  }).mutateAsync;
}
