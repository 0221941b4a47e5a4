import { act, screen } from '@testing-library/react-native';

import { addDriverRoutes } from '../../../dev/fakes/api/driverRoutes';
import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildFix } from '../../../dev/testing/factories/driver';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton, pressByRole } from '../../../dev/testing/userActions';
import { CurrentTripScreen } from './CurrentTripScreen';

const VEHICLE = { id: 'vehicle-1', plate: 'HR-2207', active: true, isServiceExpired: false };

async function renderWaiting({
  sharing = { vehicle: VEHICLE, shouldReport: true },
  account = buildAccount('driver'),
} = {}) {
  const api = new FakeApi();
  addDriverRoutes(api).sharing = sharing;
  const rendered = await renderScreen(CurrentTripScreen, { api, account });
  return { ...rendered, gateway: rendered.dependencies.location };
}

async function acceptSharing() {
  await pressByRole('switch', 'Location not shared');
  await pressButton('Continue');
}

test.each([
  ['Waiting for a trip', { vehicle: VEHICLE, shouldReport: true }],
  ['No truck yet', { vehicle: null, shouldReport: false }],
  ['Truck out of service', { vehicle: { ...VEHICLE, active: false }, shouldReport: false }],
  ['Truck needs a top-up', { vehicle: { ...VEHICLE, isServiceExpired: true }, shouldReport: true }],
])('without a trip, the screen can read "%s"', async (title, sharing) => {
  await renderWaiting({ sharing });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the tank permission adds a Tanks entry', async () => {
  const account = buildAccount('driver');
  account.permissions = [...account.permissions, 'view_tanks'];
  const { navigations } = await renderWaiting({ account });

  await pressButton('Tanks');

  expect(navigations).toMatchObject([{ name: 'Tanks' }]);
});

describe('location sharing', () => {
  test('is explained before the system’s prompt', async () => {
    const { gateway } = await renderWaiting();

    await pressByRole('switch', 'Location not shared');

    expect(await screen.findByText('Dispatch sees your truck')).toBeOnTheScreen();
    expect(gateway.access).toBe('undetermined');
  });

  test('is visibly on once it is accepted', async () => {
    await renderWaiting();

    await acceptSharing();

    expect(await screen.findByRole('switch', { name: 'Sharing location' })).toBeChecked();
  });

  test('stops after a confirmation', async () => {
    const { gateway } = await renderWaiting();
    await acceptSharing();

    await pressByRole('switch', 'Sharing location');
    await pressButton('Stop sharing');

    expect(await screen.findByRole('switch', { name: 'Location not shared' })).not.toBeChecked();
    expect(gateway.isRunning).toBe(false);
  });

  test('offers the system’s settings when it is refused', async () => {
    const { gateway } = await renderWaiting();
    gateway.promptAnswer = 'denied';

    await acceptSharing();

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('says so when location is off for the whole phone', async () => {
    const { gateway } = await renderWaiting();
    gateway.promptAnswer = 'services_off';

    await acceptSharing();

    expect(await screen.findByText(/Location is switched off on this phone/)).toBeOnTheScreen();
  });

  test.each([
    [{ accuracyM: 3_000 }, /Only approximate/],
    [{ timestampMs: Date.now() - 5 * 60_000 }, /No GPS signal/],
  ])('warns about a fix with %o', async (overrides, expectedText) => {
    const { services } = await renderWaiting();
    await acceptSharing();

    await act(() => services.receiveFixes([buildFix(overrides)]));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is not offered for a truck with a tracker', async () => {
    await renderWaiting({ sharing: { vehicle: VEHICLE, shouldReport: false } });

    expect(await screen.findByText(/This truck has a tracker/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
