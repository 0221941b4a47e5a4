import type { Page } from '@playwright/test';

import { createAccount, generateLogin, type Login } from './support/accounts';
import { submitLocation, tapButton } from './support/appActions';
import {
  getMessage,
  muteDeskNotifications,
  openDeskConversation,
  openServiceChat,
  sendText,
} from './support/chatActions';
import { getBoardColumn, openBoard, openNewTrip } from './support/dispatchSetup';
import { markStage } from './support/driverSetup';
import { expect, test } from './support/fixtures';

async function pickLocation(page: Page, fieldName: RegExp, coordinates: string) {
  await tapButton(page, fieldName);
  await submitLocation(page, coordinates);
}

async function setUpCompany(page: Page, name: string) {
  await page.getByLabel('Company name').fill(name);
  await page.getByLabel('Plant name').fill('Quarry Road');
  await pickLocation(page, /^Plant location/, '51.9, 4.4');
  await tapButton(page, 'Finish setup');
}

async function addDriver(page: Page, { username, password }: Login) {
  await tapButton(page, /^Add a driver/);
  await page.getByLabel('Full name').fill('Ken Ito');
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, /^Save/);
}

async function addVehicle(page: Page) {
  await tapButton(page, /^Add a truck/);
  await page.getByLabel('Plate').fill('SC-100');
  await page.getByLabel('Capacity').fill('12');
  await tapButton(page, /^Driver:/);
  await page.getByRole('radio', { name: /Ken Ito/ }).click();
  await tapButton(page, 'Save truck');
}

async function addTask(page: Page) {
  await tapButton(page, /^Add a task/);
  await tapButton(page, /^Project:/);
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill('Eastgate School');
  await pickLocation(page, /^Site location/, '51.95, 4.45');
  await tapButton(page, 'Save project');
  await expect(page.getByRole('button', { name: 'Project: Eastgate School' })).toBeVisible();
  await page.getByLabel('Grade', { exact: true }).selectOption('C30');
  await page.getByLabel('Ordered volume').fill('12');
  await tapButton(page, 'Save task');
}

test('a new company goes from setup to its first delivery and a reply from the desk', async ({
  desk,
  openApp,
}) => {
  test.slow();
  const manager = await createAccount('manager', 'Alex Moreau');
  const companyName = `Summit ${manager.username}`;
  const driverLogin = generateLogin();
  const page = await openApp(manager);

  await test.step('Home leads the manager to a driver, a truck and a task', async () => {
    await setUpCompany(page, companyName);
    await addDriver(page, driverLogin);
    await addVehicle(page);
    await addTask(page);
    await expect(page.getByText('1 waiting · 1 task needs a truck')).toBeVisible();
    await expect(page.getByText('Get ready to dispatch')).toBeHidden();
  });

  await test.step('the manager assigns the truck on the board', async () => {
    await openBoard(page);
    await page.getByRole('radio', { name: /SC-100/ }).click();
    await openNewTrip(page);
    await tapButton(page, 'Assign truck');
    await expect(getBoardColumn(page, 'Loading')).toContainText('SC-100');
  });

  await test.step('the board follows the driver without a refresh', async () => {
    const driverPage = await openApp(driverLogin);
    const columnsByStage = {
      Loaded: 'Loading',
      Departed: 'En route',
      Arrived: 'At site',
      Unloading: 'At site',
      Unloaded: 'Returning',
      Returned: 'Quarry Road',
    };
    for (const [stage, column] of Object.entries(columnsByStage)) {
      await markStage(driverPage, stage);
      await expect(getBoardColumn(page, column)).toContainText('SC-100', { timeout: 20_000 });
    }
  });

  await test.step('the task is completed', async () => {
    await tapButton(page, 'Back');
    await tapButton(page, /^Today’s tasks/);
    await tapButton(page, /^Date:/);
    await page.getByRole('radio', { name: 'Any date' }).click();
    await expect(page.getByRole('button', { name: /Completed.*12 of 12 m³.*100%/ })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('the desk answers the manager', async () => {
    await sendText(await openServiceChat(page), 'Can we get a tracker for SC-100?');
    await muteDeskNotifications(desk);
    const deskPage = await openDeskConversation(await openApp(desk), { name: companyName });
    await expect(getMessage(deskPage, 'Can we get a tracker for SC-100?')).toBeVisible();
    await sendText(deskPage, 'It ships today.');
    await expect(getMessage(page, 'It ships today.')).toBeVisible();
  });
});
