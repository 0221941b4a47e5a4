import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createChat, getTexts } from '../support/chat.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function createTexts(count: number, prefix = 'Message') {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}

describe('sending', () => {
  it('stores one message when an id is retried concurrently and again much later', async () => {
    const { manager } = await createChat(server);
    const body = { id: randomUUID(), text: 'The truck has vanished' };
    const responses = await Promise.all(Array.from({ length: 8 }, () => manager.postMessage(body)));
    server.advanceClock({ days: 20 });
    responses.push(await manager.postMessage(body));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(8).fill(200), 201]);
    expect(await manager.getMessages()).toEqual([responses.at(-1).body]);
  });

  it('does not restore a removed message on a late retry', async () => {
    const { manager } = await createChat(server);
    const body = { id: randomUUID(), text: 'Wrong chat' };
    await manager.removeMessage(await manager.sendMessage(body));

    expect(await manager.postMessage(body)).toMatchObject({
      status: 200,
      body: { isRemoved: true, text: '' },
    });
  });

  it('refuses an id that another author has used', async () => {
    const { manager, dispatcher } = await createChat(server);
    const { id } = await manager.sendMessage('Mine');

    expect(await dispatcher.postMessage({ id, text: 'Also mine' })).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });

  it('uses the server’s time and order when the phone’s clock is slow', async () => {
    const { manager, desk } = await createChat(server);
    await desk.sendMessage('First');
    await manager.sendMessage({ text: 'Second', at: new Date(server.now.getTime() - 180_000) });

    expect(await manager.getMessages()).toMatchObject([
      { text: 'First', sequence: 1 },
      { text: 'Second', sequence: 2, at: server.now.toISOString() },
    ]);
  });

  it('removes NUL and keeps a joined emoji', async () => {
    const { manager } = await createChat(server);
    expect((await manager.sendMessage('a\0b 👩‍👩‍👧')).text).toBe('ab 👩‍👩‍👧');
  });

  it.each(['x', '上', '😀'])('refuses 4,001 characters of %s', async (character) => {
    const { manager } = await createChat(server);
    expect(await manager.postMessage({ text: character.repeat(4_001) })).toMatchObject({
      status: 400,
      body: { fieldErrors: { text: 'Use at most 4,000 characters.' } },
    });
  });

  it('refuses a blank message', async () => {
    const { manager } = await createChat(server);
    expect((await manager.postMessage({ text: ' \n\0' })).status).toBe(400);
  });

  it('quotes an earlier message with its sequence and author', async () => {
    const { manager, desk } = await createChat(server);
    const question = await manager.sendMessage('Why is the light red?');
    const reply = await desk.sendMessage({ text: 'Backup power', replyToId: question.id });

    expect(reply.replyTo).toMatchObject({
      id: question.id,
      sequence: 1,
      userName: 'Test Manager',
      text: 'Why is the light red?',
    });
  });

  it('refuses a quote from another company’s conversation', async () => {
    const { desk } = await createChat(server);
    const foreignMessage = await (await createChat(server)).manager.sendMessage('Secret');

    expect((await desk.postMessage({ text: 'Hi', replyToId: foreignMessage.id })).status).toBe(404);
  });
});

describe('paging', () => {
  async function createLongChat() {
    const chat = await createChat(server);
    const texts = createTexts(120);
    for (const text of texts) await chat.desk.sendMessage(text);
    return { ...chat, texts };
  }

  it('delivers 120 missed messages once and in order through since', async () => {
    const { manager, texts } = await createLongChat();
    const received = [];
    for (let hasMore = true; hasMore;) {
      const page = await manager.getPage({ since: received.at(-1)?.sequence ?? 0 });
      received.push(...page.items);
      hasMore = page.hasMore;
    }
    expect(getTexts(received)).toEqual(texts);
  });

  it('pages backwards from the newest page through before', async () => {
    const { manager, texts } = await createLongChat();
    let page = await manager.getPage();
    const received = page.items;
    while (page.hasMore) {
      page = await manager.getPage({ before: received[0].sequence });
      received.unshift(...page.items);
    }
    expect(getTexts(received)).toEqual(texts);
  });

  it('skips nothing with 16 concurrent senders and a polling reader', async () => {
    const { manager, dispatcher, desk } = await createChat(server);
    const batches = Array.from({ length: 16 }, (_, index) => createTexts(12, `Sender ${index}`));
    let isSending = true;
    const sending = Promise.all(
      batches.map(async (texts, index) => {
        for (const text of texts) await (index % 2 ? desk : dispatcher).sendMessage(text);
      }),
    ).finally(() => (isSending = false));

    const received = [];
    const pollMessages = async () =>
      received.push(
        ...(await manager.getMessages({ since: received.at(-1)?.sequence ?? 0, limit: 200 })),
      );
    while (isSending) await pollMessages();
    await sending;
    await pollMessages();

    expect(getTexts(received).sort()).toEqual(batches.flat().sort());
  });

  it('returns both a reply and the reader’s own later message', async () => {
    const { manager, desk } = await createChat(server);
    const { sequence } = await manager.sendMessage('Fetched');
    await desk.sendMessage('Reply');
    await manager.sendMessage('Own');

    expect(getTexts(await manager.getMessages({ since: sequence }))).toEqual(['Reply', 'Own']);
  });

  it.each([{ since: 1, before: 5 }, { since: -1 }, { before: 2 ** 40 }, { limit: 201 }])(
    'refuses %o',
    async (query) => {
      const { manager } = await createChat(server);
      expect((await manager.get(manager.getUrl('messages', query))).status).toBe(400);
    },
  );
});

describe('access', () => {
  it('refuses a driver', async () => {
    const { company } = await createChat(server);
    expect((await (await company.createDriver()).get('/service/messages')).status).toBe(403);
  });

  it('answers 404 when a customer names another company', async () => {
    const { manager } = await createChat(server);
    const { company } = await createChat(server);
    expect((await manager.get(`/service/messages?companyId=${company.id}`)).status).toBe(404);
  });

  it('requires the desk to name a company', async () => {
    const { desk } = await createChat(server);
    expect((await desk.get('/service/messages')).status).toBe(400);
  });

  it('answers 404 when the desk names an unknown company', async () => {
    const { desk } = await createChat(server);
    expect((await desk.get(`/service/messages?companyId=${randomUUID()}`)).status).toBe(404);
  });
});

describe('events', () => {
  it('announces a message to both sides, and to no driver or other company', async () => {
    const { company, manager, dispatcher, desk } = await createChat(server);
    const outsiders = [await company.createDriver(), (await createChat(server)).manager];
    const sockets = await Promise.all(
      [dispatcher, desk, ...outsiders].map((user) => subscribeToEvents(server, user)),
    );
    await manager.sendMessage('Hello');

    const events = await Promise.all(sockets.map((socket) => socket.drainEvents()));
    const chatEvent = { topic: 'chat', id: company.id };
    expect(events).toEqual([[chatEvent], [chatEvent, { topic: 'notifications' }], [], []]);
  });

  it('announces typing to everyone but the typist, and stores nothing', async () => {
    const { company, manager, desk } = await createChat(server);
    const managerSocket = await subscribeToEvents(server, manager);
    const deskSocket = await subscribeToEvents(server, desk);
    await desk.post(desk.getUrl('typing'));

    expect(await managerSocket.drainEvents()).toEqual([
      { topic: 'typing', id: company.id, userName: 'First Agent' },
    ]);
    expect(await deskSocket.drainEvents()).toEqual([]);
    expect(await desk.getMessages()).toEqual([]);
  });
});
