import { randomUUID } from 'node:crypto';

import { connectAccount, createAccount, generateLogin } from './support/accounts';
import { getButton, tapButton } from './support/appActions';
import {
  chooseMenuAction,
  getMessage,
  handOverConversation,
  muteDeskNotifications,
  sendText,
} from './support/chatActions';
import { setUpCompany } from './support/company';
import { addVehicle } from './support/dispatchSetup';
import { expect, test } from './support/fixtures';

test('the desk takes a new customer from sign-up through a handover and a top-up to resolution', async ({
  desk,
  openApp,
}) => {
  const colleague = await createAccount('desk', `Theo ${randomUUID().slice(0, 6)}`);
  await Promise.all([muteDeskNotifications(desk), muteDeskNotifications(colleague)]);
  const page = await openApp(desk);

  const company = await test.step('create the customer', async () => {
    const login = generateLogin();
    await tapButton(page, /^Customers/);
    await tapButton(page, 'New customer');
    await page.getByLabel('Full name').fill('Alex Moreau');
    await page.getByLabel('User name').fill(login.username);
    await page.getByLabel('Password', { exact: true }).fill(login.password);
    await tapButton(page, 'Create manager');
    await expect(page.getByText(/^Alex Moreau can now sign in/)).toBeVisible();
    await tapButton(page, 'Back');
    return setUpCompany(await connectAccount(login));
  });
  const row = new RegExp(company.name);
  const vehicle = await addVehicle(company, 'HR-2207');

  await test.step('answer, set a price and hand over', async () => {
    await company.manager.api.post('/service/messages', { text: 'What does a top-up cost?' });
    await tapButton(page, 'Search');
    await page.getByRole('searchbox').fill(company.name);
    await tapButton(page, row);
    await chooseMenuAction(page, 'Customer details');
    await tapButton(page, /^Monthly price/);
    await page.getByLabel('Price per truck and month').fill('20');
    await tapButton(page, 'Save price');
    await tapButton(page, 'Open conversation');
    await sendText(page, '$20 a truck and month.');
    await page.getByRole('radio', { name: 'Note' }).click();
    await sendText(page, 'They pay by transfer today.');
    await handOverConversation(page, colleague.user.name);
    await expect(page.getByText(/^With Theo · /)).toBeVisible();
  });

  await test.step('the colleague confirms the payment and resolves', async () => {
    await company.manager.api.post('/topups', { vehicleId: vehicle.id, months: 3 });
    const colleaguePage = await openApp(colleague);
    await colleaguePage.getByRole('radio', { name: 'Mine 1' }).click();
    await tapButton(colleaguePage, row);
    await expect(getMessage(colleaguePage, 'They pay by transfer today.')).toBeVisible();
    await tapButton(colleaguePage, '1 top-up to confirm');
    await expect(colleaguePage.getByRole('radio', { name: 'Awaiting payment 1' })).toBeVisible();
    await tapButton(colleaguePage, /^Mark paid TU-/);
    await tapButton(colleaguePage, 'Mark paid');
    await expect(colleaguePage.getByText('No payments to confirm')).toBeVisible();
    await tapButton(colleaguePage, 'Back');
    await expect(getButton(colleaguePage, '1 top-up to confirm')).toBeHidden();
    await tapButton(colleaguePage, 'Resolve');
    await expect(getButton(colleaguePage, 'Reopen')).toBeVisible();
    await tapButton(colleaguePage, 'Back');
    await expect(colleaguePage.getByRole('radio', { name: 'Mine 0' })).toBeVisible();
  });
});
