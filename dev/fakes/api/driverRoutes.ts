import { randomUUID } from 'node:crypto';

import type { LocationSharing, StageReportInput, Trip } from '../../../src/types/api';
import { countReachedStages, TRIP_STAGES } from '../../../src/utils/trips/tripStatus';
import { FakeReply, type FakeApi } from './fakeApi';

/** What the routes return. A test changes it, and then emits the event. */
export interface DriverRecords {
  /** Newest first. */
  trips: Trip[];
  sharing: LocationSharing;
}

/** The driver starts with the vehicle HR-2207, which has no tracker. */
export function addDriverRoutes(api: FakeApi, trips: Trip[] = []): DriverRecords {
  const vehicle = { id: randomUUID(), plate: 'HR-2207', active: true, isServiceExpired: false };
  const records: DriverRecords = { trips, sharing: { vehicle, shouldReport: true } };

  function updateTrip(id: string | undefined, getChanges: (trip: Trip) => Partial<Trip>): unknown {
    records.trips = records.trips.map((trip) =>
      trip.id === id ? { ...trip, ...getChanges(trip) } : trip,
    );
    return records.trips.find((trip) => trip.id === id);
  }

  api.on('GET', '/trips', () => ({ items: records.trips, nextCursor: null }));
  api.on('POST', '/trips/:id/seen', ({ params }) =>
    updateTrip(params.id, () => ({ seenAt: new Date().toISOString() })),
  );
  api.on<StageReportInput>('POST', '/trips/:id/stages', ({ params, body: { status, at } }) =>
    updateTrip(params.id, ({ stageTimes }) => ({
      status,
      stageTimes: { ...stageTimes, [status]: at },
      nextStage: TRIP_STAGES[countReachedStages(status)] ?? null,
    })),
  );
  api.on('POST', '/trips/:id/signature', ({ params, path }) =>
    updateTrip(params.id, () => ({ signaturePhotoUrl: `${path}/${randomUUID()}` })),
  );
  api.on('GET', '/positions/sharing', () => records.sharing);
  api.on('POST', '/positions', () => ({ storedCount: 1, discardedItems: [] }));
  api.on('POST', '/positions/permission-refusal', () => new FakeReply(204));
  return records;
}
