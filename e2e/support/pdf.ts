import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Exports the open report, prints its HTML in Chromium, and returns the text of each PDF page. */
export async function exportPdfPages(page: Page): Promise<string[]> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const html = await readFile(await (await download).path(), 'utf8');

  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();

  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
  // pdftotext ends each page with a form feed.
  return text.split('\f').slice(0, -1);
}
