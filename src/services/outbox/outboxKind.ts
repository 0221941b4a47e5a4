import type { QueryClient } from '@tanstack/react-query';

import type { OutboxEntry } from '../../types/outbox';
import type { ApiClient } from '../api/apiClient';

export interface SendContext {
  client: ApiClient;
  queryClient: QueryClient;
  onProgress: (fraction: number) => void;
}

/**
 * A type of outbox entry. `name` and `Payload` are a stored format: entries outlive app updates,
 * so an incompatible payload needs a new name.
 */
export interface OutboxKind<Payload = unknown> {
  name: string;
  /** The singular noun for the user, as in "2 messages have not been sent". */
  displayName: string;
  /**
   * Sends the entry; it can run more than once for one entry. The entry stays visible until this
   * resolves, so writing the result to `queryClient` here replaces it without a flicker.
   */
  send(entry: OutboxEntry<Payload>, context: SendContext): Promise<void>;
}
