import { subMilliseconds } from 'date-fns';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import {
  tankCalibrations,
  tankReadings,
  tanks,
  type TankReadingRow,
  type TankRow,
} from '../../db/schema/tanks.ts';
import { selectRows } from '../../db/selectRows.ts';
import { matchAny } from '../../db/statements.ts';
import { groupBy } from '../../lib/groupBy.ts';
import { accumulateConsumption, hasJump, SENSOR_ERROR_WINDOW_MS } from './consumptionRules.ts';
import { getRemainingT } from './levelRules.ts';
import { mergeByTime, type SensorReading } from './readingRules.ts';

/** A locked tank and its incoming readings: at least one, in time order. */
export interface TankBatch {
  tank: TankRow;
  readings: SensorReading[];
}

type OffsetChange = Pick<typeof tankCalibrations.$inferSelect, 'tankId' | 'at' | 'newOffsetT'>;

interface BatchWithRange extends TankBatch {
  /** The stored readings up to this time keep their consumption. */
  lastUnaffectedTime: Date;
  /** The start of the stored readings that sensor error detection needs. */
  windowStart: Date;
}

/** A late reading or a jump can turn the readings of one window before it into sensor errors, or back. */
function addRecomputationRange(batch: TankBatch): BatchWithRange {
  const { lastReadingAt, lastRawT, capacityT } = batch.tank;
  const firstTimeMs = Math.min(...batch.readings.map(({ at }) => at.getTime()));
  const isNewest = lastReadingAt !== null && firstTimeMs > lastReadingAt.getTime();
  if (isNewest && lastRawT !== null && !hasJump({ rawT: lastRawT }, batch.readings, capacityT)) {
    return { lastUnaffectedTime: lastReadingAt, windowStart: lastReadingAt, ...batch };
  }
  const lastUnaffectedTime = subMilliseconds(firstTimeMs, SENSOR_ERROR_WINDOW_MS);
  const windowStart = subMilliseconds(lastUnaffectedTime, SENSOR_ERROR_WINDOW_MS);
  return { lastUnaffectedTime, windowStart, ...batch };
}

/** Reads each tank from its last reading at or before `windowStart`. */
function findStoredReadings(tx: Queryable, batches: BatchWithRange[]): Promise<TankReadingRow[]> {
  const tankIds = sql.param(batches.map(({ tank }) => tank.id));
  const windowStarts = sql.param(batches.map(({ windowStart }) => windowStart));
  const storedReadings = tx
    .select()
    .from(tankReadings)
    .where(
      sql`${tankReadings.tankId} = batch.tank_id and ${tankReadings.at} >= coalesce((
        select max(earlier.at) from ${tankReadings} as earlier
        where earlier.tank_id = batch.tank_id and earlier.at <= batch.window_start
      ), batch.window_start)`,
    )
    .orderBy(tankReadings.at)
    .as('stored');
  const { tankId, at, sensorRevision, rawT, remainingT, referenceT, cumulativeConsumptionT } =
    storedReadings;
  const fields = {
    tankId,
    at,
    sensorRevision,
    rawT,
    remainingT,
    referenceT,
    cumulativeConsumptionT,
  };
  return selectRows(tx, fields, (selection) =>
    tx
      .select(selection)
      .from(
        sql`unnest(${tankIds}::uuid[], ${windowStarts}::timestamptz[]) as batch(tank_id, window_start)`,
      )
      .crossJoinLateral(storedReadings),
  );
}

/** The calibrations of each tank's current sensor, newest first. */
function findOffsetChanges(tx: Queryable, batches: TankBatch[]): Promise<OffsetChange[]> {
  const { tankId, at, newOffsetT, sensorRevision } = tankCalibrations;
  return tx
    .select({ tankId, at, newOffsetT })
    .from(tankCalibrations)
    .innerJoin(tanks, and(eq(tanks.id, tankId), eq(tanks.sensorRevision, sensorRevision)))
    .where(
      matchAny(
        tankId,
        batches.map(({ tank }) => tank.id),
      ),
    )
    .orderBy(desc(at));
}

function buildChangedRows(
  batch: BatchWithRange,
  storedRows: TankReadingRow[],
  offsetChanges: OffsetChange[],
): TankReadingRow[] {
  const { id: tankId, sensorRevision, capacityT } = batch.tank;
  const incomingRows = batch.readings.map(({ at, rawT }) => {
    const offsetT = offsetChanges.find((change) => change.at <= at)?.newOffsetT ?? 0;
    return {
      tankId,
      at,
      sensorRevision,
      rawT,
      remainingT: getRemainingT(rawT, { offsetT, capacityT }),
    };
  });
  const { lastUnaffectedTime } = batch;
  const precedingRows = mergeByTime(storedRows.filter((row) => row.at <= lastUnaffectedTime));
  const affectedRows = storedRows.filter((row) => row.at > lastUnaffectedTime);
  return accumulateConsumption(
    precedingRows,
    mergeByTime([...affectedRows, ...incomingRows]),
    capacityT,
  );
}

/** Stores the readings, and recomputes the consumption of every stored reading that they affect. */
export async function storeReadings(tx: Queryable, tankBatches: TankBatch[]): Promise<void> {
  const batches = tankBatches.map(addRecomputationRange);
  const storedRows = groupBy(await findStoredReadings(tx, batches), (row) => row.tankId);
  const offsetChanges = groupBy(await findOffsetChanges(tx, batches), (row) => row.tankId);
  const changedRows = batches.flatMap((batch) =>
    buildChangedRows(
      batch,
      storedRows.get(batch.tank.id) ?? [],
      offsetChanges.get(batch.tank.id) ?? [],
    ),
  );
  await tx.execute(sql`
    insert into ${tankReadings}
      (tank_id, at, sensor_revision, raw_t, remaining_t, reference_t, cumulative_consumption_t)
    select * from json_to_recordset(${JSON.stringify(changedRows)}) as reading(
      "tankId" uuid, at timestamptz, "sensorRevision" integer, "rawT" numeric,
      "remainingT" numeric, "referenceT" numeric, "cumulativeConsumptionT" numeric)
    on conflict (tank_id, at) do update set
      sensor_revision = excluded.sensor_revision, raw_t = excluded.raw_t,
      remaining_t = excluded.remaining_t, reference_t = excluded.reference_t,
      cumulative_consumption_t = excluded.cumulative_consumption_t
  `);
}
