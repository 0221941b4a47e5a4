import type { StatusStyle } from '../../theme';
import type { TopUpStatus } from '../../types/api';

export const topUpStatusStyles: Record<TopUpStatus, StatusStyle> = {
  submitted: { label: 'Awaiting payment', tone: 'amber' },
  paid: { label: 'Paid', tone: 'blue' },
  applied: { label: 'Applied', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
};
