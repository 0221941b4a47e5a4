import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context.ts';

const MAINTENANCE_INTERVAL_MS = 60 * 60_000;

type Job = (context: ServerContext) => Promise<void>;

/** Runs `job` when the server starts listening, and again `intervalMs` after each run ends. */
export function repeatWhileListening(app: FastifyInstance, intervalMs: number, job: Job): void {
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun = job(app.context)
      .catch((error: unknown) => app.log.error({ err: error }, `Periodic job=${job.name} failed`))
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  }

  app.addHook('onListen', async () => startRun());
  app.addHook('preClose', async () => {
    await currentRun;
    clearTimeout(timer);
  });
}

/** Runs `job` hourly. Every server process runs it, so it must be idempotent. */
export function scheduleMaintenance(app: FastifyInstance, job: Job): void {
  repeatWhileListening(app, MAINTENANCE_INTERVAL_MS, job);
}
