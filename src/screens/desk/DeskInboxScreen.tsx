import { useState, type ReactElement } from 'react';

import { ConversationCard } from '../../components/desk/ConversationCard';
import { SettingsButton } from '../../components/settings/SettingsButton';
import {
  DashboardHeader,
  FilterChip,
  IconButton,
  ListScaffold,
  type EmptyStateProps,
} from '../../components/ui';
import { useAccount } from '../../context/session';
import { useDeskOverview, useInbox } from '../../hooks/desk/useInbox';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { InboxFilter, InboxItem } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatGreeting } from '../../utils/greeting';

const TITLE = 'Service desk';
const UNKNOWN_COUNT = '–';

interface InboxTab {
  filter: InboxFilter;
  label: string;
  empty: EmptyStateProps;
}

const OPEN_TAB: InboxTab = {
  filter: 'open',
  label: 'Open',
  empty: {
    icon: 'checkmark-done',
    tone: 'green',
    title: 'All caught up',
    hint: 'New messages from customers appear here.',
  },
};

const TABS: InboxTab[] = [
  OPEN_TAB,
  {
    filter: 'mine',
    label: 'Mine',
    empty: {
      icon: 'person-outline',
      title: 'Nothing assigned to you',
      hint: 'Reply to an unassigned conversation to take it.',
    },
  },
  {
    filter: 'unassigned',
    label: 'Unassigned',
    empty: {
      icon: 'people-outline',
      title: 'Nothing unassigned',
      hint: 'Conversations without an owner appear here.',
    },
  },
  {
    filter: 'resolved',
    label: 'Resolved',
    empty: {
      icon: 'archive-outline',
      title: 'Nothing resolved yet',
      hint: 'A resolved conversation stays here until the customer writes again.',
    },
  },
];

export function DeskInboxScreen({ navigation }: ScreenProps<'DeskInbox'>): ReactElement {
  const { user } = useAccount();
  const timeZone = useTimeZone();
  const now = useNow(15_000);
  const [selectedTab, setSelectedTab] = useState(OPEN_TAB);
  const inbox = useInbox(selectedTab.filter);
  const { data: overview, refetch: refetchOverview } = useDeskOverview();
  const firstUseState: EmptyStateProps = {
    icon: 'business-outline',
    title: 'Add your first customer',
    hint: 'Their messages and top-ups arrive here. Prices and opening hours are in Settings.',
    action: {
      icon: 'add',
      label: 'New customer',
      onPress: () => navigation.navigate('CustomerCreate'),
    },
  };

  const header = (
    <DashboardHeader
      overline={formatGreeting(user.name, now, timeZone)}
      title={TITLE}
      avatarName={user.name}
      actions={
        <>
          <IconButton
            icon="search"
            label="Search"
            variant="inverse"
            onPress={() => navigation.navigate('DeskSearch')}
          />
          <SettingsButton />
        </>
      }
      stats={[
        { label: 'Need a reply', value: overview?.conversationCounts.waiting ?? UNKNOWN_COUNT },
        {
          label: 'Top-ups',
          value: overview?.submittedTopUpCount ?? UNKNOWN_COUNT,
          onPress: () => navigation.navigate('DeskTopUps'),
        },
        {
          label: 'Customers',
          value: overview?.customerCount ?? UNKNOWN_COUNT,
          onPress: () => navigation.navigate('DeskCustomers'),
        },
      ]}
    />
  );

  return (
    <ListScaffold<InboxItem>
      title={TITLE}
      header={header}
      filters={TABS.map((tab) => (
        <FilterChip
          key={tab.filter}
          label={tab.label}
          count={overview?.conversationCounts[tab.filter]}
          isSelected={tab === selectedTab}
          onPress={() => setSelectedTab(tab)}
        />
      ))}
      query={{ ...inbox, refetch: () => Promise.all([inbox.refetch(), refetchOverview()]) }}
      getItemKey={({ companyId }) => companyId}
      renderItem={(conversation) => (
        <ConversationCard
          conversation={conversation}
          now={now}
          onPress={() =>
            navigation.navigate('DeskConversation', { companyId: conversation.companyId })
          }
        />
      )}
      empty={overview?.customerCount === 0 ? firstUseState : selectedTab.empty}
    />
  );
}
