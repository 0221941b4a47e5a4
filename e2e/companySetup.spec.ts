import { createAccount } from './support/accounts';
import { tapButton } from './support/appActions';
import { expect, test } from './support/fixtures';

test('a new company’s setup leads to zero tiles and an empty task list with New task', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount('manager', 'Alex Moreau'));

  await page.getByLabel('Company name').fill('Summit Concrete');
  await page.getByLabel('Plant name').fill('Quarry Road');
  await tapButton(page, /^Plant location/);
  await page.getByRole('dialog').getByTestId('map-surface').click();
  await tapButton(page, 'Use this location');
  await tapButton(page, 'Finish setup');

  await expect(page.getByRole('heading', { name: 'Summit Concrete' })).toBeVisible();
  for (const tile of ['Trucks on trip', 'Tank alarms', 'New replies']) {
    await expect(page.getByRole('button', { name: `${tile}: 0` })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /^Today’s tasks/ })).toContainText(
    /0 m³Planned0 m³Active0 m³Done/,
  );

  await tapButton(page, /^Today’s tasks/);
  await expect(page.getByText(/^No tasks/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'New task' })).toBeVisible();
});
