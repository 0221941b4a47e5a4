import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import { RecoveryBoundary } from './RecoveryBoundary';

function TaskCodes() {
  const { data = [] } = useQuery({ queryKey: ['codes'], queryFn: () => ['T-1'] });
  return <Text>{data.join()}</Text>;
}

test('recovers from a render error that cached data caused', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { session } = await renderWithProviders(
    <RecoveryBoundary>
      <TaskCodes />
    </RecoveryBoundary>,
  );
  await screen.findByText('T-1');
  act(() => void session.queryClient.setQueryData(['codes'], 'not an array'));

  fireEvent.press(await screen.findByRole('button', { name: 'Reopen Drumway' }));

  expect(await screen.findByText('T-1')).toBeOnTheScreen();
});
