import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '../../context/session';
import { markTripSeen } from '../../services/resources/tripsApi';
import type { Trip } from '../../types/api';
import { useIsForeground } from '../useIsForeground';

/**
 * Tells dispatch that `trip` is on the screen. Location sharing keeps the app running while the
 * phone is locked, which does not count. Each new `fetchedAt` retries a failed request.
 */
export function useMarkTripSeen(trip: Trip | undefined, fetchedAt: number): void {
  const client = useApiClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { mutate } = useMutation({ mutationFn: (tripId: string) => markTripSeen(client, tripId) });
  const unseenTripId = trip?.seenAt === null ? trip.id : undefined;

  useEffect(() => {
    if (unseenTripId && isFocused && isForeground) mutate(unseenTripId);
  }, [unseenTripId, isFocused, isForeground, fetchedAt, mutate]);
}
