import path from 'node:path';

import { expect, test } from '@playwright/test';

import { catalogue, getEntryPath } from './catalogue';
import { fillField, fillSearch, goOffline } from './catalogue/steps';
import type { FormScenario } from './catalogue/types';
import { holdRequests, lengthenNames, removeItems, rewriteResponses } from './interception';
import { getEntryOptions, ScreenDriver } from './screenDriver';
import { SCREENSHOT_DIRECTORY } from './settings';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Shows what the other sizes reach by scrolling. */
const TALL_VIEWPORT = { width: 390, height: 1_500 };
const SLOW_LOAD_MS = 15_000;
/** Approximates the phone's 130% text size, which leaves icons as they are. */
const LARGE_TEXT_CSS = `[dir=auto]:not([style*=ionicons]), input, textarea { zoom: 1.3 }`;

for (const entry of catalogue) {
  const entryPath = getEntryPath(entry);

  async function captureState(
    driver: ScreenDriver,
    state: string,
    viewports = [DEFAULT_VIEWPORT, SMALL_VIEWPORT],
  ): Promise<void> {
    const { page } = driver;
    await page.mouse.move(0, 0);
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await driver.waitUntilIdle();
      const fileName = `${entryPath}.${state}.${viewport.width}x${viewport.height}.png`;
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    }
    await page.setViewportSize(DEFAULT_VIEWPORT);
  }

  async function captureForm(driver: ScreenDriver, form: FormScenario): Promise<void> {
    const { page } = driver;
    const failWrites = await holdRequests(driver, 'writes');
    await driver.runStep(fillField(...form.edit));
    await driver.runStep(form.submitLabel);
    await captureState(driver, form.isSubmittable ? 'saving' : 'form-errors');
    if (form.isSubmittable) {
      await driver.runStep(failWrites);
      await captureState(driver, 'save-error');
    }
    await driver.runStep(/^(Back|Close)$/);
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureState(driver, 'leaving');
  }

  test.describe(entryPath, () => {
    test.use(getEntryOptions(entry));
    test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

    test('content', async ({ page }) => {
      const driver = new ScreenDriver(page, entry);
      await driver.openEntry();
      const isOverlay = (await page.locator('[aria-modal]').count()) > 0;
      await captureState(driver, 'content');
      if (!isOverlay) await captureState(driver, 'content', [TALL_VIEWPORT]);

      const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
      await captureState(driver, 'large-text');
      await largeTextStyle.evaluate((style: Element) => style.remove());

      await driver.runStep(goOffline);
      await captureState(driver, 'offline');
    });

    test('long-names', async ({ page }) => {
      const driver = new ScreenDriver(page, entry);
      await rewriteResponses(page, lengthenNames);
      await driver.openEntry();
      await captureState(driver, 'long-names');
    });

    if (entry.hasQuery) {
      test('loading', async ({ page }) => {
        const driver = new ScreenDriver(page, entry);
        let failReads = (): Promise<unknown> => Promise.resolve();
        await driver.openEntry(async () => {
          failReads = await holdRequests(driver, 'reads');
        });
        await captureState(driver, 'loading');
        await page.clock.fastForward(SLOW_LOAD_MS);
        await captureState(driver, 'slow');
        await driver.runStep(failReads);
        await captureState(driver, 'error');
      });
    }

    if (entry.canBeEmpty) {
      test('empty', async ({ page }) => {
        const driver = new ScreenDriver(page, entry);
        await driver.openEntry(() => rewriteResponses(page, removeItems));
        await captureState(driver, 'empty');
      });
    }

    if (entry.hasSearch) {
      test('no-matches', async ({ page }) => {
        const driver = new ScreenDriver(page, entry);
        await driver.openEntry();
        await driver.runStep('Search');
        await driver.runStep(fillSearch('Zanzibar'));
        await expect(page.getByText('No matches')).toBeVisible();
        await captureState(driver, 'no-matches');
      });
    }

    const { form } = entry;
    if (form) {
      test('form', async ({ page }) => {
        const driver = new ScreenDriver(page, entry);
        await driver.openEntry();
        await captureForm(driver, form);
      });
    }
  });
}
