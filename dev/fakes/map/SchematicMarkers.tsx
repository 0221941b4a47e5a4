import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CLUSTER_RADIUS,
  ClusterView,
  getClusterName,
  getMarkerAnchorY,
  getMarkerZIndex,
  MarkerView,
  PIN_SIZE,
} from '../../../src/components/map/MarkerView';
import { Touchable } from '../../../src/components/ui';
import type { MapMarker, MapSurfaceProps } from '../../../src/types/map';
import { toScreenPoint, type Point, type Viewport } from './viewport';

const SLOT_WIDTH = 160;

interface MarkerGroup extends Point {
  first: MapMarker;
  markerIds: string[];
}

function groupMarkers(markers: MapMarker[], viewport: Viewport): MarkerGroup[] {
  const groups: MarkerGroup[] = [];
  for (const marker of markers) {
    const { x, y } = toScreenPoint(viewport, marker);
    if (x < 0 || x > viewport.width || y < 0 || y > viewport.height) continue;
    const cluster = groups.find(
      (group) =>
        marker.isClustered &&
        group.first.isClustered &&
        Math.hypot(group.x - x, group.y - y) < CLUSTER_RADIUS,
    );
    if (cluster) cluster.markerIds.push(marker.id);
    else groups.push({ x, y, first: marker, markerIds: [marker.id] });
  }
  return groups;
}

type SchematicMarkersProps = Pick<MapSurfaceProps, 'markers' | 'onMarkerPress' | 'onClusterPress'>;

export function SchematicMarkers({
  markers,
  viewport,
  onMarkerPress,
  onClusterPress,
}: SchematicMarkersProps & { viewport: Viewport }): ReactElement[] {
  return groupMarkers(markers, viewport).map(({ x, y, first, markerIds }) => {
    const isCluster = markerIds.length > 1;
    const zIndex = isCluster ? 1 : getMarkerZIndex(first);
    const top = y - (isCluster ? PIN_SIZE / 2 : getMarkerAnchorY(first));
    return (
      <View key={first.id} style={[styles.slot, { left: x - SLOT_WIDTH / 2, top, zIndex }]}>
        <Touchable
          testID="map-marker"
          aria-label={isCluster ? getClusterName(markerIds.length) : first.name}
          onPress={() => (isCluster ? onClusterPress(markerIds) : onMarkerPress?.(first.id))}
        >
          {isCluster ? (
            <ClusterView markerCount={markerIds.length} />
          ) : (
            <MarkerView marker={first} />
          )}
        </Touchable>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    width: SLOT_WIDTH,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
