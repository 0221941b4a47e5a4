import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boolean, object, string } from 'yup';

import { useCancelTrip } from '../../hooks/trips/useTrips';
import { spacing } from '../../theme';
import type { Trip } from '../../types/api';
import { formatVolume } from '../../utils/numberFormat';
import { FilterChip, FormSheet, SwitchField, TextField } from '../ui';

const COMMON_REASONS = [
  'Truck broke down',
  'Site not ready',
  'Load rejected',
  'Assigned by mistake',
];

const cancellationSchema = object({
  reason: string()
    .trim()
    .required('Pick a reason or write one')
    .max(300, 'Use at most 300 characters'),
  deactivateVehicle: boolean().required(),
});

interface CancelTripSheetProps {
  trip: Trip;
  isVisible: boolean;
  onClose: () => void;
}

export function CancelTripSheet({ trip, ...sheetProps }: CancelTripSheetProps): ReactElement {
  const cancelTrip = useCancelTrip(trip.id).mutateAsync;
  return (
    <FormSheet
      {...sheetProps}
      title="Cancel trip"
      subtitle={`${trip.driver.name} is told, and the ${formatVolume(trip.loadM3)} won’t count as produced or delivered.`}
      submitLabel="Cancel trip"
      isDestructive
      initialValues={{ reason: '', deactivateVehicle: false }}
      validationSchema={cancellationSchema}
      onSubmit={(cancellation) => cancelTrip(cancellation)}
      successMessage="Trip cancelled"
    >
      {({ values, setFieldValue }) => (
        <>
          <View style={styles.reasons}>
            {COMMON_REASONS.map((reason) => (
              <FilterChip
                key={reason}
                label={reason}
                isSelected={values.reason === reason}
                onPress={() => void setFieldValue('reason', reason)}
              />
            ))}
          </View>
          <TextField name="reason" label="Reason" placeholder="Pick or write one" />
          <SwitchField
            name="deactivateVehicle"
            label={`Take ${trip.vehicle.plate} out of service`}
            description="It leaves the board until it is reactivated under Vehicles."
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
