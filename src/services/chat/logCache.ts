import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { ServiceMessage } from '../../types/api';
import type { ConversationId, LogSegment } from '../../types/chat';
import {
  addEntries,
  createSegment,
  joinSegments,
  trimSegment,
  type PageCursor,
} from '../../utils/chat/logSegment';
import type { ApiClient } from '../api/apiClient';
import { fetchMessages } from '../resources/chatApi';

const PAGE_SIZE = 50;
const MAX_CACHED_ENTRY_COUNT = 100;

/** The newest entries of one conversation, held in the query cache so that they open offline. */
export class LogCache {
  readonly queryKey: QueryKey;

  constructor(
    private readonly client: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly companyId: ConversationId,
  ) {
    this.queryKey = ['chat', 'log', companyId];
  }

  getTail(): LogSegment | undefined {
    return this.queryClient.getQueryData(this.queryKey);
  }

  /** Synchronous, unlike a query observer: a sent message appears before its outbox entry goes. */
  subscribe(listener: () => void): () => void {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') listener();
    });
  }

  async fetchSegment(cursor: PageCursor): Promise<LogSegment> {
    const page = await fetchMessages(this.client, this.companyId, { ...cursor, limit: PAGE_SIZE });
    return createSegment(page, cursor);
  }

  /** The query function. A cache that is further behind than it can hold starts again. */
  async fetchTail(): Promise<LogSegment> {
    const cachedTail = this.getTail();
    if (cachedTail) {
      const since = cachedTail.through;
      const page = await fetchMessages(this.client, this.companyId, {
        since,
        limit: MAX_CACHED_ENTRY_COUNT,
      });
      if (!page.hasMore) {
        // Read again: a message may have been sent during the request.
        const tail = joinSegments(this.getTail() ?? cachedTail, createSegment(page, { since }));
        return trimSegment(tail, MAX_CACHED_ENTRY_COUNT);
      }
    }
    return this.fetchSegment({});
  }

  async replaceTail(): Promise<void> {
    this.queryClient.setQueryData(this.queryKey, await this.fetchSegment({}));
  }

  /** Leaves the cursor alone, since entries before `message` may not have been fetched yet. */
  addSentMessage(message: ServiceMessage): void {
    this.queryClient.setQueryData<LogSegment>(this.queryKey, (tail) =>
      tail && message.sequence > tail.after ? addEntries(tail, [message]) : undefined,
    );
  }
}
