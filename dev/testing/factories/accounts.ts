import { randomUUID } from 'node:crypto';

import type { Account, Company, CompanyUser, Permission, Role, User } from '../../../src/types/api';

const COMPANY_ID = randomUUID();

const officePermissions: Permission[] = [
  'signed_in',
  'view_company',
  'dispatch',
  'view_topups',
  'view_trips',
  'view_tanks',
  'chat',
];

const permissionsByRole: Record<Role, Permission[]> = {
  manager: [
    ...officePermissions,
    'set_up_company',
    'manage_users',
    'manage_company',
    'top_up',
    'operate_tanks',
  ],
  dispatcher: officePermissions,
  driver: ['signed_in', 'view_company', 'view_trips', 'drive'],
  desk: ['signed_in', 'view_topups', 'chat', 'desk'],
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    name: 'Maria Santos',
    username: 'maria.santos',
    phone: null,
    role: 'manager',
    tankPermission: false,
    active: true,
    ...overrides,
  };
}

export function buildCompanyUser(overrides: Partial<CompanyUser> = {}): CompanyUser {
  return {
    ...buildUser({ name: 'Ken Ito', username: 'ken.ito', role: 'driver' }),
    vehicle: null,
    hasOpenTrip: false,
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: COMPANY_ID,
    name: 'Harbor Ready-Mix',
    timeZone: 'UTC',
    concreteAgeLimitMinutes: 90,
    createdAt: '2026-01-05T08:00:00.000Z',
    ...overrides,
  };
}

export function buildAccount(role: Role = 'manager', overrides: Partial<Account> = {}): Account {
  const company = role === 'desk' ? null : buildCompany();
  return {
    user: buildUser({ role, companyId: company?.id ?? null, tankPermission: role === 'manager' }),
    company,
    permissions: permissionsByRole[role],
    ...overrides,
  };
}
