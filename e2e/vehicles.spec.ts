import { generateLogin } from './support/accounts';
import { setOffline, tapButton } from './support/appActions';
import type { TestCompany } from './support/company';
import { expect, test } from './support/fixtures';

function addVehicle(company: TestCompany, fields: object = {}) {
  return company.manager.api.post('/vehicles', {
    plate: 'HR-1',
    capacityM3: 12,
    plantId: company.plant.id,
    ...fields,
  });
}

test('a manager adds a truck and its new driver in one form', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  const { username, password } = generateLogin();
  await tapButton(page, 'Vehicles');
  await tapButton(page, 'New truck');
  await page.getByLabel('Plate').fill(' hr-2207');
  await page.getByLabel('Capacity').fill('8,5');

  await tapButton(page, /^Driver:/);
  await tapButton(page, 'New driver');
  await page.getByLabel('Full name').fill('Ken Ito');
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tapButton(page, 'Save driver');
  await tapButton(page, 'Save truck');

  await expect(page.getByRole('button', { name: /^HR-2207/ })).toContainText('8.5 m³ · Ken Ito');
});

test('an untouched new truck form closes without asking', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await tapButton(page, 'Vehicles');
  await tapButton(page, 'New truck');
  await expect(page.getByRole('button', { name: 'Plant: North Plant' })).toBeVisible();

  await tapButton(page, 'Back');

  await expect(page.getByText('No trucks yet')).toBeVisible();
});

test('a deactivated truck shows as inactive on a colleague’s open list', async ({
  company,
  openApp,
}) => {
  await addVehicle(company);
  const colleaguePage = await openApp(await company.addUser('dispatcher', 'Dan Reed'));
  await tapButton(colleaguePage, 'Vehicles');
  const page = await openApp(company.manager);
  await tapButton(page, 'Vehicles');
  await tapButton(page, /^HR-1/);

  await tapButton(page, 'More actions');
  await tapButton(page, 'Deactivate');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(colleaguePage.getByRole('button', { name: /^HR-1/ })).toContainText('Inactive');
});

test('the truck list stays readable offline', async ({ company, openApp }) => {
  await addVehicle(company);
  const page = await openApp(company.manager);
  await tapButton(page, 'Vehicles');
  await expect(page.getByText('HR-1')).toBeVisible();
  await tapButton(page, 'Back');

  await setOffline(page, true);
  await tapButton(page, 'Vehicles');

  await expect(page.getByText('HR-1')).toBeVisible();
  await expect(page.getByText(/^Offline · last updated/).filter({ visible: true })).toBeVisible();
});

test('a refused sheet scrolls to its first error on a small phone', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.manager);
  await page.setViewportSize({ width: 320, height: 480 });
  await tapButton(page, /^Add a truck/);
  await tapButton(page, /^Driver:/);
  await tapButton(page, 'New driver');
  await page.getByLabel('Full name').fill('Ken Ito');

  await tapButton(page, 'Save driver');

  await expect(page.getByText('Enter a user name')).toBeInViewport();
});
