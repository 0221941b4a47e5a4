import { act, screen } from '@testing-library/react-native';

import { createDeskApi } from '../../../dev/fakes/api/deskRoutes';
import { replyWithError } from '../../../dev/fakes/api/fakeApi';
import { buildAccount } from '../../../dev/testing/factories/accounts';
import { buildInboxItem, buildMessagePreview } from '../../../dev/testing/factories/desk';
import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { fillFields, pressButton, pressByRole } from '../../../dev/testing/userActions';
import { messageOutboxKind } from '../../services/chat/messageOutboxKind';
import type { InboxItem } from '../../types/api';
import { DeskInboxScreen } from './DeskInboxScreen';
import { DeskSearchScreen } from './DeskSearchScreen';

const account = buildAccount('desk');

function renderInbox(conversations: InboxItem[] = []) {
  return renderScreen(DeskInboxScreen, { api: createDeskApi({ conversations }), account });
}

describe('the inbox', () => {
  test('shows a conversation’s preview, wait, unread count and owner', async () => {
    await renderInbox([
      buildInboxItem({
        lastMessage: buildMessagePreview({ text: '', hasPhoto: true }),
        waitingSince: new Date(Date.now() - 24.5 * 60_000).toISOString(),
        unreadCount: 3,
        assignee: account.user,
      }),
    ]);

    expect(await screen.findByText('Omar: Photo')).toBeOnTheScreen();
    expect(screen.getByText('Waiting 24 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 unread messages')).toBeOnTheScreen();
    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  test('opens a conversation', async () => {
    const { navigations } = await renderInbox([buildInboxItem({ companyId: 'c1' })]);
    await pressButton(/Summit Concrete/);

    expect(navigations).toMatchObject([{ name: 'DeskConversation', params: { companyId: 'c1' } }]);
  });

  test('requests the selected filter, and explains that it is empty', async () => {
    const { api } = await renderInbox();
    await pressByRole('radio', 'Mine 2');

    expect(await screen.findByText('Nothing assigned to you')).toBeOnTheScreen();
    expect(api.getRequests('GET', '/desk/inbox').at(-1)?.query).toEqual({ filter: 'mine' });
  });

  test('opens top-ups and customers from their tiles', async () => {
    const { navigations } = await renderInbox();
    await pressButton('Top-ups: 4');
    await pressButton('Customers: 18');

    expect(navigations).toMatchObject([{ name: 'DeskTopUps' }, { name: 'DeskCustomers' }]);
  });

  test('shows a new conversation after a chat event', async () => {
    const conversations: InboxItem[] = [];
    const { api } = await renderInbox(conversations);
    await screen.findByText('All caught up');
    conversations.push(buildInboxItem());
    act(() => api.emit({ topic: 'chat' }));

    expect(await screen.findByText('Summit Concrete')).toBeOnTheScreen();
  });

  test('leads a desk without customers to its first one', async () => {
    const api = createDeskApi({ overview: { customerCount: 0 } });
    const { navigations } = await renderScreen(DeskInboxScreen, { api, account });

    await pressButton('New customer');

    expect(navigations).toMatchObject([{ name: 'CustomerCreate' }]);
  });

  test('marks a conversation that has a draft', async () => {
    const { session } = await renderInbox([buildInboxItem({ companyId: 'c1' })]);
    await screen.findByText('Summit Concrete');

    act(() => session.drafts.set('chat/c1', { text: 'Half a reply', isPrivate: false }));

    expect(screen.getByText('Draft')).toBeOnTheScreen();
  });

  test('marks a conversation whose reply was refused', async () => {
    const { api, session } = await renderInbox([buildInboxItem({ companyId: 'c1' })]);
    api.on('POST', '/service/messages', () => replyWithError(413, 'too_large', 'Too large.'));
    const payload = { companyId: 'c1', text: 'A reply', isPrivate: false };

    await act(() => session.outbox.enqueue(messageOutboxKind, { queueKey: 'chat/c1', payload }));

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });

  test('keeps Settings reachable when loading fails', async () => {
    const api = createDeskApi();
    api.on('GET', '/desk/inbox', () => replyWithError(403, 'forbidden', 'Not allowed.'));
    await renderScreen(DeskInboxScreen, { api, account });

    expect(await screen.findByText('Not allowed.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the search', () => {
  test('requests nothing until there is text', async () => {
    const { api } = await renderScreen(DeskSearchScreen, { api: createDeskApi(), account });

    expect(await screen.findByText('Search every conversation')).toBeOnTheScreen();
    expect(api.getRequests('GET', '/service/search')).toEqual([]);
  });

  test('opens a matching customer at its end, and a matching message at its sequence', async () => {
    const api = createDeskApi({ conversations: [buildInboxItem({ companyId: 'c1' })] });
    const match = {
      ...buildMessagePreview({ sequence: 7, text: 'Summit road is closed' }),
      companyId: 'c2',
      companyName: 'Valley Mortar',
    };
    api.on('GET', '/service/search', () => ({ items: [match], nextCursor: null }));
    const { navigations } = await renderScreen(DeskSearchScreen, { api, account });
    await fillFields({ 'Customer or message': 'summit' });
    await pressButton(/Summit Concrete/);
    await pressButton(/Valley Mortar/);

    expect(navigations).toMatchObject([
      { params: { companyId: 'c1' } },
      { params: { companyId: 'c2', sequence: 7 } },
    ]);
  });
});
