import { act, screen } from '@testing-library/react-native';

import { createDeskApi } from '../../../dev/fakes/api/deskRoutes';
import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount, buildUser } from '../../../dev/testing/factories/accounts';
import { buildCustomerSummary } from '../../../dev/testing/factories/desk';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { CustomerCreateScreen } from './CustomerCreateScreen';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { DeskCustomersScreen } from './DeskCustomersScreen';

const account = buildAccount('desk');
const customer = buildCustomerSummary({
  managers: [buildUser({ id: 'm1', name: 'Omar Haddad' })],
  recentRatings: [
    {
      id: 'r1',
      rating: 4,
      comment: 'Quick answer',
      userName: 'Lena Fischer',
      at: '2026-02-01T12:00:00Z',
    },
  ],
});

describe('the customer list', () => {
  test('opens a company', async () => {
    const api = createDeskApi({ customers: [customer] });
    const { navigations } = await renderScreen(DeskCustomersScreen, { api, account });
    await pressButton(/Summit Concrete/);

    expect(navigations).toMatchObject([
      { name: 'CustomerDetail', params: { companyId: customer.id } },
    ]);
  });

  test('lists a first manager who has no company yet', async () => {
    await renderScreen(DeskCustomersScreen, {
      api: createDeskApi({ pendingManagers: [buildUser()] }),
      account,
    });

    expect(await screen.findByText('Company not set up yet')).toBeOnTheScreen();
  });

  test('keeps a typed password when a refetch removes the manager’s row', async () => {
    const pendingManagers = [buildUser({ name: 'Alex Moreau' })];
    const api = createDeskApi({ pendingManagers });
    await renderScreen(DeskCustomersScreen, { api, account });
    await pressButton(/Alex Moreau/);
    await pressButton('Reset password');
    await fillFields({ 'New password': 'eight chars' });

    pendingManagers.pop();
    await act(async () => api.emit({ topic: 'desk' }));
    await screen.findByText('No customers yet', { includeHiddenElements: true });

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('eight chars');
  });
});

describe('the customer detail', () => {
  function renderDetail() {
    const api = createDeskApi({ customers: [customer] });
    api.on('GET', '/desk/companies/:id/price', () => ({
      ...customer,
      currency: 'USD',
      packagePrice: 20,
      defaultPackagePrice: null,
    }));
    return renderScreen(CustomerDetailScreen, { api, account, params: { companyId: customer.id } });
  }

  test('shows recent ratings with their comments', async () => {
    await renderDetail();
    await screen.findByText('Monthly price');

    expect(screen.getByLabelText('4 of 5 stars')).toBeOnTheScreen();
    expect(screen.getByText('Quick answer')).toBeOnTheScreen();
  });

  test('resets a manager’s password', async () => {
    const { api } = await renderDetail();
    await pressButton(/Omar Haddad/);
    await pressButton('Reset password');
    await fillFields({ 'New password': 'eight chars' });
    await pressButton('Reset password');

    expect(api.getRequests('PUT', '/desk/managers/m1/password')).toMatchObject([
      { body: { password: 'eight chars' } },
    ]);
  });
});

describe('a new customer', () => {
  async function submitToFailingServer() {
    const api = createDeskApi();
    const ids: string[] = [];
    api.on<{ id: string }>('POST', '/desk/managers', ({ body }) => {
      ids.push(body.id);
      return replyWithError(503, 'service_unavailable', 'Try again shortly.');
    });
    await renderScreen(CustomerCreateScreen, { api, account });
    await fillFields({ 'Full name': 'Alex Moreau', 'User name': 'alex', Password: 'eight chars' });
    await pressButton('Create manager');
    await screen.findByText('Try again shortly.');
    return ids;
  }

  test('keeps its id on an unedited retry', async () => {
    const ids = await submitToFailingServer();
    await pressButton('Create manager');

    expect(ids).toEqual([ids[0], ids[0]]);
  });

  test('gets a new id after an edit, so that the first attempt’s password is not reported as saved', async () => {
    const ids = await submitToFailingServer();
    await fillFields({ Password: 'other password' });
    await pressButton('Create manager');

    expect(new Set(ids).size).toBe(2);
  });
});
