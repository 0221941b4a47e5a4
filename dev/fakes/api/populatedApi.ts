import type { Account, Board, LiveMap } from '../../../src/types/api';
import { buildCompanyUser, buildUser } from '../../testing/factories/accounts';
import {
  buildCustomerSummary,
  buildInboxItem,
  buildSavedReply,
} from '../../testing/factories/desk';
import {
  buildBoardTrip,
  buildBoardVehicle,
  buildTask,
  buildTrip,
} from '../../testing/factories/dispatch';
import { buildHomeSummary } from '../../testing/factories/home';
import { buildProjectReport, REPORT_PERIODS } from '../../testing/factories/reports';
import { buildPlant, buildProject } from '../../testing/factories/sites';
import { buildRefill, buildTank } from '../../testing/factories/tanks';
import { buildTopUpOrder, buildTopUpQuote } from '../../testing/factories/topUps';
import { buildLiveVehicle, buildTrackPoint } from '../../testing/factories/tracking';
import { buildVehicle } from '../../testing/factories/vehicles';
import { addAuthRoutes } from './authRoutes';
import { FakeChat } from './chatRoutes';
import { addCollectionRoutes } from './collectionRoutes';
import { createDeskApi } from './deskRoutes';
import { addDriverRoutes } from './driverRoutes';
import type { FakeApi } from './fakeApi';
import { addDeliveryRoutes } from './notificationRoutes';
import { addTankRoutes } from './tankRoutes';

/** The id of the one record of each kind. */
export const RECORD_ID = '00000000-0000-4000-8000-000000000001';

const id = RECORD_ID;
const PRICING = { currency: 'USD', paymentInstructions: 'By transfer', defaultPackagePrice: 20 };

function toPage(item: object): object {
  return { items: [item], nextCursor: null };
}

function buildResponsesByPath(): Record<string, object> {
  const plants = [buildPlant()];
  const board: Board = {
    plants,
    vehicles: [buildBoardVehicle({ workStatus: 'en_route', trip: buildBoardTrip() })],
    tasks: [buildTask()],
    tripsToReview: [],
  };
  const liveMap: LiveMap = {
    vehicles: [buildLiveVehicle({ id })],
    plants,
    sites: [buildProject()],
  };
  const trackPoints = [buildTrackPoint({ at: new Date(Date.now() - 60_000).toISOString() })];
  return {
    '/home': buildHomeSummary(),
    '/dispatch/board': board,
    '/map': liveMap,
    '/vehicles/:id/positions': { plate: 'HR-2207', items: [...trackPoints, buildTrackPoint()] },
    '/drivers': toPage(buildCompanyUser()),
    '/grades': { items: ['C25', 'C30'] },
    '/tasks/totals': { taskCount: 1, orderedM3: 20 },
    '/trips/:id': buildTrip({ id }),
    '/reports': buildProjectReport(),
    '/reports/periods': REPORT_PERIODS,
    '/topups/counts': { submitted: 1, applied: 0, rejected: 0 },
    '/topups/quote': buildTopUpQuote(),
    '/company/ingest-keys': toPage({ id, name: 'Trackers', createdAt: '2027-01-05T08:00:00.000Z' }),
    '/notifications/preferences': { items: [{ type: 'tank_alarm', isEnabled: true }] },
    '/desk/currencies': { items: [{ code: 'USD', name: 'US Dollar' }] },
    '/desk/pricing': PRICING,
    '/desk/companies/:id/price': { ...PRICING, name: 'Summit Concrete', packagePrice: null },
  };
}

/** An API on which every screen of `account` has something to show. */
export function createPopulatedApi(account: Account): FakeApi {
  const api = createDeskApi({
    conversations: [buildInboxItem()],
    customers: [buildCustomerSummary({ id })],
    accounts: [buildUser({ name: 'Nadia Okafor', role: 'desk' })],
    savedReplies: [buildSavedReply()],
  });
  addAuthRoutes(api, account);
  addDeliveryRoutes(api, new Set());
  addDriverRoutes(api, [buildTrip({ id })]);
  addTankRoutes(api, [buildTank({ id })], [buildRefill()]);
  addCollectionRoutes(api, '/plants', [buildPlant({ id })], buildPlant);
  addCollectionRoutes(api, '/projects', [buildProject({ id })], buildProject);
  addCollectionRoutes(api, '/tasks', [buildTask({ id })], buildTask);
  addCollectionRoutes(api, '/topups', [buildTopUpOrder({ id })], buildTopUpOrder);
  addCollectionRoutes(api, '/users', [buildCompanyUser({ id })], buildCompanyUser);
  addCollectionRoutes(api, '/vehicles', [buildVehicle({ id })], buildVehicle);
  new FakeChat(api, account.user).appendMany(3);
  for (const [path, response] of Object.entries(buildResponsesByPath())) {
    api.on('GET', path, () => response);
  }
  return api;
}
