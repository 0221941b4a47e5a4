import { expect } from '@playwright/test';

import type { Plant, Project, Task, Trip, TripStage, User, Vehicle } from '../../src/types/api';
import { generateLogin, type TestAccount } from './accounts';
import { TestApi } from './testApi';

const STAGES_TO_SITE: TripStage[] = ['loaded', 'departed', 'arrived'];

/**
 * Leaves a new company with no assignable vehicle. MB-101 unloaded a cancelled trip of `driver`,
 * MB-102 is back at the plant without Unloaded, MB-103 has no driver, and MB-104 has yet to load
 * 3 of the task's last 5 m³. `now` is the server's time.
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
    orderedM3: 15,
    slumpMm: 140,
    requiredAt: now,
  });
  const addVehicle = (fields: object): Promise<Vehicle> =>
    api.post('/vehicles', { capacityM3: 10, plantId: plant.id, ...fields });
  const addDriver = async (name: string, phone: string): Promise<string> =>
    (await api.post<User>('/users', { ...generateLogin(), role: 'driver', name, phone })).id;
  const addTrip = async (
    vehicle: Vehicle,
    loadM3: number,
    stages: TripStage[],
  ): Promise<string> => {
    const { id } = await api.post<Trip>('/trips', {
      taskId: task.id,
      vehicleId: vehicle.id,
      loadM3,
    });
    for (const status of stages) await api.post(`/trips/${id}/stages`, { status });
    return `/trips/${id}`;
  };

  const brokenVehicle = await addVehicle({ plate: 'MB-101', driverId: driver.user.id });
  const tripPath = await addTrip(brokenVehicle, 10, STAGES_TO_SITE);
  await api.post(`${tripPath}/cancel`, { reason: 'Truck broke down', deactivateVehicle: true });
  await expect(driver.api.post(`${tripPath}/stages`, { status: 'unloaded' })).rejects.toThrow(
    'trip_cancelled',
  );

  const trackerId = 'MB-102';
  const returnedVehicle = await addVehicle({
    plate: 'MB-102',
    trackerId,
    driverId: await addDriver('Pat Quinn', '+31 6 5550 0102'),
  });
  await addTrip(returnedVehicle, 10, STAGES_TO_SITE);
  const { ingestKey } = await api.post<{ ingestKey: string }>('/company/ingest-keys', {
    name: 'Gateway',
  });
  // The server's clock is stopped, and the fix must be later than Arrived.
  await new TestApi(ingestKey).post('/ingest/positions', {
    positions: [{ trackerId, at: new Date(now.getTime() + 1_000), lat: plant.lat, lng: plant.lng }],
  });

  await addVehicle({ plate: 'MB-103' });

  const driverId = await addDriver('Noor Aziz', '+31 6 5550 0104');
  await addTrip(await addVehicle({ plate: 'MB-104', driverId }), 3, []);
}
