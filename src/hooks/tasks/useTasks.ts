import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApiClient } from '../../context/session';
import {
  cancelTask,
  completeTask,
  createTask,
  fetchGrades,
  fetchTask,
  fetchTasks,
  fetchTaskTotals,
  updateTask,
  type TaskFilter,
} from '../../services/resources/tasksApi';
import type {
  EventTopic,
  NewTaskInput,
  Task,
  TaskCompletionInput,
  TaskTotals,
} from '../../types/api';
import { useSaveRecord } from '../useSaveRecord';
import { useScreenListQuery, useScreenQuery } from '../useScreenQuery';

export type { TaskFilter };

const SOURCE_TOPICS: EventTopic[] = ['tasks', 'trips', 'projects', 'plants', 'company'];
const CHANGED_TOPICS: EventTopic[] = ['tasks', 'trips'];

export function useTasks(filter: TaskFilter): UseInfiniteQueryResult<Task[]> {
  const client = useApiClient();
  return useScreenListQuery({
    queryKey: ['tasks', 'list', filter],
    fetchPage: (cursor) => fetchTasks(client, filter, cursor),
    placeholderData: keepPreviousData,
    meta: { topics: SOURCE_TOPICS, persist: !filter.search },
  });
}

export function useTaskTotals(filter: TaskFilter): UseQueryResult<TaskTotals> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['tasks', 'totals', filter],
    queryFn: () => fetchTaskTotals(client, filter),
    placeholderData: keepPreviousData,
    meta: { topics: SOURCE_TOPICS, persist: !filter.search },
  });
}

export function useTask(taskId: string): UseQueryResult<Task> {
  const client = useApiClient();
  return useScreenQuery({
    queryKey: ['tasks', 'detail', taskId],
    queryFn: () => fetchTask(client, taskId),
    meta: { topics: SOURCE_TOPICS },
  });
}

export function useGrades(): UseQueryResult<string[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['tasks', 'grades'],
    queryFn: async () => (await fetchGrades(client)).items,
    meta: { topics: ['tasks'] },
  });
}

export function useSaveTask(task?: Task): (fields: NewTaskInput) => Promise<Task> {
  return useSaveRecord<Task, NewTaskInput>({
    record: task,
    create: createTask,
    update: updateTask,
    topics: CHANGED_TOPICS,
  });
}

export function useCompleteTask(
  taskId: string,
): UseMutationResult<Task, Error, TaskCompletionInput> {
  const client = useApiClient();
  return useMutation({
    mutationFn: (completion) => completeTask(client, taskId, completion),
    meta: { topics: CHANGED_TOPICS },
  });
}

export function useCancelTask(taskId: string): UseMutationResult<Task, Error, void> {
  const client = useApiClient();
  return useMutation({
    mutationFn: () => cancelTask(client, taskId),
    meta: { topics: CHANGED_TOPICS },
  });
}
