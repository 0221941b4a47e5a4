import { randomUUID } from 'node:crypto';

import type { Plant, Project } from '../../../src/types/api';
import { buildCompany } from './accounts';

export function buildPlant(overrides: Partial<Plant> = {}): Plant {
  return {
    id: randomUUID(),
    companyId: buildCompany().id,
    name: 'North Plant',
    lat: 45.5742,
    lng: -122.7108,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    companyId: buildCompany().id,
    name: 'Riverside Tower',
    customer: 'Alder & Stone',
    siteLat: 45.5312,
    siteLng: -122.6792,
    siteRadiusM: 200,
    ...overrides,
  };
}
