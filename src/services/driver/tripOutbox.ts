import type { QueryClient } from '@tanstack/react-query';

import type { Trip } from '../../types/api';
import type { SignaturePayload, StagePayload } from '../../types/driver';
import { RequestError } from '../../utils/requestError';
import type { OutboxKind } from '../outbox/outboxKind';
import { recordStage, uploadSignature } from '../resources/tripsApi';

export const RECENT_TRIPS_KEY = ['trips', 'recent'];

function refetchRecentTrips(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: RECENT_TRIPS_KEY });
}

async function cacheTrip(queryClient: QueryClient, trip: Trip): Promise<void> {
  // A fetch in flight may hold the earlier stage. It may also hold a new trip, so it is repeated.
  await queryClient.cancelQueries({ queryKey: RECENT_TRIPS_KEY });
  queryClient.setQueryData<Trip[]>(RECENT_TRIPS_KEY, (trips) =>
    trips?.map((cachedTrip) => (cachedTrip.id === trip.id ? trip : cachedTrip)),
  );
  refetchRecentTrips(queryClient);
}

export const stageOutboxKind: OutboxKind<StagePayload> = {
  name: 'trip_stage',
  displayName: 'trip step',
  async send({ payload, createdAt }, { client, queryClient }) {
    try {
      const report = { status: payload.stage, at: createdAt };
      await cacheTrip(queryClient, await recordStage(client, payload.tripId, report));
    } catch (error) {
      if (error instanceof RequestError && error.status === 409) refetchRecentTrips(queryClient);
      throw error;
    }
  },
};

export const signatureOutboxKind: OutboxKind<SignaturePayload> = {
  name: 'trip_signature',
  displayName: 'signature photo',
  async send({ id, payload, photo }, { client, queryClient, onProgress }) {
    if (!photo) throw new Error(`The signature entry id=${id} has no photo`);
    const upload = { photoUri: photo.uri, onProgress };
    await cacheTrip(queryClient, await uploadSignature(client, payload.tripId, upload));
  },
};
