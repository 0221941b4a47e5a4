import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  defineInstant,
  defineSearchColumns,
  defineSearchIndex,
  defineShortSearchIndex,
  defineVolume,
  getDataColumns,
  isOneOf,
  listSearchKeys,
  type SearchColumnName,
} from '../columns.ts';
import { companies } from './companies.ts';
import { photos } from './photos.ts';
import { plants, projects } from './sites.ts';
import { users } from './users.ts';
import { vehicles } from './vehicles.ts';

export const TASK_STATUSES = ['planned', 'active', 'completed', 'cancelled'] as const;
export const OPEN_TRIP_STATUSES = [
  'assigned',
  'loaded',
  'departed',
  'arrived',
  'unloading',
  'unloaded',
] as const;
export const TRIP_STATUSES = [...OPEN_TRIP_STATUSES, 'returned', 'cancelled'] as const;
export const STAGE_SOURCES = ['driver', 'office', 'geofence'] as const;

export type TaskStatus = (typeof TASK_STATUSES)[number];
export type OpenTripStatus = (typeof OPEN_TRIP_STATUSES)[number];
export type TripStatus = (typeof TRIP_STATUSES)[number];

/** Who or what set a trip's status. `userName` is null for a geofence. */
export interface StageAuthor {
  source: (typeof STAGE_SOURCES)[number];
  userName: string | null;
}

/** A segment of the list's search index holds the tasks required in one week. */
export const TASK_SEGMENT_SECONDS = 7 * 24 * 3_600;

export function getTaskSegment({ requiredAt }: { requiredAt: AnyPgColumn }): SQL {
  // An index needs the subtraction, because PostgreSQL's `date_part` of an instant is not immutable.
  const epochSeconds = sql`date_part('epoch', ${requiredAt} - timestamptz 'epoch')`;
  return sql`floor(${epochSeconds} / ${sql.raw(String(TASK_SEGMENT_SECONDS))})::bigint`;
}

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    code: text().notNull(),
    projectId: uuid()
      .notNull()
      .references(() => projects.id),
    plantId: uuid()
      .notNull()
      .references(() => plants.id),
    grade: text().notNull(),
    pourPart: text().notNull(),
    orderedM3: defineVolume('ordered_m3', 6).notNull(),
    slumpMm: integer().notNull(),
    requiredAt: defineInstant().notNull(),
    pump: boolean().notNull().default(false),
    loadIntervalMinutes: integer(),
    status: text({ enum: TASK_STATUSES }).notNull().default('planned'),
    createdAt: defineInstant().notNull(),
    ...defineSearchColumns('code', 'grade', 'pour_part'),
  },
  (table) => [
    unique('tasks_code_key').on(table.companyId, table.code),
    // The last two columns let a report read the index alone.
    index('tasks_required_at_index').on(
      table.companyId,
      table.requiredAt,
      table.id,
      table.projectId,
      table.grade,
    ),
    index('tasks_status_index').on(table.companyId, table.status, table.requiredAt, table.id),
    index('tasks_project_index').on(table.projectId, table.requiredAt, table.id),
    index('tasks_grade_index').on(table.companyId, table.grade),
    index('tasks_list_search_index')
      .using('gin', listSearchKeys(getTaskSegment(table), table))
      .with({ fastupdate: false }),
    // These two serve totals, which read matches in any order.
    defineSearchIndex('tasks_search_index', table.searchText),
    defineShortSearchIndex('tasks_short_search_index', table.shortSubstrings),
    check('tasks_ordered_check', sql`${table.orderedM3} > 0`),
    check('tasks_status_check', isOneOf(table.status, TASK_STATUSES)),
  ],
);

export const TASK_COLUMNS = getDataColumns(tasks);

/** The last number that a task code with each prefix has used. */
export const taskCodeCounters = pgTable(
  'task_code_counters',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    prefix: text().notNull(),
    lastNumber: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.prefix] })],
);

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id),
    driverId: uuid()
      .notNull()
      .references(() => users.id),
    loadM3: defineVolume('load_m3', 4).notNull(),
    status: text({ enum: TRIP_STATUSES }).notNull().default('assigned'),
    assignedAt: defineInstant().notNull(),
    loadedAt: defineInstant(),
    departedAt: defineInstant(),
    arrivedAt: defineInstant(),
    unloadingAt: defineInstant(),
    unloadedAt: defineInstant(),
    returnedAt: defineInstant(),
    cancelledAt: defineInstant(),
    stageAuthors: jsonb().$type<Partial<Record<TripStatus, StageAuthor>>>().notNull().default({}),
    cancelReason: text(),
    /** When the driver's app first showed the trip with its current load. */
    seenAt: defineInstant(),
    /** The time of an Unloaded that reached the cancelled trip, until a dispatcher reviews it. */
    refusedUnloadedAt: defineInstant(),
    signaturePhotoId: uuid().references(() => photos.id),
    /** The instant that reports count a delivery at; null for a trip that is not delivered. */
    deliveredAt: defineInstant().generatedAlwaysAs(
      sql`case when status in ('unloaded', 'returned') then coalesce(unloaded_at, returned_at) end`,
    ),
  },
  (table) => [
    index('trips_task_index').on(table.taskId),
    index('trips_company_index').on(table.companyId, table.assignedAt, table.id),
    index('trips_driver_index').on(table.driverId, table.assignedAt, table.id),
    index('trips_refused_unloaded_index')
      .on(table.companyId)
      .where(sql`${table.refusedUnloadedAt} is not null`),
    index('trips_signature_photo_index')
      .on(table.signaturePhotoId)
      .where(sql`${table.signaturePhotoId} is not null`),
    // The last two columns let a report read the index alone.
    index('trips_delivered_at_index').on(
      table.companyId,
      table.deliveredAt,
      table.taskId,
      table.loadM3,
    ),
    uniqueIndex('trips_open_vehicle_key')
      .on(table.vehicleId)
      .where(isOneOf(table.status, OPEN_TRIP_STATUSES)),
    uniqueIndex('trips_open_driver_key')
      .on(table.driverId)
      .where(isOneOf(table.status, OPEN_TRIP_STATUSES)),
    check('trips_load_check', sql`${table.loadM3} > 0`),
    check('trips_status_check', isOneOf(table.status, TRIP_STATUSES)),
  ],
);

/** Written with literals, so that the planner can match it to the partial indexes above. */
export const IS_OPEN_TRIP = isOneOf(trips.status, OPEN_TRIP_STATUSES);

export type TaskRow = Omit<typeof tasks.$inferSelect, SearchColumnName>;
export type TripRow = typeof trips.$inferSelect;
