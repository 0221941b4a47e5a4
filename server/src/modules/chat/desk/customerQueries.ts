import { and, count, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../db/client.ts';
import { serviceMessages } from '../../../db/schema/chat.ts';
import { companies } from '../../../db/schema/companies.ts';
import { topUpOrders } from '../../../db/schema/topups.ts';
import { users } from '../../../db/schema/users.ts';
import { vehicles } from '../../../db/schema/vehicles.ts';
import { buildNamePage, getNameOrder, isAfterNameCursor } from '../../../lib/nameOrder.ts';
import type { Page } from '../../../lib/pagination.ts';
import { requireFound } from '../../../lib/refusal.ts';
import { matchText } from '../../../lib/search.ts';
import { getCompanyScope } from '../../users/userQueries.ts';
import { findActiveVehicles } from '../../vehicles/vehicleQueries.ts';
import { IS_SUBMITTED_TOP_UP } from './inboxQueries.ts';
import type { Customer, CustomerSummary, DeskListQuery, Rating } from './schemas.ts';

const RECENT_RATING_COUNT = 5;

async function findRecentRatings(
  db: Database,
  companyIds: string[],
): Promise<(Rating & { companyId: string })[]> {
  const recentRatings = db
    .select({ id: serviceMessages.id })
    .from(serviceMessages)
    .where(and(eq(serviceMessages.companyId, companies.id), eq(serviceMessages.kind, 'rating')))
    .orderBy(desc(serviceMessages.sequence))
    .limit(RECENT_RATING_COUNT)
    .as('recent_ratings');
  return db
    .select({
      companyId: companies.id,
      id: serviceMessages.id,
      rating: sql<number>`${serviceMessages.rating}`,
      comment: serviceMessages.text,
      userName: users.name,
      at: serviceMessages.at,
    })
    .from(companies)
    .crossJoinLateral(recentRatings)
    .innerJoin(serviceMessages, eq(serviceMessages.id, recentRatings.id))
    .innerJoin(users, eq(users.id, serviceMessages.userId))
    .where(inArray(companies.id, companyIds))
    .orderBy(desc(serviceMessages.sequence));
}

async function countActiveVehicles(
  db: Database,
  companyIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .select({ companyId: vehicles.companyId, vehicleCount: count() })
    .from(vehicles)
    .where(and(inArray(vehicles.companyId, companyIds), eq(vehicles.active, true)))
    .groupBy(vehicles.companyId);
  return new Map(rows.map(({ companyId, vehicleCount }) => [companyId, vehicleCount]));
}

async function findCustomers(
  db: Database,
  where: SQL | undefined,
  limit: number,
): Promise<Customer[]> {
  const rows = await db
    .select()
    .from(companies)
    .where(where)
    .orderBy(getNameOrder(companies))
    .limit(limit);
  const companyIds = rows.map(({ id }) => id);
  const [vehicleCounts, ratings] = await Promise.all([
    countActiveVehicles(db, companyIds),
    findRecentRatings(db, companyIds),
  ]);
  return rows.map((row) => ({
    ...row,
    vehicleCount: vehicleCounts.get(row.id) ?? 0,
    recentRatings: ratings.filter(({ companyId }) => companyId === row.id),
  }));
}

export async function listCustomers(
  db: Database,
  { search, limit, cursor }: DeskListQuery,
): Promise<Page<Customer>> {
  const isListed = and(matchText(search, [companies.name]), isAfterNameCursor(companies, cursor));
  return buildNamePage(await findCustomers(db, isListed, limit + 1), limit);
}

/** Counts and contacts only: the desk sees nothing else of a company's operations. */
export async function getCustomerSummary(
  { db, getNow }: ServerContext,
  companyId: string,
): Promise<CustomerSummary> {
  const customer = requireFound(
    await findCustomers(db, eq(companies.id, companyId), 1),
    'customer',
  );
  const [fleet, submittedTopUpCount, managers] = await Promise.all([
    findActiveVehicles(db, customer, getNow()),
    db.$count(topUpOrders, and(eq(topUpOrders.companyId, companyId), IS_SUBMITTED_TOP_UP)),
    db
      .select()
      .from(users)
      .where(and(getCompanyScope(companyId, 'manager'), eq(users.active, true)))
      .orderBy(getNameOrder(users)),
  ]);
  return {
    ...customer,
    offlineVehicleCount: fleet.filter(({ status }) => status === 'offline').length,
    expiredVehicleCount: fleet.filter(({ serviceDaysLeft }) => serviceDaysLeft < 0).length,
    submittedTopUpCount,
    managers,
  };
}
