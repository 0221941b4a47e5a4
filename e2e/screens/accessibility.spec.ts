import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { watchConsole } from '../support/watchConsole';
import { catalogue, getEntryPath } from './catalogue';
import { getEntryOptions, ScreenDriver } from './screenDriver';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Markers overlap where their trucks do. WCAG 2.5.8 exempts targets whose position is essential. */
function isExempt(ruleId: string, html: string): boolean {
  return ruleId === 'target-size' && html.includes('data-testid="map-marker"');
}

for (const entry of catalogue) {
  test.describe(getEntryPath(entry), () => {
    test.use(getEntryOptions(entry));

    test('meets WCAG A and AA, and logs no error or warning', async ({ page }) => {
      const problems: string[] = [];
      watchConsole(page, (problem) => problems.push(problem));
      await new ScreenDriver(page, entry).openEntry();

      // The app has no frames, so the legacy mode finds the same and saves opening a second page.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(WCAG_TAGS)
        .analyze();
      for (const { id, nodes } of violations) {
        const failingNodes = nodes.filter(({ html }) => !isExempt(id, html));
        problems.push(...failingNodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
      }

      expect(problems).toEqual([]);
    });
  });
}
