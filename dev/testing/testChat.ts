import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Account, Role } from '../../src/types/api';
import { FakeChat } from '../fakes/api/chatRoutes';
import { FakeApi } from '../fakes/api/fakeApi';
import { buildAccount } from './factories/accounts';
import { fillFields, pressButton } from './userActions';

/** The options of `renderScreen` or `startTestSession`, and the conversation that they serve. */
export function setUpChat(
  role: Role = 'manager',
  api = new FakeApi(),
): { api: FakeApi; account: Account; chat: FakeChat } {
  const account = buildAccount(role);
  return { api, account, chat: new FakeChat(api, account.user) };
}

export async function sendText(text: string): Promise<void> {
  await fillFields({ 'Write a message': text });
  await pressButton('Send');
}

export async function longPressMessage(text: string): Promise<void> {
  const message = await screen.findByText(text);
  await act(async () => fireEvent(message, 'longPress'));
}

export function getSentBodies(api: FakeApi): unknown[] {
  return api.getRequests('POST', '/service/messages').map(({ body }) => body);
}
