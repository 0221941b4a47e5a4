import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const MID_MARCH = new Date('2027-03-15T12:00:00Z');

async function createFixture(companyValues = {}) {
  const company = await createCompany(server, companyValues);

  async function createDelivery(tripValues, taskValues = {}) {
    const task = await company.createTask(taskValues);
    const values = { status: 'returned', unloadedAt: MID_MARCH, ...tripValues };
    await company.createTrip(task, await company.createVehicle(), values);
  }

  async function getReport(groupBy: string, from = '2027-03-01', to = '2027-03-31') {
    return (await company.manager.get(`/reports?groupBy=${groupBy}&from=${from}&to=${to}`)).body;
  }

  const getDayVolume = async (date: string) =>
    (await getReport('grade', date, date)).totals.deliveredM3;

  return { company, createDelivery, getReport, getDayVolume };
}

describe('delivery reports', () => {
  it('sums by grade, largest first', async () => {
    const { createDelivery, getReport } = await createFixture();
    await createDelivery({ loadM3: 10 }, { grade: 'C40' });
    for (const loadM3 of [12, 12, 8]) await createDelivery({ loadM3 }, { grade: 'C30' });

    expect(await getReport('grade')).toMatchObject({
      items: [
        { grade: 'C30', deliveredM3: 32, tripCount: 3 },
        { grade: 'C40', deliveredM3: 10, tripCount: 1 },
      ],
      totals: { deliveredM3: 42, tripCount: 4 },
    });
  });

  it('keeps projects of the same name apart', async () => {
    const { company, createDelivery, getReport } = await createFixture();
    const namesake = await company.createProject({ name: company.project.name });
    await createDelivery({ loadM3: 6 });
    await createDelivery({ loadM3: 6 });
    await createDelivery({ loadM3: 7.5 }, { projectId: namesake.id });

    expect((await getReport('project')).items).toMatchObject([
      { projectId: company.project.id, name: 'Main Project', deliveredM3: 12, tripCount: 2 },
      { projectId: namesake.id, name: 'Main Project', deliveredM3: 7.5, tripCount: 1 },
    ]);
  });

  it.each(['grade', 'project'])('groups by %s whenever the task was required', async (groupBy) => {
    const { createDelivery, getReport } = await createFixture();
    for (const requiredDate of ['2026-11-02', '2027-03-15', '2027-08-20']) {
      await createDelivery({ loadM3: 6 }, { requiredAt: new Date(requiredDate) });
    }

    expect((await getReport(groupBy)).items).toMatchObject([{ deliveredM3: 18, tripCount: 3 }]);
  });

  it('totals decimals exactly', async () => {
    const { createDelivery, getReport } = await createFixture();
    await createDelivery({ loadM3: 0.1 }, { grade: 'C20' });
    await createDelivery({ loadM3: 0.2 }, { grade: 'C25' });

    expect((await getReport('grade')).totals.deliveredM3).toBe(0.3);
  });

  it.each(['unloading', 'cancelled'])('leaves out a trip that is %s', async (status) => {
    const { createDelivery, getReport } = await createFixture();
    await createDelivery({ status });

    expect((await getReport('grade')).items).toEqual([]);
  });

  it('leaves out other companies', async () => {
    const { getReport } = await createFixture();
    await (await createFixture()).createDelivery({ loadM3: 8 });

    expect((await getReport('project')).totals).toEqual({ deliveredM3: 0, tripCount: 0 });
  });

  it('refuses a driver', async () => {
    const driver = await (await createCompany(server)).createDriver();

    const response = await driver.get('/reports?groupBy=grade&from=2027-03-01&to=2027-03-31');

    expect(response.status).toBe(403);
  });
});

describe('the day of a delivery', () => {
  it('is the day of Unloaded, not of Returned', async () => {
    const { createDelivery, getDayVolume } = await createFixture();
    await createDelivery({ loadM3: 8, returnedAt: new Date('2027-03-16T12:00:00Z') });

    expect([await getDayVolume('2027-03-15'), await getDayVolume('2027-03-16')]).toEqual([8, 0]);
  });

  it('is the day of Returned when Unloaded was skipped', async () => {
    const { createDelivery, getDayVolume } = await createFixture();
    await createDelivery({ loadM3: 8, unloadedAt: null, returnedAt: MID_MARCH });

    expect(await getDayVolume('2027-03-15')).toBe(8);
  });

  // Each case gives the day's first instant and the next day's first instant.
  it.each([
    ['an ordinary day', 'Europe/Berlin', '2027-03-15', '2027-03-14T23:00Z', '2027-03-15T23:00Z'],
    ['a half-hour offset', 'Asia/Kolkata', '2027-03-15', '2027-03-14T18:30Z', '2027-03-15T18:30Z'],
    ['a 23-hour day', 'Europe/Berlin', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
    ['a 25-hour day', 'America/New_York', '2027-11-07', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
    [
      'a skipped midnight',
      'America/Havana',
      '2027-03-14',
      '2027-03-14T05:00Z',
      '2027-03-15T04:00Z',
    ],
    [
      'a repeated midnight',
      'America/Havana',
      '2027-11-07',
      '2027-11-07T04:00Z',
      '2027-11-08T05:00Z',
    ],
  ])('changes at local midnight with %s', async (_label, timeZone, date, start, end) => {
    const { createDelivery, getDayVolume } = await createFixture({ timeZone });
    await createDelivery({ loadM3: 1, unloadedAt: new Date(Date.parse(start) - 1) });
    await createDelivery({ loadM3: 2, unloadedAt: new Date(start) });
    await createDelivery({ loadM3: 4, unloadedAt: new Date(Date.parse(end) - 1) });
    await createDelivery({ loadM3: 8, unloadedAt: new Date(end) });

    expect(await getDayVolume(date)).toBe(2 + 4);
  });
});
