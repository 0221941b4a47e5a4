import type { ReactElement } from 'react';
import { object, string } from 'yup';

import { useUpdateVehicle } from '../../hooks/vehicles/useVehicles';
import type { BoardVehicle } from '../../types/api';
import { DriverField } from '../people/DriverField';
import { FormSheet } from '../ui';

const driverSchema = object({ driverId: string().default('') });

interface ChangeDriverSheetProps {
  /** Undefined closes the sheet. */
  vehicle: BoardVehicle | undefined;
  onClose: () => void;
}

export function ChangeDriverSheet({ vehicle, onClose }: ChangeDriverSheetProps): ReactElement {
  const updateVehicle = useUpdateVehicle(vehicle?.id ?? '').mutateAsync;
  return (
    <FormSheet
      isVisible={vehicle !== undefined}
      title={vehicle?.driver === null ? 'Choose driver' : 'Change driver'}
      subtitle={vehicle?.plate}
      submitLabel="Save driver"
      initialValues={{ driverId: vehicle?.driver?.id ?? '' }}
      validationSchema={driverSchema}
      onSubmit={({ driverId }) => updateVehicle({ driverId: driverId || null })}
      successMessage="Driver changed"
      onClose={onClose}
    >
      <DriverField name="driverId" vehicleId={vehicle?.id} />
    </FormSheet>
  );
}
