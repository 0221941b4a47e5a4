import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/accounts';
import { getButton } from '../support/appActions';
import {
  expect,
  getComposer,
  getMessage,
  handOverConversation,
  sendText,
  test,
} from '../support/chatActions';
import { addVehicle } from '../support/dispatchSetup';

test('the header sums up the company, and a reply takes the conversation', async ({
  chat,
  company,
}) => {
  await addVehicle(company, 'HR-1184');
  await chat.customer.send('Hello');
  const desk = await chat.openDesk();
  await expect(desk.getByText(/^Unassigned · \d\d:\d\d\stheir\stime$/)).toBeVisible();
  await expect(desk.getByText('1 truck').filter({ visible: true })).toBeVisible();

  await sendText(desk, 'Good morning');

  await expect(desk.getByText(/^With you/)).toBeVisible();
});

test('a conversation is taken, and handed over to a colleague', async ({ chat }) => {
  const colleague = await createAccount('desk', `Theo ${randomUUID().slice(0, 6)}`);
  await chat.customer.send('Hello');
  const [desk, colleagueDesk] = await Promise.all([chat.openDesk(), chat.openDesk(colleague)]);

  await getButton(desk, 'Take').click();
  await expect(colleagueDesk.getByText(/^Nadia took this conversation/)).toBeVisible();

  await handOverConversation(desk, colleague.user.name);
  await expect(colleagueDesk.getByText(/^With you/)).toBeVisible();
});

test('the customer rates a resolution, and the desk sees the comment', async ({ chat }) => {
  await chat.customer.send('Hello');
  await chat.desk.send('Fixed');
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);

  await getButton(desk, 'Resolve').click();
  await customer.getByRole('radio', { name: '4 stars' }).click();
  await customer.getByLabel('Comment (optional)').fill('Quick help');
  await getButton(customer, 'Send rating').click();

  await expect(desk.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await expect(desk.getByTestId('thread')).toContainText('“Quick help”');
  await expect(customer.getByText('How did we do?')).toHaveCount(0);
});

test('the desk reopens a resolved conversation, and so does a customer’s message', async ({
  chat,
}) => {
  await chat.desk.send('Fixed');
  await chat.desk.post('conversation/resolve');
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);

  await getButton(desk, 'Reopen').click();
  await expect(customer.getByText(/^Nadia reopened this conversation/)).toBeVisible();

  await getButton(desk, 'Resolve').click();
  await expect(getButton(desk, 'Reopen')).toBeVisible();
  await sendText(customer, 'One more thing');
  await expect(getButton(desk, 'Resolve')).toBeVisible();
});

test('a note and its typing never reach the customer', async ({ chat }) => {
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);

  await desk.getByRole('radio', { name: 'Note' }).click();
  await sendText(desk, 'Second power fault');
  await expect(getMessage(desk, 'Second power fault')).toContainText('only the desk sees this');
  await chat.customer.send('A later message');

  await expect(getMessage(customer, 'A later message')).toBeVisible();
  await expect(customer.getByTestId('thread')).not.toContainText(/power fault|is typing/);
});

test('a /shortcut inserts a saved reply, which can be edited before sending', async ({
  chat,
  desk: account,
}) => {
  const shortcut = `fuse-${randomUUID().slice(0, 6)}`;
  await account.api.post('/desk/saved-replies', { shortcut, text: 'Check the fuse.' });
  const desk = await chat.openDesk();

  await getComposer(desk).fill(`Hello! /${shortcut.slice(0, -1)}`);
  await getButton(desk, new RegExp(shortcut)).click();

  await expect(getComposer(desk)).toHaveValue('Hello! Check the fuse.');
  await expect(getComposer(desk)).toBeFocused();
});
