import { beforeAll, describe, expect, it } from 'vitest';
import { seedDispatch } from '../../dev/seed/dispatch/seedDispatch.ts';
import { OFFLINE_PLATE } from '../../dev/seed/dispatch/todayPlan.ts';
import {
  SAMPLE_COMPANY_ID,
  seedSampleCompany,
  TEST_DRIVER_PLATE,
} from '../../dev/seed/sampleCompany.ts';
import { createFleetSimulator } from '../../dev/simulator/fleetSimulator.ts';
import { runTransaction } from '../../src/db/client.ts';
import { createUser } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

async function startSimulation(server) {
  await runTransaction(server.db, (tx) => seedSampleCompany(tx, server.now));
  await seedDispatch(server.app.context);
  const simulateFleet = await createFleetSimulator(server.app);
  const dispatcher = await createUser(server, { companyId: SAMPLE_COMPANY_ID, role: 'dispatcher' });
  async function advance(minutes: number) {
    server.advanceClock({ minutes });
    await simulateFleet();
    return (await dispatcher.get('/dispatch/board')).body;
  }
  return { dispatcher, advance };
}

const isAssignable = (vehicle) => vehicle.unavailableReason === null;

describe('after the first step', () => {
  const server = setUpTestServer();

  it('has each moving truck at the end of its track', async () => {
    const { dispatcher, advance } = await startSimulation(server);
    const movingVehicles = (await advance(0)).vehicles.filter(
      ({ status }) => status === 'en_route',
    );

    expect(movingVehicles).not.toHaveLength(0);
    for (const { id, lastPosition } of movingVehicles) {
      const { items } = (await dispatcher.get(`/vehicles/${id}/positions`)).body;
      expect(items.at(-1)).toMatchObject({ lat: lastPosition.lat, lng: lastPosition.lng });
    }
  }, 120_000);
});

describe('after six hours without a user', () => {
  const server = setUpTestServer();
  let board;
  const findVehicle = (plate: string) => board.vehicles.find((vehicle) => vehicle.plate === plate);

  beforeAll(async () => {
    const { advance } = await startSimulation(server);
    for (let minutes = 0; minutes < 360; minutes += 4) board = await advance(4);
  }, 120_000);

  it('has trucks on new trips', () => {
    expect(board.vehicles.filter((vehicle) => vehicle.trip).length).toBeGreaterThan(3);
  });

  it('leaves trucks waiting and tasks open', () => {
    expect(board.vehicles.filter(isAssignable).length).toBeGreaterThanOrEqual(3);
    expect(board.tasks.length).toBeGreaterThanOrEqual(2);
  });

  it('has not advanced the test driver’s trip', () => {
    expect(findVehicle(TEST_DRIVER_PLATE).trip.status).toBe('assigned');
  });

  it('keeps the silent truck offline', () => {
    expect(findVehicle(OFFLINE_PLATE).status).toBe('offline');
  });
});

describe('with a user dispatching', () => {
  const server = setUpTestServer();

  it('runs a 120 m³ pour to completion, with arrivals set by the trackers', async () => {
    const { dispatcher, advance } = await startSimulation(server);
    const { id, ...values } = (await advance(0)).tasks[0];
    const task = (await dispatcher.post('/tasks', { ...values, orderedM3: 120 })).body;
    const getTask = async () => (await dispatcher.get(`/tasks/${task.id}`)).body;

    for (let minutes = 0; minutes < 90 && (await getTask()).status !== 'completed'; minutes++) {
      for (const vehicle of (await advance(1)).vehicles.filter(isAssignable)) {
        const loadM3 = Math.min(vehicle.capacityM3, (await getTask()).toSendM3);
        if (loadM3 > 0)
          await dispatcher.post('/trips', { taskId: task.id, vehicleId: vehicle.id, loadM3 });
      }
    }

    const trips = (await dispatcher.get(`/trips?taskId=${task.id}`)).body.items;
    expect(await getTask()).toMatchObject({ status: 'completed', deliveredM3: 120 });
    expect(new Set(trips.map((trip) => trip.stageAuthors.arrived.source))).toEqual(
      new Set(['geofence']),
    );
  }, 120_000);
});
