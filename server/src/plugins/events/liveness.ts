import type { WebSocket } from '@fastify/websocket';

export const PING_INTERVAL_MS = 30_000;

/** A phone that loses its network sends no close frame, so only an unanswered ping reveals it. */
export function terminateWhenUnresponsive(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}
