import type { NotificationPreferences, NotificationType } from '../../types/api';
import type { KeyValueStorage } from '../../types/dependencies';
import type { PushBackend } from '../../types/push';
import type { ApiClient } from '../api/apiClient';

export function createPushBackend(client: ApiClient, storage: KeyValueStorage): PushBackend {
  return {
    storage,
    registerInstallation: (installationToken) =>
      client.put('/notifications/installation', { installationToken }),
    fetchUndelivered: (installationToken) =>
      client.get('/notifications/undelivered', { installationToken }),
    acknowledgeDeliveries: (installationToken, notificationIds) =>
      client.post('/notifications/deliveries', { installationToken, notificationIds }),
  };
}

export function fetchNotificationPreferences(client: ApiClient): Promise<NotificationPreferences> {
  return client.get('/notifications/preferences');
}

export function setNotificationPreference(
  client: ApiClient,
  type: NotificationType,
  isEnabled: boolean,
): Promise<void> {
  return client.put(`/notifications/preferences/${type}`, { isEnabled });
}
