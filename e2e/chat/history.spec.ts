import type { Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { getButton } from '../support/appActions';
import {
  chooseMenuAction,
  expect,
  getMessage,
  scrollThread,
  sendText,
  test,
} from '../support/chatActions';

const LATEST_BUTTON = 'Go to the latest message';

async function getTop(page: Page, text: string) {
  return (await getMessage(page, text).boundingBox())?.y;
}

test('the thread opens at the unread divider, and only what is on screen is read', async ({
  chat,
}) => {
  await chat.customer.send('Hello');
  await chat.customer.markAllRead();
  await chat.desk.sendNumbered(70);

  const customer = await chat.openCustomer();

  await expect(customer.getByText('70 new replies')).toBeInViewport();
  await expect(getMessage(customer, 'Message 1')).toBeInViewport();
  await expect.poll(() => chat.customer.getUnreadCount()).toBeLessThan(70);
  const readCount = 70 - (await chat.customer.getUnreadCount());
  await expect(getMessage(customer, `Message ${readCount}`)).toBeInViewport();

  await getButton(customer, /^\d+ new messages$/).click();
  await expect(getMessage(customer, 'Message 70')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => chat.customer.getUnreadCount()).toBe(0);
});

test('a short thread that opens at the divider is scrolled to its very end', async ({ chat }) => {
  await chat.desk.send('Welcome');

  const customer = await chat.openCustomer();

  await expect(customer.getByText('1 new reply', { exact: true }).last()).toBeInViewport();
  const getDistanceToEnd = () =>
    customer
      .getByTestId('thread')
      .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop);
  await expect.poll(getDistanceToEnd).toBeLessThan(1);
});

test('a desk account that is new to a long thread opens it at the unanswered messages', async ({
  chat,
}) => {
  await chat.customer.sendNumbered(55);
  await chat.desk.send('All fixed');
  await chat.customer.send('It happened again');
  await chat.customer.sendNumbered(20);

  const colleague = await chat.openDesk(await createAccount('desk', 'Theo Brandt'));

  await expect(colleague.getByText('21 unread messages', { exact: true })).toBeInViewport();
  await expect(getMessage(colleague, 'It happened again')).toBeInViewport();
});

test('a reply does not move a thread that is scrolled up, and offers a button', async ({
  chat,
}) => {
  await chat.customer.sendNumbered(30);
  const customer = await chat.openCustomer();
  await expect.poll(async () => (await chat.customer.getConversation()).readSequence).toBe(30);
  await scrollThread(customer, -500);
  await expect(getButton(customer, LATEST_BUTTON)).toBeVisible();
  const top = await getTop(customer, 'Message 15');

  await chat.desk.send('A late reply');

  await expect(getButton(customer, '1 new message')).toBeVisible();
  expect(await getTop(customer, 'Message 15')).toBe(top);
  await getButton(customer, '1 new message').click();
  await expect(getMessage(customer, 'A late reply')).toBeInViewport({ ratio: 1 });
});

test('a burst of replies keeps the end of the thread in view', async ({ chat }) => {
  await chat.customer.send('Hello');
  const customer = await chat.openCustomer();
  await expect.poll(async () => (await chat.customer.getConversation()).readSequence).toBe(1);

  await chat.desk.sendNumbered(25);

  await expect(getMessage(customer, 'Message 25')).toBeInViewport({ ratio: 1 });
});

test('an older page loads without moving the visible row', async ({ chat }) => {
  await chat.customer.sendNumbered(80);
  const customer = await chat.openCustomer();
  await expect.poll(async () => (await chat.customer.getConversation()).readSequence).toBe(80);
  const heldRoute = new Promise<() => Promise<void>>((resolve) => {
    void customer.route(/before=/, (route) => resolve(() => route.continue()));
  });
  await scrollThread(customer, -100_000);
  const releasePage = await heldRoute;
  const top = await getTop(customer, 'Message 35');

  await releasePage();

  await expect(getMessage(customer, 'Message 31')).toBeAttached();
  await expect.poll(() => getTop(customer, 'Message 35')).toBeCloseTo(top ?? NaN, -0.5);
});

test('a quote jumps to an old original without loading what lies between', async ({ chat }) => {
  const { id } = await chat.customer.send('The first question');
  await chat.customer.sendNumbered(160);
  await chat.desk.send('A late answer', { replyToId: id });
  await chat.customer.markAllRead();
  const customer = await chat.openCustomer();
  const responses: Promise<string>[] = [];
  customer.on('response', (response) => {
    if (response.url().includes('/service/messages'))
      responses.push(response.text().catch(() => ''));
  });

  await getButton(customer, /^Go to the quoted message/).click();

  await expect(
    getMessage(customer, 'The first question').filter({ hasNotText: 'answer' }),
  ).toBeInViewport();
  expect((await Promise.all(responses)).join()).not.toContain('Message 80');
  await sendText(customer, 'Back at the end');
  await expect(getMessage(customer, 'Back at the end')).toBeInViewport({ ratio: 1 });
});

test('a search highlights its match, and opens it in context', async ({ chat }) => {
  await chat.customer.sendNumbered(20);
  await chat.customer.send('我家在上海东边');
  await chat.desk.send('Noted');
  await chat.customer.sendNumbered(70);
  await chat.desk.markAllRead();
  const desk = await chat.openDesk();

  await chooseMenuAction(desk, 'Search this conversation');
  await desk.getByRole('searchbox', { name: 'Search messages' }).fill('上海');
  await expect(desk.getByTestId('search-match')).toHaveText(['上海']);
  await desk.getByTestId('search-match').click();

  await expect(getMessage(desk, '我家在上海东边')).toBeInViewport({ ratio: 1 });
  await expect(getMessage(desk, 'Message 20')).toBeInViewport();
  await expect(getMessage(desk, 'Noted')).toBeInViewport();
});
