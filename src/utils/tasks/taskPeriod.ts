import type { GetTaskTotalsData } from '../../types/api';
import { addCalendarDays } from '../dateFormat';

export const TASK_PERIOD_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'upcoming', label: 'After today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'lastWeek', label: 'Last 7 days' },
  { value: 'any', label: 'Any date' },
] as const;

type TaskPeriodPreset = (typeof TASK_PERIOD_OPTIONS)[number]['value'];
export type TaskPeriod = TaskPeriodPreset | { date: string };

type DateFilter = Pick<NonNullable<GetTaskTotalsData['query']>, 'today' | 'from' | 'to'>;

export function toDateFilter(period: TaskPeriod, today: string): DateFilter {
  if (typeof period === 'object') return { from: period.date, to: period.date };
  const tomorrow = addCalendarDays(today, 1);
  const yesterday = addCalendarDays(today, -1);
  const filters: Record<TaskPeriodPreset, DateFilter> = {
    today: { today: 'true' },
    tomorrow: { from: tomorrow, to: tomorrow },
    upcoming: { from: tomorrow },
    yesterday: { from: yesterday, to: yesterday },
    lastWeek: { from: addCalendarDays(today, -6), to: today },
    any: {},
  };
  return filters[period];
}
