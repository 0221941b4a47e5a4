import type { Query, QueryClient } from '@tanstack/react-query';

import type { EventTopic } from '../../types/api';

const COALESCE_INTERVAL_MS = 150;

/**
 * Refetches the queries that declare a topic in `meta.topics`. The first invalidation applies at
 * once, and a burst causes at most one more per interval. A fetch in progress may have read the
 * old data, so it is followed by another; cancelling it would starve a slow connection.
 */
export class QueryInvalidator {
  private readonly pendingQueries = new Set<Query>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly queryClient: QueryClient) {}

  invalidateTopics(topics: EventTopic[]): void {
    this.invalidate((query) => topics.some((topic) => query.meta?.topics?.includes(topic)));
  }

  invalidateAll(): void {
    this.invalidate(() => true);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.pendingQueries.clear();
  }

  private invalidate(predicate: (query: Query) => boolean): void {
    for (const query of this.queryClient.getQueryCache().findAll({ predicate })) {
      this.pendingQueries.add(query);
    }
    if (this.timer === undefined) this.flush();
  }

  private flush(): void {
    this.timer = undefined;
    if (this.pendingQueries.size === 0) return;
    this.timer = setTimeout(() => this.flush(), COALESCE_INTERVAL_MS);

    const idleQueries = [...this.pendingQueries].filter(
      (query) => query.state.fetchStatus === 'idle',
    );
    idleQueries.forEach((query) => this.pendingQueries.delete(query));
    void this.queryClient.invalidateQueries({ predicate: (query) => idleQueries.includes(query) });
  }
}
