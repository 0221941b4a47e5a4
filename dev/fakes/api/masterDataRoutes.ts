import type { CompanyUser, Plant, Project, Vehicle } from '../../../src/types/api';
import { buildCompanyUser } from '../../testing/factories/accounts';
import { buildPlant, buildProject } from '../../testing/factories/sites';
import { buildVehicle } from '../../testing/factories/vehicles';
import { addCollectionRoutes } from './collectionRoutes';
import { FakeApi } from './fakeApi';

interface MasterData {
  plants?: Plant[];
  projects?: Project[];
  vehicles?: Vehicle[];
  users?: CompanyUser[];
}

/** An API with a company's plants, projects, vehicles and people. */
export function createMasterDataApi({
  plants = [buildPlant()],
  projects = [],
  vehicles = [],
  users = [],
}: MasterData = {}): FakeApi {
  const api = new FakeApi();
  addCollectionRoutes(api, '/plants', plants, buildPlant);
  addCollectionRoutes(api, '/projects', projects, buildProject);
  addCollectionRoutes(api, '/vehicles', vehicles, buildVehicle);
  addCollectionRoutes(api, '/users', users, buildCompanyUser);
  api.on('GET', '/topups', () => ({ items: [], nextCursor: null }));
  api.on('GET', '/drivers', () => ({
    items: users.filter(({ role }) => role === 'driver'),
    nextCursor: null,
  }));
  api.on('GET', '/time-zones', () => ({
    items: [
      { id: 'America/Los_Angeles', name: 'Pacific Time' },
      { id: 'Europe/Berlin', name: 'Central European Time' },
    ],
    nextCursor: null,
  }));
  return api;
}
