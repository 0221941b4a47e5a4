import { once } from 'node:events';
import { afterEach, expect, it, vi } from 'vitest';
import { PING_INTERVAL_MS } from '../../src/plugins/events/liveness.ts';
import { openSocket } from '../support/eventSocket.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const ABNORMAL_CLOSE_CODE = 1006;

const server = setUpTestServer();

afterEach(() => vi.useRealTimers());

async function openPingedSocket(options) {
  const { manager } = await createCompany(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const connection = await openSocket(server, JSON.stringify({ token: manager.token }), options);
  vi.advanceTimersByTime(PING_INTERVAL_MS);
  await once(connection.socket, 'ping');
  return connection;
}

it('terminates a socket that leaves a ping unanswered', async () => {
  const { closeCode } = await openPingedSocket({ autoPong: false });
  vi.advanceTimersByTime(PING_INTERVAL_MS);
  expect(await closeCode).toBe(ABNORMAL_CLOSE_CODE);
});

it('keeps a socket that answers', async () => {
  const { socket } = await openPingedSocket({ autoPong: true });
  // Frames arrive in order, so this round trip proves that the server has read the pong.
  socket.ping();
  await once(socket, 'pong');

  vi.advanceTimersByTime(PING_INTERVAL_MS);

  await once(socket, 'ping');
  expect(socket.readyState).toBe(socket.OPEN);
});
