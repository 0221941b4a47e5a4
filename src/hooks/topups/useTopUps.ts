import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import type { ApiClient } from '../../services/api/apiClient';
import {
  confirmTopUpPayment,
  fetchTopUpCounts,
  fetchTopUpOrder,
  fetchTopUpOrders,
  fetchTopUpQuote,
  rejectTopUpOrder,
  submitTopUpOrder,
  type TopUpCountFilter,
  type TopUpFilter,
} from '../../services/resources/topUpsApi';
import type { NewTopUpOrderInput, TopUpCounts, TopUpOrder, TopUpQuote } from '../../types/api';
import { POLL_INTERVAL_MS, useScreenListQuery, useScreenQuery } from '../useScreenQuery';

type OrderMutation<Input> = UseMutationResult<TopUpOrder, Error, Input>;

function getOrderKey(orderId: string): string[] {
  return ['topups', 'order', orderId];
}

export function useTopUpOrders(filter: TopUpFilter): UseInfiniteQueryResult<TopUpOrder[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['topups', 'list', filter],
    fetchPage: (cursor) => fetchTopUpOrders(client, filter, cursor),
    placeholderData: filter.search ? keepPreviousData : undefined,
    meta: { topics: ['topups'], persist: !filter.search },
  });
}

export function useTopUpCounts(filter: TopUpCountFilter = {}): UseQueryResult<TopUpCounts> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['topups', 'counts', filter],
    queryFn: () => fetchTopUpCounts(client, filter),
    placeholderData: keepPreviousData,
    meta: { topics: ['topups'], persist: !filter.search },
  });
}

export function useTopUpOrder(orderId: string): UseQueryResult<TopUpOrder> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => fetchTopUpOrder(client, orderId),
    refetchInterval: ({ state }) => state.data?.status === 'submitted' && POLL_INTERVAL_MS,
    meta: { topics: ['topups'] },
  });
}

export function useTopUpQuote(vehicleId: string): UseQueryResult<TopUpQuote> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['topups', 'quote', vehicleId],
    queryFn: vehicleId ? () => fetchTopUpQuote(client, vehicleId) : skipToken,
    meta: { topics: ['topups'], persist: false },
  });
}

function useOrderMutation<Input>(
  sendRequest: (client: ApiClient, input: Input) => Promise<TopUpOrder>,
): OrderMutation<Input> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendRequest(client, input),
    onSuccess: (order) => queryClient.setQueryData(getOrderKey(order.id), order),
    meta: { topics: ['topups'] },
  });
}

export function useSubmitTopUp(): OrderMutation<NewTopUpOrderInput> {
  return useOrderMutation(submitTopUpOrder);
}

export function useConfirmPayment(): OrderMutation<string> {
  return useOrderMutation(confirmTopUpPayment);
}

export function useRejectTopUp(orderId: string): OrderMutation<string> {
  return useOrderMutation((client, reason) => rejectTopUpOrder(client, orderId, reason));
}
