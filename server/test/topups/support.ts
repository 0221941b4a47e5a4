import { eq } from 'drizzle-orm';
import { vehicles } from '../../src/db/schema/vehicles.ts';
import { createCompany, createDeskUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

/** A company with its own price of 25 a month, one vehicle and a desk user. */
export async function createPricedCompany(server: TestServer, vehicleValues = {}) {
  const company = await createCompany(server);
  const desk = await createDeskUser(server);
  const vehicle = await company.createVehicle({ serviceExpiry: '2027-04-15', ...vehicleValues });
  await desk.patch(`/desk/companies/${company.id}`, { packagePrice: 25 });

  const submitOrder = (values = {}) =>
    company.manager.post('/topups', { vehicleId: vehicle.id, months: 12, ...values });

  async function getServiceExpiry() {
    const [row] = await server.db.select().from(vehicles).where(eq(vehicles.id, vehicle.id));
    return row!.serviceExpiry;
  }

  return { company, manager: company.manager, desk, vehicle, submitOrder, getServiceExpiry };
}
