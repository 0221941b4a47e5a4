import { useState, type ReactElement } from 'react';

import { LiveFleetMap } from '../../components/tracking/LiveFleetMap';
import { VehicleFinderSheet } from '../../components/tracking/VehicleFinderSheet';
import {
  ChipRow,
  EmptyState,
  FilterChip,
  IconButton,
  Notice,
  QueryBoundary,
  Screen,
  ScreenHeader,
  ScreenScroll,
} from '../../components/ui';
import { useMapSelection } from '../../hooks/tracking/useMapSelection';
import { useLiveMap } from '../../hooks/tracking/useTracking';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../types/navigation';
import {
  countSignals,
  describeSignals,
  filterVehicles,
  MAP_FILTERS,
  type MapFilter,
} from '../../utils/tracking/liveMap';
import { getCurrentStatus } from '../../utils/vehicles/vehicleStatus';

const CLOCK_INTERVAL_MS = 2_000;

export function LiveMapScreen({ navigation, route }: ScreenProps<'LiveMap'>): ReactElement {
  const query = useLiveMap();
  const now = useNow(CLOCK_INTERVAL_MS);
  const selection = useMapSelection(route.params?.vehicleId);
  const [filter, setFilter] = useState<MapFilter>('all');
  const [isFinderOpen, setIsFinderOpen] = useState(false);

  const vehicles = (query.data?.vehicles ?? []).map((vehicle) => ({
    ...vehicle,
    status: getCurrentStatus(vehicle, now),
  }));
  const hasVehicles = vehicles.length > 0;
  const selectedVehicle = vehicles.find((vehicle) => vehicle.id === selection.selectedId);
  // The selected vehicle stays on the map when its status moves it out of the filter.
  const shownVehicles = [...new Set([...filterVehicles(vehicles, filter), selectedVehicle])].filter(
    (vehicle) => vehicle !== undefined,
  );

  const changeFilter = (nextFilter: MapFilter): void => {
    setFilter(nextFilter);
    selection.clear();
    selection.showPoints();
  };

  const emptyNotice =
    filter === 'all' ? (
      <Notice
        isFullWidth
        tone="blue"
        icon="navigate"
        message="No locations yet. A truck appears once its tracker or its driver’s phone reports."
      />
    ) : (
      <Notice
        isFullWidth
        tone="blue"
        icon="funnel"
        message="No truck on the map matches."
        action={{ label: 'Show all', onPress: () => changeFilter('all') }}
      />
    );

  return (
    <Screen>
      <ScreenHeader
        title="Live map"
        subtitle={hasVehicles ? describeSignals(countSignals(vehicles)) : undefined}
        actions={
          hasVehicles && (
            <IconButton icon="search" label="Find a truck" onPress={() => setIsFinderOpen(true)} />
          )
        }
      >
        {hasVehicles && (
          <ChipRow>
            {MAP_FILTERS.map(({ value, label }) => (
              <FilterChip
                key={value}
                label={label}
                count={filterVehicles(vehicles, value).length}
                isSelected={value === filter}
                onPress={() => changeFilter(value)}
              />
            ))}
          </ChipRow>
        )}
      </ScreenHeader>

      <QueryBoundary query={query} placeholder="map">
        {(liveMap) =>
          hasVehicles ? (
            <>
              {shownVehicles.every((vehicle) => !vehicle.lastPosition) && emptyNotice}
              <LiveFleetMap
                {...liveMap}
                vehicles={shownVehicles}
                selectedVehicle={selectedVehicle}
                selection={selection}
                now={now}
              />
            </>
          ) : (
            <ScreenScroll>
              <EmptyState
                icon="map-outline"
                title="No trucks yet"
                hint="Add a truck to follow it here."
                action={{
                  label: 'New truck',
                  icon: 'add',
                  onPress: () => navigation.navigate('VehicleEdit'),
                }}
              />
            </ScreenScroll>
          )
        }
      </QueryBoundary>

      <VehicleFinderSheet
        isSearchable
        isVisible={isFinderOpen}
        title="Find a truck"
        vehicles={vehicles}
        onSelect={(vehicle) => selection.select(vehicle.id, vehicle.lastPosition)}
        onClose={() => setIsFinderOpen(false)}
      />
    </Screen>
  );
}
