import type { Task, Trip } from '../../../src/types/api';
import { buildTask } from '../../testing/factories/dispatch';
import { buildProject } from '../../testing/factories/sites';
import { addCollectionRoutes } from './collectionRoutes';
import type { FakeApi } from './fakeApi';
import { createMasterDataApi } from './masterDataRoutes';

/** An API with one plant, one project, and the routes that the task screens call. */
export function createTaskApi(tasks: Task[] = [], trips: Trip[] = []): FakeApi {
  const api = createMasterDataApi({ projects: [buildProject({ name: 'Eastgate School' })] });
  addCollectionRoutes(api, '/tasks', tasks, buildTask);
  api.on('GET', '/tasks/totals', () => ({
    taskCount: tasks.length,
    orderedM3: tasks.reduce((totalM3, task) => totalM3 + task.orderedM3, 0),
  }));
  api.on('GET', '/grades', () => ({ items: ['C25', 'C30'] }));
  api.on('GET', '/trips', () => ({ items: trips, nextCursor: null }));
  return api;
}
