import { useMemo } from 'react';

import type { ThreadWindowState } from '../../services/chat/threadWindow';
import type { ConversationId } from '../../types/chat';
import { appendLiveRows, buildLogRows, type ThreadRow } from '../../utils/chat/threadRows';
import { useTimeZone } from '../useTimeZone';
import { useTypingUserName } from './useTyping';
import { useUnsentMessages } from './useUnsentMessages';

export function useThreadRows(
  companyId: ConversationId,
  { segment, divider, hasNewer }: ThreadWindowState,
): ThreadRow[] {
  const timeZone = useTimeZone();
  const unsentMessages = useUnsentMessages(companyId);
  const typingUserName = useTypingUserName(companyId, segment?.entries.at(-1));
  const isDesk = companyId !== undefined;

  const logRows = useMemo(
    () => (segment ? buildLogRows(segment, { timeZone, isDesk, divider }) : []),
    [divider, isDesk, segment, timeZone],
  );
  return useMemo(
    () => (hasNewer ? logRows : appendLiveRows(logRows, unsentMessages, typingUserName)),
    [hasNewer, logRows, typingUserName, unsentMessages],
  );
}
