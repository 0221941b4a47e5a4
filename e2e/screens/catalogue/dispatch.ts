import { assignAccount } from './steps';

const TASKS = 'Today’s tasks';
const TASK = [TASKS, /Riverside Tower/];
const TRIP = [...TASK, 'HR-1184'];
const BOARD = 'Dispatch board';
const BOARD_VEHICLE = [BOARD, /^HR-0952.*Li Wei/];
const NEW_TRIP = [BOARD, /Riverside Tower.*to send/];
const MAP_VEHICLE = ['Live map', 'Find a truck', 'HR-5106'];

export const dispatchEntries = assignAccount('dispatcher', [
  { name: 'home', steps: [], hasQuery: true },
  { name: 'settings', steps: ['Settings'] },
  { name: 'people', steps: ['People'] },

  { name: 'tasks', steps: [TASKS], hasQuery: true, hasSearch: true },
  { name: 'tasks-period', steps: [TASKS, /Today/] },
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
  { name: 'trip-change-load', steps: [...TASK, 'HR-2207', 'More actions', 'Change load'] },
  { name: 'trip-cancel', steps: [...TRIP, 'More actions', 'Cancel trip'] },

  { name: 'board', steps: [BOARD], hasQuery: true },
  { name: 'board-selection', steps: BOARD_VEHICLE },
  { name: 'board-change-driver', steps: [...BOARD_VEHICLE, 'Change driver'] },
  { name: 'board-at-site', steps: [BOARD, 'At site'] },
  { name: 'trip-new', steps: NEW_TRIP },
  { name: 'trip-truck-choice', steps: [...NEW_TRIP, 'Change truck'] },

  { name: 'map', steps: ['Live map'], hasQuery: true },
  { name: 'map-search', steps: ['Live map', 'Find a truck'] },
  { name: 'map-truck', steps: MAP_VEHICLE },
  { name: 'track', steps: [...MAP_VEHICLE, 'Track'], hasQuery: true },
]);
