import { screen, waitFor } from '@testing-library/react-native';

import { createTaskApi } from '../../../dev/fakes/api/taskRoutes';
import { buildTask } from '../../../dev/testing/factories/dispatch';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { TaskEditScreen } from './TaskEditScreen';

it('marks the missing fields of a new task', async () => {
  await renderScreen(TaskEditScreen, { api: createTaskApi() });
  await pressButton('Save task');
  expect(await screen.findByText('Choose a project')).toBeVisible();
  expect(screen.getByText('Enter the volume')).toBeVisible();
});

it('sends only the edited field, read with a decimal comma', async () => {
  const task = buildTask();
  const api = createTaskApi([task]);
  const { hasGoneBack } = await renderScreen(TaskEditScreen, { api, params: { taskId: task.id } });
  await fillFields({ 'Ordered volume': '24,5' });
  await pressButton('Save task');
  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(api.getRequests('PATCH', `/tasks/${task.id}`).map(({ body }) => body)).toEqual([
    { orderedM3: 24.5 },
  ]);
});

it('explains why project, plant and grade are fixed after loading', async () => {
  const task = buildTask({ canEditMix: false });
  await renderScreen(TaskEditScreen, { api: createTaskApi([task]), params: { taskId: task.id } });
  expect(await screen.findAllByText('Fixed after loading.')).toHaveLength(3);
});

it('shows a task’s grade that the list of grades lacks', async () => {
  const task = buildTask({ grade: 'C30/37', canEditMix: false });
  const api = createTaskApi([task]);
  await renderScreen(TaskEditScreen, { api, params: { taskId: task.id } });
  await waitFor(() => expect(api.getRequests('GET', '/grades')).toHaveLength(1));
  await fillFields({ 'Ordered volume': '24' });
  expect(screen.getByText('C30/37', { includeHiddenElements: true })).toBeOnTheScreen();
});
