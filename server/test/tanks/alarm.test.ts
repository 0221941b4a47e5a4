import { subMinutes, subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { setUpTank } from '../support/tanks.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('the tank alarm', () => {
  it('names the tank, its level and its site', async () => {
    const { tank, sendLevels, getNotifications } = await setUpTank(server, { code: 'MT-03' });
    await sendLevels(4);
    expect(await getNotifications()).toMatchObject([
      {
        type: 'tank_alarm',
        subjectId: tank.id,
        title: 'Tank MT-03 is low',
        body: '4.0 t left (13%) at Main Project.',
      },
    ]);
  });

  it.each([
    { scenario: 'a level exactly at the threshold', levelsT: [10, 4.5], expectedCount: 0 },
    { scenario: 'a drop and a lower reading', levelsT: [10, 4, 3], expectedCount: 1 },
    {
      scenario: 'a level wavering at the threshold',
      levelsT: [4.55, 4.45, 4.55, 4.45, 4.79, 4.4],
      expectedCount: 1,
    },
    {
      scenario: 'a recovery by the tolerance and a second drop',
      levelsT: [4, 4.8, 4],
      expectedCount: 2,
    },
  ])('notifies $expectedCount times for $scenario', async ({ levelsT, expectedCount }) => {
    const { sendLevels, getNotifications } = await setUpTank(server);
    await sendLevels(...levelsT);
    expect(await getNotifications()).toHaveLength(expectedCount);
  });

  it('notifies only users with the tank permission', async () => {
    const { company, sendLevels, getNotifications } = await setUpTank(server);
    const operator = await company.createDriver({ tankPermission: true });
    await sendLevels(4);
    expect(await getNotifications(operator)).toHaveLength(1);
    expect(await getNotifications(company.dispatcher)).toEqual([]);
  });

  it('notifies once for concurrent low readings', async () => {
    const { sendReadings, getNotifications } = await setUpTank(server);
    await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        sendReadings([{ at: subSeconds(server.now, 16 - index), rawT: 4 }]),
      ),
    );
    expect(await getNotifications()).toHaveLength(1);
  });

  it('does not notify again after a restart', async () => {
    const { sendLevels, getNotifications } = await setUpTank(server);
    await sendLevels(4);
    await server.app.close();
    await server.start();
    await sendLevels(3);
    expect(await getNotifications()).toHaveLength(1);
  });

  it('does not notify again for a retried batch', async () => {
    const { sendReadings, getNotifications } = await setUpTank(server);
    const readings = [{ at: subMinutes(server.now, 5), rawT: 10 }, { rawT: 4 }];
    await sendReadings(readings);
    await sendReadings(readings);
    expect(await getNotifications()).toHaveLength(1);
  });

  it('ignores a late, older reading', async () => {
    const { sendReadings, getTank, getNotifications } = await setUpTank(server);
    await sendReadings([{ rawT: 20 }]);
    await sendReadings([{ at: subMinutes(server.now, 60), rawT: 2 }]);
    expect(await getTank()).toMatchObject({ remainingT: 20, alarm: false });
    expect(await getNotifications()).toEqual([]);
  });

  it('fires on a calibration', async () => {
    const { manager, path, sendLevels, getNotifications } = await setUpTank(server);
    await sendLevels(6);
    await manager.post(`${path}/calibrations`, { actualT: 4 });
    expect(await getNotifications()).toHaveLength(1);
  });

  it('fires on a raised threshold', async () => {
    const { manager, path, sendLevels, getNotifications } = await setUpTank(server);
    await sendLevels(6);
    expect((await manager.patch(path, { lowAlarmPct: 25 })).body.alarm).toBe(true);
    expect(await getNotifications()).toHaveLength(1);
  });
});
