import type { Page } from '@playwright/test';

/** Chromium's own lines for refused and offline requests, which tests cause on purpose. */
const EXPECTED_NETWORK_LOG =
  /^(Failed to load resource: (net::|.*status of 4)|WebSocket connection to)/;

/** Calls `onProblem` for each uncaught exception, and each error or warning that the app logs. */
export function watchConsole(page: Page, onProblem: (text: string) => void): void {
  page.on('pageerror', (error) => onProblem(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXPECTED_NETWORK_LOG.test(message.text())) onProblem(message.text());
  });
}
