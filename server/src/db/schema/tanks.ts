import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineDecimal, defineInstant } from '../columns.ts';
import { companies } from './companies.ts';
import { projects } from './sites.ts';
import { users } from './users.ts';

export const tanks = pgTable(
  'tanks',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    code: text().notNull(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    material: text().notNull(),
    capacityT: defineDecimal(5, 1).notNull(),
    offsetT: defineDecimal(8, 3).notNull().default(0),
    lowAlarmPct: integer().notNull().default(15),
    sensorId: text(),
    /** Increases when `sensorId` changes. Readings of different revisions are never compared. */
    sensorRevision: integer().notNull().default(0),
    /** The newest reading of the current sensor. */
    lastReadingAt: defineInstant(),
    lastRawT: defineDecimal(8, 3),
    /** The level is below the threshold. Stored, so that lists can sort and count by it. */
    alarm: boolean().notNull().default(false),
    /** False from an alarm's notification until the level has recovered. */
    isAlarmArmed: boolean().notNull().default(true),
  },
  (table) => [
    unique('tanks_code_key').on(table.companyId, table.code),
    unique('tanks_sensor_key').on(table.companyId, table.sensorId),
    check('tanks_capacity_check', sql`${table.capacityT} > 0`),
    check('tanks_low_alarm_check', sql`${table.lowAlarmPct} between 0 and 100`),
    check(
      'tanks_last_reading_check',
      sql`(${table.lastReadingAt} is null) = (${table.lastRawT} is null)`,
    ),
  ],
);

export const tankReadings = pgTable(
  'tank_readings',
  {
    tankId: uuid()
      .notNull()
      .references(() => tanks.id),
    at: defineInstant().notNull(),
    sensorRevision: integer().notNull(),
    rawT: defineDecimal(8, 3).notNull(),
    /** `rawT` plus the offset that applied at `at`, clamped to the capacity. */
    remainingT: defineDecimal(8, 3).notNull(),
    /** The raw level from which the next drop is measured. */
    referenceT: defineDecimal(8, 3).notNull(),
    /** Consumption since the tank's first reading, so that a period's total is one subtraction. */
    cumulativeConsumptionT: defineDecimal(15, 3).notNull(),
  },
  (table) => [primaryKey({ columns: [table.tankId, table.at] })],
);

export const tankRefills = pgTable(
  'tank_refills',
  {
    id: uuid().primaryKey().defaultRandom(),
    tankId: uuid()
      .notNull()
      .references(() => tanks.id),
    at: defineInstant().notNull(),
    addedT: defineDecimal(8, 3).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    index('tank_refills_tank_index').on(table.tankId, table.at, table.id),
    check('tank_refills_added_check', sql`${table.addedT} > 0`),
  ],
);

export const tankCalibrations = pgTable(
  'tank_calibrations',
  {
    id: uuid().primaryKey().defaultRandom(),
    tankId: uuid()
      .notNull()
      .references(() => tanks.id),
    at: defineInstant().notNull(),
    sensorRevision: integer().notNull(),
    rawT: defineDecimal(8, 3).notNull(),
    actualT: defineDecimal(8, 3).notNull(),
    newOffsetT: defineDecimal(8, 3).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    index('tank_calibrations_tank_index').on(table.tankId, table.at, table.id),
    check('tank_calibrations_actual_check', sql`${table.actualT} >= 0`),
  ],
);

export type TankRow = typeof tanks.$inferSelect;
export type TankReadingRow = typeof tankReadings.$inferSelect;
