import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  fetchCompanyPrice,
  fetchCurrencies,
  fetchPricing,
  saveCompanyPrice,
  savePricing,
} from '../../services/resources/pricingApi';
import type { CompanyPrice, Currency, Pricing } from '../../types/api';
import { useScreenQuery } from '../useScreenQuery';

export function usePricing(): UseQueryResult<{ pricing: Pricing; currencies: Currency[] }> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['pricing'],
    queryFn: async () => {
      const [pricing, { items }] = await Promise.all([
        fetchPricing(client),
        fetchCurrencies(client),
      ]);
      return { pricing, currencies: items };
    },
    meta: { topics: ['topups'], persist: false },
  });
}

export function useSavePricing(): UseMutationResult<Pricing, Error, Pricing> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (pricing) => savePricing(client, pricing),
    meta: { topics: ['topups'] },
  });
}

export function useCompanyPrice(companyId: string): UseQueryResult<CompanyPrice> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['companyPrice', companyId],
    queryFn: () => fetchCompanyPrice(client, companyId),
    meta: { topics: ['topups'] },
  });
}

export function useSaveCompanyPrice(
  companyId: string,
): UseMutationResult<CompanyPrice, Error, number | null> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (packagePrice) => saveCompanyPrice(client, companyId, packagePrice),
    meta: { topics: ['topups'] },
  });
}
