import { waitFor } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { addDeliveryRoutes } from '../../../dev/fakes/api/notificationRoutes';
import { buildPushMessage } from '../../../dev/testing/factories/notifications';
import { createTestServices, startTestSession } from '../../../dev/testing/testServices';
import { ServerPushGateway } from '../../adapters/push/serverPushGateway';

async function startReceiving({ isForeground = true, batchSize = 200 } = {}) {
  const api = new FakeApi();
  const undelivered = new Set();
  addDeliveryRoutes(api, undelivered, batchSize);
  const testSession = await startTestSession({
    api,
    dependencies: { createPushGateway: (backend) => new ServerPushGateway(backend) },
  });
  const { push } = testSession.session;
  const { notifier, device } = testSession.dependencies;
  device.isForeground.set(isForeground);
  await push.receive();

  function addMessage(overrides = {}) {
    const message = buildPushMessage(overrides);
    undelivered.add(message);
    return message;
  }
  return { ...testSession, push, notifier, device, undelivered, addMessage };
}

test('queues a banner after an event in the foreground', async () => {
  const { api, push, notifier, addMessage } = await startReceiving();
  const message = addMessage();

  api.emit({ topic: 'notifications' });

  await waitFor(() => expect(push.banners.get()).toEqual([message]));
  expect(notifier.shownMessages).toEqual([]);
});

test('shows a system notification in the background', async () => {
  const { push, notifier, addMessage } = await startReceiving({ isForeground: false });
  const message = addMessage();

  await push.receive();

  expect(notifier.shownMessages).toEqual([message]);
  expect(push.banners.get()).toEqual([]);
});

test('keeps a background message for the banner when the permission is missing', async () => {
  const { push, notifier, addMessage } = await startReceiving({ isForeground: false });
  notifier.permission = 'blocked';
  const message = addMessage();

  await push.receive();

  expect(push.banners.get()).toEqual([message]);
});

test('fetches on return to the foreground', async () => {
  const { push, device, addMessage } = await startReceiving({ isForeground: false });
  const message = addMessage();

  device.isForeground.set(true);

  await waitFor(() => expect(push.banners.get()).toEqual([message]));
});

test('shows a message once when fetches are requested at the same time', async () => {
  const { push, notifier, addMessage } = await startReceiving({ isForeground: false });
  addMessage();

  await Promise.all([push.receive(), push.receive(), push.receive()]);

  expect(notifier.shownMessages).toHaveLength(1);
});

test('does not repeat a message after a lost acknowledgement and a restart', async () => {
  const { api, push, notifier, dependencies, undelivered, addMessage } = await startReceiving({
    isForeground: false,
  });
  addMessage();
  api.on('POST', '/notifications/deliveries', () => replyWithError(503, 'service_unavailable', ''));
  await push.receive();

  addDeliveryRoutes(api, undelivered);
  const restartedSession = await createTestServices(dependencies).sessionManager.restore();
  await restartedSession.push.receive();

  expect(notifier.shownMessages).toHaveLength(1);
  expect(undelivered.size).toBe(0);
});

test('registers the same installation token after a restart', async () => {
  const { api, dependencies } = await startReceiving();

  await (await createTestServices(dependencies).sessionManager.restore()).push.receive();

  const [first, second] = api.getRequests('PUT', '/notifications/installation');
  expect(second.body).toEqual(first.body);
});

test('delivers a message after the server was unreachable', async () => {
  const { api, push, addMessage } = await startReceiving();
  const message = addMessage();
  api.isReachable = false;
  await push.receive();

  api.isReachable = true;
  await push.receive();

  expect(push.banners.get()).toEqual([message]);
});

test('shows only the latest of a backlog about one subject', async () => {
  const { push, notifier, addMessage } = await startReceiving({ isForeground: false });
  const messages = ['A', 'B', 'C'].map((body) =>
    addMessage({ type: 'service_message', subjectId: 'company', body }),
  );

  await push.receive();

  expect(notifier.shownMessages).toEqual([messages[2]]);
});

test('replaces a trip’s assignment with its cancellation', async () => {
  const { push, addMessage } = await startReceiving();
  addMessage({ type: 'trip_assigned', subjectId: 'trip' });
  await push.receive();
  const cancellation = addMessage({ type: 'trip_cancelled', subjectId: 'trip' });

  await push.receive();

  expect(push.banners.get()).toEqual([cancellation]);
});

test('fetches every batch of a long backlog', async () => {
  const { push, addMessage } = await startReceiving({ batchSize: 2 });
  const messages = [addMessage(), addMessage(), addMessage()];

  await push.receive();

  expect(push.banners.get()).toEqual(messages);
});

test('removes the system notifications on sign-out', async () => {
  const { push, notifier, services, addMessage } = await startReceiving({ isForeground: false });
  addMessage();
  await push.receive();

  await services.sessionManager.signOut();

  expect(notifier.shownMessages).toEqual([]);
});
