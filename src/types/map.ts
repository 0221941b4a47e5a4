import type { Ref } from 'react';

import type { IconName } from '../components/ui';
import type { Tone } from '../theme';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A centre, and the degrees around it that must be visible. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

/** Every field is a primitive, so that an unchanged marker is recognised by value. */
export interface MapMarker extends Coordinates {
  id: string;
  /** The accessible name. */
  name: string;
  icon: IconName;
  tone: Tone;
  label?: string;
  /** Vehicles are circles, and fixed locations are squares. */
  shape?: 'circle' | 'square';
  isSelected?: boolean;
  /** Whether it merges with the clustered markers that it overlaps. */
  isClustered?: boolean;
}

export interface MapCircle extends Coordinates {
  id: string;
  radiusM: number;
  tone: Tone;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  tone: Tone;
  isMuted?: boolean;
}

export interface MapCamera {
  showRegion(region: MapRegion): void;
  /** Keeps the zoom level. */
  centerOn(point: Coordinates): void;
}

/** The props of a map adapter. Screens use `AppMap`, which decides where the camera goes. */
export interface MapSurfaceProps {
  cameraRef: Ref<MapCamera>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  circles: MapCircle[];
  polylines: MapPolyline[];
  isInteractive: boolean;
  /** The height that another view covers, which the provider's logo must stay clear of. */
  bottomInset: number;
  onPress?: (point: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  onClusterPress: (markerIds: string[]) => void;
  onPan?: () => void;
}
