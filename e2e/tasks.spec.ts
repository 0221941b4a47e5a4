import type { Page } from '@playwright/test';

import { restartWithoutApi, submitLocation, tapButton } from './support/appActions';
import { addTask, addVehicle } from './support/dispatchSetup';
import { expect, test } from './support/fixtures';

async function openTask(page: Page) {
  await tapButton(page, /^Today’s tasks/);
  await tapButton(page, /Riverside Tower/);
}

test('a task is created with a new project and a grade outside the list', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager);
  await tapButton(page, /^Add a task/);
  await tapButton(page, /^Project:/);
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill('Eastgate School');
  await tapButton(page, /^Site location:/);
  await submitLocation(page, '51.95, 4.45');
  await tapButton(page, 'Save project');
  await expect(page.getByRole('button', { name: 'Project: Eastgate School' })).toBeVisible();
  await page.getByLabel('Grade', { exact: true }).selectOption('Other');
  await page.getByLabel('Other grade').fill(' c30/37 ');
  await page.getByLabel('Ordered volume').fill('20,5');
  await tapButton(page, 'Save task');

  await tapButton(page, /^Today’s tasks/);
  await tapButton(page, /^Date:/);
  await page.getByRole('radio', { name: 'Any date' }).click();
  await expect(
    page.getByRole('button', { name: /Eastgate School.*C30\/37.*0 of 20\.5 m³/ }),
  ).toBeVisible();
});

test('completing a task by hand cancels its trip that is not loaded', async ({
  company,
  openApp,
}) => {
  const task = await addTask(company, 20);
  await addVehicle(company, 'HR-1001');
  const page = await openApp(company.manager);
  await openTask(page);
  await tapButton(page, 'Add trip');
  await tapButton(page, 'Assign truck');
  await expect(page.getByRole('button', { name: /HR-1001.*Assigned/ })).toBeVisible();

  await tapButton(page, 'Complete task');
  await expect(page.getByRole('switch', { name: 'Cancel 1 trip not yet loaded' })).toBeChecked();
  await page.getByRole('dialog').getByRole('button', { name: 'Complete task' }).click();

  await expect(page.getByText(`${task.code} completed`)).toBeVisible();
  await expect(page.getByRole('button', { name: /HR-1001.*Cancelled/ })).toBeVisible();
});

test('a cancelled task takes no more trips', async ({ company, openApp }) => {
  const task = await addTask(company, 20);
  const page = await openApp(company.manager);
  await openTask(page);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Cancel task');
  await page
    .getByRole('dialog', { name: 'Cancel this task?' })
    .getByRole('button', { name: 'Cancel task' })
    .click();

  await expect(page.getByText(`${task.code} cancelled`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add trip' })).toBeHidden();
});

test('a cold start without a network opens on the cached Home', async ({ company, openApp }) => {
  await addTask(company, 20);
  const page = await openApp(company.manager);
  await expect(page.getByText('0 of 20 m³ delivered')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('plannedM3'));

  await restartWithoutApi(page);

  await expect(page.getByText(/^Offline · last updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText('0 of 20 m³ delivered')).toBeVisible();
});
