import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { createCompany, createDeskUser } from './factories.ts';
import type { TestServer } from './testServer.ts';

/** Adds the `/service` calls to a signed-in user. A desk user passes the `companyId` to talk to. */
export function createChatClient(user, companyId?: string) {
  const getUrl = (path: string, query = {}) =>
    `/service/${path}?${new URLSearchParams({ ...(companyId && { companyId }), ...query })}`;
  const getBody = async (path: string, query = {}) => (await user.get(getUrl(path, query))).body;
  const postMessage = (body) => user.post(getUrl('messages'), body);

  return {
    ...user,
    getUrl,
    postMessage,
    /** Resolves to the created message. `content` is its text, or a whole body. */
    async sendMessage(content) {
      const response = await postMessage(typeof content === 'string' ? { text: content } : content);
      expect(response).toMatchObject({ status: 201 });
      return response.body;
    },
    getPage: (query = {}) => getBody('messages', query),
    getMessages: async (query = {}) => (await getBody('messages', query)).items,
    getConversation: () => getBody('conversation'),
    searchMessages: async (query: string) => (await getBody('search', { query })).items,
    removeMessage: (message) => user.delete(`/service/messages/${message.id}`),
    markRead: ({ sequence }) => user.put(getUrl('read-cursor'), { sequence }),
    claimConversation: () => user.post(getUrl('conversation/claim')),
    assignConversation: (assigneeId) => user.put(getUrl('conversation/assignee'), { assigneeId }),
    resolveConversation: (query = {}) => user.post(getUrl('conversation/resolve', query)),
    reopenConversation: () => user.post(getUrl('conversation/reopen')),
    getNotifications: async () => (await user.get('/notifications')).body.items,
  };
}

/** A new company, with chat clients for its two office users and for two desk users. */
export async function createChat(server: TestServer, companyValues = {}) {
  const company = await createCompany(server, companyValues);
  return {
    company,
    manager: createChatClient(company.manager),
    dispatcher: createChatClient(company.dispatcher),
    desk: createChatClient(await createDeskUser(server, { name: 'First Agent' }), company.id),
    otherDesk: createChatClient(await createDeskUser(server, { name: 'Second Agent' }), company.id),
  };
}

/** Appends entries without text, which a search scans before it uses the index. */
export async function appendEmptyMessages(server: TestServer, author, messageCount: number) {
  await server.db.execute(sql`
    with conversation as (
      update conversations set last_sequence = last_sequence + ${messageCount}
      where company_id = ${author.companyId} returning *
    )
    insert into service_messages (company_id, sequence, kind, user_id, from_desk, at)
    select company_id, last_sequence - ${messageCount} + number, 'message', ${author.id}, false, ${server.now}
    from conversation, generate_series(1, ${messageCount}::int) as number`);
}

export function getTexts(messages) {
  return messages.map(({ text }) => text);
}
