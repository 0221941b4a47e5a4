import type { Page } from '@playwright/test';

import type { Trip } from '../src/types/api';
import { chooseNewProject, getButton, tapButton } from './support/appActions';
import {
  addTask,
  addVehicle,
  getBoardColumn,
  openBoard,
  openNewTrip,
} from './support/dispatchSetup';
import { markStage, skipToStage } from './support/driverSetup';
import { expect, test } from './support/fixtures';
import { TestApi } from './support/testApi';

const OFFLINE_FIX_AGE_MS = 6 * 60_000;

async function chooseDriver(page: Page, name: string) {
  await tapButton(page, /^Driver:/);
  await page.getByRole('radio', { name: new RegExp(name) }).click();
}

test('a dispatcher runs a day from an empty board, and every screen counts alike', async ({
  company,
  openApp,
}) => {
  const { manager, plant } = company;
  await company.addUser('driver', 'Ken Ito');
  const page = await openApp(await company.addUser('dispatcher', 'Dan Reed'));
  await openBoard(page);

  await test.step('the board leads to the first truck, its driver and a task', async () => {
    await tapButton(page, 'New truck');
    await page.getByLabel('Plate').fill('HR-2207');
    await page.getByLabel('Capacity').fill('12');
    await tapButton(page, 'Save truck');
    await tapButton(page, 'Choose driver, HR-2207');
    await chooseDriver(page, 'Ken Ito');
    await tapButton(page, 'Save driver');

    await tapButton(page, 'New task');
    await chooseNewProject(page, 'Eastgate School');
    await page.getByLabel('Grade', { exact: true }).selectOption('C30');
    await page.getByLabel('Ordered volume').fill('20');
    await tapButton(page, 'Save task');
    await expect(page.getByText('1 task needs a truck', { exact: true })).toBeVisible();
  });

  await test.step('an offline truck counts as waiting on the board, Home and the map', async () => {
    await addVehicle(company, 'HR-8834', { trackerId: '8834' });
    const { ingestKey } = await manager.api.post<{ ingestKey: string }>('/company/ingest-keys', {
      name: 'Gateway',
    });
    const at = new Date(Date.now() - OFFLINE_FIX_AGE_MS);
    await new TestApi(ingestKey).post('/ingest/positions', {
      positions: [{ trackerId: '8834', at, lat: plant.lat, lng: plant.lng }],
    });
    await expect(page.getByText('Live · 2 trucks · 1 offline')).toBeVisible();
    await expect(getButton(page, 'Waiting 2')).toBeVisible();

    await tapButton(page, 'Back');
    await expect(page.getByText('2 waiting (1 offline)')).toBeVisible();
    await tapButton(page, /^Live map/);
    await expect(page.getByRole('radio', { name: 'Waiting 2' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Offline 1' })).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('the dispatcher sends a load and finishes the trip for its driver', async () => {
    await openBoard(page);
    await openNewTrip(page);
    await tapButton(page, 'Assign truck');
    await getButton(getBoardColumn(page, 'Loading'), /^HR-2207/).click();
    await tapButton(page, 'Skip to Returned');
    await tapButton(page, 'Mark returned');
    await tapButton(page, 'Back');
    await expect(getBoardColumn(page, 'North Plant')).toContainText(/HR-2207.*First in/);
    await expect(await openNewTrip(page)).toContainText('This is the last load.');
  });
});

test('a driver goes from no truck through a changed, a delivered and a cancelled trip', async ({
  company,
  openApp,
}) => {
  const { api } = company.manager;
  const driver = await company.addUser('driver', 'Ken Ito');
  const page = await openApp(driver);
  await expect(page.getByRole('heading', { name: 'No truck yet' })).toBeVisible();

  const vehicle = await addVehicle(company, 'HR-2207', { driverId: driver.user.id });
  await expect(page.getByText('Your truck: HR-2207')).toBeVisible();
  const task = await addTask(company, 20);
  const assignLoad = (loadM3: number) =>
    api.post<Trip>('/trips', { taskId: task.id, vehicleId: vehicle.id, loadM3 });

  await test.step('the first trip appears, and follows a changed load', async () => {
    const trip = await assignLoad(12);
    await expect(page.getByRole('heading', { name: 'Riverside Tower' })).toBeVisible();
    await api.patch(`/trips/${trip.id}`, { loadM3: 10 });
    await expect(page.getByText('10 m³', { exact: true })).toBeVisible();
  });

  await test.step('a wrong tap is undone, and the load delivered', async () => {
    await markStage(page, 'Loaded');
    await tapButton(page, 'Undo');
    await expect(page.getByText('Load at North Plant')).toBeVisible();
    await skipToStage(page, 'Unloaded');
    await markStage(page, 'Returned');
    await expect(page.getByRole('heading', { name: 'Waiting for a trip' })).toBeVisible();
    await expect(page.getByText(/Waiting to send/)).toBeHidden();
  });

  await test.step('the second trip is cancelled, and both are listed', async () => {
    const trip = await assignLoad(10);
    await expect(getButton(page, 'Loaded')).toBeVisible();
    await api.post(`/trips/${trip.id}/cancel`, { reason: 'Site not ready' });
    await expect(page.getByText('Reason: Site not ready')).toBeVisible();
    await expect(page.getByText('Trip cancelled')).toBeVisible();
    await tapButton(page, 'See all');
    await expect(getButton(page, /^Riverside Tower/)).toHaveText([/Cancelled/, /Returned/]);
  });
});
