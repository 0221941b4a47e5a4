import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { createMasterDataApi } from '../../../dev/fakes/api/masterDataRoutes';
import { buildAccount, buildCompanyUser } from '../../../dev/testing/factories/accounts';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import {
  fillFields,
  pressButton,
  pressByRole,
  selectOption,
} from '../../../dev/testing/userActions';
import { PeopleScreen } from './PeopleScreen';
import { PersonEditScreen } from './PersonEditScreen';

function createApi() {
  return createMasterDataApi({
    users: [buildCompanyUser({ id: 'u1', phone: '+1 (503) 555-0110' })],
  });
}

describe('the list', () => {
  test('opens a person for a manager', async () => {
    const { navigations } = await renderScreen(PeopleScreen, { api: createApi() });
    await pressButton(/^Ken Ito/);
    expect(navigations).toMatchObject([{ name: 'PersonEdit', params: { userId: 'u1' } }]);
  });

  test('is read-only for a dispatcher', async () => {
    await renderScreen(PeopleScreen, { api: createApi(), account: buildAccount('dispatcher') });
    await screen.findByText('Ken Ito');
    expect(screen.queryByRole('button', { name: /^(Ken Ito|New person)/ })).toBeNull();
  });

  test('dials a number without its punctuation', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderScreen(PeopleScreen, { api: createApi() });
    await pressButton('Call Ken Ito');
    expect(openUrl).toHaveBeenCalledWith('tel:+15035550110');
  });
});

describe('the form', () => {
  const ACCOUNT_TEXTS = { 'Full name': 'Ana Ruiz', 'User name': 'ana', Password: 'eight chars' };

  test('creates a person with a role and the tank permission', async () => {
    const { api } = await renderScreen(PersonEditScreen, { api: createApi() });
    await fillFields(ACCOUNT_TEXTS);
    await selectOption('Role', /Dispatcher/);
    await pressByRole('switch', 'Tank permission');
    await pressButton('Save person');
    expect(api.getRequests('POST', '/users')).toMatchObject([
      { body: { name: 'Ana Ruiz', phone: null, role: 'dispatcher', tankPermission: true } },
    ]);
  });

  test('shows a taken user name and keeps the input', async () => {
    const api = createApi();
    api.on('POST', '/users', () =>
      replyWithError(409, 'username_taken', 'Taken.', { username: 'Taken.' }),
    );
    await renderScreen(PersonEditScreen, { api });
    await fillFields(ACCOUNT_TEXTS);
    await pressButton('Save person');
    expect(await screen.findByText('Taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ruiz');
  });

  test('leaves the password alone on an edit', async () => {
    const { api } = await renderScreen(PersonEditScreen, {
      api: createApi(),
      params: { userId: 'u1' },
    });
    await fillFields({ 'Full name': 'Kenji Ito' });
    await pressButton('Save person');
    expect(api.getRequests('PATCH', '/users/u1').map(({ body }) => body)).toEqual([
      { name: 'Kenji Ito' },
    ]);
    expect(api.getRequests('PUT', '/users/u1/password')).toEqual([]);
  });

  test('asks before managers give up their own role', async () => {
    const account = buildAccount();
    const api = createMasterDataApi({ users: [buildCompanyUser(account.user)] });
    await renderScreen(PersonEditScreen, { api, account, params: { userId: account.user.id } });
    await selectOption('Role', /Dispatcher/);
    await pressButton('Save person');
    expect(await screen.findByText('Stop being a manager?')).toBeOnTheScreen();
  });
});
