import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Conversation } from '../../types/api';
import type { ConversationId } from '../../types/chat';
import { useReadCursor } from './useReadCursor';
import type { Viewport } from './useThreadScroll';
import { useThreadVisit } from './useThreadVisit';
import type { OpenThread } from './useThreadWindow';

interface ViewportOptions {
  companyId: ConversationId;
  thread: OpenThread;
  conversationQuery: UseQueryResult<Conversation>;
  initialSequence: number | undefined;
  /** A full-screen overlay hides the list. */
  isCovered: boolean;
}

interface ThreadViewport {
  isAtEnd: boolean;
  onMeasure: (viewport: Viewport) => void;
}

/** Acts on what is on screen: loads the adjacent pages, and marks entries read. */
export function useThreadViewport({
  companyId,
  thread,
  conversationQuery,
  initialSequence,
  isCovered,
}: ViewportOptions): ThreadViewport {
  const { threadWindow, jumpCount, hasNewer } = thread;
  const [lastMeasured, setLastMeasured] = useState<Viewport & { jumpCount: number }>();
  // A measurement from before a jump describes rows that are no longer on screen.
  const viewport = lastMeasured?.jumpCount === jumpCount ? lastMeasured : undefined;
  const isAtEnd = !hasNewer && (viewport?.isAtEnd ?? true);

  const isVisiting = useThreadVisit({ thread, conversationQuery, initialSequence, isAtEnd });
  const isReading = isVisiting && !isCovered;
  useReadCursor(companyId, conversationQuery, isReading && viewport ? viewport.visibleSequence : 0);

  const onMeasure = (measured: Viewport): void => {
    const isChanged =
      measured.visibleSequence !== viewport?.visibleSequence ||
      measured.isAtEnd !== viewport.isAtEnd;
    if (isChanged) setLastMeasured({ ...measured, jumpCount });
    if (measured.isNearFirstRow) void threadWindow.loadOlder();
    if (measured.isNearLastRow) void threadWindow.loadNewer();
  };

  return { isAtEnd, onMeasure };
}
