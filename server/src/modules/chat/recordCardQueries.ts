import { and, eq, inArray } from 'drizzle-orm';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import {
  serviceMessages,
  type ReferenceType,
  type ServiceMessageRow,
} from '../../db/schema/chat.ts';
import { companies } from '../../db/schema/companies.ts';
import { tasks } from '../../db/schema/dispatch.ts';
import { tanks } from '../../db/schema/tanks.ts';
import { ORDER_COLUMNS, topUpOrders } from '../../db/schema/topups.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { requireFound } from '../../lib/refusal.ts';
import { findTasks } from '../dispatch/tasks/taskQueries.ts';
import { findTanks } from '../tanks/tankQueries.ts';
import { findVehicles } from '../vehicles/vehicleQueries.ts';
import type { Participant } from './participant.ts';
import type { RecordCard, RecordReference } from './recordSchemas.ts';

type CardFinder = (
  db: Queryable,
  companyId: string,
  ids: string[],
  now: Date,
) => Promise<RecordCard[]>;

const CARD_FINDERS: Record<ReferenceType, CardFinder> = {
  async vehicle(db, companyId, ids, now) {
    const company = getSingleRow(
      await db.select().from(companies).where(eq(companies.id, companyId)),
    );
    const rows = await findVehicles(db, company, now, { where: inArray(vehicles.id, ids) });
    return rows.map((row) => ({
      ...row,
      type: 'vehicle',
      lastPositionAt: row.lastPosition?.at ?? null,
    }));
  },

  async task(db, companyId, ids) {
    const rows = await findTasks(db, companyId, { where: inArray(tasks.id, ids) });
    return rows.map((row) => ({ ...row, type: 'task' }));
  },

  async tank(db, companyId, ids, now) {
    const rows = await findTanks(db, companyId, now, { where: inArray(tanks.id, ids) });
    return rows.map((row) => ({ ...row, type: 'tank' }));
  },

  async topup(db, companyId, ids) {
    const rows = await db
      .select({ order: ORDER_COLUMNS, plate: vehicles.plate })
      .from(topUpOrders)
      .innerJoin(vehicles, eq(vehicles.id, topUpOrders.vehicleId))
      .where(and(eq(topUpOrders.companyId, companyId), inArray(topUpOrders.id, ids)));
    return rows.map(({ order, plate }) => ({ ...order, plate, type: 'topup' }));
  },
};

/** Returns the current card of each entry's record, by entry id, with one lookup per company and type. */
export async function findRecordCards(
  db: Queryable,
  entries: Pick<ServiceMessageRow, 'id' | 'companyId' | 'referenceType' | 'referenceId'>[],
  now: Date,
): Promise<Map<string, RecordCard | undefined>> {
  const cardsByEntryId = new Map<string, RecordCard | undefined>();
  for (const { id, companyId, referenceType } of entries) {
    if (referenceType === null || cardsByEntryId.has(id)) continue;
    const batch = entries.filter(
      (entry) => entry.companyId === companyId && entry.referenceType === referenceType,
    );
    const recordIds = batch.flatMap(({ referenceId }) => referenceId ?? []);
    const cards = await CARD_FINDERS[referenceType](db, companyId, recordIds, now);
    for (const entry of batch) {
      cardsByEntryId.set(
        entry.id,
        cards.find((card) => card.id === entry.referenceId),
      );
    }
  }
  return cardsByEntryId;
}

/** A customer can read any record of its company. The desk can read only those attached to the conversation. */
export async function getRecordCard(
  db: Queryable,
  { companyId, isDesk }: Participant,
  { type, id }: RecordReference,
  now: Date,
): Promise<RecordCard> {
  if (isDesk) {
    const attachments = await db
      .select({ id: serviceMessages.id })
      .from(serviceMessages)
      .where(and(eq(serviceMessages.referenceId, id), eq(serviceMessages.referenceType, type)))
      .limit(1);
    requireFound(attachments, 'record');
  }
  return requireFound(await CARD_FINDERS[type](db, companyId, [id], now), 'record');
}
