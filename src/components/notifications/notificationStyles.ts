import type { Tone } from '../../theme';
import type { NotificationType } from '../../types/api';
import type { IconName } from '../ui';

interface NotificationStyle {
  icon: IconName;
  tone: Tone;
  label: string;
  description: string;
}

export const notificationStyles: Record<NotificationType, NotificationStyle> = {
  service_message: {
    icon: 'chatbubbles',
    tone: 'blue',
    label: 'Service chat',
    description: 'A new message arrives',
  },
  trip_assigned: {
    icon: 'mixer-truck',
    tone: 'blue',
    label: 'New trips',
    description: 'Dispatch gives you a load',
  },
  trip_cancelled: {
    icon: 'close-circle',
    tone: 'red',
    label: 'Cancelled trips',
    description: 'Dispatch calls off your trip',
  },
  tank_alarm: {
    icon: 'silo',
    tone: 'red',
    label: 'Tank alarms',
    description: 'A tank runs low',
  },
  topup_submitted: {
    icon: 'wallet',
    tone: 'amber',
    label: 'Top-up orders',
    description: 'A customer submits an order',
  },
  topup_decided: {
    icon: 'wallet',
    tone: 'teal',
    label: 'Top-ups',
    description: 'An order is paid or rejected',
  },
};
