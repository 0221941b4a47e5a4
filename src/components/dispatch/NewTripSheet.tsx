import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { useTripOptions, type TripOptions } from '../../hooks/dispatch/useBoard';
import { useOverrunConfirmation } from '../../hooks/trips/useOverrunConfirmation';
import { useAssignTrip } from '../../hooks/trips/useTrips';
import type { Task, Trip, VehicleCandidate } from '../../types/api';
import { formatVolume, formatVolumeProgress } from '../../utils/numberFormat';
import { parseNumberInput } from '../../utils/numberInput';
import { LoadField, loadSchema, toLoadInput } from '../trips/LoadField';
import { AppText, FormPanel, Overlay, ProgressBar, SheetPanel, SectionPlaceholder } from '../ui';
import { NoVehicleState } from './NoVehicleState';
import { listCandidates, VehicleChoice } from './VehicleChoice';

const TITLE = 'New trip';
const newTripSchema = object({ vehicleId: string().required(), loadM3: loadSchema });

interface NewTripPanelProps {
  taskId: string;
  /** Preselected in place of the suggested vehicle. */
  vehicleId?: string;
  onClose: () => void;
  onAssigned?: () => void;
}

function describeTask({ projectName, grade, toSendM3 }: Task): string {
  return `${projectName} · ${grade} · ${toSendM3 > 0 ? `${formatVolume(toSendM3)} to send` : 'all sent'}`;
}

function describeOutcome({ orderedM3 }: Task, sentM3: number): string {
  const remainingM3 = Math.round((orderedM3 - sentM3) * 10) / 10;
  const progress = `After this trip: ${formatVolumeProgress(sentM3, orderedM3)} sent`;
  if (remainingM3 === 0) return `${progress}. This is the last load.`;
  return `${progress}, ${formatVolume(Math.abs(remainingM3))} ${remainingM3 > 0 ? 'to go' : 'over'}.`;
}

function toFormValues(vehicle: VehicleCandidate): { vehicleId: string; loadM3: string } {
  return { vehicleId: vehicle.id, loadM3: toLoadInput(vehicle.defaultLoadM3) };
}

function NewTripForm({
  initialVehicle,
  onClose,
  onAssigned,
  ...tripOptions
}: TripOptions &
  Pick<NewTripPanelProps, 'onClose' | 'onAssigned'> & {
    initialVehicle: VehicleCandidate;
  }): ReactElement {
  const { task, suggestions } = tripOptions;
  // One id for every attempt, so that a retry after a lost response cannot send a second truck.
  const [id] = useState(() => randomUUID());
  const assignTrip = useAssignTrip().mutateAsync;
  const saveWithConfirmation = useOverrunConfirmation();

  return (
    <FormPanel
      title={TITLE}
      subtitle={describeTask(task)}
      submitLabel="Assign truck"
      initialValues={toFormValues(initialVehicle)}
      validationSchema={newTripSchema}
      onSubmit={(values) =>
        saveWithConfirmation((confirmOverrun) =>
          assignTrip({ ...values, id, taskId: task.id, confirmOverrun }),
        )
      }
      successMessage={(trip: Trip) =>
        `${trip.vehicle.plate} takes ${formatVolume(trip.loadM3)} to ${trip.site.name}`
      }
      onSuccess={onAssigned}
      onClose={onClose}
    >
      {({ values, setValues }) => {
        const vehicle =
          listCandidates(suggestions).find((candidate) => candidate.id === values.vehicleId) ??
          initialVehicle;
        const sentM3 = task.sentM3 + (parseNumberInput(values.loadM3) ?? 0);
        return (
          <>
            <VehicleChoice
              {...tripOptions}
              vehicle={vehicle}
              onChange={(chosen) => void setValues(toFormValues(chosen))}
            />
            <LoadField capacityM3={vehicle.capacityM3} />
            <ProgressBar
              label="Sent before and after this trip"
              value={task.sentM3}
              secondaryValue={sentM3}
              max={task.orderedM3}
            />
            <AppText variant="caption" color="muted">
              {describeOutcome(task, sentM3)}
            </AppText>
          </>
        );
      }}
    </FormPanel>
  );
}

function NewTripPanel({ taskId, vehicleId, ...handlers }: NewTripPanelProps): ReactElement {
  const query = useTripOptions(taskId);
  // Chosen once, so that a live update cannot change the vehicle just before the submit.
  const [initialVehicle, setInitialVehicle] = useState<VehicleCandidate>();
  if (query.data && !initialVehicle) {
    const { suggestions } = query.data;
    const vehicle =
      listCandidates(suggestions).find(({ id }) => id === vehicleId) ?? suggestions.items[0];
    if (vehicle) setInitialVehicle(vehicle);
  }

  if (query.data && initialVehicle)
    return <NewTripForm {...query.data} {...handlers} initialVehicle={initialVehicle} />;
  return (
    <SheetPanel
      title={TITLE}
      subtitle={query.data && describeTask(query.data.task)}
      onClose={handlers.onClose}
    >
      <View style={styles.placeholder}>
        {query.data ? (
          <NoVehicleState vehicles={query.data.suggestions.otherVehicles} />
        ) : (
          <SectionPlaceholder query={query} />
        )}
      </View>
    </SheetPanel>
  );
}

export function NewTripSheet({
  isVisible,
  ...panelProps
}: NewTripPanelProps & { isVisible: boolean }): ReactElement {
  return (
    <Overlay isVisible={isVisible}>
      <NewTripPanel {...panelProps} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // About the height of the form, so that the sheet does not jump when it has loaded.
  placeholder: { minHeight: 284, justifyContent: 'center' },
});
