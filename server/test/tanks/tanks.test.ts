import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { createTank, setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function buildNewTank(company, overrides = {}) {
  return {
    code: 'MT-01',
    projectId: company.project.id,
    material: 'M10',
    capacityT: 30,
    ...overrides,
  };
}

describe('POST /tanks', () => {
  it('creates a tank without a level that alarms at 15%', async () => {
    const company = await createCompany(server);
    const response = await company.dispatcher.post(
      '/tanks',
      buildNewTank(company, { code: ' mt-01 ', sensorId: ' ' }),
    );
    expect(response).toMatchObject({
      status: 201,
      body: {
        code: 'MT-01',
        sensorId: null,
        lowAlarmPct: 15,
        remainingT: null,
        alarm: false,
        sensorStatus: 'no_reading',
      },
    });
  });

  it('returns the same tank for a repeated id', async () => {
    const company = await createCompany(server);
    const newTank = buildNewTank(company, { id: randomUUID() });
    const first = await company.manager.post('/tanks', newTank);
    expect(await company.manager.post('/tanks', newTank)).toMatchObject({
      status: 200,
      body: first.body,
    });
  });

  it.each(['code', 'sensorId'])('refuses another tank’s %s', async (field) => {
    const { company, manager, tank } = await setUpTank(server);
    const response = await manager.post('/tanks', buildNewTank(company, { [field]: tank[field] }));
    expect(response).toMatchObject({
      status: 409,
      body: { fieldErrors: { [field]: expect.any(String) } },
    });
  });

  it('refuses another company’s project', async () => {
    const { manager } = await createCompany(server);
    expect((await manager.post('/tanks', buildNewTank(await createCompany(server)))).status).toBe(
      404,
    );
  });
});

describe('PATCH /tanks/:id', () => {
  it('keeps the sensor and its level when other fields change', async () => {
    const { manager, path, tank, sendLevels } = await setUpTank(server);
    await sendLevels(12);
    expect((await manager.patch(path, { material: 'M5' })).body).toMatchObject({
      material: 'M5',
      sensorId: tank.sensorId,
      remainingT: 12,
    });
  });

  it('clears the offset and the level with a new sensor', async () => {
    const { manager, path, sendLevels } = await setUpTank(server);
    await sendLevels(2);
    await manager.post(`${path}/calibrations`, { actualT: 3 });
    expect((await manager.patch(path, { sensorId: 'replacement' })).body).toMatchObject({
      offsetT: 0,
      remainingT: null,
      alarm: false,
    });
  });
});

describe('GET /tanks', () => {
  async function setUpMixedTanks() {
    const { company, manager, sendReadings } = await setUpTank(server, { code: 'A-SILENT' });
    await sendReadings([{ rawT: 20 }]);
    server.advanceClock({ minutes: 60 });
    for (const code of ['B-NEW', 'C-FULL', 'D-LOW'])
      await createTank(server, company, { code, sensorId: code });
    await sendReadings([
      { sensorId: 'C-FULL', rawT: 28 },
      { sensorId: 'D-LOW', rawT: 2 },
    ]);
    return manager;
  }

  it('lists alarms first, with the state of each sensor and the counts', async () => {
    const { body } = await (await setUpMixedTanks()).get('/tanks');
    expect(body.items.map((tank) => [tank.code, tank.sensorStatus])).toEqual([
      ['D-LOW', 'reporting'],
      ['A-SILENT', 'silent'],
      ['B-NEW', 'no_reading'],
      ['C-FULL', 'reporting'],
    ]);
    expect(body.counts).toEqual({ all: 4, alarm: 1, noSignal: 2 });
  });

  it.each([
    { query: 'group=alarm', expectedCodes: ['D-LOW'] },
    { query: 'group=no_signal', expectedCodes: ['A-SILENT', 'B-NEW'] },
    { query: 'search=full', expectedCodes: ['C-FULL'] },
  ])('filters by $query', async ({ query, expectedCodes }) => {
    const { body } = await (await setUpMixedTanks()).get(`/tanks?${query}`);
    expect(body.items.map((tank) => tank.code)).toEqual(expectedCodes);
  });

  it('continues from the alarms to the other tanks on the next page', async () => {
    const manager = await setUpMixedTanks();
    const firstPage = await manager.get('/tanks?limit=1');
    const { body } = await manager.get(`/tanks?cursor=${firstPage.body.nextCursor}`);
    expect(body.items.map((tank) => tank.code)).toEqual(['A-SILENT', 'B-NEW', 'C-FULL']);
  });
});

describe('access', () => {
  it('shows tanks to a driver only with the tank permission', async () => {
    const { company } = await setUpTank(server);
    const operator = await company.createDriver({ tankPermission: true });
    expect((await operator.get('/tanks')).status).toBe(200);
    expect((await (await company.createDriver()).get('/tanks')).status).toBe(403);
  });

  it.each(['refills', 'calibrations'])('needs the tank permission to post %s', async (resource) => {
    const { company, path } = await setUpTank(server);
    const response = await company.dispatcher.post(`${path}/${resource}`, {
      addedT: 5,
      actualT: 5,
    });
    expect(response.status).toBe(403);
  });

  it.each([
    ['GET', ''],
    ['PATCH', ''],
    ['GET', '/chart'],
    ['GET', '/refills'],
    ['POST', '/refills'],
    ['GET', '/calibrations'],
    ['POST', '/calibrations'],
  ])('hides another company’s tank from %s /tanks/:id%s', async (method, suffix) => {
    const { path } = await setUpTank(server);
    const { manager } = await createCompany(server);
    const body = method === 'GET' ? undefined : { addedT: 5, actualT: 5 };
    expect((await manager.send(method, path + suffix, body)).status).toBe(404);
  });
});
