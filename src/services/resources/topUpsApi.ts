import type {
  NewTopUpOrderInput,
  TopUpCounts,
  TopUpOrder,
  TopUpOrderPage,
  TopUpQuote,
  TopUpStatus,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export interface TopUpFilter {
  status?: TopUpStatus;
  vehicleId?: string;
  search?: string;
  limit?: number;
}

export function fetchTopUpOrders(
  client: ApiClient,
  filter: TopUpFilter,
  cursor?: string,
): Promise<TopUpOrderPage> {
  return client.get('/topups', { ...filter, cursor });
}

export function fetchTopUpCounts(client: ApiClient, search?: string): Promise<TopUpCounts> {
  return client.get('/topups/counts', { search });
}

export function fetchTopUpOrder(client: ApiClient, orderId: string): Promise<TopUpOrder> {
  return client.get(`/topups/${orderId}`);
}

export function fetchTopUpQuote(client: ApiClient, vehicleId: string): Promise<TopUpQuote> {
  return client.get('/topups/quote', { vehicleId });
}

export function submitTopUpOrder(
  client: ApiClient,
  order: NewTopUpOrderInput,
): Promise<TopUpOrder> {
  return client.post('/topups', order);
}

export function confirmTopUpPayment(client: ApiClient, orderId: string): Promise<TopUpOrder> {
  return client.post(`/topups/${orderId}/confirm-payment`);
}

export function rejectTopUpOrder(
  client: ApiClient,
  orderId: string,
  reason: string,
): Promise<TopUpOrder> {
  return client.post(`/topups/${orderId}/reject`, { reason });
}
