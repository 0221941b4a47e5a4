import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useHasPermission } from '../../context/session';
import type { Conversation } from '../../types/api';
import { getUnreadDivider } from '../../utils/chat/unreadDivider';
import { useIsForeground } from '../useIsForeground';
import { useIsOnline } from '../useIsOnline';
import type { OpenThread } from './useThreadWindow';

interface VisitOptions {
  thread: OpenThread;
  conversationQuery: UseQueryResult<Conversation>;
  /** The message to open at, in place of the unread divider. */
  initialSequence: number | undefined;
  isAtEnd: boolean;
}

/**
 * A visit begins when the thread opens, is shown again or reconnects. It fetches what is new and
 * positions the list at the unread divider. Returns true from then until the thread is hidden.
 */
export function useThreadVisit({
  thread,
  conversationQuery,
  initialSequence,
  isAtEnd,
}: VisitOptions): boolean {
  const isDesk = useHasPermission('desk');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [isPositioned, setIsPositioned] = useState(false);

  const beginVisit = useEffectEvent(async (signal: AbortSignal) => {
    const { threadWindow, tailQuery } = thread;
    const { anchor, jumpCount } = threadWindow.state.get();
    const cachedSequence = tailQuery.data?.through ?? 0;
    const [{ data: conversation, isSuccess }, { data: tail }] = await Promise.all([
      conversationQuery.refetch({ cancelRefetch: false }),
      tailQuery.refetch({ cancelRefetch: false }),
    ]);
    if (signal.aborted) return;

    const divider = conversation && getUnreadDivider(conversation, tail, isDesk);
    if (divider) threadWindow.setDivider(divider);

    const isUnmoved = isAtEnd && threadWindow.state.get().jumpCount === jumpCount;
    try {
      // The log is shorter than the cache only after the database was restored from a backup.
      if (isSuccess && conversation.lastSequence < cachedSequence) await threadWindow.reload();
      if (!anchor && initialSequence) await threadWindow.showMessage(initialSequence);
      else if (divider && isUnmoved) await threadWindow.showDivider(divider);
      else if (isUnmoved && threadWindow.state.get().hasNewer) threadWindow.showEnd();
    } catch {
      // The position could not be fetched, and the cached end is shown instead.
    }
    if (!threadWindow.state.get().anchor) threadWindow.showEnd();
  });

  useEffect(() => {
    if (!isFocused || !isForeground) return undefined;
    const controller = new AbortController();
    void beginVisit(controller.signal).then(() => {
      if (!controller.signal.aborted) setIsPositioned(true);
    });
    return () => {
      controller.abort();
      setIsPositioned(false);
    };
  }, [isFocused, isForeground, isOnline]);

  return isPositioned && isFocused && isForeground;
}
