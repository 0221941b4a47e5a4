import type { Account, Credentials, SignInResult } from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export function createToken(client: ApiClient, credentials: Credentials): Promise<SignInResult> {
  return client.post('/auth/login', credentials);
}

export function revokeToken(client: ApiClient): Promise<void> {
  return client.post('/auth/logout');
}

export function fetchAccount(client: ApiClient): Promise<Account> {
  return client.get('/auth/account');
}
