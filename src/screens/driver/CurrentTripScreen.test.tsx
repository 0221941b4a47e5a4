import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { addDriverRoutes } from '../../../dev/fakes/api/driverRoutes';
import { FakeApi, replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildTrip } from '../../../dev/testing/factories/dispatch';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { pressButton } from '../../../dev/testing/userActions';
import { UNDO_DELAY_MS } from '../../hooks/driver/useStageQueue';
import { CurrentTripScreen } from './CurrentTripScreen';

const advanceTime = (durationMs = 500) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderTrip(overrides = {}) {
  const api = new FakeApi();
  const trip = buildTrip(overrides);
  const records = addDriverRoutes(api, [trip]);
  const rendered = await renderScreen(CurrentTripScreen, { api, account: buildAccount('driver') });
  await advanceTime();
  return {
    ...rendered,
    trip,
    getReports: () => api.getRequests('POST', `/trips/${trip.id}/stages`).map(({ body }) => body),
    changeNetwork: async (isOnline) => {
      act(() => setOnline(rendered.dependencies, isOnline));
      await advanceTime();
    },
    publishTrips: async (trips) => {
      records.trips = trips;
      act(() => rendered.session.invalidator.invalidateTopics(['trips']));
      await advanceTime();
    },
  };
}

async function markStage(name: string) {
  await pressButton(name);
  await advanceTime(UNDO_DELAY_MS + 500);
}

function toCancelled(trip, cancelled = new Date().toISOString()) {
  const changes = { status: 'cancelled', nextStage: null, cancelReason: 'Site not ready' };
  return { ...trip, ...changes, stageTimes: { ...trip.stageTimes, cancelled } };
}

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('shows the loading plant, the customer, the slump and the site’s coordinates', async () => {
  await renderTrip();

  for (const text of ['North Plant', 'Alder & Stone', '160 mm', '45.53120, -122.67920']) {
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  }
});

test.each([
  ['before', -60_000, / · due /],
  ['after', 60_000, / · pour from /],
])('words the required time of a trip assigned %s it', async (_, offsetMs, expectedText) => {
  const { task } = buildTrip();
  const assigned = new Date(Date.parse(task.requiredAt) + offsetMs).toISOString();

  await renderTrip({ task, stageTimes: { assigned } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('on a small phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({ window: { ...defaultWindow, width: 320, height: 568, fontScale: 1 } }),
  );
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('the required time precedes the pour part', async () => {
    const { trip } = await renderTrip();

    expect(screen.getByText(new RegExp(`\\d:\\d\\d · ${trip.task.pourPart}$`))).toBeOnTheScreen();
  });

  test('a queued stage has its note on a separate line', async () => {
    const { changeNetwork } = await renderTrip();
    await changeNetwork(false);

    await markStage('Loaded');

    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });
});

describe('marking a trip as seen', () => {
  test('happens when the trip is shown', async () => {
    const { api, trip } = await renderTrip();

    expect(api.getRequests('POST', `/trips/${trip.id}/seen`)).toHaveLength(1);
  });

  test('does not happen while the phone is locked', async () => {
    const { api, dependencies, publishTrips } = await renderTrip();
    const nextTrip = buildTrip({ loadM3: 7 });
    act(() => dependencies.device.isForeground.set(false));

    await publishTrips([nextTrip]);

    expect(screen.getByText('7 m³')).toBeOnTheScreen();
    expect(api.getRequests('POST', `/trips/${nextTrip.id}/seen`)).toEqual([]);
  });
});

describe('the stage button', () => {
  test('sends the stage with the time of the tap', async () => {
    const { getReports } = await renderTrip();
    const tappedAt = new Date().toISOString();

    await markStage('Loaded');

    expect(getReports()).toEqual([{ status: 'loaded', at: tappedAt }]);
  });

  test('records one stage for a double tap', async () => {
    const { getReports } = await renderTrip();

    await pressButton('Loaded');
    await advanceTime(300);
    await markStage('Departed');

    expect(getReports()).toMatchObject([{ status: 'loaded' }]);
  });

  test('sends nothing after Undo, and offers the stage again', async () => {
    const { getReports } = await renderTrip();
    await pressButton('Loaded');
    await advanceTime(UNDO_DELAY_MS - 500);

    await pressButton('Undo');
    await advanceTime(UNDO_DELAY_MS);

    expect(getReports()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Loaded' })).toBeEnabled();
  });

  test('keeps the trip on the screen while Returned can be undone', async () => {
    await renderTrip({ status: 'unloaded', nextStage: 'returned' });

    await pressButton('Returned');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for a trip')).toBeNull();
  });

  test('sends at once when the phone is locked during the undo delay', async () => {
    const { dependencies, getReports } = await renderTrip();
    await pressButton('Loaded');

    act(() => dependencies.device.isForeground.set(false));
    await advanceTime(0);

    expect(getReports()).toHaveLength(1);
  });

  test('keeps the stage on offer when it cannot be stored', async () => {
    const { dependencies } = await renderTrip();
    jest.spyOn(dependencies.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Loaded');

    expect(screen.getByText(/Couldn’t save this step/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Loaded' })).toBeOnTheScreen();
  });

  test('counts queued stages', async () => {
    const { changeNetwork } = await renderTrip();
    await changeNetwork(false);

    await markStage('Loaded');
    await markStage('Departed');

    expect(screen.getByText('No signal · 2 steps waiting to send')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Arrived' })).toBeEnabled();
  });

  test('does not move back when an automatic stage overtakes a queued one', async () => {
    const { api, trip, publishTrips } = await renderTrip();
    api.on('POST', '/trips/:id/stages', () => replyWithError(503, 'unavailable', 'Try again.'));
    await markStage('Loaded');

    await publishTrips([{ ...trip, status: 'arrived', nextStage: 'unloading' }]);

    expect(screen.getByRole('button', { name: 'Unloading' })).toBeEnabled();
  });
});

test('a later stage can be picked from the list', async () => {
  const { getReports } = await renderTrip();

  await pressButton('Skip to Arrived');
  await markStage('Mark arrived');

  expect(getReports()).toMatchObject([{ status: 'arrived' }]);
});

test('skipping to Returned warns that the load counts as delivered', async () => {
  await renderTrip();

  await pressButton('Skip to Returned');

  expect(screen.getByText(/The load will count as delivered/)).toBeOnTheScreen();
});

test('a new trip opens while the last one’s Returned is still queued', async () => {
  const { api, trip, publishTrips } = await renderTrip({
    status: 'unloaded',
    nextStage: 'returned',
  });
  api.on('POST', '/trips/:id/stages', () => replyWithError(503, 'unavailable', 'Try again.'));
  await markStage('Returned');

  await publishTrips([buildTrip(), { ...trip, status: 'returned', nextStage: null }]);

  expect(screen.getByText('Trying again · 1 step waiting to send')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Loaded' })).toBeEnabled();
});

describe('a cancelled trip', () => {
  test('is explained, also when the next trip has replaced it', async () => {
    const { trip, publishTrips } = await renderTrip();

    await publishTrips([buildTrip(), toCancelled(trip)]);

    expect(screen.getByText('Your trip to Riverside Tower was cancelled')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Site not ready')).toBeOnTheScreen();
  });

  test('from an earlier shift is not announced', async () => {
    const { trip, publishTrips } = await renderTrip();

    await publishTrips([toCancelled(trip, new Date(Date.now() - 86_400_000).toISOString())]);

    expect(screen.queryByText(/was cancelled/)).toBeNull();
  });

  test('discards its refused stages when it is dismissed', async () => {
    const { api, session, trip, publishTrips } = await renderTrip();
    api.on('POST', '/trips/:id/stages', () => replyWithError(409, 'trip_cancelled', 'Cancelled.'));
    await markStage('Loaded');
    await publishTrips([toCancelled(trip)]);
    expect(screen.getByText(/Not recorded: Loaded/)).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText(/was cancelled/)).toBeNull();
    expect(session.outbox.entries.get()).toEqual([]);
  });
});

describe('the signature photo', () => {
  async function takePhoto() {
    await pressButton(/Add signature photo/);
    await pressButton('Take photo');
    await advanceTime();
  }

  test('does not delay a stage while its upload fails', async () => {
    const { api, getReports } = await renderTrip({ status: 'unloading', nextStage: 'unloaded' });
    api.on('POST', '/trips/:id/signature', () => replyWithError(503, 'unavailable', 'Try again.'));
    await takePhoto();

    await markStage('Unloaded');

    expect(getReports()).toMatchObject([{ status: 'unloaded' }]);
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('can still be added after the trip has returned', async () => {
    await renderTrip({ status: 'returned', nextStage: null });

    await takePhoto();

    expect(screen.getByText('Sent to dispatch')).toBeOnTheScreen();
  });

  test('shows the reason when the server refuses it', async () => {
    const { api } = await renderTrip({ status: 'unloaded', nextStage: 'returned' });
    api.on('POST', '/trips/:id/signature', () => replyWithError(413, 'too_large', 'Too large.'));

    await takePhoto();

    expect(screen.getByText('Too large.')).toBeOnTheScreen();
  });

  test('can be sent again after a refusal', async () => {
    const { api, trip } = await renderTrip({ status: 'unloaded', nextStage: 'returned' });
    api.on('POST', '/trips/:id/signature', () => replyWithError(400, 'invalid', 'Unreadable.'));
    await takePhoto();

    await pressButton('Retry');
    await advanceTime();

    expect(api.getRequests('POST', `/trips/${trip.id}/signature`)).toHaveLength(2);
  });

  test('is sent when the camera delivers it only to the reopened screen', async () => {
    const { dependencies, trip, publishTrips } = await renderTrip({
      status: 'unloaded',
      nextStage: 'returned',
    });
    jest.spyOn(dependencies.photos, 'pick').mockReturnValueOnce(new Promise(() => {}));
    await takePhoto();
    const photo = { uri: 'file:///cache/camera.jpg', width: 800, height: 600 };
    jest.spyOn(dependencies.photos, 'recoverPhotos').mockResolvedValueOnce([photo]);

    await publishTrips([{ ...trip, status: 'returned', nextStage: null }]);
    await advanceTime();

    expect(screen.getByText('Sent to dispatch')).toBeOnTheScreen();
  });

  test('explains a refused camera', async () => {
    const { dependencies } = await renderTrip({ status: 'unloaded', nextStage: 'returned' });
    dependencies.photos.pickResult = { status: 'permission_denied' };

    await takePhoto();

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });
});
