import { getButton } from '../support/appActions';
import {
  chooseMessageAction,
  expect,
  getComposer,
  getMessage,
  openServiceChat,
  sendText,
  test,
} from '../support/chatActions';

test('a first visit is welcomed, and the header says that the desk is online', async ({ chat }) => {
  await chat.openDesk();
  const customer = await chat.openCustomer();

  await expect(customer.getByRole('heading', { name: 'Hi Maria, how can we help?' })).toBeVisible();
  await expect(customer.getByText(/^Online/)).toBeVisible();
});

test('a message is sent, read and answered live', async ({ chat }) => {
  const customer = await chat.openCustomer();
  await sendText(customer, 'A truck vanished');
  const question = getMessage(customer, 'A truck vanished');
  await expect(question.getByLabel(/, Sent$/)).toBeVisible();

  const desk = await chat.openDesk();
  await expect(getMessage(desk, 'A truck vanished')).toContainText('Maria · Manager');
  await expect(question.getByLabel(/, Read$/)).toBeVisible({ timeout: 5_000 });

  await sendText(desk, 'Which one?');
  await expect(getMessage(customer, 'Which one?')).toBeVisible({ timeout: 5_000 });
  await expect(customer.getByText(/replies in about/)).toBeVisible();
});

test('each side sees the other typing, until the message arrives', async ({ chat }) => {
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);

  await getComposer(customer).fill('Hello');
  await expect(desk.getByText('Maria is typing')).toBeVisible();
  await getComposer(desk).fill('Hi');
  await expect(customer.getByText('Nadia is typing')).toBeVisible();

  await getButton(desk, 'Send').click();
  await expect(getMessage(customer, 'Hi')).toBeVisible();
  await expect(customer.getByText('Nadia is typing')).toBeHidden({ timeout: 500 });
});

test('a reply quotes the message that was long-pressed', async ({ chat }) => {
  await chat.customer.send('The tracker is dark');
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);

  await chooseMessageAction(getMessage(desk, 'The tracker is dark'), 'Reply');
  await expect(getComposer(desk)).toBeFocused();
  await sendText(desk, 'Check the fuse');

  await expect(getMessage(customer, 'Check the fuse')).toContainText('The tracker is dark');
});

test('a message is copied', async ({ chat }) => {
  await chat.desk.send('Code 4471');
  const customer = await chat.openCustomer();
  await customer.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await chooseMessageAction(getMessage(customer, 'Code 4471'), 'Copy text');

  await expect(customer.getByText('Message copied')).toBeVisible();
  expect(await customer.evaluate(() => navigator.clipboard.readText())).toBe('Code 4471');
});

test('a removed message is erased on both sides, in its quote too', async ({ chat }) => {
  const { id } = await chat.customer.send('My PIN is 1234');
  await chat.desk.send('Please remove that', { replyToId: id });
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);

  await chooseMessageAction(
    getMessage(customer, 'My PIN is 1234').filter({ hasNotText: 'Please' }),
    'Remove',
  );
  await getButton(customer.getByRole('alertdialog'), 'Remove').click();

  for (const page of [customer, desk]) {
    await expect(getMessage(page, 'Message removed')).toHaveCount(2);
    await expect(page.getByTestId('thread')).not.toContainText('1234');
  }
});

test('a web address and a phone number are links', async ({ chat }) => {
  await chat.desk.send('See https://drumway.test/fuse, or call +31 10 555 0142.');
  const customer = await chat.openCustomer();

  await expect(customer.getByRole('link')).toHaveText([
    'https://drumway.test/fuse',
    '+31 10 555 0142',
  ]);
});

test('the composer grows with its text, and the last message stays in view', async ({ chat }) => {
  await chat.customer.sendNumbered(20);
  const customer = await chat.openCustomer();
  const getHeight = async () => (await getComposer(customer).boundingBox())?.height ?? 0;
  const initialHeight = await getHeight();

  await getComposer(customer).fill('One\nTwo\nThree\nFour');

  expect(await getHeight()).toBeGreaterThan(initialHeight * 2);
  await expect(getMessage(customer, 'Message 20')).toBeInViewport({ ratio: 1 });
});

test('a draft and its quote survive a restart', async ({ chat }) => {
  await chat.desk.send('Which truck?');
  const customer = await chat.openCustomer();
  await chooseMessageAction(getMessage(customer, 'Which truck?'), 'Reply');
  await getComposer(customer).fill('The one that');

  await customer.reload();
  await openServiceChat(customer);

  await expect(getComposer(customer)).toHaveValue('The one that');
  await expect(getButton(customer, 'Remove the quote')).toBeVisible();
});
