import type { ReactElement } from 'react';

import type { Board } from '../../types/api';
import { AppMap } from '../map/AppMap';
import { createPlantCircle, createVehicleMarker } from '../map/mapFeatures';

const MAP_HEIGHT = 150;

interface BoardMapProps {
  board: Board;
  now: Date;
  selectedVehicleId: string | undefined;
  onVehiclePress: (vehicleId: string) => void;
}

export function BoardMap({
  board,
  now,
  selectedVehicleId,
  onVehiclePress,
}: BoardMapProps): ReactElement {
  const markers = board.vehicles.flatMap((vehicle) =>
    createVehicleMarker(vehicle, now, vehicle.id === selectedVehicleId),
  );

  // Of vehicles parked together, the one to send is the first that can be assigned.
  const pressGroup = (vehicleIds: string[]): void => {
    const members = board.vehicles.filter(({ id }) => vehicleIds.includes(id));
    const vehicle =
      members.find(({ unavailableReason }) => unavailableReason === null) ?? members[0];
    if (vehicle) onVehiclePress(vehicle.id);
  };

  return (
    <AppMap
      label="Map of the trucks"
      height={MAP_HEIGHT}
      markers={markers}
      circles={board.plants.map(createPlantCircle)}
      focus={[...board.plants, ...markers]}
      focusKey={selectedVehicleId}
      onMarkerPress={onVehiclePress}
      onMarkerGroupPress={pressGroup}
    />
  );
}
