import { getButton, restartWithoutApi, setOffline } from '../support/appActions';
import {
  expect,
  getMessage,
  getMessageTexts,
  openServiceChat,
  pickPhotos,
  scrollThread,
  sendText,
  test,
} from '../support/chatActions';

test('text A and photo B, queued offline, arrive in order after a restart', async ({ chat }) => {
  const [customer, desk] = await Promise.all([chat.openCustomer(), chat.openDesk()]);
  await setOffline(customer, true);
  await sendText(customer, 'Text A');
  const preview = await pickPhotos(customer, 1);
  await preview.getByLabel('Add a caption').fill('Photo B');
  await getButton(preview, 'Send').click();
  await expect(customer.getByText('Not sent')).toHaveCount(2);

  const reconnect = await restartWithoutApi(customer);
  await openServiceChat(customer);
  await expect(customer.getByText('Not sent')).toHaveCount(2);
  reconnect();

  await expect(getButton(getMessage(desk, 'Photo B'), 'Open photo')).toBeVisible({
    timeout: 40_000,
  });
  expect(await getMessageTexts(desk)).toEqual([
    expect.stringContaining('Text A'),
    expect.stringContaining('Photo B'),
  ]);
  await expect(customer.getByText('Not sent')).toHaveCount(0);
});

test('a message whose response is lost arrives once', async ({ chat }) => {
  const customer = await chat.openCustomer();
  const sentIds: string[] = [];
  await customer.route('**/service/messages', async (route) => {
    sentIds.push(route.request().postDataJSON().id);
    const response = await route.fetch();
    await (sentIds.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await sendText(customer, 'Only once');

  await expect.poll(() => sentIds).toHaveLength(2);
  await expect(getMessage(customer, 'Only once')).toHaveCount(1);
  expect(await chat.desk.getUnreadCount()).toBe(1);
});

test('an unsent message that is deleted is not sent on reconnect', async ({ chat }) => {
  const customer = await chat.openCustomer();
  await setOffline(customer, true);
  await sendText(customer, 'Never mind');
  await getButton(customer, 'Delete').click();
  await getButton(customer.getByRole('alertdialog'), 'Delete').click();
  await sendText(customer, 'This one');

  await setOffline(customer, false);

  await expect(getMessage(customer, 'This one').getByLabel(/, Sent$/)).toBeVisible();
  expect(await chat.desk.getUnreadCount()).toBe(1);
});

test('120 messages that arrive while offline all appear once, in order', async ({ chat }) => {
  await chat.customer.send('Anyone there?');
  const customer = await chat.openCustomer();
  await expect(getMessage(customer, 'Anyone there?')).toBeVisible();
  await setOffline(customer, true);
  await chat.desk.sendNumbered(120);

  await setOffline(customer, false);
  await expect(customer.getByText('120 new replies')).toBeInViewport();

  const seenNumbers = new Set<number>();
  while (!seenNumbers.has(120)) {
    const texts = await getMessageTexts(customer);
    const numbers = texts.flatMap((text) => text.match(/(?<=Message )\d+/) ?? []).map(Number);
    expect(numbers).toEqual([...new Set(numbers)].sort((first, second) => first - second));
    numbers.forEach((number) => seenNumbers.add(number));
    await scrollThread(customer, 400);
    await customer.evaluate(() => new Promise(requestAnimationFrame));
  }
  expect(seenNumbers.size).toBe(120);
});

test('with the socket down, the poll delivers a reply', async ({ chat }) => {
  const customer = await chat.openCustomer();
  await customer.routeWebSocket(/\/events$/, () => undefined);
  await customer.reload();
  await openServiceChat(customer);
  await expect(customer.getByRole('heading', { name: /how can we help/ })).toBeVisible();

  await chat.desk.send('By poll');

  await expect(getMessage(customer, 'By poll')).toBeVisible({ timeout: 15_000 });
});
