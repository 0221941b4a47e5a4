import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { fetchDeskSettings, saveDeskSettings } from '../../services/resources/deskApi';
import type { DeskSettings } from '../../types/api';
import { useScreenQuery } from '../useScreenQuery';

export function useDeskSettings(): UseQueryResult<DeskSettings> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['desk', 'settings'],
    queryFn: () => fetchDeskSettings(client),
    meta: { topics: ['desk'] },
  });
}

export function useSaveDeskSettings(): (settings: DeskSettings) => Promise<DeskSettings> {
  const client = useApiClient();
  return (settings) => saveDeskSettings(client, settings);
}
