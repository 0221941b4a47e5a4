import * as Notifications from 'expo-notifications';

import { buildPushMessage } from '../../../dev/testing/factories/notifications';
import { nativeNotifier } from './nativeNotifier';

let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const TAP = { type: 'tank_alarm', subjectId: 'tank', userId: 'user' };
const RESPONSE = { notification: { request: { content: { data: TAP } } } };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads the permission %o as %s', async (status, expectedPermission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);

  expect(await nativeNotifier.getPermission()).toBe(expectedPermission);
});

test('creates the channel before the prompt, as Android 13 requires', async () => {
  jest.mocked(Notifications.requestPermissionsAsync).mockImplementation(async () => ({
    granted: jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.length > 0,
  }));

  expect(await nativeNotifier.requestPermission()).toBe('granted');
});

test('posts at once on its channel, with an identifier for the subject', async () => {
  await nativeNotifier.show(
    buildPushMessage({ subjectId: 'tank', title: 'Low', body: '4 t' }),
    'user',
  );

  const [[channelId]] = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'tank_alarm/tank',
    content: { title: 'Low', body: '4 t', sound: true, data: TAP },
    trigger: { channelId },
  });
});

test('reports the tap that launched the app to the first subscriber only', () => {
  mockLastResponse = RESPONSE;
  const listener = jest.fn();

  nativeNotifier.subscribeToTaps(listener)();
  nativeNotifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TAP]]);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  nativeNotifier.subscribeToTaps(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls[0][0](RESPONSE);

  expect(listener).toHaveBeenCalledWith(TAP);
});
