import { subDays, subMinutes } from 'date-fns';
import { getSingleRow, type Transaction } from '../../src/db/client.ts';
import { companies } from '../../src/db/schema/companies.ts';
import { plants, projects } from '../../src/db/schema/sites.ts';
import { vehicles } from '../../src/db/schema/vehicles.ts';
import { addCalendarDays, getLocalDate } from '../../src/lib/calendar.ts';
import { seedAccount } from './accounts.ts';

export const SAMPLE_COMPANY_ID = 'd0000000-0000-4000-8000-000000000001';
/** The truck of the driver in `logins.json`. */
export const TEST_DRIVER_PLATE = 'HR-2207';
export const SAMPLE_TRACKER_PREFIX = '86410704';

const NORTH_PLANT = { name: 'North Plant', lat: 45.5742, lng: -122.7108 };
const EAST_PLANT = { name: 'East Plant', lat: 45.5412, lng: -122.5684 };

const PROJECTS = [
  {
    name: 'Riverside Tower',
    customer: 'Alder & Stone Construction',
    siteLat: 45.5312,
    siteLng: -122.6792,
  },
  {
    name: 'Canal Road Bridge',
    customer: 'Northline Civil',
    siteLat: 45.5868,
    siteLng: -122.6412,
    siteRadiusM: 300,
  },
  { name: 'Eastgate School', customer: 'Fairview Builders', siteLat: 45.5118, siteLng: -122.5931 },
  { name: 'Depot Lane Homes', customer: 'Kestrel Homes', siteLat: 45.5526, siteLng: -122.6338 },
  { name: 'Marina Car Park', customer: 'Northline Civil', siteLat: 45.5489, siteLng: -122.7204 },
  {
    name: 'Hillcrest Clinic',
    customer: 'Alder & Stone Construction',
    siteLat: 45.5071,
    siteLng: -122.6387,
  },
];

const FLEET = [
  {
    plate: TEST_DRIVER_PLATE,
    driverName: 'Ken Ito',
    capacityM3: 12,
    plant: NORTH_PLANT,
    serviceDays: 212,
  },
  { plate: 'HR-0952', driverName: 'Li Wei', capacityM3: 12, plant: NORTH_PLANT, serviceDays: 148 },
  {
    plate: 'HR-1184',
    driverName: 'Ana Ruiz',
    capacityM3: 12,
    plant: NORTH_PLANT,
    serviceDays: 301,
  },
  { plate: 'HR-3310', driverName: 'Sam Cole', capacityM3: 12, plant: NORTH_PLANT, serviceDays: 96 },
  { plate: 'HR-4471', driverName: 'Joe Park', capacityM3: 8, plant: NORTH_PLANT, serviceDays: 9 },
  {
    plate: 'HR-7720',
    driverName: 'Eva Novak',
    capacityM3: 12,
    plant: NORTH_PLANT,
    serviceDays: -3,
  },
  {
    plate: 'HR-9043',
    driverName: 'Tom Berg',
    capacityM3: 10,
    plant: NORTH_PLANT,
    serviceDays: 180,
  },
  { plate: 'HR-5106', driverName: 'Ravi Shah', capacityM3: 8, plant: EAST_PLANT, serviceDays: 240 },
  { plate: 'HR-6618', driverName: 'Nina Costa', capacityM3: 6, plant: EAST_PLANT, serviceDays: 77 },
  {
    plate: 'HR-8834',
    driverName: 'Paul Adeyemi',
    capacityM3: 10,
    plant: EAST_PLANT,
    serviceDays: 133,
  },
  {
    plate: 'HR-2875',
    driverName: 'Ivy Larsen',
    capacityM3: 10,
    plant: EAST_PLANT,
    serviceDays: 355,
  },
  {
    plate: 'HR-6092',
    driverName: 'Hugo Marin',
    capacityM3: 12,
    plant: EAST_PLANT,
    serviceDays: 58,
  },
];

/** Creates Harbor Ready-Mix in the machine's time zone, with its people, plants, projects and trucks. */
export async function seedSampleCompany(tx: Transaction, now: Date): Promise<void> {
  const companyId = SAMPLE_COMPANY_ID;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const createdAt = subDays(now, 120);
  await tx
    .insert(companies)
    .values({ id: companyId, name: 'Harbor Ready-Mix', timeZone, createdAt });
  await tx.insert(projects).values(PROJECTS.map((project) => ({ ...project, companyId })));

  const officeUser = { companyId, tankPermission: true };
  await seedAccount(
    tx,
    { ...officeUser, name: 'Maria Santos', role: 'manager', phone: '+1 503 555 0101' },
    createdAt,
  );
  await seedAccount(
    tx,
    { ...officeUser, name: 'Dan Reed', role: 'dispatcher', phone: '+1 503 555 0102' },
    createdAt,
  );

  for (const plant of [NORTH_PLANT, EAST_PLANT]) {
    const { id: plantId } = getSingleRow(
      await tx
        .insert(plants)
        .values({ ...plant, companyId })
        .returning(),
    );
    for (const [index, vehicle] of FLEET.entries()) {
      if (vehicle.plant !== plant) continue;
      const phone = `+1 503 555 0${110 + index}`;
      const driver = await seedAccount(
        tx,
        { companyId, name: vehicle.driverName, role: 'driver', phone },
        createdAt,
      );
      await tx.insert(vehicles).values({
        companyId,
        plantId,
        plate: vehicle.plate,
        capacityM3: vehicle.capacityM3,
        driverId: driver.id,
        trackerId:
          vehicle.plate === TEST_DRIVER_PLATE
            ? null
            : SAMPLE_TRACKER_PREFIX + vehicle.plate.slice(3),
        serviceExpiry: addCalendarDays(getLocalDate(now, timeZone), vehicle.serviceDays),
        waitingSince: subMinutes(now, 26 - 2 * index),
      });
    }
  }
}
