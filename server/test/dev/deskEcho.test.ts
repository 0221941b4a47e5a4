import { describe, expect, it } from 'vitest';
import { echoWaitingConversations, findOrCreateEchoUser } from '../../dev/deskEcho.ts';
import { createChat } from '../support/chat.ts';
import { setUpTestServer, START_TIME } from '../support/testServer.ts';

const server = setUpTestServer();

async function runEchoAfter(seconds: number) {
  const { context } = server.app;
  server.advanceClock({ seconds });
  await echoWaitingConversations(context, await findOrCreateEchoUser(context), START_TIME);
}

describe('the desk echo', () => {
  it('replies to each message once, after a delay', async () => {
    const { manager } = await createChat(server);
    const unreadCounts = [];
    for (const text of ['First', 'Second']) {
      await manager.sendMessage(text);
      for (const seconds of [1, 5, 5]) {
        await runEchoAfter(seconds);
        unreadCounts.push((await manager.getConversation()).unreadCount);
      }
    }
    expect(unreadCounts).toEqual([0, 1, 1, 1, 2, 2]);
  });

  it('stays silent once a desk account has taken the conversation', async () => {
    const { manager, desk } = await createChat(server);
    await manager.sendMessage('Question');
    await desk.claimConversation();
    await runEchoAfter(60);

    expect(await manager.getMessages()).toHaveLength(1);
  });
});
