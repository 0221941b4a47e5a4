import { describe, expect, it } from 'vitest';
import { getNextOpening } from '../../src/modules/chat/desk/openingHoursRules.ts';
import { createChat } from '../support/chat.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function createSchedule(weekdays: number[], opensAt = '07:00', closesAt = '18:00') {
  return {
    timeZone: 'Europe/Berlin',
    openingHours: weekdays.map((weekday) => ({ weekday, opensAt, closesAt })),
  };
}

const WORKDAYS = createSchedule([1, 2, 3, 4, 5]);

describe('getNextOpening', () => {
  it.each([
    ['during opening hours', WORKDAYS, '2027-03-10T06:00Z', null],
    ['before opening', WORKDAYS, '2027-03-10T05:59Z', '2027-03-10T06:00Z'],
    ['at closing', WORKDAYS, '2027-03-10T17:00Z', '2027-03-11T06:00Z'],
    ['over a weekend that starts summer time', WORKDAYS, '2027-03-26T18:00Z', '2027-03-29T05:00Z'],
    ['after the week’s only period', createSchedule([3]), '2027-03-10T18:00Z', '2027-03-17T06:00Z'],
    ['in a period past midnight', createSchedule([2], '22:00', '06:00'), '2027-03-10T02:00Z', null],
    ['in a 24-hour period', createSchedule([3], '00:00', '00:00'), '2027-03-10T22:30Z', null],
    ['without opening hours', createSchedule([]), '2027-03-10T12:00Z', null],
  ])('handles a time %s', (_label, schedule, now, expected) => {
    expect(getNextOpening(schedule, new Date(now))).toEqual(expected && new Date(expected));
  });
});

describe('desk availability', () => {
  it('is online for two minutes after a desk account’s activity', async () => {
    const { manager, desk } = await createChat(server);
    server.advanceClock({ days: 1 });
    await desk.get('/desk/overview');
    server.advanceClock({ minutes: 2 });
    expect((await manager.getConversation()).desk.isOnline).toBe(true);

    server.advanceClock({ seconds: 1 });
    expect((await manager.getConversation()).desk.isOnline).toBe(false);
  });

  it('measures the typical reply time as the median wait for a first reply', async () => {
    const { manager, desk } = await createChat(server);
    expect((await manager.getConversation()).desk.typicalReplySeconds).toBeNull();

    for (const minutes of [1, 3, 600]) {
      await manager.sendMessage('Question');
      server.advanceClock({ minutes });
      await manager.sendMessage('Reminder');
      await desk.sendMessage('Answer');
      await desk.sendMessage('Follow-up');
    }
    expect((await manager.getConversation()).desk.typicalReplySeconds).toBe(180);
  });

  it('tells the customer when the desk is back', async () => {
    const { manager, desk } = await createChat(server);
    await desk.put('/desk/settings', createSchedule([4]));

    expect((await manager.getConversation()).desk.nextOpeningAt).toBe('2027-03-11T06:00:00.000Z');
  });

  it.each([
    ['an unknown time zone', { ...WORKDAYS, timeZone: 'Mars/Olympus' }],
    ['a repeated weekday', createSchedule([1, 1])],
    ['an impossible time', createSchedule([1], '25:00')],
  ])('refuses settings with %s', async (_label, settings) => {
    const { desk } = await createChat(server);
    expect((await desk.put('/desk/settings', settings)).status).toBe(400);
  });
});
