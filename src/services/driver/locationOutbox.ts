import type { PhoneBatchInput } from '../../types/api';
import type { OutboxEntry } from '../../types/outbox';
import type { Outbox } from '../outbox/outbox';
import type { OutboxKind } from '../outbox/outboxKind';
import { reportPermissionRefusal, reportPositions } from '../resources/trackingApi';

export const LOCATION_SHARING_KEY = ['locationSharing'];
export const MAX_BATCH_FIX_COUNT = 100;
/** More than a day of fixes, in a size that leaves room for stages in Android's 6 MB storage. */
export const MAX_BATCH_COUNT = 100;
const QUEUE_KEY = 'location';

export const fixBatchOutboxKind: OutboxKind<PhoneBatchInput> = {
  name: 'fix_batch',
  displayName: 'location update',
  async send({ payload }, { client, queryClient }) {
    const { discardedItems } = await reportPositions(client, payload);
    if (
      discardedItems.some(({ reason }) => reason === 'not_assigned' || reason === 'has_tracker')
    ) {
      await queryClient.invalidateQueries({ queryKey: LOCATION_SHARING_KEY });
    }
  },
};

export const permissionRefusalOutboxKind: OutboxKind<null> = {
  name: 'location_refusal',
  displayName: 'location update',
  send: (_entry, { client }) => reportPermissionRefusal(client),
};

function isFixBatch(entry: OutboxEntry): entry is OutboxEntry<PhoneBatchInput> {
  return entry.kind === fixBatchOutboxKind.name;
}

function getQueuedEntries(outbox: Outbox): OutboxEntry[] {
  return outbox.entries.get().filter(({ queueKey }) => queueKey === QUEUE_KEY);
}

/** Nobody can correct a refused batch. Past MAX_BATCH_COUNT, the oldest are the least useful. */
async function discardUnsendableEntries(outbox: Outbox): Promise<void> {
  const entries = getQueuedEntries(outbox);
  const excessCount = entries.length - MAX_BATCH_COUNT;
  for (const [index, { id, status }] of entries.entries()) {
    if (status === 'failed' || index < excessCount) await outbox.remove(id);
  }
}

/**
 * Fills up the last waiting batch, so that an hour offline takes a few requests. That batch is
 * removed only once its replacement is stored; the server ignores a repeated fix.
 */
export async function enqueueFixes(outbox: Outbox, batch: PhoneBatchInput): Promise<void> {
  const { vehicleId } = batch;
  const lastEntry = getQueuedEntries(outbox).at(-1);
  const isExtendable =
    lastEntry?.status === 'pending' &&
    isFixBatch(lastEntry) &&
    lastEntry.payload.vehicleId === vehicleId &&
    lastEntry.payload.positions.length < MAX_BATCH_FIX_COUNT;
  const allPositions = [...(isExtendable ? lastEntry.payload.positions : []), ...batch.positions];

  for (let start = 0; start < allPositions.length; start += MAX_BATCH_FIX_COUNT) {
    const positions = allPositions.slice(start, start + MAX_BATCH_FIX_COUNT);
    await outbox.enqueue(fixBatchOutboxKind, {
      queueKey: QUEUE_KEY,
      payload: { vehicleId, positions },
    });
  }
  if (isExtendable) await outbox.remove(lastEntry.id);
  await discardUnsendableEntries(outbox);
}

/** It shares the fixes' queue, so that it cannot clear a position that was taken after it. */
export async function enqueuePermissionRefusal(outbox: Outbox): Promise<void> {
  await outbox.enqueue(permissionRefusalOutboxKind, { queueKey: QUEUE_KEY, payload: null });
}
