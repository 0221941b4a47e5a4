import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createAccount, type Login, type TestAccount } from './accounts';
import { signIn } from './appActions';
import { createCompany, type TestCompany } from './company';
import { previewUrl } from './environment';
import { watchConsole } from './watchConsole';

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
      watchConsole(page, (problem) => consoleProblems.push(problem));
      await page.goto(previewUrl);
      if (login) await signIn(page, login);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems, 'The app logged errors or warnings').toEqual([]);
  },
});

export { expect };
