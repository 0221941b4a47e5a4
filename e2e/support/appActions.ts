import { expect, type Locator, type Page } from '@playwright/test';

import type { Login } from './accounts';
import { apiUrl } from './environment';

export async function submitSignIn(page: Page, { username, password }: Login): Promise<void> {
  await page.getByLabel('Phone number or user name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signIn(page: Page, login: Login): Promise<void> {
  await submitSignIn(page, login);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeHidden();
}

/** Turns the device's network off or on. The page cannot reload while it is off. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return page.context().setOffline(isOffline);
}

/** Restarts the app with the API unreachable. Returns the function that makes it reachable. */
export async function restartWithoutApi(page: Page): Promise<() => void> {
  let isReachable = false;
  await page.route(`${apiUrl}/**`, (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/\/events$/, (socket) =>
    isReachable ? socket.connectToServer() : socket.close({ code: 1011 }),
  );
  await setOffline(page, false);
  await page.reload();
  return () => {
    isReachable = true;
  };
}

/** A string must match the button's whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Enters `text` in the open location picker, and confirms it. */
export async function submitLocation(page: Page, text: string): Promise<void> {
  await page.getByLabel('Coordinates or map link').fill(text);
  await tapButton(page, 'Use this location');
}

/** Creates a project from a form's Project field, which then holds it. */
export async function chooseNewProject(page: Page, name: string): Promise<void> {
  await tapButton(page, /^Project:/);
  await tapButton(page, 'New project');
  await page.getByLabel('Project name').fill(name);
  await tapButton(page, /^Site location/);
  await submitLocation(page, '51.95, 4.45');
  await tapButton(page, 'Save project');
  await expect(getButton(page, `Project: ${name}`)).toBeVisible();
}
