import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MESSAGE_SEGMENT_SIZE } from '../../src/db/schema/chat.ts';
import { MAX_MESSAGE_LENGTH } from '../../src/modules/chat/schemas.ts';
import { SCANNED_MESSAGE_COUNT } from '../../src/modules/chat/searchQueries.ts';
import { mergeSearchIndex } from '../../src/modules/chat/searchIndexService.ts';
import { foldSearchText } from '../../src/modules/chat/searchRules.ts';
import { appendEmptyMessages, createChat, getTexts } from '../support/chat.ts';
import { readAllPages } from '../support/pages.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** Makes the next entry the first of the segment that comes `segmentCount` after the current one. */
async function advanceSegment(segmentCount = 1) {
  const sequenceName = sql`pg_get_serial_sequence('service_messages', 'insertion_order')`;
  await server.db.execute(sql`
    select setval(${sequenceName},
      (nextval(${sequenceName}) / ${MESSAGE_SEGMENT_SIZE} + ${segmentCount}) * ${MESSAGE_SEGMENT_SIZE}, false)`);
}

describe.each([
  ['a scan', 0],
  ['the index', SCANNED_MESSAGE_COUNT],
])('message search through %s', (_method, newerMessageCount) => {
  it.each([
    ['上海', '我家在上海东边', '海上'],
    ['3号', '3号搅拌车', '3 号搅拌车'],
    ['トラック', 'ﾄﾗｯｸが遅い', 'トランク'],
    ['100%', 'Tank is 100% full', '1000 kg'],
    ['%1$s %s', 'Template %1$s %s', 'Template 0 0'],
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
    ['pump is late', 'The pump is later today', 'The pump is not late'],
    ['ump is lat', 'The pump is later today', 'The pump is lost'],
    ['concrete pumping', 'Concrete pumping starts', 'Complete pumps'],
  ])('finds %s in "%s" and not in "%s"', async (query, matchingText, otherText) => {
    const { manager } = await createChat(server);
    await manager.sendMessage(matchingText);
    await manager.sendMessage(otherText);
    await appendEmptyMessages(server, manager, newerMessageCount);

    expect(getTexts(await manager.searchMessages(query))).toEqual([matchingText]);
  });

  it('finds exactly the messages that contain any part of a phrase', async () => {
    const words = fc.constantFrom(
      'a',
      'is',
      'pump',
      'pumping',
      'dumping',
      '😀😀😀😀😀',
      '工地',
      "'\\:*",
      '',
    );
    const phrases = fc.array(words, { minLength: 6, maxLength: 10 }).map((list) => list.join(' '));
    const texts = fc.sample(phrases, { numRuns: 30, seed: 6 }).map((phrase) => `<${phrase}>`);
    const { manager } = await createChat(server);
    for (const text of texts) await manager.sendMessage(text);
    await appendEmptyMessages(server, manager, newerMessageCount);

    const queries = fc
      .tuple(fc.constantFrom(...texts), fc.nat(12), fc.integer({ min: 1, max: 24 }))
      .map(([text, start, length]) => [...text].splice(start, length).join('').trim())
      .filter((query) => query !== '');
    const property = fc.asyncProperty(queries, async (query) => {
      const expectedTexts = texts.filter((text) =>
        foldSearchText(text).includes(foldSearchText(query)),
      );
      expect(getTexts(await manager.searchMessages(query))).toEqual(expectedTexts.toReversed());
    });
    await fc.assert(property, { numRuns: 150, seed: 6 });
  });

  it('finds the end of the longest message, in which no character repeats', async () => {
    const codePoints = Array.from({ length: MAX_MESSAGE_LENGTH }, (_, index) => 0x4e00 + index);
    const text = String.fromCodePoint(...codePoints);
    const { manager } = await createChat(server);
    await manager.sendMessage(text);
    await appendEmptyMessages(server, manager, newerMessageCount);

    expect(getTexts(await manager.searchMessages(text.slice(-3)))).toEqual([text]);
  });

  it('pages through matches, newest first', async () => {
    const { manager } = await createChat(server);
    for (const text of ['Pump 1', 'Pump 2', 'Pump 3']) await manager.sendMessage(text);
    await appendEmptyMessages(server, manager, newerMessageCount);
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

  it('finds only the public messages of the customer’s own conversation', async () => {
    const { manager, desk } = await createChat(server);
    await (await createChat(server)).manager.sendMessage('Foreign secret');
    await desk.sendMessage({ text: 'Private secret', isPrivate: true });
    await desk.sendMessage('Public secret');
    await appendEmptyMessages(server, manager, newerMessageCount);

    expect(getTexts(await manager.searchMessages('secret'))).toEqual(['Public secret']);
  });
});

describe('message search across index segments', () => {
  /** Returns the texts of three messages in each of three segments, newest first. */
  async function sendInSegments(manager, word: string) {
    const texts = Array.from({ length: 9 }, (_, index) => `${word} ${index}`);
    for (const [index, text] of texts.entries()) {
      if (index % 3 === 0) await advanceSegment(4);
      await manager.sendMessage(text);
      // Keeps a scan from filling a page.
      await appendEmptyMessages(server, manager, SCANNED_MESSAGE_COUNT / 2);
    }
    return texts.toReversed();
  }

  it('pages through one conversation, newest first', async () => {
    const { manager } = await createChat(server);
    const expectedTexts = await sendInSegments(manager, 'Chute');

    const items = await readAllPages(manager, '/service/search?query=chute&limit=4');

    expect(getTexts(items)).toEqual(expectedTexts);
  });

  it('pages through all conversations, newest first', async () => {
    const { manager, desk } = await createChat(server);
    const expectedTexts = await sendInSegments(manager, 'Hose');

    const items = await readAllPages(desk, '/service/search?query=hose&limit=4');

    expect(getTexts(items)).toEqual(expectedTexts);
  });

  it('does not find a removed message', async () => {
    const { manager } = await createChat(server);
    await manager.sendMessage('Valve kept');
    const message = await manager.sendMessage('Valve removed');
    await advanceSegment();
    await manager.removeMessage(message);
    await appendEmptyMessages(server, manager, SCANNED_MESSAGE_COUNT);

    expect(getTexts(await manager.searchMessages('valve'))).toEqual(['Valve kept']);
  });
});

describe('message search', () => {
  it('empties the pending list of its index when it is merged', async () => {
    const { manager } = await createChat(server);
    await manager.sendMessage('The pump is late');

    await mergeSearchIndex(server);

    const { rows } = await server.db.execute(`
      select gin_clean_pending_list(indexname::regclass)::int as "pageCount" from pg_indexes
      where tablename = 'service_messages' and indexdef like '%USING gin%'`);
    expect(rows).toEqual([{ pageCount: 0 }]);
  });

  it('repeats the merge by itself, also after a failure', async () => {
    await server.db.execute('alter index service_messages_search_index rename to renamed_index');
    onTestFinished(async () => {
      await server.db.execute('alter index renamed_index rename to service_messages_search_index');
    });
    const countFailures = () =>
      server.logLines.filter((line) => line.includes('job=mergeSearchIndex failed')).length;

    await expect.poll(countFailures, { timeout: 30_000 }).toBeGreaterThanOrEqual(2);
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
