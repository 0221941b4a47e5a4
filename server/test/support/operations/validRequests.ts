import { randomUUID } from 'node:crypto';
import { generateSecret } from '../../../src/lib/secrets.ts';
import { generateCode, PASSWORD } from '../factories.ts';
import { PHOTO, type Scenario } from './scenario.ts';

export interface OperationRequest {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export const NEW_PASSWORD = generateSecret();
const COORDINATES = { lat: 48.1, lng: 11.5 };

const addressRecord = ({ id }, body?) => ({ path: { id }, body });
const addressChat = ({ company }, request: OperationRequest = {}) => ({
  ...request,
  query: { companyId: company.id, ...request.query },
});
const createRecord = (fields) => ({ body: { id: randomUUID(), ...fields } });
const createAccount = (fields = {}) =>
  createRecord({ name: 'Ana', username: generateCode('user'), password: NEW_PASSWORD, ...fields });

/**
 * A request that succeeds for every caller whom the access table admits, with every id that the
 * operation accepts. An operation that is not listed needs no input.
 */
const REQUEST_BUILDERS: Record<string, (scenario: Scenario) => OperationRequest> = {
  signIn: ({ manager }) => ({ body: { identifier: manager.username, password: PASSWORD } }),
  updateProfile: () => ({ body: { name: 'Ana' } }),
  changePassword: () => ({ body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD } }),
  registerInstallation: ({ installationToken }) => ({ body: { installationToken } }),
  listUndeliveredNotifications: ({ installationToken }) => ({ query: { installationToken } }),
  acknowledgeDeliveries: ({ installationToken }) => ({
    body: { installationToken, notificationIds: [randomUUID()] },
  }),
  setNotificationPreference: () => ({ path: { type: 'tank_alarm' }, body: { isEnabled: false } }),

  setUpCompany: ({ company }) =>
    createRecord({ name: company.name, timeZone: 'UTC', plant: { name: 'East', ...COORDINATES } }),
  updateCompany: () => ({ body: { timeZone: 'Asia/Shanghai' } }),
  createIngestKey: () => createRecord({ name: 'Gateway' }),
  revokeIngestKey: ({ key }) => addressRecord(key),

  createUser: () => createAccount({ role: 'dispatcher' }),
  getUser: ({ dispatcher }) => addressRecord(dispatcher),
  updateUser: ({ dispatcher }) => addressRecord(dispatcher, { active: false }),
  resetUserPassword: ({ dispatcher }) => addressRecord(dispatcher, { password: NEW_PASSWORD }),
  createDriver: () => createAccount(),
  getDriver: ({ driver }) => addressRecord(driver),
  updateDriver: ({ driver }) => addressRecord(driver, { name: 'Ana' }),

  createPlant: () => createRecord({ name: 'East', ...COORDINATES }),
  getPlant: ({ plant }) => addressRecord(plant),
  updatePlant: ({ plant }) => addressRecord(plant, { name: 'East' }),
  createProject: () => createRecord({ name: 'Bridge', siteLat: 48.2, siteLng: 11.6 }),
  getProject: ({ project }) => addressRecord(project),
  updateProject: ({ project }) => addressRecord(project, { name: 'Bridge' }),
  createVehicle: ({ plant, idleDriver }) =>
    createRecord({
      plate: generateCode('plate'),
      capacityM3: 9,
      plantId: plant.id,
      driverId: idleDriver.id,
    }),
  getVehicle: ({ vehicle }) => addressRecord(vehicle),
  updateVehicle: ({ idleVehicle, plant, idleDriver }) =>
    addressRecord(idleVehicle, { capacityM3: 9, plantId: plant.id, driverId: idleDriver.id }),

  listTasks: ({ project }) => ({ query: { projectId: project.id } }),
  getTaskTotals: ({ project }) => ({ query: { projectId: project.id } }),
  createTask: ({ project, plant, at }) =>
    createRecord({
      projectId: project.id,
      plantId: plant.id,
      grade: 'C30',
      pourPart: 'Slab',
      orderedM3: 20,
      slumpMm: 120,
      requiredAt: at,
    }),
  getTask: ({ task }) => addressRecord(task),
  updateTask: ({ task, project, plant }) =>
    addressRecord(task, { orderedM3: 30, projectId: project.id, plantId: plant.id }),
  completeTask: ({ task }) => addressRecord(task),
  cancelTask: ({ task }) => addressRecord(task),
  suggestVehicles: ({ task }) => addressRecord(task),
  listTrips: ({ task }) => ({ query: { taskId: task.id } }),
  assignTrip: ({ task, idleVehicle }) =>
    createRecord({ taskId: task.id, vehicleId: idleVehicle.id, loadM3: 6 }),
  getTrip: ({ trip }) => addressRecord(trip),
  changeLoad: ({ trip }) => addressRecord(trip, { loadM3: 6 }),
  recordStage: ({ trip }) => addressRecord(trip, { status: 'loaded' }),
  markTripSeen: ({ trip }) => addressRecord(trip),
  cancelTrip: ({ trip }) => addressRecord(trip, { reason: 'Breakdown' }),
  reviewRefusedUnloaded: ({ cancelledTrip }) => addressRecord(cancelledTrip, { isDelivered: true }),
  saveSignaturePhoto: ({ trip }) => addressRecord(trip, { photo: PHOTO }),
  getSignaturePhoto: ({ trip, signature }) => ({ path: { id: trip.id, photoId: signature.id } }),

  reportPositions: ({ vehicle, at }) => ({
    body: { vehicleId: vehicle.id, positions: [{ at, ...COORDINATES }] },
  }),
  getTrack: ({ vehicle }) => addressRecord(vehicle),
  ingestPositions: ({ marker, at }) => ({
    body: { positions: [{ trackerId: marker, at, ...COORDINATES }] },
  }),
  ingestOsmandQuery: ({ caller, marker }) => ({
    path: { ingestKey: caller.token ?? 'missing' },
    query: { id: marker, lat: 48.1, lon: 11.5 },
  }),
  ingestOsmandBody: ({ caller, marker }) => ({
    path: { ingestKey: caller.token ?? 'missing' },
    body: { device_id: marker, location: { coords: { latitude: 48.1, longitude: 11.5 } } },
  }),
  ingestTraccarForward: ({ marker, at }) => ({
    body: {
      device: { uniqueId: marker },
      position: { fixTime: at, latitude: 48.1, longitude: 11.5 },
    },
  }),
  ingestTankReadings: ({ marker, at }) => ({
    body: { readings: [{ sensorId: marker, at, rawT: 3 }] },
  }),

  createTank: ({ project }) =>
    createRecord({
      code: generateCode('tank'),
      projectId: project.id,
      material: 'M10',
      capacityT: 30,
    }),
  getTank: ({ tank }) => addressRecord(tank),
  updateTank: ({ tank, project }) => addressRecord(tank, { capacityT: 25, projectId: project.id }),
  getTankChart: ({ tank }) => addressRecord(tank),
  listTankRefills: ({ tank }) => addressRecord(tank),
  recordTankRefill: ({ tank }) => addressRecord(tank, { id: randomUUID(), addedT: 5 }),
  deleteTankRefill: ({ tank, refill }) => ({ path: { id: tank.id, refillId: refill.id } }),
  listTankCalibrations: ({ tank }) => addressRecord(tank),
  calibrateTank: ({ tank }) => addressRecord(tank, { id: randomUUID(), actualT: 6 }),

  listMessages: addressChat,
  sendMessage: (scenario) =>
    addressChat(
      scenario,
      createRecord({
        text: 'Hello',
        replyToId: scenario.message.id,
        reference: { type: 'vehicle', id: scenario.vehicle.id },
      }),
    ),
  removeMessage: (scenario) => addressChat(scenario, addressRecord(scenario.message)),
  getMessagePhoto: (scenario) => addressChat(scenario, addressRecord(scenario.message)),
  searchMessages: (scenario) => addressChat(scenario, { query: { query: 'M-' } }),
  getRecordCard: (scenario) =>
    addressChat(scenario, { path: { type: 'vehicle', id: scenario.vehicle.id } }),
  getConversation: addressChat,
  advanceReadCursor: (scenario) => addressChat(scenario, { body: { sequence: 3 } }),
  publishTyping: addressChat,
  rateResolution: (scenario) =>
    addressChat(scenario, createRecord({ resolutionId: scenario.resolution.id, rating: 5 })),
  claimConversation: addressChat,
  assignConversation: (scenario) =>
    addressChat(scenario, { body: { assigneeId: scenario.otherDesk.id } }),
  resolveConversation: addressChat,
  reopenConversation: addressChat,

  listTopUpOrders: ({ company, vehicle }) => ({
    query: { companyId: company.id, vehicleId: vehicle.id },
  }),
  countTopUpOrders: ({ company }) => ({ query: { companyId: company.id } }),
  getTopUpQuote: ({ vehicle }) => ({ query: { vehicleId: vehicle.id } }),
  submitTopUpOrder: ({ idleVehicle }) => createRecord({ vehicleId: idleVehicle.id, months: 12 }),
  getTopUpOrder: ({ order }) => addressRecord(order),
  confirmTopUpPayment: ({ order }) => addressRecord(order),
  rejectTopUpOrder: ({ order }) => addressRecord(order, { reason: 'No payment arrived' }),
  getReport: () => ({ query: { groupBy: 'grade', from: '2027-03-01', to: '2027-03-31' } }),

  getCustomerSummary: ({ company }) => addressRecord(company),
  getCompanyPrice: ({ company }) => addressRecord(company),
  setCompanyPrice: ({ company }) => addressRecord(company, { packagePrice: 30 }),
  savePricing: () => ({
    body: { currency: 'EUR', paymentInstructions: 'Transfer', defaultPackagePrice: 20 },
  }),
  saveDeskSettings: () => ({
    body: { timeZone: 'UTC', openingHours: [{ weekday: 1, opensAt: '08:00', closesAt: '17:00' }] },
  }),
  createSavedReply: () => createRecord({ shortcut: generateCode('reply'), text: 'Hello' }),
  updateSavedReply: ({ savedReply }) => addressRecord(savedReply, { text: 'Goodbye' }),
  deleteSavedReply: ({ savedReply }) => addressRecord(savedReply),
  createDeskAccount: () => createAccount(),
  updateDeskAccount: ({ otherDesk }) => addressRecord(otherDesk, { active: false }),
  resetDeskAccountPassword: ({ otherDesk }) => addressRecord(otherDesk, { password: NEW_PASSWORD }),
  createFirstManager: () => createAccount(),
  resetManagerPassword: ({ manager }) => addressRecord(manager, { password: NEW_PASSWORD }),
};

export function buildValidRequest(operationId: string, scenario: Scenario): OperationRequest {
  return REQUEST_BUILDERS[operationId]?.(scenario) ?? {};
}
