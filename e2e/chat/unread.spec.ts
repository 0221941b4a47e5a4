import { getButton } from '../support/appActions';
import { expect, getMessage, openServiceChat, test } from '../support/chatActions';

test('a reply raises Home’s badge and a banner, whose tap opens the thread', async ({
  chat,
  company,
  openApp,
}) => {
  const customer = await openApp(company.manager);
  await expect(getButton(customer, /New replies/)).toContainText('0');

  await chat.desk.send('We found it');
  await expect(getButton(customer, 'Service chat, 1 new')).toBeAttached();
  await expect(getButton(customer, /New replies/)).toContainText('1');
  await customer.getByTestId('push-banner').getByText('We found it').click();

  await expect(getMessage(customer, 'We found it')).toBeVisible();
  await expect.poll(() => chat.customer.getUnreadCount()).toBe(0);
  await getButton(customer, 'Back').click();
  await expect(getButton(customer, 'Service chat')).toBeVisible();
});

test('an open thread shows no banner, and a colleague’s count is unchanged', async ({
  chat,
  company,
  openApp,
}) => {
  const colleague = await openApp(await company.addUser('dispatcher', 'Dan Reed'));
  const customer = await openServiceChat(await openApp(company.manager));

  await chat.desk.send('We found it');

  await expect(getMessage(customer, 'We found it')).toBeVisible();
  await expect.poll(() => chat.customer.getUnreadCount()).toBe(0);
  await expect(customer.getByTestId('push-banner')).toHaveCount(0);
  await expect(getButton(colleague, /New replies/)).toContainText('1');
});
