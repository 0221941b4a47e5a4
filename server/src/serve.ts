import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { requireMigratedDatabase } from './db/migrate.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then finishes the requests in flight. */
export async function serveApp(app: FastifyInstance): Promise<void> {
  const { config, db } = app.context;
  await requireMigratedDatabase(db);
  await app.listen({ host: config.HOST, port: config.PORT });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) app.log.error({ err: error }, 'Stopping after an uncaught error');
    // Otherwise the connection of a request in flight stays open after its response.
    app.server.keepAliveTimeout = 1;
    await app.close();
  });
}
