import fastifyWebsocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';
import { discardIdleConnections } from '../../db/client.ts';
import { serverEventSchema } from '../../lib/events.ts';
import { coalesceDeviceEvents } from './coalescing.ts';
import { EventListener } from './listener.ts';
import { terminateWhenUnresponsive } from './liveness.ts';
import { SocketSubscriber } from './socketSubscriber.ts';
import { Subscriptions } from './subscriptions.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
// With the default closeTimeout, one unresponsive peer would outlast the shutdown timeout.
const SOCKET_OPTIONS = { maxPayload: 1_024, closeTimeout: 2_000 };

export const eventsPlugin = fastifyPlugin(async (app) => {
  const subscriptions = new Subscriptions();
  const listener = new EventListener({
    config: app.context.config,
    log: app.log,
    onEnvelope: coalesceDeviceEvents((envelope) => subscriptions.deliver(envelope)),
    onConnect: () => subscriptions.broadcast({ topic: 'resync' }),
    onDisconnect: () => discardIdleConnections(app.context.db),
  });
  let heartbeatTimer: NodeJS.Timeout | undefined;

  app.addHook('onListen', async () => {
    heartbeatTimer = setInterval(
      () => subscriptions.broadcast({ topic: 'heartbeat' }),
      HEARTBEAT_INTERVAL_MS,
    );
    await listener.connect();
  });
  app.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await listener.stop();
  });

  await app.register(fastifyWebsocket, { options: SOCKET_OPTIONS });
  app.websocketServer.on('connection', terminateWhenUnresponsive);
  app.get(
    '/events',
    {
      websocket: true,
      config: { access: 'public' },
      schema: {
        operationId: 'streamEvents',
        description:
          'A WebSocket. Send `{ "token": … }` as the first frame. The server answers with a `resync` event, or closes with code 4401.',
        response: { 101: serverEventSchema },
      },
    },
    (socket) => new SocketSubscriber(socket, app.context, subscriptions).start(),
  );
});
