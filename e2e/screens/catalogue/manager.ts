import { FIXED_TIME } from '../settings';
import { assignAccount, dropLongTimeouts, fillField, mockWrites } from './steps';
import type { Step } from './types';

const VEHICLE = ['Vehicles', 'HR-1184'];
const TANK = ['Tanks', /MT-03/];
const NEW_INGEST_KEY = ['Settings', 'Ingest keys', 'New key'];

const mockIngestKey = mockWrites({
  id: '0b9d6f0e-5c1a-4f7b-9a53-2e8c4d7f1a60',
  name: 'Truck trackers',
  createdAt: FIXED_TIME,
  ingestKey: 'x7Qm2VfK9cLr4TnB8wZa1HdY6sJe3UgP0oNi5XtRbMk',
});
const emitTankAlarm: Step = (page) => page.evaluate("reportTankLevel('MT-01', 4)");

export const managerEntries = assignAccount('manager', [
  { name: 'home', steps: [] },
  { name: 'home-banner', steps: [dropLongTimeouts, emitTankAlarm] },

  { name: 'trucks', steps: ['Vehicles'], hasQuery: true, hasSearch: true },
  { name: 'truck', steps: VEHICLE, hasQuery: true },
  { name: 'truck-offline', steps: ['Vehicles', 'Offline', 'HR-8834'] },
  { name: 'truck-expired', steps: ['Vehicles', 'Expiring', 'HR-7720'] },
  { name: 'truck-actions', steps: [...VEHICLE, 'More actions'] },
  { name: 'truck-deactivate', steps: ['Vehicles', 'HR-0952', 'More actions', 'Deactivate'] },
  { name: 'truck-driver-choice', steps: ['Vehicles', 'New truck', 'Driver'] },
  { name: 'truck-driver-new', steps: ['Vehicles', 'New truck', 'Driver', 'New driver'] },
  {
    name: 'truck-new',
    steps: ['Vehicles', 'New truck'],
    form: { submitLabel: 'Save truck', edit: ['Capacity', '0'] },
  },
  {
    name: 'truck-edit',
    steps: [...VEHICLE, 'Edit truck'],
    form: { submitLabel: 'Save truck', edit: ['Plate', 'HR-1185'], isSubmittable: true },
  },

  { name: 'people', steps: ['People'], hasQuery: true, hasSearch: true },
  {
    name: 'person-new',
    steps: ['People', 'New person'],
    form: { submitLabel: 'Save person', edit: ['Full name', 'Jo Marsh'] },
  },
  { name: 'person', steps: ['People', /Ana Ruiz/], hasQuery: true },
  { name: 'person-password', steps: ['People', /Ana Ruiz/, 'Reset password'] },
  { name: 'person-role', steps: ['People', 'New person', 'Role'] },
  { name: 'projects', steps: ['Projects'], hasQuery: true, hasSearch: true },
  {
    name: 'project-new',
    steps: ['Projects', 'New project'],
    form: { submitLabel: 'Save project', edit: ['Customer', 'Kestrel Homes'] },
  },
  { name: 'project', steps: ['Projects', /Canal Road Bridge/], hasQuery: true },
  { name: 'project-location', steps: ['Projects', 'New project', 'Site location'] },
  { name: 'plants', steps: ['Plants'], hasQuery: true, canBeEmpty: true },
  {
    name: 'plant',
    steps: ['Plants', /North Plant.*\d/],
    form: { submitLabel: 'Save plant', edit: ['Plant name', 'West Plant'], isSubmittable: true },
  },

  { name: 'tanks', steps: ['Tanks'], hasQuery: true, hasSearch: true },
  { name: 'tank', steps: TANK, hasQuery: true },
  { name: 'tank-without-reading', steps: ['Tanks', /MT-06/] },
  {
    name: 'tank-new',
    steps: ['Tanks', 'New tank'],
    form: { submitLabel: 'Save tank', edit: ['Code', 'MT-09'] },
  },
  {
    name: 'tank-refill',
    steps: [...TANK, 'Record refill'],
    form: { submitLabel: 'Save refill', edit: ['Amount added', '20'], isSubmittable: true },
  },
  { name: 'tank-edit', steps: [...TANK, 'More actions', 'Edit tank'] },
  { name: 'tank-calibration', steps: [...TANK, 'Calibrate'] },
  { name: 'tank-refill-delete', steps: [...TANK, 'Delete'] },
  {
    name: 'tank-refill-saved',
    steps: [
      ...TANK,
      'Record refill',
      fillField('Amount added', '20'),
      mockWrites({ addedT: 20 }),
      dropLongTimeouts,
      'Save refill',
    ],
  },

  { name: 'reports', steps: ['Reports'], hasQuery: true },
  { name: 'reports-grade', steps: ['Reports', 'By grade'] },
  { name: 'reports-tank', steps: ['Reports', 'By tank'] },
  { name: 'reports-period', steps: ['Reports', 'Custom'] },
  { name: 'reports-date-picker', steps: ['Reports', 'Custom', 'First day'] },
  { name: 'reports-month', steps: ['Reports', 'Month'] },

  { name: 'top-ups', steps: ['Top-up'], hasQuery: true },
  { name: 'top-up-new', steps: ['Top-up', 'Top up HR-4471'] },
  { name: 'top-up', steps: ['Top-up', /HR-7720.*12 months/], hasQuery: true },
  { name: 'top-up-applied', steps: ['Top-up', /HR-2875.*12 months/] },
  { name: 'top-up-rejected', steps: ['Top-up', /24 months/] },
  { name: 'top-up-without-truck', steps: ['Top-up', 'New top-up'] },
  { name: 'top-up-truck-choice', steps: ['Top-up', 'New top-up', 'Truck'] },

  { name: 'settings', steps: ['Settings'] },
  { name: 'settings-profile', steps: ['Settings', 'Maria Santos'] },
  {
    name: 'settings-password',
    steps: ['Settings', 'Change password'],
    form: { submitLabel: 'Save password', edit: ['New password', 'short'] },
  },
  { name: 'sign-out', steps: ['Settings', 'Sign out'] },
  { name: 'notifications', steps: ['Settings', 'Notifications'], hasQuery: true },
  {
    name: 'notifications-denied',
    steps: ['Settings', 'Notifications'],
    deniedPermission: 'notifications',
  },
  { name: 'company-settings', steps: ['Settings', 'Company settings'] },
  { name: 'company-time-zone', steps: ['Settings', 'Company settings', 'Time zone'] },
  { name: 'ingest-keys', steps: ['Settings', 'Ingest keys'], hasQuery: true },
  { name: 'ingest-key-new', steps: NEW_INGEST_KEY },
  {
    name: 'ingest-key-secret',
    steps: [
      ...NEW_INGEST_KEY,
      fillField('Key name', 'Truck trackers'),
      mockIngestKey,
      'Create key',
    ],
  },
  { name: 'ingest-key-revoke', steps: ['Settings', 'Ingest keys', 'Revoke'] },
]);
