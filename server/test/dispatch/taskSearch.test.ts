import { addDays, addMilliseconds, addMinutes } from 'date-fns';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SCANNED_TASK_COUNT } from '../../src/modules/dispatch/tasks/searchQueries.ts';
import { createCompany } from '../support/factories.ts';
import { readAllPages } from '../support/pages.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function searchTasks({ dispatcher }, search: string, limit = 50) {
  const query = new URLSearchParams({ search, limit: String(limit) });
  const { items } = (await dispatcher.get(`/tasks?${query}`)).body;
  const { taskCount } = (await dispatcher.get(`/tasks/totals?${query}`)).body;
  return { pourParts: items.map(({ pourPart }) => pourPart), taskCount };
}

/** Adds tasks without a pour part, which a search scans before it uses an index. */
async function insertBlankTasks(company, taskCount: number, requiredAt: Date) {
  await server.db.execute(sql`
    insert into tasks (company_id, code, project_id, plant_id, grade, pour_part, ordered_m3,
      slump_mm, required_at, created_at)
    select ${company.id}, 'T-' || ${requiredAt.getTime()} || '-' || number, ${company.project.id}, ${company.plant.id}, 'C30', '',
      6, 120, ${requiredAt}, ${server.now}
    from generate_series(1, ${taskCount}::int) as number`);
}

describe.each([
  ['a scan', 0],
  ['the indexes', SCANNED_TASK_COUNT],
])('task search through %s', (_method, laterTaskCount) => {
  async function createSearchedCompany() {
    const company = await createCompany(server);
    await insertBlankTasks(company, laterTaskCount, addDays(server.now, 30));
    return company;
  }

  it.each([
    ['#', 'Pier #3', 'Pier 3'],
    ['b/2', 'Block B/2', 'Block B/1 and A/2'],
    ["'", "Owner's slab", 'Owner slab'],
    ['\\', 'East\\West', 'East/West'],
    ['&', 'Stairs & ramp', 'Stairs and ramp'],
    ['2%', 'Fall of 2%', 'Fall of 20'],
    ['ПЛ', 'Плита', 'Стена'],
    ['İskele', 'İskele slab', 'Stele slab'],
    ['楼板', '三层楼板', '板楼'],
    ['Ｂ２ wall', 'B2 wall', 'B3 wall'],
    ['Ｂ２ wall', 'Ｂ２ wall', 'Ｂ３ wall'],
    ['wall of the east wing', 'Wall of the east wing', 'Wall of the west wing'],
  ])('finds %s in "%s" and not in "%s"', async (search, matchingText, otherText) => {
    const company = await createSearchedCompany();
    await company.createTask({ pourPart: matchingText });
    await company.createTask({ pourPart: otherText });

    expect(await searchTasks(company, search)).toEqual({ pourParts: [matchingText], taskCount: 1 });
  });

  it('finds a task by two letters of its project’s new name', async () => {
    const company = await createSearchedCompany();
    const { id: projectId } = await company.createProject();
    await company.createTask({ projectId, pourPart: 'Slab' });
    await company.dispatcher.patch(`/projects/${projectId}`, { name: 'Quay' });

    expect(await searchTasks(company, 'qu')).toEqual({ pourParts: ['Slab'], taskCount: 1 });
  });

  it('returns a task once when its project matches too', async () => {
    const company = await createSearchedCompany();
    const { id: projectId } = await company.createProject({ name: 'Canal Bridge' });
    await company.createTask({ projectId, pourPart: 'Bridge deck' });

    expect(await searchTasks(company, 'bridge')).toEqual({
      pourParts: ['Bridge deck'],
      taskCount: 1,
    });
  });

  it('finds no task of another company', async () => {
    const company = await createSearchedCompany();
    await company.createTask({ pourPart: 'Own ramp' });
    await (await createCompany(server)).createTask({ pourPart: 'Foreign ramp' });

    expect(await searchTasks(company, 'ramp')).toEqual({ pourParts: ['Own ramp'], taskCount: 1 });
  });

  it('finds a task that moved to another week', async () => {
    const company = await createSearchedCompany();
    const task = await company.createTask({ pourPart: 'Moved ramp' });
    const requiredAt = addDays(server.now, 15);

    const response = await company.dispatcher.patch(`/tasks/${task.id}`, { requiredAt });

    expect(response.status).toBe(200);
    expect((await searchTasks(company, 'ramp')).pourParts).toEqual(['Moved ramp']);
  });

  it('finds exactly the tasks that contain the term', async () => {
    const createText = (maxLength: number) =>
      fc.string({ unit: fc.constantFrom(...`qQz'\\%_&!:*(東`), minLength: 1, maxLength });
    const company = await createSearchedCompany();
    const pourParts = fc.sample(createText(8), { numRuns: 40, seed: 6 });
    for (const pourPart of pourParts) await company.createTask({ pourPart });

    const property = fc.asyncProperty(createText(4), async (search) => {
      const expectedParts = pourParts.filter((text) =>
        text.toLowerCase().includes(search.toLowerCase()),
      );
      const found = await searchTasks(company, search);
      expect(found.pourParts.toSorted()).toEqual(expectedParts.toSorted());
    });
    await fc.assert(property, { numRuns: 100, seed: 6 });
  });
});

describe('task search in a long list', () => {
  it('fills a page with old matches of its own text and of projects', async () => {
    const company = await createCompany(server);
    const { id: projectId } = await company.createProject({ name: 'Wall Street' });
    const createTaskAt = (minute: number, values) =>
      company.createTask({ requiredAt: addMinutes(server.now, minute), ...values });
    await createTaskAt(-3, { pourPart: 'Oldest wall' });
    await createTaskAt(-2, { pourPart: 'Old wall' });
    await createTaskAt(-1, { pourPart: 'Old slab', projectId });
    await createTaskAt(1, { pourPart: 'New wall' });
    await insertBlankTasks(company, SCANNED_TASK_COUNT, server.now);

    expect(await searchTasks(company, 'wall', 3)).toEqual({
      pourParts: ['New wall', 'Old slab', 'Old wall'],
      taskCount: 4,
    });
  });

  /** Around the start of a segment, which is a Thursday at midnight UTC, and far from it. */
  const REQUIRED_TIMES = [
    '2005-05-10T08:00:00.000Z',
    '2025-12-29T08:00:00.000Z',
    '2025-12-31T23:59:59.000Z',
    '2026-01-01T00:00:00.000Z',
    '2026-01-03T08:00:00.000Z',
    '2026-01-05T08:00:00.000Z',
    '2026-01-07T23:59:59.000Z',
    '2026-01-08T00:00:00.000Z',
    '2062-01-08T08:00:00.000Z',
  ];

  it.each([
    ['latest', '', REQUIRED_TIMES.toReversed(), 1],
    ['earliest', '&from=2001-01-01', REQUIRED_TIMES, -1],
  ])(
    'pages through the weeks, %s first',
    async (_order, filter, expectedTimes, precedingOffsetMs) => {
      const company = await createCompany(server);
      for (const time of expectedTimes.toReversed()) {
        await company.createTask({ pourPart: 'Wall', requiredAt: new Date(time) });
        // Keeps the scan of every page from finding the next match.
        await insertBlankTasks(
          company,
          SCANNED_TASK_COUNT,
          addMilliseconds(time, precedingOffsetMs),
        );
      }

      const items = await readAllPages(company.dispatcher, `/tasks?search=wall&limit=2${filter}`);

      expect(items.map(({ requiredAt }) => requiredAt)).toEqual(expectedTimes);
    },
  );

  it.each([
    ['latest', '', -1],
    ['earliest', '&from=2001-01-01', 1],
  ])('pages through more projects than a page holds, %s first', async (_order, filter, dayStep) => {
    const company = await createCompany(server);
    const quays = [];
    for (const name of ['Quay 0', 'Quay 1', 'Quay 2', 'Quay 3', 'Quay 4']) {
      quays.push(await company.createProject({ name }));
    }
    const expectedIds = [];
    for (const [index, quayIndex] of [4, 4, 4, 4, 3, 2, 4, 1, 0, 3].entries()) {
      const requiredAt = addDays(server.now, index * dayStep);
      const task = await company.createTask({ projectId: quays[quayIndex].id, requiredAt });
      await insertBlankTasks(company, SCANNED_TASK_COUNT, addMinutes(requiredAt, -dayStep));
      expectedIds.push(task.id);
    }

    const items = await readAllPages(company.dispatcher, `/tasks?search=quay&limit=2${filter}`);

    expect(items.map(({ id }) => id)).toEqual(expectedIds);
  });

  it('puts today’s active matches first, whichever week they were required in', async () => {
    const company = await createCompany(server);
    await insertBlankTasks(company, SCANNED_TASK_COUNT, server.now);
    await company.createTask({ pourPart: 'Planned wall', requiredAt: addMinutes(server.now, 1) });
    const requiredAt = addDays(server.now, 8);
    await company.createTask({ pourPart: 'Active wall', status: 'active', requiredAt });

    const { items } = (await company.dispatcher.get('/tasks?search=wall&today=true')).body;

    expect(items).toMatchObject([{ pourPart: 'Active wall' }, { pourPart: 'Planned wall' }]);
  });
});
