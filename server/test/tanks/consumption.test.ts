import { addMinutes, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { tankReadings } from '../../src/db/schema/tanks.ts';
import { accumulateConsumption } from '../../src/modules/tanks/consumptionRules.ts';
import { setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('consumption', () => {
  it.each([
    { levelsT: [10, 9, 12, 11], expectedT: 2 },
    { levelsT: [20, 20, 0, 20, 20], expectedT: 0 },
    { levelsT: [20, 20, 0, 0, 20], expectedT: 0 },
    { levelsT: [10, 10, 29, 10, 9], expectedT: 1 },
    { levelsT: [20, 0, 20, 0, 19], expectedT: 1 },
    { levelsT: [20, 5, 5, 5, 5, 5, 5, 20], expectedT: 15 },
    { levelsT: [10, 10.3, 10], expectedT: 0 },
    { levelsT: [10, 10.31, 10], expectedT: 0.31 },
  ])('is $expectedT t for the levels $levelsT', async ({ levelsT, expectedT }) => {
    const { sendLevels, getTotals } = await setUpTank(server);
    await sendLevels(...levelsT);
    expect((await getTotals()).consumptionT).toBe(expectedT);
  });

  it('is at most 0.1 t for a still tank with ±0.05 t of noise for a day', async () => {
    const { sendReadings, getTotals } = await setUpTank(server);
    const noiseKg = fc.sample(fc.noBias(fc.integer({ min: -50, max: 50 })), {
      numRuns: 288,
      seed: 1,
    });
    await sendReadings(
      noiseKg.map((kilograms, index) => ({
        at: subMinutes(server.now, 5 * index),
        rawT: 20 + kilograms / 1000,
      })),
    );
    expect((await getTotals()).consumptionT).toBeLessThanOrEqual(0.1);
  });

  it('ignores a calibration', async () => {
    const { manager, path, sendLevels, getTotals } = await setUpTank(server);
    await sendLevels(20);
    await manager.post(`${path}/calibrations`, { actualT: 15 });
    await sendLevels(20);
    expect((await getTotals()).consumptionT).toBe(0);
  });

  it('restarts from the first reading of a new sensor', async () => {
    const { manager, path, sendLevels, sendReadings, getTotals } = await setUpTank(server);
    await sendLevels(20, 19);
    await manager.patch(path, { sensorId: 'replacement' });
    for (const rawT of [12, 11]) {
      server.advanceClock({ minutes: 5 });
      await sendReadings([{ sensorId: 'replacement', rawT }]);
    }
    expect((await getTotals()).consumptionT).toBe(2);
  });

  it('counts a drop in the period of the reading that shows it', async () => {
    const { sendLevels, getTotals } = await setUpTank(server);
    await sendLevels(20, 19, 17);
    const start = server.now;
    await sendLevels(14, 10);
    expect((await getTotals({ start, end: server.now })).consumptionT).toBe(2 + 3);
  });

  /** Sends the samples in the batches that `listBatches` makes, and compares with a single pass. */
  async function expectSameSeries(rawLevelsT: number[], listBatches) {
    const readingArbitrary = fc.record({
      gapMinutes: fc.constantFrom(1, 5, 10, 15, 30, 31, 90),
      rawT: fc.constantFrom(...rawLevelsT),
      arrivalIndex: fc.nat(7),
    });
    const property = fc.asyncProperty(
      fc.array(readingArbitrary, { minLength: 8, maxLength: 25 }),
      async (samples) => {
        const { tank, sendReadings } = await setUpTank(server);
        let at = subMinutes(server.now, 3_000);
        const readings = samples.map((sample) => {
          at = addMinutes(at, sample.gapMinutes);
          return { ...sample, at, sensorRevision: 0 };
        });
        for (const batch of listBatches(readings)) await sendReadings(batch);

        const storedRows = await server.db
          .select()
          .from(tankReadings)
          .where(eq(tankReadings.tankId, tank.id))
          .orderBy(tankReadings.at);
        const expectedRows = accumulateConsumption([], readings, tank.capacityT).map(
          ({ referenceT, cumulativeConsumptionT }) => ({ referenceT, cumulativeConsumptionT }),
        );
        expect(storedRows).toMatchObject(expectedRows);
      },
    );
    await fc.assert(property, { numRuns: 40, seed: 5 });
  }

  it('stores the same series for any arrival order and batching', async () => {
    await expectSameSeries([0, 0.1, 9, 16.9, 17, 19.9, 20, 20.2, 22, 29], (readings) =>
      Array.from({ length: 8 }, (_, index) =>
        readings.filter(({ arrivalIndex }) => arrivalIndex === index),
      ),
    );
  }, 60_000);

  it('stores the same series for readings that arrive in order, two at a time', async () => {
    await expectSameSeries([0, 0.1, 17, 18, 19.9, 20, 20.2, 22], (readings) =>
      readings.flatMap((_, index) => (index % 2 === 0 ? [readings.slice(index, index + 2)] : [])),
    );
  }, 60_000);
});
