import type {
  Company,
  CompanyChangesInput,
  CreatedIngestKey,
  IngestKey,
  NewCompanyInput,
  NewIngestKeyInput,
  TimeZone,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';

export function setUpCompany(client: ApiClient, company: NewCompanyInput): Promise<Company> {
  return client.post('/company', company);
}

export function updateCompany(client: ApiClient, changes: CompanyChangesInput): Promise<Company> {
  return client.patch('/company', changes);
}

export function fetchTimeZones(client: ApiClient): Promise<TimeZone[]> {
  return fetchAllPages(client, '/time-zones');
}

export function fetchIngestKeys(client: ApiClient): Promise<IngestKey[]> {
  return fetchAllPages(client, '/company/ingest-keys');
}

export function createIngestKey(
  client: ApiClient,
  key: NewIngestKeyInput,
): Promise<CreatedIngestKey> {
  return client.post('/company/ingest-keys', key);
}

export function revokeIngestKey(client: ApiClient, keyId: string): Promise<void> {
  return client.delete(`/company/ingest-keys/${keyId}`);
}
