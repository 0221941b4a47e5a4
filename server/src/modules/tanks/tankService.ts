import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Queryable } from '../../db/client.ts';
import { translateConstraintErrors } from '../../db/errors.ts';
import { tanks, type TankRow } from '../../db/schema/tanks.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { refuseByRule } from '../../lib/refusal.ts';
import { requireProject } from '../sites/projectService.ts';
import { applyAlarm } from './alarmService.ts';
import type { NewTank, Tank, TankChanges } from './schemas.ts';
import { findTanks, getTank, lockTank } from './tankQueries.ts';

const translateDuplicates = translateConstraintErrors({
  tanks_code_key: () => refuseByRule('code_taken', 'Another tank has this code.', 'code'),
  tanks_sensor_key: () =>
    refuseByRule('sensor_taken', 'Another tank uses this sensor.', 'sensorId'),
});

export function publishTankChange(tx: Queryable, companyId: string): Promise<void> {
  return publishEvents(tx, {
    event: { topic: 'tanks' },
    audiences: [getCompanyAudience(companyId, 'view_tanks')],
  });
}

/** Saves a locked tank whose level or threshold may have changed. */
export async function saveTank(tx: Queryable, changedTank: TankRow, now: Date): Promise<void> {
  const { id, companyId, ...values } = await applyAlarm(tx, changedTank, now);
  await tx.update(tanks).set(values).where(eq(tanks.id, id)).catch(translateDuplicates);
  await publishTankChange(tx, companyId);
}

export function createTank(
  { db, getNow }: ServerContext,
  companyId: string,
  newTank: NewTank,
): Promise<Creation<Tank>> {
  return createOnce(db, newTank.id, {
    find: async (tx, id) =>
      (await findTanks(tx, companyId, getNow(), { where: eq(tanks.id, id) }))[0],
    insert: async (tx, id) => {
      await requireProject(tx, companyId, newTank.projectId);
      await tx
        .insert(tanks)
        .values({ ...newTank, id, companyId })
        .catch(translateDuplicates);
      await publishTankChange(tx, companyId);
    },
  });
}

/** The offset and the last reading describe the previous sensor, so neither carries over. */
function resetSensorState(tank: TankRow): TankRow {
  return {
    ...tank,
    sensorRevision: tank.sensorRevision + 1,
    offsetT: 0,
    lastReadingAt: null,
    lastRawT: null,
  };
}

export function updateTank(
  { db, getNow }: ServerContext,
  companyId: string,
  tankId: string,
  changes: TankChanges,
): Promise<Tank> {
  return runTransaction(db, async (tx) => {
    const tank = await lockTank(tx, companyId, tankId);
    const changedTank = { ...tank, ...changes };
    await requireProject(tx, companyId, changedTank.projectId);
    const hasNewSensor = changedTank.sensorId !== tank.sensorId;
    const now = getNow();
    await saveTank(tx, hasNewSensor ? resetSensorState(changedTank) : changedTank, now);
    return getTank(tx, companyId, tankId, now);
  });
}
