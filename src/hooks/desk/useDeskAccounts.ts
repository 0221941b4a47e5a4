import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useApiClient } from '../../context/session';
import {
  createAccount,
  fetchAllAccounts,
  resetAccountPassword,
  updateDeskAccount,
  type AccountResource,
} from '../../services/resources/deskApi';
import type { NewAccountInput, User } from '../../types/api';
import { useScreenQuery } from '../useScreenQuery';

/** Includes deactivated accounts. */
export function useAllDeskAccounts(): UseQueryResult<User[]> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['desk', 'accounts'],
    queryFn: () => fetchAllAccounts(client, 'accounts'),
    meta: { topics: ['desk'] },
  });
}

/** Only an unedited retry keeps its id, so that a success always means that these credentials were stored. */
export function useCreateAccount(
  resource: AccountResource,
): (account: NewAccountInput) => Promise<User> {
  const client = useApiClient();
  const lastAttempt = useRef<{ id: string; json: string }>(undefined);
  return useMutation({
    mutationFn: (account: NewAccountInput) => {
      const json = JSON.stringify(account);
      if (lastAttempt.current?.json !== json) lastAttempt.current = { id: randomUUID(), json };
      return createAccount(client, resource, { ...account, id: lastAttempt.current.id });
    },
    meta: { topics: ['desk'] },
  }).mutateAsync;
}

export function useResetAccountPassword({ id, role }: User): (password: string) => Promise<void> {
  const client = useApiClient();
  return (password) =>
    resetAccountPassword(client, role === 'desk' ? 'accounts' : 'managers', id, password);
}

export function useUpdateDeskAccount(
  userId: string,
): (changes: Pick<User, 'active'>) => Promise<User> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (changes: Pick<User, 'active'>) => updateDeskAccount(client, userId, changes),
    meta: { topics: ['desk'] },
  }).mutateAsync;
}
