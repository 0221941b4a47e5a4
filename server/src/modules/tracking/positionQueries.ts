import { and, eq, getTableColumns, inArray, or, sql, type Param, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { positions, type PositionRow } from '../../db/schema/positions.ts';
import { livePositions, vehicles, type VehicleRow } from '../../db/schema/vehicles.ts';
import type { Fix } from './fixRules.ts';

export type ReportingVehicle = Pick<VehicleRow, 'id' | 'companyId' | 'trackerId' | 'driverId'>;

interface VehicleKeys {
  companyIds: string[];
  trackerIds: string[];
  vehicleIds: string[];
}

/** The lock serialises fixes with stage changes, and with changes of tracker or driver. */
export function lockReportingVehicles(
  tx: Transaction,
  keys: VehicleKeys,
): Promise<ReportingVehicle[]> {
  const { id, companyId, trackerId, driverId } = vehicles;
  return tx
    .select({ id, companyId, trackerId, driverId })
    .from(vehicles)
    .where(
      and(
        inArray(companyId, keys.companyIds),
        or(
          sql`${trackerId} = any(${sql.param(keys.trackerIds)}::text[])`,
          sql`${id} = any(${sql.param(keys.vehicleIds)}::uuid[])`,
        ),
      ),
    )
    .orderBy(id)
    .for('no key update');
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

/** One array per column: building a statement with a parameter per value costs more than running it. */
function unnestPositions(rows: PositionRow[]): SQL {
  const toArray = (field: keyof PositionRow): Param => sql.param(rows.map((row) => row[field]));
  return sql`
    select *, timestamptz 'epoch' + epoch_ms * interval '1 millisecond' as at
    from unnest(
      ${toArray('vehicleId')}::uuid[], ${sql.param(rows.map((row) => row.at.getTime()))}::bigint[],
      ${toArray('lat')}::float8[], ${toArray('lng')}::float8[], ${toArray('accuracyM')}::real[],
      ${toArray('speedKmh')}::smallint[], ${toArray('headingDeg')}::smallint[],
      ${toArray('ignition')}::boolean[], ${toArray('source')}::text[], ${toArray('trackerId')}::text[]
    ) with ordinality as fix (
      vehicle_id, epoch_ms, lat, lng, accuracy_m, speed_kmh, heading_deg, ignition, source, tracker_id
    )`;
}

/**
 * Inserts `rows`, moves each vehicle's live position to its newest fix, and returns the indexes of
 * the rows that repeat a stored or an earlier row.
 */
export async function insertPositions(tx: Transaction, rows: PositionRow[]): Promise<number[]> {
  const result = await tx.execute<{ index: number }>(sql`
    with input as (${unnestPositions(rows)}),
    inserted as (
      insert into positions
        (vehicle_id, at, lat, lng, accuracy_m, speed_kmh, heading_deg, ignition, source, tracker_id)
      select vehicle_id, at, lat, lng, accuracy_m, speed_kmh, heading_deg, ignition, source, tracker_id
      from input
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
    ),
    located as (
      insert into live_positions (vehicle_id, at, lat, lng, speed_kmh, heading_deg, ignition, source)
      select vehicle_id, at, lat, lng, speed_kmh, heading_deg, ignition, source
      from newest
      join vehicles on vehicles.id = vehicle_id
      where at >= coalesce(live_position_cleared_at, '-infinity')
        and not exists (select from live_positions as live where live.vehicle_id = newest.vehicle_id)
    )
    select (ordinality - 1)::integer as index
    from (
      select ordinality from input
      except
      select min(ordinality) from input join inserted using (vehicle_id, at) group by vehicle_id, at
    ) as repeated
    -- Skips the comparison when nothing repeats.
    where (select count(*) from inserted) < ${rows.length}`);
  return result.rows.map((row) => row.index);
}
