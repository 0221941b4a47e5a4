import { assignAccount, goOffline } from './steps';
import type { Step } from './types';

const denyLocation: Step = (page) => page.context().grantPermissions([]);

export const driverEntries = assignAccount('driver', [
  { name: 'trip', steps: [], hasQuery: true },
  { name: 'trip-queued-stage', steps: [goOffline, 'Loaded'] },
  { name: 'trip-skip', steps: ['Skip to Arrived'] },
  {
    name: 'trip-camera-denied',
    steps: [goOffline, 'Skip to Unloading', 'Mark', /signature/i, 'Take photo'],
    deniedPermission: 'camera',
  },
  { name: 'location-explanation', steps: ['Location not shared'] },
  { name: 'location-denied', steps: ['Location not shared', denyLocation, 'Continue'] },
  { name: 'trips', steps: ['My trips'], hasQuery: true },
  { name: 'past-trip', steps: ['My trips', /Returned/] },
  { name: 'settings', steps: ['Settings'] },
]);
