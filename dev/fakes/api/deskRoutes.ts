import type {
  CustomerSummary,
  DeskOverview,
  DeskSettings,
  InboxItem,
  SavedReply,
  User,
} from '../../../src/types/api';
import { buildUser } from '../../testing/factories/accounts';
import { buildCustomerSummary, buildSavedReply } from '../../testing/factories/desk';
import { addCollectionRoutes } from './collectionRoutes';
import { FakeReply, type FakeApi } from './fakeApi';
import { createMasterDataApi } from './masterDataRoutes';

interface DeskData {
  conversations?: InboxItem[];
  customers?: CustomerSummary[];
  pendingManagers?: User[];
  accounts?: User[];
  savedReplies?: SavedReply[];
  settings?: DeskSettings;
  overview?: Partial<DeskOverview>;
}

const OVERVIEW: DeskOverview = {
  conversationCounts: { open: 5, mine: 2, unassigned: 1, resolved: 9, waiting: 3 },
  submittedTopUpCount: 4,
  customerCount: 18,
};

/** Lists ignore their filters, and the overview's counts are fixed. */
export function createDeskApi({
  conversations = [],
  customers = [],
  pendingManagers = [],
  accounts = [],
  savedReplies = [],
  settings = { timeZone: 'UTC', openingHours: [] },
  overview,
}: DeskData = {}): FakeApi {
  const api = createMasterDataApi();
  addCollectionRoutes(api, '/desk/companies', customers, buildCustomerSummary);
  addCollectionRoutes(api, '/desk/managers', pendingManagers, buildUser);
  addCollectionRoutes(api, '/desk/accounts', accounts, buildUser);
  addCollectionRoutes(api, '/desk/saved-replies', savedReplies, buildSavedReply);
  api.on('DELETE', '/desk/saved-replies/:id', () => new FakeReply(204));
  api.on('PUT', '/desk/:resource/:id/password', () => new FakeReply(204));
  api.on('GET', '/desk/overview', () => ({ ...OVERVIEW, ...overview }));
  api.on('GET', '/desk/inbox', () => ({ items: conversations, nextCursor: null }));
  api.on('GET', '/desk/settings', () => settings);
  api.on('PUT', '/desk/settings', ({ body }) => body);
  return api;
}
