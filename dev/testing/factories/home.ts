import type { HomeSummary } from '../../../src/types/api';

export function buildHomeSummary(overrides: Partial<HomeSummary> = {}): HomeSummary {
  return {
    date: '2027-01-10',
    tasks: {
      taskCount: 5,
      plannedM3: 96,
      activeM3: 188,
      doneM3: 64,
      orderedM3: 348,
      producedM3: 202,
      deliveredM3: 164,
    },
    tasksNeedingVehicleCount: 2,
    vehicleCounts: {
      onTrip: 7,
      waiting: 5,
      waitingOffline: 1,
      online: 10,
      offline: 1,
      unlocated: 1,
      expiring: 0,
    },
    tankAlarmCount: 1,
    unreadReplyCount: 2,
    setup: { hasDriver: true, hasVehicle: true, hasTask: true },
    ...overrides,
  };
}
