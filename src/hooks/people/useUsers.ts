import {
  keepPreviousData,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  createUser,
  fetchAllDrivers,
  fetchUser,
  fetchUsers,
  resetUserPassword,
  updateUser,
} from '../../services/resources/usersApi';
import type {
  CompanyUser,
  EventTopic,
  ListUsersData,
  NewUserInput,
  UserChangesInput,
  UserPage,
} from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { useScreenPagesQuery, useScreenQuery } from '../useScreenQuery';

export type UserGroup = keyof UserPage['counts'];

const SOURCE_TOPICS: EventTopic[] = ['users', 'trips'];
const CHANGED_TOPICS: EventTopic[] = ['users', 'vehicles', 'account'];

function getGroupQuery(group: UserGroup): ListUsersData['query'] {
  if (group === 'all') return {};
  return group === 'inactive' ? { active: 'false' } : { role: group, active: 'true' };
}

export function useUsers(
  group: UserGroup,
  search: string | undefined,
): UseInfiniteQueryResult<InfiniteData<UserPage>> {
  const client = useApiClient();
  return useScreenPagesQuery({
    queryKey: ['users', 'list', group, search],
    fetchPage: (cursor) => fetchUsers(client, { ...getGroupQuery(group), search, cursor }),
    placeholderData: keepPreviousData,
    meta: { topics: SOURCE_TOPICS, persist: !search },
  });
}

export function useAllDrivers(): UseQueryResult<CompanyUser[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['users', 'drivers'],
    queryFn: () => fetchAllDrivers(client),
    meta: { topics: SOURCE_TOPICS },
  });
}

export function useUser(userId: string): UseQueryResult<CompanyUser> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['users', 'detail', userId],
    queryFn: () => fetchUser(client, userId),
    meta: { topics: SOURCE_TOPICS },
  });
}

export function useSaveUser(user?: CompanyUser): (fields: NewUserInput) => Promise<CompanyUser> {
  return useSaveRecord<CompanyUser, NewUserInput>({
    record: user,
    create: createUser,
    update: async (client, userId, { password, ...changes }) => {
      // Set only when a create is retried, whose first attempt may have stored another password.
      if (password) await resetUserPassword(client, userId, password);
      return updateUser(client, userId, changes);
    },
    topics: CHANGED_TOPICS,
  });
}

export function useUpdateUser(
  userId: string,
): UseMutationResult<CompanyUser, Error, UserChangesInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (changes) => updateUser(client, userId, changes),
    meta: { topics: CHANGED_TOPICS },
  });
}

export function useResetUserPassword(userId: string): (password: string) => Promise<void> {
  const client = useApiClient();
  return (password) => resetUserPassword(client, userId, password);
}
