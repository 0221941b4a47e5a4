import { and, eq, exists } from 'drizzle-orm';
import type { ServerContext } from '../../context.ts';
import { getSingleRow, type Queryable } from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { tasks } from '../../db/schema/dispatch.ts';
import { users } from '../../db/schema/users.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { getLocalDate } from '../../lib/calendar.ts';
import type { CompanyActor } from '../auth/sessionService.ts';
import { getUnreadCount } from '../chat/readCursorService.ts';
import { findTasksNeedingVehicle, getTodayVolumes } from '../dispatch/tasks/taskListService.ts';
import { countTanks } from '../tanks/tankQueries.ts';
import type { Vehicle } from '../vehicles/schemas.ts';
import { findVehicles } from '../vehicles/vehicleQueries.ts';
import type { HomeSummary } from './schemas.ts';

function countVehicles(fleet: Vehicle[]): HomeSummary['vehicleCounts'] {
  const countMatches = (isMatch: (vehicle: Vehicle) => boolean): number =>
    fleet.filter(isMatch).length;
  return {
    onTrip: countMatches((vehicle) => vehicle.openTrip !== null),
    waiting: countMatches((vehicle) => vehicle.openTrip === null),
    online: countMatches(
      (vehicle) => vehicle.lastPosition !== null && vehicle.status !== 'offline',
    ),
    offline: countMatches((vehicle) => vehicle.status === 'offline'),
    expiring: countMatches((vehicle) => vehicle.isServiceExpiring),
  };
}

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

export async function getHomeSummary(
  { db, getNow }: ServerContext,
  { user, company }: CompanyActor,
): Promise<HomeSummary> {
  const now = getNow();
  const [volumes, tasksNeedingVehicle, fleet, tankCounts, unreadReplyCount, setup] =
    await Promise.all([
      getTodayVolumes(db, company, now),
      findTasksNeedingVehicle(db, company, now),
      findVehicles(db, company, now, { where: eq(vehicles.active, true) }),
      countTanks(db, company.id, now),
      getUnreadCount(db, { companyId: company.id, userId: user.id, isDesk: false }),
      getSetupProgress(db, company.id),
    ]);
  return {
    date: getLocalDate(now, company.timeZone),
    tasks: volumes,
    tasksNeedingVehicleCount: tasksNeedingVehicle.length,
    vehicleCounts: countVehicles(fleet),
    tankAlarmCount: tankCounts.alarm,
    unreadReplyCount,
    setup,
  };
}
