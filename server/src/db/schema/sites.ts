import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineSearchColumns,
  defineSearchIndex,
  defineShortSearchIndex,
  getDataColumns,
  type SearchColumnName,
} from '../columns.ts';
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
    ...defineSearchColumns('name', 'customer'),
  },
  (table) => [
    index('projects_company_index').on(table.companyId, sql`lower(${table.name})`, table.id),
    defineSearchIndex('projects_search_index', table.searchText),
    defineShortSearchIndex('projects_short_search_index', table.shortSubstrings),
    check('projects_site_radius_check', sql`${table.siteRadiusM} > 0`),
  ],
);

export const PROJECT_COLUMNS = getDataColumns(projects);

export type PlantRow = typeof plants.$inferSelect;
export type ProjectRow = Omit<typeof projects.$inferSelect, SearchColumnName>;
