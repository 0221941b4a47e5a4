import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { getUserAudience, publishEvents } from '../../src/lib/events.ts';
import type { TestServer } from './testServer.ts';

const POLL_OPTIONS = { timeout: 15_000, interval: 10 };

export async function connectSocket(origin: string, firstFrame: string, options = {}) {
  const socket = new WebSocket(`${origin.replace('http', 'ws')}/events`, options);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(firstFrame);
  const waitForEvent = (event) =>
    expect.poll(() => events, POLL_OPTIONS).toContainEqual(expect.objectContaining(event));
  return { socket, events, closeCode, waitForEvent };
}

export function openSocket(server: TestServer, firstFrame: string, options = {}) {
  return connectSocket(server.app.listeningOrigin, firstFrame, options);
}

export async function subscribeToEvents(server: TestServer, user) {
  const { events, closeCode, waitForEvent } = await openSocket(
    server,
    JSON.stringify({ token: user.token }),
  );
  await waitForEvent({ topic: 'resync' });

  /** Returns the events since the last call. A marker event proves that all earlier ones arrived. */
  async function drainEvents() {
    const marker = { topic: 'heartbeat', id: randomUUID() } as const;
    await publishEvents(server.db, { event: marker, audiences: [getUserAudience(user.id)] });
    await waitForEvent(marker);
    return events.splice(0).filter(({ topic }) => topic !== 'heartbeat' && topic !== 'resync');
  }

  await drainEvents();
  return { closeCode, waitForEvent, drainEvents };
}
