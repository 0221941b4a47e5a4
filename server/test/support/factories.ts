import { randomUUID } from 'node:crypto';
import { companies, ingestKeys } from '../../src/db/schema/companies.ts';
import { tasks, trips } from '../../src/db/schema/dispatch.ts';
import { plants, projects } from '../../src/db/schema/sites.ts';
import { users } from '../../src/db/schema/users.ts';
import { livePositions, vehicles } from '../../src/db/schema/vehicles.ts';
import { generateSecret, hashSecret } from '../../src/lib/secrets.ts';
import { hashPassword } from '../../src/modules/auth/passwords.ts';
import { createSession } from '../../src/modules/auth/sessionService.ts';
import type { TestServer } from './testServer.ts';

export const PASSWORD = generateSecret();
export const PLANT_COORDINATES = { lat: 48.1, lng: 11.5 };
export const SITE_COORDINATES = { lat: 48.15, lng: 11.5 };

const passwordHash = await hashPassword(PASSWORD);

export function generateCode(prefix: string) {
  return `${prefix}-${randomUUID().slice(0, 8)}`.toUpperCase();
}

export async function insertRow(server: TestServer, table, values) {
  const [row] = await server.db.insert(table).values(values).returning();
  return row;
}

/** Returns the user row together with a signed-in client: `user.id`, `user.get('/tasks')`. */
export async function createUser(server: TestServer, values) {
  const user = await insertRow(server, users, {
    name: 'Test User',
    username: generateCode('user').toLowerCase(),
    passwordHash,
    createdAt: server.now,
    ...values,
  });
  return { ...user, ...server.createClient(await createSession(server.db, user.id, server.now)) };
}

export function createDeskUser(server: TestServer, overrides = {}) {
  return createUser(server, { role: 'desk', name: 'Desk User', ...overrides });
}

/** A company with a plant, a project, a manager and a dispatcher, and factories for its other rows. */
export async function createCompany(server: TestServer, overrides = {}) {
  const company = await insertRow(server, companies, {
    name: 'Test Concrete',
    timeZone: 'Europe/Berlin',
    createdAt: server.now,
    ...overrides,
  });
  const companyId = company.id;

  const createCompanyUser = (values) => createUser(server, { companyId, ...values });
  const createDriver = (values = {}) =>
    createCompanyUser({ role: 'driver', name: 'Test Driver', ...values });
  const createPlant = (values = {}) =>
    insertRow(server, plants, {
      companyId,
      name: generateCode('plant'),
      ...PLANT_COORDINATES,
      ...values,
    });
  const createProject = (values = {}) =>
    insertRow(server, projects, {
      companyId,
      name: generateCode('project'),
      siteLat: SITE_COORDINATES.lat,
      siteLng: SITE_COORDINATES.lng,
      ...values,
    });

  const plant = await createPlant({ name: 'Main Plant' });
  const project = await createProject({ name: 'Main Project' });

  /** Comes with a new signed-in `driver`, unless `driverId` is given. */
  async function createVehicle(values = {}) {
    const driver = 'driverId' in values ? undefined : await createDriver();
    const defaults = {
      companyId,
      plate: generateCode('plate'),
      capacityM3: 12,
      plantId: plant.id,
      driverId: driver?.id,
      serviceExpiry: '2030-01-01',
      waitingSince: server.now,
    };
    return { ...(await insertRow(server, vehicles, { ...defaults, ...values })), driver };
  }

  function createTask(values = {}) {
    const defaults = {
      companyId,
      code: generateCode('task'),
      projectId: project.id,
      plantId: plant.id,
      grade: 'C30',
      pourPart: 'Slab',
      orderedM3: 20,
      slumpMm: 120,
      requiredAt: server.now,
      createdAt: server.now,
    };
    return insertRow(server, tasks, { ...defaults, ...values });
  }

  function createTrip(task, vehicle, values = {}) {
    const defaults = {
      companyId,
      taskId: task.id,
      vehicleId: vehicle.id,
      driverId: vehicle.driverId,
      loadM3: 8,
      assignedAt: server.now,
    };
    return insertRow(server, trips, { ...defaults, ...values });
  }

  function createLivePosition(vehicle, values = {}) {
    return insertRow(server, livePositions, {
      vehicleId: vehicle.id,
      at: server.now,
      ...PLANT_COORDINATES,
      source: 'tracker',
      ...values,
    });
  }

  /** A client whose `token` is a new ingest key. */
  async function createIngestClient() {
    const ingestKey = generateSecret();
    await insertRow(server, ingestKeys, {
      companyId,
      name: 'Gateway',
      keyHash: hashSecret(ingestKey),
      createdAt: server.now,
    });
    return server.createClient(ingestKey);
  }

  return {
    ...company,
    plant,
    project,
    manager: await createCompanyUser({
      role: 'manager',
      name: 'Test Manager',
      tankPermission: true,
    }),
    dispatcher: await createCompanyUser({ role: 'dispatcher', name: 'Test Dispatcher' }),
    createUser: createCompanyUser,
    createDriver,
    createPlant,
    createProject,
    createVehicle,
    createTask,
    createTrip,
    createLivePosition,
    createIngestClient,
  };
}
