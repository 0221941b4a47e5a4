import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { DriverField } from '../../components/people/DriverField';
import { PlantField } from '../../components/sites/PlantField';
import {
  FormRow,
  FormScaffold,
  FormSection,
  NumberField,
  RecordLoader,
  TextField,
} from '../../components/ui';
import { useSaveVehicle, useVehicle } from '../../hooks/vehicles/useVehicles';
import type { Vehicle } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { createNumberSchema, toNumberInput } from '../../utils/numberInput';
import { optionalTextSchema } from '../../utils/textInput';

const EDIT_TITLE = 'Edit truck';

const validationSchema = object({
  plate: string().trim().required('Enter the plate'),
  capacityM3: createNumberSchema({
    requiredMessage: 'Enter the capacity',
    moreThan: 0,
    decimalPlaces: 1,
    unit: 'm³',
  }),
  plantId: string().required('Choose a plant'),
  driverId: optionalTextSchema,
  trackerId: optionalTextSchema,
});

function VehicleForm({ vehicle }: { vehicle?: Vehicle }): ReactElement {
  const saveVehicle = useSaveVehicle(vehicle);
  return (
    <FormScaffold
      title={vehicle ? EDIT_TITLE : 'New truck'}
      subtitle={vehicle?.plate ?? 'Comes with 30 days of service'}
      submitLabel="Save truck"
      successMessage={({ plate }: Vehicle) => `${plate} saved`}
      initialValues={{
        plate: vehicle?.plate ?? '',
        capacityM3: toNumberInput(vehicle?.capacityM3),
        plantId: vehicle?.plantId ?? '',
        driverId: vehicle?.driverId ?? '',
        trackerId: vehicle?.trackerId ?? '',
      }}
      validationSchema={validationSchema}
      onSubmit={(fields) => saveVehicle(fields)}
    >
      <FormSection title="Truck">
        <FormRow>
          <TextField name="plate" label="Plate" autoCapitalize="characters" autoCorrect={false} />
          <NumberField name="capacityM3" label="Capacity" suffix="m³" />
        </FormRow>
        <PlantField name="plantId" />
        <DriverField
          name="driverId"
          vehicleId={vehicle?.id}
          disabledReason={vehicle?.openTrip && 'The driver can’t change during a trip.'}
        />
      </FormSection>
      <FormSection title="Tracking">
        <TextField
          name="trackerId"
          label="Tracker ID (optional)"
          hint="Usually the IMEI on the tracker’s label. Without one, the driver’s phone reports the location."
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormSection>
    </FormScaffold>
  );
}

function StoredVehicleForm({ vehicleId }: { vehicleId: string }): ReactElement {
  return (
    <RecordLoader title={EDIT_TITLE} query={useVehicle(vehicleId)}>
      {(vehicle) => <VehicleForm vehicle={vehicle} />}
    </RecordLoader>
  );
}

export function VehicleEditScreen({ route }: ScreenProps<'VehicleEdit'>): ReactElement {
  const vehicleId = route.params?.vehicleId;
  return vehicleId ? <StoredVehicleForm vehicleId={vehicleId} /> : <VehicleForm />;
}
