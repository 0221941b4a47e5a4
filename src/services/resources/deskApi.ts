import type {
  CustomerSummary,
  DeskOverview,
  DeskSettings,
  ListCustomersData,
  ListCustomersResponse,
  ListInboxData,
  ListInboxResponse,
  NewAccountInput,
  NewSavedReplyInput,
  SavedReply,
  SavedReplyChangesInput,
  User,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';

/** The two kinds of account that the desk administers: its own, and customers' managers. */
export type AccountResource = 'accounts' | 'managers';

export function fetchDeskOverview(client: ApiClient): Promise<DeskOverview> {
  return client.get('/desk/overview');
}

export function fetchInbox(
  client: ApiClient,
  query: ListInboxData['query'],
): Promise<ListInboxResponse> {
  return client.get('/desk/inbox', query);
}

export function fetchCustomers(
  client: ApiClient,
  query: ListCustomersData['query'],
): Promise<ListCustomersResponse> {
  return client.get('/desk/companies', query);
}

export function fetchCustomerSummary(
  client: ApiClient,
  companyId: string,
): Promise<CustomerSummary> {
  return client.get(`/desk/companies/${companyId}`);
}

/** Of the managers, the server lists those who have not set up a company. */
export function fetchAllAccounts(
  client: ApiClient,
  resource: AccountResource,
  search?: string,
): Promise<User[]> {
  return fetchAllPages(client, `/desk/${resource}`, { search });
}

export function createAccount(
  client: ApiClient,
  resource: AccountResource,
  account: NewAccountInput,
): Promise<User> {
  return client.post(`/desk/${resource}`, account);
}

export function resetAccountPassword(
  client: ApiClient,
  resource: AccountResource,
  userId: string,
  password: string,
): Promise<void> {
  return client.put(`/desk/${resource}/${userId}/password`, { password });
}

export function updateDeskAccount(
  client: ApiClient,
  userId: string,
  changes: Pick<User, 'active'>,
): Promise<User> {
  return client.patch(`/desk/accounts/${userId}`, changes);
}

export function fetchDeskSettings(client: ApiClient): Promise<DeskSettings> {
  return client.get('/desk/settings');
}

export function saveDeskSettings(client: ApiClient, settings: DeskSettings): Promise<DeskSettings> {
  return client.put('/desk/settings', settings);
}

export function fetchAllSavedReplies(client: ApiClient): Promise<SavedReply[]> {
  return fetchAllPages(client, '/desk/saved-replies');
}

export function createSavedReply(
  client: ApiClient,
  reply: NewSavedReplyInput,
): Promise<SavedReply> {
  return client.post('/desk/saved-replies', reply);
}

export function updateSavedReply(
  client: ApiClient,
  id: string,
  changes: SavedReplyChangesInput,
): Promise<SavedReply> {
  return client.patch(`/desk/saved-replies/${id}`, changes);
}

export function deleteSavedReply(client: ApiClient, id: string): Promise<void> {
  return client.delete(`/desk/saved-replies/${id}`);
}
