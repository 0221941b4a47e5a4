import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { addCollectionRoutes } from '../../../dev/fakes/api/collectionRoutes';
import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTopUpOrder } from '../../../dev/testing/factories/topUps';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton } from '../../../dev/testing/userActions';
import { TopUpDetailScreen } from './TopUpDetailScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderOrder(account = buildAccount(), overrides = {}) {
  const order = buildTopUpOrder(overrides);
  const api = new FakeApi();
  addCollectionRoutes(api, '/topups', [order], buildTopUpOrder);
  const params = { orderId: order.id };
  const rendered = await renderScreen(TopUpDetailScreen, { api, account, params });
  await screen.findByText('Order submitted');
  return { ...rendered, order };
}

test('copies the payment reference', async () => {
  await renderOrder();

  await pressButton('Copy payment reference');

  expect(setStringAsync).toHaveBeenCalledWith('TU-7K3M9X');
});

test('leads from a rejected order to a new one for its truck', async () => {
  const rejection = { status: 'rejected', rejectionReason: 'No payment' };
  const { navigations, order } = await renderOrder(buildAccount(), rejection);

  await pressButton('Order again');

  expect(navigations).toMatchObject([
    { name: 'TopUpCreate', params: { vehicleId: order.vehicleId } },
  ]);
});

test('opens the chat with the order attached', async () => {
  const { navigations, order } = await renderOrder();

  await pressButton('Ask the service desk');

  expect(navigations).toMatchObject([
    { name: 'ServiceChat', params: { reference: { type: 'topup', id: order.id } } },
  ]);
});

test('replaces the payment instructions with the reason when the order is rejected', async () => {
  const { api, order } = await renderOrder();
  Object.assign(order, { status: 'rejected', rejectionReason: 'Ordered twice' });

  await act(async () => api.emit({ topic: 'topups' }));

  expect(await screen.findByText('Ordered twice')).toBeOnTheScreen();
  expect(screen.queryByText('How to pay')).toBeNull();
});

test('gives the desk its decision buttons', async () => {
  await renderOrder(buildAccount('desk'));

  expect(screen.getByRole('button', { name: /^Mark paid/ })).toBeEnabled();
});
