import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineNotificationTask } from './notificationTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('registers the task that it has defined, with an interval in minutes', () => {
  defineNotificationTask(jest.fn());

  const [[taskName]] = jest.mocked(defineTask).mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('finishes only after the notifications are received, since the system then suspends the app', async () => {
  let hasReceived = false;
  defineNotificationTask(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    hasReceived = true;
  });

  await jest.mocked(defineTask).mock.calls[0][1]();

  expect(hasReceived).toBe(true);
});
