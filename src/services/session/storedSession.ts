import type { Account } from '../../types/api';
import type { AppDependencies } from '../../types/dependencies';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';
import { AccountStorage } from './accountStorage';

const ACCOUNT_KEY = 'account';
const FORMAT_VERSION = 1;

export interface StoredSession {
  token: string;
  account: Account;
}

interface StoredToken {
  token: string;
  userId: string;
}

export function saveAccount(storage: AccountStorage, account: Account): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, serializeRecord(FORMAT_VERSION, account));
}

export async function saveSession(
  { storage, tokenStore }: AppDependencies,
  { token, account }: StoredSession,
): Promise<void> {
  const storedToken: StoredToken = { token, userId: account.user.id };
  await saveAccount(new AccountStorage(storage, account.user.id), account);
  await tokenStore.write(serializeRecord(FORMAT_VERSION, storedToken));
}

/** A token without its account is ignored: the iOS keychain outlives an uninstall. */
export async function loadSession({
  storage,
  tokenStore,
}: AppDependencies): Promise<StoredSession | null> {
  const storedToken = parseRecord<StoredToken>(FORMAT_VERSION, await tokenStore.read());
  if (!storedToken) return null;
  const accountText = await new AccountStorage(storage, storedToken.userId).getItem(ACCOUNT_KEY);
  const account = parseRecord<Account>(FORMAT_VERSION, accountText);
  return account ? { token: storedToken.token, account } : null;
}
