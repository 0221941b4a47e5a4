import type { TripPage } from '../src/types/api';
import type { Coordinates } from '../src/types/map';
import {
  addTask,
  addVehicle,
  getBoardColumn,
  openBoard,
  openNewTrip,
  SITE_COORDINATES,
  type TestVehicle,
} from './support/dispatchSetup';
import { expect, test } from './support/fixtures';
import { TestApi } from './support/testApi';

const PLATES = ['HR-0001', 'HR-0002', 'HR-0003', 'HR-0004', 'HR-0005', 'HR-0006'];
const LOAD_COUNT = 10;

test('a 120 m³ pour with six trucks runs from the board to completion', async ({
  company,
  openApp,
}) => {
  test.slow();
  const { manager, plant } = company;
  const task = await addTask(company, 120);
  const fleet: TestVehicle[] = [];
  for (const plate of PLATES) fleet.push(await addVehicle(company, plate, { trackerId: plate }));
  const { ingestKey } = await manager.api.post<{ ingestKey: string }>('/company/ingest-keys', {
    name: 'Gateway',
  });
  const page = await openApp(await company.addUser('dispatcher', 'Dan Reed'));

  function reportPosition({ trackerId }: TestVehicle, { lat, lng }: Coordinates) {
    return new TestApi(ingestKey).post('/ingest/positions', {
      positions: [{ trackerId, at: new Date(), lat, lng }],
    });
  }

  async function assignSuggestedVehicle(expectedVehicle: TestVehicle) {
    const sheet = await openNewTrip(page);
    await expect(sheet).toContainText(new RegExp(`${expectedVehicle.plate}.*Suggested`));
    await sheet.getByRole('button', { name: 'Assign truck' }).click();
    await expect(getBoardColumn(page, 'Loading')).toContainText(expectedVehicle.plate);
  }

  /** The driver reports the loading and unloading; the tracker sets Arrived and Returned. */
  async function deliverLoad(vehicle: TestVehicle) {
    const { api } = vehicle.driverAccount;
    const { items } = await api.get<TripPage>('/trips?state=open');
    const recordStage = (status: string) => api.post(`/trips/${items[0]?.id}/stages`, { status });
    await recordStage('loaded');
    await recordStage('departed');
    await reportPosition(vehicle, SITE_COORDINATES);
    await expect(getBoardColumn(page, 'At site')).toContainText(vehicle.plate);
    await recordStage('unloaded');
    await reportPosition(vehicle, plant);
    await expect(getBoardColumn(page, 'North Plant')).toContainText(vehicle.plate);
  }

  for (const vehicle of fleet) await reportPosition(vehicle, plant);
  await openBoard(page);
  for (const round of [fleet, fleet.slice(0, LOAD_COUNT - fleet.length)]) {
    for (const vehicle of round) await assignSuggestedVehicle(vehicle);
    for (const vehicle of round) await deliverLoad(vehicle);
  }

  await expect(page.getByText('No task needs a truck')).toBeVisible();
  expect(await manager.api.get(`/tasks/${task.id}`)).toMatchObject({
    status: 'completed',
    deliveredM3: 120,
  });
});
