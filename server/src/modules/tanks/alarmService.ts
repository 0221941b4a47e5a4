import type { Queryable } from '../../db/client.ts';
import type { TankRow } from '../../db/schema/tanks.ts';
import { notifyUsers } from '../notifications/notificationStore.ts';
import { requireProject } from '../sites/projectService.ts';
import { evaluateAlarm, getRemainingPct, getRemainingT } from './levelRules.ts';

async function notifyOperators(
  tx: Queryable,
  tank: TankRow,
  remainingT: number,
  now: Date,
): Promise<void> {
  const project = await requireProject(tx, tank.companyId, tank.projectId);
  const remainingPct = getRemainingPct(remainingT, tank.capacityT);
  await notifyUsers(
    tx,
    { group: 'tankOperators', companyId: tank.companyId },
    {
      type: 'tank_alarm',
      title: `Tank ${tank.code} is low`,
      body: `${remainingT.toFixed(1)} t left (${remainingPct}%) at ${project.name}.`,
      subjectId: tank.id,
      createdAt: now,
    },
  );
}

/**
 * Returns `tank` with its alarm state brought up to date, and notifies if the alarm fires.
 * The caller holds the tank's row lock, and saves the result in the same transaction.
 */
export async function applyAlarm(tx: Queryable, tank: TankRow, now: Date): Promise<TankRow> {
  if (tank.lastRawT === null) return { ...tank, alarm: false };
  const remainingT = getRemainingT(tank.lastRawT, tank);
  const { shouldNotify, ...alarmState } = evaluateAlarm(remainingT, tank);
  if (shouldNotify) await notifyOperators(tx, tank, remainingT, now);
  return { ...tank, ...alarmState };
}
