import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { KeyValueStorage, Unsubscribe } from '../../types/dependencies';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';

const STORAGE_KEY = 'queryCache';
const SAVE_DELAY_MS = 1_000;
/** Android cannot read back an entry above 2 MB, and a character takes up to 3 bytes. */
const MAX_CHARACTER_COUNT = 600_000;

type StoredQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the last data of a query without its last error, and only the first of its pages. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Selects the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
function selectQueriesToStore(queryClient: QueryClient): StoredQuery[] {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  });
  let remainingCount = MAX_CHARACTER_COUNT;
  return queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(toStoredQuery)
    .filter((query) => {
      const characterCount = JSON.stringify(query).length;
      if (characterCount > remainingCount) return false;
      remainingCount -= characterCount;
      return true;
    });
}

/**
 * Stores the query cache for offline use. TanStack's persisters only throttle writes; the outbox
 * must be able to await one. Another app version discards the cache, as its shapes may differ.
 */
export class QueryPersister {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly appVersion: string,
  ) {}

  async restore(): Promise<void> {
    try {
      const text = await this.storage.getItem(STORAGE_KEY);
      const queries = parseRecord<StoredQuery[]>(this.appVersion, text) ?? [];
      hydrate(this.queryClient, { queries, mutations: [] });
    } catch (error) {
      console.warn('Discarding the unreadable query cache', error);
      this.queryClient.clear();
    }
  }

  /** Saves shortly after each change. Returns the function that stops saving. */
  start(): Unsubscribe {
    const unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      const hasNewData = event.type === 'updated' && event.action.type === 'success';
      if (hasNewData || event.type === 'removed') {
        this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(this.timer);
    };
  }

  /** Writes pending changes now. It never rejects, since the cache can be fetched again. */
  async flush(): Promise<void> {
    if (this.timer === undefined) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    const text = serializeRecord(this.appVersion, selectQueriesToStore(this.queryClient));
    await this.storage.setItem(STORAGE_KEY, text).catch(console.warn);
  }
}
