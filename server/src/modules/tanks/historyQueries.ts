import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { tankCalibrations, tankRefills } from '../../db/schema/tanks.ts';
import { users } from '../../db/schema/users.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../lib/pagination.ts';
import { idSchema, instantSchema } from '../../lib/schemas.ts';
import type { Calibration, Refill } from './schemas.ts';
import { getTank } from './tankQueries.ts';

type HistoryTable = typeof tankRefills | typeof tankCalibrations;

/** One of a tank's two histories. `find` reads it newest first. */
export interface TankHistory<Entry> {
  table: HistoryTable;
  find: (db: Queryable, where: SQL | undefined, limit: number) => Promise<Entry[]>;
}

export const refillHistory: TankHistory<Refill> = {
  table: tankRefills,
  find: (db, where, limit) =>
    db
      .select({ ...getTableColumns(tankRefills), userName: users.name })
      .from(tankRefills)
      .innerJoin(users, eq(users.id, tankRefills.userId))
      .where(where)
      .orderBy(desc(tankRefills.at), desc(tankRefills.id))
      .limit(limit),
};

export const calibrationHistory: TankHistory<Calibration> = {
  table: tankCalibrations,
  find: (db, where, limit) =>
    db
      .select({ ...getTableColumns(tankCalibrations), userName: users.name })
      .from(tankCalibrations)
      .innerJoin(users, eq(users.id, tankCalibrations.userId))
      .where(where)
      .orderBy(desc(tankCalibrations.at), desc(tankCalibrations.id))
      .limit(limit),
};

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listHistory<Entry extends { id: string; at: Date }>(
  { db, getNow }: ServerContext,
  { table, find }: TankHistory<Entry>,
  companyId: string,
  tankId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Entry>> {
  await getTank(db, companyId, tankId, getNow());
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const isOlder = sortKey && sql`(${table.at}, ${table.id}) < (${sortKey[0]}, ${sortKey[1]})`;
  const entries = await find(db, and(eq(table.tankId, tankId), isOlder), limit + 1);
  return buildPage(entries, limit, (entry) => [entry.at, entry.id]);
}
