import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstant, defineVolume, isOneOf } from '../columns.ts';
import { companies } from './companies.ts';
import { plants } from './sites.ts';
import { users } from './users.ts';

export const POSITION_SOURCES = ['tracker', 'phone'] as const;

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    plate: text().notNull(),
    trackerId: text(),
    capacityM3: defineVolume('capacity_m3', 4).notNull(),
    plantId: uuid()
      .notNull()
      .references(() => plants.id),
    driverId: uuid()
      .references(() => users.id)
      .unique('vehicles_driver_key'),
    active: boolean().notNull().default(true),
    serviceExpiry: date().notNull(),
    /** When the vehicle last became idle; orders the first-in, first-out queue of its plant. */
    waitingSince: defineInstant().notNull(),
    /** When the live position was last cleared. No earlier fix may restore it. */
    livePositionClearedAt: defineInstant(),
  },
  (table) => [
    unique('vehicles_plate_key').on(table.companyId, table.plate),
    unique('vehicles_tracker_key').on(table.companyId, table.trackerId),
    check('vehicles_capacity_check', sql`${table.capacityM3} > 0`),
  ],
);

/** The latest fix of each vehicle. */
export const livePositions = pgTable(
  'live_positions',
  {
    vehicleId: uuid()
      .primaryKey()
      .references(() => vehicles.id),
    at: defineInstant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    speedKmh: smallint(),
    headingDeg: smallint(),
    ignition: boolean(),
    source: text({ enum: POSITION_SOURCES }).notNull(),
  },
  (table) => [check('live_positions_source_check', isOneOf(table.source, POSITION_SOURCES))],
);

export type VehicleRow = typeof vehicles.$inferSelect;
