import { count, eq, max, sum } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { users } from '../../src/db/schema/users.ts';
import { livePositions, vehicles } from '../../src/db/schema/vehicles.ts';
import { selectRows } from '../../src/db/selectRows.ts';
import { createCompany } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('returns the rows that Drizzle returns, for matched and unmatched left joins', async () => {
  const company = await createCompany(server);
  await company.createLivePosition(await company.createVehicle({ capacityM3: 7.5 }));
  await company.createVehicle({ driverId: null });
  const fields = {
    vehicle: vehicles,
    driver: { id: users.id, name: users.name },
    lastPosition: livePositions,
    driverName: users.name,
  };
  const buildQuery = (selection: typeof fields) =>
    server.db
      .select(selection)
      .from(vehicles)
      .leftJoin(users, eq(users.id, vehicles.driverId))
      .leftJoin(livePositions, eq(livePositions.vehicleId, vehicles.id))
      .where(eq(vehicles.companyId, company.id))
      .orderBy(vehicles.capacityM3);

  const rows = await selectRows(server.db, fields, buildQuery);

  expect(rows).toMatchObject([{ lastPosition: { at: server.now } }, { lastPosition: null }]);
  expect(rows).toEqual(await buildQuery(fields));
});

it('decodes the numbers and times of expressions', async () => {
  const company = await createCompany(server);
  await company.createVehicle({ capacityM3: 7.5, waitingSince: server.now });
  const fields = {
    vehicleCount: count(),
    capacityM3: sum(vehicles.capacityM3),
    waitingSince: max(vehicles.waitingSince),
  };

  const rows = await selectRows(server.db, fields, (selection) =>
    server.db.select(selection).from(vehicles).where(eq(vehicles.companyId, company.id)),
  );

  expect(rows).toEqual([{ vehicleCount: 1, capacityM3: 7.5, waitingSince: server.now }]);
});
