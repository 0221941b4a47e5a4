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
import { POSITION_SOURCES, vehicles } from './vehicles.ts';

/** Every accepted fix. The primary key stores a repeat once and orders a vehicle's track. */
export const positions = pgTable(
  'positions',
  {
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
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
