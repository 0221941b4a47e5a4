import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createAccount, type Login, type TestAccount } from './accounts';
import { signIn } from './appActions';
import { createCompany, type TestCompany } from './company';
import { previewUrl } from './environment';

/** Chromium's own lines for refused and offline requests, which tests cause on purpose. */
const EXPECTED_NETWORK_LOG =
  /^(Failed to load resource: (net::|.*status of 4)|WebSocket connection to)/;

interface Fixtures {
  /** A company that no other test sees. */
  company: TestCompany;
  desk: TestAccount;
  /** Opens the app on a new device, signed in if `login` is given. */
  openApp: (login?: Login) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  company: async ({}, provide) => provide(await createCompany()),

  desk: async ({}, provide) => provide(await createAccount('desk', 'Nadia Okafor')),

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !EXPECTED_NETWORK_LOG.test(message.text()))
          consoleProblems.push(message.text());
      });
      await page.goto(previewUrl);
      if (login) await signIn(page, login);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'The app logged errors or warnings').toEqual([]);
  },
});

export { expect };
