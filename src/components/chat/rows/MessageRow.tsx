import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../context/session';
import { useRemotePhoto } from '../../../hooks/useRemotePhoto';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { colors, radii, spacing } from '../../../theme';
import type { ServiceMessage, User } from '../../../types/api';
import { createQuote } from '../../../utils/chat/messageDraft';
import { formatTime } from '../../../utils/dateFormat';
import { getFirstName } from '../../../utils/people/personName';
import { roleStyles } from '../../../utils/people/roles';
import { AppText, Avatar, getNameTone, Icon, Touchable } from '../../ui';
import { AttachedRecord } from '../records/AttachedRecord';
import { useThreadActions } from '../threadContext';
import { Bubble } from './Bubble';
import { BubblePhoto } from './BubblePhoto';

const AVATAR_SIZE = 28;

interface MessageRowProps {
  message: ServiceMessage;
  startsGroup: boolean;
  endsGroup: boolean;
  /** The other side's read cursor has passed it. */
  isRead: boolean;
  isHighlighted: boolean;
}

/** The desk also sees each customer's role. */
function getAuthorLabel({ userName, userRole, fromDesk }: ServiceMessage, reader: User): string {
  const name = getFirstName(userName);
  return reader.role === 'desk' && !fromDesk ? `${name} · ${roleStyles[userRole].label}` : name;
}

function RemovedBubble(): ReactElement {
  return (
    <View testID="message" style={styles.removed}>
      <Icon name="ban" size={14} color={colors.muted} />
      <AppText variant="bodySmall" color="muted">
        Message removed
      </AppText>
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  startsGroup,
  endsGroup,
  isRead,
  isHighlighted,
}: MessageRowProps): ReactElement {
  const { user } = useAccount();
  const timeZone = useTimeZone();
  const { showMenu, showPhoto } = useThreadActions();
  const thumbnail = useRemotePhoto(message.thumbnailUrl);
  const { reference, photoSize, userName, isPrivate } = message;
  const isOutgoing = message.fromDesk === (user.role === 'desk');
  const hasAuthor = message.userId !== user.id && (startsGroup || isPrivate);
  const receipt = isRead ? 'Read' : 'Sent';

  const openMenu = (): void => {
    void impactAsync(ImpactFeedbackStyle.Light);
    showMenu(message);
  };

  return (
    <View
      style={[
        styles.row,
        isOutgoing && styles.outgoing,
        startsGroup && styles.groupStart,
        isHighlighted && styles.highlighted,
      ]}
    >
      {!isOutgoing && (
        <View style={styles.avatar}>
          {endsGroup && <Avatar name={userName} size={AVATAR_SIZE} />}
        </View>
      )}
      {message.isRemoved ? (
        <RemovedBubble />
      ) : (
        <Bubble
          isOutgoing={isOutgoing}
          isPrivate={isPrivate}
          hasTail={endsGroup}
          author={
            hasAuthor
              ? { label: getAuthorLabel(message, user), tone: getNameTone(userName) }
              : undefined
          }
          quote={message.replyTo ? createQuote(message.replyTo) : undefined}
          card={
            reference && (
              <AttachedRecord key={reference.id} card={reference} onLongPress={openMenu} />
            )
          }
          photo={
            thumbnail &&
            photoSize && (
              <Touchable
                aria-label="Open photo"
                onPress={() => showPhoto(message)}
                onLongPress={openMenu}
              >
                <BubblePhoto source={thumbnail} size={photoSize} />
              </Touchable>
            )
          }
          text={message.text}
          time={formatTime(message.at, timeZone)}
          delivery={isOutgoing && !isPrivate ? receipt : undefined}
          onLongPress={openMenu}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  outgoing: { justifyContent: 'flex-end' },
  groupStart: { marginTop: spacing.xs },
  highlighted: { backgroundColor: colors.emphasis },
  avatar: { width: AVATAR_SIZE },
  removed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
