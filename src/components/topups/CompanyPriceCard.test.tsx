import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { CompanyPriceCard } from './CompanyPriceCard';

test.each([
  ['18', '$18.00 a truck · own price'],
  ['', '$24.00 a truck · default'],
])('saving the price "%s" shows %s', async (text, expectedDescription) => {
  const price = { name: 'Harbor', currency: 'USD', packagePrice: 20, defaultPackagePrice: 24 };
  const api = new FakeApi();
  api.on('GET', '/desk/companies/:id/price', () => price);
  api.on('PATCH', '/desk/companies/:id', ({ body }) => Object.assign(price, body));
  await renderWithProviders(<CompanyPriceCard companyId="company-1" />, {
    api,
    account: buildAccount('desk'),
  });

  await pressButton(/Monthly price/);
  await fillFields({ 'Price per truck and month': text });
  await pressButton('Save price');

  expect(await screen.findByText(expectedDescription)).toBeOnTheScreen();
});
