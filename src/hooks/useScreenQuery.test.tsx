import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { addCollectionRoutes } from '../../dev/fakes/api/collectionRoutes';
import { FakeApi } from '../../dev/fakes/api/fakeApi';
import { renderScreen } from '../../dev/testing/renderWithProviders';
import { Button } from '../components/ui';
import { useApiClient } from '../context/session';
import { useScreenListQuery } from './useScreenQuery';

function PlantsScreen() {
  const client = useApiClient();
  const navigation = useNavigation();
  const { data } = useScreenListQuery({
    queryKey: ['plants'],
    fetchPage: (cursor) => client.get('/plants', { cursor }),
    meta: { topics: ['plants'] },
  });
  const createPlant = useMutation({
    mutationFn: () => client.post('/plants', { id: 'South' }),
    meta: { topics: ['plants'] },
  });
  return (
    <>
      <Text>{data?.map(({ id }) => id).join()}</Text>
      <Button label="Add" onPress={() => createPlant.mutate()} />
      <Button label="Cover" onPress={() => navigation.push('Previous')} />
    </>
  );
}

async function renderPlants() {
  const api = new FakeApi();
  const plants = [{ id: 'North' }];
  addCollectionRoutes(api, '/plants', plants, (plant) => plant);
  await renderScreen(PlantsScreen, { api });
  await screen.findByText('North');
  return { api, plants };
}

test('refetches after an event of its topic', async () => {
  const { api, plants } = await renderPlants();

  plants.push({ id: 'East' });
  api.emit({ topic: 'plants' });

  expect(await screen.findByText('North,East')).toBeOnTheScreen();
});

test('refetches after a mutation of its topic, without an event', async () => {
  await renderPlants();

  fireEvent.press(screen.getByText('Add'));

  expect(await screen.findByText('North,South')).toBeOnTheScreen();
});

test('ignores events while another screen covers it', async () => {
  const { api } = await renderPlants();
  fireEvent.press(screen.getByText('Cover'));

  api.emit({ topic: 'plants' });
  await act(() => new Promise((resolve) => setTimeout(resolve, 400)));

  expect(api.getRequests('GET', '/plants')).toHaveLength(1);
});
