import type { Suggestions, Task } from '../../../src/types/api';
import { buildTrip } from '../../testing/factories/dispatch';
import type { FakeApi } from './fakeApi';

/** Adds the routes that the New trip sheet calls for `task`. */
export function addNewTripRoutes(
  api: FakeApi,
  task: Task,
  suggestions: Partial<Suggestions>,
): void {
  api.on('GET', `/tasks/${task.id}`, () => task);
  api.on('GET', `/tasks/${task.id}/suggestions`, () => ({
    items: [],
    otherVehicles: [],
    nextCursor: null,
    ...suggestions,
  }));
  api.on('POST', '/trips', () => buildTrip());
}
