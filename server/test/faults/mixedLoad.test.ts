import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, inject, it } from 'vitest';
import { serviceMessages } from '../../src/db/schema/chat.ts';
import { tasks, trips } from '../../src/db/schema/dispatch.ts';
import { notifications } from '../../src/db/schema/notifications.ts';
import { photos } from '../../src/db/schema/photos.ts';
import { positions } from '../../src/db/schema/positions.ts';
import { tankReadings, tankRefills, tanks } from '../../src/db/schema/tanks.ts';
import { livePositions } from '../../src/db/schema/vehicles.ts';
import { lockTable } from '../support/databaseLocks.ts';
import { connectSocket } from '../support/eventSocket.ts';
import { createCompany, createDeskUser } from '../support/factories.ts';
import { Cluster, POOL_SIZE } from './cluster.ts';
import { setUpDatabase } from './database.ts';
import { createFaultSchedule } from './faultSchedule.ts';
import { runLoad } from './loadRun.ts';
import { RetryingClient, sendOnce } from './retryingClient.ts';
import { createChatWorkload } from './workloads/chat.ts';
import { createDispatchWorkload, LOAD_M3 } from './workloads/dispatch.ts';
import { createPositionWorkload } from './workloads/positions.ts';
import { createTankWorkload, DROP_T, LEVELS_T } from './workloads/tanks.ts';

const { writeCount, killCount } = inject('load');
const database = setUpDatabase();
const { db } = database;
const cluster = new Cluster(database.url);
const client = new RetryingClient(() => cluster.pickOrigin());

// Each workload records the writes that were acknowledged to it.
let company, desk, dispatch, chat, tracking, tank;

beforeAll(async () => {
  company = await createCompany(database);
  desk = await createDeskUser(database);
  dispatch = await createDispatchWorkload(client, company);
  chat = await createChatWorkload(client, company, desk);
  tracking = await createPositionWorkload(client, company);
  tank = await createTankWorkload(client, company, database);

  await cluster.start();
  await runLoad(client, {
    workers: [dispatch, chat, tracking, tank].flatMap(({ workers }) => workers),
    faultSteps: createFaultSchedule(cluster, killCount),
    writeCount,
  });
  const droppedCommits = cluster.nodes.map(({ proxy }) => proxy.droppedCommitCount);
  console.log({ killCount, ...client.counts, droppedCommits, statuses: client.countsByStatus });
});

afterAll(() => cluster.stop());

function sortBy(rows, ...fields: string[]) {
  const getKey = (row) => JSON.stringify(fields.map((field) => row[field]));
  return rows.toSorted((first, second) =>
    getKey(first).localeCompare(getKey(second), 'en', { numeric: true }),
  );
}

async function expectStoredRows(table, expectedRows, ...keyFields: string[]) {
  expect(expectedRows).not.toHaveLength(0);
  expect(sortBy(await db.select().from(table), ...keyFields)).toMatchObject(
    sortBy(expectedRows, ...keyFields),
  );
}

async function findNotifications(type) {
  return db.select().from(notifications).where(eq(notifications.type, type));
}

describe('the run', () => {
  it(`has at least ${writeCount} acknowledged writes`, () => {
    expect(client.counts.acknowledgedWrites).toBeGreaterThanOrEqual(writeCount);
  });

  it('meets no error status other than 503', () => {
    expect(Object.keys(client.countsByStatus)).toEqual(['200', '201', '503']);
  });
});

describe('the database holds exactly the acknowledged', () => {
  it('tasks, each in the status that its trips give it', () =>
    expectStoredRows(tasks, dispatch.tasks, 'id'));

  it('trips, with the time of every stage', () => expectStoredRows(trips, dispatch.trips, 'id'));

  it('messages, at their acknowledged sequences', () => {
    const messages = chat.messages.map(({ hasPhoto, ...message }) => ({
      ...message,
      photoId: hasPhoto ? expect.any(String) : null,
    }));
    return expectStoredRows(serviceMessages, messages, 'id');
  });

  it('photos of messages and signatures', async () => {
    const owners = [
      ...(await db.select({ id: serviceMessages.photoId }).from(serviceMessages)),
      ...(await db.select({ id: trips.signaturePhotoId }).from(trips)),
    ].filter(({ id }) => id !== null);
    expect(owners).toHaveLength(
      chat.messages.filter(({ hasPhoto }) => hasPhoto).length +
        dispatch.trips.filter(({ status }) => status === 'returned').length,
    );
    await expectStoredRows(photos, owners, 'id');
  });

  it('fixes', () => expectStoredRows(positions, tracking.fixes, 'vehicleId', 'at'));

  it('tank readings', () => expectStoredRows(tankReadings, tank.readings, 'at'));

  it('refills', () =>
    expectStoredRows(
      tankRefills,
      tank.refillIds.map((id) => ({ id })),
      'id',
    ));
});

describe('derived state', () => {
  it('numbers the messages without a gap', () => {
    const sequences = sortBy(chat.messages, 'sequence').map(({ sequence }) => sequence);
    expect(sequences).toEqual(sequences.map((_, index) => index + 1));
  });

  it('gives a reader who followed `since` every message once, in order', async () => {
    await chat.receiveMessages();
    expect(chat.receivedIds).toEqual(sortBy(chat.messages, 'sequence').map(({ id }) => id));
  });

  it('reports the volume of the delivered trips', async () => {
    const getDate = (dayOffset) =>
      new Date(Date.now() + dayOffset * 86_400_000).toJSON().slice(0, 10);
    const path = `/reports?groupBy=grade&from=${getDate(-1)}&to=${getDate(1)}`;
    const tripCount = dispatch.trips.filter(({ status }) => status === 'returned').length;
    expect((await client.get(company.manager, path)).items).toMatchObject([
      { tripCount, deliveredM3: tripCount * LOAD_M3 },
    ]);
  });

  it('puts each vehicle at its newest fix', () => {
    const newestFixes = new Map(tracking.fixes.map((fix) => [fix.vehicleId, fix]));
    return expectStoredRows(livePositions, [...newestFixes.values()], 'vehicleId');
  });

  it('puts the tank at its newest reading', () => {
    const { at, rawT } = tank.readings.at(-1);
    return expectStoredRows(tanks, [{ lastReadingAt: at, lastRawT: rawT, alarm: true }], 'id');
  });

  it('counts each drop of the tank level once', async () => {
    const readings = await db.select().from(tankReadings).orderBy(tankReadings.at);
    const dropCount = tank.refillIds.length * (LEVELS_T.length - 1);
    expect(readings.at(-1).cumulativeConsumptionT).toBe(dropCount * DROP_T);
  });
});

describe('one notification is stored', () => {
  it('per message and recipient', async () => {
    const expectedPairs = chat.messages.flatMap(({ id, userId }) =>
      (userId === desk.id ? [company.manager, company.dispatcher] : [desk]).map((recipient) => ({
        messageId: id,
        userId: recipient.id,
      })),
    );
    expect(sortBy(await findNotifications('service_message'), 'messageId', 'userId')).toMatchObject(
      sortBy(expectedPairs, 'messageId', 'userId'),
    );
  });

  it.each([
    ['trip_assigned', ['returned', 'cancelled']],
    ['trip_cancelled', ['cancelled']],
  ])('of type %s per trip', async (type, statuses) => {
    const expectedTrips = dispatch.trips.filter(({ status }) => statuses.includes(status));
    expect((await findNotifications(type)).map(({ subjectId }) => subjectId).sort()).toEqual(
      expectedTrips.map(({ id }) => id).sort(),
    );
  });

  it('per tank alarm', async () => {
    expect(await findNotifications('tank_alarm')).toHaveLength(tank.refillIds.length);
  });
});

describe('with no manual step', () => {
  it('no transaction stays open', async () => {
    const query = sql`select from pg_stat_activity
      where datname = current_database() and state like 'idle in transaction%'`;
    await expect.poll(async () => (await db.execute(query)).rowCount).toBe(0);
  });

  it.each([0, 1])('node %i delivers the events of the other node', async (index) => {
    const origins = cluster.getOrigins();
    const { token } = company.manager;
    // A node can still be finding its dead connections, and a socket that meets one is closed.
    const sockets = [];
    await expect
      .poll(
        async () => {
          sockets.push(await connectSocket(origins[index], JSON.stringify({ token })));
          await sendOnce(
            `${origins[1 - index]}/service/typing?companyId=${company.id}`,
            desk.token,
            {},
          );
          return sockets.flatMap(({ events }) => events.map(({ topic }) => topic));
        },
        { interval: 1_000 },
      )
      .toContain('typing');
  });

  it('every pooled connection is usable', async () => {
    const lock = await lockTable(database.url, 'sessions');
    const requests = cluster.getOrigins().flatMap((origin) => {
      const nodeClient = new RetryingClient(() => origin);
      return Array.from({ length: POOL_SIZE }, () => nodeClient.get(desk, '/auth/account'));
    });
    await lock.waitForBlockedQueries(requests.length).finally(lock.release);
    await Promise.all(requests);
  });
});
