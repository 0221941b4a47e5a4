import { describe, expect, it } from 'vitest';
import { createTank, setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function getReport(manager, date = '2027-03-10') {
  return (await manager.get(`/reports?groupBy=tank&from=${date}&to=${date}`)).body;
}

describe('the tank report', () => {
  it('sums refills and consumption, highest consumption first', async () => {
    const { company, manager, path, sendLevels } = await setUpTank(server, { code: 'MT-2' });
    await createTank(server, company, { code: 'MT-1' });
    await sendLevels(10, 9);
    await manager.post(`${path}/refills`, { addedT: 3 });
    await sendLevels(12, 11);

    expect(await getReport(manager)).toMatchObject({
      items: [
        { code: 'MT-2', refillT: 3, consumptionT: 2 },
        { code: 'MT-1', refillT: 0, consumptionT: 0 },
      ],
      totals: { refillT: 3, consumptionT: 2 },
    });
  });

  it('counts a drop on the local day of the reading that shows it', async () => {
    const { manager, sendReadings } = await setUpTank(server);
    await sendReadings([
      { at: '2027-03-09T22:50:00Z', rawT: 10 },
      { at: '2027-03-09T22:59:59Z', rawT: 9.5 },
      { at: '2027-03-09T23:00:00Z', rawT: 8 },
    ]);

    expect((await getReport(manager, '2027-03-09')).totals.consumptionT).toBe(0.5);
    expect((await getReport(manager, '2027-03-10')).totals.consumptionT).toBe(1.5);
  });
});
