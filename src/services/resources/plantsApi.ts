import type { NewPlantInput, Plant, PlantChangesInput } from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';

export function fetchAllPlants(client: ApiClient): Promise<Plant[]> {
  return fetchAllPages(client, '/plants');
}

export function fetchPlant(client: ApiClient, plantId: string): Promise<Plant> {
  return client.get(`/plants/${plantId}`);
}

export function createPlant(client: ApiClient, plant: NewPlantInput): Promise<Plant> {
  return client.post('/plants', plant);
}

export function updatePlant(
  client: ApiClient,
  plantId: string,
  changes: PlantChangesInput,
): Promise<Plant> {
  return client.patch(`/plants/${plantId}`, changes);
}
