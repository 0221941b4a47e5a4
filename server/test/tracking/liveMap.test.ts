import { describe, expect, it } from 'vitest';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildFix, createTrackedVehicle, getTimeAt } from './support.ts';

const server = setUpTestServer();

describe('GET /map', () => {
  it('gives a vehicle with its driver, position, offline time and current trip', async () => {
    const { company, vehicle, sendFixes } = await createTrackedVehicle(server);
    const trip = await company.createTrip(await company.createTask(), vehicle);
    await sendFixes(buildFix(-1));

    const { body } = await company.dispatcher.get('/map');

    expect(body.vehicles).toMatchObject([
      {
        plate: vehicle.plate,
        status: 'loading',
        driver: { name: 'Test Driver' },
        lastPosition: buildFix(-1),
        offlineAt: getTimeAt(4),
        trip: { id: trip.id, projectName: 'Main Project', grade: 'C30', loadM3: 8 },
      },
    ]);
  });

  it('leaves out inactive vehicles, and everything of another company', async () => {
    const otherCompany = await createCompany(server);
    await otherCompany.createTrip(
      await otherCompany.createTask(),
      await otherCompany.createVehicle(),
    );
    const company = await createCompany(server);
    await company.createVehicle({ active: false });

    const { body } = await company.dispatcher.get('/map');

    expect(body).toMatchObject({ vehicles: [], plants: [{ id: company.plant.id }], sites: [] });
  });

  it('shows the sites of open tasks and of open trips only', async () => {
    const company = await createCompany(server);
    const createTaskAt = async (name: string, status: string) =>
      company.createTask({ projectId: (await company.createProject({ name })).id, status });
    await createTaskAt('A planned', 'planned');
    await createTaskAt('B completed', 'completed');
    const lastTask = await createTaskAt('C completed, with a truck out', 'completed');
    await company.createTrip(lastTask, await company.createVehicle());

    const { body } = await company.dispatcher.get('/map');

    expect(body.sites.map((site) => site.name)).toEqual([
      'A planned',
      'C completed, with a truck out',
    ]);
  });

  it('is refused to a driver', async () => {
    const { vehicle } = await createTrackedVehicle(server);
    expect((await vehicle.driver.get('/map')).status).toBe(403);
  });
});
