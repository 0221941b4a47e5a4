import type { Tank } from '../../src/types/api';
import type { TestCompany } from './company';
import { TestApi } from './testApi';

type ManagedCompany = Pick<TestCompany, 'manager'>;

export async function createProject({ manager }: ManagedCompany): Promise<{ id: string }> {
  return manager.api.post('/projects', { name: 'Riverside Tower', siteLat: 51.92, siteLng: 4.45 });
}

export type ReportLevel = (rawT: number, at?: Date) => Promise<void>;

/** Returns the function that sends a reading of `sensorId` through the ingest route. */
export function createSensor(ingestKey: string, sensorId: string): ReportLevel {
  const gateway = new TestApi(ingestKey);
  return (rawT, at = new Date()) =>
    gateway.post('/ingest/tank-readings', { readings: [{ sensorId, at, rawT }] });
}

/** Like `createSensor`, with a new ingest key of the company. */
export async function connectSensor(
  { manager }: ManagedCompany,
  sensorId: string,
): Promise<ReportLevel> {
  const { ingestKey } = await manager.api.post<{ ingestKey: string }>('/company/ingest-keys', {
    name: 'Sensors',
  });
  return createSensor(ingestKey, sensorId);
}

/** Creates MT-03, a 30 t tank that alarms at 15%. */
export async function createTank(
  company: ManagedCompany,
): Promise<{ tank: Tank; reportLevel: ReportLevel }> {
  const tank = await company.manager.api.post<Tank>('/tanks', {
    code: 'MT-03',
    projectId: (await createProject(company)).id,
    material: 'M10 masonry mortar',
    capacityT: 30,
    sensorId: 'LC-7103',
  });
  return { tank, reportLevel: await connectSensor(company, 'LC-7103') };
}
