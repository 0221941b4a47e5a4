import { randomUUID } from 'node:crypto';

import type { BoardTrip, BoardVehicle, Task, Trip, VehicleCandidate } from '../../../src/types/api';
import { buildCompany } from './accounts';
import { buildVehicle } from './vehicles';

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    companyId: buildCompany().id,
    code: 'T-270110-02',
    projectId: randomUUID(),
    projectName: 'Riverside Tower',
    customer: 'Alder & Stone',
    plantId: randomUUID(),
    plantName: 'North Plant',
    grade: 'C30',
    pourPart: 'Level 4 slab',
    orderedM3: 20,
    slumpMm: 160,
    requiredAt: '2027-01-10T08:00:00.000Z',
    pump: false,
    loadIntervalMinutes: null,
    status: 'planned',
    sentM3: 0,
    producedM3: 0,
    deliveredM3: 0,
    toSendM3: 20,
    progressPct: 0,
    notLoadedTripCount: 0,
    openTripCount: 0,
    nextLoadDueAt: null,
    canAddTrip: true,
    canComplete: true,
    canCancel: true,
    canEdit: true,
    canEditMix: true,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const { id: taskId, code, grade, pourPart, slumpMm, pump, requiredAt } = buildTask();
  return {
    id: randomUUID(),
    taskId,
    vehicleId: randomUUID(),
    driverId: randomUUID(),
    loadM3: 12,
    status: 'assigned',
    stageTimes: { assigned: '2027-01-10T07:30:00.000Z' },
    stageAuthors: { assigned: { source: 'office', userName: 'Dan Reed' } },
    nextStage: 'loaded',
    concreteAge: null,
    estimatedArrivalAt: null,
    seenAt: null,
    cancelReason: null,
    refusedUnloadedAt: null,
    signaturePhotoUrl: null,
    canChangeLoad: true,
    canCancel: true,
    task: { code, grade, pourPart, slumpMm, pump, requiredAt },
    site: {
      id: randomUUID(),
      name: 'Riverside Tower',
      customer: 'Alder & Stone',
      lat: 45.5312,
      lng: -122.6792,
      radiusM: 200,
    },
    plant: { id: randomUUID(), name: 'North Plant', lat: 45.5742, lng: -122.7108 },
    vehicle: { plate: 'HR-2207', capacityM3: 12 },
    driver: { name: 'Ken Ito', phone: '+1 503 555 0110' },
    ...overrides,
  };
}

export function buildBoardTrip(overrides: Partial<BoardTrip> = {}): BoardTrip {
  return {
    id: randomUUID(),
    loadM3: 12,
    status: 'departed',
    projectName: 'Canal Road Bridge',
    concreteAge: null,
    estimatedArrivalAt: null,
    isAwaitingDriver: false,
    isBackWithoutUnloaded: false,
    ...overrides,
  };
}

export function buildBoardVehicle(overrides: Partial<BoardVehicle> = {}): BoardVehicle {
  const vehicle = buildVehicle();
  return { ...vehicle, statusSince: vehicle.waitingSince, trip: null, ...overrides };
}

export function buildCandidate(overrides: Partial<VehicleCandidate> = {}): VehicleCandidate {
  return { ...buildVehicle(), defaultLoadM3: 12, distanceM: 40, isAtPlant: true, ...overrides };
}
