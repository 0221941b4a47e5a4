import closeWithGrace from 'close-with-grace';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then finishes the requests in flight. */
export async function serveApp(app: FastifyInstance): Promise<void> {
  const { config, db } = app.context;
  await db.execute(sql`select 1`);
  await app.listen({ host: config.HOST, port: config.PORT });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) app.log.error({ err: error }, 'Stopping after an uncaught error');
    await app.close();
  });
}
