import type {
  ListTanksData,
  NewTankCalibrationInput,
  NewTankInput,
  NewTankRefillInput,
  Tank,
  TankCalibration,
  TankCalibrationPage,
  TankChangesInput,
  TankChart,
  TankPage,
  TankRefill,
  TankRefillPage,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';

/** A history starts short, so that the sections under it stay in reach. */
function getHistoryQuery(cursor: string | undefined): { cursor?: string; limit: number } {
  return { cursor, limit: cursor ? 20 : 3 };
}

export function fetchTanks(client: ApiClient, query: ListTanksData['query']): Promise<TankPage> {
  return client.get('/tanks', query);
}

export function fetchTank(client: ApiClient, tankId: string): Promise<Tank> {
  return client.get(`/tanks/${tankId}`);
}

export function createTank(client: ApiClient, tank: NewTankInput): Promise<Tank> {
  return client.post('/tanks', tank);
}

export function updateTank(
  client: ApiClient,
  tankId: string,
  changes: TankChangesInput,
): Promise<Tank> {
  return client.patch(`/tanks/${tankId}`, changes);
}

export function fetchTankChart(client: ApiClient, tankId: string): Promise<TankChart> {
  return client.get(`/tanks/${tankId}/chart`);
}

export function fetchRefills(
  client: ApiClient,
  tankId: string,
  cursor?: string,
): Promise<TankRefillPage> {
  return client.get(`/tanks/${tankId}/refills`, getHistoryQuery(cursor));
}

export function createRefill(
  client: ApiClient,
  tankId: string,
  refill: NewTankRefillInput,
): Promise<TankRefill> {
  return client.post(`/tanks/${tankId}/refills`, refill);
}

export function deleteRefill(client: ApiClient, { tankId, id }: TankRefill): Promise<void> {
  return client.delete(`/tanks/${tankId}/refills/${id}`);
}

export function fetchCalibrations(
  client: ApiClient,
  tankId: string,
  cursor?: string,
): Promise<TankCalibrationPage> {
  return client.get(`/tanks/${tankId}/calibrations`, getHistoryQuery(cursor));
}

export function createCalibration(
  client: ApiClient,
  tankId: string,
  calibration: NewTankCalibrationInput,
): Promise<TankCalibration> {
  return client.post(`/tanks/${tankId}/calibrations`, calibration);
}
