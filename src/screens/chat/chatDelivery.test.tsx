import { act, cleanupAsync, screen, waitFor } from '@testing-library/react-native';

import type { MessageBody } from '../../../dev/fakes/api/chatRoutes';
import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { getSentBodies, sendText, setUpChat } from '../../../dev/testing/testChat';
import { createTestServices, setOnline, type TestSession } from '../../../dev/testing/testServices';
import { fillFields, pressButton } from '../../../dev/testing/userActions';
import { formatTime } from '../../utils/dateFormat';
import { ServiceChatScreen } from './ServiceChatScreen';

async function renderChat(setup = setUpChat()) {
  const rendered = await renderScreen(ServiceChatScreen, setup);
  await screen.findByText(/how can we help/);
  return { ...setup, ...rendered };
}

async function sendPhoto(caption: string) {
  await pressButton('Take a photo');
  await fillFields({ 'Add a caption': caption });
  await pressButton('Send');
}

/** Stops the app, and keeps its storage. */
async function stopApp({ session }: TestSession) {
  await cleanupAsync();
  await session.end();
}

async function restartApp(app: Awaited<ReturnType<typeof renderChat>>) {
  await stopApp(app);
  const { api, account, dependencies } = app;
  await renderScreen(ServiceChatScreen, { api, account, dependencies });
}

it('shows a message as sending until the server has stored it', async () => {
  const { api, chat } = await renderChat();
  let respond = () => {};
  api.on<MessageBody>(
    'POST',
    '/service/messages',
    ({ body }) => new Promise((resolve) => (respond = () => resolve(chat.storeMessage(body)))),
  );

  await sendText('Hello');
  expect(screen.getByLabelText(/, Sending$/)).toBeOnTheScreen();
  await act(async () => respond());

  expect(screen.getByLabelText(/, Sent$/)).toBeOnTheScreen();
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('sends text A and then photo B, queued offline, after a restart', async () => {
  const app = await renderChat();
  await act(async () => setOnline(app.dependencies, false));
  await sendText('A');
  await sendPhoto('B');
  expect(await screen.findAllByText('Not sent')).toHaveLength(2);

  await stopApp(app);
  await createTestServices(app.dependencies).sessionManager.restore();
  setOnline(app.dependencies, true);

  await waitFor(() =>
    expect(getSentBodies(app.api)).toMatchObject([
      { text: 'A' },
      { text: 'B', photo: expect.stringContaining('/documents/') },
    ]),
  );
});

it('reopens the preview of a photo, with its caption, after a restart', async () => {
  const app = await renderChat();
  await pressButton('Take a photo');
  await fillFields({ 'Add a caption': 'The display' });

  await restartApp(app);
  await screen.findByLabelText('Add a caption');
  await pressButton('Send');

  await waitFor(() =>
    expect(getSentBodies(app.api)).toMatchObject([
      { text: 'The display', photo: expect.stringContaining('/documents/') },
    ]),
  );
});

it('previews the photo that was taken after Android ended the app', async () => {
  const app = await renderChat();
  const { photos } = app.dependencies;
  jest.spyOn(photos, 'pick').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take a photo');
  let deliverPhoto = () => {};
  const photo = { uri: 'file:///cache/camera.jpg', width: 800, height: 600 };
  jest
    .spyOn(photos, 'recoverPhotos')
    .mockReturnValueOnce(new Promise((resolve) => (deliverPhoto = () => resolve([photo]))));

  await restartApp(app);
  await act(async () => deliverPhoto());

  expect(await screen.findByRole('heading', { name: '1 photo' })).toBeOnTheScreen();
});

it('says so when a picked photo cannot be stored', async () => {
  const { dependencies } = await renderChat();
  jest.spyOn(dependencies.photos, 'saveCopy').mockRejectedValueOnce(new Error('The disk is full'));

  await pressButton('Take a photo');

  expect(await screen.findByText(/Couldn’t save the photo/)).toBeOnTheScreen();
});

it('shows why a photo was refused, and sends the message behind it', async () => {
  const { api, chat, dependencies } = await renderChat();
  api.on<MessageBody>('POST', '/service/messages', ({ body }) =>
    body.photo
      ? replyWithError(413, 'too_large', 'This photo is over 15 MB.')
      : chat.storeMessage(body),
  );
  await act(async () => setOnline(dependencies, false));
  await sendPhoto('Too large');
  await sendText('Behind it');

  await act(async () => setOnline(dependencies, true));

  expect(await screen.findByText('This photo is over 15 MB.')).toBeOnTheScreen();
  await waitFor(() => expect(chat.entries).toMatchObject([{ text: 'Behind it' }]));
});

it('retries a refused message with the same id', async () => {
  const { api, chat } = await renderChat();
  api.on('POST', '/service/messages', () => replyWithError(409, 'refused', 'Not now.'));
  await sendText('Hello');
  api.on<MessageBody>('POST', '/service/messages', ({ body }) => chat.storeMessage(body));

  await pressButton('Retry');

  expect(await screen.findByLabelText(/, Sent$/)).toBeOnTheScreen();
  const [firstBody, secondBody] = getSentBodies(api);
  expect(secondBody).toEqual(firstBody);
});

it('shows the server’s time when the phone’s clock is three minutes slow', async () => {
  const setup = setUpChat();
  setup.api.clockOffsetMs = 3 * 60_000;
  const { dependencies, session, chat } = await renderChat(setup);
  await act(async () => setOnline(dependencies, false));

  await sendText('Hello');
  const queuedAt = session.outbox.entries.get()[0]?.createdAt ?? '';
  expect(Date.parse(queuedAt) - Date.now()).toBeGreaterThan(2 * 60_000);
  expect(screen.getByLabelText(formatTime(queuedAt, 'UTC'))).toBeOnTheScreen();

  await act(async () => setOnline(dependencies, true));
  const footer = await screen.findByLabelText(/, Sent$/);
  expect(footer).toHaveAccessibleName(`${formatTime(chat.entries[0]?.at ?? '', 'UTC')}, Sent`);
});

it('neither shows nor sends the draft and the queue of another account', async () => {
  const app = await renderChat();
  await act(async () => setOnline(app.dependencies, false));
  await sendText('Queued by A');
  await fillFields({ 'Write a message': 'Draft of A' });
  await stopApp(app);
  await app.dependencies.tokenStore.clear();
  setOnline(app.dependencies, true);

  await renderScreen(ServiceChatScreen, {
    api: app.api,
    account: buildAccount('dispatcher'),
    dependencies: app.dependencies,
  });

  expect(await screen.findByText(/how can we help/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  expect(getSentBodies(app.api)).toEqual([]);
});

it('keeps the draft when the message cannot be stored', async () => {
  const { dependencies } = await renderChat();
  await fillFields({ 'Write a message': 'Hello' });
  jest.spyOn(dependencies.storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));

  await pressButton('Send');

  expect(await screen.findByText(/Couldn’t save the message/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello');
});

it('keeps the text that is typed while the previous message is being stored', async () => {
  const { dependencies } = await renderChat();
  await fillFields({ 'Write a message': 'Hello' });
  let finishWrite = () => {};
  jest
    .spyOn(dependencies.storage, 'setItem')
    .mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
  await pressButton('Send');

  await fillFields({ 'Write a message': 'Hello again' });
  await act(async () => finishWrite());

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('again');
});
