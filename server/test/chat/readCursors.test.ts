import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessionService.ts';
import { createChat, createChatClient } from '../support/chat.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('read cursors', () => {
  it('starts with an empty, open conversation', async () => {
    const { manager } = await createChat(server);
    expect(await manager.getConversation()).toMatchObject({
      status: 'open',
      lastSequence: 0,
      unreadCount: 0,
      readSequence: 0,
      peerReadSequence: 0,
    });
  });

  it('leaves a colleague’s unread count unchanged', async () => {
    const { manager, dispatcher, desk } = await createChat(server);
    await manager.markRead(await desk.sendMessage('Reply'));

    expect((await manager.getConversation()).unreadCount).toBe(0);
    expect((await dispatcher.getConversation()).unreadCount).toBe(1);
  });

  it('counts only the other side’s messages', async () => {
    const { manager, dispatcher, desk } = await createChat(server);
    await desk.sendMessage('Reply');
    await dispatcher.sendMessage('From a colleague');
    await manager.sendMessage('Own');
    await desk.resolveConversation();

    expect((await manager.getConversation()).unreadCount).toBe(1);
  });

  it('marks messages read up to the other side’s cursor', async () => {
    const { manager, dispatcher, desk } = await createChat(server);
    const firstMessage = await manager.sendMessage('First');
    await dispatcher.markRead(await manager.sendMessage('Second'));
    await desk.markRead(firstMessage);

    expect(await manager.getMessages()).toMatchObject([{ read: true }, { read: false }]);
    expect((await manager.getConversation()).peerReadSequence).toBe(firstMessage.sequence);
  });

  it('never moves a cursor back', async () => {
    const { manager, desk } = await createChat(server);
    const firstReply = await desk.sendMessage('First');
    await manager.markRead(await desk.sendMessage('Second'));

    expect((await manager.markRead(firstReply)).body).toMatchObject({
      readSequence: 2,
      unreadCount: 0,
    });
  });

  it('does not mark future messages read', async () => {
    const { manager, desk } = await createChat(server);
    await manager.markRead({ sequence: 1_000 });
    await desk.sendMessage('Later');

    expect((await manager.getConversation()).unreadCount).toBe(1);
  });

  it('announces a read receipt to the sender', async () => {
    const { company, manager, desk } = await createChat(server);
    const message = await manager.sendMessage('Hello');
    const socket = await subscribeToEvents(server, manager);
    await desk.markRead(message);

    expect(await socket.drainEvents()).toEqual([{ topic: 'chat', id: company.id }]);
  });
});

describe('a new reader', () => {
  const buildAccount = () => ({
    name: 'New Colleague',
    username: `new-${randomUUID().slice(0, 8)}`,
    password: 'a long password',
  });

  /** The recipient reads the first of two messages. */
  async function sendHalfReadHistory(sender, recipient) {
    await recipient.markRead(await sender.sendMessage('Read by a colleague'));
    await sender.sendMessage('Read by nobody');
  }

  async function getUnreadCount(userId: string, companyId: string) {
    const client = server.createClient(await createSession(server.db, userId, server.now));
    return (await createChatClient(client, companyId).getConversation()).unreadCount;
  }

  it('in a company has as unread only what no colleague has read', async () => {
    const { company, manager, desk } = await createChat(server);
    await sendHalfReadHistory(desk, manager);
    const { body: user } = await manager.post('/users', { ...buildAccount(), role: 'dispatcher' });

    expect(await getUnreadCount(user.id, company.id)).toBe(1);
  });

  it('at the desk has as unread only what no colleague has read', async () => {
    const { company, manager, desk } = await createChat(server);
    await sendHalfReadHistory(manager, desk);
    const { body: user } = await desk.post('/desk/accounts', buildAccount());

    expect(await getUnreadCount(user.id, company.id)).toBe(1);
  });

  it('who was a driver has as unread only what no colleague has read', async () => {
    const { company, manager, desk } = await createChat(server);
    const driver = await company.createDriver();
    await sendHalfReadHistory(desk, manager);
    await manager.patch(`/users/${driver.id}`, { role: 'dispatcher' });

    expect(await getUnreadCount(driver.id, company.id)).toBe(1);
  });

  it('who returns to the office skips what colleagues read meanwhile', async () => {
    const { company, manager, dispatcher, desk } = await createChat(server);
    await dispatcher.markRead(await desk.sendMessage('Read before the change of role'));
    await manager.patch(`/users/${dispatcher.id}`, { role: 'driver' });
    await sendHalfReadHistory(desk, manager);
    await manager.patch(`/users/${dispatcher.id}`, { role: 'dispatcher' });

    expect(await getUnreadCount(dispatcher.id, company.id)).toBe(1);
  });

  it('ignores what the other side has read', async () => {
    const { company, manager, desk } = await createChat(server);
    await desk.markRead(await desk.sendMessage('Read only by its author'));
    const { body: user } = await manager.post('/users', { ...buildAccount(), role: 'dispatcher' });

    expect(await getUnreadCount(user.id, company.id)).toBe(1);
  });
});
