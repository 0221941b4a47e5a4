import { useState, type ReactElement } from 'react';

import { TankCard } from '../../components/tanks/TankCard';
import { FilterChip, ListScaffold } from '../../components/ui';
import { useHasPermission } from '../../context/session';
import { useTanks } from '../../hooks/tanks/useTanks';
import { useNow } from '../../hooks/useNow';
import { POLL_INTERVAL_MS } from '../../hooks/useScreenQuery';
import { useSearch } from '../../hooks/useSearch';
import type { TankGroup } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const GROUP_CHIPS = [
  { group: 'all', label: 'All', countKey: 'all', tone: undefined },
  { group: 'alarm', label: 'Low level', countKey: 'alarm', tone: 'red' },
  { group: 'no_signal', label: 'No signal', countKey: 'noSignal', tone: 'amber' },
] as const;

export function TanksScreen({ navigation, route }: ScreenProps<'Tanks'>): ReactElement {
  const [group, setGroup] = useState<TankGroup>(route.params?.group ?? 'all');
  const { search, term } = useSearch('Code, site or material');
  const query = useTanks(group, term);
  const now = useNow(POLL_INTERVAL_MS);
  const canEdit = useHasPermission('dispatch');
  const counts = query.data?.pages[0]?.counts;
  const hasNoTanks = counts?.all === 0 && !term;

  return (
    <ListScaffold
      title="Mortar tanks"
      search={hasNoTanks ? undefined : search}
      filters={
        !hasNoTanks &&
        GROUP_CHIPS.map((chip) => {
          const count = counts?.[chip.countKey];
          return (
            <FilterChip
              key={chip.group}
              label={chip.label}
              count={count}
              tone={count ? chip.tone : undefined}
              isSelected={chip.group === group}
              onPress={() => setGroup(chip.group)}
            />
          );
        })
      }
      isFiltered={group !== 'all' && !hasNoTanks}
      onClearFilters={() => setGroup('all')}
      query={query}
      getItemKey={(tank) => tank.id}
      renderItem={(tank) => (
        <TankCard
          tank={tank}
          now={now}
          onPress={() => navigation.navigate('TankDetail', { tankId: tank.id })}
        />
      )}
      empty={{
        icon: 'silo',
        title: 'No tanks yet',
        hint: canEdit
          ? 'Add a tank to watch its level from here.'
          : 'Tanks appear here once the office adds them.',
      }}
      addAction={
        canEdit ? { label: 'New tank', onPress: () => navigation.navigate('TankEdit') } : undefined
      }
    />
  );
}
