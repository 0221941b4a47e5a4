import { describe, expect, it } from 'vitest';
import { photos } from '../../src/db/schema/photos.ts';
import { createChat } from '../support/chat.ts';
import { createImage, createPhotoForm } from '../support/photos.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('removing a message', () => {
  it('erases its text from the log, quotes, search, the inbox and notifications', async () => {
    const { manager, desk } = await createChat(server);
    const message = await manager.sendMessage('Password hunter2');
    await desk.sendMessage({ text: 'Please remove that', replyToId: message.id });
    const repeatedMessage = await manager.sendMessage('I said hunter2');
    const readEverything = async () =>
      [
        await desk.getMessages(),
        await desk.searchMessages('hunter2'),
        (await desk.get('/desk/inbox')).body,
        await desk.getNotifications(),
      ].map((response) => JSON.stringify(response).includes('hunter2'));
    expect(await readEverything()).toEqual([true, true, true, true]);

    await manager.removeMessage(message);
    await manager.removeMessage(repeatedMessage);

    expect(await readEverything()).toEqual([false, false, false, false]);
  });

  it('deletes its photo', async () => {
    const { manager, desk } = await createChat(server);
    const message = await manager.sendMessage(
      createPhotoForm(await createImage().jpeg().toBuffer()),
    );
    await manager.removeMessage(message);

    expect((await desk.get(message.photoUrl)).status).toBe(404);
    expect(await server.db.$count(photos)).toBe(0);
  });

  it('appends one removal entry, however often it is requested', async () => {
    const { manager, desk } = await createChat(server);
    const message = await manager.sendMessage('Mistake');
    await Promise.all([manager.removeMessage(message), manager.removeMessage(message)]);

    expect(await desk.getMessages({ since: message.sequence })).toMatchObject([
      { kind: 'removal', targetId: message.id },
    ]);
  });

  it('no longer counts it as unread', async () => {
    const { manager, desk } = await createChat(server);
    await desk.removeMessage(await desk.sendMessage('Mistake'));

    expect((await manager.getConversation()).unreadCount).toBe(0);
  });

  it('refuses anyone but its author', async () => {
    const { manager, dispatcher, desk } = await createChat(server);
    const message = await manager.sendMessage('Mine');

    expect((await dispatcher.removeMessage(message)).status).toBe(403);
    expect((await desk.removeMessage(message)).status).toBe(403);
  });

  it('refuses an entry that is not a message', async () => {
    const { desk } = await createChat(server);
    await desk.resolveConversation();
    const [resolution] = await desk.getMessages();

    expect((await desk.removeMessage(resolution)).status).toBe(403);
  });
});
