import { act, screen } from '@testing-library/react-native';

import { createDeskApi } from '../../../dev/fakes/api/deskRoutes';
import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildCustomerSummary, buildSavedReply } from '../../../dev/testing/factories/desk';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import {
  getSentBodies,
  longPressMessage,
  sendText,
  setUpChat,
} from '../../../dev/testing/testChat';
import { setOnline } from '../../../dev/testing/testServices';
import { fillFields, pressButton, pressByRole } from '../../../dev/testing/userActions';
import { DeskConversationScreen } from './DeskConversationScreen';

const customer = buildCustomerSummary({ submittedTopUpCount: 2 });

async function renderConversation({ isAssigned = false } = {}) {
  const savedReplies = [buildSavedReply({ shortcut: 'restart', text: 'It costs $1 or $&.' })];
  const setup = setUpChat('desk', createDeskApi({ customers: [customer], savedReplies }));
  setup.chat.append({ fromDesk: false, text: 'A question' });
  setup.chat.append({ isPrivate: true, text: 'A note' });
  if (isAssigned) setup.chat.conversation.assignee = setup.account.user;
  const rendered = await renderScreen(DeskConversationScreen, {
    ...setup,
    params: { companyId: customer.id },
  });
  await screen.findByText('A question');
  return rendered;
}

it('sends a reply to the open company', async () => {
  const { api } = await renderConversation();

  await sendText('An answer');

  expect(api.getRequests('POST', '/service/messages')).toMatchObject([
    { query: { companyId: customer.id }, body: { text: 'An answer', isPrivate: false } },
  ]);
});

it('opens the company’s top-ups from their count', async () => {
  const { navigations } = await renderConversation();

  await pressButton('2 top-ups to confirm');

  expect(navigations).toMatchObject([
    { name: 'DeskTopUps', params: { company: { id: customer.id } } },
  ]);
});

it('ignores typing in another conversation', async () => {
  const { api } = await renderConversation();

  await act(async () => {
    api.emit({ topic: 'typing', id: customer.id, userName: 'Maria Santos' });
    api.emit({ topic: 'typing', id: 'another-company', userName: 'Omar Haddad' });
  });

  expect(screen.getByText(/is typing/)).toHaveTextContent('Maria is typing');
});

it('keeps every photo of a note private', async () => {
  const { api, dependencies } = await renderConversation();
  const photos = ['first', 'second'].map((uri) => ({ uri, width: 40, height: 20 }));
  dependencies.photos.pickResult = { status: 'picked', photos };
  await pressByRole('radio', 'Note');

  await pressButton('Attach');
  await pressButton('Photos');
  await pressButton('Add note');

  expect(getSentBodies(api)).toMatchObject([{ isPrivate: 'true' }, { isPrivate: 'true' }]);
});

it('turns a reply to a note into a note', async () => {
  await renderConversation();

  await longPressMessage('A note');
  await pressButton('Reply');

  expect(await screen.findByRole('radio', { name: 'Note' })).toBeChecked();
});

it('drops the quote of a note from a public reply', async () => {
  const { api } = await renderConversation();
  await longPressMessage('A note');
  await pressButton('Reply');

  await pressByRole('radio', 'Reply');
  await sendText('An answer');

  expect(getSentBodies(api)).toEqual([
    { id: expect.any(String), text: 'An answer', isPrivate: false },
  ]);
});

it('inserts a saved reply literally', async () => {
  await renderConversation();
  await fillFields({ 'Write a message': '/RES' });

  await pressButton(/\/restart/);

  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('It costs $1 or $&.');
});

it('says who took the conversation first', async () => {
  const { api } = await renderConversation();
  api.on('POST', '/service/conversation/claim', () =>
    replyWithError(409, 'already_assigned', 'Theo has already taken this conversation.'),
  );

  await pressButton('Take');

  expect(await screen.findByText('Theo has already taken this conversation.')).toBeOnTheScreen();
});

it('resolves up to the last entry that it knows of', async () => {
  const { api } = await renderConversation({ isAssigned: true });

  await pressButton('Resolve');

  expect(api.getRequests('POST', '/service/conversation/resolve')).toMatchObject([
    { query: { seenSequence: 2 } },
  ]);
});

it('disables resolving offline', async () => {
  const { dependencies } = await renderConversation({ isAssigned: true });

  await act(async () => setOnline(dependencies, false));

  expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
});
