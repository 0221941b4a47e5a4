import { and, eq, inArray } from 'drizzle-orm';
import { getSingleRow, type Transaction } from '../../db/client.ts';
import {
  IS_OPEN_TRIP,
  TASK_COLUMNS,
  tasks,
  trips,
  type TaskRow,
  type TripRow,
} from '../../db/schema/dispatch.ts';
import { vehicles, type VehicleRow } from '../../db/schema/vehicles.ts';
import { requireFound } from '../../lib/refusal.ts';
import type { CompanyActor } from '../auth/sessionService.ts';
import { isTripVisibleTo } from './trips/tripQueries.ts';

// The lock order is task, then vehicles by id. The task's lock protects its volume sums; the
// vehicle's protects its trip rows, and is the only one that position ingest takes.

export interface LockedTrip {
  task: TaskRow;
  vehicle: VehicleRow;
  trip: TripRow;
}

export async function lockTask(
  tx: Transaction,
  companyId: string,
  taskId: string,
): Promise<TaskRow> {
  const rows = await tx
    .select(TASK_COLUMNS)
    .from(tasks)
    .where(and(eq(tasks.id, taskId), eq(tasks.companyId, companyId)))
    .for('no key update');
  return requireFound(rows, 'task');
}

export function lockVehicles(
  tx: Transaction,
  companyId: string,
  vehicleIds: string[],
): Promise<VehicleRow[]> {
  return tx
    .select()
    .from(vehicles)
    .where(and(inArray(vehicles.id, vehicleIds), eq(vehicles.companyId, companyId)))
    .orderBy(vehicles.id)
    .for('no key update');
}

export async function lockTrip(
  tx: Transaction,
  actor: CompanyActor,
  tripId: string,
): Promise<LockedTrip> {
  const readTrip = (): Promise<TripRow[]> =>
    tx
      .select()
      .from(trips)
      .where(and(eq(trips.id, tripId), isTripVisibleTo(actor)));
  const { companyId, taskId, vehicleId } = requireFound(await readTrip(), 'trip');
  const task = await lockTask(tx, companyId, taskId);
  const vehicle = getSingleRow(await lockVehicles(tx, companyId, [vehicleId]));
  // The first read preceded the locks, so its status may be stale.
  return { task, vehicle, trip: getSingleRow(await readTrip()) };
}

/** The caller holds the task's lock. */
export async function lockOpenTrips(tx: Transaction, task: TaskRow): Promise<TripRow[]> {
  const readTrips = (): Promise<TripRow[]> =>
    tx
      .select()
      .from(trips)
      .where(and(eq(trips.taskId, task.id), IS_OPEN_TRIP));
  const vehicleIds = (await readTrips()).map((trip) => trip.vehicleId);
  await lockVehicles(tx, task.companyId, vehicleIds);
  return readTrips();
}
