import {
  skipToken,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useApiClient, useHasPermission } from '../../context/session';
import {
  createIngestKey,
  fetchIngestKeys,
  revokeIngestKey,
} from '../../services/resources/companyApi';
import type { CreatedIngestKey, IngestKey } from '../../types/api';
import { useScreenQuery } from '../useScreenQuery';

/** Stays without data for an account that may not read the keys. */
export function useIngestKeys(): UseQueryResult<IngestKey[]> {
  const client = useApiClient();
  const canReadKeys = useHasPermission('manage_company');
  return useScreenQuery({
    queryKey: ['ingestKeys'],
    queryFn: canReadKeys ? () => fetchIngestKeys(client) : skipToken,
    meta: { topics: ['company'] },
  });
}

export function useCreateIngestKey(): (name: string) => Promise<CreatedIngestKey> {
  const client = useApiClient();
  return useMutation({
    // Each attempt has its own id, because the server cannot repeat a secret whose response was lost.
    mutationFn: (name: string) => createIngestKey(client, { id: randomUUID(), name }),
    meta: { topics: ['company'] },
  }).mutateAsync;
}

export function useRevokeIngestKey(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (keyId) => revokeIngestKey(client, keyId),
    meta: { topics: ['company'] },
  });
}
