import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { AppText } from '../display/AppText';
import { SectionPlaceholder } from './SectionPlaceholder';

function PriceSection({ fetchPrice }) {
  const query = useQuery({ queryKey: ['price'], queryFn: fetchPrice });
  return query.data ? <AppText>{query.data}</AppText> : <SectionPlaceholder query={query} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('offers a Retry after 15 seconds that replaces the stalled request', async () => {
  const fetchPrice = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue('$25');
  await renderWithProviders(<PriceSection fetchPrice={fetchPrice} />);

  await act(() => jest.advanceTimersByTimeAsync(15_000));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('$25')).toBeOnTheScreen();
});
