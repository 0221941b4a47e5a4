import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { LiveVehicle } from '../../types/api';
import { searchVehicles } from '../../utils/tracking/liveMap';
import { vehicleStatusStyles } from '../../utils/vehicles/vehicleStatus';
import { Divider, EmptyState, MenuRow, SearchField, Sheet, StatusPill } from '../ui';

interface VehicleFinderSheetProps {
  isVisible: boolean;
  title: string;
  vehicles: LiveVehicle[];
  isSearchable?: boolean;
  onSelect: (vehicle: LiveVehicle) => void;
  onClose: () => void;
}

function describeVehicle({ driver, trip, plantName, lastPosition }: LiveVehicle): string {
  const location = lastPosition ? (trip?.projectName ?? plantName) : 'No location yet';
  return `${driver?.name ?? 'No driver'} · ${location}`;
}

/** The search text lives inside the sheet's portal, so that the field updates with each key. */
function VehicleList({
  vehicles,
  isSearchable,
  onSelect,
}: Pick<VehicleFinderSheetProps, 'vehicles' | 'isSearchable' | 'onSelect'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  return (
    <>
      {isSearchable && (
        <SearchField
          autoFocus
          value={searchText}
          onChange={setSearchText}
          placeholder="Plate or driver"
          style={styles.search}
        />
      )}
      <FlatList
        data={searchVehicles(vehicles, searchText)}
        keyExtractor={(vehicle) => vehicle.id}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon="search"
            title="No matches"
            hint="Try part of a plate or a name."
          />
        }
        renderItem={({ item: vehicle }) => (
          <MenuRow
            icon="mixer-truck"
            tone={vehicleStatusStyles[vehicle.status].tone}
            label={vehicle.plate}
            description={describeVehicle(vehicle)}
            trailing={<StatusPill {...vehicleStatusStyles[vehicle.status]} />}
            onPress={() => onSelect(vehicle)}
          />
        )}
      />
    </>
  );
}

export function VehicleFinderSheet({
  isVisible,
  title,
  onClose,
  ...listProps
}: VehicleFinderSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      isFullHeight={listProps.isSearchable}
      isScrollable={false}
    >
      <VehicleList
        {...listProps}
        onSelect={(vehicle) => {
          onClose();
          listProps.onSelect(vehicle);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
});
