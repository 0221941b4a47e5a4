import { screen } from '@testing-library/react-native';

import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { SettingsScreen } from './SettingsScreen';

test.each([
  ['manager', 1],
  ['dispatcher', 0],
  ['driver', 0],
  ['desk', 0],
])('a %s has %d company settings row', async (role, expectedCount) => {
  await renderScreen(SettingsScreen, { account: buildAccount(role) });
  await screen.findByText('Drumway 1.0.0');
  expect(screen.queryAllByText('Company settings')).toHaveLength(expectedCount);
});

test('a saved profile is shown', async () => {
  const account = buildAccount('driver');
  const { api } = await renderScreen(SettingsScreen, { account });
  api.on('PATCH', '/profile', ({ body }) => Object.assign(account.user, body));

  await pressButton(/edit profile/);
  await fillFields({ 'Full name': 'Ken Ito' });
  await pressButton('Save profile');

  expect(await screen.findByText('Ken Ito')).toBeOnTheScreen();
});

test('a wrong current password is shown in the form', async () => {
  const { api } = await renderScreen(SettingsScreen);
  api.on('PUT', '/profile/password', () =>
    replyWithError(400, 'invalid_input', 'Wrong.', { currentPassword: 'Wrong.' }),
  );

  await pressButton('Change password');
  await fillFields({ 'Current password': 'old', 'New password': 'eight chars' });
  await pressButton('Save password');

  expect(await screen.findByText('Wrong.')).toBeOnTheScreen();
});
