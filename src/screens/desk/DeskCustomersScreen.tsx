import { useState, type ReactElement } from 'react';

import { AccountCard } from '../../components/desk/AccountCard';
import { AccountSheets, type AccountSelection } from '../../components/desk/AccountSheets';
import { CustomerCard } from '../../components/desk/CustomerCard';
import { ListScaffold, StatusPill } from '../../components/ui';
import { useCustomers } from '../../hooks/desk/useCustomers';
import { useSearch } from '../../hooks/useSearch';
import type { Customer, User } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function DeskCustomersScreen({ navigation }: ScreenProps<'DeskCustomers'>): ReactElement {
  const { search, term } = useSearch('Search customers');
  const [selection, setSelection] = useState<AccountSelection>();
  return (
    <ListScaffold<User | Customer>
      title="Customers"
      search={search}
      query={useCustomers(term)}
      getItemKey={({ id }) => id}
      renderItem={(customer) =>
        'role' in customer ? (
          <AccountCard
            user={customer}
            pills={<StatusPill label="Company not set up yet" tone="amber" />}
            onSelect={setSelection}
          />
        ) : (
          <CustomerCard
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { companyId: customer.id })}
          />
        )
      }
      empty={{
        icon: 'business-outline',
        title: 'No customers yet',
        hint: 'Create a company’s first manager, who then sets it up.',
      }}
      addAction={{ label: 'New customer', onPress: () => navigation.navigate('CustomerCreate') }}
    >
      {selection && (
        <AccountSheets key={selection.user.id} {...selection} onChange={setSelection} />
      )}
    </ListScaffold>
  );
}
