import { and, eq, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/client.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { getLocalDate } from '../../lib/calendar.ts';
import { getCompanyAudience, publishEvents } from '../../lib/events.ts';
import { requireFound } from '../../lib/refusal.ts';
import type { CompanyActor } from '../auth/sessionService.ts';
import { clearLivePosition } from '../../db/livePositions.ts';
import type { IngestLoader } from './ingestLoader.ts';
import type { IngestResult, LocationSharing, PhoneBatch } from './schemas.ts';
import { getPhoneDiscardReason } from './senderRules.ts';

export async function ingestPhoneBatch(
  { db }: ServerContext,
  ingestLoader: IngestLoader,
  { company, user }: CompanyActor,
  { vehicleId, positions }: PhoneBatch,
): Promise<IngestResult> {
  const isCompanyVehicle = and(eq(vehicles.id, vehicleId), eq(vehicles.companyId, company.id));
  requireFound(
    await db.select({ id: vehicles.id }).from(vehicles).where(isCompanyVehicle),
    'truck',
  );
  return ingestLoader.load({
    source: 'phone',
    companyId: company.id,
    driverId: user.id,
    vehicleId,
    fixes: positions,
  });
}

export async function getLocationSharing(
  { db, getNow }: ServerContext,
  { company, user }: CompanyActor,
): Promise<LocationSharing> {
  const [vehicle] = await db.select().from(vehicles).where(eq(vehicles.driverId, user.id));
  if (vehicle === undefined) return { vehicle: null, shouldReport: false };
  const today = getLocalDate(getNow(), company.timeZone);
  return {
    vehicle: { ...vehicle, isServiceExpired: vehicle.serviceExpiry < today },
    shouldReport: vehicle.active && getPhoneDiscardReason(vehicle, user.id) === null,
  };
}

/** Without this, the truck of a driver who refuses location would go offline and be unassignable. */
export function recordPermissionRefusal(
  { db, getNow }: ServerContext,
  { company, user }: CompanyActor,
): Promise<void> {
  return runTransaction(db, async (tx) => {
    const [vehicle] = await tx
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(and(eq(vehicles.driverId, user.id), isNull(vehicles.trackerId)))
      .for('no key update');
    if (vehicle === undefined) return;
    await clearLivePosition(tx, vehicle.id, getNow());
    await publishEvents(tx, {
      event: { topic: 'vehicles', id: vehicle.id },
      audiences: [getCompanyAudience(company.id, 'dispatch')],
    });
  });
}
