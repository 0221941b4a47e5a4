import { createAccount } from './support/accounts';
import { restartWithoutApi, signIn, submitSignIn } from './support/appActions';
import { expect, test } from './support/fixtures';
import { TestApi } from './support/testApi';

const signInHeading = ['heading', { name: 'Sign in' }] as const;

test('a wrong password is explained, and the right one then signs in', async ({
  desk,
  openApp,
}) => {
  const page = await openApp();

  await submitSignIn(page, { ...desk, password: 'not the password' });
  await expect(page.getByText('That name or password isn’t right.')).toBeVisible();

  await submitSignIn(page, desk);
  await expect(page.getByRole(...signInHeading)).toBeHidden();
});

test('five wrong passwords lock the account for 15 minutes', async ({ openApp }) => {
  const manager = await createAccount('manager', 'Maria Santos');
  const page = await openApp();
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    const response = page.waitForResponse('**/auth/login');
    await submitSignIn(page, { ...manager, password: `wrong ${attempt}` });
    await response;
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  }

  await submitSignIn(page, manager);

  await expect(page.getByText(/Try again in 15 min/)).toBeVisible();
});

test('a restart without the server stays signed in', async ({ desk, openApp }) => {
  const page = await openApp(desk);
  const firstHeading = await page.getByRole('heading').first().innerText();

  await restartWithoutApi(page);

  await expect(page.getByRole('heading').first()).toHaveText(firstHeading);
});

test('revoking the token returns to Sign in at once', async ({ desk, openApp }) => {
  const page = await openApp();
  const response = page.waitForResponse('**/auth/login');
  await signIn(page, desk);
  const { token } = await (await response).json();

  await new TestApi(token).post('/auth/logout');

  await expect(page.getByText('You were signed out.')).toBeVisible();
});
