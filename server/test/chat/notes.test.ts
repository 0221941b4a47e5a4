import { describe, expect, it } from 'vitest';
import { createChat } from '../support/chat.ts';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { createImage, createPhotoForm } from '../support/photos.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function sendNote(desk) {
  const photo = await createImage().jpeg().toBuffer();
  return desk.sendMessage(createPhotoForm(photo, { text: 'Confidential', isPrivate: 'true' }));
}

describe('a private note with a photo', () => {
  it('is visible to the whole desk', async () => {
    const { desk, otherDesk } = await createChat(server);
    const note = await sendNote(desk);

    expect(await otherDesk.getMessages()).toMatchObject([
      { text: 'Confidential', isPrivate: true },
    ]);
    expect((await otherDesk.get(note.photoUrl)).status).toBe(200);
  });

  it('changes no customer response', async () => {
    const { manager, desk } = await createChat(server);
    await desk.markRead(await manager.sendMessage('Question'));
    const readEverything = async () => [
      await manager.getPage(),
      await manager.getPage({ since: 0, limit: 1 }),
      await manager.getPage({ before: 100 }),
      await manager.getConversation(),
      await manager.searchMessages('confidential'),
      await manager.getNotifications(),
      (await manager.markRead({ sequence: 100 })).body,
    ];
    await manager.markRead({ sequence: 1 });
    const responsesBefore = await readEverything();

    await desk.markRead(await sendNote(desk));

    expect(await readEverything()).toEqual(responsesBefore);
  });

  it('causes no customer event when it is written, read or removed', async () => {
    const { manager, desk, otherDesk } = await createChat(server);
    const socket = await subscribeToEvents(server, manager);
    const note = await sendNote(desk);
    await otherDesk.markRead(note);
    await desk.removeMessage(note);

    expect(await socket.drainEvents()).toEqual([]);
  });

  it('leaves no removal entry for the customer', async () => {
    const { manager, desk } = await createChat(server);
    await desk.removeMessage(await sendNote(desk));

    expect(await manager.getMessages()).toEqual([]);
  });

  it('is unknown to a customer who has its id', async () => {
    const { manager, desk } = await createChat(server);
    const note = await sendNote(desk);
    const responses = [
      await manager.get(note.photoUrl),
      await manager.get(note.thumbnailUrl),
      await manager.postMessage({ text: 'Quote', replyToId: note.id }),
      await manager.removeMessage(note),
    ];

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  it('cannot be quoted publicly', async () => {
    const { desk } = await createChat(server);
    const { id } = await sendNote(desk);

    expect(await desk.postMessage({ text: 'See', replyToId: id })).toMatchObject({
      status: 409,
      body: { code: 'private_quote' },
    });
  });

  it('can be quoted in another note', async () => {
    const { desk } = await createChat(server);
    const { id } = await sendNote(desk);
    const reply = await desk.sendMessage({ text: 'Agreed', replyToId: id, isPrivate: true });

    expect(reply.replyTo).toMatchObject({ text: 'Confidential', hasPhoto: true });
  });

  it('cannot be written by a customer', async () => {
    const { manager } = await createChat(server);
    expect((await manager.postMessage({ text: 'Note', isPrivate: true })).status).toBe(403);
  });

  it('is refused, not published, when isPrivate is not a boolean', async () => {
    const { desk } = await createChat(server);
    expect((await desk.postMessage({ text: 'Note', isPrivate: 'yes' })).status).toBe(400);
  });
});
