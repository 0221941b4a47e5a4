import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { UPLOAD_STALL_TIMEOUT_MS } from '../../src/plugins/multipart.ts';
import { UploadBudget } from '../../src/plugins/uploadBudget.ts';
import { createCompany } from '../support/factories.ts';
import { createImage, createPhotoForm } from '../support/photos.ts';
import { setUpTestServer } from '../support/testServer.ts';

const LARGE_UPLOAD_BYTES = 14 * 1024 * 1024;
const JPEG = await createImage().jpeg().toBuffer();

const server = setUpTestServer();

afterEach(() => vi.useRealTimers());

/** Declares a large photo, and sends only its first bytes. */
function startStalledUpload({ token }) {
  const request = createHttpRequest(`${server.app.listeningOrigin}/service/messages`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=X',
      'content-length': LARGE_UPLOAD_BYTES,
    },
  });
  onTestFinished(() => void request.destroy());
  request.on('error', () => {});
  request.write('--X\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nstart');
  const response = new Promise<IncomingMessage>((resolve) => request.once('response', resolve));
  return { request, response };
}

/** Starts one upload more than the account may have. Its refusal proves that the others were admitted. */
async function exhaustAccountBudget(user) {
  const uploads = Array.from({ length: 3 }, () => startStalledUpload(user));
  const refusal = await Promise.race(uploads.map(({ response }) => response));
  return { uploads, refusal };
}

async function sendPhoto(user) {
  return (await user.post('/service/messages', createPhotoForm(JPEG))).status;
}

describe('an account with stalled uploads', () => {
  it('is told to retry a further one', async () => {
    const { refusal } = await exhaustAccountBudget((await createCompany(server)).manager);
    expect(refusal).toMatchObject({ statusCode: 503, headers: { 'retry-after': '2' } });
  });

  it('does not block the photo of another account', async () => {
    const { manager, dispatcher } = await createCompany(server);
    await exhaustAccountBudget(manager);
    expect(await sendPhoto(dispatcher)).toBe(201);
  });

  it('can upload again after it disconnects', async () => {
    const { manager } = await createCompany(server);
    const { uploads } = await exhaustAccountBudget(manager);
    for (const { request } of uploads) request.destroy();
    await expect.poll(() => sendPhoto(manager), { timeout: 15_000 }).toBe(201);
  });

  it('gets 408 for them after the stall timeout', async () => {
    const { manager } = await createCompany(server);
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { uploads } = await exhaustAccountBudget(manager);
    vi.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS);
    const responses = await Promise.all(uploads.map(({ response }) => response));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([408, 408, 503]);
  });
});

it('releases the budget of stored and of refused uploads', async () => {
  const { manager } = await createCompany(server);
  const statuses = [];
  for (let index = 0; index < 3; index++) {
    const unreadableForm = createPhotoForm(Buffer.from('not a photo'));
    statuses.push((await manager.post('/service/messages', unreadableForm)).status);
    statuses.push(await sendPhoto(manager));
  }
  expect(statuses).toEqual([400, 201, 400, 201, 400, 201]);
});

it('keeps room for a small upload when large ones of many accounts are refused', () => {
  const budget = new UploadBudget(64, 32);
  const results = [16, 16, 16, 16, 2].map((byteCount, index) =>
    budget.tryReserve({}, `user-${index}`, byteCount),
  );
  expect(results).toEqual([true, true, true, false, true]);
});
