import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { projects } from '../../db/schema/sites.ts';
import { tankReadings, tankRefills, tanks } from '../../db/schema/tanks.ts';

export interface TankTotals {
  tankId: string;
  code: string;
  projectName: string;
  material: string;
  refillT: number;
  consumptionT: number;
}

function selectConsumptionBefore(instant: Date): SQL {
  return sql`coalesce((
    select ${tankReadings.cumulativeConsumptionT} from ${tankReadings}
    where ${tankReadings.tankId} = ${tanks.id} and ${tankReadings.at} < ${instant}
    order by ${tankReadings.at} desc limit 1
  ), 0)`;
}

/** Totals of every tank for `start <= at < end`, by code. Consumption costs two index probes a tank. */
export function findTankTotals(
  db: Queryable,
  companyId: string,
  { start, end }: { start: Date; end: Date },
): Promise<TankTotals[]> {
  return db
    .select({
      tankId: tanks.id,
      code: tanks.code,
      projectName: projects.name,
      material: tanks.material,
      refillT: sql`(
        select coalesce(sum(${tankRefills.addedT}), 0) from ${tankRefills}
        where ${tankRefills.tankId} = ${tanks.id}
          and ${tankRefills.at} >= ${start} and ${tankRefills.at} < ${end}
      )`.mapWith(Number),
      consumptionT:
        sql`${selectConsumptionBefore(end)} - ${selectConsumptionBefore(start)}`.mapWith(Number),
    })
    .from(tanks)
    .innerJoin(projects, eq(projects.id, tanks.projectId))
    .where(eq(tanks.companyId, companyId))
    .orderBy(tanks.code);
}
