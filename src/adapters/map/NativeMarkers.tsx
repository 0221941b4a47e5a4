import { memo, useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { Marker, type LatLng, type MapMarker as MarkerHandle } from 'react-native-maps';

import {
  ClusterView,
  getClusterName,
  getMarkerAnchorY,
  getMarkerHeight,
  getMarkerZIndex,
  MarkerView,
} from '../../components/map/MarkerView';
import type { MapMarker } from '../../types/map';

const DRAW_TIMEOUT_MS = 500;

interface DrawingProps {
  ref: RefObject<MarkerHandle | null>;
  tracksViewChanges: boolean;
}

/**
 * Android draws a marker into a bitmap. Tracking is costly, so it lasts only while a new
 * `appearance` is laid out; it misses a change of colour alone, which the final redraw covers.
 */
function useDrawingProps(appearance: string | number): DrawingProps {
  const ref = useRef<MarkerHandle>(null);
  const [drawnAppearance, setDrawnAppearance] = useState<string | number>();
  useEffect(() => {
    const timer = setTimeout(() => {
      ref.current?.redraw();
      setDrawnAppearance(appearance);
    }, DRAW_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [appearance]);
  return { ref, tracksViewChanges: drawnAppearance !== appearance };
}

interface NativeMarkerProps {
  marker: MapMarker;
  /** The clustering library reads `coordinate` and `cluster` from each direct child of the map. */
  coordinate: LatLng;
  /** Never true, which supercluster would take to mean that this marker is a cluster. */
  cluster?: false;
}

function hasSameMarker(previous: NativeMarkerProps, next: NativeMarkerProps): boolean {
  const fields = Object.keys({ ...previous.marker, ...next.marker }) as (keyof MapMarker)[];
  return fields.every((field) => previous.marker[field] === next.marker[field]);
}

export const NativeMarker = memo(function NativeMarker({
  marker,
  coordinate,
}: NativeMarkerProps): ReactElement {
  const { icon, tone, label, shape, isSelected } = marker;
  const drawingProps = useDrawingProps([icon, tone, label, shape, isSelected].join());
  const height = getMarkerHeight(marker);
  const anchorY = getMarkerAnchorY(marker);
  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.name}
      coordinate={coordinate}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={getMarkerZIndex(marker)}
      {...drawingProps}
    >
      <MarkerView marker={marker} />
    </Marker>
  );
}, hasSameMarker);

interface NativeClusterProps {
  coordinate: LatLng;
  markerCount: number;
  onPress: () => void;
}

export function NativeCluster({ markerCount, ...markerProps }: NativeClusterProps): ReactElement {
  const drawingProps = useDrawingProps(markerCount);
  return (
    <Marker
      {...markerProps}
      accessibilityLabel={getClusterName(markerCount)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={1}
      {...drawingProps}
    >
      <ClusterView markerCount={markerCount} />
    </Marker>
  );
}
