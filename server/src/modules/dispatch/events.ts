import type { Transaction } from '../../db/client.ts';
import type { TaskRow, TripRow } from '../../db/schema/dispatch.ts';
import { getCompanyAudience, getUserAudience, publishEvents } from '../../lib/events.ts';

/** Clients also refetch the trip's task and vehicle on this event. */
export function publishTripEvents(tx: Transaction, changedTrips: TripRow[]): Promise<void> {
  return publishEvents(
    tx,
    ...changedTrips.map(({ id, companyId, driverId }) => ({
      event: { topic: 'trips' as const, id },
      audiences: [getCompanyAudience(companyId, 'dispatch'), getUserAudience(driverId)],
    })),
  );
}

export function publishTaskEvent(
  tx: Transaction,
  { id, companyId }: Pick<TaskRow, 'id' | 'companyId'>,
): Promise<void> {
  return publishEvents(tx, {
    event: { topic: 'tasks', id },
    audiences: [getCompanyAudience(companyId, 'dispatch')],
  });
}
