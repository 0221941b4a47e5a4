import { and, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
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

/** One JSON parameter: building a statement with a parameter per value costs more than running it. */
function selectRows(rows: PositionRow[]): SQL {
  const values = rows.map((row) => ({ ...row, at: row.at.getTime() }));
  return sql`
    select "vehicleId" as vehicle_id, timestamptz 'epoch' + at * interval '1 millisecond' as at,
      lat, lng, "accuracyM", "speedKmh", "headingDeg", ignition, source, "trackerId", ordinality
    from rows from (
      json_to_recordset(${JSON.stringify(values)}::json) as (
        "vehicleId" uuid, at bigint, lat float8, lng float8, "accuracyM" real, "speedKmh" smallint,
        "headingDeg" smallint, ignition boolean, source text, "trackerId" text
      )
    ) with ordinality`;
}

/**
 * Inserts `rows`, moves each vehicle's live position to its newest fix, and returns the indexes of
 * the rows that repeat a stored or an earlier row.
 */
export async function insertPositions(tx: Transaction, rows: PositionRow[]): Promise<number[]> {
  const result = await tx.execute<{ index: number }>(sql`
    with input as (${selectRows(rows)}),
    inserted as (
      insert into positions
        (vehicle_id, at, lat, lng, accuracy_m, speed_kmh, heading_deg, ignition, source, tracker_id)
      select vehicle_id, at, lat, lng, "accuracyM", "speedKmh", "headingDeg", ignition, source, "trackerId"
      from input
      on conflict do nothing
      returning *
    ),
    moved as (
      insert into live_positions as live
        (vehicle_id, at, lat, lng, speed_kmh, heading_deg, ignition, source)
      select vehicle_id, at, lat, lng, speed_kmh, heading_deg, ignition, source
      from (select distinct on (vehicle_id) * from inserted order by vehicle_id, at desc) as newest
      join vehicles on vehicles.id = vehicle_id
      where at >= coalesce(live_position_cleared_at, '-infinity')
      on conflict (vehicle_id) do update
      set (at, lat, lng, speed_kmh, heading_deg, ignition, source) = (
        excluded.at, excluded.lat, excluded.lng, excluded.speed_kmh, excluded.heading_deg,
        excluded.ignition, excluded.source
      )
      where excluded.at > live.at
    )
    select (ordinality - 1)::integer as index from input
    except
    select min(ordinality - 1)::integer from input join inserted using (vehicle_id, at)
    group by vehicle_id, at`);
  return result.rows.map((row) => row.index);
}
