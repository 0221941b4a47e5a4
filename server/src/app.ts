import fastifyCompress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from './config.ts';
import type { Clock, ServerContext } from './context.ts';
import { openDatabase } from './db/client.ts';
import { refuseUnknown } from './lib/refusal.ts';
import { areaRoutes } from './modules/routes.ts';
import { authenticationPlugin } from './plugins/authentication.ts';
import { handleError } from './plugins/errors.ts';
import { eventsPlugin } from './plugins/events/plugin.ts';
import { healthPlugin } from './plugins/health.ts';
import { getLoggerOptions, type LogStream } from './plugins/logging.ts';
import { multipartPlugin } from './plugins/multipart.ts';
import { openApiPlugin } from './plugins/openApi.ts';
import { rateLimitPlugin } from './plugins/rateLimit.ts';
import { validationPlugin } from './plugins/validation.ts';

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}

const BODY_LIMIT_BYTES = 1024 * 1024;

export interface AppOptions {
  config: Config;
  getNow?: Clock;
  logStream?: LogStream;
  /** Registers plugins whose hooks must run before all others. */
  registerFirst?: (app: FastifyInstance) => Promise<void>;
}

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { config, getNow = () => new Date(), logStream, registerFirst } = options;
  const app = Fastify({
    logger: getLoggerOptions(config, logStream),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    exposeHeadRoutes: false,
    // Trackers append "/?id=…" to the address that they are given.
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: handleError,
  });

  const db = openDatabase(config);
  app.decorate('context', { config, db, getNow });
  app.addHook('onClose', () => db.$client.end());

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw refuseUnknown('address');
  });
  app.addHook('onSend', async (_request, reply) => {
    // The app measures its clock offset from this header.
    reply.header('x-server-time', getNow().getTime());
    // A phone's HTTP cache would otherwise keep responses on disk after sign-out.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
  });

  await registerFirst?.(app);
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: 4_096,
    // Up to 1 MiB, one call takes a few milliseconds, and a stream about twice as long.
    syncThreshold: 1_048_576,
    // Under half the time of the defaults, for about an eighth more bytes.
    zlibOptions: { level: 1, chunkSize: 65_536 },
    globalDecompression: false,
  });
  await app.register(validationPlugin);
  await app.register(openApiPlugin);
  await app.register(authenticationPlugin);
  await app.register(rateLimitPlugin);
  await app.register(multipartPlugin);
  await app.register(eventsPlugin);
  await app.register(healthPlugin);
  await app.register(areaRoutes);
  return app;
}
