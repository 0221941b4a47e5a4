import { expect } from '@playwright/test';

import type { Plant, Project, Task, Trip, User, Vehicle } from '../../src/types/api';
import { generateLogin, type TestAccount } from './accounts';
import { TestApi } from './testApi';

/**
 * Leaves a new company with no assignable vehicle. MB-101 unloaded a cancelled trip of `driver`,
 * MB-102 is back at the plant without Unloaded, and MB-103 has no driver. `now` is the server's time.
 */
export async function addIncidents(
  { api }: TestAccount,
  driver: TestAccount,
  now: Date,
): Promise<void> {
  const [plant] = (await api.get<{ items: [Plant] }>('/plants')).items;
  const project = await api.post<Project>('/projects', {
    name: 'Mill Street Flats',
    customer: 'Norcross Homes',
    siteLat: plant.lat + 0.03,
    siteLng: plant.lng + 0.03,
  });
  const task = await api.post<Task>('/tasks', {
    projectId: project.id,
    plantId: plant.id,
    grade: 'C30',
    pourPart: 'Basement walls',
    orderedM3: 30,
    slumpMm: 140,
    requiredAt: now,
  });
  const addVehicle = (fields: object): Promise<Vehicle> =>
    api.post('/vehicles', { capacityM3: 10, plantId: plant.id, ...fields });
  const startTrip = async (vehicle: Vehicle): Promise<string> => {
    const trip = await api.post<Trip>('/trips', {
      taskId: task.id,
      vehicleId: vehicle.id,
      loadM3: 10,
    });
    for (const status of ['loaded', 'departed', 'arrived']) {
      await api.post(`/trips/${trip.id}/stages`, { status });
    }
    return `/trips/${trip.id}`;
  };

  const tripPath = await startTrip(await addVehicle({ plate: 'MB-101', driverId: driver.user.id }));
  await api.post(`${tripPath}/cancel`, { reason: 'Truck broke down', deactivateVehicle: true });
  await expect(driver.api.post(`${tripPath}/stages`, { status: 'unloaded' })).rejects.toThrow(
    'trip_cancelled',
  );

  const trackerId = 'MB-102';
  const { id: driverId } = await api.post<User>('/users', {
    ...generateLogin(),
    role: 'driver',
    name: 'Pat Quinn',
  });
  await startTrip(await addVehicle({ plate: 'MB-102', trackerId, driverId }));
  const { ingestKey } = await api.post<{ ingestKey: string }>('/company/ingest-keys', {
    name: 'Gateway',
  });
  // The server's clock is stopped, and the fix must be later than Arrived.
  await new TestApi(ingestKey).post('/ingest/positions', {
    positions: [{ trackerId, at: new Date(now.getTime() + 1_000), lat: plant.lat, lng: plant.lng }],
  });

  await addVehicle({ plate: 'MB-103' });
}
