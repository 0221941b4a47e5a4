import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTrip } from '../../../dev/testing/factories/dispatch';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton, pressByRole } from '../../../dev/testing/userActions';
import type { Role, Trip } from '../../types/api';
import { TripDetailScreen } from './TripDetailScreen';

async function renderTrip(overrides: Partial<Trip> = {}, role: Role = 'dispatcher') {
  const trip = buildTrip(overrides);
  const api = new FakeApi();
  api.on('GET', '/trips/:id', () => trip);
  api.on('PATCH', '/trips/:id', () => trip);
  api.on('POST', '/trips/:id/:action', () => trip);
  await renderScreen(TripDetailScreen, {
    api,
    account: buildAccount(role),
    params: { tripId: trip.id },
  });
  await screen.findByText(/from North Plant/);
  return (method: 'POST' | 'PATCH', subpath = '') =>
    api.getRequests(method, `/trips/${trip.id}${subpath}`).map(({ body }) => body);
}

it('shows what set a stage, and which stages were skipped', async () => {
  await renderTrip({
    status: 'arrived',
    stageTimes: { arrived: '2027-01-10T08:05:00.000Z' },
    stageAuthors: { arrived: { source: 'geofence', userName: null } },
  });
  expect(screen.getByText('Automatic, from the truck’s position')).toBeVisible();
  expect(screen.getAllByText('Not recorded')).toHaveLength(2);
});

it('skips to a later stage after a confirmation', async () => {
  const getBodies = await renderTrip();
  await pressButton('Skip to Arrived');
  await pressButton('Mark arrived');
  expect(getBodies('POST', '/stages')).toEqual([{ status: 'arrived' }]);
});

it('warns that skipping to Returned counts the load as delivered', async () => {
  await renderTrip({ loadM3: 12 });
  await pressButton('Skip to Returned');
  expect(await screen.findByText(/the 12 m³ will count as delivered/)).toBeOnTheScreen();
});

it('says that a loaded trip is still not seen by its driver', async () => {
  await renderTrip({ status: 'loaded', seenAt: null });
  expect(screen.getByText('Not seen by driver')).toBeVisible();
});

it('records no stage when the confirmation is declined', async () => {
  const getBodies = await renderTrip();
  await pressButton('Mark loaded');
  await pressButton('Cancel');
  expect(getBodies('POST', '/stages')).toEqual([]);
});

it('changes the load', async () => {
  const getBodies = await renderTrip();
  await pressButton('More actions');
  await pressButton('Change load');
  await pressButton('Decrease load');
  await pressButton('Save load');
  expect(getBodies('PATCH')).toMatchObject([{ loadM3: 11.5 }]);
});

describe('cancelling', () => {
  async function openCancelSheet() {
    const getBodies = await renderTrip();
    await pressButton('More actions');
    await pressButton('Cancel trip');
    return getBodies;
  }

  it('needs a reason', async () => {
    await openCancelSheet();
    await pressButton('Cancel trip');
    expect(await screen.findByText('Pick a reason or write one')).toBeVisible();
  });

  it('can take the vehicle out of service', async () => {
    const getBodies = await openCancelSheet();
    await pressByRole('radio', 'Truck broke down');
    await pressByRole('switch', 'Take HR-2207 out of service');
    await pressButton('Cancel trip');
    expect(getBodies('POST', '/cancel')).toEqual([
      { reason: 'Truck broke down', deactivateVehicle: true },
    ]);
  });
});

it('records a refused Unloaded as delivered', async () => {
  const getBodies = await renderTrip({
    status: 'cancelled',
    refusedUnloadedAt: '2027-01-10T08:30:00.000Z',
  });
  await pressButton('Record as delivered');
  await screen.findByText('Record as delivered?');
  await pressButton('Record as delivered');
  expect(getBodies('POST', '/delivery-review')).toEqual([{ isDelivered: true }]);
});

it('opens the signature photo in the viewer', async () => {
  await renderTrip({ signaturePhotoUrl: '/trips/1/signature/2' });
  await pressButton('Signature photo');
  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});

it('is read-only for a driver', async () => {
  await renderTrip({}, 'driver');
  expect(screen.queryByRole('button', { name: /Mark|Skip|More actions/ })).toBeNull();
});
