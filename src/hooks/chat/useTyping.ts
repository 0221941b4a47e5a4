import { useRef } from 'react';

import { useApiClient } from '../../context/session';
import { publishTyping } from '../../services/resources/chatApi';
import type { ServiceMessage } from '../../types/api';
import type { ConversationId } from '../../types/chat';
import { useExpiringState } from '../useExpiringState';
import { useServerEvent } from '../useServerEvent';

const PUBLISH_INTERVAL_MS = 3_000;
const INDICATOR_DURATION_MS = 5_000;

/** Returns the function to call on each keystroke. */
export function usePublishTyping(companyId: ConversationId): () => void {
  const client = useApiClient();
  const publishedAtMs = useRef(0);
  return () => {
    if (Date.now() - publishedAtMs.current < PUBLISH_INTERVAL_MS) return;
    publishedAtMs.current = Date.now();
    // A lost signal only hides the indicator.
    publishTyping(client, companyId).catch(() => undefined);
  };
}

/** The name of whoever else is typing, until they pause or their message arrives. */
export function useTypingUserName(
  companyId: ConversationId,
  lastEntry: ServiceMessage | undefined,
): string | undefined {
  const [signal, setSignal] = useExpiringState<{ userName?: string; afterSequence: number }>(
    INDICATOR_DURATION_MS,
  );
  useServerEvent('typing', ({ id, userName }) => {
    if (companyId === undefined || id === companyId) {
      setSignal({ userName, afterSequence: lastEntry?.sequence ?? 0 });
    }
  });

  if (!signal) return undefined;
  const hasSent =
    lastEntry &&
    lastEntry.userName === signal.userName &&
    lastEntry.sequence > signal.afterSequence;
  return hasSent ? undefined : signal.userName;
}
