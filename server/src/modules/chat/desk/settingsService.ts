import { runTransaction, type Database, type Queryable } from '../../../db/client.ts';
import { deskSettings } from '../../../db/schema/desk.ts';
import { publishDeskChange } from '../../companies/deskEvents.ts';
import type { DeskSettings } from './schemas.ts';

/** No opening hours are promised to customers until the desk sets them. */
const INITIAL_SETTINGS: DeskSettings = { timeZone: 'UTC', openingHours: [] };

export async function getDeskSettings(db: Queryable): Promise<DeskSettings> {
  const [settings] = await db.select().from(deskSettings);
  return settings ?? INITIAL_SETTINGS;
}

export function saveDeskSettings(db: Database, settings: DeskSettings): Promise<DeskSettings> {
  return runTransaction(db, async (tx) => {
    await tx
      .insert(deskSettings)
      .values(settings)
      .onConflictDoUpdate({ target: deskSettings.id, set: settings });
    await publishDeskChange(tx);
    return settings;
  });
}
