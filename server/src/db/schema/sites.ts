import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineSearchIndex } from '../columns.ts';
import { companies } from './companies.ts';

export const plants = pgTable(
  'plants',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [index('plants_company_index').on(table.companyId)],
);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    customer: text().notNull().default(''),
    siteLat: doublePrecision().notNull(),
    siteLng: doublePrecision().notNull(),
    siteRadiusM: integer().notNull().default(200),
  },
  (table) => [
    index('projects_company_index').on(table.companyId, sql`lower(${table.name})`, table.id),
    defineSearchIndex('projects_name_search_index', table.name),
    defineSearchIndex('projects_customer_search_index', table.customer),
    check('projects_site_radius_check', sql`${table.siteRadiusM} > 0`),
  ],
);

export type PlantRow = typeof plants.$inferSelect;
export type ProjectRow = typeof projects.$inferSelect;
