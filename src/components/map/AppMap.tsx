import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useDependencies } from '../../context/dependencies';
import { mapColors } from '../../theme';
import type { Coordinates, MapCamera, MapSurfaceProps } from '../../types/map';
import { fitRegion, getExtentM } from '../../utils/map/mapRegion';

/** Markers this close together are parked side by side, and zooming in may never separate them. */
const GROUP_EXTENT_M = 200;

interface AppMapProps extends Partial<
  Omit<MapSurfaceProps, 'cameraRef' | 'initialRegion' | 'onClusterPress'>
> {
  label: string;
  /** The points that the map shows at first, and again whenever `focusKey` changes. */
  focus: Coordinates[];
  focusKey?: string | number;
  minSpanM?: number;
  /** Kept at the centre, at the current zoom level. */
  followPoint?: Coordinates | null;
  /** Without it, the map fills its parent. */
  height?: number;
  /** Replaces zooming in, for a cluster whose markers are parked together. */
  onMarkerGroupPress?: (markerIds: string[]) => void;
  /** Absolutely positioned controls. */
  children?: ReactNode;
}

export function AppMap({
  label,
  focus,
  focusKey,
  minSpanM = 900,
  followPoint,
  height,
  markers = [],
  circles = [],
  polylines = [],
  isInteractive = true,
  bottomInset = 0,
  onMarkerGroupPress,
  children,
  ...handlers
}: AppMapProps): ReactElement {
  const { MapSurface } = useDependencies();
  const window = useWindowDimensions();
  const cameraRef = useRef<MapCamera>(null);
  // The size only scales the padding around the focus, so an estimate saves a layout pass.
  const size = { width: window.width, height: height ?? window.height / 2 };
  const [initialRegion] = useState(() => fitRegion(focus, size, minSpanM));
  const shownFocusKey = useRef(focusKey);

  const moveCamera = useEffectEvent(() => {
    if (shownFocusKey.current !== focusKey) {
      shownFocusKey.current = focusKey;
      cameraRef.current?.showRegion(fitRegion(focus, size, minSpanM));
    } else if (followPoint) {
      cameraRef.current?.centerOn(followPoint);
    }
  });
  useEffect(() => moveCamera(), [focusKey, followPoint?.lat, followPoint?.lng]);

  const openCluster = (markerIds: string[]): void => {
    const members = markers.filter((marker) => markerIds.includes(marker.id));
    if (onMarkerGroupPress && getExtentM(members) < GROUP_EXTENT_M) onMarkerGroupPress(markerIds);
    else cameraRef.current?.showRegion(fitRegion(members, size, GROUP_EXTENT_M));
  };

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, height === undefined ? styles.fill : { height }]}
    >
      <View style={[styles.fill, !isInteractive && styles.inert]}>
        <MapSurface
          {...handlers}
          cameraRef={cameraRef}
          initialRegion={initialRegion}
          markers={markers}
          circles={circles}
          polylines={polylines}
          isInteractive={isInteractive}
          bottomInset={bottomInset}
          onClusterPress={openCluster}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
