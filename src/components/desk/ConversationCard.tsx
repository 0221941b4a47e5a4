import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/session';
import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { useUnsentMessages } from '../../hooks/chat/useUnsentMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { InboxItem } from '../../types/api';
import { describeMessage } from '../../utils/chat/messagePreview';
import { isUndelivered } from '../../utils/chat/unsentMessage';
import { describeAuthor, describeWait, formatActivityTime } from '../../utils/desk/inboxFormat';
import { formatCount } from '../../utils/numberFormat';
import { getFirstName } from '../../utils/people/personName';
import { AppText, CountBadge, StatusPill } from '../ui';
import { DeskListCard } from './DeskListCard';

interface ConversationCardProps {
  conversation: InboxItem;
  now: Date;
  onPress: () => void;
}

export function ConversationCard({
  conversation,
  now,
  onPress,
}: ConversationCardProps): ReactElement {
  const { companyName, status, assignee, waitingSince, lastMessage, unreadCount } = conversation;
  const { user } = useAccount();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const hasDraft = useMessageDraft(conversation.companyId).draft.text.trim() !== '';
  const hasUndeliveredMessage = useUnsentMessages(conversation.companyId).some((message) =>
    isUndelivered(message, isOnline),
  );
  const isMine = assignee?.id === user.id;
  return (
    <DeskListCard
      name={companyName}
      detail={formatActivityTime(lastMessage?.at ?? conversation.lastActivityAt, timeZone, now)}
      onPress={onPress}
      pills={
        <>
          {hasUndeliveredMessage && <StatusPill icon="alert-circle" label="Not sent" tone="red" />}
          {waitingSince && <StatusPill icon="time" {...describeWait(waitingSince, now)} />}
          {status === 'resolved' && <StatusPill icon="checkmark" label="Resolved" tone="green" />}
          {assignee && (
            <StatusPill
              label={isMine ? 'You' : getFirstName(assignee.name)}
              tone={isMine ? 'blue' : 'grey'}
            />
          )}
          {!assignee && status === 'open' && <StatusPill label="Unassigned" />}
          {conversation.hasSubmittedTopUp && <StatusPill label="Top-up" tone="green" />}
          {hasDraft && <StatusPill icon="pencil" label="Draft" tone="violet" />}
        </>
      }
    >
      <AppText
        variant="bodySmall"
        color={unreadCount > 0 ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.preview}
      >
        {lastMessage
          ? `${describeAuthor(lastMessage, user.id)}: ${describeMessage(lastMessage)}`
          : 'No messages'}
      </AppText>
      {unreadCount > 0 && (
        <View role="img" aria-label={formatCount(unreadCount, 'unread message')}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </DeskListCard>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
