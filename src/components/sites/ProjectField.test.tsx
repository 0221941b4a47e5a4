import { screen } from '@testing-library/react-native';
import { object } from 'yup';

import { createMasterDataApi } from '../../../dev/fakes/api/masterDataRoutes';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { FormScaffold, TextField } from '../ui';
import { ProjectField } from './ProjectField';

test('a new project is selected, and the outer form keeps its input', async () => {
  await renderWithProviders(
    <FormScaffold
      title="Task"
      submitLabel="Save"
      initialValues={{ pourPart: '', projectId: '' }}
      validationSchema={object()}
      onSubmit={jest.fn()}
    >
      <TextField name="pourPart" label="Pour part" />
      <ProjectField name="projectId" />
    </FormScaffold>,
    { api: createMasterDataApi() },
  );
  await fillFields({ 'Pour part': 'Footings' });

  await pressButton(/^Project:/);
  await pressButton('New project');
  await fillFields({ 'Project name': 'Depot Lane' });
  await pressButton(/^Site location/);
  await fillFields({ 'Coordinates or map link': '45.55, -122.63' });
  await pressButton('Use this location');
  await pressButton('Save project');

  expect(await screen.findByRole('button', { name: 'Project: Depot Lane' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Pour part')).toHaveDisplayValue('Footings');
});
