import type { ReactElement } from 'react';

import { createPlantMarker } from '../../components/map/mapFeatures';
import { MapPreview } from '../../components/map/MapPreview';
import { SiteCard } from '../../components/sites/SiteCard';
import { ListScaffold } from '../../components/ui';
import { useAllPlants } from '../../hooks/sites/usePlants';
import type { Plant } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatLatLng } from '../../utils/sites/coordinateInput';

export function PlantsScreen({ navigation }: ScreenProps<'Plants'>): ReactElement {
  const query = useAllPlants();
  const plants = query.data ?? [];
  return (
    <ListScaffold<Plant>
      title="Plants"
      subtitle="Where trucks load and wait"
      query={query}
      listHeader={
        plants.length > 0 && (
          <MapPreview
            label="Plants on the map"
            height={200}
            focus={plants}
            focusKey={plants.map(formatLatLng).join()}
            markers={plants.map(createPlantMarker)}
          />
        )
      }
      getItemKey={({ id }) => id}
      renderItem={(plant) => (
        <SiteCard
          marker={createPlantMarker(plant)}
          subtitle={formatLatLng(plant)}
          onPress={() => navigation.navigate('PlantEdit', { plantId: plant.id })}
        />
      )}
      empty={{
        icon: 'business-outline',
        title: 'No plants yet',
        hint: 'Add the plant where your trucks load.',
      }}
      addAction={{ label: 'New plant', onPress: () => navigation.navigate('PlantEdit') }}
    />
  );
}
