import path from 'node:path';

import { expect, test, type Page } from '@playwright/test';

import { catalogue, getEntryPath } from './catalogue';
import { fillField, fillSearch, goOffline } from './catalogue/steps';
import type { FormScenario } from './catalogue/types';
import { holdRequests, removeItems, rewriteResponses } from './interception';
import { isLongNameVisible, lengthenNames } from './longNames';
import { getEntryOptions, ScreenDriver } from './screenDriver';
import { SCREENSHOT_DIRECTORY } from './settings';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Shows what the other sizes reach by scrolling. */
const TALL_VIEWPORT = { width: 390, height: 1_500 };
const SLOW_LOAD_MS = 15_000;
/** Approximates the phone's 130% text size, which leaves icons as they are. */
const LARGE_TEXT_CSS = `[dir=auto]:not([style*=ionicons]), input, textarea { zoom: 1.3 }`;

type NameLength = 'sample-names' | 'long-names';
const NAME_LENGTHS: NameLength[] = ['sample-names', 'long-names'];

for (const entry of catalogue) {
  const entryPath = getEntryPath(entry);

  async function openWithNames(page: Page, nameLength: NameLength): Promise<ScreenDriver> {
    const driver = new ScreenDriver(page, entry);
    if (nameLength === 'long-names') await rewriteResponses(page, lengthenNames);
    await driver.openEntry();
    return driver;
  }

  async function captureState(
    driver: ScreenDriver,
    state: string,
    nameLength: NameLength = 'sample-names',
    viewports = [DEFAULT_VIEWPORT, SMALL_VIEWPORT],
  ): Promise<void> {
    const { page } = driver;
    const hasLongNames = nameLength === 'long-names';
    const label = hasLongNames ? `${state}-${nameLength}` : state;
    await page.mouse.move(0, 0);
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await driver.waitUntilIdle();
      // The picture would repeat the one with the sample names.
      if (hasLongNames && !(await isLongNameVisible(page))) continue;
      const fileName = `${entryPath}.${label}.${viewport.width}x${viewport.height}.png`;
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName) });
    }
    await page.setViewportSize(DEFAULT_VIEWPORT);
  }

  async function captureContent(page: Page, nameLength: NameLength): Promise<void> {
    const driver = await openWithNames(page, nameLength);
    const isOverlay = (await page.locator('[aria-modal]').count()) > 0;
    await captureState(driver, 'content', nameLength);
    if (!isOverlay) await captureState(driver, 'content', nameLength, [TALL_VIEWPORT]);

    const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
    await captureState(driver, 'large-text', nameLength);
    await largeTextStyle.evaluate((style: Element) => style.remove());

    await driver.runStep(goOffline);
    await captureState(driver, 'offline', nameLength);
  }

  async function captureForm(
    page: Page,
    nameLength: NameLength,
    form: FormScenario,
  ): Promise<void> {
    const driver = await openWithNames(page, nameLength);
    const failWrites = await holdRequests(driver, 'writes');
    await driver.runStep(fillField(...form.edit));
    await driver.runStep(form.submitLabel);
    await captureState(driver, form.isSubmittable ? 'saving' : 'form-errors', nameLength);
    if (form.isSubmittable) {
      await driver.runStep(failWrites);
      await captureState(driver, 'save-error', nameLength);
    }
    await driver.runStep(/^(Back|Close)$/);
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await captureState(driver, 'leaving', nameLength);
  }

  test.describe(entryPath, () => {
    test.use(getEntryOptions(entry));
    test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

    const { form } = entry;
    for (const nameLength of NAME_LENGTHS) {
      test(`content ${nameLength}`, ({ page }) => captureContent(page, nameLength));
      if (form) test(`form ${nameLength}`, ({ page }) => captureForm(page, nameLength, form));
    }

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
  });
}
