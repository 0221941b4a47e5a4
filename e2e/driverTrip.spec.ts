import path from 'node:path';

import { restartWithoutApi, setOffline, tapButton } from './support/appActions';
import { addTask, addVehicle } from './support/dispatchSetup';
import { assignTrip, markStage, skipToStage } from './support/driverSetup';
import { projectDirectory } from './support/environment';
import { expect, test } from './support/fixtures';

const STAGE_LABELS = ['Loaded', 'Departed', 'Arrived', 'Unloading', 'Unloaded', 'Returned'];
const PHOTO_PATH = path.join(projectDirectory, 'assets/icon.png');

test('trips of 12 and 8 m³, both unloaded, complete a 20 m³ task at 100%', async ({
  company,
  openApp,
}) => {
  const task = await addTask(company, 20);
  const vehicle = await addVehicle(company, 'HR-2207');
  const assignLoad = (loadM3: number) =>
    company.manager.api.post('/trips', { taskId: task.id, vehicleId: vehicle.id, loadM3 });
  const officePage = await openApp(company.manager);
  await tapButton(officePage, /^Today’s tasks/);
  await tapButton(officePage, new RegExp(task.code));
  await assignLoad(12);
  const page = await openApp(vehicle.driverAccount);

  for (const label of STAGE_LABELS) await markStage(page, label);
  await expect(page.getByRole('heading', { name: 'Waiting for a trip' })).toBeVisible();
  await expect(officePage.getByRole('button', { name: /HR-2207.*Returned/ })).toBeVisible();
  await assignLoad(8);
  await skipToStage(page, 'Unloaded');

  await expect(officePage.getByText('100%').filter({ visible: true })).toBeVisible();
  await expect(
    officePage.getByText('Completed', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
});

test('Departed and Arrived, tapped offline, apply in order after reconnecting', async ({
  company,
  openApp,
}) => {
  const { vehicle, fetchTrip } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);
  await expect(page.getByRole('heading', { name: 'Riverside Tower' })).toBeVisible();
  await setOffline(page, true);
  await skipToStage(page, 'Departed');
  await markStage(page, 'Arrived');
  await expect(page.getByText('No signal · 2 steps waiting to send')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  const reconnectedAt = Date.now();

  await setOffline(page, false);

  await expect(page.getByText(/waiting to send/)).toHaveCount(0);
  const { status, stageTimes } = await fetchTrip();
  expect(status).toBe('arrived');
  expect(Date.parse(stageTimes.departed!)).toBeLessThan(Date.parse(stageTimes.arrived!));
  expect(Date.parse(stageTimes.arrived!)).toBeLessThan(reconnectedAt);
});

test('a driver sees only their own trips, and no Reports or Top-up entry', async ({
  company,
  openApp,
}) => {
  const { trip, vehicle } = await assignTrip(company);
  const otherVehicle = await addVehicle(company, 'HR-0952');
  await company.manager.api.post('/trips', {
    taskId: trip.taskId,
    vehicleId: otherVehicle.id,
    loadM3: 1,
  });
  const page = await openApp(vehicle.driverAccount);
  const officeEntries = page.getByRole('button', { name: /Reports|Top-?up|Tanks|chat|Live map/i });

  await expect(page.getByText('HR-2207 · Current trip')).toBeVisible();
  await expect(officeEntries).toHaveCount(0);
  await tapButton(page, 'My trips');
  await expect(page.getByRole('button', { name: /Riverside Tower/ })).toHaveText([/12\sm³/]);
  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(officeEntries).toHaveCount(0);
});

test('showing a trip marks it as seen', async ({ company, openApp }) => {
  const { vehicle, fetchTrip } = await assignTrip(company);

  await openApp(vehicle.driverAccount);

  await expect.poll(async () => (await fetchTrip()).seenAt).not.toBeNull();
});

test('a double tap records one stage', async ({ company, openApp }) => {
  const { vehicle, fetchTrip } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);

  await page.getByRole('button', { name: 'Loaded', exact: true }).dblclick({ delay: 80 });

  await expect(page.getByText('Marked loaded')).toBeVisible();
  await expect(page.getByText(/waiting to send/)).toHaveCount(0);
  expect((await fetchTrip()).status).toBe('loaded');
});

test('a stage and a signature photo survive a restart without a network', async ({
  company,
  openApp,
}) => {
  const { vehicle, fetchTrip } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);
  await skipToStage(page, 'Unloading');
  await expect(page.getByText(/waiting to send/)).toHaveCount(0);
  await setOffline(page, true);
  await markStage(page, 'Unloaded');
  await tapButton(page, /^Add signature photo/);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /Take photo/);
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(page.getByText('1 step and 1 photo waiting to send')).toBeVisible();

  const reconnect = await restartWithoutApi(page);
  await expect(page.getByRole('button', { name: 'Returned', exact: true })).toBeEnabled();
  reconnect();

  await expect(page.getByText('Sent to dispatch')).toBeVisible({ timeout: 30_000 });
  await expect
    .poll(fetchTrip)
    .toMatchObject({ status: 'unloaded', signaturePhotoUrl: expect.any(String) });
});

test('an Unloaded on a cancelled trip is explained, and kept for dispatch', async ({
  company,
  openApp,
}) => {
  const { trip, vehicle, fetchTrip } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);
  await expect(page.getByRole('heading', { name: 'Riverside Tower' })).toBeVisible();
  await setOffline(page, true);
  await company.manager.api.post(`/trips/${trip.id}/cancel`, { reason: 'Site not ready' });
  await skipToStage(page, 'Unloaded');

  await setOffline(page, false);

  await expect(page.getByText(/Site not ready.*Dispatch can see that you unloaded/s)).toBeVisible();
  expect((await fetchTrip()).refusedUnloadedAt).not.toBeNull();
});

test('signing out names the unsent steps', async ({ company, openApp }) => {
  const { vehicle } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);
  await expect(page.getByRole('heading', { name: 'Riverside Tower' })).toBeVisible();
  await setOffline(page, true);
  await markStage(page, 'Loaded');

  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');

  await expect(page.getByRole('alertdialog')).toContainText('Not sent yet: 1 trip step.');
});
