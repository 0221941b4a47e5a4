import { screen, waitFor } from '@testing-library/react-native';

import { addCollectionRoutes } from '../../../dev/fakes/api/collectionRoutes';
import { FakeApi } from '../../../dev/fakes/api/fakeApi';
import { addTankRoutes } from '../../../dev/fakes/api/tankRoutes';
import { buildProject } from '../../../dev/testing/factories/sites';
import { buildTank } from '../../../dev/testing/factories/tanks';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton, selectOption } from '../../../dev/testing/userActions';
import { TankEditScreen } from './TankEditScreen';

const project = buildProject({ name: 'Riverside Tower' });

function renderForm(tank?) {
  const api = new FakeApi();
  addTankRoutes(api, tank ? [tank] : []);
  addCollectionRoutes(api, '/projects', [project], buildProject);
  return renderScreen(TankEditScreen, { api, params: { tankId: tank?.id } });
}

test('creates a tank without a sensor', async () => {
  const { api, hasGoneBack } = await renderForm();
  await fillFields({ Code: 'MT-07', Capacity: '22,5', Material: 'Floor screed' });
  await selectOption('Project', /Riverside Tower/);

  await pressButton('Save tank');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('POST', '/tanks')).toMatchObject([
    {
      body: {
        code: 'MT-07',
        capacityT: 22.5,
        projectId: project.id,
        lowAlarmPct: 15,
        sensorId: null,
      },
    },
  ]);
});

test('names each missing field', async () => {
  await renderForm();

  await pressButton('Save tank');

  for (const message of [
    'Enter the tank’s code',
    'Enter the capacity',
    'Choose a project',
    'Enter the material',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test('replaces a reporting sensor after a confirmation', async () => {
  const tank = buildTank({ projectId: project.id });
  await renderForm(tank);
  await fillFields({ 'Sensor ID (optional)': 'LC-9000' });
  await pressButton('Save tank');
  expect(tank.sensorId).toBe('LC-7103');

  await pressButton('Change');

  await waitFor(() => expect(tank.sensorId).toBe('LC-9000'));
});
