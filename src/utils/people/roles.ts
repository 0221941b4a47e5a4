import type { StatusStyle } from '../../theme';
import type { Role } from '../../types/api';

export const roleStyles: Record<Role, StatusStyle> = {
  manager: { label: 'Manager', tone: 'violet' },
  dispatcher: { label: 'Dispatcher', tone: 'teal' },
  driver: { label: 'Driver', tone: 'blue' },
  desk: { label: 'Service desk', tone: 'blue' },
};
