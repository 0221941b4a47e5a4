import { act, screen } from '@testing-library/react-native';

import { createTaskApi } from '../../../dev/fakes/api/taskRoutes';
import { buildTask, buildTrip } from '../../../dev/testing/factories/dispatch';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { pressButton } from '../../../dev/testing/userActions';
import { TaskDetailScreen } from './TaskDetailScreen';

function renderTask(task = buildTask(), trips = [buildTrip()]) {
  return renderScreen(TaskDetailScreen, {
    api: createTaskApi([task], trips),
    params: { taskId: task.id },
  });
}

it('opens a trip from its card', async () => {
  const trip = buildTrip();
  const { navigations } = await renderTask(buildTask(), [trip]);
  await pressButton(/HR-2207/);
  expect(navigations).toMatchObject([{ name: 'TripDetail', params: { tripId: trip.id } }]);
});

it('lists trips under way before finished ones', async () => {
  await renderTask(buildTask(), [
    buildTrip({ status: 'returned' }),
    buildTrip({ status: 'unloading' }),
  ]);
  const statusPills = await screen.findAllByText(/^(Returned|Unloading)$/);
  expect(statusPills[0]).toHaveTextContent('Unloading');
});

it('blocks Add trip while offline', async () => {
  const { dependencies } = await renderTask();
  await screen.findByText(/HR-2207/);
  await act(async () => setOnline(dependencies, false));
  expect(screen.getByRole('button', { name: 'Add trip' })).toBeDisabled();
});

it('says why a task with an arrived trip cannot be cancelled', async () => {
  await renderTask(buildTask({ canCancel: false }));
  await pressButton('More actions');
  expect(await screen.findByText(/A truck has reached the site/)).toBeVisible();
});

it('attaches the task when asking the service desk', async () => {
  const task = buildTask();
  const { navigations } = await renderTask(task);
  await pressButton('More actions');
  await pressButton('Ask the service desk');
  expect(navigations).toMatchObject([
    { name: 'ServiceChat', params: { reference: { type: 'task', id: task.id } } },
  ]);
});
