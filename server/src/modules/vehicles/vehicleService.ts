import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction, type Transaction } from '../../db/client.ts';
import { translateConstraintErrors } from '../../db/errors.ts';
import { IS_OPEN_TRIP, trips } from '../../db/schema/dispatch.ts';
import { vehicles, type VehicleRow } from '../../db/schema/vehicles.ts';
import { lockCompany } from '../../db/statements.ts';
import { addCalendarDays, getLocalDate } from '../../lib/calendar.ts';
import { getCompanyAudience, getUserAudience, publishEvents } from '../../lib/events.ts';
import { createOnce, type Creation } from '../../lib/idempotency.ts';
import { refuseByRule, requireFound } from '../../lib/refusal.ts';
import type { Company } from '../auth/schemas.ts';
import { requirePlant } from '../sites/plantService.ts';
import { checkForOpenTrip, unassignDriver } from '../users/driverService.ts';
import { getCompanyScope, requireUser } from '../users/userQueries.ts';
import { clearLivePosition } from '../../db/livePositions.ts';
import type { NewVehicle, Vehicle, VehicleChanges } from './schemas.ts';
import { findVehicles, requireVehicle } from './vehicleQueries.ts';
import { INITIAL_SERVICE_DAYS, isPositionSourceChanged } from './vehicleRules.ts';

const translateVehicleConflicts = translateConstraintErrors({
  vehicles_plate_key: () =>
    refuseByRule('plate_taken', 'Another of your trucks has this plate.', 'plate'),
  vehicles_tracker_key: () =>
    refuseByRule(
      'tracker_taken',
      'This tracker is on another of your trucks. Remove it there first.',
      'trackerId',
    ),
});

export function createVehicle(
  { db, getNow }: ServerContext,
  company: Company,
  vehicle: NewVehicle,
): Promise<Creation<Vehicle>> {
  const now = getNow();
  return createOnce(db, vehicle.id, {
    find: async (tx, id) =>
      (await findVehicles(tx, company, now, { where: eq(vehicles.id, id) }))[0],
    insert: async (tx, id) => {
      await lockCompany(tx, company.id);
      await requirePlant(tx, company.id, vehicle.plantId);
      if (vehicle.driverId) await releaseDriver(tx, company.id, vehicle.driverId, now);
      const serviceExpiry = addCalendarDays(
        getLocalDate(now, company.timeZone),
        INITIAL_SERVICE_DAYS,
      );
      await tx
        .insert(vehicles)
        .values({ ...vehicle, id, companyId: company.id, serviceExpiry, waitingSince: now })
        .catch(translateVehicleConflicts);
      await publishVehicleChange(tx, company.id, [vehicle.driverId]);
    },
  });
}

export function updateVehicle(
  { db, getNow }: ServerContext,
  company: Company,
  vehicleId: string,
  changes: VehicleChanges,
): Promise<Vehicle> {
  const now = getNow();
  return runTransaction(db, async (tx) => {
    await lockCompany(tx, company.id);
    const current = await lockAffectedVehicles(tx, company.id, vehicleId, changes.driverId);
    const updated = { ...current, ...changes };

    await requirePlant(tx, company.id, updated.plantId);
    await checkOpenTripAllows(tx, current, updated);
    if (updated.driverId !== null && updated.driverId !== current.driverId) {
      await releaseDriver(tx, company.id, updated.driverId, now);
    }
    const isJoiningQueue =
      updated.plantId !== current.plantId || (updated.active && !current.active);
    await tx
      .update(vehicles)
      .set({ ...changes, waitingSince: isJoiningQueue ? now : current.waitingSince })
      .where(eq(vehicles.id, vehicleId))
      .catch(translateVehicleConflicts);
    if (isPositionSourceChanged(current, updated)) await clearLivePosition(tx, vehicleId, now);

    await publishVehicleChange(tx, company.id, [current.driverId, updated.driverId]);
    return requireVehicle(tx, company, now, vehicleId);
  });
}

/** For a caller that holds the vehicle's row lock and has just cancelled its open trip. */
export async function takeVehicleOutOfService(
  tx: Transaction,
  companyId: string,
  vehicleId: string,
): Promise<void> {
  const [vehicle] = await tx
    .update(vehicles)
    .set({ active: false })
    .where(eq(vehicles.id, vehicleId))
    .returning();
  await publishVehicleChange(tx, companyId, [vehicle?.driverId]);
}

/** Locks the vehicle and its new driver's present one in id order, and returns the former. */
async function lockAffectedVehicles(
  tx: Transaction,
  companyId: string,
  vehicleId: string,
  driverId: string | null | undefined,
): Promise<VehicleRow> {
  const isAffected = or(
    eq(vehicles.id, vehicleId),
    driverId ? eq(vehicles.driverId, driverId) : undefined,
  );
  const rows = await tx
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.companyId, companyId), isAffected))
    .orderBy(vehicles.id)
    .for('update');
  return requireFound(
    rows.filter(({ id }) => id === vehicleId),
    'truck',
  );
}

async function checkOpenTripAllows(
  tx: Transaction,
  current: VehicleRow,
  updated: VehicleRow,
): Promise<void> {
  const [trip] = await tx
    .select({ loadM3: trips.loadM3 })
    .from(trips)
    .where(and(eq(trips.vehicleId, current.id), IS_OPEN_TRIP));
  if (trip === undefined) return;

  const message = `${current.plate} is on a trip. Finish or cancel it first.`;
  if (!updated.active) throw refuseByRule('vehicle_on_trip', message);
  if (updated.driverId !== current.driverId)
    throw refuseByRule('vehicle_on_trip', message, 'driverId');
  if (updated.capacityM3 < trip.loadM3) {
    throw refuseByRule(
      'capacity_below_load',
      `${current.plate} is on a trip with ${trip.loadM3} m³. Its capacity can’t be less than that.`,
      'capacityM3',
    );
  }
}

/** Checks that the driver can be given a vehicle, and takes them off their present one. */
async function releaseDriver(
  tx: Transaction,
  companyId: string,
  driverId: string,
  now: Date,
): Promise<void> {
  const driver = await requireUser(tx, getCompanyScope(companyId, 'driver'), driverId);
  if (!driver.active) {
    const message = `${driver.name} is deactivated. Reactivate them or pick another driver.`;
    throw refuseByRule('driver_inactive', message, 'driverId');
  }
  if (await checkForOpenTrip(tx, driverId)) {
    const message = `${driver.name} is on a trip with another truck. Wait until it ends or pick another driver.`;
    throw refuseByRule('driver_on_trip', message, 'driverId');
  }
  await unassignDriver(tx, driverId, now);
}

function publishVehicleChange(
  tx: Transaction,
  companyId: string,
  driverIds: (string | null | undefined)[],
): Promise<void> {
  const officeAudience = getCompanyAudience(companyId, 'dispatch');
  const driverAudiences = driverIds.flatMap((id) => (id ? [getUserAudience(id)] : []));
  return publishEvents(
    tx,
    { event: { topic: 'vehicles' }, audiences: [officeAudience, ...driverAudiences] },
    { event: { topic: 'users' }, audiences: [officeAudience] },
  );
}
