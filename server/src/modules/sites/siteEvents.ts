import type { Transaction } from '../../db/client.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';

export function publishSiteChange(
  tx: Transaction,
  companyId: string,
  topic: 'plants' | 'projects',
): Promise<void> {
  return publishEvents(tx, {
    event: { topic },
    audiences: [getCompanyAudience(companyId, 'dispatch')],
  });
}
