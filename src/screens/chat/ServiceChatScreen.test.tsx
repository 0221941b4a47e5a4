import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import {
  getSentBodies,
  longPressMessage,
  sendText,
  setUpChat,
} from '../../../dev/testing/testChat';
import { setOnline } from '../../../dev/testing/testServices';
import { fillFields, pressButton, pressByRole } from '../../../dev/testing/userActions';
import * as bubbleModule from '../../components/chat/rows/Bubble';
import type { RecordCard, ServiceMessage } from '../../types/api';
import { ServiceChatScreen } from './ServiceChatScreen';

const TASK_CARD: RecordCard = {
  type: 'task',
  id: 'task-1',
  code: 'T-270110-02',
  projectName: 'Riverside Tower',
  grade: 'C30',
  status: 'active',
  orderedM3: 20,
  deliveredM3: 12,
};

/** Renders the thread with one entry, and waits until it is read. */
async function renderChat(entry?: Partial<ServiceMessage>, setup = setUpChat(), params?: object) {
  setup.chat.append(entry);
  const rendered = await renderScreen(ServiceChatScreen, { ...setup, params });
  await waitFor(() => expect(setup.chat.conversation.readSequence).toBe(1), { timeout: 5_000 });
  return { ...setup, ...rendered };
}

it('re-renders no message row while typing', async () => {
  const renderBubble = jest.spyOn(bubbleModule, 'Bubble');
  await renderChat();
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  for (const text of ['H', 'He', 'Hel']) await fillFields({ 'Write a message': text });

  expect(renderBubble).not.toHaveBeenCalled();
});

it('announces typing once for a run of keystrokes', async () => {
  const { api } = await renderChat();

  for (const text of ['H', 'He', 'Hel']) await fillFields({ 'Write a message': text });

  expect(api.getRequests('POST', '/service/typing')).toHaveLength(1);
});

it('marks a reply that arrives in the background as read only on return', async () => {
  const { api, chat, dependencies } = await renderChat();
  await act(async () => dependencies.device.isForeground.set(false));
  chat.append();
  await act(async () => api.emit({ topic: 'chat' }));
  await act(() => new Promise((resolve) => setTimeout(resolve, 800)));
  expect(chat.conversation.readSequence).toBe(1);

  await act(async () => dependencies.device.isForeground.set(true));

  await waitFor(() => expect(chat.conversation.readSequence).toBe(2), { timeout: 5_000 });
});

it('discards the cached entries when the server’s log is shorter than them', async () => {
  const setup = setUpChat();
  const { chat, dependencies } = await renderChat({}, setup);
  chat.append({ text: 'Lost in a restore' });
  await act(async () => setup.api.emit({ topic: 'chat' }));
  await waitFor(() => expect(chat.conversation.readSequence).toBe(2), { timeout: 5_000 });
  await act(async () => setOnline(dependencies, false));

  chat.entries.pop();
  await act(async () => setOnline(dependencies, true));

  await waitFor(() => expect(screen.queryByText('Lost in a restore')).toBeNull());
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

it('moves to the end of a long backlog that holds nothing unread', async () => {
  const { chat, dependencies } = await renderChat();
  await act(async () => setOnline(dependencies, false));
  chat.appendMany(300);

  await act(async () => setOnline(dependencies, true));

  expect(await screen.findByText('Message 301', {}, { timeout: 5_000 })).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
});

it('removes the unread divider once the user replies', async () => {
  const setup = setUpChat();
  setup.chat.conversation.unreadCount = 1;
  await renderChat({}, setup);
  expect(screen.getByText('1 new reply')).toBeOnTheScreen();

  await sendText('Thank you');

  expect(screen.queryByText('1 new reply')).toBeNull();
});

it('keeps the thread readable offline', async () => {
  const { dependencies } = await renderChat();

  await act(async () => setOnline(dependencies, false));

  expect(screen.getByText(/^Offline · last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

it('offers Retry when the thread cannot be loaded', async () => {
  const setup = setUpChat();
  setup.api.on('GET', '/service/messages', () => replyWithError(400, 'failed', 'It went wrong.'));

  await renderScreen(ServiceChatScreen, setup);

  expect(await screen.findByText('It went wrong.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('keeps an overlong text, and says by how much it is too long', async () => {
  await renderChat();

  await fillFields({ 'Write a message': 'x'.repeat(4_012) });

  expect(screen.getByText(/Too long by 12 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('does not offer to remove someone else’s message', async () => {
  await renderChat();

  await longPressMessage('Message 1');

  expect(await screen.findByRole('button', { name: 'Reply' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

it('drops the draft’s quote when its message is removed', async () => {
  const { api, chat } = await renderChat();
  await longPressMessage('Message 1');
  await pressButton('Reply');
  expect(await screen.findByRole('button', { name: 'Remove the quote' })).toBeOnTheScreen();

  chat.append({ kind: 'removal', targetId: 'message-1' });
  await act(async () => api.emit({ topic: 'chat' }));

  await waitFor(() => expect(screen.queryByText('Message 1')).toBeNull());
});

it('dials a phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderChat({ text: 'Call +31 10 555 0142' });

  fireEvent.press(screen.getByRole('link'));

  expect(openUrl).toHaveBeenCalledWith('tel:+31105550142');
});

it('explains a refused camera permission', async () => {
  const { dependencies } = await renderChat();
  dependencies.photos.pickResult = { status: 'permission_denied' };

  await pressButton('Take a photo');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('explains a refused camera permission in the photo preview', async () => {
  const { dependencies } = await renderChat();
  await pressButton('Attach');
  await pressButton('Photos');
  dependencies.photos.pickResult = { status: 'permission_denied' };

  await pressButton('Take another photo');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

it('previews the photo that was just added', async () => {
  await renderChat();
  await pressButton('Take a photo');

  await pressButton('Take another photo');

  expect(screen.getByRole('radio', { name: 'Photo 2' })).toBeChecked();
});

it('shares the full photo from the viewer', async () => {
  const { dependencies } = await renderChat({
    photoUrl: '/photo',
    thumbnailUrl: '/photo?size=thumbnail',
    photoSize: { width: 40, height: 20 },
  });

  await pressButton('Open photo');
  await pressButton('Share');

  expect(dependencies.photos.sharedPhotos).toMatchObject([
    { uri: 'https://api.drumway.test/photo' },
  ]);
});

it('attaches the record that the screen was opened for', async () => {
  const setup = setUpChat();
  setup.api.on('GET', '/service/records/task/task-1', () => TASK_CARD);
  const reference = { type: 'task', id: 'task-1' };
  await renderChat({}, setup, { reference });
  expect(await screen.findByText('C30 · 12 of 20 m³')).toBeOnTheScreen();

  await sendText('About this');

  expect(getSentBodies(setup.api)).toMatchObject([{ text: 'About this', reference }]);
});

it('shows a record’s current status in place of the stored one', async () => {
  const setup = setUpChat();
  setup.api.on('GET', '/service/records/task/task-1', () => ({
    ...TASK_CARD,
    status: 'completed',
  }));

  await renderChat({ reference: TASK_CARD }, setup);

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

it('sends a rating without a comment', async () => {
  const setup = setUpChat();
  setup.chat.conversation.unratedResolutionId = 'message-1';
  setup.api.on('POST', '/service/ratings', () => setup.chat.append({ kind: 'rating', rating: 5 }));
  await renderChat({ kind: 'resolution', text: '' }, setup);

  await pressByRole('radio', '5 stars');
  await pressButton('Send rating');

  await waitFor(() =>
    expect(setup.api.getRequests('POST', '/service/ratings')).toMatchObject([
      { body: { resolutionId: 'message-1', rating: 5 } },
    ]),
  );
});

it('keeps a rating’s comment when the prompt’s row leaves the list', async () => {
  const setup = setUpChat();
  setup.chat.conversation.unratedResolutionId = 'message-1';
  await renderChat({ kind: 'resolution', text: '' }, setup);
  await pressByRole('radio', '5 stars');
  await fillFields({ 'Comment (optional)': 'Quick help' });

  setup.chat.conversation.unratedResolutionId = null;
  await act(async () => setup.api.emit({ topic: 'chat' }));
  await screen.findByText(/marked this as resolved · /, { includeHiddenElements: true });

  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Quick help');
});
