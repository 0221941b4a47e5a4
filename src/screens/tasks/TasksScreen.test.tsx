import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTaskApi } from '../../../dev/fakes/api/taskRoutes';
import { buildTask } from '../../../dev/testing/factories/dispatch';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { pressButton, selectOption } from '../../../dev/testing/userActions';
import { TasksScreen } from './TasksScreen';

it('shows the delivered and the ordered volume of a task', async () => {
  await renderScreen(TasksScreen, { api: createTaskApi([buildTask({ deliveredM3: 12 })]) });
  expect(await screen.findByText('12 of 20 m³')).toBeVisible();
});

it.each([
  [{ taskCount: 3, orderedM3: 60 }, '3 tasks · 60 m³ ordered'],
  [{ taskCount: 25_000, orderedM3: null }, 'Over 25,000 tasks'],
])('shows the totals %j as "%s"', async (totals, expectedText) => {
  const api = createTaskApi([buildTask()]);
  api.on('GET', '/tasks/totals', () => totals);
  await renderScreen(TasksScreen, { api });
  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('offers New task in the empty state', async () => {
  const { navigations } = await renderScreen(TasksScreen, { api: createTaskApi() });
  await screen.findByText('No tasks today');
  await pressButton('New task');
  expect(navigations).toMatchObject([{ name: 'TaskEdit' }]);
});

it('requests today’s tasks with the selected status', async () => {
  const api = createTaskApi([buildTask()]);
  await renderScreen(TasksScreen, { api });
  await selectOption('Status', 'Completed');
  await waitFor(() =>
    expect(api.getRequests('GET', '/tasks').at(-1)?.query).toEqual({
      today: 'true',
      status: 'completed',
    }),
  );
});

it('searches every date', async () => {
  const api = createTaskApi([buildTask()]);
  await renderScreen(TasksScreen, { api });
  await pressButton('Search');
  fireEvent.changeText(screen.getByPlaceholderText(/^Code/), 'T-2612');
  await waitFor(() =>
    expect(api.getRequests('GET', '/tasks').at(-1)?.query).toEqual({ search: 'T-2612' }),
  );
});
