import type { ReactElement } from 'react';
import { object } from 'yup';

import { useOverrunConfirmation } from '../../hooks/trips/useOverrunConfirmation';
import { useChangeLoad } from '../../hooks/trips/useTrips';
import type { Trip } from '../../types/api';
import { FormSheet } from '../ui';
import { LoadField, loadSchema, toLoadInput } from './LoadField';

const loadChangeSchema = object({ loadM3: loadSchema });

interface ChangeLoadSheetProps {
  trip: Trip;
  isVisible: boolean;
  onClose: () => void;
}

export function ChangeLoadSheet({ trip, ...sheetProps }: ChangeLoadSheetProps): ReactElement {
  const changeLoad = useChangeLoad(trip.id).mutateAsync;
  const saveWithConfirmation = useOverrunConfirmation();
  return (
    <FormSheet
      {...sheetProps}
      title="Change load"
      subtitle={`${trip.vehicle.plate} · ${trip.site.name}`}
      submitLabel="Save load"
      initialValues={{ loadM3: toLoadInput(trip.loadM3) }}
      validationSchema={loadChangeSchema}
      onSubmit={({ loadM3 }) =>
        saveWithConfirmation((confirmOverrun) => changeLoad({ loadM3, confirmOverrun }))
      }
      successMessage="Load changed"
    >
      <LoadField capacityM3={trip.vehicle.capacityM3} />
    </FormSheet>
  );
}
