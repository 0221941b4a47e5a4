import { createSequences } from '../../../dev/testing/factories/chat';
import { setUpChat } from '../../../dev/testing/testChat';
import { startTestSession } from '../../../dev/testing/testServices';
import { LogCache } from './logCache';
import { ThreadWindow } from './threadWindow';

async function openThread(entryCount: number) {
  const { api, account, chat } = setUpChat();
  chat.appendMany(entryCount);
  const { client, queryClient } = (await startTestSession({ api, account })).session;
  const cache = new LogCache(client, queryClient, undefined);
  const threadWindow = new ThreadWindow(cache, { type: 'end' });
  threadWindow.start();
  const pollLog = () =>
    queryClient.fetchQuery({ queryKey: cache.queryKey, queryFn: () => cache.fetchTail() });
  await pollLog();
  const getSequences = () =>
    threadWindow.state.get().segment?.entries.map(({ sequence }) => sequence);
  return { api, chat, cache, threadWindow, pollLog, getSequences };
}

it('shows reply 11 although the own message 12 was stored first', async () => {
  const { chat, cache, pollLog, getSequences } = await openThread(10);
  chat.append();
  cache.addSentMessage(chat.append({ fromDesk: false }));

  await pollLog();

  expect(getSequences()).toEqual(createSequences(1, 12));
});

it('shows 120 missed messages once, in order', async () => {
  const { chat, threadWindow, pollLog, getSequences } = await openThread(10);
  chat.appendMany(120);

  await pollLog();
  while (threadWindow.state.get().hasNewer) await threadWindow.loadNewer();

  expect(getSequences()).toEqual(createSequences(1, 130));
});

it('pages back to the first entry', async () => {
  const { threadWindow, getSequences } = await openThread(120);

  await threadWindow.loadOlder();
  await threadWindow.loadOlder();

  expect(getSequences()).toEqual(createSequences(1, 120));
});

it('bounds the cache, while the open thread keeps what it showed', async () => {
  const { chat, cache, pollLog, getSequences } = await openThread(50);
  chat.appendMany(90);

  await pollLog();

  expect(cache.getTail()?.entries).toHaveLength(100);
  expect(getSequences()).toEqual(createSequences(1, 140));
});

it('jumps 100,000 entries back with two requests', async () => {
  const { api, threadWindow, getSequences } = await openThread(100_200);
  const countRequests = () => api.getRequests('GET', '/service/messages').length;
  const requestCount = countRequests();

  await threadWindow.showMessage(200);

  expect(countRequests() - requestCount).toBe(2);
  expect(getSequences()).toEqual(createSequences(150, 249));
});

it('drops a page that arrives after a jump', async () => {
  const { threadWindow, getSequences } = await openThread(1_000);
  await threadWindow.showMessage(200);

  const pageLoad = threadWindow.loadOlder();
  threadWindow.showEnd();
  await pageLoad;

  expect(getSequences()).toEqual(createSequences(951, 1_000));
});

it('lets a later jump win over one that is still loading', async () => {
  const { threadWindow } = await openThread(1_000);

  await Promise.all([threadWindow.showMessage(200), threadWindow.showMessage(990)]);

  expect(threadWindow.state.get().anchor).toEqual({ type: 'message', sequence: 990 });
});
