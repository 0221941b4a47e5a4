import type { Account } from '../../../src/types/api';
import { FakeReply, type FakeApi } from './fakeApi';

/** Any credentials sign in as `account`, with the token `token-<user id>`. */
export function addAuthRoutes(api: FakeApi, account: Account): void {
  api.on('GET', '/health', () => ({ status: 'ok' }));
  api.on('POST', '/auth/login', () => ({ ...account, token: `token-${account.user.id}` }));
  api.on('GET', '/auth/account', () => account);
  api.on('POST', '/auth/logout', () => new FakeReply(204));
}
