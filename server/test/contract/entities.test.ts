import { beforeAll, expect, it } from 'vitest';
import { createScenario, requireSuccess } from '../support/operations/scenario.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
let scenario;

beforeAll(async () => {
  scenario = await createScenario(server);
  const { gateway, manager, marker, at, tank } = scenario;
  const positions = [{ trackerId: marker, at, lat: 48.1, lng: 11.5 }];
  await requireSuccess(gateway.post('/ingest/positions', { positions }));
  await requireSuccess(manager.post(`/tanks/${tank.id}/calibrations`, { actualT: 6 }));
});

/** Outside clients depend on these names. An entity may gain fields, but not lose one of these. */
const STABLE_FIELDS = {
  '/company': 'id name timeZone createdAt',
  '/users': 'id companyId name phone role tankPermission active',
  '/drivers': 'id companyId name phone role tankPermission active',
  '/plants': 'id companyId name lat lng',
  '/projects': 'id companyId name customer siteLat siteLng siteRadiusM',
  '/tasks':
    'id companyId code projectId plantId grade pourPart orderedM3 slumpMm requiredAt pump status deliveredM3 producedM3',
  '/vehicles':
    'id companyId plate trackerId capacityM3 status serviceExpiry driverId plantId lastPosition',
  '/trips': 'id taskId vehicleId driverId loadM3 status stageTimes signaturePhotoUrl',
  '/vehicles/{idleVehicle}/positions':
    'vehicleId trackerId at lat lng speedKmh headingDeg ignition source',
  '/tanks':
    'id companyId code projectId material capacityT offsetT lowAlarmPct sensorId remainingT alarm',
  '/tanks/{tank}/refills': 'id tankId at addedT userId',
  '/tanks/{tank}/calibrations': 'id tankId at rawT actualT newOffsetT userId',
  '/topups': 'id vehicleId months amount status createdAt',
  '/notifications': 'id type',
  '/service/messages': 'id companyId fromDesk userId text photoUrl at read sequence',
  '/service/conversation': 'status unreadCount readSequence peerReadSequence',
  '/reports?groupBy=project&from=2027-03-01&to=2027-03-31': 'deliveredM3 tripCount',
  '/reports?groupBy=grade&from=2027-03-01&to=2027-03-31': 'grade deliveredM3',
  '/reports?groupBy=tank&from=2027-03-01&to=2027-03-31': 'code refillT consumptionT',
};

it.each(Object.entries(STABLE_FIELDS))('%s returns its stable fields', async (template, names) => {
  const url = template.replace(/{(\w+)}/, (_match, recordName) => scenario[recordName].id);
  const body = await requireSuccess(scenario.manager.get(url));
  const entity = body.items ? body.items[0] : body;
  expect(names.split(' ').filter((name) => !(name in entity))).toEqual([]);
});
