import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import { fetchBoard, fetchSuggestions } from '../../services/resources/dispatchApi';
import { fetchTask } from '../../services/resources/tasksApi';
import type { Board, EventTopic, Suggestions, Task } from '../../types/api';
import { POLL_INTERVAL_MS, useScreenQuery } from '../useScreenQuery';

const SOURCE_TOPICS: EventTopic[] = [
  'trips',
  'tasks',
  'vehicles',
  'users',
  'topups',
  'plants',
  'projects',
];

export interface TripOptions {
  task: Task;
  suggestions: Suggestions;
}

export function useBoard(): UseQueryResult<Board> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['dispatch', 'board'],
    queryFn: () => fetchBoard(client),
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: [...SOURCE_TOPICS, 'positions', 'company'] },
  });
}

/** Never cached, because an old suggestion would preselect a vehicle that has left. */
export function useTripOptions(taskId: string): UseQueryResult<TripOptions> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['dispatch', 'tripOptions', taskId],
    queryFn: async () => {
      const [task, suggestions] = await Promise.all([
        fetchTask(client, taskId),
        fetchSuggestions(client, taskId),
      ]);
      return { task, suggestions };
    },
    gcTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { topics: SOURCE_TOPICS, persist: false },
  });
}
