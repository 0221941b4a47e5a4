import { addMinutes } from 'date-fns';
import { getSingleRow, type Transaction } from '../../../src/db/client.ts';
import type { CompanyRow } from '../../../src/db/schema/companies.ts';
import {
  tasks,
  type StageAuthor,
  type TaskRow,
  type trips,
} from '../../../src/db/schema/dispatch.ts';
import type { PlantRow, ProjectRow } from '../../../src/db/schema/sites.ts';
import type { VehicleRow } from '../../../src/db/schema/vehicles.ts';
import { getDistanceM, type Coordinates } from '../../../src/lib/geometry.ts';
import { generateTaskCode } from '../../../src/modules/dispatch/tasks/taskService.ts';
import { STAGES, type Stage } from '../../../src/modules/dispatch/trips/stageRules.ts';

/** As the crow flies, through city traffic. */
const METERS_PER_MINUTE = 330;
const DISPATCHER: StageAuthor = { source: 'office', userName: 'Dan Reed' };
const GEOFENCE: StageAuthor = { source: 'geofence', userName: null };

export type CrewedVehicle = VehicleRow & { driverId: string; driverName: string };
export type NewTripRow = typeof trips.$inferInsert;
export type StageMinutes = Record<'assigned' | Stage, number>;

export interface SeedScope {
  tx: Transaction;
  company: CompanyRow;
  plants: PlantRow[];
  projects: ProjectRow[];
  fleet: CrewedVehicle[];
}

interface Pour {
  task: TaskRow;
  plant: PlantRow;
  site: Coordinates;
  travelMinutes: number;
}

type TaskValues = Omit<typeof tasks.$inferInsert, 'companyId' | 'code' | 'plantId' | 'projectId'>;

export async function insertPour(
  { tx, company }: SeedScope,
  plant: PlantRow,
  project: ProjectRow,
  values: TaskValues,
): Promise<Pour> {
  const code = await generateTaskCode(tx, company, values.requiredAt);
  const rows = await tx
    .insert(tasks)
    .values({ ...values, companyId: company.id, code, plantId: plant.id, projectId: project.id })
    .returning();
  const site = { lat: project.siteLat, lng: project.siteLng };
  return { task: getSingleRow(rows), plant, site, travelMinutes: getTravelMinutes(plant, site) };
}

export function getTravelMinutes(plant: Coordinates, site: Coordinates): number {
  return Math.round(getDistanceM(plant, site) / METERS_PER_MINUTE);
}

/** The minutes from the assignment to each stage. */
export function getStageMinutes(travelMinutes: number, siteWaitMinutes = 5): StageMinutes {
  const arrived = 10 + travelMinutes;
  const unloaded = arrived + siteWaitMinutes + 14;
  return {
    assigned: 0,
    loaded: 6,
    departed: 10,
    arrived,
    unloading: arrived + siteWaitMinutes,
    unloaded,
    returned: unloaded + travelMinutes,
  };
}

export function buildTrip(
  task: TaskRow,
  vehicle: CrewedVehicle,
  progress: { assignedAt: Date; status: keyof StageMinutes; stageMinutes: StageMinutes },
): NewTripRow {
  const { assignedAt, status, stageMinutes } = progress;
  const driver: StageAuthor = { source: 'driver', userName: vehicle.driverName };
  const trip: NewTripRow = {
    companyId: task.companyId,
    taskId: task.id,
    vehicleId: vehicle.id,
    driverId: vehicle.driverId,
    loadM3: vehicle.capacityM3,
    status,
    assignedAt,
    seenAt: status === 'assigned' ? null : assignedAt,
    stageAuthors: { assigned: DISPATCHER },
  };
  for (const stage of STAGES.filter((stage) => stageMinutes[stage] <= stageMinutes[status])) {
    const isAutomatic = vehicle.trackerId !== null && (stage === 'arrived' || stage === 'returned');
    trip[`${stage}At`] = addMinutes(assignedAt, stageMinutes[stage]);
    trip.stageAuthors = { ...trip.stageAuthors, [stage]: isAutomatic ? GEOFENCE : driver };
  }
  return trip;
}
