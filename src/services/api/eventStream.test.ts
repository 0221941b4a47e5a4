import { onlineManager } from '@tanstack/react-query';

import { startTestSession } from '../../../dev/testing/testServices';

async function startStream() {
  const testSession = await startTestSession();
  await jest.advanceTimersByTimeAsync(0);
  const topics: string[] = [];
  testSession.session.events.subscribe(({ topic }) => topics.push(topic));
  return { ...testSession, topics };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers events but not heartbeats', async () => {
  const { api, topics } = await startStream();

  api.emit({ topic: 'heartbeat' });
  api.emit({ topic: 'trips' });

  expect(topics).toEqual(['trips']);
});

test('reconnects and resynchronizes after the socket closes', async () => {
  const { api, topics } = await startStream();

  api.closeSockets(1006);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(topics).toEqual(['resync']);
});

test('replaces a socket whose heartbeats have stopped', async () => {
  const { api, topics } = await startStream();

  await jest.advanceTimersByTimeAsync(41_000);

  expect(topics).toEqual(['resync']);
  expect(api.sockets.size).toBe(1);
});

test('detects the start and the end of an outage without any request from a screen', async () => {
  const { api } = await startStream();

  api.isReachable = false;
  api.closeSockets(1006);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(onlineManager.isOnline()).toBe(false);

  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('is closed in the background, and resynchronizes in the foreground', async () => {
  const { api, dependencies, topics } = await startStream();

  dependencies.device.isForeground.set(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(api.sockets.size).toBe(0);

  dependencies.device.isForeground.set(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(topics).toEqual(['resync']);
});

test('close code 4401 ends the session', async () => {
  const { api, services } = await startStream();

  api.closeSockets(4401);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.sessionManager.state.get().status).toBe('signed_out');
  expect(api.sockets.size).toBe(0);
});

test('close code 1013, sent while the database is down, keeps the session', async () => {
  const { api, services } = await startStream();

  api.closeSockets(1013);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(services.sessionManager.state.get().status).toBe('signed_in');
});
