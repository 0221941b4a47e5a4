import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../../context/session';
import { useCopyText } from '../../../hooks/useCopyText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTimeZone } from '../../../hooks/useTimeZone';
import { colors, spacing } from '../../../theme';
import type { UnsentMessage } from '../../../types/chat';
import { isUndelivered } from '../../../utils/chat/unsentMessage';
import { formatTime } from '../../../utils/dateFormat';
import { AppText, Button, Icon, useConfirm, useSnackbar } from '../../ui';
import { RecordSummary } from '../records/RecordSummary';
import { useThreadActions } from '../threadContext';
import { Bubble } from './Bubble';
import { BubblePhoto } from './BubblePhoto';

function FailureActions({ message }: { message: UnsentMessage }): ReactElement {
  const { outbox } = useSession();
  const confirm = useConfirm();
  const snackbar = useSnackbar();

  const deleteMessage = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It is deleted from this phone, and won’t be sent again.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && !(await outbox.remove(message.id)))
      snackbar.showError('Too late: it is already on its way.');
  };

  return (
    <>
      {message.status === 'failed' && (
        <AppText role="alert" variant="caption" color="danger" align="right" style={styles.reason}>
          {message.error?.message}
        </AppText>
      )}
      <View style={styles.actions}>
        <Icon name="alert-circle" size={15} color={colors.danger} />
        <AppText variant="label" color="danger" style={styles.status}>
          Not sent
        </AppText>
        <Button
          label="Retry"
          variant="text"
          size="small"
          onPress={() => void outbox.retry(message.id)}
        />
        <Button
          label="Delete"
          variant="text"
          size="small"
          tone="grey"
          onPress={() => void deleteMessage()}
        />
      </View>
    </>
  );
}

export const UnsentRow = memo(function UnsentRow({
  message,
}: {
  message: UnsentMessage;
}): ReactElement {
  const { companyId } = useThreadActions();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const { payload, photo } = message;
  const isFailed = isUndelivered(message, isOnline);

  return (
    <View style={styles.row}>
      <Bubble
        isOutgoing
        hasTail
        isPrivate={payload.isPrivate}
        isFailed={isFailed}
        quote={payload.quote}
        card={
          payload.reference && <RecordSummary companyId={companyId} reference={payload.reference} />
        }
        photo={
          photo && (
            <BubblePhoto
              source={{ uri: photo.uri }}
              size={photo}
              uploadProgress={isFailed ? undefined : (message.uploadProgress ?? 0)}
            />
          )
        }
        text={payload.text}
        time={formatTime(message.createdAt, timeZone)}
        onLongPress={payload.text ? () => void copyText('Message', payload.text) : undefined}
        delivery={isFailed ? undefined : 'Sending'}
      />
      {isFailed && <FailureActions message={message} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
  reason: { maxWidth: '80%', marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xxs,
  },
  status: { marginRight: spacing.xs },
});
