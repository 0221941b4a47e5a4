import { useState, type ReactElement } from 'react';

import { TaskCard } from '../../components/tasks/TaskCard';
import { TaskPeriodChip } from '../../components/tasks/TaskPeriodChip';
import { DropdownChip, ListScaffold, type Option } from '../../components/ui';
import { useAllProjects } from '../../hooks/sites/useProjects';
import { useTasks, useTaskTotals, type TaskFilter } from '../../hooks/tasks/useTasks';
import { useNow } from '../../hooks/useNow';
import { useSearch } from '../../hooks/useSearch';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { TaskStatus, TaskTotals } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, formatVolume } from '../../utils/numberFormat';
import { toDateFilter, type TaskPeriod } from '../../utils/tasks/taskPeriod';
import { taskStatusStyles } from '../../utils/tasks/taskStatus';
import { toCalendarDate } from '../../utils/timeZone';

const STATUS_OPTIONS: Option<TaskStatus | ''>[] = [
  { value: '', label: 'Any status' },
  ...(['planned', 'active', 'completed', 'cancelled'] as const).map((value) => ({
    value,
    label: taskStatusStyles[value].label,
  })),
];

function describeTotals({ taskCount, orderedM3 }: TaskTotals): string {
  const countText = formatCount(taskCount, 'task');
  if (orderedM3 === null) return `Over ${countText}`;
  return `${countText} · ${formatVolume(orderedM3)} ordered`;
}

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>): ReactElement {
  const today = toCalendarDate(useNow(60_000), useTimeZone());
  const [chosenPeriod, setChosenPeriod] = useState<TaskPeriod>();
  const [status, setStatus] = useState<TaskStatus | ''>('');
  const [projectId, setProjectId] = useState('');
  const { search, term } = useSearch('Code, project, grade or pour part');
  // A search covers every date, unless the user has chosen a period.
  const period = chosenPeriod ?? (term ? 'any' : 'today');
  const filter: TaskFilter = {
    ...toDateFilter(period, today),
    status: status || undefined,
    projectId: projectId || undefined,
    search: term,
  };
  const query = useTasks(filter);
  const totals = useTaskTotals(filter).data;
  const projects = useAllProjects().data ?? [];

  const clearFilters = (): void => {
    setChosenPeriod('any');
    setStatus('');
    setProjectId('');
  };

  return (
    <ListScaffold
      title="Tasks"
      subtitle={totals && describeTotals(totals)}
      search={search}
      filters={
        <>
          <TaskPeriodChip period={period} today={today} onChange={setChosenPeriod} />
          <DropdownChip
            title="Status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
          <DropdownChip
            title="Project"
            options={[
              { value: '', label: 'Any project' },
              ...projects.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={projectId}
            onChange={setProjectId}
          />
        </>
      }
      isFiltered={Boolean(status || projectId) || (period !== 'today' && period !== 'any')}
      onClearFilters={clearFilters}
      query={query}
      getItemKey={(task) => task.id}
      renderItem={(task) => (
        <TaskCard
          task={task}
          onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        />
      )}
      empty={{
        icon: 'clipboard-outline',
        title: period === 'today' ? 'No tasks today' : 'No tasks yet',
        hint: 'Add an order to start sending trucks.',
      }}
      addAction={{ label: 'New task', onPress: () => navigation.navigate('TaskEdit') }}
    />
  );
}
