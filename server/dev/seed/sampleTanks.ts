import { subDays, subHours, subMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.ts';
import { getSingleRow } from '../../src/db/client.ts';
import { projects } from '../../src/db/schema/sites.ts';
import { tankCalibrations, tankRefills, tanks } from '../../src/db/schema/tanks.ts';
import { users } from '../../src/db/schema/users.ts';
import { ingestReadings } from '../../src/modules/tanks/ingestService.ts';
import {
  FULL_FRACTION,
  getDeliveryT,
  getUsageT,
  REORDER_FRACTION,
} from '../simulator/mortarUsage.ts';
import { SAMPLE_COMPANY_ID as companyId } from './sampleCompany.ts';

const HISTORY_DAY_COUNT = 35;
const READING_INTERVAL_MINUTES = 15;

interface SampleTank {
  code: string;
  projectName: string;
  material: string;
  capacityT: number;
  /** The level at the last reading. Undefined for a tank without readings. */
  levelT?: number;
  silentHours?: number;
  offsetT?: number;
}

const SAMPLE_TANKS: SampleTank[] = [
  {
    code: 'MT-01',
    projectName: 'Depot Lane Homes',
    material: 'M5 masonry mortar',
    capacityT: 30,
    levelT: 21.4,
    offsetT: 0.4,
  },
  {
    code: 'MT-02',
    projectName: 'Eastgate School',
    material: 'Floor screed',
    capacityT: 22,
    levelT: 9.6,
  },
  {
    code: 'MT-03',
    projectName: 'Riverside Tower',
    material: 'M10 masonry mortar',
    capacityT: 30,
    levelT: 4,
    offsetT: -0.3,
  },
  {
    code: 'MT-04',
    projectName: 'Riverside Tower',
    material: 'Base coat render',
    capacityT: 18,
    levelT: 15.1,
  },
  {
    code: 'MT-05',
    projectName: 'Hillcrest Clinic',
    material: 'M10 masonry mortar',
    capacityT: 30,
    levelT: 12.8,
    silentHours: 31,
  },
  { code: 'MT-06', projectName: 'Marina Car Park', material: 'Repair mortar', capacityT: 12 },
];

function getSensorId({ code }: SampleTank): string {
  return `LC-71${code.slice(3)}`;
}

/** The sensors that the simulator leaves silent. */
export const SILENT_SENSOR_IDS = SAMPLE_TANKS.filter(
  (tank) => tank.silentHours || tank.levelT === undefined,
).map(getSensorId);

interface History {
  levels: { at: Date; levelT: number }[];
  refills: { at: Date; addedT: number }[];
}

/** Works backwards from the last reading, so that the history ends at exactly `finalLevelT`. */
function buildHistory(capacityT: number, finalLevelT: number, start: Date, end: Date): History {
  const history: History = { levels: [], refills: [] };
  let levelT = finalLevelT;
  for (let at = end; at > start; at = subMinutes(at, READING_INTERVAL_MINUTES)) {
    history.levels.push({ at, levelT });
    levelT += getUsageT(capacityT, at, READING_INTERVAL_MINUTES);
    if (levelT < capacityT * FULL_FRACTION) continue;
    const addedT = getDeliveryT(
      capacityT,
      capacityT * (REORDER_FRACTION + 0.03 * (at.getDate() % 4)),
    );
    history.refills.push({ at: subMinutes(at, 4), addedT });
    levelT -= addedT;
  }
  return history;
}

async function seedTank(context: ServerContext, sample: SampleTank, userId: string): Promise<void> {
  const { db } = context;
  const { capacityT, offsetT = 0 } = sample;
  const project = getSingleRow(
    await db
      .select()
      .from(projects)
      .where(and(eq(projects.companyId, companyId), eq(projects.name, sample.projectName))),
  );
  const sensorId = getSensorId(sample);
  const { id: tankId } = getSingleRow(
    await db
      .insert(tanks)
      .values({ ...sample, companyId, projectId: project.id, sensorId })
      .returning(),
  );
  if (sample.levelT === undefined) return;

  const now = context.getNow();
  const start = subDays(now, HISTORY_DAY_COUNT);
  const { levels, refills } = buildHistory(
    capacityT,
    sample.levelT,
    start,
    subHours(now, sample.silentHours ?? 0),
  );
  await db.insert(tankRefills).values(refills.map((refill) => ({ ...refill, tankId, userId })));
  if (offsetT !== 0) {
    const actualT = Math.round(levels.at(-1)?.levelT ?? 0);
    await db.insert(tankCalibrations).values({
      tankId,
      userId,
      at: start,
      sensorRevision: 0,
      rawT: actualT - offsetT,
      actualT,
      newOffsetT: offsetT,
    });
  }
  await ingestReadings(
    context,
    companyId,
    levels.map(({ at, levelT }) => ({ sensorId, at, rawT: levelT - offsetT })),
  );
}

/** Adds tanks with five weeks of readings: one in alarm, one silent and one without a reading. */
export async function seedTanks(context: ServerContext): Promise<void> {
  const { db } = context;
  if ((await db.$count(tanks, eq(tanks.companyId, companyId))) > 0) return;
  const operators = await db
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.tankPermission, true)));
  for (const [index, sample] of SAMPLE_TANKS.entries()) {
    await seedTank(context, sample, getSingleRow(operators.slice(index % operators.length)).id);
  }
}
