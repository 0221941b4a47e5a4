import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildTrackPoint } from '../../../dev/testing/factories/tracking';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import type { TrackPoint } from '../../types/api';
import { VehicleTrackScreen } from './VehicleTrackScreen';

const START_MS = Date.parse('2027-03-10T09:00:00Z');

// Drives for 10 minutes, is silent for 80, and drives for 10 more.
const POINTS = [0, 5, 10, 90, 95, 100].map((minutes) =>
  buildTrackPoint({
    at: new Date(START_MS + minutes * 60_000).toISOString(),
    lat: 45 + minutes / 200,
    isAfterGap: minutes === 90,
  }),
);

function renderTrack(items: TrackPoint[]) {
  const api = new FakeApi();
  api.on('GET', '/map', () => ({ vehicles: [], plants: [], sites: [] }));
  api.on('GET', '/vehicles/:id/positions', () => ({ plate: 'HR-2207', items }));
  return renderScreen(VehicleTrackScreen, { api, params: { vehicleId: 'vehicle-1' } });
}

const getSliderPercentage = () => screen.getByRole('slider').props['aria-valuenow'];
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

afterEach(() => jest.useRealTimers());

it('draws one line for each side of a gap', async () => {
  await renderTrack(POINTS);
  await screen.findByRole('slider');

  expect(screen.getAllByTestId(/^polyline-driven/, { includeHiddenElements: true })).toHaveLength(
    2,
  );
});

it('plays from the start at a minute per second, and holds on pause', async () => {
  await renderTrack(POINTS);
  const playButton = await screen.findByRole('button', { name: 'Play' });
  jest.useFakeTimers();

  fireEvent.press(playButton);
  advanceTime(4_000);
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  advanceTime(4_000);

  expect(getSliderPercentage()).toBe(4);
});

it('stops at the end', async () => {
  await renderTrack(POINTS);
  const playButton = await screen.findByRole('button', { name: 'Play' });
  jest.useFakeTimers();

  fireEvent.press(playButton);
  advanceTime(25_000);

  expect(getSliderPercentage()).toBe(100);
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('names a gap when the slider is moved into it', async () => {
  await renderTrack(POINTS);
  const slider = await screen.findByRole('slider');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(slider, 'responderGrant', { nativeEvent: { pageX: 170, locationX: 150 } });

  expect(screen.getByText('No signal for 1 h 20 min')).toBeOnTheScreen();
});

it('says that there is no track', async () => {
  await renderTrack([]);
  expect(
    await screen.findByText('HR-2207 sent no location in the last 12 hours.'),
  ).toBeOnTheScreen();
});
