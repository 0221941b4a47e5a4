import { memo, useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import {
  Circle,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type MarkerPressEvent,
  type Region,
} from 'react-native-maps';

import { CLUSTER_RADIUS } from '../../components/map/MarkerView';
import { getCircleStyle, getPolylineStyle } from '../../components/map/overlayStyles';
import type {
  Coordinates,
  MapMarker,
  MapPolyline,
  MapRegion,
  MapSurfaceProps,
} from '../../types/map';
import { NativeCluster, NativeMarker } from './NativeMarkers';

const CAMERA_DURATION_MS = 300;

// The clustering library does not declare the shapes of these supercluster values.
interface ClusterFeature {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
  onPress: () => void;
}
interface MarkerFeature {
  properties: { marker: MapMarker };
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lngSpan };
}

function renderCluster({ id, geometry, properties, onPress }: ClusterFeature): ReactElement {
  const [longitude, latitude] = geometry.coordinates;
  return (
    <NativeCluster
      key={id}
      coordinate={{ latitude, longitude }}
      onPress={onPress}
      markerCount={properties.point_count}
    />
  );
}

const NativePolyline = memo(function NativePolyline({
  polyline,
}: {
  polyline: MapPolyline;
}): ReactElement {
  return <Polyline coordinates={polyline.points.map(toLatLng)} {...getPolylineStyle(polyline)} />;
});

/** The platform's default map: Apple Maps on iOS, and Google Maps on Android. */
export function NativeMapSurface({
  cameraRef,
  initialRegion,
  markers,
  circles,
  polylines,
  isInteractive,
  bottomInset,
  onPress,
  onMarkerPress,
  onClusterPress,
  onPan,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(cameraRef, () => ({
    showRegion: (region) =>
      mapRef.current?.animateToRegion(toNativeRegion(region), CAMERA_DURATION_MS),
    centerOn: (point) =>
      mapRef.current?.animateCamera({ center: toLatLng(point) }, { duration: CAMERA_DURATION_MS }),
  }));

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    // A press on a marker also bubbles up to the map.
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  };

  // One handler for all markers keeps callbacks out of their props, so that they stay memoised.
  const handleMarkerPress = ({ nativeEvent: { id } }: MarkerPressEvent): void => {
    if (markers.some((marker) => marker.id === id)) onMarkerPress?.(id);
  };

  const handleClusterPress = (_cluster: unknown, leaves: unknown): void =>
    onClusterPress((leaves as MarkerFeature[]).map((leaf) => leaf.properties.marker.id));

  return (
    <ClusteredMapView
      // The library forwards its ref to the MapView, which its declared type omits.
      ref={mapRef as never}
      style={styles.map}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      radius={CLUSTER_RADIUS}
      renderCluster={renderCluster}
      preserveClusterPressBehavior
      onClusterPress={handleClusterPress}
      // The library's layout animation crashes iOS while zooming.
      animationEnabled={false}
      spiralEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      userInterfaceStyle="light"
      onPress={handlePress}
      onMarkerPress={handleMarkerPress}
      onPanDrag={onPan}
    >
      {/* The library finds markers by child index, which one fragment keeps stable. */}
      <>
        {circles.map((circle) => (
          <Circle
            key={circle.id}
            center={toLatLng(circle)}
            radius={circle.radiusM}
            {...getCircleStyle(circle)}
          />
        ))}
        {polylines.map((polyline) => (
          <NativePolyline key={polyline.id} polyline={polyline} />
        ))}
      </>
      {markers.map((marker) => (
        <NativeMarker
          key={marker.id}
          marker={marker}
          coordinate={toLatLng(marker)}
          cluster={marker.isClustered ? undefined : false}
        />
      ))}
    </ClusteredMapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
