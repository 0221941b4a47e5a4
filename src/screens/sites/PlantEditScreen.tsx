import type { ReactElement } from 'react';

import { PlantFormFields, plantSchema } from '../../components/sites/PlantFormFields';
import { FormScaffold, FormSection, RecordLoader } from '../../components/ui';
import { useAllPlants, usePlant, useSavePlant } from '../../hooks/sites/usePlants';
import type { Plant } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

const EDIT_TITLE = 'Edit plant';

function PlantForm({ plant }: { plant?: Plant }): ReactElement {
  const savePlant = useSavePlant(plant);
  const { data: plants = [] } = useAllPlants();
  return (
    <FormScaffold
      title={plant ? EDIT_TITLE : 'New plant'}
      subtitle={plant?.name}
      submitLabel="Save plant"
      successMessage="Plant saved"
      initialValues={{
        plantName: plant?.name ?? '',
        location: plant ? { lat: plant.lat, lng: plant.lng } : null,
      }}
      validationSchema={plantSchema}
      onSubmit={({ plantName, location }) => savePlant({ name: plantName, ...location })}
    >
      <FormSection>
        <PlantFormFields otherPlants={plants.filter(({ id }) => id !== plant?.id)} />
      </FormSection>
    </FormScaffold>
  );
}

function StoredPlantForm({ plantId }: { plantId: string }): ReactElement {
  return (
    <RecordLoader title={EDIT_TITLE} query={usePlant(plantId)}>
      {(plant) => <PlantForm plant={plant} />}
    </RecordLoader>
  );
}

export function PlantEditScreen({ route }: ScreenProps<'PlantEdit'>): ReactElement {
  const plantId = route.params?.plantId;
  return plantId ? <StoredPlantForm plantId={plantId} /> : <PlantForm />;
}
