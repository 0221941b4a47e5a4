import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapCamera, MapMarker, MapSurfaceProps } from '../../types/map';
import { NativeMapSurface } from './NativeMapSurface';

const mockRenderMarker = jest.fn();
const mockRedrawMarker = jest.fn();
const mockNativeMap = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

// Only the native views are replaced; the clustering library is the real one.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockNativeMap);
    return <View testID="map" {...props} />;
  }
  function Marker({ ref, ...props }: { ref: unknown; identifier: string }) {
    useImperativeHandle(ref, () => ({ redraw: mockRedrawMarker }));
    mockRenderMarker(props.identifier);
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker, Circle: View, Polyline: View };
});

const REGION = { lat: 45.5, lng: -122.5, latSpan: 1.2, lngSpan: 1.2 };

function buildMarker(index: number, overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id: `vehicle-${index}`,
    name: `Truck ${index}`,
    lat: 44.5 + Math.floor(index / 10) * 0.11,
    lng: -123.5 + (index % 10) * 0.22,
    icon: 'mixer-truck',
    tone: 'blue',
    isClustered: true,
    ...overrides,
  };
}

function buildMap(props: Partial<MapSurfaceProps>) {
  return (
    <NativeMapSurface
      cameraRef={null}
      initialRegion={REGION}
      markers={[]}
      circles={[]}
      polylines={[]}
      isInteractive
      bottomInset={0}
      onClusterPress={() => {}}
      {...props}
    />
  );
}

const finishDrawing = () => act(() => jest.advanceTimersByTime(1_000));
const SAME_POINT = { lat: REGION.lat, lng: REGION.lng };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('re-renders one of 200 markers when one truck moves', () => {
  const buildFleet = (movedLng: number) =>
    Array.from({ length: 200 }, (_, index) =>
      buildMarker(index, index === 7 ? { lng: movedLng } : {}),
    );
  render(buildMap({ markers: buildFleet(-121.96) }));
  finishDrawing();
  expect(screen.getAllByLabelText(/^Truck \d+$/)).toHaveLength(200);
  mockRenderMarker.mockClear();

  screen.rerender(buildMap({ markers: buildFleet(-121.95) }));
  finishDrawing();

  expect(mockRenderMarker.mock.calls).toEqual([['vehicle-7']]);
});

it('tracks view changes only while a new appearance is drawn', () => {
  const isTracked = () => screen.getByLabelText('Truck 0').props.tracksViewChanges;
  render(buildMap({ markers: [buildMarker(0)] }));
  finishDrawing();

  screen.rerender(buildMap({ markers: [buildMarker(0, { tone: 'grey' })] }));
  const wasTracked = isTracked();
  finishDrawing();

  expect([wasTracked, isTracked()]).toEqual([true, false]);
});

it('redraws a marker whose colour alone has changed', () => {
  render(buildMap({ markers: [buildMarker(0)] }));
  finishDrawing();
  mockRedrawMarker.mockClear();

  screen.rerender(buildMap({ markers: [buildMarker(0, { tone: 'grey' })] }));
  finishDrawing();

  expect(mockRedrawMarker).toHaveBeenCalledTimes(1);
});

it('reports the markers of a pressed cluster, which leaves out an unclustered one', () => {
  const onClusterPress = jest.fn();
  const markers = [0, 1, 2].map((index) =>
    buildMarker(index, { ...SAME_POINT, isClustered: index < 2 }),
  );
  render(buildMap({ markers, onClusterPress }));

  fireEvent.press(screen.getByLabelText('2 trucks'));

  expect(onClusterPress.mock.calls[0][0].sort()).toEqual(['vehicle-0', 'vehicle-1']);
});

it('reports a pressed marker, and not as a press on the map', () => {
  const [onPress, onMarkerPress] = [jest.fn(), jest.fn()];
  render(buildMap({ markers: [buildMarker(0)], onPress, onMarkerPress }));

  const id = screen.getByLabelText('Truck 0').props.identifier;
  fireEvent(screen.getByTestId('map'), 'markerPress', { nativeEvent: { id } });
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action: 'marker-press' } });

  expect(onMarkerPress).toHaveBeenCalledWith('vehicle-0');
  expect(onPress).not.toHaveBeenCalled();
});

it('reports the coordinates of a press on the map', () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));

  fireEvent.press(screen.getByTestId('map'), {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it('moves the native camera to a region', () => {
  const cameraRef = createRef<MapCamera>();
  render(buildMap({ cameraRef }));

  cameraRef.current?.showRegion({ lat: 1, lng: 2, latSpan: 3, lngSpan: 4 });

  expect(mockNativeMap.animateToRegion).toHaveBeenCalledWith(
    { latitude: 1, longitude: 2, latitudeDelta: 3, longitudeDelta: 4 },
    expect.any(Number),
  );
});
