import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { searchMessages } from '../../services/resources/chatApi';
import { fetchDeskOverview, fetchInbox } from '../../services/resources/deskApi';
import type {
  DeskOverview,
  EventTopic,
  InboxFilter,
  InboxItem,
  MessageSearchResult,
} from '../../types/api';
import { POLL_INTERVAL_MS, useScreenListQuery, useScreenQuery } from '../useScreenQuery';

const INBOX_TOPICS: EventTopic[] = ['chat', 'desk', 'topups'];
const MAX_NAME_MATCH_COUNT = 20;

export function useDeskOverview(): UseQueryResult<DeskOverview> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['desk', 'overview'],
    queryFn: () => fetchDeskOverview(client),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: INBOX_TOPICS },
  });
}

export function useInbox(filter: InboxFilter): UseInfiniteQueryResult<InboxItem[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['desk', 'inbox', filter],
    fetchPage: (cursor) => fetchInbox(client, { filter, cursor }),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: INBOX_TOPICS },
  });
}

export type InboxSearchResult = InboxItem | MessageSearchResult;

/** Lists the conversations whose company name matches `term`, then the messages that match it. */
export function useInboxSearch(term: string): UseInfiniteQueryResult<InboxSearchResult[]> {
  const client = useApiClient();
  return useScreenListQuery<InboxSearchResult>({
    queryKey: ['desk', 'search', term],
    fetchPage: async (cursor) => {
      const [conversations, messages] = await Promise.all([
        cursor ? { items: [] } : fetchInbox(client, { search: term, limit: MAX_NAME_MATCH_COUNT }),
        searchMessages(client, { query: term, cursor }),
      ]);
      return { ...messages, items: [...conversations.items, ...messages.items] };
    },
    enabled: term !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { topics: ['chat'], persist: false },
  });
}
