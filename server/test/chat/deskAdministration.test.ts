import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { generateSecret } from '../../src/lib/secrets.ts';
import { createChat } from '../support/chat.ts';
import { lockTable } from '../support/databaseLocks.ts';
import { createDeskUser, generateCode } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function buildAccount() {
  return {
    id: randomUUID(),
    name: 'New Person',
    username: generateCode('new'),
    password: generateSecret(),
  };
}

function signIn(identifier: string, password: string) {
  return server.createClient().post('/auth/login', { identifier, password });
}

describe('customers', () => {
  it('lists a company with its five newest ratings', async () => {
    const { company, manager, desk } = await createChat(server, { name: generateCode('rated') });
    for (const rating of [5, 1, 2, 3, 4, 5]) {
      await desk.reopenConversation();
      const resolutionId = (await desk.resolveConversation()).body.unratedResolutionId;
      await manager.post('/service/ratings', { resolutionId, rating });
    }
    const [customer] = (await desk.get(`/desk/companies?search=${company.name}`)).body.items;

    expect(customer.recentRatings.map(({ rating }) => rating)).toEqual([5, 4, 3, 2, 1]);
  });

  it('summarizes a company’s active vehicles and managers', async () => {
    const { company, manager, desk } = await createChat(server);
    await company.createLivePosition(await company.createVehicle());
    await company.createVehicle({ serviceExpiry: '2027-03-09' });
    await company.createVehicle({ serviceExpiry: '2027-03-09', active: false });
    server.advanceClock({ minutes: 6 });

    expect((await desk.get(`/desk/companies/${company.id}`)).body).toMatchObject({
      vehicleCount: 2,
      offlineVehicleCount: 1,
      expiredVehicleCount: 1,
      managers: [{ id: manager.id }],
    });
  });

  it('creates a first manager who signs in without a company', async () => {
    const desk = await createDeskUser(server);
    const account = buildAccount();
    await desk.post('/desk/managers', account);

    expect((await signIn(account.username, account.password)).body).toMatchObject({
      user: { role: 'manager', tankPermission: true },
      company: null,
    });
  });

  it('counts companies and pending managers as customers', async () => {
    const { desk } = await createChat(server);
    await desk.post('/desk/managers', buildAccount());
    const companies = (await desk.get('/desk/companies')).body.items;
    const pendingManagers = (await desk.get('/desk/managers')).body.items;

    expect((await desk.get('/desk/overview')).body.customerCount).toBe(
      companies.length + pendingManagers.length,
    );
  });

  it('resets a manager’s password and signs them out', async () => {
    const { manager, desk } = await createChat(server);
    const password = generateSecret();
    await desk.put(`/desk/managers/${manager.id}/password`, { password });

    expect((await manager.get('/auth/account')).status).toBe(401);
    expect((await signIn(manager.username, password)).status).toBe(200);
  });

  it('does not reset a dispatcher’s password', async () => {
    const { dispatcher, desk } = await createChat(server);
    const body = { password: generateSecret() };

    expect((await desk.put(`/desk/managers/${dispatcher.id}/password`, body)).status).toBe(404);
    expect((await desk.put(`/desk/accounts/${dispatcher.id}/password`, body)).status).toBe(404);
  });
});

describe('desk accounts', () => {
  it('adds a colleague', async () => {
    const desk = await createDeskUser(server);
    const account = buildAccount();
    await desk.post('/desk/accounts', account);

    expect((await desk.get(`/desk/accounts?search=${account.username}`)).body.items).toMatchObject([
      { id: account.id, role: 'desk' },
    ]);
  });

  it('signs out and unassigns a deactivated colleague', async () => {
    const { desk, otherDesk } = await createChat(server);
    await otherDesk.claimConversation();
    await desk.patch(`/desk/accounts/${otherDesk.id}`, { active: false });

    expect((await otherDesk.get('/desk/inbox')).status).toBe(401);
    expect((await desk.getConversation()).assignee).toBeNull();
  });

  it('assigns nothing to a colleague who is deactivated during their reply', async () => {
    const { manager, desk, otherDesk } = await createChat(server);
    const { companyId } = await manager.sendMessage('Hello');
    const lock = await lockTable(server.databaseUrl, 'service_messages');
    const reply = otherDesk.post(`/service/messages?companyId=${companyId}`, {
      id: randomUUID(),
      text: 'Hi',
    });
    await lock.waitForBlockedQueries();
    await desk.patch(`/desk/accounts/${otherDesk.id}`, { active: false });
    await lock.release();

    expect((await reply).body.code).toBe('assignee_inactive');
    expect((await desk.getConversation()).assignee).toBeNull();
  });

  it('keeps one of two accounts that deactivate each other at once', async () => {
    const { desk, otherDesk } = await createChat(server);
    const responses = await Promise.all([
      desk.patch(`/desk/accounts/${otherDesk.id}`, { active: false }),
      otherDesk.patch(`/desk/accounts/${desk.id}`, { active: false }),
    ]);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });

  it('refuses to deactivate one’s own account', async () => {
    const desk = await createDeskUser(server);
    expect((await desk.patch(`/desk/accounts/${desk.id}`, { active: false })).status).toBe(409);
  });

  it('refuses to deactivate a customer’s account', async () => {
    const { manager, desk } = await createChat(server);
    expect((await desk.patch(`/desk/accounts/${manager.id}`, { active: false })).status).toBe(404);
  });
});

describe('saved replies', () => {
  async function createSavedReply(shortcut: string) {
    const desk = await createDeskUser(server);
    const response = await desk.post('/desk/saved-replies', { shortcut, text: 'Restart it.' });
    return { desk, response, url: `/desk/saved-replies/${response.body.id}` };
  }

  it('normalizes a shortcut as it is typed', async () => {
    const { response } = await createSavedReply(' /Tracker Restart');
    expect(response.body.shortcut).toBe('tracker-restart');
  });

  it('refuses a shortcut that is taken', async () => {
    await createSavedReply('fuse');
    expect((await createSavedReply('/FUSE')).response).toMatchObject({
      status: 409,
      body: { code: 'shortcut_taken' },
    });
  });

  it('edits a reply', async () => {
    const { desk, url } = await createSavedReply('edit');
    await desk.patch(url, { text: 'Replace it.' });

    expect((await desk.get('/desk/saved-replies')).body.items).toContainEqual(
      expect.objectContaining({ shortcut: 'edit', text: 'Replace it.' }),
    );
  });

  it('deletes a reply', async () => {
    const { desk, url, response } = await createSavedReply('delete');
    await desk.delete(url);

    expect((await desk.get('/desk/saved-replies')).body.items).not.toContainEqual(response.body);
  });
});
