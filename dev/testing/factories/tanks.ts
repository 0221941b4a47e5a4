import { randomUUID } from 'node:crypto';

import type { Tank, TankRefill } from '../../../src/types/api';

export function buildTank(overrides: Partial<Tank> = {}): Tank {
  return {
    id: randomUUID(),
    companyId: randomUUID(),
    code: 'MT-03',
    projectId: randomUUID(),
    projectName: 'Riverside Tower',
    material: 'M10 masonry mortar',
    capacityT: 30,
    offsetT: 0,
    lowAlarmPct: 15,
    sensorId: 'LC-7103',
    lastReadingAt: new Date().toISOString(),
    lastRawT: 5,
    remainingT: 5,
    remainingPct: 16,
    alarm: false,
    sensorStatus: 'reporting',
    isReadingStale: false,
    isAwaitingSensor: false,
    ...overrides,
  };
}

export const WITHOUT_READING: Partial<Tank> = {
  lastReadingAt: null,
  lastRawT: null,
  remainingT: null,
  remainingPct: null,
  sensorStatus: 'no_reading',
};

export function buildRefill(overrides: Partial<TankRefill> = {}): TankRefill {
  return {
    id: randomUUID(),
    tankId: randomUUID(),
    at: new Date().toISOString(),
    addedT: 20.5,
    userId: randomUUID(),
    userName: 'Maria Santos',
    ...overrides,
  };
}
