import type { ReactElement } from 'react';

import type { Board } from '../../types/api';
import { AppMap } from '../map/AppMap';
import { createPlantCircle, createPlantMarker, createVehicleMarker } from '../map/mapFeatures';

const MAP_HEIGHT = 150;
const MIN_SPAN_M = 2_500;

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
  const selectedMarker = markers.find((marker) => marker.isSelected);

  // Of vehicles parked together, the one to send is the first that can be assigned.
  const pressMarkers = (markerIds: string[]): void => {
    const members = board.vehicles.filter(({ id }) => markerIds.includes(id));
    const vehicle =
      members.find(({ unavailableReason }) => unavailableReason === null) ?? members[0];
    if (vehicle) onVehiclePress(vehicle.id);
  };

  return (
    <AppMap
      label="Map of the trucks"
      height={MAP_HEIGHT}
      markers={markers.length > 0 ? markers : board.plants.map(createPlantMarker)}
      circles={board.plants.map(createPlantCircle)}
      focus={selectedMarker ? [selectedMarker] : [...board.plants, ...markers]}
      minSpanM={MIN_SPAN_M}
      focusKey={selectedMarker?.id}
      onMarkerPress={(markerId) => pressMarkers([markerId])}
      onMarkerGroupPress={pressMarkers}
    />
  );
}
