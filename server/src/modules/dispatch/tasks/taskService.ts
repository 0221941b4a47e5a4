import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import { getSingleRow, runTransaction, type Transaction } from '../../../db/client.ts';
import { taskCodeCounters, tasks, type TaskRow } from '../../../db/schema/dispatch.ts';
import { getLocalDate } from '../../../lib/calendar.ts';
import { createOnce, type Creation } from '../../../lib/idempotency.ts';
import { refuseByRule, type Refusal } from '../../../lib/refusal.ts';
import type { Company } from '../../auth/schemas.ts';
import type { CompanyActor } from '../../auth/sessionService.ts';
import { requirePlant } from '../../sites/plantService.ts';
import { requireProject } from '../../sites/projectService.ts';
import { publishTaskEvent, publishTripEvents } from '../events.ts';
import { lockOpenTrips, lockTask } from '../locks.ts';
import { notifyOfAssignment, saveCancellation, saveTrip } from '../trips/tripWrites.ts';
import type { NewTask, Task, TaskChanges, TaskCompletion } from './schemas.ts';
import { findTasks, getTask, getTripTotals } from './taskQueries.ts';
import {
  formatTaskCode,
  getStatusAfterOrderChange,
  getStatusAfterTripChange,
  getTaskCodePrefix,
  MIX_FIELDS,
} from './taskRules.ts';

export function refuseClosedTask({ code, status }: TaskRow): Refusal {
  return refuseByRule('task_closed', `Task ${code} is already ${status}.`);
}

export async function generateTaskCode(
  tx: Transaction,
  company: Pick<Company, 'id' | 'timeZone'>,
  requiredAt: Date,
): Promise<string> {
  const prefix = getTaskCodePrefix(getLocalDate(requiredAt, company.timeZone));
  const counters = await tx
    .insert(taskCodeCounters)
    .values({ companyId: company.id, prefix, lastNumber: 1 })
    .onConflictDoUpdate({
      target: [taskCodeCounters.companyId, taskCodeCounters.prefix],
      set: { lastNumber: sql`${taskCodeCounters.lastNumber} + 1` },
    })
    .returning();
  return formatTaskCode(prefix, getSingleRow(counters).lastNumber);
}

async function requireSites(
  tx: Transaction,
  companyId: string,
  { projectId, plantId }: TaskChanges,
): Promise<void> {
  if (projectId !== undefined) await requireProject(tx, companyId, projectId);
  if (plantId !== undefined) await requirePlant(tx, companyId, plantId);
}

async function saveTask(tx: Transaction, task: TaskRow, changes: Partial<TaskRow>): Promise<void> {
  await tx.update(tasks).set(changes).where(eq(tasks.id, task.id));
  await publishTaskEvent(tx, task);
}

/** The caller holds the task's lock. */
export async function refreshTaskStatus(tx: Transaction, task: TaskRow): Promise<void> {
  const status = getStatusAfterTripChange(task, await getTripTotals(tx, task.id));
  if (status !== task.status) await saveTask(tx, task, { status });
}

export function createTask(
  { db, getNow }: ServerContext,
  company: Company,
  newTask: NewTask,
): Promise<Creation<Task>> {
  const companyId = company.id;
  return createOnce(db, newTask.id, {
    find: async (tx, id) => (await findTasks(tx, companyId, { where: eq(tasks.id, id) }))[0],
    insert: async (tx, id) => {
      await requireSites(tx, companyId, newTask);
      const code = await generateTaskCode(tx, company, newTask.requiredAt);
      await tx.insert(tasks).values({ ...newTask, id, companyId, code, createdAt: getNow() });
      await publishTaskEvent(tx, { id, companyId });
    },
  });
}

function changeTask(
  { db }: ServerContext,
  { company }: CompanyActor,
  taskId: string,
  applyChange: (tx: Transaction, task: TaskRow) => Promise<void>,
): Promise<Task> {
  return runTransaction(db, async (tx) => {
    await applyChange(tx, await lockTask(tx, company.id, taskId));
    return getTask(tx, company.id, taskId);
  });
}

export function updateTask(
  context: ServerContext,
  actor: CompanyActor,
  taskId: string,
  changes: TaskChanges,
): Promise<Task> {
  return changeTask(context, actor, taskId, async (tx, task) => {
    await requireSites(tx, task.companyId, changes);
    if (task.status === 'cancelled') throw refuseClosedTask(task);
    const totals = await getTripTotals(tx, task.id);
    const changedMixField = MIX_FIELDS.find(
      (field) => (changes[field] ?? task[field]) !== task[field],
    );
    if (changedMixField !== undefined && totals.producedM3 > 0) {
      const userMessage = 'Grade, project and plant can’t change once a truck is loaded.';
      throw refuseByRule('task_in_production', userMessage, changedMixField);
    }
    const status = getStatusAfterOrderChange(task, changes.orderedM3 ?? task.orderedM3, totals);
    await saveTask(tx, task, { ...changes, status });

    const openTrips = await lockOpenTrips(tx, task);
    if (changedMixField !== undefined) {
      for (const trip of openTrips) {
        await saveTrip(tx, trip, { seenAt: null });
        await notifyOfAssignment(tx, trip.id, { actor, now: context.getNow() }, 'Trip changed');
      }
    }
    // Drivers receive trip events only, and their screen shows the task's fields.
    await publishTripEvents(tx, openTrips);
  });
}

export function completeTask(
  context: ServerContext,
  actor: CompanyActor,
  taskId: string,
  { cancelNotLoadedTrips = false }: TaskCompletion,
): Promise<Task> {
  return changeTask(context, actor, taskId, async (tx, task) => {
    if (task.status === 'cancelled') throw refuseClosedTask(task);
    await saveTask(tx, task, { status: 'completed' });
    if (!cancelNotLoadedTrips) return;
    const cancellation = { actor, reason: 'The task was completed', now: context.getNow() };
    for (const trip of await lockOpenTrips(tx, task)) {
      if (trip.status === 'assigned') await saveCancellation(tx, trip, cancellation);
    }
  });
}

export function cancelTask(
  context: ServerContext,
  actor: CompanyActor,
  taskId: string,
): Promise<Task> {
  return changeTask(context, actor, taskId, async (tx, task) => {
    if (task.status === 'completed') throw refuseClosedTask(task);
    const openTrips = await lockOpenTrips(tx, task);
    if ((await getTripTotals(tx, task.id)).arrivedTripCount > 0) {
      throw refuseByRule(
        'trip_arrived',
        'A truck has already reached the site, so this task can’t be cancelled. Complete it instead.',
      );
    }
    await saveTask(tx, task, { status: 'cancelled' });
    const cancellation = { actor, reason: 'The task was cancelled', now: context.getNow() };
    for (const trip of openTrips) await saveCancellation(tx, trip, cancellation);
  });
}
