import type { Page } from '@playwright/test';

import { generateLogin, type Login } from './support/accounts';
import { chooseNewProject, getButton, tapButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { createSensor } from './support/tankSetup';

async function addTankOperator(page: Page, { username, password }: Login) {
  await tapButton(page, /^Add a driver/);
  await page.getByLabel('Full name').fill('Tom Berg');
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('switch', { name: 'Tank permission' }).click();
  await tapButton(page, 'Save person');
}

async function addTank(page: Page) {
  await tapButton(page, 'Tanks');
  await tapButton(page, 'New tank');
  await page.getByLabel('Code').fill('MT-01');
  await page.getByLabel('Capacity').fill('30');
  await chooseNewProject(page, 'Eastgate School');
  await page.getByLabel('Material').fill('M10 masonry mortar');
  await page.getByLabel('Sensor ID').fill('LC-1');
  await tapButton(page, 'Save tank');
}

/** Follows the open tank's advice to a new ingest key, and returns its secret. */
async function createIngestKey(page: Page): Promise<string> {
  await tapButton(page, 'Create a key');
  await tapButton(page, 'New key');
  await page.getByLabel('Key name').fill('Tank sensors');
  await tapButton(page, 'Create key');
  const ingestKey = await page.getByText(/^[\w-]{43}$/).innerText();
  await tapButton(page, 'Done');
  return ingestKey;
}

test('a manager connects a first tank, its operator refills it, and the report agrees', async ({
  company,
  openApp,
}) => {
  const operatorLogin = generateLogin();
  const page = await openApp(company.manager);

  const reportLevel =
    await test.step('the manager adds an operator, a tank and a key', async () => {
      await addTankOperator(page, operatorLogin);
      await addTank(page);
      await tapButton(page, /^MT-01/);
      const ingestKey = await createIngestKey(page);
      for (const heading of ['Tank MT-01', 'Mortar tanks', company.name]) {
        await tapButton(page, 'Back');
        await expect(page.getByRole('heading', { name: heading })).toBeVisible();
      }
      return createSensor(ingestKey, 'LC-1');
    });

  const operatorPage = await openApp(operatorLogin);

  await test.step('a low level reaches both', async () => {
    await reportLevel(10);
    await reportLevel(4);
    await operatorPage.getByTestId('push-banner').getByText('Tank MT-01 is low').click();
    await expect(getButton(page, 'Tank alarms: 1')).toBeVisible();
  });

  await test.step('the operator refills and calibrates, which ends the alarm', async () => {
    await tapButton(operatorPage, 'Record refill');
    await operatorPage.getByLabel('Amount added').fill('20');
    await tapButton(operatorPage, 'Save refill');
    await expect(operatorPage.getByText('Waiting for the sensor')).toBeVisible();
    await reportLevel(24);
    await expect(operatorPage.getByText('24.0 t of 30 · 80%')).toBeVisible();
    await tapButton(operatorPage, 'Calibrate');
    await operatorPage.getByLabel('Measured amount').fill('23');
    await tapButton(operatorPage, 'Save calibration');
    await expect(operatorPage.getByText('23.0 t of 30 · 76%')).toBeVisible();
    await expect(getButton(page, 'Tank alarms: 0')).toBeVisible();
  });

  await test.step('the report counts the refill and the drop, but not the calibration', async () => {
    await tapButton(page, 'Reports');
    await page.getByRole('tab', { name: 'By tank' }).click();
    const tankRow = page.getByTestId('report-row').filter({ hasText: 'MT-01' });
    await expect(tankRow.getByText(/^[\d.]+$/)).toHaveText(['20.00', '6.00']);
  });
});
