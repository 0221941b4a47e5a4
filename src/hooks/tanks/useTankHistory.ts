import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useApiClient } from '../../context/session';
import {
  createCalibration,
  createRefill,
  deleteRefill,
  fetchCalibrations,
  fetchRefills,
} from '../../services/resources/tanksApi';
import type { NewTankRefillInput, TankCalibration, TankRefill } from '../../types/api';
import { useScreenListQuery } from '../useScreenQuery';

export function useRefills(tankId: string): UseInfiniteQueryResult<TankRefill[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['tanks', 'refills', tankId],
    fetchPage: (cursor) => fetchRefills(client, tankId, cursor),
    meta: { topics: ['tanks'] },
  });
}

export function useCalibrations(tankId: string): UseInfiniteQueryResult<TankCalibration[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['tanks', 'calibrations', tankId],
    fetchPage: (cursor) => fetchCalibrations(client, tankId, cursor),
    meta: { topics: ['tanks'] },
  });
}

export function useRecordRefill(
  tankId: string,
): (refill: NewTankRefillInput) => Promise<TankRefill> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (refill: NewTankRefillInput) => createRefill(client, tankId, refill),
    meta: { topics: ['tanks'] },
  }).mutateAsync;
}

export function useDeleteRefill(): (refill: TankRefill) => Promise<void> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (refill: TankRefill) => deleteRefill(client, refill),
    meta: { topics: ['tanks'] },
  }).mutateAsync;
}

/** Each attempt has a new id: a repeat sets the same level again, and a corrected amount must apply. */
export function useCalibrateTank(tankId: string): (actualT: number) => Promise<TankCalibration> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (actualT: number) =>
      createCalibration(client, tankId, { id: randomUUID(), actualT }),
    meta: { topics: ['tanks'] },
  }).mutateAsync;
}
