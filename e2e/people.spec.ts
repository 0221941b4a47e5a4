import { connectAccount, generateLogin } from './support/accounts';
import { signIn, submitSignIn, tapButton } from './support/appActions';
import { expect, test } from './support/fixtures';

test('a password reset signs the person out, and the new password signs them in', async ({
  company,
  openApp,
}) => {
  const dispatcher = await company.addUser('dispatcher', 'Dan Reed');
  const dispatcherPage = await openApp(dispatcher);
  const page = await openApp(company.manager);
  const { password } = generateLogin();

  await tapButton(page, 'People');
  await tapButton(page, /Dan Reed/);
  await tapButton(page, 'Reset password');
  await page.getByLabel('New password').fill(password);
  await page.getByRole('dialog').getByRole('button', { name: 'Reset password' }).click();

  await expect(dispatcherPage.getByText('You were signed out.')).toBeVisible();
  await signIn(dispatcherPage, { ...dispatcher, password });
});

test('a deactivated person is told why they cannot sign in', async ({ company, openApp }) => {
  const driver = await company.addUser('driver', 'Ken Ito');
  const page = await openApp(company.manager);
  await tapButton(page, 'People');
  await tapButton(page, /Ken Ito/);
  await tapButton(page, 'Deactivate');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();

  const driverPage = await openApp();
  await submitSignIn(driverPage, driver);

  await expect(driverPage.getByText(/This account is deactivated/)).toBeVisible();
});

test('the only manager cannot give up the role', async ({ company, openApp }) => {
  const page = await openApp(company.manager);
  await tapButton(page, 'People');
  await tapButton(page, /Maria Santos \(you\)/);
  await tapButton(page, 'Role: Manager');
  await page.getByRole('radio', { name: /^Dispatcher Runs/ }).click();
  await tapButton(page, 'Save person');
  await tapButton(page, 'Change my role');

  await expect(page.getByText(/is the only active manager/)).toBeVisible();
});

test('a password is changed in Settings', async ({ company, openApp }) => {
  const { manager } = company;
  const page = await openApp(manager);
  const { password } = generateLogin();

  await tapButton(page, 'Settings');
  await tapButton(page, 'Change password');
  await page.getByLabel('Current password').fill(manager.password);
  await page.getByLabel('New password').fill(password);
  await tapButton(page, 'Save password');

  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await connectAccount({ ...manager, password })).user.id).toBe(manager.user.id);
});
