import type { ReactElement } from 'react';
import { boolean, object } from 'yup';

import { useCancelTask, useCompleteTask } from '../../hooks/tasks/useTasks';
import type { Task } from '../../types/api';
import { formatCount, formatVolumeProgress } from '../../utils/numberFormat';
import { AppText, FormSheet, SwitchField } from '../ui';

interface CloseTaskSheetProps {
  task: Task;
  isVisible: boolean;
  onClose: () => void;
}

const completionSchema = object({ cancelNotLoadedTrips: boolean().required() });

export function CompleteTaskSheet({ task, ...sheetProps }: CloseTaskSheetProps): ReactElement {
  const completeTask = useCompleteTask(task.id).mutateAsync;
  const hasNotLoadedTrips = task.notLoadedTripCount > 0;
  return (
    <FormSheet
      {...sheetProps}
      title="Complete this task?"
      subtitle={`${formatVolumeProgress(task.deliveredM3, task.orderedM3)} delivered`}
      submitLabel="Complete task"
      successMessage={`${task.code} completed`}
      initialValues={{ cancelNotLoadedTrips: hasNotLoadedTrips }}
      validationSchema={completionSchema}
      onSubmit={(completion) => completeTask(completion)}
    >
      <AppText color="muted">
        No more trucks can be sent. Trips under way still finish and count.
      </AppText>
      {hasNotLoadedTrips && (
        <SwitchField
          name="cancelNotLoadedTrips"
          label={`Cancel ${formatCount(task.notLoadedTripCount, 'trip')} not yet loaded`}
        />
      )}
    </FormSheet>
  );
}

export function CancelTaskSheet({ task, ...sheetProps }: CloseTaskSheetProps): ReactElement {
  const cancelTask = useCancelTask(task.id).mutateAsync;
  const tripConsequence =
    task.openTripCount > 0
      ? `This also cancels ${formatCount(task.openTripCount, 'trip')}, and each driver is told. `
      : '';
  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title="Cancel this task?"
      subtitle={`${task.code} · ${task.projectName}`}
      submitLabel="Cancel task"
      successMessage={`${task.code} cancelled`}
      initialValues={{}}
      validationSchema={object()}
      onSubmit={() => cancelTask()}
    >
      <AppText color="muted">{`${tripConsequence}A cancelled task can’t be reopened.`}</AppText>
    </FormSheet>
  );
}
