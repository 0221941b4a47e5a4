import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { readAllPages } from '../support/pages.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** The clock reads 2027-03-10 10:00 in the company's zone, which is UTC+1. */
async function createCompanyWithTasks() {
  const company = await createCompany(server);
  const bridge = await company.createProject({ name: 'Canal Bridge' });
  const rows = [
    ['OLD-DONE', '2027-03-08T08:00:00Z', { status: 'completed', projectId: bridge.id }],
    ['OLD-ACTIVE', '2027-03-09T08:00:00Z', { status: 'active' }],
    ['EARLY-DONE', '2027-03-09T23:00:00Z', { status: 'completed' }],
    ['CANCELLED', '2027-03-10T07:00:00Z', { status: 'cancelled' }],
    ['LATE', '2027-03-10T22:59:00Z', { grade: 'C30/37' }],
    ['TOMORROW', '2027-03-10T23:00:00Z', { grade: 'C7.5' }],
  ] as const;
  for (const [code, requiredAt, values] of rows) {
    await company.createTask({ code, requiredAt: new Date(requiredAt), ...values });
  }
  return { ...company, bridge };
}

async function listCodes(company, query: string) {
  const tasks = await readAllPages(company.dispatcher, `/tasks?limit=2&${query}`);
  return tasks.map((task) => task.code);
}

describe('the task list', () => {
  it.each([
    ['', ['TOMORROW', 'LATE', 'CANCELLED', 'EARLY-DONE', 'OLD-ACTIVE', 'OLD-DONE']],
    ['today=true', ['OLD-ACTIVE', 'LATE', 'EARLY-DONE', 'CANCELLED']],
    ['from=2027-03-10&to=2027-03-10', ['LATE', 'CANCELLED', 'EARLY-DONE']],
    ['from=2027-03-10', ['EARLY-DONE', 'CANCELLED', 'LATE', 'TOMORROW']],
    ['status=completed', ['EARLY-DONE', 'OLD-DONE']],
    ['search=canal', ['OLD-DONE']],
    ['search=ｃ７', ['TOMORROW']],
    ['search=7.', ['TOMORROW']],
  ])('pages through "%s"', async (query, expectedCodes) => {
    expect(await listCodes(await createCompanyWithTasks(), query)).toEqual(expectedCodes);
  });

  it('filters by project', async () => {
    const company = await createCompanyWithTasks();
    expect(await listCodes(company, `projectId=${company.bridge.id}`)).toEqual(['OLD-DONE']);
  });

  it('leaves cancelled volume out of the totals', async () => {
    const { dispatcher } = await createCompanyWithTasks();
    expect((await dispatcher.get('/tasks/totals?today=true')).body).toEqual({
      taskCount: 4,
      orderedM3: 60,
    });
  });

  it('totals a search', async () => {
    const { dispatcher } = await createCompanyWithTasks();
    expect((await dispatcher.get('/tasks/totals?search=canal')).body).toEqual({
      taskCount: 1,
      orderedM3: 20,
    });
  });

  it.each([
    [6, { taskCount: 6, orderedM3: 100 }],
    [5, { taskCount: 5, orderedM3: null }],
  ])('totals six tasks with maxCount=%i', async (maxCount, expectedTotals) => {
    const { dispatcher } = await createCompanyWithTasks();
    expect((await dispatcher.get(`/tasks/totals?maxCount=${maxCount}`)).body).toEqual(
      expectedTotals,
    );
  });
});

it('offers the standard grades and those that the company has used', async () => {
  const { dispatcher } = await createCompanyWithTasks();
  expect((await dispatcher.get('/grades')).body.items.join(' ')).toBe(
    'C7.5 C10 C15 C20 C25 C30 C30/37 C35 C40 C45 C50 C55 C60',
  );
});
