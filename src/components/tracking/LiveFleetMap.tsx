import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapSelection } from '../../hooks/tracking/useMapSelection';
import { useTripTrail } from '../../hooks/tracking/useTracking';
import type { LiveMap, LiveVehicle } from '../../types/api';
import { formatCount } from '../../utils/numberFormat';
import { AppMap } from '../map/AppMap';
import {
  createPlantCircle,
  createPlantMarker,
  createSiteCircle,
  createSiteMarker,
  createVehicleMarker,
} from '../map/mapFeatures';
import { LiveVehiclePanel } from './LiveVehiclePanel';
import { MapButton, PANEL_OVERLAP } from './MapPanel';
import { VehicleFinderSheet } from './VehicleFinderSheet';

const MIN_SPAN_M = 2_000;

interface LiveFleetMapProps extends LiveMap {
  selectedVehicle: LiveVehicle | undefined;
  selection: MapSelection;
  now: Date;
}

export function LiveFleetMap({
  vehicles,
  plants,
  sites,
  selectedVehicle,
  selection,
  now,
}: LiveFleetMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [group, setGroup] = useState({ isOpen: false, vehicleIds: [] as string[] });
  const [pressedMarkerId, setPressedMarkerId] = useState<string>();
  const trail = useTripTrail(selectedVehicle);

  // Naming every site would hide the plates around it.
  const namedSiteIds = [pressedMarkerId, selectedVehicle?.trip?.projectId];
  const siteMarkers = sites
    .map(createSiteMarker)
    .map((marker) => (namedSiteIds.includes(marker.id) ? marker : { ...marker, label: undefined }));
  const fixedMarkers = [...plants.map(createPlantMarker), ...siteMarkers];
  const vehicleMarkers = vehicles.flatMap((vehicle) =>
    createVehicleMarker(vehicle, now, vehicle === selectedVehicle),
  );
  const followPoint = selection.isFollowing ? selectedVehicle?.lastPosition : null;
  const hasVehicleMarkers = vehicleMarkers.length > 0;
  const overview = hasVehicleMarkers ? vehicleMarkers : fixedMarkers;

  const pressMarker = (markerId: string): void => {
    const fixedMarker = fixedMarkers.find((marker) => marker.id === markerId);
    setPressedMarkerId(markerId);
    if (fixedMarker) selection.showPoints([fixedMarker]);
    else selection.select(markerId);
  };

  return (
    <>
      <AppMap
        label="Map of the trucks"
        markers={[...fixedMarkers, ...vehicleMarkers]}
        circles={[...plants.map(createPlantCircle), ...sites.map(createSiteCircle)]}
        polylines={trail}
        focus={followPoint ? [followPoint] : (selection.focus.points ?? overview)}
        // The first truck to report may be outside the view.
        focusKey={`${selection.focus.key}:${hasVehicleMarkers}`}
        minSpanM={MIN_SPAN_M}
        followPoint={followPoint}
        bottomInset={selectedVehicle ? PANEL_OVERLAP : 0}
        onPress={selection.clear}
        onPan={selection.stopFollowing}
        onMarkerPress={pressMarker}
        onMarkerGroupPress={(vehicleIds) => setGroup({ isOpen: true, vehicleIds })}
      >
        <MapButton
          icon="scan-outline"
          label="Fit trucks on the map"
          bottomInset={selectedVehicle ? PANEL_OVERLAP : insets.bottom}
          onPress={() => selection.showPoints()}
        />
      </AppMap>
      {selectedVehicle && (
        <LiveVehiclePanel vehicle={selectedVehicle} now={now} onClose={selection.clear} />
      )}
      <VehicleFinderSheet
        isVisible={group.isOpen}
        title={`${formatCount(group.vehicleIds.length, 'truck')} here`}
        vehicles={vehicles.filter((vehicle) => group.vehicleIds.includes(vehicle.id))}
        onSelect={(vehicle) => selection.select(vehicle.id)}
        onClose={() => setGroup({ ...group, isOpen: false })}
      />
    </>
  );
}
