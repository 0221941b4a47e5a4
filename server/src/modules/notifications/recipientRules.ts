import { NOTIFICATION_TYPES, type NotificationType } from '../../db/schema/notifications.ts';
import type { Permission } from '../auth/permissionRules.ts';

const RECIPIENT_PERMISSIONS: Record<NotificationType, Permission> = {
  service_message: 'chat',
  trip_assigned: 'drive',
  trip_cancelled: 'drive',
  tank_alarm: 'operate_tanks',
  topup_submitted: 'desk',
  topup_decided: 'top_up',
};

/** An account that loses a permission also loses sight of its earlier notifications of that type. */
export function listReceivableTypes(permissions: Permission[]): NotificationType[] {
  return NOTIFICATION_TYPES.filter((type) => permissions.includes(RECIPIENT_PERMISSIONS[type]));
}
