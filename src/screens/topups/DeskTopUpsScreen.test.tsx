import { act, screen } from '@testing-library/react-native';

import { addCollectionRoutes } from '../../../dev/fakes/api/collectionRoutes';
import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTopUpOrder } from '../../../dev/testing/factories/topUps';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { DeskTopUpsScreen } from './DeskTopUpsScreen';

const order = buildTopUpOrder();
const PAYMENT_PATH = `/topups/${order.id}/confirm-payment`;
const REJECTION_PATH = `/topups/${order.id}/reject`;

async function renderQueue({
  params = undefined as object | undefined,
  defaultPackagePrice = 20 as number | null,
} = {}) {
  const api = new FakeApi();
  const queue = [order];
  addCollectionRoutes(api, '/topups', queue, buildTopUpOrder);
  api.on('GET', '/topups/counts', () => ({ submitted: queue.length, applied: 0, rejected: 0 }));
  api.on('GET', '/desk/pricing', () => ({ currency: 'USD', defaultPackagePrice }));
  api.on('GET', '/desk/currencies', () => ({ items: [] }));
  api.on('POST', PAYMENT_PATH, () => queue.pop());
  api.on('POST', REJECTION_PATH, () => queue.pop());
  const rendered = await renderScreen(DeskTopUpsScreen, {
    api,
    params,
    account: buildAccount('desk'),
  });
  await screen.findByText('$240.00');
  return { ...rendered, queue };
}

test('names the amount, company, plate and reference before a payment is sent', async () => {
  const { api } = await renderQueue();

  await pressButton('Mark paid TU-7K3M9X');

  expect(screen.getByText('Mark $240.00 as paid?')).toBeOnTheScreen();
  expect(screen.getByText(/^Harbor Ready-Mix\sHR-2207\sReference TU-7K3M9X/)).toBeOnTheScreen();
  expect(api.getRequests('POST', PAYMENT_PATH)).toEqual([]);
});

test('removes a paid order from the queue', async () => {
  await renderQueue();

  await pressButton('Mark paid TU-7K3M9X');
  await pressButton('Mark paid');

  expect(await screen.findByText('No payments to confirm')).toBeOnTheScreen();
});

test('offers to set prices in an empty queue without a default price', async () => {
  const { api, queue, navigations } = await renderQueue({ defaultPackagePrice: null });
  queue.pop();
  await act(async () => api.emit({ topic: 'topups' }));

  await pressButton('Set prices');

  expect(navigations).toMatchObject([{ name: 'Prices' }]);
});

test('lists and counts the orders of the company that it was opened for', async () => {
  const { api } = await renderQueue({ params: { company: { id: 'c1', name: 'Summit' } } });

  for (const path of ['/topups', '/topups/counts']) {
    expect(api.getRequests('GET', path)).toMatchObject([{ query: { companyId: 'c1' } }]);
  }
});

test('shows why a payment was refused', async () => {
  const { api } = await renderQueue();
  api.on('POST', PAYMENT_PATH, () => replyWithError(409, 'topup_decided', 'It was rejected.'));

  await pressButton('Mark paid TU-7K3M9X');
  await pressButton('Mark paid');

  expect(await screen.findByText('It was rejected.')).toBeOnTheScreen();
});

test('requires a reason for a rejection', async () => {
  await renderQueue();

  await pressButton('Reject TU-7K3M9X');
  await pressButton('Reject order');

  expect(await screen.findByText('Say why the order is rejected')).toBeOnTheScreen();
});

test('sends the reason of a rejection', async () => {
  const { api } = await renderQueue();

  await pressButton('Reject TU-7K3M9X');
  await fillFields({ Reason: 'Ordered twice' });
  await pressButton('Reject order');

  await screen.findByText('No payments to confirm');
  expect(api.getRequests('POST', REJECTION_PATH)[0]?.body).toEqual({ reason: 'Ordered twice' });
});

test('keeps the reason when a refetch removes the order’s row', async () => {
  const { api, queue } = await renderQueue();
  await pressButton('Reject TU-7K3M9X');
  await fillFields({ Reason: 'Ordered twice' });

  queue.pop();
  await act(async () => api.emit({ topic: 'topups' }));
  await screen.findByText('No payments to confirm', { includeHiddenElements: true });

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Ordered twice');
});

test('disables the decisions while offline', async () => {
  const { dependencies } = await renderQueue();

  await act(async () => setOnline(dependencies, false));

  expect(screen.getByRole('button', { name: /^Mark paid/ })).toBeDisabled();
});
