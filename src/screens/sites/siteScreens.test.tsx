import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMasterDataApi } from '../../../dev/fakes/api/masterDataRoutes';
import { buildProject } from '../../../dev/testing/factories/sites';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { PlantEditScreen } from './PlantEditScreen';
import { PlantsScreen } from './PlantsScreen';
import { ProjectEditScreen } from './ProjectEditScreen';
import { ProjectsScreen } from './ProjectsScreen';

test('the plant list shows each plant’s coordinates', async () => {
  await renderScreen(PlantsScreen, { api: createMasterDataApi() });
  expect(await screen.findByText('45.57420, -122.71080')).toBeOnTheScreen();
});

test('the project list opens a project', async () => {
  const api = createMasterDataApi({ projects: [buildProject({ id: 'p1' })] });
  const { navigations } = await renderScreen(ProjectsScreen, { api });
  await pressButton(/Riverside Tower/);
  expect(navigations).toMatchObject([{ name: 'ProjectEdit', params: { projectId: 'p1' } }]);
});

test('a plant is saved at the point tapped on the map', async () => {
  const { api } = await renderScreen(PlantEditScreen, { api: createMasterDataApi() });
  await fillFields({ 'Plant name': 'East Plant' });
  await pressButton(/^Plant location/);
  await act(async () =>
    fireEvent(screen.getByTestId('map-surface'), 'mapPress', { lat: 45.5, lng: -122.5 }),
  );
  await pressButton('Use this location');
  await pressButton('Save plant');
  expect(api.getRequests('POST', '/plants')).toMatchObject([
    { body: { name: 'East Plant', lat: 45.5, lng: -122.5 } },
  ]);
});

test('a project needs a location', async () => {
  await renderScreen(ProjectEditScreen, { api: createMasterDataApi() });
  await fillFields({ 'Project name': 'Depot Lane' });
  await pressButton('Save project');
  expect(await screen.findByText('Pick the location on the map')).toBeOnTheScreen();
});

test('the picker explains a link without coordinates', async () => {
  await renderScreen(ProjectEditScreen, { api: createMasterDataApi() });
  await pressButton(/^Site location/);
  await fillFields({ 'Coordinates or map link': 'https://maps.app.goo.gl/Xy12' });
  expect(screen.getByText(/This link has no coordinates/)).toBeOnTheScreen();
});
