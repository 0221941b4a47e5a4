import { test as setup, type Page } from '@playwright/test';

import logins from '../../dev/logins.json';
import { createAccount, generateLogin, type Login } from '../support/accounts';
import { signIn } from '../support/appActions';
import { previewUrl } from '../support/environment';
import type { AccountName } from './catalogue/types';
import { FIXED_TIME, getStorageStatePath } from './settings';

const SAMPLE_USERNAMES = {
  manager: 'maria.santos',
  dispatcher: 'dan.reed',
  driver: 'ken.ito',
  desk: 'nadia.okafor',
  managerWithoutCompany: 'alex.moreau',
};

/** Stores the session without its query cache, so that each visit loads its screen's data. */
async function saveSession(page: Page, account: AccountName, login: Login): Promise<void> {
  await page.clock.setFixedTime(FIXED_TIME);
  await page.goto(previewUrl);
  await signIn(page, login);
  await page.goto(new URL('/metadata.json', previewUrl).href);
  await page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.endsWith('queryCache'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
  await page.context().storageState({ path: getStorageStatePath(account) });
}

for (const [account, username] of Object.entries(SAMPLE_USERNAMES)) {
  setup(`sign in as ${account}`, async ({ page }) => {
    const login = logins.find((candidate) => candidate.username === username);
    if (!login) throw new Error(`dev/logins.json lacks username=${username}`);
    await saveSession(page, account as AccountName, login);
  });
}

setup('sign in to an empty company', async ({ browser }) => {
  const manager = await createAccount('manager', 'Robin Hale');
  await manager.api.post('/company', {
    name: 'Lakeside Concrete',
    timeZone: 'UTC',
    plant: { name: 'Main Plant', lat: 51.9, lng: 4.4 },
  });
  const driver = generateLogin();
  await manager.api.post('/users', { ...driver, role: 'driver', name: 'Jo Marsh' });

  await saveSession(await browser.newPage(), 'newManager', manager);
  await saveSession(await browser.newPage(), 'newDriver', driver);
});
