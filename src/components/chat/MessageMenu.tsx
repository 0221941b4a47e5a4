import type { ReactElement } from 'react';

import { useAccount } from '../../context/session';
import { useRemoveMessage } from '../../hooks/chat/useConversation';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { ServiceMessage } from '../../types/api';
import type { ConversationId } from '../../types/chat';
import { createQuote } from '../../utils/chat/messageDraft';
import { formatDateTime } from '../../utils/dateFormat';
import { ActionSheet, OFFLINE_REASON } from '../ui';

interface MessageMenuProps {
  companyId: ConversationId;
  message: ServiceMessage | undefined;
  onReply: (message: ServiceMessage) => void;
  onClose: () => void;
}

export function MessageMenu({
  companyId,
  message,
  onReply,
  onClose,
}: MessageMenuProps): ReactElement {
  const { user } = useAccount();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const runAction = useConfirmedAction();
  const copyText = useCopyText();
  const removal = useRemoveMessage(companyId);
  const isOwn = message?.userId === user.id;

  const removeMessage = (messageId: string): Promise<void> =>
    runAction({
      confirmation: {
        title: 'Remove this message?',
        message: 'It is erased for everyone. This can’t be undone.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => removal.mutateAsync(messageId),
    });

  return (
    <ActionSheet
      isVisible={message !== undefined}
      title={isOwn ? 'Your message' : (message?.userName ?? '')}
      // The sheet often covers the message, so it repeats the beginning.
      subtitle={
        message && `${formatDateTime(message.at, timeZone)}\n${createQuote(message).summary}`
      }
      onClose={onClose}
      actions={
        message
          ? [
              { label: 'Reply', icon: 'arrow-undo', onPress: () => onReply(message) },
              message.text !== '' && {
                label: 'Copy text',
                icon: 'copy',
                onPress: () => void copyText('Message', message.text),
              },
              isOwn &&
                message.kind === 'message' && {
                  label: 'Remove',
                  icon: 'trash',
                  isDestructive: true,
                  disabledReason: isOnline ? undefined : OFFLINE_REASON,
                  onPress: () => void removeMessage(message.id),
                },
            ]
          : []
      }
    />
  );
}
