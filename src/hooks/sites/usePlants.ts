import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  createPlant,
  fetchAllPlants,
  fetchPlant,
  updatePlant,
} from '../../services/resources/plantsApi';
import type { NewPlantInput, Plant } from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { useScreenQuery } from '../useScreenQuery';

export function useAllPlants(): UseQueryResult<Plant[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['plants', 'all'],
    queryFn: () => fetchAllPlants(client),
    meta: { topics: ['plants'] },
  });
}

export function usePlant(plantId: string): UseQueryResult<Plant> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['plants', 'detail', plantId],
    queryFn: () => fetchPlant(client, plantId),
    meta: { topics: ['plants'] },
  });
}

export function useSavePlant(plant?: Plant): (fields: NewPlantInput) => Promise<Plant> {
  return useSaveRecord<Plant, NewPlantInput>({
    record: plant,
    create: createPlant,
    update: updatePlant,
    topics: ['plants'],
  });
}
