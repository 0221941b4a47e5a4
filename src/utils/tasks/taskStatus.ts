import type { IconName } from '../../components/ui';
import type { StatusStyle } from '../../theme';
import type { TaskStatus } from '../../types/api';

export const taskStatusStyles: Record<TaskStatus, StatusStyle & { icon: IconName }> = {
  planned: { label: 'Planned', tone: 'grey', icon: 'time' },
  active: { label: 'Active', tone: 'blue', icon: 'play' },
  completed: { label: 'Completed', tone: 'green', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'red', icon: 'close' },
};
