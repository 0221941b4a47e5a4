import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/client.ts';
import { authenticateToken, createSession } from '../../src/modules/auth/sessionService.ts';
import * as deliveryService from '../../src/modules/notifications/deliveryService.ts';
import { deleteExpiredNotifications } from '../../src/modules/notifications/notificationService.ts';
import { notifyUsers } from '../../src/modules/notifications/notificationStore.ts';
import { createCompany, createDeskUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function notifyUser(user, title, db = server.db) {
  return notifyUsers(
    db,
    { group: 'user', userId: user.id },
    {
      type: 'tank_alarm',
      title,
      body: '',
      subjectId: randomUUID(),
      createdAt: server.now,
    },
  );
}

async function registerInstallation(client, installationToken = randomUUID()) {
  await client.put('/notifications/installation', { installationToken });
  const getUndelivered = async () =>
    (await client.get(`/notifications/undelivered?installationToken=${installationToken}`)).body;

  /** Fetches and acknowledges one batch, and returns its titles. */
  async function receiveTitles() {
    const { items } = await getUndelivered();
    await client.post('/notifications/deliveries', {
      installationToken,
      notificationIds: items.map(({ id }) => id),
    });
    return items.map(({ title }) => title);
  }
  return { installationToken, getUndelivered, receiveTitles };
}

async function createManager() {
  return (await createCompany(server)).manager;
}

async function signInAgain(user) {
  return server.createClient(await createSession(server.db, user.id, server.now));
}

describe('delivery', () => {
  it('repeats a notification until it is acknowledged', async () => {
    const manager = await createManager();
    const phone = await registerInstallation(manager);
    await notifyUser(manager, 'A');
    await phone.getUndelivered();
    expect(await phone.receiveTitles()).toEqual(['A']);
    expect(await phone.receiveTitles()).toEqual([]);
  });

  it('reaches each installation of an account', async () => {
    const manager = await createManager();
    const phone = await registerInstallation(manager);
    const tablet = await registerInstallation(await signInAgain(manager));
    await notifyUser(manager, 'A');
    await phone.receiveTitles();
    expect(await tablet.receiveTitles()).toEqual(['A']);
  });

  it('sends a new installation nothing from before its registration', async () => {
    const manager = await createManager();
    await notifyUser(manager, 'Old');
    const phone = await registerInstallation(manager);
    await notifyUser(manager, 'New');
    expect(await phone.receiveTitles()).toEqual(['New']);
  });

  it('keeps what is undelivered when the installation registers again', async () => {
    const manager = await createManager();
    const phone = await registerInstallation(manager);
    await notifyUser(manager, 'A');
    await registerInstallation(manager, phone.installationToken);
    expect(await phone.receiveTitles()).toEqual(['A']);
  });

  it('keeps one installation for each session', async () => {
    const manager = await createManager();
    const replaced = await registerInstallation(manager);
    await registerInstallation(manager);
    expect(await replaced.getUndelivered()).toMatchObject({ code: 'not_found' });
  });

  it('refuses a registration with 401 when its session ends meanwhile', async () => {
    const manager = await createManager();
    const actor = await authenticateToken(server.app.context, manager.token);
    await manager.post('/auth/logout');
    await expect(
      deliveryService.registerInstallation(server.app.context, actor, randomUUID()),
    ).rejects.toMatchObject({ details: { statusCode: 401 } });
  });

  it('does not skip a notification that commits after a later one', async () => {
    const manager = await createManager();
    const phone = await registerInstallation(manager);
    await runTransaction(server.db, async (tx) => {
      await notifyUser(manager, 'Slow', tx);
      await notifyUser(manager, 'Fast');
      expect(await phone.receiveTitles()).toEqual(['Fast']);
    });
    expect(await phone.receiveTitles()).toEqual(['Slow']);
  });

  it('keeps two accounts on one installation apart', async () => {
    const { manager, dispatcher } = await createCompany(server);
    const { installationToken } = await registerInstallation(manager);
    const dispatcherPhone = await registerInstallation(dispatcher, installationToken);
    await notifyUser(manager, 'A');
    expect(await dispatcherPhone.receiveTitles()).toEqual([]);
  });

  it('sends nothing from the time between a sign-out and the next sign-in', async () => {
    const manager = await createManager();
    const { installationToken } = await registerInstallation(manager);
    await manager.post('/auth/logout');
    await notifyUser(manager, 'A');
    const client = await signInAgain(manager);
    expect(await (await registerInstallation(client, installationToken)).receiveTitles()).toEqual(
      [],
    );
  });
});

describe('GET /notifications', () => {
  it('lists newest first, page by page', async () => {
    const manager = await createManager();
    for (const title of ['A', 'B', 'C']) await notifyUser(manager, title);
    const firstPage = (await manager.get('/notifications?limit=2')).body;
    const secondPage = (await manager.get(`/notifications?cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual([
      'C',
      'B',
      'A',
    ]);
  });

  it('omits what maintenance deleted after 30 days', async () => {
    const manager = await createManager();
    await registerInstallation(manager);
    await notifyUser(manager, 'Old');
    server.advanceClock({ days: 2 });
    await notifyUser(manager, 'Recent');
    await manager.get('/auth/account');
    server.advanceClock({ days: 29 });
    await deleteExpiredNotifications(server.app.context);
    expect((await manager.get('/notifications')).body.items).toMatchObject([{ title: 'Recent' }]);
  });
});

describe('preferences', () => {
  it.each([
    ['manager', createManager, ['service_message', 'tank_alarm', 'topup_decided']],
    ['dispatcher', async () => (await createCompany(server)).dispatcher, ['service_message']],
    [
      'driver',
      async () => (await createCompany(server)).createDriver(),
      ['trip_assigned', 'trip_cancelled'],
    ],
    ['desk user', () => createDeskUser(server), ['service_message', 'topup_submitted']],
  ])('lists the types that a %s can receive', async (_role, createUser, expectedTypes) => {
    const { items } = (await (await createUser()).get('/notifications/preferences')).body;
    expect(items.map(({ type }) => type)).toEqual(expectedTypes);
  });

  it('reports a muted type as disabled', async () => {
    const { dispatcher } = await createCompany(server);
    await dispatcher.put('/notifications/preferences/service_message', { isEnabled: false });
    expect((await dispatcher.get('/notifications/preferences')).body.items).toEqual([
      { type: 'service_message', isEnabled: false },
    ]);
  });

  it('creates no notification while its type is muted', async () => {
    const manager = await createManager();
    await manager.put('/notifications/preferences/tank_alarm', { isEnabled: false });
    await notifyUser(manager, 'Muted');
    await manager.put('/notifications/preferences/tank_alarm', { isEnabled: true });
    await notifyUser(manager, 'Enabled');
    expect((await manager.get('/notifications')).body.items).toMatchObject([{ title: 'Enabled' }]);
  });
});
