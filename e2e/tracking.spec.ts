import type { Page } from '@playwright/test';

import type { CreatedIngestKey, Trip } from '../src/types/api';
import { restartWithoutApi, tapButton } from './support/appActions';
import type { TestCompany } from './support/company';
import { addTask, addVehicle, SITE_COORDINATES } from './support/dispatchSetup';
import { expect, test } from './support/fixtures';
import { TestApi } from './support/testApi';

const ROAD_COORDINATES = { lat: 51.92, lng: 4.42 };
const MINUTE_MS = 60_000;

/** Adds a truck with a tracker, which reports as Traccar Client does. */
async function addTrackedVehicle(company: TestCompany, plate: string) {
  const vehicle = await addVehicle(company, plate, { trackerId: plate });
  const { ingestKey } = await company.manager.api.post<CreatedIngestKey>('/company/ingest-keys', {
    name: plate,
  });
  const sendFix = ({ lat, lng }: { lat: number; lng: number }, atMs = Date.now()) =>
    new TestApi().get(
      `/ingest/osmand/${ingestKey}?id=${plate}&lat=${lat}&lon=${lng}&timestamp=${atMs}&speed=20`,
    );
  return { ...vehicle, sendFix };
}

function getMarker(page: Page, name: string) {
  return page.getByRole('group', { name: 'Map of the trucks' }).getByRole('button', { name });
}

test('a truck whose tracker stops sending turns grey and reads offline after five minutes', async ({
  company,
  openApp,
}) => {
  const vehicle = await addTrackedVehicle(company, 'HR-2207');
  const page = await openApp(company.manager);
  await tapButton(page, /^Live map/);
  const getPinColor = () =>
    getMarker(page, 'HR-2207')
      .getByTestId('marker-pin')
      .evaluate((pin) => getComputedStyle(pin).backgroundColor);

  await vehicle.sendFix(ROAD_COORDINATES, Date.now() - 5 * MINUTE_MS + 8_000);
  await expect(getMarker(page, 'HR-2207, Waiting')).toBeVisible();
  expect(await getPinColor()).toBe('rgb(4, 120, 87)');

  await expect(getMarker(page, 'HR-2207, Offline')).toBeVisible({ timeout: 15_000 });
  expect(await getPinColor()).toBe('rgb(156, 163, 175)');
  await getMarker(page, 'HR-2207').click();
  await expect(page.getByRole('region', { name: 'Truck HR-2207' })).toContainText('Offline');
});

test('a position inside the site radius makes a departed trip arrived, with its time', async ({
  company,
  openApp,
}) => {
  const vehicle = await addTrackedVehicle(company, 'HR-2207');
  const task = await addTask(company, 20);
  const trip = await company.manager.api.post<Trip>('/trips', {
    taskId: task.id,
    vehicleId: vehicle.id,
    loadM3: 12,
  });
  await vehicle.driverAccount.api.post(`/trips/${trip.id}/stages`, { status: 'departed' });
  await vehicle.sendFix(ROAD_COORDINATES);
  const page = await openApp(company.manager);
  await tapButton(page, /^Live map/);
  await getMarker(page, 'HR-2207, En route').click();

  const arrivedAt = new Date();
  await vehicle.sendFix(
    { ...SITE_COORDINATES, lat: SITE_COORDINATES.lat + 0.001 },
    arrivedAt.getTime(),
  );

  await expect(getMarker(page, 'HR-2207, At site')).toBeVisible();
  await tapButton(page, /^Riverside Tower.*12 m³/);
  const arrivalTime = arrivedAt.toISOString().slice(11, 16);
  await expect(page.getByText(new RegExp(`ArrivedAutomatic.*${arrivalTime}$`))).toBeVisible();
});

test('a dispatcher finds a truck by its plate and replays its track around a gap', async ({
  company,
  openApp,
}) => {
  const vehicle = await addTrackedVehicle(company, 'HR-2207');
  await addVehicle(company, 'HR-0952');
  const nowMs = Date.now();
  for (const minutesAgo of [60, 56, 52, 8, 4, 0]) {
    const point = { lat: 52 - minutesAgo / 400, lng: 4.4 };
    await vehicle.sendFix(point, nowMs - minutesAgo * MINUTE_MS);
  }
  const page = await openApp(await company.addUser('dispatcher', 'Dan Reed'));
  await tapButton(page, /^Live map/);

  await tapButton(page, 'Find a truck');
  await page.getByPlaceholder('Plate or driver').fill('hr22');
  await page.getByRole('dialog').getByRole('button', { name: /^HR-/ }).click();
  await tapButton(page, 'Track');

  await expect(page.getByTestId(/^polyline-driven/)).toHaveCount(2);
  const slider = page.getByRole('slider', { name: 'Replay time' });
  await slider.click();
  await expect(page.getByText('No signal for 44 min')).toBeVisible();
  await tapButton(page, 'Play');
  await expect(slider).toHaveAttribute('aria-valuenow', '100', { timeout: 20_000 });
});

test('the last map shows with its banner when the server is unreachable', async ({
  company,
  openApp,
}) => {
  const vehicle = await addTrackedVehicle(company, 'HR-2207');
  await vehicle.sendFix(ROAD_COORDINATES);
  const page = await openApp(company.manager);
  await tapButton(page, /^Live map/);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('liveMap'));

  await restartWithoutApi(page);
  await tapButton(page, /^Live map/);

  await expect(getMarker(page, 'HR-2207, Waiting')).toBeVisible();
  await expect(page.getByText(/last updated \d\d:\d\d/).last()).toBeVisible();
});
