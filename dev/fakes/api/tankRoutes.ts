import type { Tank, TankChart, TankRefill } from '../../../src/types/api';
import { buildRefill, buildTank } from '../../testing/factories/tanks';
import { addCollectionRoutes } from './collectionRoutes';
import { FakeReply, type FakeApi } from './fakeApi';

const CHART: TankChart = {
  from: '2027-01-03T12:00:00.000Z',
  to: '2027-01-10T12:00:00.000Z',
  points: [
    { at: '2027-01-04T08:00:00.000Z', remainingT: 26 },
    { at: '2027-01-10T11:00:00.000Z', remainingT: 5 },
  ],
  refills: [],
};

export function addTankRoutes(api: FakeApi, tanks: Tank[], refills: TankRefill[] = []): void {
  addCollectionRoutes(api, '/tanks', tanks, buildTank);
  addCollectionRoutes(api, '/tanks/:tankId/refills', refills, buildRefill);
  api.on('GET', '/tanks', () => ({
    items: tanks,
    nextCursor: null,
    counts: { all: tanks.length, alarm: tanks.filter(({ alarm }) => alarm).length, noSignal: 0 },
  }));
  api.on('GET', '/tanks/:id/chart', () => CHART);
  api.on('GET', '/tanks/:id/calibrations', () => ({ items: [], nextCursor: null }));
  api.on('POST', '/tanks/:id/calibrations', ({ body }) => new FakeReply(201, body));
  api.on('DELETE', '/tanks/:tankId/refills/:id', ({ params }) => {
    refills.splice(0, refills.length, ...refills.filter(({ id }) => id !== params.id));
    return new FakeReply(204);
  });
}
