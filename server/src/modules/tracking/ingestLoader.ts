import { setImmediate, setTimeout } from 'node:timers/promises';
import DataLoader from 'dataloader';
import type { ServerContext } from '../../context.ts';
import { isDatabaseUnavailable } from '../../db/errors.ts';
import { ingestFixes, type IngestRequest } from './ingestService.ts';
import type { IngestResult } from './schemas.ts';

export type IngestLoader = DataLoader<IngestRequest, IngestResult>;

const MAX_REQUESTS_PER_BATCH = 250;
/** A batch that waits for a lock delays the next one by at most this long. */
const BATCH_WAIT_TIMEOUT_MS = 250;

/** Halves a failed batch until the failing request is alone, so that it fails no other. */
async function ingestIsolatingErrors(
  context: ServerContext,
  requests: readonly IngestRequest[],
): Promise<(IngestResult | Error)[]> {
  try {
    return await ingestFixes(context, requests);
  } catch (error) {
    if (requests.length === 1 || isDatabaseUnavailable(error)) {
      return requests.map(() => error as Error);
    }
    const middleIndex = Math.ceil(requests.length / 2);
    return [
      ...(await ingestIsolatingErrors(context, requests.slice(0, middleIndex))),
      ...(await ingestIsolatingErrors(context, requests.slice(middleIndex))),
    ];
  }
}

/** Group commit: the requests that arrive during one transaction share the next. */
export function createIngestLoader(context: ServerContext): IngestLoader {
  let runningBatch: Promise<unknown> = Promise.resolve();

  async function waitForRunningBatch(): Promise<void> {
    await Promise.race([runningBatch, setTimeout(BATCH_WAIT_TIMEOUT_MS, null, { ref: false })]);
    await setImmediate();
  }

  function runBatch(requests: readonly IngestRequest[]): Promise<(IngestResult | Error)[]> {
    const results = ingestIsolatingErrors(context, requests);
    runningBatch = results;
    return results;
  }

  return new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_REQUESTS_PER_BATCH,
    batchScheduleFn: (dispatch) => void waitForRunningBatch().then(dispatch),
  });
}
