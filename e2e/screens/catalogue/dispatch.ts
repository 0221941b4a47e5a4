import { assignAccount, fillField, fillSearch } from './steps';

const TASKS = 'Today’s tasks';
const TASK = [TASKS, /Riverside Tower/];
const TRIP = [...TASK, 'HR-1184'];
const SIGNED_TRIP = [...TASK, 'HR-3310'];
const BOARD = 'Dispatch board';
const BOARD_VEHICLE = [BOARD, /^HR-0952.*Li Wei/];
const NEW_TRIP = [BOARD, /Riverside Tower.*to send/];
const MAP_SEARCH = ['Live map', 'Find a truck'];
const MAP_VEHICLE = [...MAP_SEARCH, 'HR-5106'];
const ALERTS = [BOARD, 'See all'];
const REVIEW = [...ALERTS, 'MB-101'];

const sampleDayEntries = assignAccount('dispatcher', [
  { name: 'home', steps: [], hasQuery: true },
  { name: 'settings', steps: ['Settings'] },
  { name: 'people', steps: ['People'] },

  { name: 'tasks', steps: [TASKS], hasQuery: true, hasSearch: true },
  { name: 'tasks-period', steps: [TASKS, /Today/] },
  { name: 'tasks-status', steps: [TASKS, /Any status/] },
  {
    name: 'task-new',
    steps: [TASKS, 'New task'],
    form: { submitLabel: 'Save task', edit: ['Ordered volume', '0'] },
  },
  { name: 'task-project-choice', steps: [TASKS, 'New task', 'Project'] },
  { name: 'task', steps: TASK, hasQuery: true },
  { name: 'task-planned', steps: [TASKS, /Hillcrest Clinic/] },
  { name: 'task-completed', steps: [TASKS, /Depot Lane Homes/] },
  { name: 'task-actions', steps: [...TASK, 'More actions'] },
  {
    name: 'task-edit',
    steps: [...TASK, 'More actions', 'Edit task'],
    form: { submitLabel: 'Save task', edit: ['Pour part', 'Level 5 slab'], isSubmittable: true },
  },
  { name: 'task-complete', steps: [...TASK, 'Complete task'] },
  { name: 'task-cancel', steps: [TASKS, /Hillcrest Clinic/, 'More actions', 'Cancel task'] },

  { name: 'trip', steps: TRIP, hasQuery: true },
  { name: 'trip-returned', steps: [...TASK, 'HR-0952'] },
  { name: 'trip-signed', steps: SIGNED_TRIP },
  { name: 'trip-signature', steps: [...SIGNED_TRIP, /^Signature photo$/] },
  { name: 'trip-actions', steps: [...TRIP, 'More actions'] },
  { name: 'trip-advance', steps: [...TRIP, 'Mark unloaded'] },
  { name: 'trip-change-load', steps: [...TASK, 'HR-2207', 'More actions', 'Change load'] },
  { name: 'trip-cancel', steps: [...TRIP, 'More actions', 'Cancel trip'] },

  { name: 'board', steps: [BOARD], hasQuery: true },
  { name: 'board-selection', steps: BOARD_VEHICLE },
  { name: 'board-change-driver', steps: [...BOARD_VEHICLE, 'Change driver'] },
  { name: 'board-at-site', steps: [BOARD, 'At site'] },
  { name: 'board-loading', steps: [BOARD, 'Loading'] },
  { name: 'board-more-tasks', steps: [BOARD, 'Show more tasks'] },
  { name: 'trip-new', steps: NEW_TRIP, hasQuery: true },
  { name: 'trip-over-capacity', steps: [...NEW_TRIP, fillField('Load', '14'), 'Assign truck'] },
  { name: 'trip-truck-choice', steps: [...NEW_TRIP, 'Change truck'] },

  { name: 'map', steps: ['Live map'], hasQuery: true },
  { name: 'map-search', steps: MAP_SEARCH },
  { name: 'map-no-matches', steps: [...MAP_SEARCH, fillSearch('Zanzibar')] },
  { name: 'map-offline-truck', steps: [...MAP_SEARCH, 'HR-8834'] },
  { name: 'map-truck', steps: MAP_VEHICLE },
  { name: 'track', steps: [...MAP_VEHICLE, 'Track'], hasQuery: true },
]);

const incidentEntries = assignAccount('incidentManager', [
  { name: 'board', steps: [BOARD] },
  { name: 'board-alerts', steps: ALERTS },
  { name: 'board-confirm-delivery', steps: [BOARD, 'Confirm delivery'] },
  { name: 'trip-no-free-truck', steps: [BOARD, /Mill Street Flats.*to send/] },
  {
    name: 'trip-overrun',
    steps: [BOARD, 'MB-104', 'More actions', 'Change load', fillField('Load', '10'), 'Save load'],
  },
  { name: 'trip-review', steps: REVIEW },
  { name: 'trip-review-confirmation', steps: [...REVIEW, 'Record as delivered'] },
]);

export const dispatchEntries = [...sampleDayEntries, ...incidentEntries];
