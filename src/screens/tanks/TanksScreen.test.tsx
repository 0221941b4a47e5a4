import { screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { addTankRoutes } from '../../../dev/fakes/api/tankRoutes';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTank, WITHOUT_READING } from '../../../dev/testing/factories/tanks';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton, pressByRole } from '../../../dev/testing/userActions';
import { TanksScreen } from './TanksScreen';

function renderTanks(tanks, options = {}) {
  const api = new FakeApi();
  addTankRoutes(api, tanks);
  return renderScreen(TanksScreen, { api, ...options });
}

test.each([
  ['Level OK', {}],
  ['Low level', { alarm: true }],
  ['No signal', { sensorStatus: 'silent' }],
  ['Waiting for the sensor', { isAwaitingSensor: true }],
  ['No reading yet', WITHOUT_READING],
  ['No sensor', { ...WITHOUT_READING, sensorId: null }],
])('marks a tank as "%s"', async (label, overrides) => {
  await renderTanks([buildTank(overrides)]);

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('shows the site, the material, the level and its age', async () => {
  await renderTanks([buildTank()]);

  expect(await screen.findByRole('button', { name: /MT-03/ })).toHaveTextContent(
    /Riverside Tower · M10 masonry mortar.*5\.0 t of 30 · 16%.*just now/,
  );
});

test('shows the capacity of a tank without a reading', async () => {
  await renderTanks([buildTank({ remainingT: null, remainingPct: null, lastReadingAt: null })]);

  expect(await screen.findByText('Capacity 30 t')).toBeOnTheScreen();
});

test('opens a tank from its card', async () => {
  const tank = buildTank();
  const { navigations } = await renderTanks([tank]);

  await pressButton(/MT-03/);

  expect(navigations).toMatchObject([{ name: 'TankDetail', params: { tankId: tank.id } }]);
});

test('requests the group of the selected chip', async () => {
  const { api } = await renderTanks([buildTank({ alarm: true })]);

  await pressByRole('radio', 'Low level 1');

  await waitFor(() => expect(api.getRequests('GET', '/tanks').at(-1).query.group).toBe('alarm'));
});

test('offers "New tank" on the empty list', async () => {
  const { navigations } = await renderTanks([]);

  await pressButton('New tank');

  expect(navigations).toMatchObject([{ name: 'TankEdit' }]);
});

test('does not offer "New tank" to a driver', async () => {
  await renderTanks([], { account: buildAccount('driver') });

  await screen.findByText('No tanks yet');

  expect(screen.queryByText('New tank')).toBeNull();
});
