import { randomUUID } from 'node:crypto';

import type { Company } from '../../src/types/api';
import { connectAccount, createAccount, generateLogin, type TestAccount } from './accounts';

interface TestPlant {
  id: string;
  name: string;
  lat: number;
  lng: number;
}

export interface TestCompany extends Company {
  manager: TestAccount;
  plant: TestPlant;
  addUser: (
    role: 'manager' | 'dispatcher' | 'driver',
    name: string,
    fields?: object,
  ) => Promise<TestAccount>;
}

export async function createCompany(): Promise<TestCompany> {
  return setUpCompany(await createAccount('manager', 'Maria Santos'));
}

/** Gives `manager` a company in the UTC time zone, with a unique name and one plant. */
export async function setUpCompany(manager: TestAccount): Promise<TestCompany> {
  await manager.api.post('/company', {
    name: `Harbor ${randomUUID().slice(0, 6)}`,
    timeZone: 'UTC',
    plant: { name: 'North Plant', lat: 51.9, lng: 4.4 },
  });
  const company = await manager.api.get<Company>('/company');
  const { items } = await manager.api.get<{ items: [TestPlant] }>('/plants');

  return {
    ...company,
    manager,
    plant: items[0],
    addUser: async (role, name, fields) => {
      const login = generateLogin();
      await manager.api.post('/users', { ...login, role, name, ...fields });
      return connectAccount(login);
    },
  };
}
