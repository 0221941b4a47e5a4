import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/client.ts';
import { tankCalibrations, tankRefills, type TankRow } from '../../db/schema/tanks.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { refuseByRule, refuseInput, requireFound } from '../../lib/refusal.ts';
import type { CompanyActor } from '../auth/sessionService.ts';
import { calibrationHistory, refillHistory, type TankHistory } from './historyQueries.ts';
import { getOffsetT } from './levelRules.ts';
import type { Calibration, NewCalibration, NewRefill, Refill } from './schemas.ts';
import { lockTank } from './tankQueries.ts';
import { publishTankChange, saveTank } from './tankService.ts';

function requireWithinCapacity(field: string, tonnes: number, tank: TankRow): void {
  if (tonnes > tank.capacityT)
    throw refuseInput(field, `This tank holds at most ${tank.capacityT} t.`);
}

async function findEntry<Entry>(
  tx: Transaction,
  { table, find }: TankHistory<Entry>,
  tank: TankRow,
  entryId: string,
): Promise<Entry | undefined> {
  const [entry] = await find(tx, and(eq(table.tankId, tank.id), eq(table.id, entryId)), 1);
  return entry;
}

/** Leaves the level as it is: only the sensor changes that. */
export function recordRefill(
  { db, getNow }: ServerContext,
  { company, user }: CompanyActor,
  tankId: string,
  { id: clientId, addedT }: NewRefill,
): Promise<Creation<Refill>> {
  return createOnce(db, clientId, {
    find: async (tx, id) =>
      findEntry(tx, refillHistory, await lockTank(tx, company.id, tankId), id),
    insert: async (tx, id) => {
      requireWithinCapacity('addedT', addedT, await lockTank(tx, company.id, tankId));
      await tx.insert(tankRefills).values({ id, tankId, at: getNow(), addedT, userId: user.id });
      await publishTankChange(tx, company.id);
    },
  });
}

export function deleteRefill(
  { db }: ServerContext,
  companyId: string,
  tankId: string,
  refillId: string,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    await lockTank(tx, companyId, tankId);
    const deletedRows = await tx
      .delete(tankRefills)
      .where(and(eq(tankRefills.tankId, tankId), eq(tankRefills.id, refillId)))
      .returning();
    requireFound(deletedRows, 'refill');
    await publishTankChange(tx, companyId);
  });
}

export function calibrateTank(
  { db, getNow }: ServerContext,
  { company, user }: CompanyActor,
  tankId: string,
  { id: clientId, actualT }: NewCalibration,
): Promise<Creation<Calibration>> {
  return createOnce(db, clientId, {
    find: async (tx, id) =>
      findEntry(tx, calibrationHistory, await lockTank(tx, company.id, tankId), id),
    insert: async (tx, id) => {
      const tank = await lockTank(tx, company.id, tankId);
      requireWithinCapacity('actualT', actualT, tank);
      const { lastRawT: rawT, sensorRevision } = tank;
      if (rawT === null) {
        throw refuseByRule(
          'no_reading',
          'This tank’s sensor hasn’t reported yet, so there is nothing to calibrate.',
        );
      }
      const at = getNow();
      const newOffsetT = getOffsetT(actualT, rawT);
      await tx
        .insert(tankCalibrations)
        .values({ id, tankId, at, sensorRevision, rawT, actualT, newOffsetT, userId: user.id });
      await saveTank(tx, { ...tank, offsetT: newOffsetT }, at);
    },
  });
}
