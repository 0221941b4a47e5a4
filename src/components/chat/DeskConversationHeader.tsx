import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../context/session';
import { useConversationCommands } from '../../hooks/chat/useConversationCommands';
import { useCustomerSummary } from '../../hooks/desk/useCustomers';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { Conversation } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { getFirstName } from '../../utils/people/personName';
import { preventLineBreaks } from '../../utils/textFormat';
import { CustomerStatusPills } from '../desk/CustomerStatusPills';
import { ActionSheet, AppText, Button, IconButton, OFFLINE_REASON, ScreenHeader } from '../ui';
import { HandoverSheet } from './HandoverSheet';

interface DeskConversationHeaderProps {
  companyId: string;
  conversation: Conversation | undefined;
  onSearch: () => void;
}

function describeAssignment({ status, assignee }: Conversation, userId: string): string {
  if (status === 'resolved') return 'Resolved';
  if (!assignee) return 'Unassigned';
  return `With ${assignee.id === userId ? 'you' : getFirstName(assignee.name)}`;
}

export function DeskConversationHeader({
  companyId,
  conversation,
  onSearch,
}: DeskConversationHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowScreen();
  const now = useNow(15_000);
  const { data: summary } = useCustomerSummary(companyId);
  const commands = useConversationCommands(companyId, conversation);
  const [openSheet, setOpenSheet] = useState<'menu' | 'handover'>();

  const disabledReason = isOnline ? undefined : OFFLINE_REASON;
  const claimAction = {
    label: 'Take',
    icon: 'hand-left',
    tone: 'blue',
    onPress: commands.claimConversation,
  } as const;
  const resolveAction = {
    label: 'Resolve',
    icon: 'checkmark',
    tone: 'green',
    onPress: commands.resolveConversation,
  } as const;
  const reopenAction = {
    label: 'Reopen',
    icon: 'refresh',
    tone: 'blue',
    onPress: commands.reopenConversation,
  } as const;
  const openAction = conversation?.assignee ? resolveAction : claimAction;
  const mainAction = conversation?.status === 'resolved' ? reopenAction : openAction;
  const subtitleParts = [
    conversation && describeAssignment(conversation, user.id),
    summary && preventLineBreaks(`${formatTime(now, summary.timeZone)} their time`),
  ];
  const mainButton = conversation && (
    <Button
      {...mainAction}
      variant="secondary"
      size="small"
      isLoading={commands.isPending}
      isDisabled={!isOnline}
    />
  );
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="More actions"
      variant="plain"
      onPress={() => setOpenSheet('menu')}
    />
  );

  return (
    <ScreenHeader
      title={conversation?.companyName ?? summary?.name ?? 'Conversation'}
      subtitle={
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {subtitleParts.filter(Boolean).join(' · ')}
        </AppText>
      }
      // On a narrow screen the buttons swap rows, which leaves the company's name more room.
      actions={isNarrow ? menuButton : mainButton}
    >
      <View style={[styles.summary, isNarrow && styles.narrowSummary]}>
        <View style={styles.pills}>{summary && <CustomerStatusPills summary={summary} />}</View>
        {isNarrow ? mainButton : menuButton}
      </View>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={conversation?.companyName ?? 'Conversation'}
        onClose={() => setOpenSheet(undefined)}
        actions={[
          { label: 'Search this conversation', icon: 'search', onPress: onSearch },
          mainAction === resolveAction &&
            conversation?.assignee?.id !== user.id && {
              label: 'Take over',
              icon: claimAction.icon,
              disabledReason,
              onPress: () => commands.assignConversation(user),
            },
          conversation && {
            label: 'Hand over',
            icon: 'swap-horizontal',
            disabledReason,
            onPress: () => setOpenSheet('handover'),
          },
          conversation && mainAction === claimAction && { ...resolveAction, disabledReason },
          {
            label: 'Customer details',
            icon: 'business',
            onPress: () => navigation.navigate('CustomerDetail', { companyId }),
          },
        ]}
      />
      <HandoverSheet
        isVisible={openSheet === 'handover'}
        assigneeId={conversation?.assignee?.id}
        onSelect={commands.assignConversation}
        onClose={() => setOpenSheet(undefined)}
      />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingRight: spacing.lg,
  },
  narrowSummary: { gap: spacing.sm, marginTop: 0, marginBottom: 0 },
  pills: { flex: 1 },
});
