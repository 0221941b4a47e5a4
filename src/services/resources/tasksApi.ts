import type {
  GetTaskTotalsData,
  GradeList,
  NewTaskInput,
  Task,
  TaskChangesInput,
  TaskCompletionInput,
  TaskPage,
  TaskTotals,
} from '../../types/api';
import type { ApiClient } from '../api/apiClient';

export type TaskFilter = Omit<NonNullable<GetTaskTotalsData['query']>, 'maxCount'>;

/** Totals are refetched on every trip event, and for a search on every change of its term. */
const MAX_TOTALLED_TASK_COUNT = 25_000;
const MAX_TOTALLED_MATCH_COUNT = 5_000;

export function fetchTasks(
  client: ApiClient,
  filter: TaskFilter,
  cursor?: string,
): Promise<TaskPage> {
  return client.get('/tasks', { ...filter, cursor });
}

export function fetchTaskTotals(client: ApiClient, filter: TaskFilter): Promise<TaskTotals> {
  const maxCount = filter.search ? MAX_TOTALLED_MATCH_COUNT : MAX_TOTALLED_TASK_COUNT;
  return client.get('/tasks/totals', { ...filter, maxCount });
}

export function fetchGrades(client: ApiClient): Promise<GradeList> {
  return client.get('/grades');
}

export function fetchTask(client: ApiClient, taskId: string): Promise<Task> {
  return client.get(`/tasks/${taskId}`);
}

export function createTask(client: ApiClient, task: NewTaskInput): Promise<Task> {
  return client.post('/tasks', task);
}

export function updateTask(
  client: ApiClient,
  taskId: string,
  changes: TaskChangesInput,
): Promise<Task> {
  return client.patch(`/tasks/${taskId}`, changes);
}

export function completeTask(
  client: ApiClient,
  taskId: string,
  completion: TaskCompletionInput,
): Promise<Task> {
  return client.post(`/tasks/${taskId}/complete`, completion);
}

export function cancelTask(client: ApiClient, taskId: string): Promise<Task> {
  return client.post(`/tasks/${taskId}/cancel`);
}
