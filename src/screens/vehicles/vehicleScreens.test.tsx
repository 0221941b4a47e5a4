import { useQueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { createMasterDataApi } from '../../../dev/fakes/api/masterDataRoutes';
import { buildAccount, buildCompanyUser } from '../../../dev/testing/factories/accounts';
import { buildTopUpOrder } from '../../../dev/testing/factories/topUps';
import { buildVehicle } from '../../../dev/testing/factories/vehicles';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import {
  fillFields,
  pressButton,
  pressByRole,
  selectOption,
} from '../../../dev/testing/userActions';
import { VehicleDetailScreen } from './VehicleDetailScreen';
import { VehicleEditScreen } from './VehicleEditScreen';
import { VehiclesScreen } from './VehiclesScreen';

function renderWithVehicle(Screen, overrides = {}, account = buildAccount()) {
  const api = createMasterDataApi({ vehicles: [buildVehicle({ id: 'v1', ...overrides })] });
  return renderScreen(Screen, { api, account, params: { vehicleId: 'v1' } });
}

describe('the list', () => {
  test('offers to add the first truck', async () => {
    const { navigations } = await renderScreen(VehiclesScreen, { api: createMasterDataApi() });
    await pressButton('New truck');
    expect(navigations).toMatchObject([{ name: 'VehicleEdit' }]);
  });

  test.each([
    [{ serviceDaysLeft: 9, isServiceExpiring: true }, '9 days of service left'],
    [{ serviceDaysLeft: 0, isServiceExpiring: true }, 'Last day of service'],
    [{ serviceDaysLeft: -1, isServiceExpiring: true }, 'Service expired'],
    [{ status: 'offline' }, 'Offline'],
    [{ driver: null }, 'No driver'],
  ])('marks %j as "%s"', async (overrides, expected) => {
    await renderWithVehicle(VehiclesScreen, overrides);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('offers every group until the counts are known', async () => {
    const api = createMasterDataApi();
    api.on('GET', '/vehicles', () => replyWithError(403, 'forbidden', 'Not allowed.'));
    await renderScreen(VehiclesScreen, { api });
    await screen.findByText('Not allowed.');
    expect(screen.getByRole('radio', { name: 'Offline' })).toBeOnTheScreen();
  });

  test('lists the group of a pressed chip', async () => {
    const api = createMasterDataApi();
    api.on('GET', '/vehicles', ({ query }) => ({
      items: [buildVehicle({ plate: `in ${query.group}` })],
      nextCursor: null,
      counts: { all: 3, active: 3, offline: 1 },
    }));
    await renderScreen(VehiclesScreen, { api });
    await pressByRole('radio', 'Offline 1');
    expect(await screen.findByText('in offline')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('explains that removing a dead tracker lets the phone report', async () => {
    await renderWithVehicle(VehicleDetailScreen, { status: 'offline', trackerId: '8641' });
    expect(await screen.findByText(/clear its ID to use the driver’s phone/)).toBeOnTheScreen();
  });

  test('sends a dispatcher to a manager for an expired service', async () => {
    await renderWithVehicle(
      VehicleDetailScreen,
      { serviceDaysLeft: -2 },
      buildAccount('dispatcher'),
    );
    expect(await screen.findByText(/Ask a manager to top it up/)).toBeOnTheScreen();
  });

  test('leads an expired truck to its unpaid order instead of a new one', async () => {
    const api = createMasterDataApi({
      vehicles: [buildVehicle({ id: 'v1', serviceDaysLeft: -2 })],
    });
    api.on('GET', '/topups', () => ({ items: [buildTopUpOrder({ id: 'o1' })], nextCursor: null }));
    const { navigations } = await renderScreen(VehicleDetailScreen, {
      api,
      params: { vehicleId: 'v1' },
    });
    await pressButton('View the order');
    expect(navigations).toMatchObject([{ name: 'TopUpDetail', params: { orderId: 'o1' } }]);
  });

  test('leads to the ingest keys when a new tracker has none to report with', async () => {
    const vehicle = buildVehicle({ id: 'v1', trackerId: 'T1', lastPosition: null });
    const api = createMasterDataApi({ vehicles: [vehicle] });
    api.on('GET', '/company/ingest-keys', () => ({ items: [], nextCursor: null }));
    const { navigations } = await renderScreen(VehicleDetailScreen, {
      api,
      params: { vehicleId: 'v1' },
    });
    await pressButton('Create a key');
    expect(navigations).toMatchObject([{ name: 'IngestKeys' }]);
  });

  test('requests no ingest keys for a dispatcher', async () => {
    const { api } = await renderWithVehicle(
      VehicleDetailScreen,
      { trackerId: 'T1', lastPosition: null },
      buildAccount('dispatcher'),
    );
    await screen.findByText('No location yet');
    expect(api.getRequests('GET', '/company/ingest-keys')).toEqual([]);
  });

  test('attaches the truck to a question for the service desk', async () => {
    const { navigations } = await renderWithVehicle(VehicleDetailScreen);
    await pressButton(/Ask the service desk/);
    expect(navigations).toMatchObject([
      { name: 'ServiceChat', params: { reference: { type: 'vehicle', id: 'v1' } } },
    ]);
  });

  test('cannot deactivate a truck on a trip', async () => {
    await renderWithVehicle(VehicleDetailScreen, {
      openTrip: { id: 't1', taskId: 'k1', status: 'departed' },
    });
    await pressButton('More actions');
    expect(screen.getByRole('button', { name: /Deactivate/ })).toBeDisabled();
  });

  test('reactivates an inactive truck', async () => {
    const { api } = await renderWithVehicle(VehicleDetailScreen, {
      active: false,
      status: 'inactive',
    });
    await pressButton('Reactivate');
    expect(api.getRequests('PATCH', '/vehicles/v1')).toMatchObject([{ body: { active: true } }]);
  });
});

describe('the form', () => {
  async function submitNewVehicle(api) {
    const rendered = await renderScreen(VehicleEditScreen, { api });
    await screen.findByRole('button', { name: 'Plant: North Plant' });
    await fillFields({ Plate: 'HR-1', Capacity: '8,5' });
    await pressButton('Save truck');
    return rendered;
  }

  test('creates a truck at the only plant', async () => {
    const { api, hasGoneBack } = await submitNewVehicle(createMasterDataApi());
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.getRequests('POST', '/vehicles')).toMatchObject([
      { body: { plate: 'HR-1', capacityM3: 8.5, driverId: null, trackerId: null } },
    ]);
  });

  test('stores one truck, with the later edits, after a lost response', async () => {
    const vehicles = [];
    const api = createMasterDataApi({ vehicles });
    api.on('POST', '/vehicles', ({ body }) => {
      const storedVehicle = vehicles.find(({ id }) => id === body.id);
      if (storedVehicle) return storedVehicle;
      vehicles.push(buildVehicle(body));
      return replyWithError(504, 'timeout', 'No answer.');
    });
    await submitNewVehicle(api);
    await screen.findByText('No answer.');

    await fillFields({ Plate: 'HR-2' });
    await pressButton('Save truck');

    await waitFor(() => expect(vehicles).toMatchObject([{ plate: 'HR-2' }]));
  });

  test('opens on the server’s values rather than the cached ones', async () => {
    const cachedVehicle = buildVehicle({ id: 'v1', plate: 'OLD' });
    const api = createMasterDataApi({ vehicles: [{ ...cachedVehicle, plate: 'NEW' }] });
    function CachedEditScreen(props) {
      const queryClient = useQueryClient();
      useState(() => queryClient.setQueryData(['vehicles', 'detail', 'v1'], cachedVehicle));
      return <VehicleEditScreen {...props} />;
    }
    await renderScreen(CachedEditScreen, { api, params: { vehicleId: 'v1' } });
    expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('NEW');
  });

  test('sends only the edited fields', async () => {
    const { api } = await renderWithVehicle(VehicleEditScreen, { trackerId: '8641' });
    await fillFields({ 'Tracker ID (optional)': '' });
    await pressButton('Save truck');
    expect(api.getRequests('PATCH', '/vehicles/v1').map(({ body }) => body)).toEqual([
      { trackerId: null },
    ]);
  });

  test('warns that a driver leaves their present truck', async () => {
    const users = [buildCompanyUser({ vehicle: { id: 'v2', plate: 'HR-0952' } })];
    await renderScreen(VehicleEditScreen, { api: createMasterDataApi({ users }) });
    await selectOption('Driver', /Ken Ito/);
    expect(await screen.findByText('Saving takes Ken Ito off HR-0952.')).toBeOnTheScreen();
  });
});
