import { screen, waitFor } from '@testing-library/react-native';

import { createDeskApi } from '../../../dev/fakes/api/deskRoutes';
import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount, buildUser } from '../../../dev/testing/factories/accounts';
import { buildSavedReply } from '../../../dev/testing/factories/desk';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton, pressByRole } from '../../../dev/testing/userActions';
import { DeskAccountCreateScreen } from './DeskAccountCreateScreen';
import { DeskAccountsScreen } from './DeskAccountsScreen';
import { OpeningHoursScreen } from './OpeningHoursScreen';
import { SavedRepliesScreen } from './SavedRepliesScreen';
import { SavedReplyEditScreen } from './SavedReplyEditScreen';

const account = buildAccount('desk');

describe('opening hours', () => {
  const monday = { weekday: 1, opensAt: '08:00', closesAt: '17:00' };
  const friday = { weekday: 5, opensAt: '22:00', closesAt: '06:00' };

  function renderHours() {
    const api = createDeskApi({
      settings: { timeZone: 'Europe/Berlin', openingHours: [monday, friday] },
    });
    return renderScreen(OpeningHoursScreen, { api, account });
  }

  test('saves only the open days', async () => {
    const { api } = await renderHours();
    await pressByRole('switch', 'Friday');
    await pressByRole('switch', 'Sunday');
    await pressButton('Save hours');

    expect(api.getRequests('PUT', '/desk/settings')).toMatchObject([
      { body: { timeZone: 'Europe/Berlin', openingHours: [monday, { ...monday, weekday: 7 }] } },
    ]);
  });

  test('points out a day that runs past midnight', async () => {
    await renderHours();

    expect(await screen.findByText('Closes on the next day')).toBeOnTheScreen();
  });

  test('copies the first day’s hours to the other open days', async () => {
    await renderHours();
    await pressButton('Copy Monday to all open days');

    expect(screen.getAllByRole('button', { name: 'Opens: 08:00' })).toHaveLength(2);
  });
});

describe('desk accounts', () => {
  test('deactivates a colleague after a confirmation', async () => {
    const accounts = [account.user, buildUser({ name: 'Theo Lindqvist', role: 'desk' })];
    await renderScreen(DeskAccountsScreen, { api: createDeskApi({ accounts }), account });
    await pressButton(/Theo Lindqvist/);
    await pressButton('Deactivate');
    await screen.findByText(/their conversations become unassigned/);
    await pressButton('Deactivate');

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
  });

  test('does not list the signed-in account', async () => {
    await renderScreen(DeskAccountsScreen, {
      api: createDeskApi({ accounts: [account.user] }),
      account,
    });

    expect(await screen.findByText('It’s only you so far')).toBeOnTheScreen();
  });

  test('creates an account', async () => {
    const { api } = await renderScreen(DeskAccountCreateScreen, { api: createDeskApi(), account });
    await fillFields({
      'Full name': 'Theo Lindqvist',
      'User name': 'theo',
      Password: 'eight chars',
    });
    await pressButton('Create account');

    expect(api.getRequests('POST', '/desk/accounts')).toMatchObject([
      { body: { username: 'theo' } },
    ]);
  });
});

describe('saved replies', () => {
  const reply = buildSavedReply();

  test('opens a reply from the list', async () => {
    const api = createDeskApi({ savedReplies: [reply] });
    const { navigations } = await renderScreen(SavedRepliesScreen, { api, account });
    await pressButton(/tracker-restart/);

    expect(navigations).toMatchObject([{ name: 'SavedReplyEdit', params: { reply } }]);
  });

  test('shows a taken shortcut and keeps the text', async () => {
    const api = createDeskApi();
    api.on('POST', '/desk/saved-replies', () =>
      replyWithError(409, 'shortcut_taken', 'Taken.', { shortcut: 'Taken.' }),
    );
    await renderScreen(SavedReplyEditScreen, { api, account });
    await fillFields({ Shortcut: 'fuse', Reply: 'Check the fuse.' });
    await pressButton('Save reply');

    expect(await screen.findByText('Taken.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Check the fuse.');
  });

  test('deletes an edited reply without asking about the edit', async () => {
    const { api, hasGoneBack } = await renderScreen(SavedReplyEditScreen, {
      api: createDeskApi(),
      account,
      params: { reply },
    });
    await fillFields({ Reply: 'Edited' });
    await pressButton('Delete saved reply');
    await pressButton('Delete');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.getRequests('DELETE', `/desk/saved-replies/${reply.id}`)).toHaveLength(1);
  });
});
