import type {
  NewTopUpOrderInput,
  TopUpCounts,
  TopUpOrder,
  TopUpOrderPage,
  TopUpQuote,
  TopUpStatus,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export interface TopUpCountFilter {
  companyId?: string;
  search?: string;
}

export interface TopUpFilter extends TopUpCountFilter {
  status?: TopUpStatus;
  vehicleId?: string;
  limit?: number;
}

export function fetchTopUpOrders(
  client: ApiClient,
  filter: TopUpFilter,
  cursor?: string,
): Promise<TopUpOrderPage> {
  return client.get('/topups', { ...filter, cursor });
}

export function fetchTopUpCounts(
  client: ApiClient,
  filter: TopUpCountFilter,
): Promise<TopUpCounts> {
  return client.get('/topups/counts', { ...filter });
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
