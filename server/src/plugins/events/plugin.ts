import fastifyWebsocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';
import { serverEventSchema } from '../../lib/events.ts';
import { coalesceDeviceEvents } from './coalescing.ts';
import { EventListener } from './listener.ts';
import { SocketSubscriber } from './socketSubscriber.ts';
import { Subscriptions } from './subscriptions.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;

export const eventsPlugin = fastifyPlugin(async (app) => {
  const subscriptions = new Subscriptions();
  const listener = new EventListener({
    databaseUrl: app.context.config.DATABASE_URL,
    log: app.log,
    onEnvelope: coalesceDeviceEvents((envelope) => subscriptions.deliver(envelope)),
    onConnect: () => subscriptions.broadcast({ topic: 'resync' }),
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

  await app.register(fastifyWebsocket, { options: { maxPayload: 1_024 } });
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
