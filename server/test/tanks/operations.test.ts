import { randomUUID } from 'node:crypto';
import { subDays, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('a refill', () => {
  it('leaves the level unchanged and awaits the next reading', async () => {
    const { manager, path, sendLevels, getTank } = await setUpTank(server);
    await sendLevels(5);
    await manager.post(`${path}/refills`, { addedT: 20 });
    expect(await getTank()).toMatchObject({ remainingT: 5, isAwaitingSensor: true });
    await sendLevels(25);
    expect(await getTank()).toMatchObject({ remainingT: 25, isAwaitingSensor: false });
  });

  it('is counted once when its request is retried concurrently', async () => {
    const { manager, path, getTotals } = await setUpTank(server);
    const refill = { id: randomUUID(), addedT: 20.35 };
    await Promise.all([1, 2, 3].map(() => manager.post(`${path}/refills`, refill)));
    expect((await getTotals()).refillT).toBe(20.35);
  });

  it.each([0, 30.1])('is refused with addedT=%d', async (addedT) => {
    const { manager, path } = await setUpTank(server);
    expect((await manager.post(`${path}/refills`, { addedT })).body.fieldErrors).toHaveProperty(
      'addedT',
    );
  });

  it('leaves the totals when deleted', async () => {
    const { manager, path, getTotals } = await setUpTank(server);
    const refill = await manager.post(`${path}/refills`, { addedT: 20 });
    await manager.delete(`${path}/refills/${refill.body.id}`);
    expect((await getTotals()).refillT).toBe(0);
  });

  it('cannot be deleted through another tank', async () => {
    const owner = await setUpTank(server);
    const { manager, path } = await setUpTank(server);
    const refill = await owner.manager.post(`${owner.path}/refills`, { addedT: 20 });
    expect((await manager.delete(`${path}/refills/${refill.body.id}`)).status).toBe(404);
  });

  it('is listed newest first, page by page, with its operator', async () => {
    const { manager, path } = await setUpTank(server);
    for (const addedT of [1, 2, 3]) {
      server.advanceClock({ minutes: 1 });
      await manager.post(`${path}/refills`, { addedT });
    }
    const firstPage = (await manager.get(`${path}/refills?limit=2`)).body;
    const secondPage = (await manager.get(`${path}/refills?cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.items, ...secondPage.items]).toMatchObject(
      [3, 2, 1].map((addedT) => ({ addedT, userName: 'Test Manager' })),
    );
  });
});

describe('a calibration', () => {
  it('sets the offset from the latest raw reading, at once', async () => {
    const { manager, path, sendLevels, getTank } = await setUpTank(server);
    await sendLevels(5);
    const response = await manager.post(`${path}/calibrations`, { actualT: 6 });
    expect(response.body).toMatchObject({ rawT: 5, actualT: 6, newOffsetT: 1 });
    expect(await getTank()).toMatchObject({ offsetT: 1, remainingT: 6 });
  });

  it('needs a reading', async () => {
    const { manager, path } = await setUpTank(server);
    expect((await manager.post(`${path}/calibrations`, { actualT: 6 })).body.code).toBe(
      'no_reading',
    );
  });

  it.each([-0.1, 30.1])('is refused with actualT=%d', async (actualT) => {
    const { manager, path, sendLevels } = await setUpTank(server);
    await sendLevels(5);
    expect(
      (await manager.post(`${path}/calibrations`, { actualT })).body.fieldErrors,
    ).toHaveProperty('actualT');
  });

  it('applies to later readings only, whenever the earlier ones arrive', async () => {
    const { manager, path, sendLevels, sendReadings } = await setUpTank(server);
    await sendLevels(5);
    server.advanceClock({ minutes: 1 });
    await manager.post(`${path}/calibrations`, { actualT: 6 });
    await sendReadings([{ at: subMinutes(server.now, 120), rawT: 7 }]);
    await sendLevels(4.8);
    const { points } = (await manager.get(`${path}/chart`)).body;
    expect(points.map((point) => point.remainingT)).toEqual([7, 5, 6, 5.8]);
  });

  it('is flagged as unreliable once the reading is over 15 minutes old', async () => {
    const { sendLevels, getTank } = await setUpTank(server);
    await sendLevels(5);
    server.advanceClock({ minutes: 15 });
    expect((await getTank()).isReadingStale).toBe(false);
    server.advanceClock({ seconds: 1 });
    expect((await getTank()).isReadingStale).toBe(true);
  });
});

describe('the chart', () => {
  it('keeps the low, the high and the latest of dense readings', async () => {
    const { manager, path, sendReadings } = await setUpTank(server);
    const outliersT = { 0: 14, 100: 2, 300: 29 };
    await sendReadings(
      Array.from({ length: 480 }, (_, index) => ({
        at: subMinutes(server.now, index + 1),
        rawT: outliersT[index] ?? 13 + (index % 3),
      })),
    );
    const { points } = (await manager.get(`${path}/chart`)).body;
    expect(points).toHaveLength(8 * 2 + 1);
    expect(points).toEqual(
      expect.arrayContaining(
        Object.entries(outliersT).map(([index, remainingT]) => ({
          at: subMinutes(server.now, Number(index) + 1).toISOString(),
          remainingT,
        })),
      ),
    );
  });

  it('covers the readings and refills of the last 7 days', async () => {
    const { manager, path, sendReadings } = await setUpTank(server);
    await manager.post(`${path}/refills`, { addedT: 1 });
    server.advanceClock({ days: 8 });
    await manager.post(`${path}/refills`, { addedT: 2 });
    await sendReadings(
      [8, 6].map((dayCount) => ({ at: subDays(server.now, dayCount), rawT: dayCount })),
    );
    expect((await manager.get(`${path}/chart`)).body).toMatchObject({
      points: [{ remainingT: 6 }],
      refills: [{ addedT: 2 }],
    });
  });
});
