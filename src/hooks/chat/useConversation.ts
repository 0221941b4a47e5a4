import {
  useMutation,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApiClient } from '../../context/session';
import { fetchConversation, rateResolution, removeMessage } from '../../services/resources/chatApi';
import type { Conversation, NewRatingInput, ServiceMessage } from '../../types/api';
import type { ConversationId } from '../../types/chat';
import { useScreenQuery } from '../useScreenQuery';

export const CHAT_POLL_INTERVAL_MS = 10_000;

export function getConversationKey(companyId: ConversationId): QueryKey {
  return ['chat', 'conversation', companyId];
}

/** Call it once per screen, because each caller polls. */
export function useConversation(companyId: ConversationId): UseQueryResult<Conversation> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: getConversationKey(companyId),
    queryFn: () => fetchConversation(client, companyId),
    refetchInterval: CHAT_POLL_INTERVAL_MS,
    meta: { topics: ['chat', 'desk'] },
  });
}

export function useRemoveMessage(
  companyId: ConversationId,
): UseMutationResult<ServiceMessage, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (messageId) => removeMessage(client, companyId, messageId),
    meta: { topics: ['chat'] },
  });
}

export function useRateResolution(): UseMutationResult<ServiceMessage, Error, NewRatingInput> {
  const client = useApiClient();
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (rating) => rateResolution(client, { ...rating, id }),
    meta: { topics: ['chat'] },
  });
}
