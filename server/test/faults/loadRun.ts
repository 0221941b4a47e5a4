import { setTimeout } from 'node:timers/promises';
import type { RetryingClient } from './retryingClient.ts';

interface LoadPlan {
  /** Each is called again as soon as it resolves, with the number of its earlier calls. */
  workers: ((index: number) => Promise<unknown>)[];
  faultSteps: (() => unknown)[];
  writeCount: number;
}

/**
 * Runs the workers until every fault is injected and `writeCount` writes are acknowledged. Faults
 * are paced by acknowledged writes instead of time, so that a slow machine runs the same scenario.
 */
export async function runLoad(client: RetryingClient, plan: LoadPlan) {
  const writesPerStep = Math.ceil(plan.writeCount / (plan.faultSteps.length + 1));
  let isRunning = true;

  async function waitForWrites() {
    const targetCount = client.counts.acknowledgedWrites + writesPerStep;
    while (isRunning && client.counts.acknowledgedWrites < targetCount) await setTimeout(10);
  }

  async function injectFaults() {
    await waitForWrites();
    for (const runStep of plan.faultSteps) {
      if (isRunning) await runStep();
      await waitForWrites();
    }
  }

  async function repeatWorker(worker) {
    for (let index = 0; isRunning; index++) await worker(index);
  }

  // The end of the faults, or any error, stops all the others.
  const runs = [injectFaults(), ...plan.workers.map(repeatWorker)].map((run) =>
    run.finally(() => (isRunning = false)),
  );
  await Promise.allSettled(runs);
  await Promise.all(runs);
}
