import { useState, type ReactElement } from 'react';

import { AccountCard } from '../../components/desk/AccountCard';
import { AccountSheets, type AccountSelection } from '../../components/desk/AccountSheets';
import { ListScaffold, StatusPill } from '../../components/ui';
import { useAccount } from '../../context/session';
import { useAllDeskAccounts } from '../../hooks/desk/useDeskAccounts';
import type { User } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function DeskAccountsScreen({ navigation }: ScreenProps<'DeskAccounts'>): ReactElement {
  const { user: currentUser } = useAccount();
  const query = useAllDeskAccounts();
  const [selection, setSelection] = useState<AccountSelection>();
  return (
    <ListScaffold<User>
      title="Desk accounts"
      subtitle="Your colleagues at the desk"
      query={query}
      items={query.data?.filter(({ id }) => id !== currentUser.id)}
      getItemKey={({ id }) => id}
      renderItem={(user) => (
        <AccountCard
          user={user}
          pills={!user.active && <StatusPill label="Deactivated" />}
          onSelect={setSelection}
        />
      )}
      empty={{
        icon: 'people-outline',
        title: 'It’s only you so far',
        hint: 'Add a colleague to share the inbox.',
      }}
      addAction={{ label: 'New account', onPress: () => navigation.navigate('DeskAccountCreate') }}
    >
      {selection && (
        <AccountSheets key={selection.user.id} {...selection} onChange={setSelection} />
      )}
    </ListScaffold>
  );
}
