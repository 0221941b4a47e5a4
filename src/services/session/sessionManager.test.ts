import { waitFor } from '@testing-library/react-native';

import { addAuthRoutes } from '../../../dev/fakes/api/authRoutes';
import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount, buildCompany } from '../../../dev/testing/factories/accounts';
import {
  createTestServices,
  setOnline,
  startTestSession,
  type TestSession,
} from '../../../dev/testing/testServices';
import type { OutboxKind } from '../outbox/outboxKind';
import { outboxKinds } from '../outbox/outboxKinds';

const noteKind: OutboxKind<string> = {
  name: 'note',
  displayName: 'note',
  send: ({ payload }, { client }) => client.post('/notes', { text: payload }),
};
outboxKinds.push(noteKind);

const credentials = { identifier: 'maria.santos', password: 'any' };
const photo = { uri: 'file:///cache/picked.jpg', width: 800, height: 600 };

/** Starts a session that is offline, with cached data, a draft and an unsent note. */
async function startSessionWithData() {
  const account = buildAccount();
  const testSession = await startTestSession({ account });
  const { api, session, dependencies } = testSession;
  api.on('POST', '/notes', () => ({}));
  setOnline(dependencies, false);
  session.queryClient.setQueryData(['tasks'], ['T-1']);
  session.drafts.set('chat', 'Half a sentence');
  await session.draftPhotos.addPhotos('chat', [photo]);
  await session.outbox.enqueue(noteKind, { queueKey: 'notes', payload: 'hello', photo });
  dependencies.device.isForeground.set(false);
  dependencies.device.isForeground.set(true);
  await session.outbox.flush();
  return { ...testSession, account };
}

async function restartApp({ session, dependencies }: TestSession, overrides = {}) {
  await session.end();
  return createTestServices({ ...dependencies, ...overrides }).sessionManager.restore();
}

test('a cold start without a network restores the account, cache, drafts and outbox', async () => {
  const testSession = await startSessionWithData();

  const session = await restartApp(testSession);

  expect(session?.account.get()).toEqual(testSession.account);
  expect(session?.queryClient.getQueryData(['tasks'])).toEqual(['T-1']);
  expect(session?.drafts.get('chat')).toBe('Half a sentence');
  expect(session?.outbox.entries.get()).toMatchObject([{ payload: 'hello' }]);
});

test('an unreadable cache is discarded without touching the outbox', async () => {
  const testSession = await startSessionWithData();
  await testSession.session.storage.setItem('queryCache', '{"version":"1.0.0","val');

  const session = await restartApp(testSession);

  expect(session?.queryClient.getQueryData(['tasks'])).toBeUndefined();
  expect(session?.outbox.entries.get()).toHaveLength(1);
});

test('an app update discards the cache, and keeps the session and the outbox', async () => {
  const session = await restartApp(await startSessionWithData(), { appVersion: '1.1.0' });

  expect(session?.queryClient.getQueryData(['tasks'])).toBeUndefined();
  expect(session?.outbox.entries.get()).toHaveLength(1);
});

test('a token that outlived a reinstall does not sign in', async () => {
  const testSession = await startTestSession();
  testSession.dependencies.storage.items.clear();

  expect(await restartApp(testSession)).toBeNull();
});

test('the outbox is sent when the network returns', async () => {
  const { api, dependencies } = await startSessionWithData();

  setOnline(dependencies, true);

  await waitFor(() => expect(api.getRequests('POST', '/notes')).toHaveLength(1));
});

test('moving to the background sends an entry that is held for undo', async () => {
  const { api, session, dependencies } = await startTestSession();
  api.on('POST', '/notes', () => ({}));
  await session.outbox.enqueue(noteKind, {
    queueKey: 'notes',
    payload: 'held',
    notBefore: Date.now() + 60_000,
  });

  dependencies.device.isForeground.set(false);

  await waitFor(() => expect(api.getRequests('POST', '/notes')).toHaveLength(1));
});

test('signing out offline erases the token and all data of the account', async () => {
  const { services, dependencies, account } = await startSessionWithData();

  await services.sessionManager.signOut();

  const keys = await dependencies.storage.getAllKeys();
  expect(keys.filter((key) => key.includes(account.user.id))).toEqual([]);
  expect(dependencies.photos.copies.size).toBe(0);
  expect(await dependencies.tokenStore.read()).toBeNull();
});

test('signing out deletes the exported and downloaded files', async () => {
  const { services, dependencies } = await startTestSession();

  await services.sessionManager.signOut();

  expect(dependencies.clearFileCache).toHaveBeenCalledTimes(1);
});

test('signing out revokes the token', async () => {
  const { api, services } = await startTestSession();

  await services.sessionManager.signOut();

  await waitFor(() => expect(api.getRequests('POST', '/auth/logout')).toHaveLength(1));
});

describe('after a 401', () => {
  async function refuseToken() {
    const testSession = await startSessionWithData();
    const { api, dependencies, services } = testSession;
    api.on('POST', '/notes', () => replyWithError(401, 'unauthorized', 'Sign in again.'));
    setOnline(dependencies, true);
    await waitFor(() =>
      expect(services.sessionManager.state.get()).toEqual({
        status: 'signed_out',
        reason: 'unauthorized',
      }),
    );
    api.on('POST', '/notes', () => ({}));
    return testSession;
  }

  test('the entries are sent when the same account signs in again', async () => {
    const { api, services } = await refuseToken();

    await services.sessionManager.signIn(credentials);

    await waitFor(() => expect(api.getRequests('POST', '/notes')).toHaveLength(2));
  });

  test('another account gets none of the entries, drafts or cached data', async () => {
    const { api, services } = await refuseToken();
    addAuthRoutes(api, buildAccount('driver'));

    await services.sessionManager.signIn(credentials);

    const session = await services.sessionManager.restore();
    expect(session?.outbox.entries.get()).toEqual([]);
    expect(session?.drafts.get('chat')).toBeUndefined();
    expect(session?.queryClient.getQueryData(['tasks'])).toBeUndefined();
  });

  test('a late 401 for the old token does not end the new session', async () => {
    const { api, services, session: oldSession } = await refuseToken();
    await services.sessionManager.signIn(credentials);
    api.on('GET', '/tasks', () => replyWithError(401, 'unauthorized', 'Sign in again.'));

    await expect(oldSession.client.get('/tasks')).rejects.toMatchObject({ status: 401 });

    expect(await services.sessionManager.restore()).not.toBeNull();
  });
});

test('a 503 does not sign out', async () => {
  const { api, services, session } = await startTestSession();
  api.on('GET', '/auth/account', () => replyWithError(503, 'unavailable', 'Try again.'));

  await session.refreshAccount();

  expect(await services.sessionManager.restore()).toBe(session);
});

test('a company event updates the account', async () => {
  const account = buildAccount();
  const { api, session } = await startTestSession({ account });
  await session.refreshAccount();
  addAuthRoutes(api, { ...account, company: buildCompany({ timeZone: 'Asia/Tokyo' }) });

  api.emit({ topic: 'company' });

  await waitFor(() => expect(session.account.get().company?.timeZone).toBe('Asia/Tokyo'));
});
