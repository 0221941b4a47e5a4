import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { searchMessages } from '../../services/resources/chatApi';
import type { MessageSearchResult } from '../../types/api';
import type { ConversationId } from '../../types/chat';
import { useScreenListQuery } from '../useScreenQuery';

export function useMessageSearch(
  term: string,
  companyId: ConversationId,
): UseInfiniteQueryResult<MessageSearchResult[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['chat', 'search', companyId, term],
    fetchPage: (cursor) => searchMessages(client, { query: term, companyId, cursor }),
    placeholderData: keepPreviousData,
    // Results are not kept, so that a removed message cannot reappear in them.
    gcTime: 0,
    meta: { topics: ['chat'], persist: false },
  });
}
