import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { photos } from '../../src/db/schema/photos.ts';
import { createChat } from '../support/chat.ts';
import { createImage, createPhotoForm } from '../support/photos.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const JPEG = await createImage().jpeg().toBuffer();

async function getMetadata(user, url: string) {
  return sharp((await user.get(url)).body).metadata();
}

describe('chat photos', () => {
  it('applies the orientation and drops EXIF with its GPS position', async () => {
    const { manager } = await createChat(server);
    const upload = await createImage(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 6/1 0/1' } })
      .jpeg()
      .toBuffer();
    const message = await manager.sendMessage(createPhotoForm(upload));
    const { width, height, exif } = await getMetadata(manager, message.photoUrl);

    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
    expect(message.photoSize).toEqual({ width: 20, height: 40 });
  });

  it('stores a large PNG as a bounded JPEG with a thumbnail', async () => {
    const { manager } = await createChat(server);
    const message = await manager.sendMessage(
      createPhotoForm(await createImage(4_000, 2_000).png().toBuffer()),
    );

    expect(await getMetadata(manager, message.photoUrl)).toMatchObject({
      format: 'jpeg',
      width: 2_048,
      height: 1_024,
    });
    expect(await getMetadata(manager, message.thumbnailUrl)).toMatchObject({
      width: 720,
      height: 360,
    });
  });

  it('reads the caption, quote and reference from multipart fields', async () => {
    const { company, manager } = await createChat(server);
    const reference = { type: 'vehicle', id: (await company.createVehicle()).id };
    const { id: replyToId } = await manager.sendMessage('Earlier');
    const fields = { text: '上海\nsecond line', replyToId, reference: JSON.stringify(reference) };

    expect(await manager.sendMessage(createPhotoForm(JPEG, fields))).toMatchObject({
      text: fields.text,
      replyToId,
      reference,
    });
  });

  it('stores one photo when an upload is retried', async () => {
    const { manager } = await createChat(server);
    const id = randomUUID();
    await manager.sendMessage(createPhotoForm(JPEG, { id }));
    const photoCount = await server.db.$count(photos);

    expect((await manager.postMessage(createPhotoForm(JPEG, { id }))).status).toBe(200);
    expect(await server.db.$count(photos)).toBe(photoCount);
  });

  it.each([
    ['a text file', () => Buffer.from('not a photo'), 'isn’t a photo'],
    ['an empty file', () => Buffer.alloc(0), 'isn’t a photo'],
    [
      'an SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'isn’t a photo',
    ],
    [
      'a truncated JPEG',
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1_000),
      'isn’t a photo',
    ],
    ['a HEIC file', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'HEIC'],
  ])('refuses %s and stores nothing', async (_label, createUpload, messagePart) => {
    const { manager } = await createChat(server);

    expect(
      await manager.postMessage(createPhotoForm(await createUpload(), { text: 'Caption' })),
    ).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(messagePart) },
    });
    expect(await manager.getMessages()).toEqual([]);
  });

  it('refuses multipart on a route that takes no photo', async () => {
    const form = createPhotoForm(JPEG, { identifier: 'name', password: 'password' });

    expect((await server.createClient().post('/auth/login', form)).status).toBe(400);
  });
});
