import {
  boolean,
  check,
  doublePrecision,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstant, isOneOf } from '../columns.ts';
import { POSITION_SOURCES } from './vehicles.ts';

/** Every accepted fix. The primary key stores a repeat once and orders a vehicle's track. */
export const positions = pgTable(
  'positions',
  {
    // No foreign key, whose check per row is a quarter of an insert: the writer holds the vehicle's
    // row lock, and vehicles are never deleted.
    vehicleId: uuid().notNull(),
    at: defineInstant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: real(),
    speedKmh: smallint(),
    headingDeg: smallint(),
    ignition: boolean(),
    source: text({ enum: POSITION_SOURCES }).notNull(),
    trackerId: text(),
  },
  (table) => [
    primaryKey({ name: 'positions_pkey', columns: [table.vehicleId, table.at] }),
    check('positions_source_check', isOneOf(table.source, POSITION_SOURCES)),
  ],
);

export type PositionRow = typeof positions.$inferSelect;
