import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useSession } from '../../context/session';
import { advanceReadCursor } from '../../services/resources/chatApi';
import type { Conversation } from '../../types/api';
import type { ConversationId } from '../../types/chat';
import { getConversationKey } from './useConversation';

/** Reports the highest `visibleSequence` so far. A failed report is repeated after the next poll. */
export function useReadCursor(
  companyId: ConversationId,
  { data: conversation, dataUpdatedAt }: UseQueryResult<Conversation>,
  visibleSequence: number,
): void {
  const { client, queryClient } = useSession();
  const seenSequence = useRef(0);
  const reportedSequence = useRef(0);
  const readSequence = conversation?.readSequence ?? 0;

  useEffect(() => {
    const sequence = Math.max(seenSequence.current, visibleSequence);
    seenSequence.current = sequence;
    if (sequence <= Math.max(readSequence, reportedSequence.current)) return;
    reportedSequence.current = sequence;
    advanceReadCursor(client, companyId, sequence).then(
      () => queryClient.invalidateQueries({ queryKey: getConversationKey(companyId) }),
      () => {
        reportedSequence.current = 0;
      },
    );
  }, [client, companyId, dataUpdatedAt, queryClient, readSequence, visibleSequence]);
}
