import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../../src/types/api';
import { buildCompany } from './accounts';

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const driver = { id: randomUUID(), name: 'Ken Ito', phone: '+1 503 555 0110', active: true };
  return {
    id: randomUUID(),
    companyId: buildCompany().id,
    plate: 'HR-2207',
    trackerId: null,
    capacityM3: 12,
    active: true,
    plantId: randomUUID(),
    plantName: 'North Plant',
    driverId: driver.id,
    driver,
    serviceExpiry: '2027-08-10',
    serviceDaysLeft: 212,
    isServiceExpiring: false,
    status: 'idle',
    workStatus: 'idle',
    unavailableReason: null,
    waitingSince: new Date().toISOString(),
    lastPosition: null,
    offlineAt: null,
    openTrip: null,
    ...overrides,
  };
}
