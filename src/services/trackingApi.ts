import type { LiveMap, Track } from '../types/api';
import type { ApiClient } from './api/apiClient';

export function fetchLiveMap(client: ApiClient): Promise<LiveMap> {
  return client.get('/map');
}

export function fetchTrack(client: ApiClient, vehicleId: string, hours: number): Promise<Track> {
  return client.get(`/vehicles/${vehicleId}/positions`, { hours });
}
