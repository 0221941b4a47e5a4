import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import {
  cachePreparedQuery,
  cachePreparedStatement,
  getSingleRow,
  type Transaction,
} from '../../db/client.ts';
import { positions, type PositionRow } from '../../db/schema/positions.ts';
import { livePositions, vehicles, type VehicleRow } from '../../db/schema/vehicles.ts';
import type { Fix } from './fixRules.ts';

export type ReportingVehicle = Pick<VehicleRow, 'id' | 'companyId' | 'trackerId' | 'driverId'>;

const { placeholder } = sql;

// Unnamed, so that PostgreSQL plans each run for its number of keys.
const getLockQuery = cachePreparedQuery((db) => {
  const { id, companyId, trackerId, driverId } = vehicles;
  return db
    .select({ id, companyId, trackerId, driverId })
    .from(vehicles)
    .where(
      and(
        sql`${companyId} = any(${placeholder('companyIds')}::uuid[])`,
        or(
          sql`${trackerId} = any(${placeholder('trackerIds')}::text[])`,
          sql`${id} = any(${placeholder('vehicleIds')}::uuid[])`,
        ),
      ),
    )
    .orderBy(id)
    .for('no key update')
    .prepare('');
});

/** The lock serialises fixes with stage changes, and with changes of tracker or driver. */
export function lockReportingVehicles(
  tx: Transaction,
  keys: Record<'companyIds' | 'trackerIds' | 'vehicleIds', string[]>,
): Promise<ReportingVehicle[]> {
  return getLockQuery(tx).execute(keys);
}

/** Maps each vehicle to the fix behind its live position. */
export async function findLatestFixes(
  tx: Transaction,
  vehicleIds: string[],
): Promise<Map<string, Fix>> {
  const { source, ...columns } = getTableColumns(livePositions);
  const rows = await tx
    .select({ ...columns, accuracyM: positions.accuracyM })
    .from(livePositions)
    .leftJoin(
      positions,
      and(eq(positions.vehicleId, livePositions.vehicleId), eq(positions.at, livePositions.at)),
    )
    .where(inArray(livePositions.vehicleId, vehicleIds));
  return new Map(rows.map(({ vehicleId, ...fix }) => [vehicleId, fix]));
}

// One array per column: a parameter per value costs more than the insert. `insertedKeys` is null
// unless a row repeats.
const getInsertStatement = cachePreparedStatement<{ insertedKeys: string[] | null }>(
  'insert_positions',
  sql`
    with inserted as (
      insert into positions
        (vehicle_id, at, lat, lng, accuracy_m, speed_kmh, heading_deg, ignition, source, tracker_id)
      select
        unnest(${placeholder('vehicleId')}::uuid[]),
        timestamptz 'epoch' + unnest(${placeholder('epochMs')}::bigint[]) * interval '1 millisecond',
        unnest(${placeholder('lat')}::float8[]), unnest(${placeholder('lng')}::float8[]),
        unnest(${placeholder('accuracyM')}::real[]), unnest(${placeholder('speedKmh')}::smallint[]),
        unnest(${placeholder('headingDeg')}::smallint[]), unnest(${placeholder('ignition')}::boolean[]),
        unnest(${placeholder('source')}::text[]), unnest(${placeholder('trackerId')}::text[])
      on conflict do nothing
      returning *
    ),
    newest as (
      select distinct on (vehicle_id) * from inserted order by vehicle_id, at desc
    ),
    -- Cheaper than an upsert, and safe under the vehicles' locks.
    moved as (
      update live_positions as live
      set (at, lat, lng, speed_kmh, heading_deg, ignition, source) = (
        newest.at, newest.lat, newest.lng, newest.speed_kmh, newest.heading_deg, newest.ignition,
        newest.source
      )
      from newest
      where live.vehicle_id = newest.vehicle_id and newest.at > live.at
      returning live.vehicle_id
    ),
    located as (
      insert into live_positions (vehicle_id, at, lat, lng, speed_kmh, heading_deg, ignition, source)
      select vehicle_id, at, lat, lng, speed_kmh, heading_deg, ignition, source
      from newest
      join vehicles on vehicles.id = vehicle_id
      -- The last condition implies the first, which spares it an index lookup for each vehicle.
      where vehicle_id not in (select vehicle_id from moved)
        and at >= coalesce(live_position_cleared_at, '-infinity')
        and not exists (select from live_positions as live where live.vehicle_id = newest.vehicle_id)
    )
    select case when (select count(*) from inserted) < ${placeholder('rowCount')} then array(
      select vehicle_id || ':' || (extract(epoch from at) * 1000)::bigint from inserted
    ) end as "insertedKeys"`,
);

/** An array literal, without the driver's slow escaping. Never pass free text, which JSON escapes differently. */
function formatArray(values: (string | number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/**
 * Inserts `rows`, moves each vehicle's live position to its newest fix, and returns the indexes of
 * the rows that repeat a stored or an earlier row.
 */
export async function insertPositions(tx: Transaction, rows: PositionRow[]): Promise<number[]> {
  const result = await getInsertStatement(tx).execute({
    rowCount: rows.length,
    vehicleId: formatArray(rows.map((row) => row.vehicleId)),
    epochMs: formatArray(rows.map((row) => row.at.getTime())),
    lat: formatArray(rows.map((row) => row.lat)),
    lng: formatArray(rows.map((row) => row.lng)),
    accuracyM: formatArray(rows.map((row) => row.accuracyM)),
    speedKmh: formatArray(rows.map((row) => row.speedKmh)),
    headingDeg: formatArray(rows.map((row) => row.headingDeg)),
    ignition: formatArray(rows.map((row) => row.ignition)),
    source: formatArray(rows.map((row) => row.source)),
    trackerId: rows.map((row) => row.trackerId),
  });
  const { insertedKeys } = getSingleRow(result.rows);
  if (insertedKeys === null) return [];

  const unmatchedKeys = new Set(insertedKeys);
  return rows.flatMap(({ vehicleId, at }, index) =>
    unmatchedKeys.delete(`${vehicleId}:${at.getTime()}`) ? [] : index,
  );
}
