import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSession } from '../../context/session';
import { LogCache } from '../../services/chat/logCache';
import { ThreadWindow, type ThreadWindowState } from '../../services/chat/threadWindow';
import type { ConversationId, LogSegment } from '../../types/chat';
import { useScreenQuery } from '../useScreenQuery';
import { useStore } from '../useStore';
import { CHAT_POLL_INTERVAL_MS } from './useConversation';

export interface OpenThread extends ThreadWindowState {
  threadWindow: ThreadWindow;
  tailQuery: UseQueryResult<LogSegment>;
}

/** Follows a conversation's log by events and by polling. `companyId` must not change. */
export function useThreadWindow(companyId: ConversationId, opensAtEnd: boolean): OpenThread {
  const { client, queryClient } = useSession();
  const [cache] = useState(() => new LogCache(client, queryClient, companyId));
  // Cached entries show at once. Otherwise the list waits, so that it opens at the right row.
  const [threadWindow] = useState(
    () => new ThreadWindow(cache, opensAtEnd && cache.getTail() ? { type: 'end' } : undefined),
  );
  useEffect(() => threadWindow.start(), [threadWindow]);

  const tailQuery = useScreenQuery({
    queryKey: cache.queryKey,
    queryFn: () => cache.fetchTail(),
    refetchInterval: CHAT_POLL_INTERVAL_MS,
    structuralSharing: false,
    meta: { topics: ['chat'] },
  });
  return { ...useStore(threadWindow.state), threadWindow, tailQuery };
}
