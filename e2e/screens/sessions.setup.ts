import { test as setup, type Browser } from '@playwright/test';

import logins from '../../dev/logins.json';
import type { Company, Plant } from '../../src/types/api';
import { connectAccount, generateLogin, type Login, type TestAccount } from '../support/accounts';
import { signIn } from '../support/appActions';
import { previewUrl } from '../support/environment';
import { addIncidents } from '../support/incidentSetup';
import { createTank } from '../support/tankSetup';
import type { AccountName } from './catalogue/types';
import { FIXED_TIME, getStorageStatePath } from './settings';

const STALE_READING_AGE_MS = 3 * 3_600_000;

function findSampleLogin(username: string): Login {
  const login = logins.find((candidate) => candidate.username === username);
  if (!login) throw new Error(`dev/logins.json lacks username=${username}`);
  return login;
}

/** Stores the session without its query cache, so that each visit loads its screen's data. */
async function saveSession(browser: Browser, account: AccountName, login: Login): Promise<void> {
  const page = await browser.newPage();
  await page.clock.setFixedTime(FIXED_TIME);
  await page.goto(previewUrl);
  await signIn(page, login);
  // Leaving the app for another address of its origin stops it from writing the cache again.
  await page.goto(new URL('/metadata.json', previewUrl).href);
  await page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.endsWith('queryCache'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.context().storageState({ path: getStorageStatePath(account) });
  await page.close();
}

async function createNamedCompany(
  name: string,
): Promise<{ manager: TestAccount; driver: TestAccount }> {
  const desk = await connectAccount(findSampleLogin('nadia.okafor'));
  const managerLogin = generateLogin();
  await desk.api.post('/desk/managers', { ...managerLogin, name: 'Robin Hale' });
  const manager = await connectAccount(managerLogin);
  const plant = { name: 'Main Plant', lat: 51.9, lng: 4.4 };
  await manager.api.post('/company', { name, timeZone: 'UTC', plant });
  const driverLogin = generateLogin();
  await manager.api.post('/users', { ...driverLogin, role: 'driver', name: 'Jo Marsh' });
  return { manager, driver: await connectAccount(driverLogin) };
}

setup('sign in to the sample company', async ({ browser }) => {
  await saveSession(browser, 'manager', findSampleLogin('maria.santos'));
  await saveSession(browser, 'dispatcher', findSampleLogin('dan.reed'));
  await saveSession(browser, 'driver', findSampleLogin('ken.ito'));
});

setup('sign in without a company, and to an empty one', async ({ browser }) => {
  const { manager, driver } = await createNamedCompany('Lakeside Concrete');
  await saveSession(browser, 'managerWithoutCompany', findSampleLogin('alex.moreau'));
  await saveSession(browser, 'newManager', manager);
  await saveSession(browser, 'newDriver', driver);
});

setup('sign in to the desk, and to a company that it has answered', async ({ browser }) => {
  const { manager, driver } = await createNamedCompany('Quarry Lane Concrete');
  const company = await manager.api.get<Company>('/company');
  const { items } = await manager.api.get<{ items: [Plant] }>('/plants');
  await manager.api.post('/vehicles', {
    plate: 'QL-0417',
    capacityM3: 10,
    plantId: items[0].id,
    driverId: driver.user.id,
  });

  const operatorLogin = generateLogin();
  await manager.api.post('/users', {
    ...operatorLogin,
    role: 'driver',
    name: 'Tom Berg',
    tankPermission: true,
  });
  const { reportLevel } = await createTank({ manager });
  await reportLevel(14, new Date(Date.parse(FIXED_TIME) - STALE_READING_AGE_MS));

  const desk = await connectAccount(findSampleLogin('nadia.okafor'));
  const query = `?companyId=${company.id}`;
  await manager.api.post('/service/messages', { text: 'Does a truck need a tracker?' });
  await desk.api.post(`/service/messages${query}`, { text: 'No, the driver’s phone can report.' });
  await desk.api.post(`/service/conversation/resolve${query}`);

  // After the messages, so that their notifications show no banner.
  await saveSession(browser, 'desk', desk);
  await saveSession(browser, 'answeredManager', manager);
  await saveSession(browser, 'waitingDriver', driver);
  await saveSession(browser, 'tankOperator', operatorLogin);
});

setup('sign in to a company with dispatch incidents', async ({ browser }) => {
  const { manager, driver } = await createNamedCompany('Millbrook Concrete');
  await addIncidents(manager, driver, new Date(FIXED_TIME));
  await saveSession(browser, 'incidentManager', manager);
  await saveSession(browser, 'incidentDriver', driver);
});
