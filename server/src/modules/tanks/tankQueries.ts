import { and, count, desc, eq, getTableColumns, gt, lt, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import { projects } from '../../db/schema/sites.ts';
import { tankRefills, tanks, type TankRow } from '../../db/schema/tanks.ts';
import { selectRows } from '../../db/selectRows.ts';
import { countWhere } from '../../db/statements.ts';
import { buildPage, decodeCursor } from '../../lib/pagination.ts';
import { requireFound } from '../../lib/refusal.ts';
import { createTextSchema } from '../../lib/schemas.ts';
import { matchText } from '../../lib/search.ts';
import {
  getRemainingPct,
  getRemainingT,
  getSensorStatus,
  getSilenceCutoff,
  isAwaitingSensor,
  isReadingStale,
} from './levelRules.ts';
import type { Tank, TankListQuery, TankPage } from './schemas.ts';

const sortKeySchema = z.tuple([z.boolean(), createTextSchema(1_000)]);

/** Reads a company's tanks, alarms first and then by code, with everything derived from them. */
export async function findTanks(
  db: Queryable,
  companyId: string,
  now: Date,
  filter: { where?: SQL; limit?: number } = {},
): Promise<Tank[]> {
  const query = db
    .select({
      ...getTableColumns(tanks),
      projectName: projects.name,
      lastRefillAt: sql<Date | null>`(
        select max(${tankRefills.at}) from ${tankRefills} where ${tankRefills.tankId} = ${tanks.id}
      )`.mapWith(tankRefills.at),
    })
    .from(tanks)
    .innerJoin(projects, eq(projects.id, tanks.projectId))
    .where(and(eq(tanks.companyId, companyId), filter.where))
    .orderBy(desc(tanks.alarm), tanks.code);
  const rows = await (filter.limit === undefined ? query : query.limit(filter.limit));

  return rows.map(({ lastRefillAt, ...tank }) => {
    const remainingT = tank.lastRawT === null ? null : getRemainingT(tank.lastRawT, tank);
    return {
      ...tank,
      remainingT,
      remainingPct: remainingT === null ? null : getRemainingPct(remainingT, tank.capacityT),
      sensorStatus: getSensorStatus(tank.lastReadingAt, now),
      isReadingStale: isReadingStale(tank.lastReadingAt, now),
      isAwaitingSensor: isAwaitingSensor(tank.lastReadingAt, lastRefillAt),
    };
  });
}

export async function getTank(
  db: Queryable,
  companyId: string,
  tankId: string,
  now: Date,
): Promise<Tank> {
  return requireFound(await findTanks(db, companyId, now, { where: eq(tanks.id, tankId) }), 'tank');
}

/** Locks in id order, so that concurrent batches cannot deadlock. */
export function lockTanks(tx: Queryable, companyId: string, where: SQL): Promise<TankRow[]> {
  return selectRows(tx, getTableColumns(tanks), (selection) =>
    tx
      .select(selection)
      .from(tanks)
      .where(and(eq(tanks.companyId, companyId), where))
      .orderBy(tanks.id)
      .for('no key update'),
  );
}

export async function lockTank(tx: Queryable, companyId: string, tankId: string): Promise<TankRow> {
  return requireFound(await lockTanks(tx, companyId, eq(tanks.id, tankId)), 'tank');
}

function hasNoSignal(now: Date): SQL {
  return sql`(${tanks.lastReadingAt} is null or ${tanks.lastReadingAt} <= ${getSilenceCutoff(now)})`;
}

export async function countTanks(
  db: Queryable,
  companyId: string,
  now: Date,
  where?: SQL,
): Promise<TankPage['counts']> {
  return getSingleRow(
    await db
      .select({
        all: count(),
        alarm: countWhere(eq(tanks.alarm, true)),
        noSignal: countWhere(hasNoSignal(now)),
      })
      .from(tanks)
      .innerJoin(projects, eq(projects.id, tanks.projectId))
      .where(and(eq(tanks.companyId, companyId), where)),
  );
}

function isAfterSortKey([alarm, code]: z.infer<typeof sortKeySchema>): SQL | undefined {
  return or(lt(tanks.alarm, alarm), and(eq(tanks.alarm, alarm), gt(tanks.code, code)));
}

export async function listTanks(
  { db, getNow }: ServerContext,
  companyId: string,
  { group, search, cursor, limit }: TankListQuery,
): Promise<TankPage> {
  const now = getNow();
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const matchesSearch = matchText(search, [
    tanks.code,
    tanks.material,
    tanks.sensorId,
    projects.name,
  ]);
  const groupConditions = {
    all: undefined,
    alarm: eq(tanks.alarm, true),
    no_signal: hasNoSignal(now),
  };
  const where = and(matchesSearch, groupConditions[group], sortKey && isAfterSortKey(sortKey));
  const [rows, counts] = await Promise.all([
    findTanks(db, companyId, now, { where, limit: limit + 1 }),
    countTanks(db, companyId, now, matchesSearch),
  ]);
  return { ...buildPage(rows, limit, (tank) => [tank.alarm, tank.code]), counts };
}
