import { useState, type ReactElement } from 'react';

import { GroupChips, ListScaffold, type Option } from '../../components/ui';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useNow } from '../../hooks/useNow';
import { useSearch } from '../../hooks/useSearch';
import { useVehicles } from '../../hooks/vehicles/useVehicles';
import type { Vehicle, VehicleGroup } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/numberFormat';

const GROUP_OPTIONS: Option<VehicleGroup>[] = [
  { value: 'all', label: 'All' },
  { value: 'on_trip', label: 'On trip' },
  { value: 'expiring', label: 'Expiring' },
  { value: 'offline', label: 'Offline' },
  { value: 'inactive', label: 'Inactive' },
];

export function VehiclesScreen({ navigation, route }: ScreenProps<'Vehicles'>): ReactElement {
  const [group, setGroup] = useState(route.params?.group ?? 'all');
  const { search, term } = useSearch('Plate, driver or tracker');
  const query = useVehicles(group, term);
  const now = useNow(15_000);
  const counts = query.data?.pages[0]?.counts;
  const hasChoice = GROUP_OPTIONS.some(({ value }) => value !== 'all' && counts?.[value] !== 0);
  return (
    <ListScaffold<Vehicle>
      title="Vehicles"
      subtitle={counts?.all ? formatCount(counts.active, 'active truck') : undefined}
      search={search}
      filters={
        (group !== 'all' || hasChoice) && (
          <GroupChips options={GROUP_OPTIONS} counts={counts} value={group} onChange={setGroup} />
        )
      }
      isFiltered={group !== 'all'}
      onClearFilters={() => setGroup('all')}
      query={query}
      getItemKey={({ id }) => id}
      renderItem={(vehicle) => (
        <VehicleCard
          vehicle={vehicle}
          now={now}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        />
      )}
      empty={{
        icon: 'mixer-truck',
        title: 'No trucks yet',
        hint: 'Add a truck to start dispatching.',
      }}
      addAction={{ label: 'New truck', onPress: () => navigation.navigate('VehicleEdit') }}
    />
  );
}
