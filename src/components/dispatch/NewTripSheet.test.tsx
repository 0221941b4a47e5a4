import { act, screen } from '@testing-library/react-native';

import { addNewTripRoutes } from '../../../dev/fakes/api/dispatchRoutes';
import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildCandidate, buildTask, buildTrip } from '../../../dev/testing/factories/dispatch';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton, pressByRole } from '../../../dev/testing/userActions';
import type { NewTripInput, Suggestions } from '../../types/api';
import { NewTripSheet } from './NewTripSheet';

const LOAD_LABEL = 'Load in cubic metres';
const task = buildTask();
const firstIn = buildCandidate({ plate: 'HR-0952' });
const small = buildCandidate({
  plate: 'HR-4471',
  capacityM3: 8,
  defaultLoadM3: 8,
  isAtPlant: false,
  distanceM: 3240,
});
const busy = buildCandidate({ plate: 'HR-1184', unavailableReason: 'on_trip' });

async function renderSheet(
  suggestions: Partial<Suggestions> = { items: [firstIn, small], otherVehicles: [busy] },
) {
  const api = new FakeApi();
  addNewTripRoutes(api, task, suggestions);
  const onClose = jest.fn();
  await renderWithProviders(<NewTripSheet isVisible taskId={task.id} onClose={onClose} />, { api });
  const getSentTrips = () =>
    api.getRequests('POST', '/trips').map(({ body }) => body as NewTripInput);
  return { api, onClose, getSentTrips };
}

function refuseUnconfirmedOverrun(api: FakeApi) {
  api.on<NewTripInput>('POST', '/trips', ({ body }) =>
    body.confirmOverrun
      ? buildTrip()
      : replyWithError(409, 'overrun_confirmation_required', 'That is 4 m³ more than ordered.'),
  );
}

it('assigns the suggested vehicle with its default load', async () => {
  const { getSentTrips, onClose } = await renderSheet();
  await pressButton('Assign truck');
  expect(getSentTrips()).toMatchObject([{ taskId: task.id, vehicleId: firstIn.id, loadM3: 12 }]);
  expect(onClose).toHaveBeenCalled();
});

it.each([
  [firstIn, 'Ken Ito · first in at North Plant'],
  [small, 'Ken Ito · nearest, 3.2 km from North Plant'],
])('says why a vehicle is suggested (%#)', async (vehicle, expectedReason) => {
  await renderSheet({ items: [vehicle] });
  expect(await screen.findByText(expectedReason)).toBeVisible();
});

it('takes the default load of a newly chosen vehicle', async () => {
  await renderSheet();
  await pressButton('Change truck');
  await pressByRole('radio', /HR-4471/);
  expect(await screen.findByLabelText(LOAD_LABEL)).toHaveDisplayValue('8.0');
});

it('does not offer a vehicle that is on a trip', async () => {
  await renderSheet();
  await pressButton('Change truck');
  expect(await screen.findByRole('radio', { name: /HR-1184/ })).toBeDisabled();
});

it('steps the load to the next half cubic metre', async () => {
  await renderSheet();
  await fillFields({ [LOAD_LABEL]: '7,3' });
  await pressButton('Increase load');
  expect(screen.getByText('After this trip: 7.5 of 20 m³ sent, 12.5 m³ to go.')).toBeVisible();
});

it('keeps the chosen vehicle when the suggestion changes', async () => {
  const { api, getSentTrips } = await renderSheet();
  await screen.findByText('Suggested');
  addNewTripRoutes(api, task, { items: [small, firstIn] });
  act(() => api.emit({ topic: 'trips' }));
  await screen.findByText(/waiting 0 min at North Plant/);
  await pressButton('Assign truck');
  expect(getSentTrips()).toMatchObject([{ vehicleId: firstIn.id }]);
});

it('sends an overrun once it is confirmed', async () => {
  const { api, getSentTrips } = await renderSheet();
  refuseUnconfirmedOverrun(api);
  await pressButton('Assign truck');
  expect(await screen.findByText('That is 4 m³ more than ordered.')).toBeOnTheScreen();
  await pressButton('Send anyway');
  expect(getSentTrips().map((trip) => trip.confirmOverrun)).toEqual([false, true]);
});

it('stays open when an overrun is declined', async () => {
  const { api, onClose, getSentTrips } = await renderSheet();
  refuseUnconfirmedOverrun(api);
  await pressButton('Assign truck');
  await pressButton('Cancel');
  expect(getSentTrips()).toHaveLength(1);
  expect(onClose).not.toHaveBeenCalled();
});

it('retries a failed request with the same id', async () => {
  const { api, getSentTrips } = await renderSheet();
  api.on('POST', '/trips', () => replyWithError(500, 'internal_error', 'Try again.'));
  await pressButton('Assign truck');
  await pressButton('Assign truck');
  const [firstAttempt, secondAttempt] = getSentTrips();
  expect(firstAttempt?.id).toEqual(expect.any(String));
  expect(secondAttempt).toEqual(firstAttempt);
});

it('explains why no vehicle is free', async () => {
  await renderSheet({ otherVehicles: [busy] });
  expect(await screen.findByText('No truck is free')).toBeVisible();
  expect(screen.getByText('On a trip')).toBeVisible();
});
