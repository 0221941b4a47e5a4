import type { ReactElement } from 'react';

import { OpenTaskButtons, TaskActionMenu } from '../../components/tasks/TaskActions';
import { TaskProgressCard } from '../../components/tasks/TaskProgressCard';
import { TaskTrips } from '../../components/tasks/TaskTrips';
import { DetailScaffold } from '../../components/ui';
import { useTask } from '../../hooks/tasks/useTasks';
import { useTrips } from '../../hooks/trips/useTrips';
import type { ScreenProps } from '../../types/navigation';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const { taskId } = route.params;
  const taskQuery = useTask(taskId);
  const tripsQuery = useTrips({ taskId });
  const loadedTask = taskQuery.data;
  return (
    <DetailScaffold
      title={loadedTask?.projectName ?? 'Task'}
      subtitle={[loadedTask?.code, loadedTask?.pourPart].filter(Boolean).join(' · ')}
      headerActions={loadedTask && <TaskActionMenu task={loadedTask} />}
      query={taskQuery}
      onRefresh={() => Promise.all([taskQuery.refetch(), tripsQuery.refetch()])}
      renderFooter={(task) => task.canAddTrip && <OpenTaskButtons task={task} />}
    >
      {(task) => (
        <>
          <TaskProgressCard task={task} />
          <TaskTrips task={task} query={tripsQuery} />
        </>
      )}
    </DetailScaffold>
  );
}
