import type { ReactElement } from 'react';

import { AccountCard } from '../../components/desk/AccountCard';
import { ListScaffold, StatusPill } from '../../components/ui';
import { useAccount } from '../../context/session';
import { useAllDeskAccounts, useUpdateDeskAccount } from '../../hooks/desk/useDeskAccounts';
import { useActivation } from '../../hooks/useActivation';
import type { User } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

function ColleagueCard({ user }: { user: User }): ReactElement {
  const activation = useActivation({
    name: user.name,
    isActive: user.active,
    hasOpenTrip: false,
    consequence: 'They are signed out at once, and their conversations become unassigned.',
    update: useUpdateDeskAccount(user.id),
  });
  return (
    <AccountCard
      key={user.id}
      user={user}
      pills={!user.active && <StatusPill label="Deactivated" />}
      extraAction={activation}
    />
  );
}

export function DeskAccountsScreen({ navigation }: ScreenProps<'DeskAccounts'>): ReactElement {
  const { user: currentUser } = useAccount();
  const query = useAllDeskAccounts();
  return (
    <ListScaffold<User>
      title="Desk accounts"
      subtitle="Your colleagues at the desk"
      query={query}
      items={query.data?.filter(({ id }) => id !== currentUser.id)}
      getItemKey={({ id }) => id}
      renderItem={(user) => <ColleagueCard key={user.id} user={user} />}
      empty={{
        icon: 'people-outline',
        title: 'It’s only you so far',
        hint: 'Add a colleague to share the inbox.',
      }}
      addAction={{ label: 'New account', onPress: () => navigation.navigate('DeskAccountCreate') }}
    />
  );
}
