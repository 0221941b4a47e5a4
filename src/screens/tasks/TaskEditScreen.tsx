import { useState, type ReactElement } from 'react';

import { TaskFields } from '../../components/tasks/TaskFields';
import { FormScaffold, RecordLoader } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSaveTask, useTask } from '../../hooks/tasks/useTasks';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { Task } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dateFormat';
import { taskFormSchema, toTaskFormValues, toTaskInput } from '../../utils/tasks/taskForm';
import { getDeviceTimeZone, getTimeZoneCity } from '../../utils/timeZone';

const EDIT_TITLE = 'Edit task';

function TaskForm({ task }: { task?: Task }): ReactElement {
  const { clock } = useServices();
  const timeZone = useTimeZone();
  const saveTask = useSaveTask(task);
  const [initialValues] = useState(() => toTaskFormValues(task, clock.getNow()));
  const hasOtherTimeZone = timeZone !== getDeviceTimeZone();
  return (
    <FormScaffold
      title={task ? EDIT_TITLE : 'New task'}
      subtitle={
        task?.code ??
        (hasOtherTimeZone ? `Times are in ${getTimeZoneCity(timeZone)} time` : undefined)
      }
      submitLabel="Save task"
      // The time tells where to find a task that the list's date filter hides.
      successMessage={({ code, requiredAt }: Task) =>
        `${code} saved · ${formatDateTime(requiredAt, timeZone)}`
      }
      initialValues={initialValues}
      validationSchema={taskFormSchema}
      onSubmit={(output) => saveTask(toTaskInput(output))}
    >
      <TaskFields task={task} />
    </FormScaffold>
  );
}

function StoredTaskForm({ taskId }: { taskId: string }): ReactElement {
  return (
    <RecordLoader title={EDIT_TITLE} query={useTask(taskId)}>
      {(task) => <TaskForm task={task} />}
    </RecordLoader>
  );
}

export function TaskEditScreen({ route }: ScreenProps<'TaskEdit'>): ReactElement {
  const taskId = route.params?.taskId;
  return taskId ? <StoredTaskForm taskId={taskId} /> : <TaskForm />;
}
