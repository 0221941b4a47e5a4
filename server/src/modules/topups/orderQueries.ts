import { and, asc, count, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Queryable } from '../../db/client.ts';
import { companies } from '../../db/schema/companies.ts';
import { ORDER_COLUMNS, topUpOrders } from '../../db/schema/topups.ts';
import { users } from '../../db/schema/users.ts';
import { vehicles } from '../../db/schema/vehicles.ts';
import { getLocalDate } from '../../lib/calendar.ts';
import { buildPage, decodeCursor, type Page } from '../../lib/pagination.ts';
import { refuseUnknown, requireFound } from '../../lib/refusal.ts';
import { idSchema, instantSchema } from '../../lib/schemas.ts';
import { matchReferences, matchSearchColumns, matchText } from '../../lib/search.ts';
import type { Actor } from '../auth/sessionService.ts';
import { getPricing } from './pricingService.ts';
import type { TopUpCounts, TopUpFilter, TopUpOrder, TopUpQuery } from './schemas.ts';
import { getExtendedExpiry, getOrderHistory } from './topUpRules.ts';

const creators = alias(users, 'creators');
const deciders = alias(users, 'deciders');
const sortKeySchema = z.tuple([instantSchema, idSchema]);

interface OrderSelection {
  where: SQL | undefined;
  limit?: number;
  isOldestFirst?: boolean;
}

/** The desk sees the orders of every company. */
function matchVisibleOrders({ company }: Actor): SQL | undefined {
  return company === null ? undefined : eq(topUpOrders.companyId, company.id);
}

async function matchSearch(db: Queryable, search: string | undefined): Promise<SQL | undefined> {
  if (!search) return undefined;
  const [matchingVehicles, matchingCompanies] = await Promise.all([
    db
      .select({ id: vehicles.id })
      .from(vehicles)
      .where(matchText(search, [vehicles.plate])),
    db
      .select({ id: companies.id })
      .from(companies)
      .where(matchText(search, [companies.name])),
  ]);
  return or(
    matchSearchColumns(search, topUpOrders),
    matchReferences(topUpOrders.vehicleId, matchingVehicles),
    matchReferences(topUpOrders.companyId, matchingCompanies),
  );
}

async function matchFilter(
  db: Queryable,
  actor: Actor,
  { companyId, search }: TopUpFilter,
): Promise<SQL | undefined> {
  if (companyId && actor.company && companyId !== actor.company.id) throw refuseUnknown('customer');
  return and(
    matchVisibleOrders(actor),
    companyId ? eq(topUpOrders.companyId, companyId) : undefined,
    await matchSearch(db, search),
  );
}

async function findOrders(
  db: Queryable,
  now: Date,
  { where, limit = 1, isOldestFirst = false }: OrderSelection,
): Promise<TopUpOrder[]> {
  const sortBy = isOldestFirst ? asc : desc;
  const rows = await db
    .select({
      order: ORDER_COLUMNS,
      companyName: companies.name,
      timeZone: companies.timeZone,
      plate: vehicles.plate,
      serviceExpiry: vehicles.serviceExpiry,
      createdByName: creators.name,
      decidedByName: deciders.name,
    })
    .from(topUpOrders)
    .innerJoin(companies, eq(companies.id, topUpOrders.companyId))
    .innerJoin(vehicles, eq(vehicles.id, topUpOrders.vehicleId))
    .innerJoin(creators, eq(creators.id, topUpOrders.createdById))
    .leftJoin(deciders, eq(deciders.id, topUpOrders.decidedById))
    .where(where)
    .orderBy(sortBy(topUpOrders.createdAt), sortBy(topUpOrders.id))
    .limit(limit);
  const { paymentInstructions } = await getPricing(db);

  return rows.map(({ order, ...joined }) => ({
    ...order,
    companyName: joined.companyName,
    plate: joined.plate,
    paymentInstructions,
    newExpiry:
      order.status === 'submitted'
        ? getExtendedExpiry(joined.serviceExpiry, getLocalDate(now, joined.timeZone), order.months)
        : order.appliedExpiry,
    history: getOrderHistory(order, joined.createdByName, joined.decidedByName),
  }));
}

export async function findOrder(
  db: Queryable,
  actor: Actor,
  id: string,
  now: Date,
): Promise<TopUpOrder | undefined> {
  const where = and(eq(topUpOrders.id, id), matchVisibleOrders(actor));
  return (await findOrders(db, now, { where }))[0];
}

export async function getOrder(
  db: Queryable,
  actor: Actor,
  id: string,
  now: Date,
): Promise<TopUpOrder> {
  const order = await findOrder(db, actor, id, now);
  if (order === undefined) throw refuseUnknown('top-up order');
  return order;
}

export async function getServiceExpiry(
  db: Queryable,
  companyId: string,
  vehicleId: string,
): Promise<string> {
  const rows = await db
    .select({ serviceExpiry: vehicles.serviceExpiry })
    .from(vehicles)
    .where(and(eq(vehicles.id, vehicleId), eq(vehicles.companyId, companyId)));
  return requireFound(rows, 'truck').serviceExpiry;
}

/** Newest first, except the submitted orders, which are a first-in, first-out queue. */
export async function listOrders(
  { db, getNow }: ServerContext,
  actor: Actor,
  { vehicleId, status, limit, cursor, ...filter }: TopUpQuery,
): Promise<Page<TopUpOrder>> {
  if (vehicleId && actor.company) {
    // Refuses another company's vehicle instead of listing nothing.
    await getServiceExpiry(db, actor.company.id, vehicleId);
  }
  const isOldestFirst = status === 'submitted';
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const where = and(
    await matchFilter(db, actor, filter),
    vehicleId ? eq(topUpOrders.vehicleId, vehicleId) : undefined,
    status && eq(topUpOrders.status, status),
    sortKey &&
      sql`(${topUpOrders.createdAt}, ${topUpOrders.id}) ${isOldestFirst ? sql`>` : sql`<`} ${sortKey}`,
  );
  const orders = await findOrders(db, getNow(), { where, limit: limit + 1, isOldestFirst });
  return buildPage(orders, limit, (order) => [order.createdAt, order.id]);
}

export async function countOrders(
  db: Queryable,
  actor: Actor,
  filter: TopUpFilter,
): Promise<TopUpCounts> {
  const rows = await db
    .select({ status: topUpOrders.status, orderCount: count() })
    .from(topUpOrders)
    .where(await matchFilter(db, actor, filter))
    .groupBy(topUpOrders.status);
  const countsByStatus = Object.fromEntries(rows.map((row) => [row.status, row.orderCount]));
  return { submitted: 0, applied: 0, rejected: 0, ...countsByStatus };
}
