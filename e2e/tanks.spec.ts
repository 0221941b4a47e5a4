import type { Page } from '@playwright/test';

import type { NotificationPage, Tank } from '../src/types/api';
import { setOffline, tapButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { connectSensor, createProject, createTank } from './support/tankSetup';

const HOUR_MS = 3_600_000;

async function openTank(page: Page) {
  await tapButton(page, /^Tank alarms/);
  await tapButton(page, /MT-03/);
  await expect(page.getByRole('heading', { name: 'Tank MT-03' })).toBeVisible();
}

function findVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

test('calibrating a raw 5 t to an actual 6 t gives an offset of 1 t and 6 t remaining', async ({
  company,
  openApp,
}) => {
  const { tank, reportLevel } = await createTank(company);
  await reportLevel(5);
  const page = await openApp(company.manager);
  await openTank(page);

  await tapButton(page, 'Calibrate');
  await page.getByLabel('Measured amount').fill('6');
  await tapButton(page, 'Save calibration');

  await expect(findVisibleText(page, '6.0 t of 30 · 20%')).toBeVisible();
  await expect(page.getByText('Set to 6 t · offset +1 t')).toBeVisible();
  expect(await company.manager.api.get<Tank>(`/tanks/${tank.id}`)).toMatchObject({
    offsetT: 1,
    remainingT: 6,
  });
});

test('a tank that drops to 4 t of 30 sends one push, and a lower reading sends none', async ({
  company,
  openApp,
}) => {
  const { reportLevel } = await createTank(company);
  await reportLevel(10);
  const page = await openApp(company.manager);
  const banner = page.getByTestId('push-banner');
  await expect(page.getByRole('button', { name: 'Tank alarms: 0' })).toBeVisible();

  await reportLevel(4);
  await banner.getByText('Tank MT-03 is low').click();
  await expect(findVisibleText(page, '4.0 t of 30 · 13%')).toBeVisible();
  await reportLevel(3);

  await expect(findVisibleText(page, '3.0 t of 30 · 10%')).toBeVisible();
  await expect(banner).toHaveCount(0, { timeout: 1 });
  expect((await company.manager.api.get<NotificationPage>('/notifications')).items).toHaveLength(1);
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Tank alarms: 1' })).toBeVisible();
});

test('an alarm raised while the phone is offline arrives on reconnect', async ({
  company,
  openApp,
}) => {
  const { reportLevel } = await createTank(company);
  const page = await openApp(company.manager);
  await expect(page.getByRole('button', { name: 'Tank alarms: 0' })).toBeVisible();
  await setOffline(page, true);

  await reportLevel(4);
  await setOffline(page, false);

  await expect(page.getByTestId('push-banner')).toContainText('4.0 t left (13%)');
});

test('a muted tank alarm creates no notification', async ({ company, openApp }) => {
  const { reportLevel } = await createTank(company);
  const page = await openApp(company.manager);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Notifications');
  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('switch', { name: 'Tank alarms' }).click();
  await saveResponse;

  await reportLevel(4);

  expect((await company.manager.api.get<NotificationPage>('/notifications')).items).toEqual([]);
});

test('a new tank shows its sensor’s first reading', async ({ company, openApp }) => {
  await createProject(company);
  const reportLevel = await connectSensor(company, 'LC-1');
  const page = await openApp(company.manager);
  await tapButton(page, /^Tank alarms/);
  await tapButton(page, 'New tank');
  await page.getByLabel('Code').fill('mt-07');
  await page.getByLabel('Capacity').fill('22,5');
  await tapButton(page, /^Project:/);
  await page.getByRole('radio', { name: /Riverside Tower/ }).click();
  await page.getByLabel('Material').fill('Floor screed');
  await page.getByLabel('Sensor ID').fill('LC-1');
  await tapButton(page, 'Save tank');
  await expect(page.getByRole('button', { name: /MT-07/ })).toContainText('No reading yet');

  await reportLevel(18);

  await expect(page.getByRole('button', { name: /MT-07/ })).toContainText('18.0 t of 22.5 · 80%');
});

test('a recorded refill waits for the sensor', async ({ company, openApp }) => {
  const { reportLevel } = await createTank(company);
  await reportLevel(5);
  const page = await openApp(company.manager);
  await openTank(page);

  await tapButton(page, 'Record refill');
  await page.getByLabel('Amount added').fill('20');
  await tapButton(page, 'Save refill');
  await expect(findVisibleText(page, 'Waiting for the sensor')).toBeVisible();
  await reportLevel(25);

  await expect(findVisibleText(page, '25.0 t of 30 · 83%')).toBeVisible();
  await expect(findVisibleText(page, 'Waiting for the sensor')).toBeHidden();
});

test('the chart shows the level under a touch', async ({ company, openApp }) => {
  const { reportLevel } = await createTank(company);
  await reportLevel(26.4, new Date(Date.now() - 140 * HOUR_MS));
  await reportLevel(9);
  const page = await openApp(company.manager);
  await openTank(page);

  await page.getByRole('img', { name: /^Level chart/ }).click({ position: { x: 60, y: 80 } });

  await expect(page.getByText(/^26\.4 t · /)).toBeVisible();
});
