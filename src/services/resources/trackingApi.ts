import type {
  IngestResult,
  LiveMap,
  LocationSharing,
  PhoneBatchInput,
  Track,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function fetchLiveMap(client: ApiClient): Promise<LiveMap> {
  return client.get('/map');
}

export function fetchTrack(client: ApiClient, vehicleId: string, hours: number): Promise<Track> {
  return client.get(`/vehicles/${vehicleId}/positions`, { hours });
}

export function fetchLocationSharing(client: ApiClient): Promise<LocationSharing> {
  return client.get('/positions/sharing');
}

export function reportPositions(client: ApiClient, batch: PhoneBatchInput): Promise<IngestResult> {
  return client.post('/positions', batch);
}

export function reportPermissionRefusal(client: ApiClient): Promise<void> {
  return client.post('/positions/permission-refusal');
}
