import { screen } from '@testing-library/react-native';

import { addCollectionRoutes } from '../../../dev/fakes/api/collectionRoutes';
import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTopUpOrder } from '../../../dev/testing/factories/topUps';
import { buildVehicle } from '../../../dev/testing/factories/vehicles';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton } from '../../../dev/testing/userActions';
import type { TopUpOrder } from '../../types/api';
import { TopUpsScreen } from './TopUpsScreen';

const vehicle = buildVehicle({ plate: 'HR-4471', serviceDaysLeft: 9, isServiceExpiring: true });

function renderTopUps(orders: TopUpOrder[], account = buildAccount()) {
  const api = new FakeApi();
  addCollectionRoutes(api, '/vehicles', [vehicle], buildVehicle);
  addCollectionRoutes(api, '/topups', orders, buildTopUpOrder);
  api.on('GET', '/topups/counts', () => ({ submitted: orders.length, applied: 0, rejected: 0 }));
  return renderScreen(TopUpsScreen, { api, account });
}

test('opens an order', async () => {
  const order = buildTopUpOrder();
  const { navigations } = await renderTopUps([order]);

  await pressButton(/HR-2207/);

  expect(navigations).toMatchObject([{ name: 'TopUpDetail', params: { orderId: order.id } }]);
});

test('starts a top-up for an expiring truck', async () => {
  const { navigations } = await renderTopUps([]);

  await pressButton('Top up HR-4471');

  expect(navigations).toMatchObject([{ name: 'TopUpCreate', params: { vehicleId: vehicle.id } }]);
});

test('marks an expiring truck that has an order', async () => {
  await renderTopUps([buildTopUpOrder({ vehicleId: vehicle.id })]);

  expect(await screen.findByText('Ordered')).toBeOnTheScreen();
});

test('offers a dispatcher no top-up', async () => {
  await renderTopUps([], buildAccount('dispatcher'));

  await screen.findByText('No top-ups yet');

  expect(screen.queryByRole('button', { name: /top.up/i })).toBeNull();
});
