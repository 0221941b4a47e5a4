import { setOffline } from '../../support/appActions';
import { apiUrl } from '../../support/environment';
import type { AccountName, ScreenEntry, Step } from './types';

export function fillField(label: string, value: string): Step {
  return (page) => page.getByRole('textbox', { name: label }).last().fill(value);
}

export function fillSearch(text: string): Step {
  return (page) => page.getByRole('searchbox').fill(text);
}

export function longPressText(text: string): Step {
  return (page) => page.getByText(text).last().click({ delay: 700 });
}

export const goOffline: Step = async (page) => {
  // A page's routes take precedence over the context's, and would still fetch responses.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  // The browser's offline mode ends before the page closes, which would flush the outbox.
  await page.context().route(`${apiUrl}/**`, (route) => route.abort());
  await setOffline(page, true);
};

/** Answers later writes with `json`, so that they never reach the server. */
export function mockWrites(json: object): Step {
  return (page) =>
    page.route(`${apiUrl}/**`, (route) =>
      route.request().method() === 'GET'
        ? route.fallback()
        : route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } }),
    );
}

/** Keeps snackbars and banners on screen, by dropping later timeouts of 3 seconds or more. */
export const dropLongTimeouts: Step = (page) =>
  page.evaluate(() => {
    const scheduleTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0) =>
        delayMs < 3_000 ? scheduleTimeout(handler, delayMs) : 0,
    });
  });

export function assignAccount(
  account: AccountName,
  entries: Omit<ScreenEntry, 'account'>[],
): ScreenEntry[] {
  return entries.map((entry) => ({ ...entry, account }));
}
