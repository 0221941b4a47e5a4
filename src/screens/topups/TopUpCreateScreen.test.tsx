import { screen, waitFor } from '@testing-library/react-native';

import { addCollectionRoutes } from '../../../dev/fakes/api/collectionRoutes';
import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildTopUpOrder, buildTopUpQuote } from '../../../dev/testing/factories/topUps';
import { buildVehicle } from '../../../dev/testing/factories/vehicles';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton, pressByRole, selectOption } from '../../../dev/testing/userActions';
import { TopUpCreateScreen } from './TopUpCreateScreen';

const vehicle = buildVehicle();

async function renderForm(quoteOverrides = {}, params: object = { vehicleId: vehicle.id }) {
  const api = new FakeApi();
  addCollectionRoutes(api, '/vehicles', [vehicle], buildVehicle);
  addCollectionRoutes(api, '/topups', [], buildTopUpOrder);
  api.on('GET', '/topups/quote', () => buildTopUpQuote(quoteOverrides));
  return renderScreen(TopUpCreateScreen, { api, params });
}

test('shows the new expiry of the chosen truck and package', async () => {
  await renderForm({}, {});

  await selectOption('Truck', /HR-2207/);
  await pressByRole('radio', '3 months, $60.00');

  expect(screen.getByText('10 Nov 2027')).toBeOnTheScreen();
});

test('offers to add a truck when the company has none', async () => {
  const api = new FakeApi();
  addCollectionRoutes(api, '/vehicles', [], buildVehicle);
  const { navigations } = await renderScreen(TopUpCreateScreen, { api });

  await pressButton('New truck');

  expect(navigations).toMatchObject([{ name: 'VehicleEdit' }]);
});

test('submits the quoted amount and opens the order', async () => {
  const { api, navigations } = await renderForm();
  await pressByRole('radio', '3 months, $60.00');

  await pressButton('Submit order');

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'TopUpDetail' }]));
  expect(api.getRequests('POST', '/topups')).toMatchObject([
    { body: { id: expect.any(String), vehicleId: vehicle.id, months: 3, quotedAmount: 60 } },
  ]);
});

test('shows the new price after the server refuses the old one', async () => {
  const { api } = await renderForm();
  await screen.findByText('12 months × $20.00');
  api.on('POST', '/topups', () => replyWithError(409, 'price_changed', 'The price has changed.'));
  api.on('GET', '/topups/quote', () => buildTopUpQuote({ packagePrice: 25 }));

  await pressButton('Submit order');

  expect(await screen.findByText('The price has changed.')).toBeOnTheScreen();
  expect(await screen.findByText('12 months × $25.00')).toBeOnTheScreen();
});

test('offers the chat when no price is set', async () => {
  const { navigations } = await renderForm({ packagePrice: null, packages: [] });

  await pressButton('Ask the service desk');

  expect(navigations).toMatchObject([{ name: 'ServiceChat' }]);
});

test('blocks a second order for a truck', async () => {
  await renderForm({ submittedOrderId: 'order-1' });

  await screen.findByText('A top-up is already waiting');

  expect(screen.getByRole('button', { name: 'Submit order' })).toBeDisabled();
});
