import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Conversation } from '../src/types/api';
import { createAccount, generateLogin, type Login } from './support/accounts';
import { muteDeskNotifications } from './support/chatActions';
import { expect, test } from './support/fixtures';

// The desk's lists are shared by all tests, so each test finds its own rows by a unique name.

test.beforeEach(({ desk }) => muteDeskNotifications(desk));

function getButtonContaining(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function openSetting(page: Page, name: string) {
  await getButtonContaining(page, 'Settings').click();
  await getButtonContaining(page, name).click();
}

async function searchCustomers(page: Page, text: string) {
  await getButtonContaining(page, /^Customers/).click();
  await getButtonContaining(page, 'Search').click();
  await page.getByRole('searchbox').fill(text);
}

async function fillAccount(page: Page, name: string, { username, password }: Login) {
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

test('the inbox follows a conversation live, from the wait to the resolution', async ({
  company,
  desk,
  openApp,
}) => {
  const query = `?companyId=${company.id}`;
  const page = await openApp(desk);
  const row = getButtonContaining(page, company.name);
  await page.getByRole('radio', { name: 'Mine 0' }).click();

  await company.manager.api.post('/service/messages', { text: 'A truck has vanished' });
  await desk.api.post(`/service/conversation/claim${query}`);
  await expect(row).toContainText('Maria: A truck has vanished');
  await expect(row.getByLabel('1 unread message')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Mine 1' })).toBeVisible();

  await desk.api.post(`/service/conversation/resolve${query}`);
  await expect(page.getByText('Nothing assigned to you')).toBeVisible();
});

test('the inbox search opens an old message in its conversation', async ({
  company,
  desk,
  openApp,
}) => {
  const code = randomUUID().slice(0, 8);
  const text = `Tracker ${code} blinks red`;
  await company.manager.api.post('/service/messages', { text });
  for (let index = 0; index < 80; index += 1) {
    await company.manager.api.post('/service/messages', { text: `Later message ${index}` });
  }
  const page = await openApp(desk);
  await getButtonContaining(page, 'Search').click();
  await page.getByRole('searchbox').fill(code.toUpperCase());
  await getButtonContaining(page, text).click();

  await expect(page.getByRole('heading', { name: company.name })).toBeVisible();
  await expect(page.getByText(text).filter({ visible: true })).toBeInViewport();
});

test('the desk creates a first manager, who lands in company setup', async ({ desk, openApp }) => {
  const login = generateLogin();
  const page = await openApp(desk);
  await searchCustomers(page, login.username);
  await getButtonContaining(page, 'New customer').click();
  await fillAccount(page, 'Alex Moreau', login);
  await getButtonContaining(page, 'Create manager').click();
  await expect(getButtonContaining(page, login.username)).toContainText('Company not set up yet');

  const managerPage = await openApp(login);
  await expect(managerPage.getByLabel('Company name')).toBeVisible();
});

test('a customer’s page shows its rating, and resets its manager’s password', async ({
  company,
  desk,
  openApp,
}) => {
  const { unratedResolutionId } = await desk.api.post<Conversation>(
    `/service/conversation/resolve?companyId=${company.id}`,
  );
  await company.manager.api.post('/service/ratings', {
    resolutionId: unratedResolutionId,
    rating: 4,
    comment: 'Quick answer',
  });
  const page = await openApp(desk);
  await searchCustomers(page, company.name);
  await getButtonContaining(page, company.name).click();
  await expect(page.getByText('Quick answer')).toBeVisible();

  const { password } = generateLogin();
  await getButtonContaining(page, company.manager.username).click();
  await getButtonContaining(page, 'Reset password').click();
  await page.getByLabel('New password').fill(password);
  await page
    .getByRole('dialog', { name: 'Reset password' })
    .getByRole('button', { name: 'Reset password' })
    .click();
  await expect(page.getByText('Password reset.')).toBeVisible();

  await openApp({ username: company.manager.username, password });
});

test('deactivating a colleague signs them out', async ({ desk, openApp }) => {
  // The name sorts first, so that its row is rendered however long the list is.
  const colleague = await createAccount('desk', 'Aaron Lindqvist');
  const colleaguePage = await openApp(colleague);
  const page = await openApp(desk);
  await openSetting(page, 'Desk accounts');
  await getButtonContaining(page, colleague.username).click();
  await getButtonContaining(page, 'Deactivate').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(getButtonContaining(page, colleague.username)).toContainText('Deactivated');
  await expect(colleaguePage.getByText('You were signed out.')).toBeVisible();
});

test('a saved reply is created, edited and deleted', async ({ desk, openApp }) => {
  const suffix = randomUUID().slice(0, 6);
  const page = await openApp(desk);
  const row = getButtonContaining(page, `/blown-fuse-${suffix}`);
  await openSetting(page, 'Saved replies');
  await getButtonContaining(page, 'New saved reply').click();
  await page.getByLabel('Shortcut').fill(`/Blown Fuse ${suffix}`);
  await page.getByLabel('Reply', { exact: true }).fill('Check the fuse.');
  await getButtonContaining(page, 'Save reply').click();

  await row.click();
  await page.getByLabel('Reply', { exact: true }).fill('Replace the fuse.');
  await getButtonContaining(page, 'Save reply').click();
  await expect(row).toContainText('Replace the fuse.');

  await row.click();
  await getButtonContaining(page, 'Delete saved reply').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'Saved replies', exact: true })).toBeVisible();
  await expect(row).toBeHidden();
});

test('opening hours are saved and shown again', async ({ desk, openApp }) => {
  const page = await openApp(desk);
  const tuesday = page.getByRole('group', { name: 'Tuesday' });
  await openSetting(page, 'Opening hours');
  await tuesday.getByRole('switch').setChecked(true);
  await tuesday.getByRole('button', { name: /^Opens/ }).click();
  await page.getByLabel('Picker value').fill('06:30');
  await getButtonContaining(page, 'Confirm').click();
  await getButtonContaining(page, 'Save hours').click();

  await getButtonContaining(page, 'Opening hours').click();
  await expect(tuesday.getByRole('button', { name: 'Opens: 06:30' })).toBeVisible();
});
