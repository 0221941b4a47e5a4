import { assignAccount, fillField } from './steps';
import type { ScreenEntry } from './types';

export const firstUseEntries: ScreenEntry[] = [
  { name: 'sign-in', steps: [] },
  { name: 'sign-in-errors', steps: ['Sign in'] },
  {
    name: 'sign-in-refused',
    steps: [
      fillField('Phone number', 'no.such.user'),
      fillField('Password', 'incorrect'),
      'Sign in',
    ],
  },
  { name: 'company-setup', account: 'managerWithoutCompany', steps: [] },
  {
    name: 'company-setup-errors',
    account: 'managerWithoutCompany',
    steps: [fillField('Company name', 'Lakeside Concrete'), 'Finish setup'],
  },
  ...assignAccount('newManager', [
    { name: 'home', steps: [] },
    { name: 'tasks', steps: ['Today’s tasks'] },
    { name: 'board', steps: ['Dispatch board'] },
    { name: 'map', steps: ['Live map'] },
    { name: 'trucks', steps: ['Vehicles'] },
    { name: 'projects', steps: ['Projects'] },
    { name: 'tanks', steps: ['Tanks'] },
    { name: 'reports', steps: ['Reports'] },
    { name: 'top-ups', steps: ['Top-up'] },
    { name: 'top-up-new', steps: ['Top-up', 'New top-up'] },
    { name: 'ingest-keys', steps: ['Settings', 'Ingest keys'] },
  ]),
  ...assignAccount('newDriver', [
    { name: 'trip', steps: [] },
    { name: 'trips', steps: ['My trips'] },
  ]),
  { name: 'trip', account: 'waitingDriver', steps: [] },
  ...assignAccount('tankOperator', [
    { name: 'tanks', steps: ['Tanks'] },
    { name: 'tank', steps: ['Tanks', /MT-03/] },
    {
      name: 'tank-calibration-warning',
      steps: [
        'Tanks',
        /MT-03/,
        'Calibrate',
        fillField('Measured amount', '12'),
        'Save calibration',
      ],
    },
  ]),
];
