import { describe, expect, it } from 'vitest';
import { mergeSearchIndexes } from '../../src/modules/chat/searchIndexService.ts';
import { createChat, getTexts } from '../support/chat.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('message search', () => {
  it.each([
    ['上海', '我家在上海东边', '海上'],
    ['3号', '3号搅拌车', '3 号搅拌车'],
    ['トラック', 'ﾄﾗｯｸが遅い', 'トランク'],
    ['100%', 'Tank is 100% full', '1000 kg'],
    ['a_b', 'Sensor a_b', 'Sensor axb'],
    ['\\', 'C:\\logs', 'C:/logs'],
    ['ТРЕКЕР', 'Трекер не работает', 'Трактор'],
    ['ΟΔΟΣ', 'οδοστρωτήρας', 'οδηγός'],
    ['istanbul', 'İstanbul plant', 'Ankara plant'],
    ['ｃ３０', 'Grade C30', 'Grade C40'],
    ['PU', 'The pump', 'Top up'],
    ['ж', 'Уже', 'Уехал'],
    ['👍', 'Thanks 👍', 'Thanks'],
    ['b/2', 'Gate B/2', 'Gate B/1 or A/2'],
    ['???', 'Where is it???', 'Where is it??'],
  ])('finds %s in "%s" and not in "%s"', async (query, matchingText, otherText) => {
    const { manager } = await createChat(server);
    await manager.sendMessage(matchingText);
    await manager.sendMessage(otherText);

    expect(getTexts(await manager.searchMessages(query))).toEqual([matchingText]);
  });

  it('empties the pending lists of its indexes when they are merged', async () => {
    const { manager } = await createChat(server);
    await manager.sendMessage('The pump is late');

    await mergeSearchIndexes(server);

    const { rows } = await server.db.execute(`
      select gin_clean_pending_list(indexname::regclass)::int as "pageCount" from pg_indexes
      where tablename = 'service_messages' and indexdef like '%USING gin%'`);
    expect(rows).toEqual([{ pageCount: 0 }, { pageCount: 0 }]);
  });

  it('pages through matches, newest first', async () => {
    const { manager } = await createChat(server);
    for (const text of ['Pump 1', 'Pump 2', 'Pump 3']) await manager.sendMessage(text);
    const url = manager.getUrl('search', { query: 'pump', limit: 2 });
    const firstPage = (await manager.get(url)).body;
    const secondPage = (await manager.get(`${url}&cursor=${firstPage.nextCursor}`)).body;

    expect(getTexts([...firstPage.items, ...secondPage.items])).toEqual([
      'Pump 3',
      'Pump 2',
      'Pump 1',
    ]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('searches only the customer’s own conversation', async () => {
    const { manager } = await createChat(server);
    await (await createChat(server)).manager.sendMessage('Foreign secret');

    expect(await manager.searchMessages('secret')).toEqual([]);
  });

  it('lets the desk search every conversation, notes included', async () => {
    await (await createChat(server, { name: 'Alpha' })).manager.sendMessage('Blown fuse');
    const { desk } = await createChat(server, { name: 'Beta' });
    await desk.sendMessage({ text: 'Fuse again', isPrivate: true });

    expect((await desk.get('/service/search?query=fuse')).body.items).toMatchObject([
      { companyName: 'Beta', text: 'Fuse again' },
      { companyName: 'Alpha', text: 'Blown fuse' },
    ]);
  });
});
