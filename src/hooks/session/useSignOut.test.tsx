import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../dev/testing/testServices';
import { Button } from '../../components/ui';
import { outboxKinds } from '../../services/outbox/outboxKinds';
import { useSignOut } from './useSignOut';

const noteKind = { name: 'note', displayName: 'note', send: jest.fn() };
outboxKinds.push(noteKind);

function SignOutButton() {
  return <Button label="Leave" onPress={useSignOut().signOut} />;
}

test('signs out after a confirmation', async () => {
  const { services } = await renderScreen(SignOutButton);

  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(services.sessionManager.state.get().status).toBe('signed_out'));
});

test('warns about unsent entries, and keeps them on Cancel', async () => {
  const { session, dependencies } = await renderScreen(SignOutButton);
  await act(async () => {
    setOnline(dependencies, false);
    await session.outbox.enqueue(noteKind, { queueKey: 'notes', payload: 'first' });
    await session.outbox.enqueue(noteKind, { queueKey: 'notes', payload: 'second' });
  });

  fireEvent.press(screen.getByRole('button', { name: 'Leave' }));
  await screen.findByText(/Not sent yet: 2 notes\./);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));

  expect(await session.storage.getAllKeys()).toContainEqual(expect.stringMatching(/^outbox/));
});
