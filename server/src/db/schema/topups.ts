import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineDecimal,
  defineInstant,
  defineSearchColumns,
  defineSearchIndex,
  defineShortSearchIndex,
  getDataColumns,
  isOneOf,
  type SearchColumnName,
} from '../columns.ts';
import { companies } from './companies.ts';
import { users } from './users.ts';
import { vehicles } from './vehicles.ts';

/** An order is never stored as `paid`: the transaction that records the payment also applies it. */
export const TOP_UP_STATUSES = ['submitted', 'paid', 'applied', 'rejected'] as const;
export type TopUpStatus = (typeof TOP_UP_STATUSES)[number];

export const topUpOrders = pgTable(
  'top_up_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    /** The short code that the payer quotes, such as `TU-7K3M9Q`. */
    reference: text().notNull().unique('top_up_orders_reference_key'),
    months: smallint().notNull(),
    amount: defineDecimal(10, 2).notNull(),
    /** ISO 4217 code. */
    currency: text().notNull(),
    status: text({ enum: TOP_UP_STATUSES }).notNull().default('submitted'),
    createdAt: defineInstant().notNull(),
    createdById: uuid()
      .notNull()
      .references(() => users.id),
    decidedAt: defineInstant(),
    decidedById: uuid().references(() => users.id),
    rejectionReason: text(),
    /** The vehicle's `serviceExpiry` right after this order was applied. */
    appliedExpiry: date(),
    ...defineSearchColumns('reference'),
  },
  (table) => [
    index('top_up_orders_company_index').on(table.companyId, table.createdAt, table.id),
    index('top_up_orders_vehicle_index').on(table.vehicleId, table.createdAt, table.id),
    index('top_up_orders_status_index').on(table.status, table.createdAt, table.id),
    defineSearchIndex('top_up_orders_search_index', table.searchText),
    defineShortSearchIndex('top_up_orders_short_search_index', table.shortSubstrings),
    uniqueIndex('top_up_orders_submitted_vehicle_key')
      .on(table.vehicleId)
      .where(isOneOf(table.status, ['submitted'])),
    check('top_up_orders_amount_check', sql`${table.amount} > 0`),
    check(
      'top_up_orders_status_check',
      sql`case ${table.status}
        when 'submitted' then ${table.decidedAt} is null
        when 'applied' then ${table.decidedAt} is not null and ${table.appliedExpiry} is not null
        when 'rejected' then ${table.decidedAt} is not null and ${table.rejectionReason} is not null
        else false end`,
    ),
  ],
);

export const ORDER_COLUMNS = getDataColumns(topUpOrders);

/** Holds at most one row, which the desk's first save creates. */
export const pricingSettings = pgTable(
  'pricing_settings',
  {
    id: boolean().primaryKey().default(true),
    currency: text().notNull(),
    paymentInstructions: text().notNull(),
    defaultPackagePrice: defineDecimal(10, 2),
  },
  (table) => [check('pricing_settings_singleton_check', sql`${table.id}`)],
);

/** A company's own monthly price per vehicle. Without a row, the default price applies. */
export const companyPrices = pgTable('company_prices', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  packagePrice: defineDecimal(10, 2).notNull(),
});

export type TopUpOrderRow = Omit<typeof topUpOrders.$inferSelect, SearchColumnName>;
