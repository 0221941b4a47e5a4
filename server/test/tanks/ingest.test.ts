import { addSeconds, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { subscribeToEvents } from '../support/eventSocket.ts';
import { createTank, setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('POST /ingest/tank-readings', () => {
  it('stores the usable readings and gives a reason for each other one', async () => {
    const { sendReadings } = await setUpTank(server);
    const response = await sendReadings([
      { rawT: 12, at: addSeconds(server.now, 120) },
      { rawT: 12, at: addSeconds(server.now, 121) },
      { rawT: 12, sensorId: 'unknown' },
      { rawT: 65_535 },
      { rawT: 12, at: new Date(0) },
    ]);
    expect(response.body).toEqual({
      storedCount: 1,
      discardedItems: [
        { index: 1, reason: 'future_time' },
        { index: 2, reason: 'unknown_sensor' },
        { index: 3, reason: 'out_of_range' },
        { index: 4, reason: 'clock_not_set' },
      ],
    });
  });

  it('treats another company’s sensor as unknown', async () => {
    const { sendReadings } = await setUpTank(server);
    const other = await setUpTank(server);
    await sendReadings([{ sensorId: other.tank.sensorId, rawT: 12 }]);
    expect((await other.getTank()).remainingT).toBeNull();
  });

  it('replaces a stored reading that has the same time', async () => {
    const { sendLevels, sendReadings, getTank, getTotals } = await setUpTank(server);
    await sendLevels(20, 15);
    await sendReadings([{ rawT: 19 }]);
    expect((await getTank()).remainingT).toBe(19);
    expect((await getTotals()).consumptionT).toBe(1);
  });

  it.each([
    { rawT: -0.4, expectedT: 0 },
    { rawT: 31, expectedT: 30 },
  ])('clamps rawT=$rawT to $expectedT t', async ({ rawT, expectedT }) => {
    const { sendLevels, getTank } = await setUpTank(server);
    await sendLevels(rawT);
    expect((await getTank()).remainingT).toBe(expectedT);
  });

  it('refuses more than 500 readings', async () => {
    const { sendReadings } = await setUpTank(server);
    const response = await sendReadings(Array(501).fill({ rawT: 1 }));
    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Send at most 500 readings at once.' },
    });
  });

  it('accepts concurrent batches that name the tanks in opposite orders', async () => {
    const { company, tank, sendReadings } = await setUpTank(server);
    const sensorIds = [tank.sensorId, (await createTank(server, company)).sensorId];
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        sendReadings(
          (index % 2 ? sensorIds : sensorIds.toReversed()).map((sensorId) => ({
            sensorId,
            at: subMinutes(server.now, index),
            rawT: 10,
          })),
        ),
      ),
    );
    expect(responses.map(({ body }) => body.storedCount)).toEqual(Array(10).fill(2));
  });

  it('coalesces the events of a burst of readings', async () => {
    const { company, sendLevels } = await setUpTank(server);
    const socket = await subscribeToEvents(server, company.dispatcher);
    await sendLevels(20, 19, 18, 17, 16, 15);
    expect((await socket.drainEvents()).length).toBeLessThan(6);
  });

  it('sends an event only to accounts that can view tanks', async () => {
    const { company, sendLevels } = await setUpTank(server);
    const dispatcherSocket = await subscribeToEvents(server, company.dispatcher);
    const driverSocket = await subscribeToEvents(server, await company.createDriver());
    await sendLevels(20);
    expect(await dispatcherSocket.drainEvents()).toEqual([{ topic: 'tanks' }]);
    expect(await driverSocket.drainEvents()).toEqual([]);
  });
});
