import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getCircleStyle, getPolylineStyle } from '../../../src/components/map/overlayStyles';
import type { Coordinates, MapRegion, MapSurfaceProps } from '../../../src/types/map';
import { METERS_PER_DEGREE } from '../../../src/utils/map/mapRegion';
import { SchematicMarkers } from './SchematicMarkers';
import { SchematicTerrain } from './SchematicTerrain';
import {
  getRegionScale,
  getZoomedScale,
  toScreenPoint,
  toSvgPoints,
  toCoordinates,
  type Point,
  type Viewport,
} from './viewport';

/** Jest has no layout, so its maps keep this size. */
const DEFAULT_SIZE = { width: 390, height: 500 };
const TAP_TOLERANCE = 6;
const WHEEL_DELTA_PER_DOUBLING = 200;

/** Until the user zooms, the scale follows the region and the size of the view. */
interface Camera {
  center: Coordinates;
  zoom: MapRegion | number;
}

interface GestureLayerProps {
  viewport: Viewport;
  onCameraChange: (camera: Camera) => void;
  /** Jest presses the map with `fireEvent(getByTestId('map-surface'), 'mapPress', { lat, lng })`. */
  onMapPress?: (point: Coordinates) => void;
  children: ReactNode;
}

/** Drag to pan, and scroll or pinch on a trackpad to zoom. */
function GestureLayer({
  viewport,
  onCameraChange,
  onMapPress,
  children,
}: GestureLayerProps): ReactElement {
  const drag = useRef({ start: { x: 0, y: 0 }, viewport });
  const getDragOffset = ({ nativeEvent }: GestureResponderEvent): Point => ({
    x: nativeEvent.pageX - drag.current.start.x,
    y: nativeEvent.pageY - drag.current.start.y,
  });
  const isTap = ({ x, y }: Point): boolean => Math.hypot(x, y) < TAP_TOLERANCE;

  const handleMove = (event: GestureResponderEvent): void => {
    const offset = getDragOffset(event);
    if (isTap(offset)) return;
    const point = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
    onCameraChange({ center: toCoordinates(drag.current.viewport, point), zoom: viewport.scale });
  };

  const handleRelease = (event: GestureResponderEvent): void => {
    const { locationX: x, locationY: y } = event.nativeEvent;
    if (isTap(getDragOffset(event))) onMapPress?.(toCoordinates(viewport, { x, y }));
  };

  // react-native-web forwards `onWheel`, which React Native's prop types lack.
  const browserProps = {
    onWheel: ({ deltaY }: { deltaY: number }): void => {
      const zoom = getZoomedScale(viewport, 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING));
      onCameraChange({ center: viewport.center, zoom });
    },
  };

  return (
    <View
      {...browserProps}
      testID="map-surface"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        drag.current = { start: { x: nativeEvent.pageX, y: nativeEvent.pageY }, viewport };
      }}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
    >
      {children}
    </View>
  );
}

/** Draws the app's markers, clusters, circles and polylines over invented terrain. */
export function SchematicMapSurface({
  cameraRef,
  initialRegion,
  circles,
  polylines,
  onPress,
  onPan,
  ...markerProps
}: MapSurfaceProps): ReactElement {
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [{ center, zoom }, setCamera] = useState<Camera>({
    center: initialRegion,
    zoom: initialRegion,
  });
  const scale = typeof zoom === 'number' ? zoom : getRegionScale(zoom, size);
  const viewport = { ...size, center, scale };

  useImperativeHandle(cameraRef, () => ({
    showRegion: (region) => setCamera({ center: region, zoom: region }),
    centerOn: (point) => setCamera((camera) => ({ ...camera, center: point })),
  }));

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers is laid out with a size of 0.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <GestureLayer
        viewport={viewport}
        onMapPress={onPress}
        onCameraChange={(camera) => {
          setCamera(camera);
          if (camera.center !== center) onPan?.();
        }}
      >
        <Svg {...size} aria-hidden>
          <SchematicTerrain viewport={viewport} />
          {circles.map((circle) => {
            const { x, y } = toScreenPoint(viewport, circle);
            const { strokeColor, strokeWidth, fillColor } = getCircleStyle(circle);
            return (
              <Circle
                key={circle.id}
                cx={x}
                cy={y}
                r={(circle.radiusM / METERS_PER_DEGREE) * scale}
                stroke={strokeColor}
                strokeWidth={strokeWidth}
                fill={fillColor}
              />
            );
          })}
          {polylines.map((polyline) => {
            const { strokeColor, strokeWidth } = getPolylineStyle(polyline);
            return (
              <Polyline
                key={polyline.id}
                testID={`polyline-${polyline.id}`}
                points={toSvgPoints(viewport, polyline.points)}
                stroke={strokeColor}
                strokeWidth={strokeWidth}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
            );
          })}
        </Svg>
      </GestureLayer>
      <SchematicMarkers {...markerProps} viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden', userSelect: 'none' } });
