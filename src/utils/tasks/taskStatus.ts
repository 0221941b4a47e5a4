import type { StatusStyle } from '../../theme';
import type { TaskStatus } from '../../types/api';

interface TaskStatusStyle extends StatusStyle {
  icon: 'time' | 'play' | 'checkmark' | 'close';
}

export const taskStatusStyles: Record<TaskStatus, TaskStatusStyle> = {
  planned: { label: 'Planned', tone: 'grey', icon: 'time' },
  active: { label: 'Active', tone: 'blue', icon: 'play' },
  completed: { label: 'Completed', tone: 'green', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'red', icon: 'close' },
};
