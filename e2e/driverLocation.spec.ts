import type { Page } from '@playwright/test';

import type { Track, Vehicle } from '../src/types/api';
import { setOffline, signIn, tapButton } from './support/appActions';
import { addVehicle, SITE_COORDINATES } from './support/dispatchSetup';
import { assignTrip, markStage, signOut, skipToStage } from './support/driverSetup';
import { expect, test } from './support/fixtures';

const ROAD_COORDINATES = { lat: 51.9, lng: 4.45 };

function moveDevice(page: Page, { lat, lng }: { lat: number; lng: number }) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 10 });
}

async function startSharing(page: Page) {
  await page.getByRole('switch', { name: 'Location not shared' }).click();
  await page.context().grantPermissions(['geolocation']);
  await moveDevice(page, ROAD_COORDINATES);
  await tapButton(page, 'Continue');
  await expect(page.getByRole('switch', { name: 'Sharing location' })).toBeChecked();
}

test('a shared location marks the trip as arrived at the site', async ({ company, openApp }) => {
  const { vehicle } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);
  await startSharing(page);
  await skipToStage(page, 'Departed');
  await expect(page.getByText('5.6 km from the site')).toBeVisible();

  await moveDevice(page, SITE_COORDINATES);

  await expect(page.getByText(/· automatic/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unloading', exact: true })).toBeEnabled();
});

test('fixes taken offline join the track after reconnecting', async ({ company, openApp }) => {
  const { vehicle } = await assignTrip(company);
  const page = await openApp(vehicle.driverAccount);
  await startSharing(page);
  await markStage(page, 'Loaded');
  await setOffline(page, true);
  await moveDevice(page, { ...ROAD_COORDINATES, lat: 51.92 });
  await expect(page.getByText('3.3 km from the site')).toBeVisible();
  await moveDevice(page, { ...ROAD_COORDINATES, lat: 51.94 });
  await expect(page.getByText('1.1 km from the site')).toBeVisible();

  await setOffline(page, false);

  const fetchLatitudes = async () => {
    const { items } = await company.manager.api.get<Track>(`/vehicles/${vehicle.id}/positions`);
    return [...new Set(items.map(({ lat }) => lat))];
  };
  await expect.poll(fetchLatitudes).toEqual([51.9, 51.92, 51.94]);
});

test('sharing resumes after a restart', async ({ company, openApp }) => {
  const vehicle = await addVehicle(company, 'HR-2207');
  const page = await openApp(vehicle.driverAccount);
  await startSharing(page);

  await page.reload();
  await moveDevice(page, SITE_COORDINATES);

  await expect
    .poll(() => company.manager.api.get<Vehicle>(`/vehicles/${vehicle.id}`))
    .toMatchObject({ lastPosition: SITE_COORDINATES });
});

test('sharing ends when the truck gets a tracker', async ({ company, openApp }) => {
  const vehicle = await addVehicle(company, 'HR-2207');
  const page = await openApp(vehicle.driverAccount);
  await startSharing(page);

  await company.manager.api.patch(`/vehicles/${vehicle.id}`, { trackerId: vehicle.id });

  await expect(page.getByText('This truck has a tracker')).toBeVisible();
});

test('sharing is off after signing out and in again', async ({ company, openApp }) => {
  const vehicle = await addVehicle(company, 'HR-2207');
  const page = await openApp(vehicle.driverAccount);
  await startSharing(page);

  await signOut(page);
  await signIn(page, vehicle.driverAccount);

  await expect(page.getByRole('switch', { name: 'Location not shared' })).not.toBeChecked();
});

test('a refused permission clears the truck’s position, and the trip still works', async ({
  company,
  openApp,
}) => {
  const { vehicle, fetchTrip } = await assignTrip(company);
  const positions = [{ at: new Date(), ...ROAD_COORDINATES }];
  await vehicle.driverAccount.api.post('/positions', { vehicleId: vehicle.id, positions });
  const page = await openApp(vehicle.driverAccount);
  await page.getByRole('switch', { name: 'Location not shared' }).click();
  // Granting no permission denies all of them.
  await page.context().grantPermissions([]);

  await tapButton(page, 'Continue');
  await markStage(page, 'Loaded');

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect.poll(fetchTrip).toMatchObject({ status: 'loaded' });
  expect(await company.manager.api.get(`/vehicles/${vehicle.id}`)).toMatchObject({
    lastPosition: null,
  });
});
