import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  fetchAllAccounts,
  fetchCustomers,
  fetchCustomerSummary,
} from '../../services/resources/deskApi';
import type { Customer, CustomerSummary, User } from '../../types/api';
import { POLL_INTERVAL_MS, useScreenListQuery, useScreenQuery } from '../useScreenQuery';

/** Lists the first managers who have not set up a company yet, then the companies. */
export function useCustomers(
  search: string | undefined,
): UseInfiniteQueryResult<(User | Customer)[]> {
  const client = useApiClient();
  return useScreenListQuery<User | Customer>({
    queryKey: ['desk', 'customers', search],
    fetchPage: async (cursor) => {
      const [pendingManagers, companies] = await Promise.all([
        cursor ? [] : fetchAllAccounts(client, 'managers', search),
        fetchCustomers(client, { search, cursor }),
      ]);
      return { ...companies, items: [...pendingManagers, ...companies.items] };
    },
    placeholderData: keepPreviousData,
    meta: { topics: ['desk', 'chat'], persist: !search },
  });
}

export function useCustomerSummary(companyId: string): UseQueryResult<CustomerSummary> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['desk', 'customer', companyId],
    queryFn: () => fetchCustomerSummary(client, companyId),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: ['desk', 'topups'] },
  });
}
