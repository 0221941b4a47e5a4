import { and, eq, exists, isNull } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { tasks, trips } from '../../db/schema/dispatch.ts';
import { users } from '../../db/schema/users.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { getLocalDate } from '../../lib/calendar.ts';
import type { Company } from '../auth/schemas.ts';
import type { CompanyActor } from '../auth/sessionService.ts';
import { getUnreadCount } from '../chat/readCursorService.ts';
import { countTasksNeedingVehicle, getTodayVolumes } from '../dispatch/tasks/workloadService.ts';
import { countTanks } from '../tanks/tankQueries.ts';
import { countVehicles } from '../vehicles/vehicleListQueries.ts';
import type { HomeSummary } from './schemas.ts';

async function getSetupProgress(db: Queryable, companyId: string): Promise<HomeSummary['setup']> {
  const isCompanyDriver = and(eq(users.companyId, companyId), eq(users.role, 'driver'));
  const rows = await db
    .select({
      hasDriver: exists(db.select().from(users).where(isCompanyDriver)).mapWith(Boolean),
      hasVehicle: exists(
        db.select().from(vehicles).where(eq(vehicles.companyId, companyId)),
      ).mapWith(Boolean),
      hasTask: exists(db.select().from(tasks).where(eq(tasks.companyId, companyId))).mapWith(
        Boolean,
      ),
    })
    .from(companies)
    .where(eq(companies.id, companyId));
  return getSingleRow(rows);
}

async function getVehicleCounts(
  db: Queryable,
  company: Company,
  now: Date,
): Promise<HomeSummary['vehicleCounts']> {
  const [fleet, waiting] = await Promise.all([
    countVehicles(db, company, now),
    countVehicles(db, company, now, isNull(trips.id)),
  ]);
  return {
    onTrip: fleet.on_trip,
    waiting: waiting.active,
    waitingOffline: waiting.offline,
    online: fleet.located - fleet.offline,
    offline: fleet.offline,
    unlocated: fleet.active - fleet.located,
    expiring: fleet.expiring,
  };
}

export async function getHomeSummary(
  { db, getNow }: ServerContext,
  { user, company }: CompanyActor,
): Promise<HomeSummary> {
  const now = getNow();
  const [volumes, tasksNeedingVehicleCount, vehicleCounts, tankCounts, unreadReplyCount, setup] =
    await Promise.all([
      getTodayVolumes(db, company, now),
      countTasksNeedingVehicle(db, company, now),
      getVehicleCounts(db, company, now),
      countTanks(db, company.id, now),
      getUnreadCount(db, { companyId: company.id, userId: user.id, isDesk: false }),
      getSetupProgress(db, company.id),
    ]);
  return {
    date: getLocalDate(now, company.timeZone),
    tasks: volumes,
    tasksNeedingVehicleCount,
    vehicleCounts,
    tankAlarmCount: tankCounts.alarm,
    unreadReplyCount,
    setup,
  };
}
