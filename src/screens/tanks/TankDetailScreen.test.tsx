import { act, fireEvent, screen } from '@testing-library/react-native';

import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { addTankRoutes } from '../../../dev/fakes/api/tankRoutes';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildRefill, buildTank, WITHOUT_READING } from '../../../dev/testing/factories/tanks';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { TankDetailScreen } from './TankDetailScreen';

async function renderTank(overrides = {}, { refills = [], account = buildAccount() } = {}) {
  const api = new FakeApi();
  const tank = buildTank({ id: 'tank', ...overrides });
  addTankRoutes(api, [tank], refills);
  const rendered = await renderScreen(TankDetailScreen, {
    api,
    account,
    params: { tankId: tank.id },
  });
  await screen.findByText('Not calibrated yet.');
  return rendered;
}

async function submitRefill(amount) {
  await pressButton('Record refill');
  await fillFields({ 'Amount added': amount });
  await pressButton('Save refill');
}

async function submitCalibration(amount) {
  await pressButton('Calibrate');
  await fillFields({ 'Measured amount': amount });
  await pressButton('Save calibration');
}

test('draws the chart once its width is known', async () => {
  await renderTank();
  const chart = await screen.findByLabelText('Level chart. Lowest 5 t, highest 26 t.');

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(chart.findAllByProps({ children: 'Alarm at 15%' })).not.toHaveLength(0);
});

test('leads from a tank without a sensor to its form', async () => {
  const { navigations } = await renderTank({ ...WITHOUT_READING, sensorId: null });

  await pressButton('Add ID');

  expect(navigations).toMatchObject([{ name: 'TankEdit', params: { tankId: 'tank' } }]);
});

test('lists a refill after it is recorded', async () => {
  await renderTank();

  await submitRefill('20,5');

  expect(await screen.findByText('+20.5 t')).toBeOnTheScreen();
});

test('dismisses the confirmation of a refill when the next sheet opens', async () => {
  await renderTank();
  await submitRefill('20');
  await screen.findByText('Refill of 20 t recorded');

  await pressButton('Calibrate');

  expect(screen.queryByText('Refill of 20 t recorded')).toBeNull();
});

test('retries a failed refill with the same id', async () => {
  const { api } = await renderTank();
  api.on('POST', '/tanks/:id/refills', () =>
    replyWithError(503, 'service_unavailable', 'Try again.'),
  );
  await submitRefill('20');

  await pressButton('Save refill');

  const [first, second] = api.getRequests('POST', '/tanks/tank/refills');
  expect(second.body).toEqual(first.body);
});

test('gives the next refill a new id', async () => {
  const refills = [];
  await renderTank({}, { refills });

  await submitRefill('20');
  await submitRefill('5');

  expect(refills).toMatchObject([{ addedT: 20 }, { addedT: 5 }]);
});

test('deletes a refill after a confirmation', async () => {
  await renderTank({}, { refills: [buildRefill()] });

  await pressButton('Delete the 20.5 t refill');
  await pressButton('Delete');

  expect(await screen.findByText('No refills recorded yet.')).toBeOnTheScreen();
});

test('previews the level and the offset of a calibration', async () => {
  await renderTank();
  await pressButton('Calibrate');

  await fillFields({ 'Measured amount': '6' });

  expect(screen.getByText('6 t · 20%')).toBeOnTheScreen();
  expect(screen.getByText('Offset +1 t')).toBeOnTheScreen();
});

test('calibrates at once against a fresh reading', async () => {
  await renderTank();

  await submitCalibration('6');

  expect(await screen.findByText('Level set to 6 t')).toBeOnTheScreen();
});

test.each([{ isReadingStale: true }, { isAwaitingSensor: true }])(
  'calibrates only after a confirmation when %o',
  async (overrides) => {
    const { api } = await renderTank(overrides);
    await submitCalibration('6');
    await screen.findByText('Calibrate with an old reading?');
    expect(api.getRequests('POST', '/tanks/tank/calibrations')).toEqual([]);

    await pressButton('Calibrate');

    expect(await screen.findByText('Level set to 6 t')).toBeOnTheScreen();
  },
);

test('disables calibration without a reading', async () => {
  await renderTank(WITHOUT_READING);

  expect(screen.getByRole('button', { name: 'Calibrate' })).toBeDisabled();
});

test('disables the actions offline', async () => {
  const { dependencies } = await renderTank();

  await act(async () => setOnline(dependencies, false));

  expect(screen.getByRole('button', { name: 'Record refill' })).toBeDisabled();
});

test('has no refill actions without the tank permission', async () => {
  await renderTank({}, { refills: [buildRefill()], account: buildAccount('dispatcher') });

  await screen.findByText('+20.5 t');

  expect(screen.queryByRole('button', { name: /refill/ })).toBeNull();
});

test('attaches the tank to a question for the service desk', async () => {
  const { navigations } = await renderTank();

  await pressButton('More actions');
  await pressButton('Ask the service desk');

  expect(navigations).toMatchObject([
    { name: 'ServiceChat', params: { reference: { type: 'tank', id: 'tank' } } },
  ]);
});
