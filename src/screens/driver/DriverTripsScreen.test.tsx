import { screen } from '@testing-library/react-native';

import { addDriverRoutes } from '../../../dev/fakes/api/driverRoutes';
import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTrip } from '../../../dev/testing/factories/dispatch';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton } from '../../../dev/testing/userActions';
import { DriverTripsScreen } from './DriverTripsScreen';

function renderTrips(trips) {
  const api = new FakeApi();
  addDriverRoutes(api, trips);
  return renderScreen(DriverTripsScreen, { api, account: buildAccount('driver') });
}

test('a driver without trips is told where they will appear', async () => {
  await renderTrips([]);

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('a finished trip opens its detail', async () => {
  const trip = buildTrip({ status: 'returned', nextStage: null });
  const { navigations } = await renderTrips([trip]);

  await pressButton(/Riverside Tower/);

  expect(navigations).toMatchObject([{ name: 'TripDetail', params: { tripId: trip.id } }]);
});

test('the open trip opens the trip screen', async () => {
  const { navigations } = await renderTrips([buildTrip()]);

  await pressButton(/Riverside Tower/);

  expect(navigations).toMatchObject([{ name: 'CurrentTrip' }]);
});
