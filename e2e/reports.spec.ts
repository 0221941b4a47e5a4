import type { Page } from '@playwright/test';

import type { Task, Trip } from '../src/types/api';
import { tapButton } from './support/appActions';
import type { TestCompany } from './support/company';
import { addTask, addVehicle } from './support/dispatchSetup';
import { expect, test } from './support/fixtures';
import { exportPdfPages } from './support/pdf';

async function deliverLoads(company: TestCompany, task: Task, loadsM3: number[]) {
  const { api } = company.manager;
  const vehicle = await addVehicle(company, `HR-${task.grade}`);
  for (const loadM3 of loadsM3) {
    const trip = await api.post<Trip>('/trips', { taskId: task.id, vehicleId: vehicle.id, loadM3 });
    for (const status of ['unloaded', 'returned'])
      await api.post(`/trips/${trip.id}/stages`, { status });
  }
}

async function openReport(page: Page, tabName: string) {
  await tapButton(page, 'Reports');
  await page.getByRole('tab', { name: tabName }).click();
}

function getTableRow(page: Page, name: string) {
  return page.getByTestId('report-row').filter({ hasText: name });
}

async function pickDate(page: Page, label: string, date: string) {
  await tapButton(page, new RegExp(`^${label}`));
  await page.getByRole('textbox', { name: 'Picker value' }).fill(date);
  await tapButton(page, 'Confirm');
}

test('the report by grade shows a month’s totals, and its PDF contains them', async ({
  company,
  openApp,
}) => {
  await deliverLoads(company, await addTask(company, 32), [12, 12, 8]);
  const { id } = await addTask(company, 10);
  const c40Task = await company.manager.api.patch<Task>(`/tasks/${id}`, { grade: 'C40' });
  await deliverLoads(company, c40Task, [10]);
  const page = await openApp(company.manager);

  await openReport(page, 'By grade');

  await expect(getTableRow(page, 'C30')).toContainText('32.0');
  await expect(getTableRow(page, 'C40')).toContainText('10.0');
  await expect(getTableRow(page, 'Total')).toContainText('42.0');
  const [pdfText] = await exportPdfPages(page);
  expect(pdfText).toMatch(/C30 +76% +32\.0\s+C40 +24% +10\.0\s+Total +42\.0/);
  expect(pdfText).toMatch(new RegExp(`${company.name}.*1–\\d\\d \\w+ \\d{4}.*Time zone UTC`, 's'));
});

test('a project name with markup prints as typed', async ({ company, openApp }) => {
  const name = '<b>A & B</b>';
  const task = await addTask(company, 8);
  await company.manager.api.patch(`/projects/${task.projectId}`, { name });
  await deliverLoads(company, task, [8]);
  const page = await openApp(company.manager);

  await openReport(page, 'By project');

  expect((await exportPdfPages(page))[0]).toContain(name);
});

test('a long table continues over pages without losing a row', async ({ company, openApp }) => {
  const { projectId } = await addTask(company, 8);
  const codes = Array.from({ length: 60 }, (_, index) => `MT-${100 + index}`);
  for (const code of codes)
    await company.manager.api.post('/tanks', { code, projectId, material: 'M10', capacityT: 30 });
  const page = await openApp(company.manager);

  await openReport(page, 'By tank');

  const pdfPages = await exportPdfPages(page);
  expect(pdfPages.length).toBeGreaterThan(1);
  expect(pdfPages.join('').match(/MT-\d+|Total/g)).toEqual([...codes, 'Total']);
  for (const pageText of pdfPages) expect(pageText).toContain('Consumed t');
});

test('a custom period is refused until it is short enough', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await openReport(page, 'By grade');
  await page.getByRole('radio', { name: 'Custom' }).click();

  await pickDate(page, 'First day', '2020-03-01');
  await tapButton(page, 'Show report');
  await expect(page.getByText('Choose a period of at most 366 days.')).toBeVisible();

  await pickDate(page, 'Last day', '2020-04-15');
  await tapButton(page, 'Show report');
  await expect(page.getByText('1 Mar – 15 Apr 2020')).toBeVisible();
  await expect(page.getByText('No deliveries in this period')).toBeVisible();
});
