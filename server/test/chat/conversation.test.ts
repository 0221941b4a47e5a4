import { describe, expect, it } from 'vitest';
import { createChat } from '../support/chat.ts';
import { createDeskUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('assignment', () => {
  it('gives one owner to two desk users who claim at once', async () => {
    const { desk, otherDesk } = await createChat(server);
    const responses = await Promise.all([desk.claimConversation(), otherDesk.claimConversation()]);
    const { assignee } = await desk.getConversation();

    expect(responses.toSorted((first, second) => first.status - second.status)).toMatchObject([
      { status: 200, body: { assignee } },
      { status: 409, body: { message: `${assignee.name} has already taken this conversation.` } },
    ]);
  });

  it('assigns an unassigned conversation to the first who replies', async () => {
    const { desk, otherDesk } = await createChat(server);
    await desk.sendMessage('First');
    await otherDesk.sendMessage('Second');

    expect((await desk.getConversation()).assignee.id).toBe(desk.id);
  });

  it('does not assign on a note', async () => {
    const { desk } = await createChat(server);
    await desk.sendMessage({ text: 'Note', isPrivate: true });

    expect((await desk.getConversation()).assignee).toBeNull();
  });

  it('hands over to a colleague and notifies them', async () => {
    const { desk, otherDesk } = await createChat(server);
    await desk.claimConversation();

    expect((await desk.assignConversation(otherDesk.id)).body.assignee.id).toBe(otherDesk.id);
    expect(await otherDesk.getNotifications()).toMatchObject([
      { body: 'First Agent handed this conversation to you.' },
    ]);
  });

  it('can return a conversation to unassigned', async () => {
    const { desk } = await createChat(server);
    await desk.claimConversation();

    expect((await desk.assignConversation(null)).body.assignee).toBeNull();
  });

  it('refuses a deactivated account as assignee', async () => {
    const { desk } = await createChat(server);
    const inactiveUser = await createDeskUser(server, { active: false });

    expect((await desk.assignConversation(inactiveUser.id)).body.code).toBe('assignee_inactive');
  });

  it('is hidden from the customer', async () => {
    const { manager, desk } = await createChat(server);
    await desk.claimConversation();

    expect(await manager.getMessages()).toEqual([]);
    expect((await manager.getConversation()).assignee).toBeNull();
  });
});

describe('resolution', () => {
  it('reopens with one unread message when the customer writes again', async () => {
    const { manager, desk } = await createChat(server);
    await desk.markRead(await manager.sendMessage('Question'));
    await desk.resolveConversation();
    await manager.sendMessage('One more thing');

    expect(await desk.getConversation()).toMatchObject({ status: 'open', unreadCount: 1 });
  });

  it('logs a repeated resolve or reopen once', async () => {
    const { manager, desk } = await createChat(server);
    await Promise.all([desk.resolveConversation(), desk.resolveConversation()]);
    await Promise.all([desk.reopenConversation(), desk.reopenConversation()]);

    expect(await manager.getMessages()).toMatchObject([
      { kind: 'resolution' },
      { kind: 'reopening' },
    ]);
  });

  it('refuses to resolve over a message that the desk has not seen', async () => {
    const { manager, desk } = await createChat(server);
    const { sequence } = await manager.sendMessage('Thanks');
    const lastMessage = await manager.sendMessage('Wait, it is gone again');

    expect((await desk.resolveConversation({ seenSequence: sequence })).body.code).toBe(
      'unseen_messages',
    );
    expect(
      (await desk.resolveConversation({ seenSequence: lastMessage.sequence })).body.status,
    ).toBe('resolved');
  });
});

describe('ratings', () => {
  async function createResolvedChat() {
    const chat = await createChat(server);
    await chat.desk.resolveConversation();
    return { ...chat, resolutionId: (await chat.manager.getConversation()).unratedResolutionId };
  }

  it('appends the rating and leaves the conversation resolved', async () => {
    const { manager, desk, resolutionId } = await createResolvedChat();
    await manager.post('/service/ratings', { resolutionId, rating: 4, comment: 'Quick' });

    expect((await desk.getMessages()).at(-1)).toMatchObject({
      kind: 'rating',
      rating: 4,
      text: 'Quick',
      targetId: resolutionId,
    });
    expect(await manager.getConversation()).toMatchObject({
      status: 'resolved',
      unratedResolutionId: null,
    });
  });

  it('refuses a second rating of the same resolution', async () => {
    const { manager, dispatcher, resolutionId } = await createResolvedChat();
    await manager.post('/service/ratings', { resolutionId, rating: 5 });

    expect((await dispatcher.post('/service/ratings', { resolutionId, rating: 1 })).body.code).toBe(
      'already_rated',
    );
  });

  it.each([0, 6, 2.5])('refuses the score %s', async (rating) => {
    const { manager, resolutionId } = await createResolvedChat();
    expect((await manager.post('/service/ratings', { resolutionId, rating })).status).toBe(400);
  });

  it('refuses a target that is not a resolution', async () => {
    const { manager } = await createChat(server);
    const { id } = await manager.sendMessage('Hello');

    expect((await manager.post('/service/ratings', { resolutionId: id, rating: 5 })).status).toBe(
      404,
    );
  });

  it('does not let the desk rate itself', async () => {
    const { desk, resolutionId } = await createResolvedChat();
    expect((await desk.post(desk.getUrl('ratings'), { resolutionId, rating: 5 })).status).toBe(403);
  });
});

describe('notifications', () => {
  it('notifies the office users of a reply, and no driver', async () => {
    const { company, manager, dispatcher, desk } = await createChat(server);
    const driver = await company.createDriver();
    await desk.sendMessage('Check the fuse');
    const notification = { type: 'service_message', body: 'Check the fuse', subjectId: company.id };

    expect(await manager.getNotifications()).toMatchObject([notification]);
    expect(await dispatcher.getNotifications()).toMatchObject([notification]);
    expect((await driver.get('/notifications')).body.items).toEqual([]);
  });

  it('notifies the whole desk until someone is assigned, and then only the assignee', async () => {
    const { manager, desk, otherDesk } = await createChat(server);
    await manager.sendMessage('Unassigned');
    await desk.claimConversation();
    await manager.sendMessage('Assigned');

    expect(await desk.getNotifications()).toHaveLength(2);
    expect(await otherDesk.getNotifications()).toMatchObject([{ body: 'Unassigned' }]);
  });
});
