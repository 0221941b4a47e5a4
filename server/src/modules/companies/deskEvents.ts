import type { Queryable } from '../../db/client.ts';
import { DESK_AUDIENCE, publishEvents } from '../../lib/events.ts';

/** For a change to the desk's settings, saved replies, accounts or customers. */
export function publishDeskChange(db: Queryable): Promise<void> {
  return publishEvents(db, { event: { topic: 'desk' }, audiences: [DESK_AUDIENCE] });
}
