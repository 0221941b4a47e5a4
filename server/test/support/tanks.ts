import { addMinutes } from 'date-fns';
import { tanks } from '../../src/db/schema/tanks.ts';
import { findTankTotals } from '../../src/modules/tanks/totalsQueries.ts';
import { createCompany, generateCode, insertRow } from './factories.ts';
import type { TestServer } from './testServer.ts';

const ALL_TIME = { start: new Date('2000-01-01'), end: new Date('2100-01-01') };

export function createTank(server: TestServer, company, values = {}) {
  return insertRow(server, tanks, {
    companyId: company.id,
    projectId: company.project.id,
    code: generateCode('tank'),
    material: 'M10 masonry mortar',
    capacityT: 30,
    sensorId: generateCode('sensor'),
    ...values,
  });
}

/** A company with one 30 t tank that alarms at 15%, and shortcuts for its sensor and its manager. */
export async function setUpTank(server: TestServer, values = {}) {
  const company = await createCompany(server);
  const tank = await createTank(server, company, values);
  const gateway = await company.createIngestClient();
  const { manager } = company;
  const path = `/tanks/${tank.id}`;

  function sendReadings(readings) {
    return gateway.post('/ingest/tank-readings', {
      readings: readings.map((reading) => ({
        sensorId: tank.sensorId,
        at: server.now,
        ...reading,
      })),
    });
  }

  /** Sends each level in its own request, five minutes after the previous one. */
  async function sendLevels(...levelsT: number[]) {
    for (const rawT of levelsT) {
      server.now = addMinutes(server.now, 5);
      await sendReadings([{ rawT }]);
    }
  }

  async function getTotals(period = ALL_TIME) {
    const totals = await findTankTotals(server.db, company.id, period);
    return totals.find(({ tankId }) => tankId === tank.id);
  }

  return {
    company,
    manager,
    gateway,
    tank,
    path,
    sendReadings,
    sendLevels,
    getTotals,
    getTank: async () => (await manager.get(path)).body,
    getNotifications: async (user = manager) => (await user.get('/notifications')).body.items,
  };
}
