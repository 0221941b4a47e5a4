import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { addAuthRoutes } from '../../dev/fakes/api/authRoutes';
import { replyWithError } from '../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../dev/testing/factories/accounts';
import { createTestDependencies, createTestServices } from '../../dev/testing/testServices';
import { AppProviders } from '../context/AppProviders';
import type { Account } from '../types/api';
import { AppNavigation } from './AppNavigation';

function mockStack(name: string) {
  const { Text } = jest.requireActual('react-native');
  return <Text>{name} stack</Text>;
}
jest.mock('./OfficeStack', () => ({ OfficeStack: () => mockStack('Office') }));
jest.mock('./DriverStack', () => ({ DriverStack: () => mockStack('Driver') }));
jest.mock('./DeskStack', () => ({ DeskStack: () => mockStack('Desk') }));
jest.mock('./CompanySetupStack', () => ({ CompanySetupStack: () => mockStack('Setup') }));

async function renderSignedOut(account: Account = buildAccount()) {
  const dependencies = createTestDependencies();
  addAuthRoutes(dependencies.api, account);
  const services = createTestServices(dependencies);
  await services.sessionManager.restore();
  render(
    <AppProviders dependencies={dependencies} services={services}>
      <AppNavigation />
    </AppProviders>,
  );
  return dependencies.api;
}

async function submitCredentials(identifier = 'maria.santos', password = 'a password') {
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Phone number or user name'), identifier),
  );
  await act(async () => fireEvent.changeText(screen.getByLabelText('Password'), password));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
}

test.each([
  ['a manager', buildAccount('manager'), 'Office stack'],
  ['a dispatcher', buildAccount('dispatcher'), 'Office stack'],
  ['a driver', buildAccount('driver'), 'Driver stack'],
  ['the desk', buildAccount('desk'), 'Desk stack'],
  ['a manager without a company', buildAccount('manager', { company: null }), 'Setup stack'],
])('signing in as %s opens its stack', async (_name, account, expected) => {
  await renderSignedOut(account);

  await submitCredentials();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('trims the user name but not the password', async () => {
  const api = await renderSignedOut();

  await submitCredentials(' maria.santos ', ' spaced ');

  expect(api.getRequests('POST', '/auth/login')).toMatchObject([
    { body: { identifier: 'maria.santos', password: ' spaced ' } },
  ]);
});

test('an empty form names both fields and sends nothing', async () => {
  const api = await renderSignedOut();

  await submitCredentials('', '');

  expect(screen.getByText('Enter your phone number or user name')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/auth/login')).toEqual([]);
});

test.each([
  [401, 'invalid_credentials', 'That name or password isn’t right.'],
  [429, 'account_locked', 'Too many wrong tries. Try again in 15 min.'],
])('shows the message of status %d', async (status, code, message) => {
  const api = await renderSignedOut();
  api.on('POST', '/auth/login', () => replyWithError(status, code, message));

  await submitCredentials();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('signing in works again after the server was unreachable', async () => {
  const api = await renderSignedOut();
  api.isReachable = false;
  await submitCredentials();
  await screen.findByText('Can’t reach the server. Check your connection.');

  api.isReachable = true;
  await submitCredentials();

  expect(await screen.findByText('Office stack')).toBeOnTheScreen();
});

test('a revoked token returns to Sign in and says so', async () => {
  const api = await renderSignedOut();
  await submitCredentials();
  await screen.findByText('Office stack');

  await act(async () => api.closeSockets(4401));

  expect(await screen.findByText('You were signed out.')).toBeOnTheScreen();
});
