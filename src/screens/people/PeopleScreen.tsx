import { useState, type ReactElement } from 'react';

import { PersonCard } from '../../components/people/PersonCard';
import { GroupChips, ListScaffold, type Option } from '../../components/ui';
import { useAccount, useHasPermission } from '../../context/session';
import { useUsers, type UserGroup } from '../../hooks/people/useUsers';
import { useSearch } from '../../hooks/useSearch';
import type { CompanyUser } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const GROUP_OPTIONS: Option<UserGroup>[] = [
  { value: 'all', label: 'All' },
  { value: 'driver', label: 'Drivers' },
  { value: 'dispatcher', label: 'Dispatchers' },
  { value: 'manager', label: 'Managers' },
  { value: 'inactive', label: 'Deactivated' },
];

export function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactElement {
  const { user: currentUser, company } = useAccount();
  const canEdit = useHasPermission('manage_users');
  const [group, setGroup] = useState<UserGroup>('all');
  const { search, term } = useSearch('Name, phone or plate');
  const query = useUsers(group, term);
  const counts = query.data?.pages[0]?.counts;
  const role = group === 'all' || group === 'inactive' ? undefined : group;
  return (
    <ListScaffold<CompanyUser>
      title="People"
      subtitle={canEdit ? company?.name : 'Only managers can edit'}
      search={search}
      filters={
        <GroupChips options={GROUP_OPTIONS} counts={counts} value={group} onChange={setGroup} />
      }
      isFiltered={group !== 'all'}
      onClearFilters={() => setGroup('all')}
      query={query}
      getItemKey={({ id }) => id}
      renderItem={(user) => (
        <PersonCard
          user={user}
          isCurrentUser={user.id === currentUser.id}
          onPress={
            canEdit ? () => navigation.navigate('PersonEdit', { userId: user.id }) : undefined
          }
        />
      )}
      empty={{
        icon: 'people-outline',
        title: 'No people yet',
        hint: 'Add your drivers and dispatchers.',
      }}
      addAction={
        canEdit
          ? { label: 'New person', onPress: () => navigation.navigate('PersonEdit', { role }) }
          : undefined
      }
    />
  );
}
