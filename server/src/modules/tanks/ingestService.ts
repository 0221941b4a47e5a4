import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Queryable } from '../../db/client.ts';
import { tanks, type TankRow } from '../../db/schema/tanks.ts';
import { matchAny } from '../../db/statements.ts';
import { applyAlarm } from './alarmService.ts';
import { toKilograms, toTonnes } from './levelRules.ts';
import { getDiscardReason, mergeByTime } from './readingRules.ts';
import { storeReadings, type TankBatch } from './readingStore.ts';
import type { ReadingBatch, ReadingBatchResult } from './schemas.ts';
import { lockTanks } from './tankQueries.ts';
import { publishTankChange } from './tankService.ts';

/** Moves the level and the alarm through each reading in turn. A late, older one moves neither. */
async function advanceLevel(tx: Queryable, batch: TankBatch, now: Date): Promise<TankRow> {
  let { tank } = batch;
  for (const { at, rawT } of batch.readings) {
    if (tank.lastReadingAt !== null && at < tank.lastReadingAt) continue;
    tank = await applyAlarm(tx, { ...tank, lastReadingAt: at, lastRawT: rawT }, now);
  }
  return tank;
}

async function advanceLevels(tx: Queryable, batches: TankBatch[], now: Date): Promise<void> {
  const levels = [];
  for (const batch of batches) {
    const { id, lastReadingAt, lastRawT, alarm, isAlarmArmed } = await advanceLevel(tx, batch, now);
    levels.push({ id, lastReadingAt, lastRawT, alarm, isAlarmArmed });
  }
  await tx.execute(sql`
    update ${tanks} set
      last_reading_at = level."lastReadingAt", last_raw_t = level."lastRawT",
      alarm = level.alarm, is_alarm_armed = level."isAlarmArmed"
    from json_to_recordset(${JSON.stringify(levels)}) as level(
      id uuid, "lastReadingAt" timestamptz, "lastRawT" numeric, alarm boolean, "isAlarmArmed" boolean)
    where ${tanks.id} = level.id
  `);
}

export function ingestReadings(
  { db, getNow }: ServerContext,
  companyId: string,
  readings: ReadingBatch['readings'],
): Promise<ReadingBatchResult> {
  return runTransaction(db, async (tx) => {
    const sensorIds = [...new Set(readings.map(({ sensorId }) => sensorId))];
    const lockedTanks = await lockTanks(tx, companyId, matchAny(tanks.sensorId, sensorIds));
    const batchesBySensorId = new Map<string | null, TankBatch>(
      lockedTanks.map((tank) => [tank.sensorId, { tank, readings: [] }]),
    );

    const now = getNow();
    const discardedItems: ReadingBatchResult['discardedItems'] = [];
    for (const [index, reading] of readings.entries()) {
      const batch = batchesBySensorId.get(reading.sensorId);
      const reason = batch ? getDiscardReason(reading, now) : 'unknown_sensor';
      if (reason) discardedItems.push({ index, reason });
      else batch?.readings.push({ at: reading.at, rawT: toTonnes(toKilograms(reading.rawT)) });
    }

    const batches = [...batchesBySensorId.values()]
      .filter((batch) => batch.readings.length > 0)
      .map((batch) => ({ ...batch, readings: mergeByTime(batch.readings) }));
    if (batches.length > 0) {
      await storeReadings(tx, batches);
      await advanceLevels(tx, batches, now);
      await publishTankChange(tx, companyId);
    }
    return { storedCount: readings.length - discardedItems.length, discardedItems };
  });
}
