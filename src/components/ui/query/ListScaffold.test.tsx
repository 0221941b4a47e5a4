import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { setOnline } from '../../../../dev/testing/testServices';
import { RequestError } from '../../../utils/requestError';
import { AppText } from '../display/AppText';
import { ListScaffold } from './ListScaffold';

function PlantList({ fetchPage }) {
  const [searchText, setSearchText] = useState('');
  const query = useInfiniteQuery({
    queryKey: ['plants', searchText],
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam, searchText }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  return (
    <ListScaffold
      title="Plants"
      query={query}
      search={{ value: searchText, onChange: setSearchText, placeholder: 'Search plants' }}
      renderItem={(name) => <AppText>{name}</AppText>}
      getItemKey={(name) => name}
      empty={{ icon: 'location', title: 'No plants yet' }}
      addAction={{ label: 'New plant', onPress: jest.fn() }}
    />
  );
}

const page = { items: ['North Plant'], nextCursor: null };
const emptyPage = { items: [], nextCursor: null };
const refusal = new RequestError({ status: 403, code: 'forbidden', message: 'Not allowed.' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a spinner without Retry while the first page loads', async () => {
  await renderWithProviders(<PlantList fetchPage={() => new Promise(() => {})} />);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('offers a Retry after 15 seconds that replaces the stalled request', async () => {
  const fetchPage = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(page);
  await renderWithProviders(<PlantList fetchPage={fetchPage} />);

  await act(() => jest.advanceTimersByTimeAsync(15_000));
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('North Plant')).toBeOnTheScreen();
});

it('shows the error message and recovers on Retry', async () => {
  const fetchPage = jest.fn().mockRejectedValueOnce(refusal).mockResolvedValue(page);
  await renderWithProviders(<PlantList fetchPage={fetchPage} />);
  await screen.findByText('Not allowed.');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('North Plant')).toBeOnTheScreen();
});

it('offers the add action once in the empty state', async () => {
  await renderWithProviders(<PlantList fetchPage={async () => emptyPage} />);

  expect(await screen.findByText('No plants yet')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'New plant' })).toHaveLength(1);
});

it('clears a search that has no matches', async () => {
  await renderWithProviders(
    <PlantList fetchPage={async ({ searchText }) => (searchText ? emptyPage : page)} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  fireEvent.changeText(screen.getByLabelText('Search plants'), 'south');

  fireEvent.press(await screen.findByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('North Plant')).toBeOnTheScreen();
});

it('appends the next page at the end of the list', async () => {
  const fetchPage = async ({ cursor }) =>
    cursor ? page : { items: ['East Plant'], nextCursor: 'east' };
  await renderWithProviders(<PlantList fetchPage={fetchPage} />);

  fireEvent(await screen.findByText('East Plant'), 'endReached');

  expect(await screen.findByText('North Plant')).toBeOnTheScreen();
  expect(screen.getByText('East Plant')).toBeOnTheScreen();
});

it('dates the cached items while offline', async () => {
  const { dependencies } = await renderWithProviders(<PlantList fetchPage={async () => page} />);
  await screen.findByText('North Plant');

  act(() => setOnline(dependencies, false));

  expect(await screen.findByText(/^Offline · last updated \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('North Plant')).toBeOnTheScreen();
});
