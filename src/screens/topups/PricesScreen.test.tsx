import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton, selectOption } from '../../../dev/testing/userActions';
import { PricesScreen } from './PricesScreen';

const PRICING = { currency: 'USD', paymentInstructions: '', defaultPackagePrice: 20 };
const CURRENCIES = [
  { code: 'EUR', name: 'Euro' },
  { code: 'USD', name: 'US Dollar' },
];

function renderPrices() {
  const api = new FakeApi();
  api.on('GET', '/desk/currencies', () => ({ items: CURRENCIES }));
  api.on('GET', '/desk/pricing', () => PRICING);
  api.on('PUT', '/desk/pricing', ({ body }) => body);
  return renderScreen(PricesScreen, { api, account: buildAccount('desk') });
}

test('saves a price typed with a decimal comma', async () => {
  const { api, hasGoneBack } = await renderPrices();

  await fillFields({ 'Default price per truck and month': '19,50' });
  await pressButton('Save prices');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('PUT', '/desk/pricing')).toMatchObject([
    { body: { ...PRICING, defaultPackagePrice: 19.5 } },
  ]);
});

test('asks before changing the currency', async () => {
  const { api } = await renderPrices();

  await selectOption('Currency', 'EUR · Euro');
  await pressButton('Save prices');

  expect(await screen.findByText('Charge in EUR?')).toBeOnTheScreen();
  expect(api.getRequests('PUT', '/desk/pricing')).toEqual([]);
});
