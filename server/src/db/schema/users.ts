import { eq, isNull, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstant, isOneOf } from '../columns.ts';
import { companies } from './companies.ts';

export const ROLES = ['manager', 'dispatcher', 'driver', 'desk'] as const;
export type Role = (typeof ROLES)[number];

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for the desk, and for a first manager before company setup. */
    companyId: uuid().references(() => companies.id),
    name: text().notNull(),
    /** Stored in the form that `normalizeIdentifier` returns. */
    username: text().notNull().unique('users_username_key'),
    phone: text(),
    phoneDigits: text().unique('users_phone_digits_key'),
    passwordHash: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    tankPermission: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    createdAt: defineInstant().notNull(),
  },
  (table) => [
    index('users_company_index').on(table.companyId, sql`lower(${table.name})`, table.id),
    check('users_role_check', isOneOf(table.role, ROLES)),
    check(
      'users_company_check',
      sql`${table.role} = 'manager' or (${table.role} = 'desk') = (${table.companyId} is null)`,
    ),
  ],
);

/** The role implies a null `companyId`. Stating it lets a query use that column's index. */
export const IS_DESK_USER = sql`(${isNull(users.companyId)} and ${eq(users.role, 'desk')})`;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_key'),
    lastUsedAt: defineInstant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const signInFailures = pgTable('sign_in_failures', {
  /** A user id, or the hash of an unknown identifier so that it locks like a known one. */
  subject: text().primaryKey(),
  failureCount: integer().notNull().default(0),
  lockedUntil: defineInstant(),
  lastAttemptAt: defineInstant().notNull(),
});

export type UserRow = typeof users.$inferSelect;
