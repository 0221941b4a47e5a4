import { useMemo } from 'react';

import { useSession } from '../context/session';
import type { OutboxKind } from '../services/outbox/outboxKind';
import type { OutboxEntry } from '../types/outbox';
import { useStore } from './useStore';

/** The unsent entries of `kind`, oldest first; with `queueKey`, only those of that queue. */
export function useOutboxEntries<Payload>(
  kind: OutboxKind<Payload>,
  queueKey?: string,
): OutboxEntry<Payload>[] {
  const entries = useStore(useSession().outbox.entries);
  return useMemo(
    () =>
      entries.filter(
        (entry): entry is OutboxEntry<Payload> =>
          entry.kind === kind.name && (queueKey === undefined || entry.queueKey === queueKey),
      ),
    [entries, kind, queueKey],
  );
}
