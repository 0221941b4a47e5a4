import { submitLocation, tapButton } from './support/appActions';
import { expect, test } from './support/fixtures';
import { TestApi } from './support/testApi';

test('a time zone is found by its common name', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Company settings/);
  await tapButton(page, /^Time zone/);
  await page.getByPlaceholder('Search').fill('china');
  await page.getByRole('radio', { name: /^Shanghai/ }).click();
  await tapButton(page, 'Save settings');

  await expect(page.getByText(/^Shanghai time/)).toBeVisible();
});

test('an ingest key works until it is revoked', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Ingest keys/);
  await tapButton(page, 'New key');
  await page.getByLabel('Key name').fill('Trackers');
  await tapButton(page, 'Create key');
  const gateway = new TestApi(await page.getByText(/^[\w-]{43}$/).innerText());
  const positions = [{ trackerId: 'T1', at: new Date(), lat: 51.9, lng: 4.4 }];
  await gateway.post('/ingest/positions', { positions });

  await tapButton(page, 'Done');
  await tapButton(page, 'Revoke Trackers');
  await tapButton(page, 'Revoke');

  await expect(page.getByText('No keys yet')).toBeVisible();
  await expect(gateway.post('/ingest/positions', { positions })).rejects.toThrow('401');
});

test('a project is saved at a pasted map link', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await tapButton(page, 'Projects');
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill('Depot Lane');
  await tapButton(page, /^Site location/);
  await expect(page.getByRole('dialog').getByText('North Plant')).toBeInViewport();
  await submitLocation(page, 'https://maps.google.com/?q=51.92,4.47');
  await tapButton(page, 'Save project');

  await expect(page.getByRole('button', { name: 'Depot Lane' })).toBeVisible();
  expect(await company.manager.api.get('/projects')).toMatchObject({
    items: [{ siteLat: 51.92, siteLng: 4.47, siteRadiusM: 200 }],
  });
});
