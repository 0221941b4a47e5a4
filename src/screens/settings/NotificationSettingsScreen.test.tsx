import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApi, FakeReply, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { FakeNotifier } from '../../../dev/fakes/fakeNotifier';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

async function renderSettings({ reply = new FakeReply(204), ...notifierState } = {}) {
  const api = new FakeApi();
  api.on('GET', '/notifications/preferences', () => ({
    items: [{ type: 'tank_alarm', isEnabled: true }],
  }));
  api.on('PUT', '/notifications/preferences/:type', () => reply);
  const notifier = Object.assign(new FakeNotifier(), notifierState);
  const rendered = await renderScreen(NotificationSettingsScreen, {
    api,
    dependencies: { notifier },
  });
  await screen.findByRole('switch', { name: 'Tank alarms', checked: true });
  return rendered;
}

test('saves a switch', async () => {
  const { api } = await renderSettings();

  fireEvent.press(screen.getByRole('switch'));

  await screen.findByRole('switch', { checked: false });
  await waitFor(() =>
    expect(api.getRequests('PUT', '/notifications/preferences/tank_alarm')).toMatchObject([
      { body: { isEnabled: false } },
    ]),
  );
});

test('moves the switch back when the save fails', async () => {
  await renderSettings({ reply: replyWithError(429, 'rate_limited', 'Too many requests.') });

  fireEvent.press(screen.getByRole('switch'));

  await screen.findByText('Too many requests.');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('disables the switches offline, and says why once', async () => {
  const { dependencies } = await renderSettings();

  await act(async () => setOnline(dependencies, false));

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to continue.')).toBeOnTheScreen();
});

test('asks the system for a permission that can be requested', async () => {
  await renderSettings({ permission: 'requestable' });

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(await screen.findByText('Notifications are allowed on this phone.')).toBeOnTheScreen();
});

test('offers the system’s settings for a blocked permission', async () => {
  await renderSettings({ permission: 'blocked' });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
