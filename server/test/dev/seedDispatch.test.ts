import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { seedDispatch } from '../../dev/seed/dispatch/seedDispatch.ts';
import { SAMPLE_COMPANY_ID, seedSampleCompany } from '../../dev/seed/sampleCompany.ts';
import { runTransaction } from '../../src/db/client.ts';
import { OPEN_TRIP_STATUSES, TASK_STATUSES, tasks } from '../../src/db/schema/dispatch.ts';
import { createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

beforeAll(() => runTransaction(server.db, (tx) => seedSampleCompany(tx, server.now)));

// Each case is a later start on the same database.
it.each(['2027-03-10T09:00:00Z', '2027-03-11T00:05:00Z', '2027-03-14T23:55:00Z'])(
  'opens on tasks in every status and trips in every stage at %s',
  async (startTime) => {
    server.now = new Date(startTime);
    await seedDispatch(server.app.context);

    const dispatcher = await createUser(server, {
      companyId: SAMPLE_COMPANY_ID,
      role: 'dispatcher',
    });
    const listStatuses = async (url: string) =>
      new Set((await dispatcher.get(url)).body.items.map(({ status }) => status));
    expect(await listStatuses('/tasks?today=true')).toEqual(new Set(TASK_STATUSES));
    expect(await listStatuses('/trips?state=open')).toEqual(new Set(OPEN_TRIP_STATUSES));
  },
);

it('adds nothing on a second start in one day', async () => {
  const countTasks = () => server.db.$count(tasks, eq(tasks.companyId, SAMPLE_COMPANY_ID));
  await seedDispatch(server.app.context);
  const expectedCount = await countTasks();
  await seedDispatch(server.app.context);
  expect(await countTasks()).toBe(expectedCount);
});
