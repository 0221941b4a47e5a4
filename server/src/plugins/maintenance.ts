import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';

const MAINTENANCE_INTERVAL_MS = 60 * 60_000;

/** Runs `job` when the server starts listening and then hourly. Every process runs it, so it must be idempotent. */
export function scheduleMaintenance(
  app: FastifyInstance,
  job: (context: ServerContext) => Promise<void>,
): void {
  let timer: NodeJS.Timeout | undefined;
  let lastRun = Promise.resolve();

  function runJob(): void {
    lastRun = lastRun
      .then(() => job(app.context))
      .catch((error: unknown) =>
        app.log.error({ err: error }, `Maintenance job=${job.name} failed`),
      );
  }

  app.addHook('onListen', async () => {
    timer = setInterval(runJob, MAINTENANCE_INTERVAL_MS);
    runJob();
  });
  app.addHook('preClose', async () => {
    clearInterval(timer);
    await lastRun;
  });
}
