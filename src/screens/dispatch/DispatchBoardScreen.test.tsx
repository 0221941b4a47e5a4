import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addNewTripRoutes } from '../../../dev/fakes/api/dispatchRoutes';
import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildUser } from '../../../dev/testing/factories/accounts';
import {
  buildBoardTrip,
  buildBoardVehicle,
  buildCandidate,
  buildTask,
  buildTrip,
} from '../../../dev/testing/factories/dispatch';
import { buildPlant } from '../../../dev/testing/factories/sites';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { pressButton, pressByRole, selectOption } from '../../../dev/testing/userActions';
import type { Board, BoardTrip, BoardVehicle } from '../../types/api';
import { DispatchBoardScreen } from './DispatchBoardScreen';

const plant = buildPlant();
const task = buildTask();

function buildWaitingVehicle(overrides: Partial<BoardVehicle> = {}) {
  return buildBoardVehicle({ plantId: plant.id, ...overrides });
}

function buildVehicleOnTrip(overrides: Partial<BoardTrip> = {}) {
  return buildBoardVehicle({
    status: 'en_route',
    workStatus: 'en_route',
    unavailableReason: 'on_trip',
    trip: buildBoardTrip(overrides),
  });
}

function renderBoard(vehicles: BoardVehicle[], overrides: Partial<Board> = {}) {
  const api = new FakeApi();
  api.on('GET', '/dispatch/board', () => ({
    plants: [plant],
    vehicles,
    tasks: [task],
    tripsToReview: [],
    ...overrides,
  }));
  return renderScreen(DispatchBoardScreen, { api });
}

describe('a waiting vehicle', () => {
  it('is assigned in three taps, in place of the suggested one', async () => {
    const vehicle = buildWaitingVehicle();
    const { api } = await renderBoard([vehicle]);
    addNewTripRoutes(api, task, { items: [buildCandidate(), buildCandidate({ id: vehicle.id })] });

    await pressByRole('radio', /HR-2207/);
    await pressButton(/Riverside Tower/);
    await pressButton('Assign truck');

    expect(api.getRequests('POST', '/trips')).toMatchObject([{ body: { vehicleId: vehicle.id } }]);
  });

  it('is selected from its map marker', async () => {
    await renderBoard([buildWaitingVehicle({ lastPosition: { lat: plant.lat, lng: plant.lng } })]);
    await pressButton('HR-2207, Waiting');
    expect(screen.getByRole('radio', { name: /HR-2207/ })).toBeChecked();
  });

  it('is not selectable while unassignable, and says why', async () => {
    await renderBoard([buildWaitingVehicle({ unavailableReason: 'service_expired' })]);
    expect(await screen.findByRole('radio', { name: /Service expired/ })).toBeDisabled();
  });

  it('is first in when only unassignable vehicles have waited longer', async () => {
    await renderBoard([
      buildWaitingVehicle({ plate: 'HR-7720', unavailableReason: 'offline' }),
      buildWaitingVehicle(),
    ]);
    expect(await screen.findByRole('radio', { name: /HR-2207/ })).toHaveTextContent(/First in/);
  });

  it('counts as waiting while offline, which the header says', async () => {
    await renderBoard([
      buildWaitingVehicle({ status: 'offline', unavailableReason: 'offline' }),
      buildWaitingVehicle(),
    ]);
    expect(await screen.findByRole('button', { name: 'Waiting 2' })).toBeVisible();
    expect(screen.getByText('Live · 2 trucks · 1 offline')).toBeVisible();
  });

  it('says that it has no location yet', async () => {
    await renderBoard([buildWaitingVehicle({ lastPosition: null })]);
    expect(await screen.findByRole('radio', { name: /No location yet/ })).toBeEnabled();
  });

  it('explains how to do without a dead tracker', async () => {
    await renderBoard([buildWaitingVehicle({ unavailableReason: 'offline', trackerId: '8641' })]);
    expect(await screen.findByText(/If the tracker is broken, clear its ID/)).toBeVisible();
  });

  it('changes its driver', async () => {
    const vehicle = buildWaitingVehicle();
    const driver = { ...buildUser({ name: 'Li Wei', role: 'driver' }), vehicle: null };
    const { api } = await renderBoard([vehicle]);
    api.on('GET', '/drivers', () => ({ items: [driver], nextCursor: null }));
    api.on('PATCH', '/vehicles/:id', () => vehicle);

    await pressByRole('radio', /HR-2207/);
    await pressButton('Change driver, HR-2207');
    await selectOption('Driver', /Li Wei/);
    await pressButton('Save driver');

    expect(api.getRequests('PATCH', `/vehicles/${vehicle.id}`)).toMatchObject([
      { body: { driverId: driver.id } },
    ]);
  });
});

describe('a vehicle on a trip', () => {
  it('opens the trip', async () => {
    const { navigations } = await renderBoard([buildVehicleOnTrip({ id: 'trip-1' })]);
    await pressButton(/Canal Road Bridge/);
    expect(navigations).toMatchObject([{ name: 'TripDetail', params: { tripId: 'trip-1' } }]);
  });

  it('offers a call until the driver has seen the trip', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderBoard([buildVehicleOnTrip({ status: 'assigned', isAwaitingDriver: true })]);
    await pressButton('Call driver, HR-2207');
    expect(openUrl).toHaveBeenCalledWith('tel:+15035550110');
  });

  it('is returned when its unreported delivery is confirmed', async () => {
    const { api } = await renderBoard([
      buildVehicleOnTrip({ id: 'trip-1', isBackWithoutUnloaded: true }),
    ]);
    api.on('POST', '/trips/:id/stages', () => buildTrip());
    await pressButton('Confirm delivery, HR-2207');
    await pressButton('Mark returned');
    expect(api.getRequests('POST', '/trips/trip-1/stages')).toMatchObject([
      { body: { status: 'returned' } },
    ]);
  });
});

describe('the alert', () => {
  it('names the oldest concrete and counts the other warnings', async () => {
    await renderBoard([
      buildVehicleOnTrip({ concreteAge: { minutes: 74, level: 'warning' } }),
      buildVehicleOnTrip({ concreteAge: { minutes: 95, level: 'over_limit' } }),
      buildVehicleOnTrip({
        concreteAge: { minutes: 120, level: 'over_limit' },
        status: 'unloaded',
      }),
    ]);
    expect(await screen.findByText('HR-2207: concrete is 95 min old (+1 more)')).toBeVisible();
  });

  it('lists the warnings that it counts', async () => {
    const trip = buildTrip({ status: 'cancelled' });
    const vehicle = buildVehicleOnTrip({ concreteAge: { minutes: 95, level: 'over_limit' } });
    await renderBoard([vehicle], { tripsToReview: [trip] });
    await pressButton('See all');
    await pressButton(/concrete is 95 min old/);
    expect(screen.getByRole('button', { name: 'Clear selected truck' })).toBeVisible();
  });

  it('opens a cancelled trip that was unloaded, also with no truck left in service', async () => {
    const trip = buildTrip({ status: 'cancelled' });
    const { navigations } = await renderBoard([], { tripsToReview: [trip] });
    await pressButton('Review');
    expect(navigations).toMatchObject([{ name: 'TripDetail', params: { tripId: trip.id } }]);
  });
});

describe('the task tray', () => {
  it('names each task’s plant when there are several', async () => {
    const eastPlant = buildPlant({ name: 'East Plant' });
    await renderBoard([buildWaitingVehicle()], {
      plants: [plant, eastPlant],
      tasks: [buildTask({ plantId: eastPlant.id })],
    });
    expect(await screen.findByRole('button', { name: /to send.*East Plant/ })).toBeVisible();
  });

  it('offers a new task beside the open ones', async () => {
    const { navigations } = await renderBoard([buildWaitingVehicle()]);
    await pressButton('New task');
    expect(navigations).toMatchObject([{ name: 'TaskEdit' }]);
  });
});

it('blocks dispatching while offline', async () => {
  const { dependencies } = await renderBoard([buildWaitingVehicle()]);
  await screen.findByText('1 task needs a truck');
  await act(async () => setOnline(dependencies, false));
  expect(screen.getByRole('button', { name: /Riverside Tower/ })).toBeDisabled();
});

it('leads a company without vehicles to its first one', async () => {
  const { navigations } = await renderBoard([]);
  await pressButton('New truck');
  expect(navigations).toMatchObject([{ name: 'VehicleEdit' }]);
});
