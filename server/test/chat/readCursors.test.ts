import { describe, expect, it } from 'vitest';
import { createChat } from '../support/chat.ts';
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
