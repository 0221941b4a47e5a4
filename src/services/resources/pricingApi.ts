import type { CompanyPrice, Currency, Pricing } from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function fetchCurrencies(client: ApiClient): Promise<{ items: Currency[] }> {
  return client.get('/desk/currencies');
}

export function fetchPricing(client: ApiClient): Promise<Pricing> {
  return client.get('/desk/pricing');
}

export function savePricing(client: ApiClient, pricing: Pricing): Promise<Pricing> {
  return client.put('/desk/pricing', pricing);
}

export function fetchCompanyPrice(client: ApiClient, companyId: string): Promise<CompanyPrice> {
  return client.get(`/desk/companies/${companyId}/price`);
}

export function saveCompanyPrice(
  client: ApiClient,
  companyId: string,
  packagePrice: number | null,
): Promise<CompanyPrice> {
  return client.patch(`/desk/companies/${companyId}`, { packagePrice });
}
