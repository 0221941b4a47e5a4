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

export type TaskFilter = NonNullable<GetTaskTotalsData['query']>;

export function fetchTasks(
  client: ApiClient,
  filter: TaskFilter,
  cursor?: string,
): Promise<TaskPage> {
  return client.get('/tasks', { ...filter, cursor });
}

export function fetchTaskTotals(client: ApiClient, filter: TaskFilter): Promise<TaskTotals> {
  return client.get('/tasks/totals', filter);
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
