import type {
  ListVehiclesData,
  NewVehicleInput,
  Vehicle,
  VehicleChangesInput,
  VehicleGroup,
  VehiclePage,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';

export function fetchVehicles(
  client: ApiClient,
  query: ListVehiclesData['query'],
): Promise<VehiclePage> {
  return client.get('/vehicles', query);
}

export function fetchAllVehicles(client: ApiClient, group: VehicleGroup): Promise<Vehicle[]> {
  return fetchAllPages(client, '/vehicles', { group });
}

export function fetchVehicle(client: ApiClient, vehicleId: string): Promise<Vehicle> {
  return client.get(`/vehicles/${vehicleId}`);
}

export function createVehicle(client: ApiClient, vehicle: NewVehicleInput): Promise<Vehicle> {
  return client.post('/vehicles', vehicle);
}

export function updateVehicle(
  client: ApiClient,
  vehicleId: string,
  changes: VehicleChangesInput,
): Promise<Vehicle> {
  return client.patch(`/vehicles/${vehicleId}`, changes);
}
