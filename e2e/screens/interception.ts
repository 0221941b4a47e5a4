import type { Page, Route } from '@playwright/test';

import { apiUrl } from '../support/environment';
import type { ScreenDriver } from './screenDriver';

export type JsonReviver = (key: string, value: unknown) => unknown;

export const removeItems: JsonReviver = (key, value) => {
  if (key === 'items') return [];
  return typeof value === 'number' ? 0 : value;
};

/** Passes the JSON of each GET response through `reviver`. */
export async function rewriteResponses(page: Page, reviver: JsonReviver): Promise<void> {
  await page.route(`${apiUrl}/**`, async (route) => {
    if (route.request().method() !== 'GET') return route.fallback();
    const response = await route.fetch();
    const isJson = response.headers()['content-type']?.includes('json');
    const json: unknown = isJson ? JSON.parse(await response.text(), reviver) : undefined;
    return route.fulfill({ response, json });
  });
}

function failRequest(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    headers: { 'access-control-allow-origin': '*' },
    json: { code: 'internal_error', message: 'Something went wrong on our side. Try again.' },
  });
}

/** Leaves the API's reads or writes unanswered. Returns the function that fails them, and all later ones. */
export async function holdRequests(
  driver: ScreenDriver,
  kind: 'reads' | 'writes',
): Promise<() => Promise<unknown>> {
  const heldRoutes: Route[] = [];
  let isFailing = false;
  await driver.page.route(`${apiUrl}/**`, async (route) => {
    const request = route.request();
    const isRead = request.method() === 'GET';
    if (isRead !== (kind === 'reads') || request.url().endsWith('/health')) return route.fallback();
    if (isFailing) return failRequest(route);
    heldRoutes.push(route);
    return driver.ignoreRequest(request);
  });
  return () => {
    isFailing = true;
    return Promise.all(heldRoutes.map(failRequest));
  };
}
