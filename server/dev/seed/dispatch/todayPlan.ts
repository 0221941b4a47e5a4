import type { TaskRow } from '../../../src/db/schema/dispatch.ts';
import { TEST_DRIVER_PLATE } from '../sampleCompany.ts';
import type { StageMinutes } from './pours.ts';

export const OFFLINE_PLATE = 'HR-8834';

interface PlannedTrip {
  plate: string;
  status: keyof StageMinutes;
  /** The minutes since the trip reached `status`. */
  minutesAgo: number;
  siteWaitMinutes?: number;
}

interface PlannedPour {
  projectName: string;
  plantName: string;
  requiredInMinutes: number;
  values: Pick<TaskRow, 'status' | 'grade' | 'pourPart' | 'orderedM3' | 'slumpMm'> &
    Partial<Pick<TaskRow, 'pump' | 'loadIntervalMinutes'>>;
  trips: PlannedTrip[];
}

export const TODAY_PLAN: PlannedPour[] = [
  {
    projectName: 'Depot Lane Homes',
    plantName: 'East Plant',
    requiredInMinutes: -270,
    values: {
      status: 'completed',
      grade: 'C30',
      pourPart: 'Ground slab',
      orderedM3: 40,
      slumpMm: 120,
    },
    trips: [
      { plate: 'HR-6092', status: 'returned', minutesAgo: 235 },
      { plate: OFFLINE_PLATE, status: 'returned', minutesAgo: 215 },
      { plate: 'HR-2875', status: 'returned', minutesAgo: 195 },
      { plate: 'HR-5106', status: 'returned', minutesAgo: 175 },
    ],
  },
  {
    projectName: 'Riverside Tower',
    plantName: 'North Plant',
    requiredInMinutes: -135,
    values: {
      status: 'active',
      grade: 'C30',
      pourPart: 'Level 4 slab',
      orderedM3: 120,
      slumpMm: 160,
      pump: true,
      loadIntervalMinutes: 8,
    },
    trips: [
      { plate: TEST_DRIVER_PLATE, status: 'returned', minutesAgo: 95 },
      { plate: 'HR-3310', status: 'returned', minutesAgo: 75 },
      { plate: 'HR-9043', status: 'returned', minutesAgo: 50 },
      { plate: 'HR-0952', status: 'returned', minutesAgo: 22 },
      { plate: 'HR-4471', status: 'returned', minutesAgo: 9 },
      { plate: 'HR-3310', status: 'unloaded', minutesAgo: 7 },
      { plate: 'HR-1184', status: 'unloading', minutesAgo: 6, siteWaitMinutes: 48 },
      { plate: 'HR-9043', status: 'loaded', minutesAgo: 2 },
      { plate: TEST_DRIVER_PLATE, status: 'assigned', minutesAgo: 1 },
    ],
  },
  {
    projectName: 'Canal Road Bridge',
    plantName: 'East Plant',
    requiredInMinutes: -60,
    values: {
      status: 'active',
      grade: 'C40',
      pourPart: 'Pier 2',
      orderedM3: 68,
      slumpMm: 180,
      loadIntervalMinutes: 25,
    },
    trips: [
      { plate: 'HR-2875', status: 'returned', minutesAgo: 14 },
      { plate: 'HR-6618', status: 'arrived', minutesAgo: 3 },
      { plate: 'HR-5106', status: 'departed', minutesAgo: 15 },
      { plate: 'HR-6092', status: 'departed', minutesAgo: 5 },
    ],
  },
  {
    projectName: 'Eastgate School',
    plantName: 'East Plant',
    requiredInMinutes: 60,
    values: {
      status: 'planned',
      grade: 'C25',
      pourPart: 'Footings',
      orderedM3: 36,
      slumpMm: 100,
      loadIntervalMinutes: 20,
    },
    trips: [],
  },
  {
    projectName: 'Hillcrest Clinic',
    plantName: 'North Plant',
    requiredInMinutes: 180,
    values: {
      status: 'planned',
      grade: 'C35',
      pourPart: 'Lift core walls',
      orderedM3: 54,
      slumpMm: 160,
      pump: true,
    },
    trips: [],
  },
  {
    projectName: 'Marina Car Park',
    plantName: 'North Plant',
    requiredInMinutes: 120,
    values: { status: 'cancelled', grade: 'C30', pourPart: 'Ramp', orderedM3: 18, slumpMm: 120 },
    trips: [],
  },
];
