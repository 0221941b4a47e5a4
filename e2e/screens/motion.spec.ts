import { expect, test, type Page } from '@playwright/test';

import type { ScreenEntry } from './catalogue/types';
import { getEntryOptions, ScreenDriver } from './screenDriver';

const SETTINGS: ScreenEntry = { name: 'settings', account: 'manager', steps: ['Settings'] };
/** A few frames, and well short of a sheet's animation. */
const FIRST_FRAMES_MS = 80;

test.use(getEntryOptions(SETTINGS));

/** Opens a sheet with the clock paused. Returns how far it still is from its final position. */
async function measureSheetOffset(page: Page): Promise<number> {
  await new ScreenDriver(page, SETTINGS).openEntry();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.getByRole('button', { name: 'Change password' }).click();
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  await page.clock.runFor(FIRST_FRAMES_MS);
  return sheet.evaluate((element) => element.getBoundingClientRect().bottom - innerHeight);
}

test('a sheet slides in', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  expect(await measureSheetOffset(page)).toBeGreaterThan(0);
});

test('a sheet appears at once under reduced motion', async ({ page }) => {
  expect(await measureSheetOffset(page)).toBe(0);
});
