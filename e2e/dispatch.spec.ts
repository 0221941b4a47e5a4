import type { Trip } from '../src/types/api';
import { setOffline } from './support/appActions';
import type { TestCompany } from './support/company';
import {
  addTask,
  addVehicle,
  getBoardColumn,
  openBoard,
  openNewTrip,
} from './support/dispatchSetup';
import { expect, test } from './support/fixtures';

/** A 20 m³ task whose first 12 m³ are assigned to HR-2207. */
async function addAssignedTrip(company: TestCompany) {
  const task = await addTask(company, 20);
  const vehicle = await addVehicle(company, 'HR-2207');
  const trip = await company.manager.api.post<Trip>('/trips', {
    taskId: task.id,
    vehicleId: vehicle.id,
    loadM3: 12,
  });
  const driverApi = vehicle.driverAccount.api;
  return {
    trip,
    driverApi,
    recordStage: (status: string) => driverApi.post(`/trips/${trip.id}/stages`, { status }),
  };
}

test('a load above the truck’s capacity is rejected with the capacity message', async ({
  company,
  openApp,
}) => {
  await addTask(company, 20);
  await addVehicle(company, 'HR-2207');
  const page = await openApp(await company.addUser('dispatcher', 'Dan Reed'));
  await openBoard(page);

  await page.getByRole('radio', { name: /HR-2207/ }).click();
  const sheet = await openNewTrip(page);
  await sheet.getByLabel('Load in cubic metres').fill('14');
  await sheet.getByRole('button', { name: 'Assign truck' }).click();

  await expect(sheet.getByRole('alert')).toHaveText(
    'This truck holds 12 m³. Reduce the load or pick a larger truck.',
  );
  expect(await company.manager.api.get('/trips')).toMatchObject({ items: [] });
});

test('a truck with an open trip is not selectable for a second one', async ({
  company,
  openApp,
}) => {
  await addAssignedTrip(company);
  await addVehicle(company, 'HR-0952');
  const page = await openApp(await company.addUser('dispatcher', 'Dan Reed'));
  await openBoard(page);

  await expect(page.getByRole('radio')).toHaveText([/HR-0952/]);
  const sheet = await openNewTrip(page);
  await sheet.getByRole('button', { name: 'Change truck' }).click();

  await expect(page.getByRole('radio', { name: /HR-2207.*On a trip/ })).toBeDisabled();
});

test('the board follows a driver without a refresh', async ({ company, openApp }) => {
  const { trip, driverApi, recordStage } = await addAssignedTrip(company);
  const page = await openApp(company.manager);
  await openBoard(page);

  await expect(page.getByText('Not seen by driver')).toBeVisible();
  await driverApi.post(`/trips/${trip.id}/seen`);
  await expect(page.getByText('Not seen by driver')).toBeHidden();

  const columnByStage = {
    departed: 'En route',
    arrived: 'At site',
    unloaded: 'Returning',
    returned: 'North Plant',
  };
  for (const [stage, columnTitle] of Object.entries(columnByStage)) {
    await recordStage(stage);
    await expect(getBoardColumn(page, columnTitle)).toContainText('HR-2207');
  }
});

test('an overrun shows its figures and is sent once confirmed', async ({ company, openApp }) => {
  await addAssignedTrip(company);
  await addVehicle(company, 'HR-0952');
  const page = await openApp(company.manager);
  await openBoard(page);

  const sheet = await openNewTrip(page);
  await sheet.getByLabel('Load in cubic metres').fill('10,5');
  await sheet.getByRole('button', { name: 'Assign truck' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('2.5 m³ more than the 20 m³ ordered');
  await page.getByRole('button', { name: 'Send anyway' }).click();

  await expect(getBoardColumn(page, 'Loading')).toContainText(/HR-0952\s*10.5\sm³/);
});

test('a cancelled trip that the driver unloaded can be recorded as delivered', async ({
  company,
  openApp,
}) => {
  const { trip, recordStage } = await addAssignedTrip(company);
  const page = await openApp(company.manager);
  await openBoard(page);

  await getBoardColumn(page, 'Loading')
    .getByRole('button', { name: /^HR-2207/ })
    .click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Cancel trip' }).click();
  await page.getByRole('radio', { name: 'Site not ready' }).click();
  await page
    .getByRole('dialog', { name: 'Cancel trip' })
    .getByRole('button', { name: 'Cancel trip' })
    .click();
  await expect(page.getByText('Why it was cancelled')).toBeVisible();

  await expect(recordStage('unloaded')).rejects.toThrow('trip_cancelled');
  await page.getByRole('button', { name: 'Record as delivered' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Record as delivered' }).click();

  await expect(page.getByText('12 m³ recorded as delivered')).toBeVisible();
  expect(await company.manager.api.get(`/tasks/${trip.taskId}`)).toMatchObject({ deliveredM3: 12 });
});

test('offline, the board stays readable and dispatching is blocked', async ({
  company,
  openApp,
}) => {
  await addAssignedTrip(company);
  const page = await openApp(company.manager);
  await openBoard(page);
  await expect(getBoardColumn(page, 'Loading')).toContainText('HR-2207');

  await setOffline(page, true);

  await expect(page.getByText(/Offline · last updated/).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /8 m³ to send/ })).toBeDisabled();
});
