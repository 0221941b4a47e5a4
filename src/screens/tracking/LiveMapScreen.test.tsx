import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildLiveVehicle, buildTrackPoint } from '../../../dev/testing/factories/tracking';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import type { LiveVehicle } from '../../types/api';
import { LiveMapScreen } from './LiveMapScreen';

const TRIP = {
  id: 'trip-1',
  projectId: 'project-1',
  projectName: 'Riverside Tower',
  grade: 'C30',
  loadM3: 12,
  assignedAt: new Date(0).toISOString(),
  estimatedArrivalAt: null,
};

function buildFleet() {
  return [
    buildLiveVehicle({ id: 'vehicle-1', plate: 'HR-2207', status: 'en_route', trip: TRIP }),
    buildLiveVehicle({ plate: 'HR-0952', lastPosition: buildTrackPoint({ lat: 45.6 }) }),
    buildLiveVehicle({ plate: 'HR-4471', lastPosition: null }),
  ];
}

function renderLiveMap(vehicles: LiveVehicle[], params?: object) {
  const api = new FakeApi();
  api.on('GET', '/map', () => ({ vehicles, plants: [], sites: [] }));
  api.on('GET', '/vehicles/:id/positions', () => ({ plate: 'HR-2207', items: [] }));
  return renderScreen(LiveMapScreen, { api, params });
}

const press = async (name: string | RegExp, role: 'button' | 'radio' = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

jest.useFakeTimers();

it('shows a truck’s driver, speed and trip when its marker is pressed', async () => {
  await renderLiveMap(buildFleet());

  await press('HR-2207, En route');

  const panel = within(screen.getByLabelText('Truck HR-2207'));
  expect(panel.getByText('Ken Ito')).toBeOnTheScreen();
  expect(panel.getByText(/^42 km\/h · last fix/)).toBeOnTheScreen();
  expect(panel.getByText('12 m³ C30')).toBeOnTheScreen();
});

it('opens the track of the truck that the screen was opened on', async () => {
  const { navigations } = await renderLiveMap(buildFleet(), { vehicleId: 'vehicle-1' });

  await press('Track');

  expect(navigations).toMatchObject([{ name: 'VehicleTrack', params: { vehicleId: 'vehicle-1' } }]);
});

it('opens an offline truck that is on a trip, to clear its tracker', async () => {
  const vehicle = buildLiveVehicle({ status: 'offline', trip: TRIP });
  const { navigations } = await renderLiveMap([vehicle], { vehicleId: vehicle.id });

  await press('Open truck');

  expect(navigations).toMatchObject([{ name: 'VehicleDetail', params: { vehicleId: vehicle.id } }]);
});

it('closes the card on a press on the map', async () => {
  await renderLiveMap(buildFleet());
  await press('HR-2207, En route');

  fireEvent(screen.getByTestId('map-surface'), 'mapPress', { lat: 45, lng: -122 });

  expect(screen.queryByLabelText('Truck HR-2207')).not.toBeOnTheScreen();
});

it('filters the markers by status', async () => {
  await renderLiveMap(buildFleet());

  await press('Waiting 2', 'radio');

  expect(screen.getByRole('button', { name: 'HR-0952, Waiting' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /HR-2207/ })).not.toBeOnTheScreen();
});

it('counts an offline truck as waiting or on a trip too', async () => {
  const lastPosition = buildTrackPoint({ at: new Date(Date.now() - 6 * 60_000).toISOString() });
  await renderLiveMap([
    buildLiveVehicle({ status: 'offline', lastPosition }),
    buildLiveVehicle({ status: 'offline', lastPosition, trip: TRIP }),
  ]);

  for (const name of ['All 2', 'On trip 1', 'Waiting 1', 'Offline 2']) {
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  }
});

it('offers to show all trucks when none matches the filter', async () => {
  await renderLiveMap(buildFleet());
  await press('Offline 0', 'radio');

  await press('Show all');

  expect(screen.getByRole('button', { name: 'HR-2207, En route' })).toBeOnTheScreen();
});

it('finds a truck without a location by a loosely typed plate', async () => {
  await renderLiveMap(buildFleet());
  await press('Find a truck');

  fireEvent.changeText(await screen.findByPlaceholderText('Plate or driver'), ' hr 44');
  expect(screen.queryByRole('button', { name: /HR-0952.*North Plant/ })).not.toBeOnTheScreen();
  await press(/HR-4471/);

  expect(await screen.findByText('No location yet')).toBeOnTheScreen();
});

it('lists the trucks of a cluster that zooming would not separate', async () => {
  await renderLiveMap([buildLiveVehicle({ plate: 'HR-1' }), buildLiveVehicle({ plate: 'HR-2' })]);

  await press('2 trucks');

  expect(await screen.findByRole('heading', { name: '2 trucks here' })).toBeOnTheScreen();
});

it('keeps the last map offline, and greys a marker five minutes after its fix', async () => {
  const lastPosition = buildTrackPoint({ at: new Date(Date.now() - 4 * 60_000).toISOString() });
  const { dependencies } = await renderLiveMap([buildLiveVehicle({ lastPosition })]);
  await screen.findByRole('button', { name: 'HR-2207, Waiting' });
  await act(async () => setOnline(dependencies, false));

  await act(() => jest.advanceTimersByTimeAsync(62_000));

  expect(screen.getByRole('button', { name: 'HR-2207, Offline' })).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
});

it('offers to add the first truck', async () => {
  const { navigations } = await renderLiveMap([]);

  await press('New truck');

  expect(navigations).toMatchObject([{ name: 'VehicleEdit' }]);
});
