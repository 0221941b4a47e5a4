import { act, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildHomeSummary } from '../../../dev/testing/factories/home';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton } from '../../../dev/testing/userActions';
import { HomeScreen } from './HomeScreen';

function renderHome(summary = buildHomeSummary(), account = buildAccount('manager')) {
  const api = new FakeApi();
  api.on('GET', '/home', () => summary);
  return renderScreen(HomeScreen, { api, account });
}

it('shows how much of today’s volume is delivered and on the way', async () => {
  await renderHome();
  expect(await screen.findByText('164 of 348 m³ delivered · 38 m³ on the way')).toBeVisible();
});

it.each([
  ['Trucks on trip: 7', { name: 'Vehicles', params: { group: 'on_trip' } }],
  ['Tank alarms: 1', { name: 'Tanks', params: { group: 'alarm' } }],
  ['New replies: 2', { name: 'ServiceChat' }],
])('opens what the tile "%s" counts', async (tileName, expectedRoute) => {
  const { navigations } = await renderHome();
  await pressButton(tileName);
  expect(navigations).toMatchObject([expectedRoute]);
});

it('opens every truck from the tile when none is on a trip', async () => {
  const vehicleCounts = { ...buildHomeSummary().vehicleCounts, onTrip: 0 };
  const { navigations } = await renderHome(buildHomeSummary({ vehicleCounts }));
  await pressButton('Trucks on trip: 0');
  expect(navigations).toMatchObject([{ name: 'Vehicles', params: undefined }]);
});

it('says how many of the waiting trucks are offline', async () => {
  await renderHome();
  expect(await screen.findByText(/^5 waiting \(1 offline\)/)).toBeVisible();
});

it('accounts for every truck on the live map’s card', async () => {
  await renderHome();
  expect(await screen.findByText('10 online · 1 offline · 1 no location')).toBeVisible();
});

it('updates the unread count on a chat event', async () => {
  const { dependencies } = await renderHome();
  await screen.findByRole('button', { name: 'New replies: 2' });
  dependencies.api.on('GET', '/home', () => buildHomeSummary({ unreadReplyCount: 3 }));
  await act(async () => dependencies.api.emit({ topic: 'chat' }));
  expect(await screen.findByRole('button', { name: 'New replies: 3' })).toBeVisible();
});

it('offers a dispatcher no top-up', async () => {
  await renderHome(buildHomeSummary(), buildAccount('dispatcher'));
  await screen.findByRole('button', { name: 'Reports' });
  expect(screen.queryByRole('button', { name: 'Top-up' })).toBeNull();
});

it('lists only the setup steps that remain', async () => {
  await renderHome(
    buildHomeSummary({ setup: { hasDriver: true, hasVehicle: false, hasTask: false } }),
  );
  await screen.findByText('Add a truck');
  expect(screen.queryByText('Add a driver')).toBeNull();
});
