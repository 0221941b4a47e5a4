import { addMinutes } from 'date-fns';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SCANNED_ROW_COUNT } from '../../src/db/firstMatches.ts';
import { MAX_SCANNED_ROW_COUNT } from '../../src/modules/dispatch/tasks/searchQueries.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function searchTasks({ dispatcher }, search: string, limit = 50) {
  const query = new URLSearchParams({ search, limit: String(limit) });
  const { items } = (await dispatcher.get(`/tasks?${query}`)).body;
  const { taskCount } = (await dispatcher.get(`/tasks/totals?${query}`)).body;
  return { pourParts: items.map(({ pourPart }) => pourPart), taskCount };
}

describe('task search', () => {
  it.each([
    ['#', 'Pier #3', 'Pier 3'],
    ['b/2', 'Block B/2', 'Block B/1 and A/2'],
    ["'", "Owner's slab", 'Owner slab'],
    ['\\', 'East\\West', 'East/West'],
    ['&', 'Stairs & ramp', 'Stairs and ramp'],
    ['ПЛ', 'Плита', 'Стена'],
    ['楼板', '三层楼板', '板楼'],
  ])('finds %s in "%s" and not in "%s"', async (search, matchingText, otherText) => {
    const company = await createCompany(server);
    await company.createTask({ pourPart: matchingText });
    await company.createTask({ pourPart: otherText });

    expect(await searchTasks(company, search)).toEqual({ pourParts: [matchingText], taskCount: 1 });
  });

  it('finds a task by two letters of its project’s new name', async () => {
    const company = await createCompany(server);
    await company.createTask({ pourPart: 'Slab' });
    await company.dispatcher.patch(`/projects/${company.project.id}`, { name: 'Quay' });

    expect(await searchTasks(company, 'qu')).toEqual({ pourParts: ['Slab'], taskCount: 1 });
  });

  it('returns a task once when its project matches too', async () => {
    const company = await createCompany(server);
    const { id: projectId } = await company.createProject({ name: 'Canal Bridge' });
    await company.createTask({ projectId, pourPart: 'Bridge deck' });

    expect(await searchTasks(company, 'bridge')).toEqual({
      pourParts: ['Bridge deck'],
      taskCount: 1,
    });
  });

  it.each([
    ['a longer scan', SCANNED_ROW_COUNT],
    ['the indexes', MAX_SCANNED_ROW_COUNT],
  ])('fills a page with old matches through %s', async (_method, otherTaskCount) => {
    const company = await createCompany(server);
    const { id: projectId } = await company.createProject({ name: 'Wall Street' });
    const createTaskAt = (minute: number, values) =>
      company.createTask({ requiredAt: addMinutes(server.now, minute), ...values });
    await createTaskAt(-3, { pourPart: 'Oldest wall' });
    await createTaskAt(-2, { pourPart: 'Old wall' });
    await createTaskAt(-1, { pourPart: 'Old slab', projectId });
    await createTaskAt(1, { pourPart: 'New wall' });
    await server.db.execute(sql`
      insert into tasks (company_id, code, project_id, plant_id, grade, pour_part, ordered_m3,
        slump_mm, required_at, created_at)
      select ${company.id}, 'T-' || number, ${company.project.id}, ${company.plant.id}, 'C30', '',
        6, 120, ${server.now}, ${server.now}
      from generate_series(1, ${otherTaskCount}::int) as number`);

    expect(await searchTasks(company, 'wall', 3)).toEqual({
      pourParts: ['New wall', 'Old slab', 'Old wall'],
      taskCount: 4,
    });
  });

  it('finds exactly the tasks that contain the term', async () => {
    const createText = (maxLength: number) =>
      fc.string({ unit: fc.constantFrom(...`qQz'\\%_&!:*(東`), minLength: 1, maxLength });
    const company = await createCompany(server);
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
