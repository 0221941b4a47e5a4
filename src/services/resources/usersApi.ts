import type {
  CompanyUser,
  ListUsersData,
  NewUserInput,
  UserChangesInput,
  UserPage,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';

export function fetchUsers(client: ApiClient, query: ListUsersData['query']): Promise<UserPage> {
  return client.get('/users', query);
}

export function fetchAllDrivers(client: ApiClient): Promise<CompanyUser[]> {
  return fetchAllPages(client, '/drivers');
}

export function fetchUser(client: ApiClient, userId: string): Promise<CompanyUser> {
  return client.get(`/users/${userId}`);
}

export function createUser(client: ApiClient, user: NewUserInput): Promise<CompanyUser> {
  return client.post('/users', user);
}

export function updateUser(
  client: ApiClient,
  userId: string,
  changes: UserChangesInput,
): Promise<CompanyUser> {
  return client.patch(`/users/${userId}`, changes);
}

export function resetUserPassword(
  client: ApiClient,
  userId: string,
  password: string,
): Promise<void> {
  return client.put(`/users/${userId}/password`, { password });
}
