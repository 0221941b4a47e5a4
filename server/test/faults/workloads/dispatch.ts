import { randomUUID } from 'node:crypto';
import { createImage, createPhotoForm } from '../../support/photos.ts';
import type { RetryingClient } from '../retryingClient.ts';

export const LOAD_M3 = 8;
const STAGES = ['loaded', 'departed', 'arrived', 'unloading', 'unloaded', 'returned'];
const TEAM_COUNT = 3;
const CANCELLED_TASK_INTERVAL = 4;

/** Teams of two vehicles deliver one task after another. In some tasks, one trip is cancelled. */
export async function createDispatchWorkload(client: RetryingClient, company) {
  const { dispatcher } = company;
  const signature = await createImage().jpeg().toBuffer();
  const tasks = [];
  const trips = [];

  async function runTrip(taskId: string, vehicle, isCancelled: boolean) {
    const assignment = { id: randomUUID(), taskId, vehicleId: vehicle.id, loadM3: LOAD_M3 };
    const path = `/trips/${assignment.id}`;
    await client.post(dispatcher, '/trips', assignment);

    const stageTimes = {};
    for (const status of isCancelled ? STAGES.slice(0, 2) : STAGES) {
      const at = new Date();
      await client.post(vehicle.driver, `${path}/stages`, { status, at });
      stageTimes[`${status}At`] = at;
    }
    if (isCancelled) await client.post(dispatcher, `${path}/cancel`, { reason: 'Pump failure' });
    else await client.post(vehicle.driver, `${path}/signature`, createPhotoForm(signature));
    trips.push({ ...assignment, ...stageTimes, status: isCancelled ? 'cancelled' : 'returned' });
  }

  async function runTask(vehicles, index: number) {
    const id = randomUUID();
    const { code } = await client.post(dispatcher, '/tasks', {
      id,
      projectId: company.project.id,
      plantId: company.plant.id,
      grade: 'C30',
      pourPart: 'Slab',
      orderedM3: 2 * LOAD_M3,
      slumpMm: 120,
      requiredAt: new Date(),
    });
    const hasCancellation = index % CANCELLED_TASK_INTERVAL === 1;
    await Promise.all([runTrip(id, vehicles[0], false), runTrip(id, vehicles[1], hasCancellation)]);
    tasks.push({ id, code, status: hasCancellation ? 'active' : 'completed' });
  }

  const workers = [];
  while (workers.length < TEAM_COUNT) {
    const vehicles = [await company.createVehicle(), await company.createVehicle()];
    workers.push((index: number) => runTask(vehicles, index));
  }
  return { workers, tasks, trips };
}
