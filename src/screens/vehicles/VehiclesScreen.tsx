import { useState, type ReactElement } from 'react';

import { FilterChip, ListScaffold } from '../../components/ui';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import { useNow } from '../../hooks/useNow';
import { useSearch } from '../../hooks/useSearch';
import { useVehicles } from '../../hooks/vehicles/useVehicles';
import type { Vehicle, VehicleGroup } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/numberFormat';

const CHIPS: { group: VehicleGroup; label: string }[] = [
  { group: 'all', label: 'All' },
  { group: 'on_trip', label: 'On trip' },
  { group: 'expiring', label: 'Expiring' },
  { group: 'offline', label: 'Offline' },
  { group: 'inactive', label: 'Inactive' },
];

export function VehiclesScreen({ navigation, route }: ScreenProps<'Vehicles'>): ReactElement {
  const [group, setGroup] = useState(route.params?.group ?? 'all');
  const { search, term } = useSearch('Plate, driver or tracker');
  const query = useVehicles(group, term);
  const now = useNow(15_000);
  const counts = query.data?.pages[0]?.counts;
  const chips = CHIPS.filter((chip) => chip.group === group || counts?.[chip.group]);
  return (
    <ListScaffold<Vehicle>
      title="Vehicles"
      subtitle={counts?.all ? formatCount(counts.active, 'active truck') : undefined}
      search={search}
      filters={
        (group !== 'all' || chips.length > 1) &&
        chips.map((chip) => (
          <FilterChip
            key={chip.group}
            label={chip.label}
            count={counts?.[chip.group]}
            isSelected={chip.group === group}
            onPress={() => setGroup(chip.group)}
          />
        ))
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
