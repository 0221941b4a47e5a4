import { describe, expect, it } from 'vitest';
import { createChat, createChatClient } from '../support/chat.ts';
import { createCompany, createDeskUser, generateCode } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** The inbox is shared by all tests, so each names its companies with a prefix and searches for it. */
async function createInbox() {
  const prefix = generateCode('inbox');
  const deskUser = await createDeskUser(server);
  const getPage = async (query = {}) =>
    (await deskUser.get(`/desk/inbox?${new URLSearchParams({ search: prefix, ...query })}`)).body;
  return {
    deskUser,
    getPage,
    getNames: async (query = {}) =>
      (await getPage(query)).items.map(({ companyName }) => companyName.replace(prefix, '')),
    /** Starts a conversation a minute after the previous one. */
    async startConversation(name: string) {
      server.advanceClock({ minutes: 1 });
      const company = await createCompany(server, { name: prefix + name });
      const manager = createChatClient(company.manager);
      const message = await manager.sendMessage(`Question from ${name}`);
      return { manager, message, desk: createChatClient(deskUser, company.id) };
    },
  };
}

async function createMixedInbox() {
  const inbox = await createInbox();
  await (await inbox.startConversation('OldAnswer')).desk.sendMessage('Answer');
  await (await inbox.startConversation('Resolved')).desk.resolveConversation();
  const longWait = await inbox.startConversation('LongWait');
  await inbox.startConversation('ShortWait');
  await (await inbox.startConversation('NewAnswer')).desk.sendMessage('Answer');
  await longWait.manager.sendMessage('Still waiting');
  return inbox;
}

describe('the inbox', () => {
  it('lists the longest wait first, then the latest activity', async () => {
    const inbox = await createMixedInbox();
    expect(await inbox.getNames()).toEqual([
      'LongWait',
      'ShortWait',
      'NewAnswer',
      'Resolved',
      'OldAnswer',
    ]);
  });

  it.each([
    ['open', ['LongWait', 'ShortWait', 'NewAnswer', 'OldAnswer']],
    ['mine', ['NewAnswer', 'OldAnswer']],
    ['unassigned', ['LongWait', 'ShortWait']],
    ['waiting', ['LongWait', 'ShortWait']],
    ['resolved', ['Resolved']],
  ])('filters by %s', async (filter, expectedNames) => {
    const inbox = await createMixedInbox();
    expect(await inbox.getNames({ filter })).toEqual(expectedNames);
  });

  it('has counts that agree with its lists', async () => {
    const inbox = await createMixedInbox();
    const { conversationCounts } = (await inbox.deskUser.get('/desk/overview')).body;

    for (const filter of ['open', 'mine', 'unassigned', 'resolved', 'waiting']) {
      expect(await inbox.getNames({ filter, search: '', limit: 200 })).toHaveLength(
        conversationCounts[filter],
      );
    }
  });

  it('pages without gaps or repeats', async () => {
    const inbox = await createMixedInbox();
    let page = await inbox.getPage({ limit: 1 });
    const items = page.items;
    while (page.nextCursor) {
      page = await inbox.getPage({ limit: 1, cursor: page.nextCursor });
      items.push(...page.items);
    }
    expect(items).toEqual((await inbox.getPage()).items);
  });

  it('shows each conversation’s last message and the reader’s unread count', async () => {
    const inbox = await createInbox();
    const { manager, desk, message } = await inbox.startConversation('Alpha');
    await inbox.startConversation('Beta');
    await desk.markRead(message);
    await manager.sendMessage('Second');
    await manager.sendMessage('Third');

    expect((await inbox.getPage()).items).toMatchObject([
      { unreadCount: 2, lastMessage: { text: 'Third', userName: 'Test Manager' } },
      { unreadCount: 1, lastMessage: { text: 'Question from Beta' } },
    ]);
  });

  it('keeps a conversation waiting after a note', async () => {
    const inbox = await createInbox();
    const { desk, message } = await inbox.startConversation('Alpha');
    await desk.sendMessage({ text: 'Note', isPrivate: true });

    expect((await inbox.getPage()).items).toMatchObject([{ waitingSince: message.at }]);
  });

  it('ends the wait when the only unanswered message is removed', async () => {
    const inbox = await createInbox();
    const { manager, message } = await inbox.startConversation('Alpha');
    await manager.removeMessage(message);

    expect((await inbox.getPage()).items).toMatchObject([
      { waitingSince: null, lastMessage: null },
    ]);
  });

  it('is refused to a customer', async () => {
    const { manager } = await createChat(server);
    expect((await manager.get('/desk/inbox')).status).toBe(403);
  });
});
