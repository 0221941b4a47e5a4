import path from 'node:path';

import { projectDirectory } from '../../support/environment';
import { rewriteResponses } from '../interception';
import { assignAccount, dropLongTimeouts, goOffline } from './steps';
import type { Step } from './types';

const UNDO_DELAY_MS = 5_000;
const PHOTO_PATH = path.join(projectDirectory, 'assets/icon.png');

const denyLocation: Step = (page) => page.context().grantPermissions([]);
const allowLocation: Step = async (page) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 45.56, longitude: -122.69 });
};
const passUndoDelay: Step = (page) => page.clock.fastForward(UNDO_DELAY_MS);
const choosePhoto: Step = async (page) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(PHOTO_PATH);
};
const expireService: Step = async (page) => {
  await rewriteResponses(page, (key, value) => key === 'isServiceExpired' || value);
  await page.reload();
  await page.getByText('Truck needs a top-up').waitFor();
};

const UNLOADING = [goOffline, 'Skip to Unloading', 'Mark', passUndoDelay];
const SIGNATURE_SOURCE = [...UNLOADING, 'Add signature photo'];
const SHARING = [goOffline, 'Location not shared', allowLocation, 'Continue'];

export const driverEntries = [
  ...assignAccount('driver', [
    { name: 'trip', steps: [], hasQuery: true },
    { name: 'trip-undo', steps: [goOffline, dropLongTimeouts, 'Loaded'] },
    { name: 'trip-queued-stage', steps: [goOffline, 'Loaded', passUndoDelay] },
    { name: 'trip-skip', steps: ['Skip to Arrived'] },
    { name: 'trip-unloading', steps: UNLOADING },
    { name: 'trip-signature-source', steps: SIGNATURE_SOURCE },
    { name: 'trip-signature-queued', steps: [...SIGNATURE_SOURCE, choosePhoto] },
    {
      name: 'trip-camera-denied',
      steps: [...SIGNATURE_SOURCE, 'Take photo'],
      deniedPermission: 'camera',
    },
    { name: 'trip-finished', steps: [goOffline, 'Skip to Returned', 'Mark', passUndoDelay] },
    { name: 'location-explanation', steps: ['Location not shared'] },
    { name: 'location-denied', steps: ['Location not shared', denyLocation, 'Continue'] },
    { name: 'location-stop', steps: [...SHARING, 'Sharing location'] },
    { name: 'trips', steps: ['My trips'], hasQuery: true },
    { name: 'past-trip', steps: ['My trips', /Returned/] },
    { name: 'settings', steps: ['Settings'] },
  ]),
  ...assignAccount('incidentDriver', [{ name: 'trip-cancelled', steps: [] }]),
  ...assignAccount('waitingDriver', [{ name: 'trip-service-expired', steps: [expireService] }]),
];
