import { addMinutes, differenceInSeconds, roundToNearestMinutes } from 'date-fns';
import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.ts';
import { getSingleRow } from '../../src/db/client.ts';
import { companies } from '../../src/db/schema/companies.ts';
import { tasks } from '../../src/db/schema/dispatch.ts';
import { users } from '../../src/db/schema/users.ts';
import { getPermissions } from '../../src/modules/auth/permissionRules.ts';
import type { CompanyActor } from '../../src/modules/auth/sessionService.ts';
import { getBoard } from '../../src/modules/dispatch/board/boardService.ts';
import { createTask } from '../../src/modules/dispatch/tasks/taskService.ts';
import { getNextStage } from '../../src/modules/dispatch/trips/stageRules.ts';
import { recordStage } from '../../src/modules/dispatch/trips/stageService.ts';
import { assignTrip, markTripSeen } from '../../src/modules/dispatch/trips/tripService.ts';
import { getDefaultLoad } from '../../src/modules/dispatch/volumeRules.ts';
import { SAMPLE_COMPANY_ID } from '../seed/sampleCompany.ts';
import type { SimulatedVehicle } from './simulatedFleet.ts';
import { getSchedule, type SimulatedTrip } from './vehicleMotion.ts';

export const DISPATCHER_NAME = 'Simulator';
const TEST_DRIVER_USERNAME = 'ken.ito';
const SEEN_DELAY_SECONDS = 15;
const MIN_WAITING_VEHICLE_COUNT = 3;
const MIN_OPEN_TASK_COUNT = 3;

async function loadActor({ db }: ServerContext, isUser: SQL): Promise<CompanyActor> {
  const row = getSingleRow(
    await db
      .select({ user: users, company: companies })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .where(and(eq(companies.id, SAMPLE_COMPANY_ID), isUser))
      .limit(1),
  );
  return { ...row, sessionId: '', permissions: getPermissions(row.user) };
}

/** Records the trip's next stage once it is due. The tracker's fixes usually set Arrived and Returned first. */
export async function actAsDriver(context: ServerContext, trip: SimulatedTrip): Promise<void> {
  const { id, driverId, status, assignedAt, seenAt } = trip.row;
  const nextStage = getNextStage(status);
  if (nextStage === null) return;
  const driver = await loadActor(context, eq(users.id, driverId));
  if (driver.user.username === TEST_DRIVER_USERNAME) return;

  const now = context.getNow();
  const dueAt = getSchedule(trip)[nextStage];
  if (dueAt <= now) await recordStage(context, driver, id, { status: nextStage, at: dueAt });
  else if (seenAt === null && differenceInSeconds(now, assignedAt) >= SEEN_DELAY_SECONDS) {
    await markTripSeen(context, driver, id);
  }
}

/** Orders a random earlier pour again. */
async function reorderPour(context: ServerContext, { company }: CompanyActor): Promise<string> {
  const isCompleted = and(eq(tasks.companyId, company.id), eq(tasks.status, 'completed'));
  const earlierTasks = await context.db.select().from(tasks).where(isCompleted).limit(100);
  const { projectId, plantId, grade, pourPart, orderedM3, slumpMm } = getSingleRow(
    earlierTasks.slice(Math.floor(Math.random() * earlierTasks.length)),
  );
  const requiredAt = roundToNearestMinutes(addMinutes(context.getNow(), 60), { nearestTo: 15 });
  const newTask = { projectId, plantId, grade, pourPart, orderedM3, slumpMm, requiredAt };
  return (await createTask(context, company, newTask)).entity.id;
}

/**
 * Keeps trucks moving, and leaves trucks waiting and tasks open for the user. It sends trucks only
 * to `ownTaskIds`, so that a task the user creates is theirs to dispatch.
 */
export async function actAsDispatcher(
  context: ServerContext,
  fleet: SimulatedVehicle[],
  ownTaskIds: Set<string>,
): Promise<void> {
  const manager = await loadActor(context, eq(users.role, 'manager'));
  const dispatcher = { ...manager, user: { ...manager.user, name: DISPATCHER_NAME } };
  const board = await getBoard(context, dispatcher);

  const ownTasks = board.tasks.filter((task) => ownTaskIds.has(task.id));
  if (ownTasks.length < MIN_OPEN_TASK_COUNT) ownTaskIds.add(await reorderPour(context, dispatcher));

  const waitingVehicles = board.vehicles.filter(
    (vehicle) => vehicle.unavailableReason === null && fleet.some(({ id }) => id === vehicle.id),
  );
  if (waitingVehicles.length <= MIN_WAITING_VEHICLE_COUNT) return;
  for (const task of ownTasks) {
    const vehicle = waitingVehicles.find(({ plantId }) => plantId === task.plantId);
    if (vehicle === undefined) continue;
    const loadM3 = getDefaultLoad(vehicle.capacityM3, task.toSendM3);
    await assignTrip(context, dispatcher, { taskId: task.id, vehicleId: vehicle.id, loadM3 });
    return;
  }
}
