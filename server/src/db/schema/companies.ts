import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../columns.ts';

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    timeZone: text().notNull(),
    concreteAgeLimitMinutes: integer().notNull().default(90),
    createdAt: defineInstant().notNull(),
  },
  (table) => [index('companies_name_index').on(sql`lower(${table.name})`, table.id)],
);

export const ingestKeys = pgTable(
  'ingest_keys',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    keyHash: text().notNull().unique('ingest_keys_key_hash_key'),
    createdAt: defineInstant().notNull(),
    revokedAt: defineInstant(),
  },
  (table) => [index('ingest_keys_company_index').on(table.companyId)],
);

export type CompanyRow = typeof companies.$inferSelect;
